package convert

import (
	"math"
	"slices"

	"siram/internal/catalogue"
	"siram/internal/placement"
)

// topPoint extends a distribution, which starts at 550, to the highest placement score.
var topPoint = catalogue.RankPoint{Score: 560, Rank: 1}

// estimateRanks gives each filled programme without an official rank an estimated one.
// It recomputes earlier estimates, so that a corrected distribution takes effect.
func estimateRanks(programmes []catalogue.Programme, distributions []catalogue.RankTable) {
	for _, programme := range programmes {
		for index, row := range programme.History {
			if !needsEstimate(row) {
				continue
			}
			if points := findDistribution(distributions, row.Year, programme.ScoreType); points != nil {
				programme.History[index].MinRank = new(interpolateRank(points, *row.MinScore))
				programme.History[index].IsRankEstimated = true
			}
		}
	}
}

func needsEstimate(row catalogue.ProgrammeYear) bool {
	return placement.IsFilled(row) && (row.MinRank == nil || row.IsRankEstimated)
}

func findDistribution(distributions []catalogue.RankTable, year int, scoreType catalogue.ScoreType) []catalogue.RankPoint {
	for _, distribution := range distributions {
		if distribution.Year == year && distribution.ScoreType == scoreType {
			return distribution.Points
		}
	}
	return nil
}

// interpolateRank interpolates the logarithm of the rank, because the count of candidates
// grows almost exponentially between two points of a distribution.
func interpolateRank(points []catalogue.RankPoint, score float64) int {
	if points[0].Score < topPoint.Score {
		points = slices.Concat([]catalogue.RankPoint{topPoint}, points)
	}
	lowerIndex := slices.IndexFunc(points, func(point catalogue.RankPoint) bool { return point.Score <= score })
	switch lowerIndex {
	case 0:
		return points[0].Rank
	case -1:
		return points[len(points)-1].Rank
	}
	upper, lower := points[lowerIndex-1], points[lowerIndex]
	fraction := (upper.Score - score) / (upper.Score - lower.Score)
	return int(math.Round(float64(upper.Rank) * math.Pow(float64(lower.Rank)/float64(upper.Rank), fraction)))
}
