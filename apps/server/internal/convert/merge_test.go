package convert

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"siram/internal/osym"
)

const lawGuideRow = "190010001|Hukuk|4|EA|60|162|7000|412.5"

func TestMergeRejectsIncompleteWorkbookSets(t *testing.T) {
	guide := buildGuide(t, 2027, lawGuideRow)
	results := buildResults(t, 2027, "190010001|Hukuk|EA|60|60|400")

	for expected, tables := range map[string][]osym.Table{
		"the 2027 quota guide (Tables 3 and 4) is missing":     results,
		"Table 3 of the 2027 quota guide is missing":           guide[1:],
		"Table 4 of the 2027 placement results is missing":     slices.Concat(guide, results[:1]),
		"are both Table 3 of the 2027 quota guide":             slices.Concat(guide, guide[:1]),
		"data_year 2026 is more than one year before the 2028": buildGuide(t, 2028, lawGuideRow),
		"do not state the name and kind of university 1901":    buildGuide(t, 2027, lawGuideRow, "190110001|Hukuk|4|EA|60"),
	} {
		_, _, err := mergeTables(buildCatalogue(2026), tables)

		assert.ErrorContains(t, err, expected)
	}
}

func TestMergeRejectsSampleInput(t *testing.T) {
	input := buildCatalogue(2026)
	input.ExamConfig.IsSample = true

	_, _, err := mergeTables(input, buildGuide(t, 2027, lawGuideRow))

	assert.ErrorContains(t, err, "is_sample is true")
}

func TestMergeRejectsGuideWithoutConditionRules(t *testing.T) {
	input := buildCatalogue(2026)
	input.ConditionRules = nil

	_, _, err := mergeTables(input, buildGuide(t, 2027, lawGuideRow))

	assert.ErrorContains(t, err, "condition_rules.csv: expected at least 1 data row")
}

func TestMergeIgnoresWorkbookOrder(t *testing.T) {
	guide := buildGuide(t, 2026, "190010009|Hukuk (Manisa)|4|EA|55|162|7000|412.5")
	results := buildResults(t, 2026, "190010009|Hukuk|EA|60|60|400")
	previousResults := buildResults(t, 2025, "190010001|Hukuk|EA|50|50|412.5")
	expected, _ := mustMerge(t, buildReference(2026), previousResults, guide, results)

	actual, _ := mustMerge(t, buildReference(2026), results, guide, previousResults)

	assert.Equal(t, expected, actual)
}

func TestMergeIsIdempotent(t *testing.T) {
	guide := buildGuide(t, 2026, "190010009|Hukuk|4|EA|60|162|7000|412.5")
	results := buildResults(t, 2026, "190010009|Hukuk|EA|60|60|400")
	expected, _ := mustMerge(t, buildCatalogue(2025), guide, results)

	actual, summary := mustMerge(t, expected, guide, results)

	assert.Equal(t, expected, actual)
	assert.Zero(t, summary.ChangedCount)
}

func TestMergeOffersOnlyProgrammesOfNewestResults(t *testing.T) {
	output, _ := mustMerge(t, buildCatalogue(2025),
		buildResults(t, 2024, "190010004|Tarih|SÖZ|10|0|--"),
		buildGuide(t, 2026, "190010002|İktisat|4|EA|10||...", "190010003|Maliye|4|EA|10||..."),
		buildResults(t, 2026, "190010002|İktisat|EA|10|0|--"))

	var actual []string
	for _, programme := range output.Programmes {
		actual = append(actual, programme.Code)
	}
	assert.Equal(t, []string{"190010002", "190050001"}, actual)
}

func TestMergeLowersDataYearThatHasNoResults(t *testing.T) {
	output, summary := mustMerge(t, buildReference(2026), buildGuide(t, 2026, lawGuideRow))

	assert.Equal(t, 2025, output.ExamConfig.DataYear)
	assert.Contains(t, summary.String(), "Changed data_year from 2026 to 2025")
}
