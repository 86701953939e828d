package csvfile

import (
	"errors"
	"fmt"
	"slices"

	"siram/internal/catalogue"
)

// checkDataYearResults rejects a data_year that was raised before its results or ranks were
// converted. A missing rank means "did not fill", so every programme would be shown as safe.
func checkDataYearResults(c *catalogue.Catalogue) error {
	hasHistory := func(programme catalogue.Programme) bool { return len(programme.History) > 0 }
	if len(c.Programmes) > 0 && !slices.ContainsFunc(c.Programmes, hasHistory) {
		return errors.New("expected at least 1 data row, found 0")
	}
	dataYear := c.ExamConfig.DataYear
	var allRows []catalogue.ProgrammeYear
	rowsByScoreType := map[catalogue.ScoreType][]catalogue.ProgrammeYear{}
	for _, programme := range c.Programmes {
		if result, isFound := programme.FindYear(dataYear); isFound {
			allRows = append(allRows, result)
			rowsByScoreType[programme.ScoreType] = append(rowsByScoreType[programme.ScoreType], result)
		}
	}
	if len(allRows) > 0 && !slices.ContainsFunc(allRows, catalogue.ProgrammeYear.HasResult) {
		return fmt.Errorf("data_year %d has quotas but no results; convert its placement results, or set data_year to %d",
			dataYear, dataYear-1)
	}
	hasRank := func(result catalogue.ProgrammeYear) bool { return result.MinRank != nil }
	for _, scoreType := range catalogue.ScoreTypes {
		rows := rowsByScoreType[scoreType]
		if slices.ContainsFunc(rows, catalogue.ProgrammeYear.IsFilled) && !slices.ContainsFunc(rows, hasRank) {
			return fmt.Errorf("no filled %s programme has a min_rank in data_year %d; add that year to %s, "+
				"then run siram convert again", scoreType, dataYear, distributionSchema.fileName)
		}
	}
	return nil
}
