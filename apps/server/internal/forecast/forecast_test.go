package forecast

import (
	"math"
	"math/rand/v2"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/catalogue"
)

const testDataYear = 2026

// buildProgramme returns a programme whose ranks end at testDataYear. Rank 0 is an unfilled year.
func buildProgramme(code string, ranks ...int) catalogue.Programme {
	programme := catalogue.Programme{
		Code: code, Department: "Fizik", ScoreType: catalogue.ScoreTypeSAY, Tuition: catalogue.TuitionFree,
	}
	for index, rank := range ranks {
		row := catalogue.ProgrammeYear{Year: testDataYear - len(ranks) + 1 + index, Quota: new(40)}
		if rank > 0 {
			row.MinRank = new(rank)
		}
		programme.History = append(programme.History, row)
	}
	return programme
}

func addUpcomingQuota(programme *catalogue.Programme, quota int) {
	programme.History = append(programme.History, catalogue.ProgrammeYear{Year: testDataYear + 1, Quota: new(quota)})
}

// buildCatalogue returns programmeCount programmes with the same ranks and the codes "0", "1", ….
func buildCatalogue(programmeCount int, ranks ...int) *catalogue.Catalogue {
	c := &catalogue.Catalogue{ExamConfig: catalogue.ExamConfig{DataYear: testDataYear}}
	for index := range programmeCount {
		c.Programmes = append(c.Programmes, buildProgramme(strconv.Itoa(index), ranks...))
	}
	return c
}

// addLogisticNoise adds seeded logistic noise to the logarithm of each programme's latest rank.
func addLogisticNoise(programmes []catalogue.Programme, scale float64) {
	random := rand.New(rand.NewPCG(1, 2))
	for _, programme := range programmes {
		quantile := random.Float64()
		rank := programme.History[len(programme.History)-1].MinRank
		*rank = int(float64(*rank) * math.Pow(quantile/(1-quantile), scale))
	}
}

func TestPredictCutoffsContinuesCommonTrend(t *testing.T) {
	c := buildCatalogue(200, 100_000, 90_000, 81_000)

	actual := PredictCutoffs(c)["0"]

	assert.InEpsilon(t, 72_900, actual.CutoffRank, 0.005)
}

func TestPredictCutoffsRecoversScalesOfFreeAndPaidProgrammes(t *testing.T) {
	c := buildCatalogue(4000, 100_000, 100_000, 100_000)
	free, paid := c.Programmes[:2000], c.Programmes[2000:]
	for index := range paid {
		paid[index].Tuition = catalogue.TuitionP50
	}
	addLogisticNoise(free, 0.1)
	addLogisticNoise(paid, 0.3)

	actual := PredictCutoffs(c)

	assert.InDelta(t, 0.1, actual["0"].LogisticScale, 0.02)
	assert.InDelta(t, 0.3, actual["2000"].LogisticScale, 0.03)
}

func TestPredictCutoffsAppliesLearnedQuotaEffect(t *testing.T) {
	c := buildCatalogue(200, 100_000, 100_000, 100_000)
	for _, programme := range c.Programmes[100:] {
		programme.History[2].Quota, programme.History[2].MinRank = new(20), new(80_000)
	}
	addUpcomingQuota(&c.Programmes[0], 20)
	addUpcomingQuota(&c.Programmes[1], 40)

	actual := PredictCutoffs(c)

	assert.InEpsilon(t, 80_000, actual["0"].CutoffRank, 0.005)
	assert.InEpsilon(t, 100_000, actual["1"].CutoffRank, 0.005)
}

func TestPredictCutoffsIgnoresQuotaChangesWithoutOwnUpcomingQuota(t *testing.T) {
	c := buildCatalogue(200, 100_000, 100_000, 100_000)
	for _, programme := range c.Programmes[100:] {
		programme.History[2].Quota, programme.History[2].MinRank = new(20), new(90_250)
	}
	addUpcomingQuota(&c.Programmes[1], 20)

	actual := PredictCutoffs(c)["0"]

	assert.InEpsilon(t, 95_000, actual.CutoffRank, 0.005)
}

func TestPredictCutoffsIgnoresResultsAfterDataYear(t *testing.T) {
	c := buildCatalogue(200, 100_000, 90_000, 81_000)
	addLogisticNoise(c.Programmes, 0.1)
	for index := range c.Programmes {
		addUpcomingQuota(&c.Programmes[index], 50)
	}
	expected := PredictCutoffs(c)
	require.Len(t, expected, 200)
	for index := range c.Programmes {
		programme := &c.Programmes[index]
		nextYear := &programme.History[3]
		nextYear.MinRank, nextYear.MinScore, nextYear.Filled = new(index+1), new(550.0), new(50)
		programme.History = append(programme.History, catalogue.ProgrammeYear{Year: 2028, MinRank: new(7), Quota: new(5)})
	}

	actual := PredictCutoffs(c)

	assert.Equal(t, expected, actual)
}

func TestPredictCutoffsCoversOnlyProgrammesRankedInDataYear(t *testing.T) {
	c := buildCatalogue(200, 100_000, 90_000, 81_000)
	c.Programmes = append(c.Programmes,
		buildProgramme("first-result", 5000), buildProgramme("unfilled", 5000, 0), buildProgramme("new"))

	actual := PredictCutoffs(c)

	assert.Contains(t, actual, "first-result")
	assert.NotContains(t, actual, "unfilled")
	assert.NotContains(t, actual, "new")
}

func TestPredictCutoffsIsEmptyWithInsufficientHistory(t *testing.T) {
	for name, c := range map[string]*catalogue.Catalogue{
		"no programme": buildCatalogue(0),
		"two years":    buildCatalogue(200, 90_000, 81_000),
		"99 examples":  buildCatalogue(99, 100_000, 90_000, 81_000),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Empty(t, PredictCutoffs(c))
		})
	}
}

func TestPredictCutoffsSolvesCollinearRegressors(t *testing.T) {
	c := buildCatalogue(200, 50_000, 50_000, 50_000)

	actual := PredictCutoffs(c)["0"]

	assert.Equal(t, catalogue.Forecast{CutoffRank: 50_000, LogisticScale: 0.02}, actual)
}

func TestPredictCutoffsIsFiniteWithZeroQuotas(t *testing.T) {
	c := buildCatalogue(200, 50_000, 50_000, 50_000)
	c.Programmes[0].History[2].Quota = new(0)
	addUpcomingQuota(&c.Programmes[0], 0)

	actual := PredictCutoffs(c)["0"]

	assert.Equal(t, catalogue.Forecast{CutoffRank: 50_000, LogisticScale: 0.02}, actual)
}

func TestPredictCutoffsLimitsExtrapolation(t *testing.T) {
	c := buildCatalogue(200, 1, 100, 10_000)

	actual := PredictCutoffs(c)["0"]

	assert.Equal(t, 27_180, actual.CutoffRank)
}

func TestRoundRankKeepsFourSignificantDigitsOfPositiveInteger(t *testing.T) {
	for rank, expected := range map[float64]int{0.37: 1, 27.5: 28, 9999.4: 9999, 49_088: 49_090, 1_234_567: 1_235_000} {
		assert.Equal(t, expected, roundRank(rank), "rank %v", rank)
	}
}
