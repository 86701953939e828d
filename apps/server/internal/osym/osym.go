// Package osym reads ÖSYM's Table 3 and Table 4 workbooks: placement results and quota guides.
package osym

import (
	"errors"
	"fmt"
	"slices"

	"siram/internal/catalogue"
)

// Kind is the publication that a table belongs to.
type Kind string

// The values of Kind.
const (
	KindGuide   Kind = "quota guide"
	KindResults Kind = "placement results"
)

// The values of Table.Number.
const (
	AssociateTableNumber = 3
	BachelorTableNumber  = 4
)

const universityCodeLength = 4

// Table is one sheet of programmes.
type Table struct {
	Path   string
	Kind   Kind
	Year   int
	Number int
	Rows   []Row
}

// Row is one programme of a table. Its counts and scores are those of the general quota.
type Row struct {
	Code       string
	Name       string
	Faculty    string
	University University
	ScoreType  catalogue.ScoreType
	Quota      *int

	// Only placement results have these fields.
	PlacedCount *int
	MinScore    *float64

	// Only a quota guide has these fields.
	DurationYears  *int
	ConditionCodes []string
	IsNew          bool
	PreviousScore  *float64 // Nil when the programme is new or did not fill the year before.
	PreviousRank   *int
}

// UniversityCode returns the code of the university that offers the programme.
func (r *Row) UniversityCode() string {
	return r.Code[:universityCodeLength]
}

// ReadWorkbook returns the tables of an .xls or .xlsx file. It ignores sheets that hold no programmes.
func ReadWorkbook(path string) ([]Table, error) {
	tables, err := readTables(path)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", path, err)
	}
	return tables, nil
}

func readTables(path string) ([]Table, error) {
	sheets, err := readSheets(path)
	if err != nil {
		return nil, err
	}
	var tables []Table
	for _, rows := range sheets {
		firstProgrammeIndex := slices.IndexFunc(rows, func(row sheetRow) bool {
			return slices.ContainsFunc(row.cells, programmeCodePattern.MatchString)
		})
		if firstProgrammeIndex < 0 {
			continue
		}
		table, err := parseTable(rows, firstProgrammeIndex)
		if err != nil {
			return nil, err
		}
		table.Path = path
		tables = append(tables, table)
	}
	if len(tables) == 0 {
		return nil, errors.New("no sheet has a nine-digit programme code; expected ÖSYM's Table 3 or Table 4")
	}
	return tables, nil
}

func parseTable(rows []sheetRow, firstProgrammeIndex int) (Table, error) {
	sheetLayout, err := detectLayout(rows[:firstProgrammeIndex])
	if err != nil {
		return Table{}, err
	}
	parser := &rowParser{columnIndexes: sheetLayout.columnIndexes, rowNumbersByCode: map[string]int{}}
	table := Table{Kind: sheetLayout.kind, Year: sheetLayout.year, Number: AssociateTableNumber}
	if body := rows[sheetLayout.headerRowCount:]; table.Kind == KindGuide {
		table.Rows = parser.parseGuideRows(body)
	} else {
		table.Rows = parser.parseResultRows(body)
	}
	// A guide has no title, but only associate programmes admit by the TYT score.
	if slices.ContainsFunc(table.Rows, func(row Row) bool { return row.ScoreType != catalogue.ScoreTypeTYT }) {
		table.Number = BachelorTableNumber
	}
	return table, parser.errors.Err()
}
