package convert

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"siram/internal/catalogue"
	"siram/internal/forecast"
	"siram/internal/osym"
)

const maxListedCodeCount = 40

// listPendingUpdates lists what the workbooks did not supply. Each item starts with the name of a file.
func listPendingUpdates(input, output *catalogue.Catalogue, offered []*entry) []string {
	updates := slices.Concat(
		listDistributionUpdates(output),
		listDataYearUpdates(output),
		listHistoryUpdates(output),
		listConditionUpdates(input, output),
		listProgrammeUpdates(offered),
		listUniversityUpdates(output.Universities, offered),
	)
	if len(output.Departments) > len(input.Departments) {
		updates = append(updates, "departments.csv: add english_name and aliases to the new departments")
	}
	return append(updates, fmt.Sprintf("exam_config.csv: raise catalogue_version if %s is already published",
		output.ExamConfig.CatalogueVersion))
}

func listDistributionUpdates(output *catalogue.Catalogue) []string {
	firstReleasedYear := output.ExamConfig.DataYear - catalogue.ReleaseYearCount + 1
	unrankedCounts := map[int]int{}
	for _, programme := range output.Programmes {
		for _, row := range programme.History {
			if row.Year >= firstReleasedYear && row.IsFilled() && row.MinRank == nil {
				unrankedCounts[row.Year]++
			}
		}
	}
	var updates []string
	for _, year := range slices.Sorted(maps.Keys(unrankedCounts)) {
		updates = append(updates, fmt.Sprintf(
			"score_distribution.csv: add %d and convert again (filled programmes without a rank: %d)", year, unrankedCounts[year]))
	}
	return updates
}

func listDataYearUpdates(output *catalogue.Catalogue) []string {
	resultYear := findNewestYear(output.Programmes, catalogue.ProgrammeYear.HasResult)
	if resultYear == output.ExamConfig.DataYear {
		return nil
	}
	var updates []string
	if !slices.ContainsFunc(output.Coefficients, func(set catalogue.Coefficients) bool { return set.Year == resultYear }) {
		updates = append(updates, fmt.Sprintf("coefficients.csv: add %d", resultYear))
	}
	return append(updates, fmt.Sprintf(
		"exam_config.csv: set data_year to %[1]d and enter the next exam's dates; until then the %[1]d results are not published",
		resultYear))
}

func listHistoryUpdates(output *catalogue.Catalogue) []string {
	if len(forecast.PredictCutoffs(output)) > 0 {
		return nil
	}
	return []string{
		"programme_history.csv: convert earlier years' workbooks; the app shows no admission chance without three years of ranks",
	}
}

// listConditionUpdates shows when ÖSYM added or renumbered conditions, which can change rank requirements.
func listConditionUpdates(input, output *catalogue.Catalogue) []string {
	inputCodes, outputCodes := collectConditionCodes(input.Programmes), collectConditionCodes(output.Programmes)
	var updates, unusedRuleCodes []string
	for _, rule := range output.ConditionRules {
		if !outputCodes[rule.Code] {
			unusedRuleCodes = append(unusedRuleCodes, rule.Code)
		}
	}
	if len(unusedRuleCodes) > 0 {
		updates = append(updates,
			"condition_rules.csv: check whether the guide renumbered these codes, which no programme has: "+formatCodes(unusedRuleCodes))
	}
	newCodes := slices.DeleteFunc(slices.Sorted(maps.Keys(outputCodes)), func(code string) bool { return inputCodes[code] })
	if len(input.Programmes) > 0 && len(newCodes) > 0 {
		updates = append(updates,
			"condition_rules.csv, conditions.csv: look up these new condition codes in the guide: "+formatCodes(newCodes))
	}
	if offerYear := findOfferYear(output.Programmes); offerYear > max(findOfferYear(input.Programmes), input.ExamConfig.DataYear) {
		updates = append(updates, fmt.Sprintf(
			"condition_rules.csv: compare each rule with the %d guide, and convert again after any change", offerYear))
	}
	return updates
}

func collectConditionCodes(programmes []catalogue.Programme) map[string]bool {
	codes := map[string]bool{}
	for _, programme := range programmes {
		for _, code := range programme.ConditionCodes {
			codes[code] = true
		}
	}
	return codes
}

func listProgrammeUpdates(offered []*entry) []string {
	var codes []string
	for _, e := range offered {
		if e.hasUnknownConditions() {
			codes = append(codes, e.code)
		}
	}
	if len(codes) == 0 {
		return nil
	}
	return []string{
		"programmes.csv: check min_rank_requirement and restrictions of these programmes, which no guide lists: " + formatCodes(codes),
	}
}

func listUniversityUpdates(universities []catalogue.University, offered []*entry) []string {
	workbookNames := map[string][]string{}
	for _, e := range offered {
		if row := e.getLatestRow(); row != nil && !slices.Contains(workbookNames[e.universityCode], row.University.Name) {
			workbookNames[e.universityCode] = append(workbookNames[e.universityCode], row.University.Name)
		}
	}
	var updates []string
	for _, university := range universities {
		names := workbookNames[university.Code]
		isSameName := func(name string) bool { return osym.FoldText(name) == osym.FoldText(university.Name) }
		if len(names) > 0 && !slices.ContainsFunc(names, isSameName) {
			updates = append(updates, fmt.Sprintf("universities.csv: check the name %q of %s; the workbooks have %q",
				university.Name, university.Code, names[0]))
		}
		if university.City == unknownCity {
			updates = append(updates, fmt.Sprintf("universities.csv: enter the city of %s %s, there and in programmes.csv",
				university.Code, university.Name))
		}
	}
	return updates
}

func formatCodes(codes []string) string {
	if omittedCount := len(codes) - maxListedCodeCount; omittedCount > 0 {
		return fmt.Sprintf("%s and %d more", strings.Join(codes[:maxListedCodeCount], ", "), omittedCount)
	}
	return strings.Join(codes, ", ")
}
