package osym

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

const maxHeaderRowCount = 30

// column is found by matching pattern against folded header text. name is for error messages.
type column struct {
	name    string
	pattern *regexp.Regexp
}

var (
	codeColumn      = column{"Program Kodu", regexp.MustCompile(`PROGRAM KODU`)}
	nameColumn      = column{"Program Adı", regexp.MustCompile(`PROGRAM ADI`)}
	scoreTypeColumn = column{"Puan Türü", regexp.MustCompile(`PUAN TURU`)}

	// ÖSYM misspells this header "Üniversites Türü" in some years.
	universityKindColumn = column{"Üniversite Türü", regexp.MustCompile(`UNIVERSITE\w* TURU`)}
	universityColumn     = column{"Üniversite Adı", regexp.MustCompile(`UNIVERSITE\w* ADI`)}
	facultyColumn        = column{"Fakülte/Yüksekokul Adı", regexp.MustCompile(`(FAKULTE|YUKSEKOKUL)\w* ADI`)}
	resultQuotaColumn    = column{"Genel Kontenjan", regexp.MustCompile(`^GENEL.* KONT\w*$`)}
	placedCountColumn    = column{"Yerleşen", regexp.MustCompile(`^GENEL.* YERL(ESEN)?$`)}
	minScoreColumn       = column{"En Küçük Puan", regexp.MustCompile(`^GENEL.* EN KUCUK PUAN`)}

	guideQuotaColumn    = column{"Genel Kont.", regexp.MustCompile(`GENEL KONT`)}
	durationColumn      = column{"Öğr. Süre", regexp.MustCompile(`OGR\w* SURE`)}
	conditionsColumn    = column{"Özel Koşul ve Açıklamalar", regexp.MustCompile(`OZEL KOSUL`)}
	previousRankColumn  = column{"Başarı Sırası", regexp.MustCompile(`BASARI SIRASI`)}
	previousScoreColumn = column{"En Küçük Puan", regexp.MustCompile(`EN KUCUK PUAN`)}
)

var columnsByKind = map[Kind][]column{
	KindResults: {
		codeColumn, nameColumn, scoreTypeColumn, universityKindColumn, universityColumn, facultyColumn,
		resultQuotaColumn, placedCountColumn, minScoreColumn,
	},
	KindGuide: {
		codeColumn, nameColumn, scoreTypeColumn, guideQuotaColumn, durationColumn, conditionsColumn,
		previousRankColumn, previousScoreColumn,
	},
}

var (
	additionalRoundPattern = regexp.MustCompile(`\bEK (YERLESTIRME|KONT)`)
	resultsHeaderPattern   = regexp.MustCompile(`\b(YERLESEN|YERL|EN BUYUK PUAN)$`)
	yearPattern            = regexp.MustCompile(`\b(20\d\d) (YILI|YKS|TYT)\b`)
)

// layout is what the header of a sheet says about its rows.
type layout struct {
	kind           Kind
	year           int
	headerRowCount int
	columnIndexes  map[column]int
}

// detectLayout reads the rows above the first programme.
func detectLayout(rows []sheetRow) (layout, error) {
	header := foldHeader(rows[:min(len(rows), maxHeaderRowCount)])
	if slices.ContainsFunc(stackRows(header), additionalRoundPattern.MatchString) {
		return layout{}, errors.New("this is an additional-round (Ek Yerleştirme) workbook, which covers only the " +
			"quota left after the first round; use the first round's (Merkezi Yerleştirme) workbook")
	}
	for index, cells := range header {
		if slices.ContainsFunc(cells, resultsHeaderPattern.MatchString) {
			return detectResultsLayout(header[:index+1])
		}
	}
	return detectGuideLayout(header)
}

// detectResultsLayout reads a title, a row that names each quota block over its first column,
// and a row of column names that repeat in every block.
func detectResultsLayout(header [][]string) (layout, error) {
	year, isFound := findYear(strings.Join(stackRows(header), " "))
	if !isFound || len(header) < 2 {
		return layout{}, errors.New(`the placement results have no title with a year, such as "TABLO-4 2026 Yılı"`)
	}
	blockNames, columnNames := slices.Clone(header[len(header)-2]), header[len(header)-1]
	for index := 1; index < len(blockNames); index++ {
		if blockNames[index] == "" {
			blockNames[index] = blockNames[index-1]
		}
	}
	columnIndexes, err := findColumns(stackRows([][]string{blockNames, columnNames}), KindResults)
	return layout{kind: KindResults, year: year, headerRowCount: len(header), columnIndexes: columnIndexes}, err
}

// detectGuideLayout reads column names that wrap over several rows. Only the columns of
// the previous year's results name a year.
func detectGuideLayout(header [][]string) (layout, error) {
	rowCount := 0
	columnIndexes, err := findColumns(nil, KindGuide)
	for err != nil && rowCount < len(header) {
		rowCount++
		columnIndexes, err = findColumns(stackRows(header[:rowCount]), KindGuide)
	}
	if err != nil {
		return layout{}, err
	}
	previousYear, isFound := findYear(stackRows(header)[columnIndexes[previousRankColumn]])
	if !isFound {
		return layout{}, fmt.Errorf(`the %s column of the quota guide names no year, such as "2025-YKS"`, previousRankColumn.name)
	}
	return layout{kind: KindGuide, year: previousYear + 1, headerRowCount: rowCount, columnIndexes: columnIndexes}, nil
}

// foldHeader returns rows of equal length.
func foldHeader(rows []sheetRow) [][]string {
	columnCount := 0
	for _, row := range rows {
		columnCount = max(columnCount, len(row.cells))
	}
	header := make([][]string, len(rows))
	for rowIndex, row := range rows {
		header[rowIndex] = make([]string, columnCount)
		for columnIndex, cell := range row.cells {
			header[rowIndex][columnIndex] = FoldText(cell)
		}
	}
	return header
}

// stackRows joins the cells of each column.
func stackRows(header [][]string) []string {
	texts := make([]string, maxColumnCount)
	for _, cells := range header {
		for index, cell := range cells {
			texts[index] = strings.TrimSpace(texts[index] + " " + cell)
		}
	}
	return texts
}

func findColumns(headerTexts []string, kind Kind) (map[column]int, error) {
	columnIndexes := map[column]int{}
	var missingNames []string
	for _, required := range columnsByKind[kind] {
		columnIndexes[required] = slices.IndexFunc(headerTexts, required.pattern.MatchString)
		if columnIndexes[required] < 0 {
			missingNames = append(missingNames, required.name)
		}
	}
	if len(missingNames) == len(columnIndexes) {
		return nil, errors.New("the sheet has no header of ÖSYM's placement results or quota guide")
	}
	if len(missingNames) > 0 {
		return nil, fmt.Errorf("the header of the %s is missing these columns: %s", kind, strings.Join(missingNames, ", "))
	}
	return columnIndexes, nil
}

func findYear(text string) (int, bool) {
	match := yearPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, false
	}
	year, err := strconv.Atoi(match[1])
	return year, err == nil
}
