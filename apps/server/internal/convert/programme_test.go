package convert

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"siram/internal/catalogue"
)

func TestMergeAppliesStrictestRankRequirement(t *testing.T) {
	actual := mergeProgramme(t, buildCatalogue(2026), buildGuide(t, 2027, "190010001|Hukuk|4|EA|60|22, 162, 255"))

	assert.Equal(t, new(50000), actual.MinRankRequirement)
}

func TestMergeRemovesRankRequirementThatGuideDropped(t *testing.T) {
	actual := mergeProgramme(t, buildCatalogue(2026), buildGuide(t, 2027, "190010001|Hukuk|4|EA|60|22"))

	assert.Nil(t, actual.MinRankRequirement)
}

func TestMergeTakesRestrictionsFromConditionsAndName(t *testing.T) {
	actual := mergeProgramme(t, buildCatalogue(2026), buildGuide(t, 2027, "190010001|Hukuk (M.T.O.K.) (Kız)|4|EA|60|31"))

	assert.Equal(t, []catalogue.Restriction{"women_only", "mtok"}, actual.Restrictions)
}

func TestMergeCarriesOverValuesThatWorkbooksLack(t *testing.T) {
	actual := mergeProgramme(t, buildCatalogue(2026), buildGuide(t, 2027, "190010001|Hukuk (Ücretli)|4|EA|60|162"))

	assert.Equal(t, "Manisa", actual.City)
	assert.Equal(t, "İngilizce (%30)", actual.Language)
	assert.Equal(t, "TUSAŞ Fakültesi", actual.Faculty)
}

func TestMergeAppliesChangedQualifiers(t *testing.T) {
	actual := mergeProgramme(t, buildCatalogue(2026),
		buildGuide(t, 2027, "190010001|Hukuk (Almanca) (Uzaktan Öğretim) (Burslu)|4|EA|60|162"))

	assert.Equal(t, "Almanca", actual.Language)
	assert.Equal(t, catalogue.EducationTypeDistance, actual.EducationType)
	assert.Equal(t, catalogue.TuitionScholarship, actual.Tuition)
}

func TestMergeGivesProgrammeMissingFromGuideItsDepartmentsRequirement(t *testing.T) {
	output, summary := mustMerge(t, buildCatalogue(2026),
		buildResults(t, 2026, "190000001|Hukuk (Ücretli)|EA|10|0|--", "190010001|Hukuk|EA|50|50|412.5"))

	assert.Equal(t, new(100000), output.Programmes[0].MinRankRequirement)
	assert.Contains(t, summary.String(), "which no guide lists: 190000001")
}

func TestMergeAddsNewUniversities(t *testing.T) {
	output, _ := mustMerge(t, buildCatalogue(2026), buildGuide(t, 2027, "190010001|Hukuk|4|EA|60|162",
		"|YENİ İZMİR ÜNİVERSİTESİ (Devlet Üniversitesi)", facultyHeading, "190110001|Hukuk|4|EA|10|162|...",
		"|BİLİM ÜNİVERSİTESİ (Vakıf Üniversitesi)", facultyHeading, "290110001|Hukuk|4|EA|10|162|...",
		"|ADA ÜNİVERSİTESİ (KKTC-GİRNE)", facultyHeading, "390110001|Hukuk|4|EA|10|162|..."))

	assert.Equal(t, []catalogue.University{
		{Code: "1901", Name: "Yeni İzmir Üniversitesi", Kind: "state", City: "İzmir"},
		{Code: "2901", Name: "Bilim Üniversitesi", Kind: "foundation", City: "Bilinmiyor"},
		{Code: "3901", Name: "Ada Üniversitesi", Kind: "trnc", City: "Girne"},
	}, output.Universities[1:])
}
