package convert

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"siram/internal/catalogue"
)

func TestMergeEstimatesRankOfFilledProgramme(t *testing.T) {
	actual := mergeProgramme(t, buildReference(2026),
		buildGuide(t, 2026, "190010001|Hukuk|4|EA|60||...|----"), buildResults(t, 2026, "190010001|Hukuk|EA|60|62|400"))

	assert.Equal(t, []catalogue.ProgrammeYear{
		{Year: 2026, MinScore: new(400.0), MinRank: new(10000), Quota: new(60), Filled: new(62), IsRankEstimated: true},
	}, actual.History)
}

func TestMergeGivesUnfilledProgrammeNoRank(t *testing.T) {
	actual := mergeProgramme(t, buildCatalogue(2026), buildResults(t, 2026, "190010001|Hukuk|EA|60|59|400"))

	assert.Equal(t, []catalogue.ProgrammeYear{{Year: 2026, MinScore: new(400.0), Quota: new(60), Filled: new(59)}}, actual.History)
}

func TestMergeKeepsOfficialRank(t *testing.T) {
	actual := mergeProgramme(t, buildCatalogue(2026), buildResults(t, 2026, "190010001|Hukuk|EA|50|50|412.5"))

	assert.Equal(t, []catalogue.ProgrammeYear{buildFilledYear(2026)}, actual.History)
}

func TestMergeReplacesEstimateWithRankOfNextGuide(t *testing.T) {
	input := buildCatalogue(2026)
	input.Programmes[0].History[0].MinRank, input.Programmes[0].History[0].IsRankEstimated = new(5623), true

	actual := mergeProgramme(t, input, buildGuide(t, 2027, "190010001|Hukuk|4|EA|60|162|7000|412.5"))

	assert.Equal(t, []catalogue.ProgrammeYear{buildFilledYear(2026), {Year: 2027, Quota: new(60)}}, actual.History)
}

func TestMergeRecordsYearThatGuideShowsAsUnfilled(t *testing.T) {
	actual := mergeProgramme(t, buildCatalogue(2026),
		buildGuide(t, 2027, "190000001|Tarih|4|SÖZ|20", "190010001|Hukuk|4|EA|60|162|7000|412.5"))

	assert.Equal(t, []catalogue.ProgrammeYear{{Year: 2026}, {Year: 2027, Quota: new(20)}}, actual.History)
}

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

func TestMergeDropsInputHistoryThatGuideContradicts(t *testing.T) {
	input := buildCatalogue(2026)
	input.Programmes[0].History = []catalogue.ProgrammeYear{buildFilledYear(2024), buildFilledYear(2025), buildFilledYear(2026)}

	actual := mergeProgramme(t, input, buildGuide(t, 2026, "190010001|Hukuk|4|EA|50|162|...|----"))

	assert.Equal(t, []catalogue.ProgrammeYear{buildFilledYear(2026)}, actual.History)
}

func TestMergeKeepsInputHistoryOfReopenedProgramme(t *testing.T) {
	input := buildCatalogue(2026)
	input.Programmes[0].History = []catalogue.ProgrammeYear{buildFilledYear(2024), buildFilledYear(2026)}

	actual := mergeProgramme(t, input, buildGuide(t, 2026, "190010001|Hukuk|4|EA|50|162|...|----"))

	assert.Equal(t, []catalogue.ProgrammeYear{buildFilledYear(2024), buildFilledYear(2026)}, actual.History)
}

func TestMergeWithoutGuideAddsOlderResultOnlyOfSimilarProgramme(t *testing.T) {
	for nameAndScoreType, expectedYearCount := range map[string]int{
		"Hukuk Fakültesi|EA": 2, "Hukuk (Manisa)|EA": 2, "İktisat (Ücretli)|EA": 1, "Hukuk|SÖZ": 1,
	} {
		actual := mergeProgramme(t, buildCatalogue(2026), buildResults(t, 2024, "190010001|"+nameAndScoreType+"|40|40|400"))

		assert.Len(t, actual.History, expectedYearCount, nameAndScoreType)
	}
}

func TestInterpolateRankIsLogLinearAndClamped(t *testing.T) {
	points := []catalogue.RankPoint{{Score: 500, Rank: 100}, {Score: 300, Rank: 1_000_000}}

	for score, expected := range map[float64]int{570: 1, 530: 10, 500: 100, 450: 1000, 300: 1_000_000, 200: 1_000_000} {
		assert.Equal(t, expected, interpolateRank(points, score), "score %v", score)
	}
}
