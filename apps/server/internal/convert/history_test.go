package convert

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"siram/internal/catalogue"
)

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
