package csvfile

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"

	"siram/internal/errorlist"
	"siram/internal/number"
)

var codePattern = regexp.MustCompile(`^\w+$`)

// row converts the cells of one record. An invalid cell adds an error and yields a zero value.
type row struct {
	fileName      string
	lineNumber    int
	cells         []string
	columnIndexes map[string]int
	errors        *errorlist.List
	hasError      bool
}

func (r *row) rejectf(column, format string, arguments ...any) {
	r.hasError = true
	r.errors.Addf("%s line %d: %s %.80q %s",
		r.fileName, r.lineNumber, column, r.getText(column), fmt.Sprintf(format, arguments...))
}

func (r *row) getText(column string) string {
	index, isPresent := r.columnIndexes[column]
	if !isPresent {
		return ""
	}
	return unescapeFormula(strings.TrimSpace(r.cells[index]))
}

func (r *row) isBlank(column string) bool {
	return r.getText(column) == ""
}

func (r *row) requireText(column string) string {
	if r.isBlank(column) {
		r.rejectf(column, "must not be blank")
	}
	return r.getText(column)
}

// parseCode rejects a code that a spreadsheet reformatted as a number, such as 1,001E+08.
func (r *row) parseCode(column string) string {
	code := r.requireText(column)
	if code != "" && !codePattern.MatchString(code) {
		r.rejectf(column, "is not a code of letters, digits and underscores; format the column as text")
	}
	return code
}

func (r *row) parseList(column string) []string {
	var items []string
	for item := range strings.SplitSeq(r.getText(column), listSeparator) {
		if item = strings.TrimSpace(item); item != "" && !slices.Contains(items, item) {
			items = append(items, item)
		}
	}
	return items
}

func (r *row) parseCodeList(column string) []string {
	codes := r.parseList(column)
	if slices.ContainsFunc(codes, func(code string) bool { return !codePattern.MatchString(code) }) {
		r.rejectf(column, "is not a list of codes separated by %q", listSeparator)
	}
	return codes
}

func (r *row) parseInteger(column string, bounds number.Bounds) int {
	return parseCell(r, column, bounds.ParseInteger)
}

func (r *row) parseDecimal(column string, bounds number.Bounds) float64 {
	return parseCell(r, column, bounds.ParseDecimal)
}

func (r *row) parseOptionalInteger(column string, bounds number.Bounds) *int {
	if r.isBlank(column) {
		return nil
	}
	return new(r.parseInteger(column, bounds))
}

func parseCell[T any](r *row, column string, parse func(string) (T, error)) T {
	value, err := parse(r.getText(column))
	if err != nil {
		r.rejectf(column, "%v", err)
	}
	return value
}

// parseBoolean also accepts the words that Turkish Excel writes.
func (r *row) parseBoolean(column string) bool {
	switch strings.ToUpper(r.getText(column)) {
	case "TRUE", "DOĞRU", "1":
		return true
	case "FALSE", "YANLIŞ", "0":
		return false
	default:
		r.rejectf(column, "is not true or false")
		return false
	}
}

func (r *row) parseTime(column string) time.Time {
	value, err := time.Parse(time.RFC3339, strings.Replace(r.getText(column), " ", "T", 1))
	if err != nil {
		r.rejectf(column, "is not a date and time with a UTC offset, such as 2027-06-19T10:15:00+03:00")
	}
	return value
}

func parseEnum[T ~string](r *row, column string, values []T) T {
	return matchEnum(r, column, r.getText(column), values)
}

func parseOptionalEnum[T ~string](r *row, column string, values []T) T {
	if r.isBlank(column) {
		return ""
	}
	return parseEnum(r, column, values)
}

func parseEnumList[T ~string](r *row, column string, values []T) []T {
	var items []T
	for _, text := range r.parseList(column) {
		if item := matchEnum(r, column, text, values); !slices.Contains(items, item) {
			items = append(items, item)
		}
	}
	return items
}

func matchEnum[T ~string](r *row, column, text string, values []T) T {
	for _, value := range values {
		if strings.EqualFold(text, string(value)) {
			return value
		}
	}
	r.rejectf(column, "is not one of %s", joinStrings(values, ", "))
	return ""
}

func joinStrings[T ~string](values []T, separator string) string {
	texts := make([]string, len(values))
	for index, value := range values {
		texts[index] = string(value)
	}
	return strings.Join(texts, separator)
}
