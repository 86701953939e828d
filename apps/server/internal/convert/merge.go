package convert

import (
	"errors"
	"fmt"
	"slices"

	"siram/internal/catalogue"
	"siram/internal/osym"
)

// mergeTables returns the catalogue that results from adding tables to input, which it does not modify.
func mergeTables(input *catalogue.Catalogue, tables []osym.Table) (*catalogue.Catalogue, *Summary, error) {
	if input.ExamConfig.IsSample {
		return nil, nil, errors.New("exam_config.csv: is_sample is true, and invented figures must not be mixed " +
			"with real ones; use the reference files as the input directory")
	}
	if err := checkTables(tables, input); err != nil {
		return nil, nil, err
	}
	listings := buildListings(input.Programmes, tables)
	for index := 1; index < len(listings); index++ {
		linkListings(listings[index-1], listings[index])
	}
	offered := listings[len(listings)-1].listOfferedEntries()

	output := *input
	newUniversities, err := findNewUniversities(input.Universities, offered)
	if err != nil {
		return nil, nil, err
	}
	output.Universities = slices.Concat(input.Universities, newUniversities)
	output.Programmes = buildProgrammes(offered, output.Universities, input.ConditionRules)
	output.Departments = slices.Concat(input.Departments, findNewDepartments(input.Departments, output.Programmes))
	estimateRanks(&output)

	// With a data year that has no results, every programme would be shown as unfilled, and so as safe.
	resultYear := findNewestYear(output.Programmes, catalogue.ProgrammeYear.HasResult)
	if resultYear == 0 {
		return nil, nil, errors.New("no programme has a result in any year; add the placement results")
	}
	output.ExamConfig.DataYear = min(input.ExamConfig.DataYear, resultYear)
	if err := output.Validate(); err != nil {
		return nil, nil, fmt.Errorf("the converted catalogue is invalid: %w", err)
	}
	return &output, buildSummary(input, &output, offered), nil
}

// findNewestYear returns the newest year of the history rows that match, or 0 when none does.
func findNewestYear(programmes []catalogue.Programme, matches func(catalogue.ProgrammeYear) bool) int {
	newestYear := 0
	for _, programme := range programmes {
		for _, row := range programme.History {
			if matches(row) {
				newestYear = max(newestYear, row.Year)
			}
		}
	}
	return newestYear
}

// findOfferYear returns the year in which programmes are offered: the newest with a quota or a result.
func findOfferYear(programmes []catalogue.Programme) int {
	return findNewestYear(programmes, func(catalogue.ProgrammeYear) bool { return true })
}

func indexBy[T any](values []T, getKey func(T) string) map[string]T {
	index := make(map[string]T, len(values))
	for _, value := range values {
		index[getKey(value)] = value
	}
	return index
}
