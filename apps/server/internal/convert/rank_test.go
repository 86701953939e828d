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

func TestInterpolateRankIsLogLinearAndClamped(t *testing.T) {
	points := []catalogue.RankPoint{{Score: 500, Rank: 100}, {Score: 300, Rank: 1_000_000}}

	for score, expected := range map[float64]int{570: 1, 530: 10, 500: 100, 450: 1000, 300: 1_000_000, 200: 1_000_000} {
		assert.Equal(t, expected, interpolateRank(points, score), "score %v", score)
	}
}
