// Package forecast predicts the distribution of each programme's next cut-off rank.
// docs/forecast.md describes the model and its measured accuracy.
package forecast

import (
	"math"

	"gonum.org/v1/gonum/floats/scalar"

	"siram/internal/catalogue"
)

// Further digits carry no information and enlarge the gzipped document.
const (
	cutoffRankSignificantDigits = 4
	logisticScaleDecimals       = 3
)

// PredictCutoffs returns, by programme code, the forecast for the year after DataYear of every
// programme ranked in DataYear. The map is empty when the history is too short to fit a model.
func PredictCutoffs(c *catalogue.Catalogue) map[string]catalogue.Forecast {
	forecasts := map[string]catalogue.Forecast{}
	dataYear := c.ExamConfig.DataYear

	examples := buildExamples(c.Programmes, dataYear)
	historyModel, quotaModel := &model{}, &model{usesTargetQuotas: true}
	if !historyModel.fitCoefficients(examples) || !quotaModel.fitCoefficients(examples) {
		return forecasts
	}

	for _, f := range buildFeatures(c.Programmes, dataYear+1) {
		// An unknown quota is not an unchanged one, so it needs the model fitted without quotas.
		selectedModel := historyModel
		if f.hasTargetQuota {
			selectedModel = quotaModel
		}
		forecasts[f.programme.Code] = catalogue.Forecast{
			CutoffRank:    roundRank(f.rank * math.Exp(selectedModel.predictChange(f))),
			LogisticScale: scalar.Round(selectedModel.predictScale(f), logisticScaleDecimals),
		}
	}
	return forecasts
}

func roundRank(rank float64) int {
	digitCount := int(math.Log10(rank)) + 1
	decimals := min(0, cutoffRankSignificantDigits-digitCount)
	return max(1, int(math.Round(scalar.Round(rank, decimals))))
}
