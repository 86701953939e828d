package osym

import (
	"errors"
	"fmt"
	"os"
	"slices"
	"strconv"
	"strings"

	excel "github.com/jloor/go-excel-reader"
	"golang.org/x/text/unicode/norm"
)

const (
	maxRowCount    = 100_000
	maxColumnCount = 100
)

// sheetRow is a row that has at least one value.
type sheetRow struct {
	number int // As a spreadsheet shows it.
	cells  []string
}

func readSheets(path string) ([][]sheetRow, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, errors.Unwrap(err) // The caller names the path.
	}
	defer file.Close()
	if err := checkFile(file); err != nil {
		return nil, err
	}
	workbook, err := excel.OpenReader(truncationCheckedFile{file}, excel.WithErrorValues(true))
	if err != nil {
		return nil, newUnreadableError(err)
	}
	defer workbook.Close()

	var sheets [][]sheetRow
	rowCount := 0
	for workbook.NextSheet() {
		var rows []sheetRow
		for workbook.Read() {
			cells := readCells(workbook)
			if !slices.ContainsFunc(cells, func(cell string) bool { return cell != "" }) {
				continue
			}
			if rowCount++; rowCount > maxRowCount {
				return nil, fmt.Errorf("the row count exceeds the limit of %d", maxRowCount)
			}
			rows = append(rows, sheetRow{number: workbook.RowIndex() + 1, cells: cells})
		}
		sheets = append(sheets, rows)
	}
	if err := workbook.Err(); err != nil {
		return nil, newUnreadableError(err)
	}
	return sheets, nil
}

func readCells(workbook excel.Reader) []string {
	cells := make([]string, min(workbook.FieldCount(), maxColumnCount))
	for index := range cells {
		switch value := workbook.GetValue(index).(type) {
		case nil:
		case float64:
			cells[index] = strconv.FormatFloat(value, 'f', -1, 64)
		default:
			cells[index] = norm.NFC.String(strings.Join(strings.Fields(fmt.Sprint(value)), " "))
		}
	}
	return cells
}
