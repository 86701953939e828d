package catalogue

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestBuildRankTable(t *testing.T) {
	distribution := []RankPoint{{500, 1000}, {400, 51_000}}
	testCases := []struct {
		name                            string
		distribution, cutoffs, expected []RankPoint
	}{
		{
			name:         "starts at the highest possible score",
			distribution: distribution,
			expected:     []RankPoint{{560, 1}, {500, 1000}, {400, 51_000}},
		},
		{
			name:         "merges cut-offs in descending score order",
			distribution: distribution,
			cutoffs:      []RankPoint{{450, 9000}, {540, 20}},
			expected:     []RankPoint{{560, 1}, {540, 20}, {500, 1000}, {450, 9000}, {400, 51_000}},
		},
		{
			name:         "drops a cut-off within 0.2% of the interpolated rank",
			distribution: distribution,
			cutoffs:      []RankPoint{{450, 26_050}},
			expected:     []RankPoint{{560, 1}, {500, 1000}, {400, 51_000}},
		},
		{
			name:         "keeps a cut-off more than 0.2% from the interpolated rank",
			distribution: distribution,
			cutoffs:      []RankPoint{{450, 26_055}},
			expected:     []RankPoint{{560, 1}, {500, 1000}, {450, 26_055}, {400, 51_000}},
		},
		{
			name:         "drops cut-offs that contradict the distribution even when they outnumber it",
			distribution: distribution,
			cutoffs:      []RankPoint{{490, 100}, {480, 300}, {470, 900}},
			expected:     []RankPoint{{560, 1}, {500, 1000}, {400, 51_000}},
		},
		{
			name:         "drops an outlier instead of the cut-offs after it",
			distribution: distribution,
			cutoffs:      []RankPoint{{490, 50_000}, {470, 4000}, {450, 9000}},
			expected:     []RankPoint{{560, 1}, {500, 1000}, {470, 4000}, {450, 9000}, {400, 51_000}},
		},
		{
			name:         "keeps one rank for equal scores",
			distribution: distribution,
			cutoffs:      []RankPoint{{450, 9000}, {450, 9400}},
			expected:     []RankPoint{{560, 1}, {500, 1000}, {450, 9000}, {400, 51_000}},
		},
		{
			name:         "keeps the lowest score for equal ranks",
			distribution: []RankPoint{{550, 1}, {400, 500}, {130, 90_000}, {115, 90_000}},
			expected:     []RankPoint{{550, 1}, {400, 500}, {115, 90_000}},
		},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := buildRankTable(RankTable{Points: testCase.distribution}, testCase.cutoffs)

			assert.Equal(t, testCase.expected, actual.Points)
		})
	}
}

func TestBuildRankTableIsStrictlyMonotonicForRandomCutoffs(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	distribution := RankTable{Points: []RankPoint{{500, 40}, {300, 200}, {150, 400}}}
	for range 200 {
		cutoffs := make([]RankPoint, random.IntN(300))
		for index := range cutoffs {
			cutoffs[index] = RankPoint{Score: float64(100 + random.IntN(500)), Rank: 1 + random.IntN(500)}
		}

		points := buildRankTable(distribution, cutoffs).Points

		for index := 1; index < len(points); index++ {
			require.Less(t, points[index].Score, points[index-1].Score)
			require.Greater(t, points[index].Rank, points[index-1].Rank)
		}
	}
}
