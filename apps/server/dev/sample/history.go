package sample

import (
	"cmp"
	"math"
	"slices"

	"siram/internal/catalogue"
)

// Probabilities of the cases that a history can show.
const (
	newProgrammeProbability   = 0.02
	shortHistoryProbability   = 0.08
	estimatedRankProbability  = 0.03
	upcomingQuotaProbability  = 0.95
	extraPlacementProbability = 0.3
)

// yearlyRankDeviation is the standard deviation of the yearly change of ln(demand rank).
const yearlyRankDeviation = 0.12

// drawHistory returns a row for each year that has a distribution, as a random walk from demandRank.
func (g *generator) drawHistory(programme catalogue.Programme, demandRank float64) []catalogue.ProgrammeYear {
	quota := 30 + 5*g.random.IntN(15)
	if programme.Tuition == catalogue.TuitionScholarship {
		quota /= 6
	}
	distributions := g.listDistributions(programme.ScoreType)
	if g.drawBoolean(newProgrammeProbability) {
		distributions = nil
	} else if g.drawBoolean(shortHistoryProbability) {
		distributions = distributions[g.random.IntN(len(distributions)):]
	}

	var history []catalogue.ProgrammeYear
	for _, distribution := range distributions {
		history = append(history, g.drawResult(programme, distribution, quota, int(math.Ceil(demandRank))))
		nextQuota := int(math.Round(float64(quota) * g.drawUniform(0.9, 1.1)))
		demandRank *= math.Sqrt(float64(nextQuota)/float64(quota)) * math.Exp(yearlyRankDeviation*g.random.NormFloat64())
		quota = nextQuota
	}
	if len(history) == 0 || g.drawBoolean(upcomingQuotaProbability) {
		history = append(history, catalogue.ProgrammeYear{Year: g.catalogue.ExamConfig.DataYear + 1, Quota: &quota})
	}
	return history
}

// listDistributions returns scoreType's distributions up to the data year, ascending by year.
func (g *generator) listDistributions(scoreType catalogue.ScoreType) []catalogue.RankTable {
	distributions := slices.DeleteFunc(slices.Clone(g.catalogue.Distributions), func(distribution catalogue.RankTable) bool {
		return distribution.ScoreType != scoreType || distribution.Year > g.catalogue.ExamConfig.DataYear
	})
	slices.SortFunc(distributions, func(a, b catalogue.RankTable) int { return cmp.Compare(a.Year, b.Year) })
	return distributions
}

// drawResult leaves the programme unfilled when demandRank is beyond the last candidate who would list it.
func (g *generator) drawResult(
	programme catalogue.Programme, distribution catalogue.RankTable, quota, demandRank int,
) catalogue.ProgrammeYear {
	candidateCount := distribution.Points[len(distribution.Points)-1].Rank
	rankLimit := candidateCount * 7 / 10
	if programme.MinRankRequirement != nil {
		rankLimit = min(rankLimit, *programme.MinRankRequirement)
	}
	row := catalogue.ProgrammeYear{Year: distribution.Year, Quota: &quota}
	if demandRank > rankLimit {
		row.Filled = new(max(0, quota*(2*rankLimit-demandRank)/rankLimit))
		if *row.Filled > 0 {
			row.MinScore = new(interpolateScore(distribution.Points, rankLimit-g.random.IntN(rankLimit/20)))
		}
		return row
	}
	row.Filled = new(quota)
	if g.drawBoolean(extraPlacementProbability) {
		*row.Filled++
	}
	row.MinRank = &demandRank
	row.MinScore = new(interpolateScore(distribution.Points, demandRank))
	row.IsRankEstimated = g.drawBoolean(estimatedRankProbability)
	return row
}

// interpolateScore inverts the app's rank estimate, and rounds to five decimals as ÖSYM does.
func interpolateScore(points []catalogue.RankPoint, rank int) float64 {
	index := slices.IndexFunc(points, func(point catalogue.RankPoint) bool { return point.Rank >= rank })
	if index == 0 {
		return points[0].Score
	}
	higher, lower := points[index-1], points[index]
	fraction := float64(rank-higher.Rank) / float64(lower.Rank-higher.Rank)
	return math.Round((higher.Score+fraction*(lower.Score-higher.Score))*1e5) / 1e5
}
