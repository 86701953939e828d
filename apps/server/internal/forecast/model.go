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
	usesTargetQuotas   bool
	changeCoefficients []float64
	scaleCoefficients  []float64
}

// selectChangeRegressors returns one row of a design matrix. The leading 1 is the intercept.
func (m *model) selectChangeRegressors(f features) []float64 {
	paidFlag := encodeFlag(isPaid(f.programme))
	regressors := []float64{1, f.groupChange, f.excessChange, math.Log(f.rank), paidFlag}
	if m.usesTargetQuotas {
		regressors = append(regressors, f.quotaChange, f.quotaChange*paidFlag, f.groupQuotaChange)
	}
	return regressors
}

func (m *model) selectScaleRegressors(f features) []float64 {
	regressors := []float64{
		1,
		math.Abs(f.groupChange),
		math.Abs(f.excessChange),
		math.Log(f.rank),
		1 / math.Sqrt(f.quota),
		encodeFlag(isPaid(f.programme)),
		encodeFlag(f.programme.ScoreType == catalogue.ScoreTypeSOZ),
	}
	if m.usesTargetQuotas {
		regressors = append(regressors, math.Abs(f.groupQuotaChange))
	}
	return regressors
}

// fitCoefficients returns false when examples cannot determine the coefficients.
func (m *model) fitCoefficients(examples []example) bool {
	if len(examples) < minExampleCount {
		return false
	}
	changes := make([]float64, len(examples))
	weights := make([]float64, len(examples))
	for index, e := range examples {
		changes[index], weights[index] = e.change, e.weight
	}

	var err error
	changeDesign := buildDesignMatrix(examples, m.selectChangeRegressors)
	if m.changeCoefficients, err = fitHuber(changeDesign, changes, weights); err != nil {
		return false
	}

	logDeviations := make([]float64, len(examples))
	for index, residual := range calculateResiduals(changeDesign, changes, m.changeCoefficients) {
		logDeviations[index] = math.Log(math.Abs(residual) + residualOffset)
	}
	scaleDesign := buildDesignMatrix(examples, m.selectScaleRegressors)
	m.scaleCoefficients, err = fitRidge(scaleDesign, logDeviations, weights)
	return err == nil
}

func (m *model) predictChange(f features) float64 {
	return clampMagnitude(floats.Dot(m.changeCoefficients, m.selectChangeRegressors(f)), maxPredictedChange)
}

func (m *model) predictScale(f features) float64 {
	scale := scalePerGeometricMean * math.Exp(floats.Dot(m.scaleCoefficients, m.selectScaleRegressors(f)))
	return min(max(scale, minLogisticScale), maxLogisticScale)
}

func buildDesignMatrix(examples []example, selectRegressors func(features) []float64) *mat.Dense {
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
