import type { robot as english } from "../en/robot";

export const robot: typeof english = {
  title: "Tercih robotu",
  filterCount_one: "{{count}} filtre",
  filterCount_other: "{{count}} filtre",
  step: {
    rank: {
      title: "Hangi sıralamayla bakalım?",
      description: "Bir hesaplamanı seç ya da sıralamanı kendin yaz.",
      tip: "Tercihini puana değil sıralamaya göre yap; puanlar yıldan yıla çok daha fazla oynar.",
    },
    strategy: {
      title: "Ne kadar risk alalım?",
      description: "Önerileri buna göre dağıtırız. Sonra değiştirebilirsin.",
      tip: "Sıralamanın yettiği ilk tercihe yerleşirsin; üste yazdığın riskli bir tercih alttakilerin şansını azaltmaz.",
    },
    filters: {
      title: "Ne arıyorsun?",
      description:
        "Hepsi isteğe bağlı. Yurt dışı, açık ve uzaktan öğretim, sen seçmedikçe önerilmez.",
      tip: "Birkaç bölümle başla. Seçtiklerini kaybetmeden geri dönüp yenilerini ekleyebilirsin.",
    },
    suggestions: {
      title: "Sana uygun programlar",
      description: "{{querySummary}}",
    },
    save: {
      title: "Listene bir ad ver",
      description: "Sonra tercihlerini istek sırana göre dizebilirsin.",
    },
  },
  rank: {
    scoreType: "Puan türü",
    example: "örn. 50.000",
    manual: "Sıralamamı yazacağım",
    manualHint: "İstediğin sıralamayı dene",
    showOlder: "Daha eski hesaplamalar",
  },
  strategy: {
    balanced: {
      name: "Dengeli",
      description: "Hayallerine de yer aç",
    },
    safe: {
      name: "Güvenli",
      description: "Sıralamana yakın, çoğu rahat",
    },
    riskfree: {
      name: "Risksiz",
      description: "Yalnızca şansı en yüksek olanlar",
    },
  },
  suggestions: {
    selected: "Seçilen",
    addAll: "Hepsini ekle ({{count}})",
    clear: "Seçimi temizle",
    showAll: "Tümü ({{count, number}})",
    collapse: "Önerilere dön",
    shortage_zero: "Bu gruba uyan program yok.",
    shortage_one: "Bu gruba yalnızca bir program uyuyor.",
    shortage_other: "Bu gruba yalnızca {{count}} program uyuyor.",
    loosenFilter: "Daha fazlası için geri dönüp “{{filter}}” filtresini gevşet.",
    noSingleFilter: "Daha az filtre ya da başka bir strateji dene.",
  },
  save: {
    addToExisting: "Mevcut bir listeye ekle",
    caution:
      "Yalnızca okumak istediğin programları yaz. Yerleşirsen, kayıt olmasan bile gelecek yıl diploma katkın yarıya iner.",
  },
};
