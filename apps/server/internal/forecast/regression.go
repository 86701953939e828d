package forecast

import (
	"fmt"
	"math"
	"slices"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/mat"
)

const (
	// ridgePenalty, per unit of weight, keeps constant or collinear regressors solvable.
	ridgePenalty = 1e-5
	// huberThreshold is the absolute residual beyond which the loss is linear, not quadratic.
	huberThreshold      = 0.1
	huberIterationCount = 10
)

// fitHuber minimises the weighted Huber loss by iteratively reweighted least squares.
func fitHuber(design *mat.Dense, targets, weights []float64) ([]float64, error) {
	var coefficients []float64
	robustWeights := slices.Clone(weights)
	for range huberIterationCount {
		var err error
		if coefficients, err = fitRidge(design, targets, robustWeights); err != nil {
			return nil, err
		}
		for index, residual := range calculateResiduals(design, targets, coefficients) {
			robustWeights[index] = weights[index] * huberThreshold / max(math.Abs(residual), huberThreshold)
		}
	}
	return coefficients, nil
}

// fitRidge solves the weighted normal equations (XᵀWX + λI)β = XᵀWy for β.
func fitRidge(design *mat.Dense, targets, weights []float64) ([]float64, error) {
	weightedDesign := mat.DenseCopyOf(design)
	for index, weight := range weights {
		floats.Scale(weight, weightedDesign.RawRowView(index))
	}

	var gramMatrix mat.Dense
	gramMatrix.Mul(weightedDesign.T(), design)
	penalty := ridgePenalty * floats.Sum(weights)
	_, columnCount := design.Dims()
	for index := range columnCount {
		gramMatrix.Set(index, index, gramMatrix.At(index, index)+penalty)
	}

	var moments, coefficients mat.VecDense
	moments.MulVec(weightedDesign.T(), mat.NewVecDense(len(targets), targets))
	if err := coefficients.SolveVec(&gramMatrix, &moments); err != nil {
		return nil, fmt.Errorf("solve normal equations: %w", err)
	}
	return coefficients.RawVector().Data, nil
}

func calculateResiduals(design *mat.Dense, targets, coefficients []float64) []float64 {
	residuals := make([]float64, len(targets))
	for index, target := range targets {
		residuals[index] = target - floats.Dot(design.RawRowView(index), coefficients)
	}
	return residuals
}
