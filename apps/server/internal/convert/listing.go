package convert

import (
	"cmp"
	"maps"
	"slices"

	"siram/internal/catalogue"
	"siram/internal/osym"
)

// listing is the programmes of one year, under that year's codes.
type listing struct {
	year    int
	entries map[string]*entry
}

// entry is what the sources say of one programme in one year. At least one source is set.
type entry struct {
	year           int
	code           string
	universityCode string
	name           string
	scoreType      catalogue.ScoreType

	input  *catalogue.Programme // Set only in the input's newest year.
	guide  *osym.Row
	result *osym.Row

	predecessor *entry // The same programme in the previous listing.
}

// buildListings groups the input's programmes and the tables' rows by year, oldest first.
func buildListings(programmes []catalogue.Programme, tables []osym.Table) []listing {
	listings := map[int]listing{}
	getEntry := func(year int, code string) *entry {
		if _, isPresent := listings[year]; !isPresent {
			listings[year] = listing{year: year, entries: map[string]*entry{}}
		}
		if listings[year].entries[code] == nil {
			listings[year].entries[code] = &entry{year: year, code: code}
		}
		return listings[year].entries[code]
	}
	inputYear := findOfferYear(programmes)
	for _, programme := range programmes {
		e := getEntry(inputYear, programme.Code)
		e.input = &programme
		e.universityCode, e.name, e.scoreType = programme.UniversityCode, programme.Name, programme.ScoreType
	}
	for _, table := range tables {
		for _, row := range table.Rows {
			getEntry(table.Year, row.Code).addRow(table.Kind, &row)
		}
	}
	return slices.SortedFunc(maps.Values(listings), func(a, b listing) int { return cmp.Compare(a.year, b.year) })
}

func (e *entry) addRow(kind osym.Kind, row *osym.Row) {
	if kind == osym.KindGuide {
		e.guide = row
	} else {
		e.result = row
	}
	latest := e.getLatestRow()
	e.universityCode, e.name, e.scoreType = latest.UniversityCode(), latest.Name, latest.ScoreType
}

// getLatestRow prefers the results, which ÖSYM publishes after the guide. It is nil for an entry of the input alone.
func (e *entry) getLatestRow() *osym.Row {
	return cmp.Or(e.result, e.guide)
}

// findInput returns the programme as the input has it, under any code, or nil.
func (e *entry) findInput() *catalogue.Programme {
	for current := e; current != nil; current = current.predecessor {
		if current.input != nil {
			return current.input
		}
	}
	return nil
}

// getInputRow returns the input's history row for year, or the zero value.
func (e *entry) getInputRow(year int) catalogue.ProgrammeYear {
	if e.input == nil {
		return catalogue.ProgrammeYear{}
	}
	row, _ := e.input.FindYear(year)
	return row
}

// listOfferedEntries returns, ordered by code, the entries of the most final source that the year has.
// A programme that is in the guide but not in the results was withdrawn.
func (l listing) listOfferedEntries() []*entry {
	entries := slices.SortedFunc(maps.Values(l.entries), func(a, b *entry) int { return cmp.Compare(a.code, b.code) })
	switch {
	case slices.ContainsFunc(entries, func(e *entry) bool { return e.result != nil }):
		return slices.DeleteFunc(entries, func(e *entry) bool { return e.result == nil })
	case slices.ContainsFunc(entries, func(e *entry) bool { return e.getInputRow(l.year).HasResult() }):
		return slices.DeleteFunc(entries, func(e *entry) bool { return e.input == nil })
	case slices.ContainsFunc(entries, func(e *entry) bool { return e.guide != nil }):
		return slices.DeleteFunc(entries, func(e *entry) bool { return e.guide == nil })
	default:
		return entries
	}
}
