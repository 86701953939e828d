package forecast

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"siram/internal/catalogue"
)

func TestBuildExamplesHalvesWeightOverFourYears(t *testing.T) {
	programmes := []catalogue.Programme{buildProgramme("0", 10, 10, 10, 10, 10, 10, 10)}

	var actual []float64
	for _, e := range buildExamples(programmes, 2026) {
		actual = append(actual, e.weight)
	}

	assert.Equal(t, []float64{1, 0.5, 0.25, 0.125}, actual)
}

func TestBuildExamplesImputesLargestRankForUnfilledProgramme(t *testing.T) {
	programmes := []catalogue.Programme{buildProgramme("0", 1000, 1000, 0), buildProgramme("1", 3000, 3000, 3000)}

	actual := buildExamples(programmes, 2026)[0]

	assert.InDelta(t, 1.0986, actual.change, 1e-4) // ln 3
}

func TestBuildExamplesImputesRankRequirementForUnfilledProgramme(t *testing.T) {
	programme := buildProgramme("0", 50_000, 50_000, 0)
	programme.MinRankRequirement = new(100_000)

	actual := buildExamples([]catalogue.Programme{programme}, 2026)[0]

	assert.InDelta(t, 0.6931, actual.change, 1e-4) // ln 2
}

func TestBuildExamplesSkipsYearWithoutHistoryRow(t *testing.T) {
	programme := buildProgramme("0", 1000, 1000, 1000)
	programme.History = programme.History[:2]

	actual := buildExamples([]catalogue.Programme{programme}, 2026)

	assert.Empty(t, actual)
}
