package osym

import (
	"regexp"
	"slices"
	"strings"

	"siram/internal/number"
)

var (
	conditionListPattern = regexp.MustCompile(`^(Bk\. ?)?(\d+([,; ]+|$))*$`)
	conditionCodePattern = regexp.MustCompile(`\d+`)
)

// parseGuideRows takes each programme's university and faculty from the heading rows above it.
func (p *rowParser) parseGuideRows(rows []sheetRow) []Row {
	var programmes []Row
	var previous Row
	var headings []string
	for _, row := range rows {
		if !p.isProgramme(row) {
			if text := p.getText(row, nameColumn); text != "" && !isFootnote(text) {
				headings = append(headings, text)
			}
			continue
		}
		programme, hasValidCode := p.parseIdentity(row)
		if !hasValidCode {
			continue
		}
		programme.University, programme.Faculty = resolveHeadings(headings, programme.UniversityCode(), previous)
		p.parseGuideCells(row, &programme)
		programmes = append(programmes, programme)
		previous, headings = programme, nil
	}
	return programmes
}

func isFootnote(text string) bool {
	return strings.HasPrefix(text, "*") || strings.HasSuffix(text, ".")
}

// resolveHeadings returns a programme's university and faculty, given the headings since the previous programme.
func resolveHeadings(headings []string, universityCode string, previous Row) (University, string) {
	switch count := len(headings); {
	case count > 1:
		return parseUniversity(headings[count-2], ""), convertToTitleCase(headings[count-1])
	case !strings.HasPrefix(previous.Code, universityCode):
		return parseUniversity(strings.Join(headings, ""), ""), ""
	case count == 1:
		return previous.University, convertToTitleCase(headings[0])
	default:
		return previous.University, previous.Faculty
	}
}

func (p *rowParser) parseGuideCells(row sheetRow, programme *Row) {
	programme.Quota = parseNumber(p, row, guideQuotaColumn, number.QuotaBounds.ParseInteger)
	programme.DurationYears = parseNumber(p, row, durationColumn, number.DurationBounds.ParseInteger)
	programme.ConditionCodes = p.parseConditionCodes(row)
	programme.PreviousScore = parseNumber(p, row, previousScoreColumn, number.ScoreBounds.ParseDecimal)
	programme.PreviousRank = parseNumber(p, row, previousRankColumn, number.RankBounds.ParseInteger)
	// A placeholder marks a new programme, and blank cells one that did not fill.
	hasPlaceholder := isPlaceholder(p.getText(row, previousRankColumn)) || isPlaceholder(p.getText(row, previousScoreColumn))
	programme.IsNew = hasPlaceholder && programme.PreviousScore == nil && programme.PreviousRank == nil
}

func (p *rowParser) parseConditionCodes(row sheetRow) []string {
	text := p.getText(row, conditionsColumn)
	if !conditionListPattern.MatchString(text) && !isPlaceholder(text) {
		p.rejectCell(row, conditionsColumn, "is not a list of condition codes separated by commas")
	}
	return slices.Compact(conditionCodePattern.FindAllString(text, -1))
}
