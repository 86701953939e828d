package forecast

import (
	"math"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/mat"

	"siram/internal/catalogue"
)

const (
	// minExampleCount leaves at least ten examples for each coefficient.
	minExampleCount = 100

	// residualOffset keeps the logarithm of a zero residual finite.
	residualOffset = 0.005
	// scalePerGeometricMean is a logistic distribution's scale divided by the geometric mean of
	// its absolute deviations: 2·exp(γ)/π, where γ is the Euler–Mascheroni constant.
	scalePerGeometricMean = 1.134

	// These bounds limit extrapolation for a programme that resembles no example.
	maxPredictedChange = 1.0
	minLogisticScale   = 0.02
	maxLogisticScale   = 1.0
)

// model is a logistic distribution of the yearly change of ln(cut-off rank). Its location and the
// logarithm of its scale are linear in their regressors.
type model struct {
	selectChangeRegressors regressorSelector
	changeCoefficients     []float64
	scaleCoefficients      []float64
}

// regressorSelector returns one row of a design matrix. The leading 1 is the intercept.
type regressorSelector func(features) []float64

func selectHistoryRegressors(f features) []float64 {
	return []float64{1, f.groupChange, f.excessChange, math.Log(f.rank), encodeFlag(isPaid(f.programme))}
}

func selectQuotaRegressors(f features) []float64 {
	paidQuotaChange := f.quotaChange * encodeFlag(isPaid(f.programme))
	return append(selectHistoryRegressors(f), f.quotaChange, paidQuotaChange, f.groupQuotaChange)
}

func selectScaleRegressors(f features) []float64 {
	return []float64{
		1,
		math.Abs(f.excessChange),
		math.Log(f.rank),
		1 / math.Sqrt(f.quota),
		encodeFlag(isPaid(f.programme)),
		encodeFlag(f.programme.ScoreType == catalogue.ScoreTypeSOZ),
	}
}

// fitModel returns false when examples cannot determine the coefficients.
func fitModel(examples []example, selectChangeRegressors regressorSelector) (model, bool) {
	if len(examples) < minExampleCount {
		return model{}, false
	}
	changes := make([]float64, len(examples))
	weights := make([]float64, len(examples))
	for index, e := range examples {
		changes[index], weights[index] = e.change, e.weight
	}

	changeDesign := buildDesignMatrix(examples, selectChangeRegressors)
	changeCoefficients, err := fitHuber(changeDesign, changes, weights)
	if err != nil {
		return model{}, false
	}

	logDeviations := make([]float64, len(examples))
	for index, residual := range calculateResiduals(changeDesign, changes, changeCoefficients) {
		logDeviations[index] = math.Log(math.Abs(residual) + residualOffset)
	}
	scaleCoefficients, err := fitRidge(buildDesignMatrix(examples, selectScaleRegressors), logDeviations, weights)
	if err != nil {
		return model{}, false
	}
	return model{selectChangeRegressors, changeCoefficients, scaleCoefficients}, true
}

func (m model) predictChange(f features) float64 {
	return clampMagnitude(floats.Dot(m.changeCoefficients, m.selectChangeRegressors(f)), maxPredictedChange)
}

func (m model) predictScale(f features) float64 {
	scale := scalePerGeometricMean * math.Exp(floats.Dot(m.scaleCoefficients, selectScaleRegressors(f)))
	return min(max(scale, minLogisticScale), maxLogisticScale)
}

func buildDesignMatrix(examples []example, selectRegressors regressorSelector) *mat.Dense {
	var values []float64
	for _, e := range examples {
		values = append(values, selectRegressors(e.features)...)
	}
	return mat.NewDense(len(examples), len(values)/len(examples), values)
}

func encodeFlag(flag bool) float64 {
	if flag {
		return 1
	}
	return 0
}
