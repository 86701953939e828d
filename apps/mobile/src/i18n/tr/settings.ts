import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  disclaimer:
    "Sıram resmî bir uygulama değildir. Yerleşme sözü vermez, ÖSYM'ye hiçbir şey göndermez.",
  theme: {
    title: "Tema",
    system: "Sistem",
    light: "Açık",
    dark: "Koyu",
  },
  language: {
    title: "Dil",
    system: "Cihaz dili",
    tr: "Türkçe",
    en: "English",
  },
  catalogue: {
    title: "Puan verileri",
    year: "Katalog yılı",
    yearAndVersion: "{{dataYear}} (sürüm {{catalogueVersion}})",
    notDownloaded: "Henüz indirilmedi",
    programmes: "Program sayısı",
    lastUpdate: "Son güncelleme",
    check: "Güncellemeyi denetle",
  },
  topic: {
    privacy: {
      title: "Kişisel verilerin (KVKK)",
      summary: "Her şey bu cihazda kalır",
    },
    sources: {
      title: "Veri kaynakları",
      summary: "ÖSYM ve YÖK Atlas",
    },
  },
  section: {
    collection: {
      title: "Hiçbir şey toplamıyoruz",
      text: "Hesap, reklam ya da analiz aracı yok. Sıram hiçbir kişisel verini toplamaz ve paylaşmaz.",
    },
    storage: {
      title: "Verilerin sende kalır",
      text: "Cevapların, notun, sıralamaların, listelerin ve ayarların yalnızca bu cihazda saklanır, bulut yedeğine de girmez. Bir liste ancak sen paylaşırsan cihazdan çıkar.",
    },
    network: {
      title: "İnterneti ne için kullanıyoruz?",
      text: "Uygulama yalnızca katalog sürümünü sorar ve kataloğu indirir. Her bağlantıda olduğu gibi IP adresin sunucuya ulaşır; sunucu onu kaydetmez.",
    },
    control: {
      title: "Kontrol sende",
      text: "“Tüm verilerimi sil” ya da uygulamayı kaldırmak her şeyi siler. Bizde geri yüklenecek bir kopya yoktur.",
    },
    programmes: {
      title: "Programlar ve tabanlar",
      text: "Kontenjan, puan, sıra ve koşullar ÖSYM tablolarından ve YÖK Atlas'tan gelir; ilk yerleştirmedeki genel kontenjanı gösterir. Her zaman güncel ÖSYM kılavuzu geçerlidir.",
    },
    coefficients: {
      title: "Puanlar ve sıralamalar",
      text: "ÖSYM katsayı yayımlamaz; katsayıları YÖK Atlas'taki gerçek sonuçlardan hesapladık. Sıralamalar ÖSYM'nin puan dağılımlarından ve tabanlardan gelir. İkisi de her yıl değişir; DİL puanı İngilizce testine göredir.",
    },
    translations: {
      title: "İngilizce adlar",
      text: "Bölümlerin İngilizce adları ve arama kısaltmaları bir yapay zekâ modeliyle yazıldı; resmî değildir.",
    },
  },
  deleteData: {
    title: "Tüm verilerimi sil",
    summary: "Hesaplamalar, listeler ve ayarlar",
    confirmTitle: "Tüm verilerin silinsin mi?",
    confirmMessage:
      "Hesaplamaların, listelerin, sıralamaların, hedefin ve ayarların kalıcı olarak silinecek. İndirilen puan verileri kalır.",
    confirm: "Hepsini sil",
    done: "Tüm verilerin silindi.",
    failed: "Verilerin silinemedi. Tekrar dene.",
  },
};
