import type { common as english } from "../en/common";

export const common: typeof english = {
  back: "Geri",
  cancel: "Vazgeç",
  clearSearch: "Aramayı temizle",
  close: "Kapat",
  copied: "{{text}} kopyalandı",
  copyFailed: "Kopyalanamadı. Tekrar dene.",
  delete: "Sil",
  dismiss: "Mesajı kapat",
  loading: "Yükleniyor",
  next: "İleri",
  retry: "Tekrar dene",
  save: "Kaydet",
  tip: "Aklında olsun",
  undo: "Geri al",
  stepProgress: "Adım {{stepNumber}}, toplam {{stepCount}}",
  tabs: {
    Home: "Ana sayfa",
    History: "Puanlarım",
    Explore: "Keşfet",
    Lists: "Listelerim",
    Settings: "Ayarlar",
  },
  discard: {
    title: "Kaydetmeden çıkılsın mı?",
    message: "Burada girdiklerin silinecek.",
    confirm: "Çık",
  },
  storage: {
    writeFailed: "Değişikliğin kaydedilemedi. Cihazında biraz yer aç.",
    readFailedTitle: "Verilerin açılamadı",
    readFailedMessage: "Hiçbir şey silinmedi. Tekrar dene ya da cihazını yeniden başlat.",
  },
  crash: {
    title: "Bir şeyler ters gitti",
    message: "Hesaplamaların ve listelerin güvende.",
    action: "Ana sayfaya dön",
  },
};
