package osym_test

import (
	"archive/zip"
	"bytes"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/osym"
	"siram/internal/osym/osymtest"
)

func writeFile(t *testing.T, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "workbook.xlsx")
	require.NoError(t, os.WriteFile(path, content, 0o644))
	return path
}

func TestReadWorkbookLocatesInvalidResultCells(t *testing.T) {
	for cells, expected := range map[string]string{
		"SAYISAL|60|60|412.5": `row 4: Puan Türü "SAYISAL" is not one of SAY, EA, SÖZ, DİL, TYT`,
		"EA|1.000|60|412.5":   `row 4: Genel Kontenjan "1.000" is ambiguous`,
		"EA|60|60|=41250":     `row 4: En Küçük Puan "41250" is not between 100 and 600`,
		"EA|60|60|--":         `row 4: En Küçük Puan "--" must be a score, because candidates were placed`,
		"EA|60||412.5":        `row 4: Yerleşen "" must be a count, because the row has a score`,
	} {
		path := osymtest.WriteResults(t, 2026, resultPrefix+cells)

		_, err := osym.ReadWorkbook(path)

		assert.ErrorContains(t, err, path+": "+expected)
	}
}

func TestReadWorkbookLocatesInvalidGuideCells(t *testing.T) {
	for row, expected := range map[string]string{
		"19001|Tarih|4|SÖZ|60":                   `row 5: Program Kodu "19001" is not a nine-digit code`,
		"190010001|Tarih|4|SÖZ|60":               `row 5: Program Kodu "190010001" is a duplicate of row 4`,
		"190010002|(Burslu)|4|SÖZ|60":            `row 5: Program Adı "(Burslu)" names no department`,
		"190010002|Tarih|4|SÖZ|60|=22.15":        `row 5: Özel Koşul ve Açıklamalar "22.15" is not a list of condition codes`,
		"190010002|Tarih|4|SÖZ|60||12.000|412.5": `row 5: Başarı Sırası "12.000" is ambiguous`,
	} {
		_, err := osym.ReadWorkbook(osymtest.WriteGuide(t, 2026, "190010001|Hukuk|4|EA|60", row))

		assert.ErrorContains(t, err, expected)
	}
}

func TestReadWorkbookRejectsUnusableHeaders(t *testing.T) {
	const guideColumns = "Program Kodu|Program Adı|Öğr. Süre|Puan Türü|Genel Kont.|Başarı Sırası|En Küçük Puan"
	for header, expected := range map[string]string{
		"TABLO-4 2025 Yılı Merkezi Ek Yerleştirme": "additional-round (Ek Yerleştirme) workbook",
		"PROGRAM KODU|GENEL EK KONT.":              "additional-round (Ek Yerleştirme) workbook",
		"Program Kodu|Yerleşen":                    "the placement results have no title with a year",
		guideColumns:                               "the header of the quota guide is missing these columns: Özel Koşul",
		guideColumns + "|Özel Koşul":               "the Başarı Sırası column of the quota guide names no year",
		"Telefon":                                  "the sheet has no header of ÖSYM's placement results or quota guide",
	} {
		_, err := osym.ReadWorkbook(osymtest.WriteWorkbook(t, []string{header, "190010001"}))

		assert.ErrorContains(t, err, expected)
	}
}

func TestReadWorkbookRejectsTableWithoutProgrammes(t *testing.T) {
	_, err := osym.ReadWorkbook(osymtest.WriteResults(t, 2026))

	assert.ErrorContains(t, err, "no sheet has a nine-digit programme code")
}

func TestReadWorkbookRejectsOtherFormats(t *testing.T) {
	for _, content := range []string{"", "<html>404</html>", "PK\x03\x04truncated", "\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1truncated"} {
		_, err := osym.ReadWorkbook(writeFile(t, []byte(content)))

		assert.ErrorContains(t, err, "not a readable .xls or .xlsx workbook")
	}
}

func TestReadWorkbookRejectsOversizedFile(t *testing.T) {
	_, err := osym.ReadWorkbook(writeFile(t, make([]byte, 32<<20+1)))

	assert.ErrorContains(t, err, "the file size of 33554433 bytes exceeds the limit of 32 MiB")
}

func TestReadWorkbookRejectsOversizedArchiveContent(t *testing.T) {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/workbook.xml", UncompressedSize64: 128<<20 + 1})
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	_, err = osym.ReadWorkbook(writeFile(t, content.Bytes()))

	assert.ErrorContains(t, err, "the unzipped size exceeds the limit of 128 MiB")
}

func TestReadWorkbookRejectsTooManyRows(t *testing.T) {
	_, err := osym.ReadWorkbook(osymtest.WriteWorkbook(t, slices.Repeat([]string{"=1"}, 100_001)))

	assert.ErrorContains(t, err, "the row count exceeds the limit of 100000")
}

// The file is guide.xls with the container's index moved before the cells, cut before its last cell.
func TestReadWorkbookRejectsTruncatedXLSWithIntactIndex(t *testing.T) {
	_, err := osym.ReadWorkbook("testdata/truncated_guide.xls")

	assert.ErrorContains(t, err, "(the file is truncated); download it again")
}

func TestReadWorkbookRejectsDirectory(t *testing.T) {
	directory := t.TempDir()

	_, err := osym.ReadWorkbook(directory)

	assert.EqualError(t, err, directory+": is a directory; pass the workbooks that it holds")
}
