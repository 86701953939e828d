package csvfile

import (
	"cmp"
	"slices"

	"siram/internal/catalogue"
	"siram/internal/number"
)

// scoringGroup is the rows of one year and score type.
type scoringGroup struct {
	year      int
	scoreType catalogue.ScoreType
	rows      []*row
}

// readScoringGroups groups a file's rows, in order of first appearance.
func (d *directoryReader) readScoringGroups(fileSchema schema) []scoringGroup {
	var groups []scoringGroup
	d.forEachRow(fileSchema, func(r *row) {
		year := r.parseInteger("year", yearBounds)
		scoreType := parseEnum(r, "score_type", catalogue.ScoreTypes)
		if r.hasError {
			d.isIncomplete[r.fileName] = true
			return
		}
		index := slices.IndexFunc(groups, func(group scoringGroup) bool {
			return group.year == year && group.scoreType == scoreType
		})
		if index < 0 {
			index = len(groups)
			groups = append(groups, scoringGroup{year: year, scoreType: scoreType})
		}
		groups[index].rows = append(groups[index].rows, r)
	})
	return groups
}

// rejectGroup reports what a group lacks, unless an unreadable row may hold it.
func (d *directoryReader) rejectGroup(group scoringGroup, reason string) {
	if first := group.rows[0]; !d.isIncomplete[first.fileName] {
		first.rejectf("score_type", "%s in %d", reason, group.year)
	}
}

func (d *directoryReader) readCoefficients() []catalogue.Coefficients {
	var result []catalogue.Coefficients
	for _, group := range d.readScoringGroups(coefficientSchema) {
		result = append(result, d.parseCoefficients(group))
	}
	return result
}

func (d *directoryReader) parseCoefficients(group scoringGroup) catalogue.Coefficients {
	coefficients := catalogue.Coefficients{Year: group.year, ScoreType: group.scoreType, Weights: map[string]float64{}}
	terms := keyIndex[string]{}
	for _, r := range group.rows {
		terms.addUnique(r, "term", r.getText("term"))
		if r.getText("term") == baseTerm {
			coefficients.Base = r.parseDecimal("value", rawScoreBounds)
		} else {
			coefficients.Weights[d.parseForeignKey(r, "term", subjectSchema)] = r.parseDecimal("value", weightBounds)
		}
	}
	if _, hasBase := terms[baseTerm]; !hasBase {
		d.rejectGroup(group, `has no "base" term`)
	}
	if len(coefficients.Weights) == 0 {
		d.rejectGroup(group, "has no subject term")
	}
	return coefficients
}

func (d *directoryReader) readDistributions() []catalogue.RankTable {
	var result []catalogue.RankTable
	for _, group := range d.readScoringGroups(distributionSchema) {
		if len(group.rows) < 2 {
			d.rejectGroup(group, "has fewer than 2 scores")
		}
		result = append(result, catalogue.RankTable{
			Year: group.year, ScoreType: group.scoreType, Points: parseRankPoints(group.rows),
		})
	}
	return result
}

func parseRankPoints(rows []*row) []catalogue.RankPoint {
	var points []catalogue.RankPoint
	scores := keyIndex[float64]{}
	rowsByScore := map[float64]*row{}
	for _, r := range rows {
		point := catalogue.RankPoint{
			Score: r.parseDecimal("score", number.ScoreBounds),
			Rank:  r.parseInteger("cumulative_count", number.RankBounds),
		}
		scores.addUnique(r, "score", point.Score)
		if !r.hasError {
			points = append(points, point)
			rowsByScore[point.Score] = r
		}
	}
	slices.SortFunc(points, func(a, b catalogue.RankPoint) int { return cmp.Compare(b.Score, a.Score) })
	for index := 1; index < len(points); index++ {
		if higher := points[index-1]; points[index].Rank < higher.Rank {
			rowsByScore[points[index].Score].rejectf("cumulative_count",
				"is less than %d, the count of the higher score %v on line %d", higher.Rank, higher.Score, scores[higher.Score])
		}
	}
	return points
}
