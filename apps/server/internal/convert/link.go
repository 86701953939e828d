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
		if minScore := e.getMinScore(); minScore != nil {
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
	// A guide confirms that the programme existed the year before, and quotes its score to five decimals.
	isConfirmed := e.guide != nil && index.older.year == e.year-1
	if isConfirmed && e.guide.PreviousScore != nil {
		if matches := index.byCutoff[cutoffKey{e.scoreType, *e.guide.PreviousScore}]; len(matches) == 1 {
			return matches[0]
		}
	}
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

func (e *entry) getMinScore() *float64 {
	if e.result != nil {
		return e.result.MinScore
	}
	return e.getInputRow().MinScore
}
