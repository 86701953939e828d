import type { catalogue as english } from "../en/catalogue";

export const catalogue: typeof english = {
  scoreType: { SAY: "SAY", EA: "EA", SOZ: "SÖZ", DIL: "DİL", TYT: "TYT" },
  scoreTypeName: {
    SAY: "Sayısal",
    EA: "Eşit ağırlık",
    SOZ: "Sözel",
    DIL: "Yabancı dil",
    TYT: "Temel yeterlilik",
  },
  universityKind: { state: "Devlet", foundation: "Vakıf", trnc: "KKTC", abroad: "Yurt dışı" },
  tuition: {
    free: "Ücretsiz",
    scholarship: "Burslu",
    p75: "%75 indirimli",
    p50: "%50 indirimli",
    p25: "%25 indirimli",
    full: "Ücretli",
    unknown: "Ücret: kılavuza bak",
  },
  educationType: {
    formal: "Örgün",
    evening: "İkinci öğretim",
    open: "Açıköğretim",
    distance: "Uzaktan",
  },
  restriction: {
    turkish_nationals: "T.C. vatandaşları",
    trnc_nationals: "KKTC uyruklu",
    women_only: "Yalnız kadın",
    men_only: "Yalnız erkek",
    defence_ministry: "Millî Savunma Bakanlığı",
    interior_ministry: "İçişleri Bakanlığı",
    german_language_schools: "Almanca eğitim veren liseler",
    mtok: "Meslek liseleri (M.T.O.K.)",
  },
  sync: {
    upToDate: "Puan verilerin güncel.",
    downloaded: "Puan verileri indirildi.",
    updated: "Puan verileri güncellendi.",
    downloadFailed: "Puan verileri indirilemedi. Bağlantını kontrol edip tekrar dene.",
    updateFailed: "Güncelleme yapılamadı. Kayıtlı puan verilerin duruyor.",
    storageFailed: "Puan verileri kaydedilemedi. Cihazında biraz yer aç.",
  },
  gate: {
    title: "Puan verilerini indirmek için bir kez bağlan",
    message: "Sonrasında her şey internetsiz çalışır.",
  },
  notice: {
    offline: "Çevrimdışısın. Her şey kayıtlı verilerinle çalışır.",
    offlineWithoutData: "Çevrimdışısın. Listelerini düzenleyebilirsin.",
    outdated: "Puan verilerin güncel değil. Yeni sürüm indirilemedi.",
    updating: "Puan verileri güncelleniyor…",
    sample: "Örnek veri: programlar ve sayıları gerçek değil.",
  },
};
