package catalogue

import (
	"cmp"
	"math"
	"slices"
)

// interpolationTolerance is the largest relative rank error that dropping a point may cause.
const interpolationTolerance = 0.002

// TopRankPoint is the highest placement score: a raw score of 500 plus a diploma contribution of 60.
var TopRankPoint = RankPoint{Score: 560, Rank: 1}

// buildRankTable refines a distribution, which has a point only every 20 score points, with programmes' cut-offs.
// The result is strictly descending by score and strictly ascending by rank.
func buildRankTable(distribution RankTable, cutoffs []RankPoint) RankTable {
	points := append([]RankPoint{TopRankPoint}, distribution.Points...)
	for _, cutoff := range cutoffs {
		if !slices.ContainsFunc(distribution.Points, cutoff.contradicts) {
			points = append(points, cutoff)
		}
	}
	// Equal scores sort by descending rank, so that an ascending subsequence takes at most one of them.
	slices.SortFunc(points, func(a, b RankPoint) int {
		return cmp.Or(cmp.Compare(b.Score, a.Score), cmp.Compare(b.Rank, a.Rank))
	})
	return RankTable{
		Year:      distribution.Year,
		ScoreType: distribution.ScoreType,
		Points:    dropRedundantPoints(findLongestAscendingSubsequence(points)),
	}
}

func (p RankPoint) contradicts(other RankPoint) bool {
	return (p.Score > other.Score && p.Rank > other.Rank) || (p.Score < other.Score && p.Rank < other.Rank)
}

// findLongestAscendingSubsequence keeps the most points whose ranks strictly ascend, so a mistyped cut-off is
// dropped instead of the correct points after it. Of points with equal ranks it keeps the last.
func findLongestAscendingSubsequence(points []RankPoint) []RankPoint {
	// tailIndexes[n] is the last point of the subsequence of length n+1 that ends at the smallest rank.
	var tailIndexes []int
	previousIndexes := make([]int, len(points))
	for index, point := range points {
		length, _ := slices.BinarySearchFunc(tailIndexes, point.Rank, func(tailIndex, rank int) int {
			return cmp.Compare(points[tailIndex].Rank, rank)
		})
		if length > 0 {
			previousIndexes[index] = tailIndexes[length-1]
		}
		if length == len(tailIndexes) {
			tailIndexes = append(tailIndexes, index)
		} else {
			tailIndexes[length] = index
		}
	}

	subsequence := make([]RankPoint, len(tailIndexes))
	index := tailIndexes[len(tailIndexes)-1]
	for position := range slices.Backward(subsequence) {
		subsequence[position] = points[index]
		index = previousIndexes[index]
	}
	return subsequence
}

// dropRedundantPoints removes the points that interpolation between the remaining ones reproduces.
func dropRedundantPoints(points []RankPoint) []RankPoint {
	retainedPoints := []RankPoint{points[0]}
	startIndex := 0
	for index := 1; index < len(points); index++ {
		if index == len(points)-1 || !isLinearSegment(points[startIndex:index+2]) {
			retainedPoints = append(retainedPoints, points[index])
			startIndex = index
		}
	}
	return retainedPoints
}

func isLinearSegment(points []RankPoint) bool {
	first, last := points[0], points[len(points)-1]
	slope := float64(last.Rank-first.Rank) / (last.Score - first.Score)
	for _, point := range points {
		interpolatedRank := float64(first.Rank) + slope*(point.Score-first.Score)
		if math.Abs(interpolatedRank/float64(point.Rank)-1) > interpolationTolerance {
			return false
		}
	}
	return true
}
