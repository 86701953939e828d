package osym

import "siram/internal/number"

func (p *rowParser) parseResultRows(rows []sheetRow) []Row {
	var programmes []Row
	for _, row := range rows {
		if !p.isProgramme(row) {
			continue
		}
		programme, hasValidCode := p.parseIdentity(row)
		if !hasValidCode {
			continue
		}
		programme.University = parseUniversity(p.getText(row, universityColumn), p.getText(row, universityKindColumn))
		programme.Faculty = convertToTitleCase(p.getText(row, facultyColumn))
		programme.Quota = p.parseCount(row, resultQuotaColumn)
		programme.PlacedCount = p.parseCount(row, placedCountColumn)
		programme.MinScore = parseNumber(p, row, minScoreColumn, number.ScoreBounds.ParseDecimal)
		if programme.MinScore == nil && programme.PlacedCount != nil && *programme.PlacedCount > 0 {
			p.rejectCell(row, minScoreColumn, "must be a score, because candidates were placed")
		}
		programmes = append(programmes, programme)
	}
	return programmes
}

// parseCount requires a count beside a score: without it, a filled programme would get no rank.
func (p *rowParser) parseCount(row sheetRow, source column) *int {
	count := parseNumber(p, row, source, number.QuotaBounds.ParseInteger)
	if score := p.getText(row, minScoreColumn); count == nil && score != "" && !isPlaceholder(score) {
		p.rejectCell(row, source, "must be a count, because the row has a score")
	}
	return count
}
