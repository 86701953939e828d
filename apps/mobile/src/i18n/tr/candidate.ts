import type { candidate as english } from "../en/candidate";

export const candidate: typeof english = {
  rankOfType: "{{scoreType}} başarı sırası",
  enterRank: "Sıralamanı gir",
  invalidRank: "1 ile {{maxRank, number}} arasında bir tam sayı gir.",
  rankBySource: {
    official: "{{scoreType}} {{rank, number}} (resmî)",
    estimate: "{{scoreType}} {{rank, number}} (tahmini)",
    manual: "{{scoreType}} {{rank, number}} (elle girilen)",
  },
  official: {
    title: "Resmî sıralamaların",
    prompt: "Sonuçlar açıklanınca buraya gir",
    description:
      "ÖSYM sonuç belgendeki yerleştirme başarı sıralarını (Y-SAY, Y-EA…) yaz; tahminlerin yerini alırlar. Olmayanları boş bırak.",
  },
  target: {
    title: "Hedefin: {{name}}",
    set: "Hedefim yap",
    remove: "Hedefi kaldır",
    saved: "Hedefin kaydedildi. Ana sayfadan takip edebilirsin.",
    removed: "Hedefin kaldırıldı",
    discontinued: "Hedefin artık açık değil: {{name}}",
    noCutoff: "Geçen yıl taban puanı oluşmadığı için fark hesaplanamıyor.",
    noScore: "Ne kadar yakın olduğunu görmek için {{scoreType}} puanını hesapla.",
    pointsAbove: "{{points}} puan üstündesin",
    pointsBelow: "{{points}} puan kaldı",
    reached: "Son taban puanını geçtin. Böyle devam!",
    reachable: "Yaklaşık {{nets}} daha gerekiyor.",
    unreachable: "Bu diploma katkısıyla tüm sorular doğru olsa da o puana ulaşılamıyor.",
    extraNet: "{{netCount, number}} {{subject}} neti",
  },
};
