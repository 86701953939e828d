package convert

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"siram/internal/catalogue"
)

func TestMergeFollowsRenumberedProgramme(t *testing.T) {
	for name, row := range map[string]string{
		"by score": "190010009|Hukuk (Ücretli)|4|EA|60|162|7000|412.5",
		"by name":  "190010009|Hukuk|4|EA|60|162",
	} {
		t.Run(name, func(t *testing.T) {
			actual := mergeProgramme(t, buildCatalogue(2026), buildGuide(t, 2027, row))

			assert.Equal(t, lawCode, actual.PreviousCode)
			assert.Equal(t, buildFilledYear(2026), actual.History[0])
		})
	}
}

func TestMergeGivesReusedCodeNothingOfItsFormerProgramme(t *testing.T) {
	actual := mergeProgramme(t, buildCatalogue(2025),
		buildGuide(t, 2026, "190010001|İktisat|4|EA|60||...|----"), buildResults(t, 2026, "190010001|İktisat|EA|60|0|--"))

	assert.Equal(t, catalogue.Programme{
		Code: lawCode, UniversityCode: "1900", Name: "İktisat", Department: "İktisat", Faculty: "Tusaş Fakültesi", City: "İzmir",
		ScoreType: "EA", Tuition: "free", Language: "Türkçe", DurationYears: new(4), EducationType: "formal",
		History: []catalogue.ProgrammeYear{{Year: 2026, Quota: new(60), Filled: new(0)}},
	}, actual)
}

func TestMergeWithoutGuideAddsOlderResultOnlyOfSimilarProgramme(t *testing.T) {
	for nameAndScoreType, expectedYearCount := range map[string]int{
		"Hukuk Fakültesi|EA": 2, "Hukuk (Manisa)|EA": 2, "İktisat (Ücretli)|EA": 1, "Hukuk|SÖZ": 1,
	} {
		actual := mergeProgramme(t, buildCatalogue(2026), buildResults(t, 2024, "190010001|"+nameAndScoreType+"|40|40|400"))

		assert.Len(t, actual.History, expectedYearCount, nameAndScoreType)
	}
}
