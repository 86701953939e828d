package convert

import (
	"strings"

	"siram/internal/catalogue"
	"siram/internal/osym"
)

type cutoffKey struct {
	scoreType catalogue.ScoreType
	minScore  float64
}

type nameKey struct {
	universityCode string
	scoreType      catalogue.ScoreType
	name           string
}

// predecessorIndex finds programmes in the older of two listings.
type predecessorIndex struct {
	older    listing
	byCutoff map[cutoffKey][]*entry
	byName   map[nameKey][]*entry // Only the entries whose code the newer listing dropped or reused.
}

// linkListings sets the predecessor of each entry of newer. A code alone does not identify
// a programme: ÖSYM renumbers programmes, and gives the codes of closed ones to new ones.
func linkListings(older, newer listing) {
	index := predecessorIndex{older: older, byCutoff: map[cutoffKey][]*entry{}, byName: map[nameKey][]*entry{}}
	for code, e := range older.entries {
		if minScore := e.getMinScore(older.year); minScore != nil {
			key := cutoffKey{e.scoreType, *minScore}
			index.byCutoff[key] = append(index.byCutoff[key], e)
		}
		if successor := newer.entries[code]; successor == nil || successor.isMarkedNew() {
			index.byName[e.getNameKey()] = append(index.byName[e.getNameKey()], e)
		}
	}
	for _, e := range newer.entries {
		e.predecessor = index.findPredecessor(e)
	}
}

func (index predecessorIndex) findPredecessor(e *entry) *entry {
	if e.isMarkedNew() {
		return nil
	}
	// A score has five decimals, so it identifies a programme under any code.
	if minScore := e.getMinScore(index.older.year); minScore != nil {
		if matches := index.byCutoff[cutoffKey{e.scoreType, *minScore}]; len(matches) == 1 {
			return matches[0]
		}
	}
	// A guide that does not mark a programme as new confirms that it existed the year before.
	isConfirmed := e.guide != nil && index.older.year == e.year-1
	if sameCode := index.older.entries[e.code]; sameCode != nil && (isConfirmed || isSimilar(sameCode, e)) {
		return sameCode
	}
	if matches := index.byName[e.getNameKey()]; isConfirmed && len(matches) == 1 {
		return matches[0]
	}
	return nil
}

// isSimilar tells a renamed programme from a reused code when no guide does. A renaming
// changes either the department or the qualifiers.
func isSimilar(a, b *entry) bool {
	departmentA, qualifiersA, _ := strings.Cut(a.name, "(")
	departmentB, qualifiersB, _ := strings.Cut(b.name, "(")
	return a.scoreType == b.scoreType &&
		(qualifiersA == qualifiersB || osym.FoldText(departmentA) == osym.FoldText(departmentB))
}

func (e *entry) isMarkedNew() bool {
	return e.guide != nil && e.guide.IsNew
}

func (e *entry) getNameKey() nameKey {
	return nameKey{e.universityCode, e.scoreType, e.name}
}

// getMinScore returns the programme's minimum score in year, if one of the entry's sources has it.
func (e *entry) getMinScore(year int) *float64 {
	switch {
	case e.result != nil && year == e.year:
		return e.result.MinScore
	case e.guide != nil && e.guide.PreviousScore != nil && year == e.year-1:
		return e.guide.PreviousScore
	default:
		return e.getInputRow(year).MinScore
	}
}
