package csvfile

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
)

const maxTitleRowCount = 10

var delimiters = []rune{',', ';', '\t'}

// headerReplacer undoes Turkish casing of the letter i and removes word separators.
var headerReplacer = strings.NewReplacer("ı", "i", "_", "", "-", "", " ", "")

// table is a CSV file whose records are positioned after the header row.
type table struct {
	records       *csv.Reader
	header        []string // Normalized.
	columnIndexes map[string]int
}

func openTable(path string, fileSchema schema) (*table, error) {
	content, err := readText(path)
	if err != nil {
		return nil, err
	}
	fileTable, err := findHeader(content, fileSchema.requiredColumns)
	if err != nil {
		return nil, err
	}
	for _, column := range slices.Concat(fileSchema.requiredColumns, fileSchema.optionalColumns) {
		index := slices.Index(fileTable.header, normalizeHeader(column))
		if index < 0 {
			continue
		}
		if slices.Contains(fileTable.header[index+1:], fileTable.header[index]) {
			return nil, fmt.Errorf("the header has more than one %s column", column)
		}
		fileTable.columnIndexes[column] = index
	}
	return fileTable, nil
}

// findHeader finds the first row that names every column. The delimiter is the one that splits that row.
func findHeader(content string, columns []string) (*table, error) {
	fewestMissing := columns
	for _, delimiter := range delimiters {
		records := csv.NewReader(strings.NewReader(content))
		records.Comma = delimiter
		records.FieldsPerRecord = -1
		records.TrimLeadingSpace = delimiter != '\t'
		for range maxTitleRowCount + 1 {
			header, err := records.Read()
			if err != nil {
				continue // A title row need not be valid CSV.
			}
			for index, cell := range header {
				header[index] = normalizeHeader(cell)
			}
			missing := slices.DeleteFunc(slices.Clone(columns), func(column string) bool {
				return slices.Contains(header, normalizeHeader(column))
			})
			if len(missing) == 0 {
				return &table{records: records, header: header, columnIndexes: map[string]int{}}, nil
			}
			if len(missing) < len(fewestMissing) {
				fewestMissing = missing
			}
		}
	}
	return nil, fmt.Errorf("the header row is missing these columns: %s", strings.Join(fewestMissing, ", "))
}

func normalizeHeader(name string) string {
	return headerReplacer.Replace(strings.ToLower(strings.TrimSpace(name)))
}

// forEachRecord calls visit with each record that is not blank.
func (t *table) forEachRecord(visit func(lineNumber int, cells []string)) error {
	for {
		cells, err := t.records.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if slices.ContainsFunc(cells, func(cell string) bool { return strings.TrimSpace(cell) != "" }) {
			lineNumber, _ := t.records.FieldPos(0)
			visit(lineNumber, cells)
		}
	}
}
