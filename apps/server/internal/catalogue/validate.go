package catalogue

import (
	"errors"
	"fmt"
	"slices"
)

// Validate reports every whole-catalogue rule that c breaks. The reader checks single cells, keys and references,
// because only it knows their line numbers.
func (c *Catalogue) Validate() error {
	var errs []error
	if len(c.Programmes) == 0 {
		errs = append(errs, errors.New("programmes.csv: the catalogue has no programme"))
	}
	for _, scoreType := range ScoreTypes {
		errs = append(errs, c.requireCoefficients(scoreType), c.requireDistribution(scoreType))
	}
	for _, distribution := range c.Distributions {
		errs = append(errs, validateDistribution(distribution))
	}
	return errors.Join(errs...)
}

func (c *Catalogue) requireCoefficients(scoreType ScoreType) error {
	for _, coefficients := range c.Coefficients {
		if coefficients.Year == c.ExamConfig.DataYear && coefficients.ScoreType == scoreType && len(coefficients.Weights) > 0 {
			return nil
		}
	}
	return fmt.Errorf("coefficients.csv: data_year %d has no subject weights for score_type %s", c.ExamConfig.DataYear, scoreType)
}

func (c *Catalogue) requireDistribution(scoreType ScoreType) error {
	for _, distribution := range c.Distributions {
		if distribution.Year == c.ExamConfig.DataYear && distribution.ScoreType == scoreType {
			return nil
		}
	}
	return fmt.Errorf("score_distribution.csv: data_year %d has no rows for score_type %s", c.ExamConfig.DataYear, scoreType)
}

func validateDistribution(distribution RankTable) error {
	prefix := fmt.Sprintf("score_distribution.csv: year %d, score_type %s", distribution.Year, distribution.ScoreType)
	for index := 1; index < len(distribution.Points); index++ {
		higher, lower := distribution.Points[index-1], distribution.Points[index]
		if lower.Rank < higher.Rank {
			return fmt.Errorf("%s: cumulative_count %d at score %g is less than %d at score %g",
				prefix, lower.Rank, lower.Score, higher.Rank, higher.Score)
		}
	}
	isBelowTop := func(point RankPoint) bool { return point.Score < topPoint.Score && point.Rank > topPoint.Rank }
	if !slices.ContainsFunc(distribution.Points, isBelowTop) {
		return fmt.Errorf("%s: a rank table needs a score below %g with a cumulative_count above 1", prefix, topPoint.Score)
	}
	return nil
}
