package forecast

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/mat"
)

func TestFitRidgeRecoversInterceptAndSlope(t *testing.T) {
	design := mat.NewDense(3, 2, []float64{1, 0, 1, 1, 1, 2})

	actual, err := fitRidge(design, []float64{3, 5, 7}, []float64{1, 1, 1})

	require.NoError(t, err)
	assert.InDeltaSlice(t, []float64{3, 2}, actual, 1e-3)
}

func TestFitRidgeAppliesWeights(t *testing.T) {
	design := mat.NewDense(2, 1, []float64{1, 1})

	actual, err := fitRidge(design, []float64{0, 4}, []float64{3, 1})

	require.NoError(t, err)
	assert.InDeltaSlice(t, []float64{1}, actual, 1e-3)
}

func TestFitHuberLimitsInfluenceOfOutlier(t *testing.T) {
	design := mat.NewDense(5, 1, []float64{1, 1, 1, 1, 1})

	actual, err := fitHuber(design, []float64{1, 1, 1, 1, 100}, []float64{1, 1, 1, 1, 1})

	require.NoError(t, err)
	assert.InDeltaSlice(t, []float64{1.025}, actual, 1e-3) // 1 + huberThreshold / 4
}
