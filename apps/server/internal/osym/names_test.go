package osym

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/catalogue"
)

func TestParseProgrammeNameReadsQualifiers(t *testing.T) {
	actual := ParseProgrammeName("Bilgisayar Mühendisliği (İngilizce) (M.T.O.K.) (İÖ) (%50 İndirimli)", "foundation")

	assert.Equal(t, NameAttributes{
		Department: "Bilgisayar Mühendisliği", Tuition: "p50", Language: "İngilizce", EducationType: "evening",
		Restrictions: []catalogue.Restriction{"mtok"},
	}, actual)
}

func TestParseProgrammeNameDerivesTuition(t *testing.T) {
	for _, test := range []struct {
		name     string
		kind     catalogue.UniversityKind
		expected catalogue.Tuition
	}{
		{"Hukuk", "state", "free"},
		{"İşletme (Açıköğretim)", "state", "full"},
		{"İşletme (Burslu)", "state", "scholarship"},
		{"İşletme ((uolp-Örnek (suny)) (Ücretli)", "state", "full"},
		{"İşletme (UOLP-Örnek)", "state", ""},
		{"İşletme (%30 İndirimli)", "state", ""},
		{"Aşçılık (Bursa Yerleşkesi)", "foundation", ""},
		{"Tıp", "abroad", ""},
	} {
		assert.Equal(t, test.expected, ParseProgrammeName(test.name, test.kind).Tuition, test.name)
	}
}

func TestParseProgrammeNameDoesNotTakeCampusForLanguage(t *testing.T) {
	assert.Empty(t, ParseProgrammeName("Arıcılık (Yığılca)", "state").Language)
}

func TestParseUniversityReadsKindAndCity(t *testing.T) {
	for _, test := range []struct {
		text, kindLabel string
		expected        University
	}{
		{"ÖRNEK (ISPARTA)", "VAKIF MYO", University{"Örnek", "foundation", "Isparta"}},
		{"ÖRNEK (KKTC-GİRNE)", "KKTC VAKIF", University{"Örnek", "trnc", "Girne"}},
		{"ÖRNEK (SARAYBOSNA - BOSNA - HERSEK)", "YURTDISI DEVLET", University{"Örnek", "abroad", "Saraybosna"}},
		{"ÖRNEK (Vakıf Üniversitesi)", "", University{"Örnek", "foundation", ""}},
		{"ÖRNEK (KKTC-LEFKE)", "", University{"Örnek", "trnc", "Lefke"}},
		{"DEVLET OKULU (BAKÜ-AZERBAYCAN)*", "", University{"Devlet Okulu", "abroad", "Bakü"}},
	} {
		assert.Equal(t, test.expected, parseUniversity(test.text, test.kindLabel))
	}
}

func TestConvertToTitleCaseFollowsTurkishSpelling(t *testing.T) {
	for name, expected := range map[string]string{
		"IĞDIR İKTİSADİ VE İDARİ BİLİMLER": "Iğdır İktisadi ve İdari Bilimler",
		"AHMED-İ HANİ OSB OKULU (Devrek)":  "Ahmed-i Hani OSB Okulu (Devrek)",
		"TUSAŞ Meslek Yüksekokulu":         "TUSAŞ Meslek Yüksekokulu",
	} {
		assert.Equal(t, expected, convertToTitleCase(name))
	}
}

func FuzzParseProgrammeNameReadsFinalQualifier(f *testing.F) {
	for _, name := range []string{"Hukuk", "Tıp (İngilizce) (Ücretli)", "İşletme ((uolp-Örnek (suny))", ")("} {
		f.Add(name)
	}
	f.Fuzz(func(t *testing.T, name string) {
		actual := ParseProgrammeName(name+" (Burslu)", "state")

		require.Equal(t, catalogue.TuitionScholarship, actual.Tuition)
		require.Equal(t, ParseProgrammeName(name, "state").Department, actual.Department)
	})
}

func FuzzParseUniversityReturnsTextWithoutQualifiers(f *testing.F) {
	for _, text := range []string{"ÖRNEK (KKTC-GİRNE)", "İ (-)*", "(("} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		actual := parseUniversity(strings.ToValidUTF8(text, ""), "")

		require.True(t, utf8.ValidString(actual.Name+actual.City))
		require.NotContains(t, actual.Name+actual.City, "(")
	})
}
