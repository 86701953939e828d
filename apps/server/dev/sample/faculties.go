package sample

import "siram/internal/catalogue"

// faculty is a group of departments with the same score type, duration and range of cut-offs.
type faculty struct {
	name                string
	scoreType           catalogue.ScoreType
	durationYears       int
	conditionCode       string // The code of its rank requirement in condition_rules.csv, if it has one.
	bestRank, worstRank float64
	departments         []string // Names in departments.csv, the most sought-after first.
}

var faculties = []faculty{
	{"Tıp Fakültesi", catalogue.ScoreTypeSAY, 6, "155", 300, 35_000, []string{"Tıp"}},
	{"Diş Hekimliği Fakültesi", catalogue.ScoreTypeSAY, 5, "147", 15_000, 48_000, []string{"Diş Hekimliği"}},
	{"Eczacılık Fakültesi", catalogue.ScoreTypeSAY, 5, "148", 25_000, 70_000, []string{"Eczacılık"}},
	{"Mühendislik Fakültesi", catalogue.ScoreTypeSAY, 4, "144", 300, 190_000, []string{
		"Bilgisayar Mühendisliği", "Elektrik-Elektronik Mühendisliği", "Makine Mühendisliği", "Endüstri Mühendisliği",
		"Yazılım Mühendisliği", "Yapay Zeka Mühendisliği", "Kimya Mühendisliği", "İnşaat Mühendisliği",
	}},
	{"Mimarlık Fakültesi", catalogue.ScoreTypeSAY, 4, "143", 20_000, 250_000, []string{"Mimarlık"}},
	{"Sağlık Bilimleri Fakültesi", catalogue.ScoreTypeSAY, 4, "", 45_000, 190_000, []string{
		"Hemşirelik", "Ebelik", "Fizyoterapi ve Rehabilitasyon", "Beslenme ve Diyetetik", "Odyoloji",
	}},
	{"Fen Fakültesi", catalogue.ScoreTypeSAY, 4, "", 4_000, 600_000, []string{
		"Moleküler Biyoloji ve Genetik", "Matematik", "İstatistik", "Fizik", "Kimya", "Biyoloji",
	}},
	{"Hukuk Fakültesi", catalogue.ScoreTypeEA, 4, "162", 150, 60_000, []string{"Hukuk"}},
	{"İktisadi ve İdari Bilimler Fakültesi", catalogue.ScoreTypeEA, 4, "", 600, 850_000, []string{
		"İşletme", "İktisat", "Yönetim Bilişim Sistemleri", "Uluslararası İlişkiler",
		"Siyaset Bilimi ve Kamu Yönetimi", "Uluslararası Ticaret ve Lojistik", "Maliye",
	}},
	{"Edebiyat Fakültesi", catalogue.ScoreTypeEA, 4, "", 1_500, 220_000, []string{"Psikoloji", "Sosyoloji", "Felsefe"}},
	{"Eğitim Fakültesi", catalogue.ScoreTypeEA, 4, "150", 9_000, 150_000, []string{
		"Sınıf Öğretmenliği", "Rehberlik ve Psikolojik Danışmanlık",
	}},
	{"Eğitim Fakültesi", catalogue.ScoreTypeSOZ, 4, "150", 400, 60_000, []string{
		"Özel Eğitim Öğretmenliği", "Okul Öncesi Öğretmenliği", "Türkçe Öğretmenliği",
	}},
	{"Edebiyat Fakültesi", catalogue.ScoreTypeSOZ, 4, "", 900, 550_000, []string{
		"Türk Dili ve Edebiyatı", "Tarih", "Coğrafya",
	}},
	{"İletişim Fakültesi", catalogue.ScoreTypeSOZ, 4, "", 2_000, 600_000, []string{
		"Radyo, Televizyon ve Sinema", "Yeni Medya ve İletişim", "Gazetecilik",
	}},
	{"Eğitim Fakültesi", catalogue.ScoreTypeDIL, 4, "150", 900, 35_000, []string{"İngilizce Öğretmenliği"}},
	{"Edebiyat Fakültesi", catalogue.ScoreTypeDIL, 4, "", 600, 75_000, []string{
		"İngilizce Mütercim ve Tercümanlık", "İngiliz Dili ve Edebiyatı", "Alman Dili ve Edebiyatı",
	}},
	{"Sağlık Hizmetleri Meslek Yüksekokulu", catalogue.ScoreTypeTYT, 2, "", 120_000, 750_000, []string{
		"İlk ve Acil Yardım", "Anestezi", "Tıbbi Görüntüleme Teknikleri", "Ağız ve Diş Sağlığı",
		"Tıbbi Laboratuvar Teknikleri", "Tıbbi Dokümantasyon ve Sekreterlik", "Optisyenlik", "Yaşlı Bakımı",
	}},
	{"Teknik Bilimler Meslek Yüksekokulu", catalogue.ScoreTypeTYT, 2, "", 70_000, 1_200_000, []string{
		"Bilgisayar Programcılığı", "Uçak Teknolojisi", "Mekatronik", "Elektrik", "Makine", "Otomotiv Teknolojisi",
		"Yapay Zekâ Destekli Web Tasarımı ve Kodlama", "İnşaat Teknolojisi",
	}},
	{"Sosyal Bilimler Meslek Yüksekokulu", catalogue.ScoreTypeTYT, 2, "", 250_000, 1_500_000, []string{
		"Aşçılık", "Sivil Havacılık Kabin Hizmetleri", "Dış Ticaret", "Lojistik", "Muhasebe ve Vergi Uygulamaları",
		"Büro Yönetimi ve Yönetici Asistanlığı",
	}},
}
