import type { admission as english } from "../en/admission";

export const admission: typeof english = {
  band: {
    risky: "Riskli",
    balanced: "Dengeli",
    safe: "Güvenli",
  },
  bandCount: {
    risky: "{{count}} riskli",
    balanced: "{{count}} dengeli",
    safe: "{{count}} güvenli",
  },
  status: {
    discontinued: "Artık açık değil",
    rankNeeded: "Sıralama gerekli",
    ineligible: "Tercih edemezsin",
    new: "Yeni program",
  },
  chance: "{{percent}} şans",
  notFilledLastYear: "Geçen yıl dolmadı",
  rankRequirement: "İlk {{rank, number}} içinde olmalısın",
  basis: "Sıralaman: {{ranks}}",
  card: {
    title: "Yerleşme şansın",
    rankNeeded: "{{scoreType}} puanını hesapla ya da resmî sıralamanı gir.",
    explain: "Garanti değildir. Nasıl hesaplanır?",
  },
  guide: {
    title: "Risk ve şans ne demek?",
    risky: "Sıralaman geçen yılın taban sırasının %10'dan fazla gerisinde.",
    balanced: "Sıralaman geçen yılın taban sırasına yakın.",
    safe: "Sıralaman geçen yılın taban sırasının en az %20 önünde ya da program dolmadı.",
    chanceTitle: "Şans",
    chance:
      "Taban sıralar her yıl değişir. Geçmişteki değişimlere bakarak yeni tabanın senin sırana kadar inme olasılığını tahmin ederiz. Bu yüzden güvenli bir programda da şansın düşük olabilir.",
    caveat:
      "Hesaplamada sıralaman kesin kabul edilir. Sıralaman tahminiyse gerçeği çok farklı çıkabilir. Yerleşme garantisi yoktur.",
  },
};
