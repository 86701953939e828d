package convert

import (
	"cmp"
	"maps"
	"slices"

	"siram/internal/catalogue"
	"siram/internal/osym"
)

// history is a programme's rows by year.
type history map[int]catalogue.ProgrammeYear

// buildHistory applies the workbook rows of e and its predecessors, oldest first, to the input's history.
func buildHistory(e *entry) []catalogue.ProgrammeYear {
	rows := history{}
	if input := e.findInput(); input != nil {
		for _, row := range input.History {
			rows[row.Year] = row
		}
	}
	rows.applyEntry(e)
	return slices.SortedFunc(maps.Values(rows), func(a, b catalogue.ProgrammeYear) int { return cmp.Compare(a.Year, b.Year) })
}

func (h history) applyEntry(e *entry) {
	if e.predecessor != nil {
		h.applyEntry(e.predecessor)
	}
	if e.guide != nil {
		h.applyQuota(e.year, e.guide)
		h.applyPreviousResult(e.year-1, e.guide)
	}
	if e.result != nil {
		h.applyResult(e.year, e.result)
	}
}

// applyQuota leaves a quota that came with results, which are final.
func (h history) applyQuota(year int, guide *osym.Row) {
	if row := h[year]; row.Filled == nil {
		row.Year, row.Quota = year, guide.Quota
		h[year] = row
	}
}

func (h history) applyPreviousResult(year int, guide *osym.Row) {
	row, isPresent := h[year]
	if guide.IsNew {
		// A row for the year before a programme opened belongs to an earlier holder of its code.
		// An input that skips that year describes a reopened programme, and is kept.
		if isPresent {
			maps.DeleteFunc(h, func(rowYear int, _ catalogue.ProgrammeYear) bool { return rowYear <= year })
		}
		return
	}
	row.Year = year // Even without values, the row tells an unfilled programme from a new one.
	row.MinScore = cmp.Or(guide.PreviousScore, row.MinScore)
	if guide.PreviousRank != nil && !row.HasVacancies() {
		row.MinRank, row.IsRankEstimated = guide.PreviousRank, false
	}
	h[year] = row
}

// applyResult keeps the known rank, unless the programme did not fill.
func (h history) applyResult(year int, result *osym.Row) {
	known := h[year]
	row := catalogue.ProgrammeYear{Year: year, MinScore: result.MinScore, Quota: result.Quota, Filled: result.PlacedCount}
	if row.MinScore != nil && !row.HasVacancies() {
		row.MinRank, row.IsRankEstimated = known.MinRank, known.IsRankEstimated
	}
	h[year] = row
}
