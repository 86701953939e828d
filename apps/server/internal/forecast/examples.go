package forecast

import (
	"math"
	"slices"

	"siram/internal/catalogue"
)

const (
	trainingYearCount = 4
	// yearlyWeightDecay favours recent years, because demand and quota policy drift.
	yearlyWeightDecay = 0.5
)

// example pairs the features of a past target year with that year's result.
type example struct {
	features features
	change   float64 // Of ln(cut-off rank), from the base year to the target year.
	weight   float64
}

// buildExamples returns the training set. It reads no result of a year after dataYear.
func buildExamples(programmes []catalogue.Programme, dataYear int) []example {
	var examples []example
	for age := range trainingYearCount {
		weight := math.Pow(yearlyWeightDecay, float64(age))
		examples = append(examples, buildYearExamples(programmes, dataYear-age, weight)...)
	}
	return examples
}

func buildYearExamples(programmes []catalogue.Programme, targetYear int, weight float64) []example {
	yearFeatures := buildFeatures(programmes, targetYear)
	// The second year of a history has no earlier change to regress on.
	if !slices.ContainsFunc(yearFeatures, func(f features) bool { return f.hasRankChange }) {
		return nil
	}

	maxRanks := map[catalogue.ScoreType]float64{}
	for _, f := range yearFeatures {
		maxRanks[f.programme.ScoreType] = max(maxRanks[f.programme.ScoreType], f.rank)
	}

	var examples []example
	for _, f := range yearFeatures {
		if _, isOffered := f.programme.FindYear(targetYear); !isOffered {
			continue
		}
		targetRank, isRanked := findRank(f.programme, targetYear)
		if !isRanked {
			targetRank = imputeUnfilledRank(f, maxRanks[f.programme.ScoreType])
		}
		examples = append(examples, example{features: f, change: math.Log(targetRank / f.rank), weight: weight})
	}
	return examples
}

// imputeUnfilledRank returns the largest rank that could list the programme: it did not fill, so
// it admitted every such rank. Dropping these examples would bias forecasts towards smaller ranks.
func imputeUnfilledRank(f features, maxRank float64) float64 {
	if requirement := f.programme.MinRankRequirement; requirement != nil {
		// A past cut-off can exceed today's requirement.
		return max(f.rank, float64(*requirement))
	}
	return maxRank
}
