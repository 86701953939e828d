package convert

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"siram/internal/catalogue"
)

func TestSummaryReportsRenamedUniversity(t *testing.T) {
	input := buildCatalogue(2026)
	input.Universities[0].Name = "Eski Üniversite"

	_, summary := mustMerge(t, input, buildGuide(t, 2027, lawGuideRow))

	assert.Contains(t, summary.PendingUpdates,
		`universities.csv: check the name "Eski Üniversite" of 1900; the workbooks have "Örnek Üniversitesi"`)
}

func TestSummaryOfNewYearListsChangesAndPendingUpdates(t *testing.T) {
	input := buildCatalogue(2026)
	closed := input.Programmes[0]
	closed.Code = "190010002"
	input.Programmes = append(input.Programmes, closed)

	_, summary := mustMerge(t, input,
		buildGuide(t, 2027, lawGuideRow, universityHeading, facultyHeading, "190110001|Ebelik|4|SAY|10|31, 400|..."),
		buildResults(t, 2027, "190010001|Hukuk|EA|60|60|400", "190110001|Ebelik|SAY|10|0|--"))

	assert.Equal(t, `New university: 1901 Örnek Üniversitesi (state, İzmir)
New department: Ebelik
Programmes offered in 2027: 3 (2 added, 1 removed, 1 changed)
Estimated ranks: 0
Still to update:
  - score_distribution.csv: add 2027 and convert again (filled programmes without a rank: 1)
  - coefficients.csv: add 2027
  - exam_config.csv: set data_year to 2027 and enter the next exam's dates; until then the 2027 results are not published
  - programme_history.csv: convert earlier years' workbooks; the app shows no admission chance without three years of ranks
  - condition_rules.csv: check whether the guide renumbered these codes, which no programme has: 255
  - condition_rules.csv, conditions.csv: look up these new condition codes in the guide: 31, 400
  - condition_rules.csv: compare each rule with the 2027 guide, and convert again after any change
  - departments.csv: add english_name and aliases to the new departments
  - exam_config.csv: raise catalogue_version if 2026.1 is already published
`, summary.String())
}

func TestSummaryRequestsNoDistributionForYearBeforeRelease(t *testing.T) {
	_, summary := mustMerge(t, buildCatalogue(2026),
		buildResults(t, 2022, "190010001|Hukuk|EA|40|40|400"), buildResults(t, 2023, "190010001|Hukuk|EA|40|40|401"))

	assert.Contains(t, summary.String(), "score_distribution.csv: add 2023")
	assert.NotContains(t, summary.String(), "score_distribution.csv: add 2022")
}

func TestListHistoryUpdatesIsEmptyWithThreeYearsOfRanks(t *testing.T) {
	output := buildReference(2026)
	for index := range 100 {
		output.Programmes = append(output.Programmes, catalogue.Programme{
			Code:    fmt.Sprintf("19001%04d", index),
			History: []catalogue.ProgrammeYear{buildFilledYear(2024), buildFilledYear(2025), buildFilledYear(2026)},
		})
	}

	assert.Empty(t, listHistoryUpdates(output))
}
