package convert

import (
	"math"
	"slices"

	"siram/internal/catalogue"
)

// estimateRanks gives each filled programme without an official rank an estimated one.
// It recomputes earlier estimates, so that a corrected distribution takes effect.
func estimateRanks(c *catalogue.Catalogue) {
	for _, programme := range c.Programmes {
		for index, row := range programme.History {
			if !needsEstimate(row) {
				continue
			}
			if distribution, isFound := c.FindDistribution(row.Year, programme.ScoreType); isFound {
				programme.History[index].MinRank = new(interpolateRank(distribution.Points, *row.MinScore))
				programme.History[index].IsRankEstimated = true
			}
		}
	}
}

func needsEstimate(row catalogue.ProgrammeYear) bool {
	return row.IsFilled() && (row.MinRank == nil || row.IsRankEstimated)
}

// interpolateRank interpolates the logarithm of the rank, because the count of candidates
// grows almost exponentially between two points of a distribution.
func interpolateRank(points []catalogue.RankPoint, score float64) int {
	// ÖSYM's distributions start below the highest placement score.
	if points[0].Score < catalogue.TopRankPoint.Score {
		points = slices.Concat([]catalogue.RankPoint{catalogue.TopRankPoint}, points)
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
