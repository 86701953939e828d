// Package osymtest writes small workbooks in ÖSYM's layouts. A row is its cells joined by "|".
package osymtest

import (
	"fmt"
	"path/filepath"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

// WriteResults writes placement results whose rows are
// code|university kind|university|faculty|name|score type|quota|placed|minimum score.
func WriteResults(t *testing.T, year int, rows ...string) string {
	t.Helper()
	return WriteWorkbook(t, append([]string{
		fmt.Sprintf("TABLO-4 %d Yılı Merkezi Yerleştirme", year),
		"||||||Genel Kontenjan|||Okul Birincisi Kontenjanı",
		"Program Kodu|Üniversite Türü|Üniversite Adı|Fakülte/Yüksekokul Adı|Program Adı|Puan Türü|" +
			"Kontenjan|Yerleşen|En Küçük Puan|Kontenjan|Yerleşen|En Küçük Puan",
	}, rows...))
}

// WriteGuide writes a quota guide whose programme rows are
// code|name|duration|score type|quota|conditions|previous rank|previous score.
func WriteGuide(t *testing.T, year int, rows ...string) string {
	t.Helper()
	return WriteWorkbook(t, append([]string{
		fmt.Sprintf("||ÖĞR.|PUAN|GENEL|ÖZEL KOŞUL VE|%[1]d-YKS|%[1]d-YKS", year-1),
		"PROGRAM|PROGRAM ADI (2)|SÜRE|TÜRÜ|KONT.|AÇIKLAMALAR|BAŞARI|EN KÜÇÜK",
		"KODU (1)||(3)|(4)|(5)|(6)|SIRASI (7)|PUANI (8)",
	}, rows...))
}

// WriteWorkbook writes an .xlsx file and returns its path. A cell such as "=12.5" is stored
// as a number, and any other as text.
func WriteWorkbook(t *testing.T, sheets ...[]string) string {
	t.Helper()
	workbook := excelize.NewFile()
	defer workbook.Close()
	for sheetIndex, rows := range sheets {
		sheetName := fmt.Sprintf("Sheet%d", sheetIndex+1)
		_, err := workbook.NewSheet(sheetName)
		require.NoError(t, err)
		for rowIndex, row := range rows {
			require.NoError(t, workbook.SetSheetRow(sheetName, fmt.Sprintf("A%d", rowIndex+1), new(parseCells(t, row))))
		}
	}
	path := filepath.Join(t.TempDir(), "workbook.xlsx")
	require.NoError(t, workbook.SaveAs(path))
	return path
}

func parseCells(t *testing.T, row string) []any {
	t.Helper()
	var cells []any
	for text := range strings.SplitSeq(row, "|") {
		digits, isNumber := strings.CutPrefix(text, "=")
		if !isNumber {
			cells = append(cells, text)
			continue
		}
		value, err := strconv.ParseFloat(digits, 64)
		require.NoError(t, err)
		cells = append(cells, value)
	}
	return cells
}
