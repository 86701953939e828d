package osym

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"siram/internal/catalogue"
	"siram/internal/errorlist"
)

var programmeCodePattern = regexp.MustCompile(`^\d{9}$`)

// rowParser converts the cells of one sheet. An invalid cell adds an error and yields a zero value.
type rowParser struct {
	columnIndexes    map[column]int
	rowNumbersByCode map[string]int
	errors           errorlist.List
}

func (p *rowParser) getText(row sheetRow, source column) string {
	if index := p.columnIndexes[source]; index < len(row.cells) {
		return row.cells[index]
	}
	return ""
}

func (p *rowParser) rejectCell(row sheetRow, source column, reason string) {
	p.errors.Addf("row %d: %s %.80q %s", row.number, source.name, p.getText(row, source), reason)
}

// isProgramme is false for headings and footnotes. It tests two cells, so that a programme
// with a damaged code is reported instead of skipped.
func (p *rowParser) isProgramme(row sheetRow) bool {
	return p.getText(row, scoreTypeColumn) != "" || programmeCodePattern.MatchString(p.getText(row, codeColumn))
}

// parseIdentity parses the columns that both kinds of table have, and reports whether the code is valid.
func (p *rowParser) parseIdentity(row sheetRow) (Row, bool) {
	programme := Row{
		Code:      p.getText(row, codeColumn),
		Name:      p.getText(row, nameColumn),
		ScoreType: catalogue.ScoreType(FoldText(p.getText(row, scoreTypeColumn))),
	}
	if !programmeCodePattern.MatchString(programme.Code) {
		p.rejectCell(row, codeColumn, "is not a nine-digit code")
		return Row{}, false
	}
	if rowNumber, isDuplicate := p.rowNumbersByCode[programme.Code]; isDuplicate {
		p.rejectCell(row, codeColumn, "is a duplicate of row "+strconv.Itoa(rowNumber))
	}
	p.rowNumbersByCode[programme.Code] = row.number
	if department, _ := splitQualifiers(programme.Name); department == "" {
		p.rejectCell(row, nameColumn, "names no department")
	}
	if !slices.Contains(catalogue.ScoreTypes, programme.ScoreType) {
		p.rejectCell(row, scoreTypeColumn, "is not one of SAY, EA, SÖZ, DİL, TYT")
	}
	return programme, true
}

// parseNumber returns nil for a blank cell or a placeholder.
func parseNumber[T any](p *rowParser, row sheetRow, source column, parse func(string) (T, error)) *T {
	text := p.getText(row, source)
	if text == "" || isPlaceholder(text) {
		return nil
	}
	value, err := parse(text)
	if err != nil {
		p.rejectCell(row, source, err.Error())
	}
	return &value
}

// isPlaceholder reports whether text is a run of dashes or dots, which ÖSYM prints for "no value".
func isPlaceholder(text string) bool {
	return text != "" && strings.Trim(text, "-–—.…") == ""
}
