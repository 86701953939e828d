package forecast

import (
	"cmp"
	"math"
	"slices"

	"gonum.org/v1/gonum/stat"

	"siram/internal/catalogue"
)

const (
	// Changes are clamped because the Huber loss limits outliers in targets, not in regressors.
	maxRankChange  = 0.7
	maxQuotaChange = 1.5

	// defaultQuota is a typical quota, for a base year that lacks one.
	defaultQuota = 30
)

// features is what is known of a programme before the results of a target year. The base year is
// the year before the target year, and every change is a difference of natural logarithms.
type features struct {
	programme *catalogue.Programme
	rank      float64 // The base year's cut-off.
	quota     float64 // The base year's quota.

	hasRankChange bool
	groupChange   float64 // The peer group's median cut-off change into the base year.
	excessChange  float64 // The programme's own change minus the peer group's.

	hasTargetQuota   bool
	quotaChange      float64 // From the base year to the target year.
	groupQuotaChange float64 // Likewise, of the peer group's total quota.
}

// peerGroup identifies programmes that compete for the same candidates.
type peerGroup struct {
	department string
	scoreType  catalogue.ScoreType
	isPaid     bool
}

// buildFeatures describes every programme ranked in the year before targetYear. Of targetYear
// itself it reads only quotas, which ÖSYM publishes before candidates submit their lists.
func buildFeatures(programmes []catalogue.Programme, targetYear int) []features {
	var yearFeatures []features
	for _, peers := range groupPeers(programmes) {
		yearFeatures = append(yearFeatures, buildGroupFeatures(peers, targetYear)...)
	}
	return yearFeatures
}

// groupPeers keeps the order of first appearance, so that floating-point sums are reproducible.
func groupPeers(programmes []catalogue.Programme) [][]*catalogue.Programme {
	var groups [][]*catalogue.Programme
	groupIndexes := map[peerGroup]int{}
	for index := range programmes {
		programme := &programmes[index]
		key := peerGroup{programme.Department, programme.ScoreType, isPaid(programme)}
		if _, exists := groupIndexes[key]; !exists {
			groupIndexes[key] = len(groups)
			groups = append(groups, nil)
		}
		groups[groupIndexes[key]] = append(groups[groupIndexes[key]], programme)
	}
	return groups
}

func buildGroupFeatures(peers []*catalogue.Programme, targetYear int) []features {
	baseYear := targetYear - 1
	groupChange := calculateMedianRankChange(peers, baseYear)
	groupQuotaChange := calculateQuotaChange(targetYear, peers...)

	var groupFeatures []features
	for _, programme := range peers {
		rank, isRanked := findRank(programme, baseYear)
		if !isRanked {
			continue
		}
		quota, _ := findQuota(programme, baseYear)
		_, hasTargetQuota := findQuota(programme, targetYear)
		f := features{
			programme:        programme,
			rank:             rank,
			quota:            cmp.Or(quota, defaultQuota),
			groupChange:      clampMagnitude(groupChange, maxRankChange),
			hasTargetQuota:   hasTargetQuota,
			quotaChange:      calculateQuotaChange(targetYear, programme),
			groupQuotaChange: groupQuotaChange,
		}
		if change, isKnown := findRankChange(programme, baseYear); isKnown {
			f.hasRankChange = true
			f.excessChange = clampMagnitude(change-groupChange, maxRankChange)
		}
		groupFeatures = append(groupFeatures, f)
	}
	return groupFeatures
}

// calculateMedianRankChange returns 0 when no programme is ranked in both year and the year before.
func calculateMedianRankChange(programmes []*catalogue.Programme, year int) float64 {
	var changes []float64
	for _, programme := range programmes {
		if change, isKnown := findRankChange(programme, year); isKnown {
			changes = append(changes, change)
		}
	}
	if len(changes) == 0 {
		return 0
	}
	slices.Sort(changes)
	return stat.Quantile(0.5, stat.Empirical, changes, nil)
}

// calculateQuotaChange returns the change of the programmes' total quota into year, or 0 when
// there is no earlier total. A programme that opens in year adds to the total; one with an
// unknown quota in either year is left out of both.
func calculateQuotaChange(year int, programmes ...*catalogue.Programme) float64 {
	var total, previousTotal float64
	for _, programme := range programmes {
		quota, hasQuota := findQuota(programme, year)
		previousQuota, hasPreviousQuota := findQuota(programme, year-1)
		_, wasOffered := programme.FindYear(year - 1)
		if hasQuota && (hasPreviousQuota || !wasOffered) {
			total += quota
			previousTotal += previousQuota
		}
	}
	if previousTotal == 0 {
		return 0
	}
	return clampMagnitude(math.Log(total/previousTotal), maxQuotaChange)
}

func findRankChange(programme *catalogue.Programme, year int) (float64, bool) {
	rank, isRanked := findRank(programme, year)
	previousRank, wasRanked := findRank(programme, year-1)
	if !isRanked || !wasRanked {
		return 0, false
	}
	return math.Log(rank / previousRank), true
}

func findRank(programme *catalogue.Programme, year int) (float64, bool) {
	if row, _ := programme.FindYear(year); row.MinRank != nil {
		return float64(*row.MinRank), true
	}
	return 0, false
}

func findQuota(programme *catalogue.Programme, year int) (float64, bool) {
	if row, _ := programme.FindYear(year); row.Quota != nil {
		return float64(*row.Quota), true
	}
	return 0, false
}

func isPaid(programme *catalogue.Programme) bool {
	switch programme.Tuition {
	case catalogue.TuitionFull, catalogue.TuitionP25, catalogue.TuitionP50, catalogue.TuitionP75:
		return true
	default:
		return false
	}
}

func clampMagnitude(value, limit float64) float64 {
	return min(max(value, -limit), limit)
}
