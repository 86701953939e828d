import type { home as english } from "../en/home";

export const home: typeof english = {
  dataYear: "{{year}} verileri",
  welcome: "Hoş geldin",
  latestCalculation: "Son hesaplaman",
  preparingData: "Puan verileri hazırlanıyor…",
  unreadableData:
    "Bazı kayıtların açılamadı. Cihazında saklanıyorlar; uygulamayı güncellemek onları geri getirebilir.",
  countdown: {
    upcoming: "{{year}} YKS'ye kalan",
    exam: "{{year}} YKS",
    day_one: "gün",
    day_other: "gün",
    hour_one: "saat",
    hour_other: "saat",
    underWay: "Sınav devam ediyor",
    underWayMessage: "Derin bir nefes al. Başarılar!",
    completed: "Sınav tamamlandı",
    completedMessage: "Geçmiş olsun. Sıra tercihlerinde.",
  },
  tile: {
    calculator: {
      title: "Puan hesapla",
      description: "5 adımda sıralaman",
    },
    robot: {
      title: "Tercih robotu",
      description: "Sırana uygun 24 öneri",
    },
    department: {
      title: "Bölüm ara",
      description_zero: "Taban puanları",
      description: "{{count, number}} bölüm",
    },
    university: {
      title: "Üniversiteler",
      description_zero: "Devlet ve vakıf",
      description: "{{count, number}} üniversite",
    },
    city: {
      title: "Şehirler",
      description: "Şehre göre keşfet",
    },
    lists: {
      title: "Listelerim",
      description_zero: "İlk listeni oluştur",
      description_one: "{{count}} liste",
      description_other: "{{count}} liste",
    },
  },
};
