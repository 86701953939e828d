package catalogue

import (
	"errors"
	"fmt"
)

// Validate reports every whole-catalogue rule that c breaks. The reader checks cells, keys and references, because
// only it knows their line numbers.
func (c *Catalogue) Validate() error {
	var errs []error
	if len(c.Programmes) == 0 {
		errs = append(errs, errors.New("programmes.csv: expected at least 1 data row, found 0"))
	}
	for _, scoreType := range ScoreTypes {
		errs = append(errs, c.requireCoefficients(scoreType), c.requireDistribution(scoreType))
	}
	return errors.Join(errs...)
}

func (c *Catalogue) requireCoefficients(scoreType ScoreType) error {
	for _, coefficients := range c.Coefficients {
		if coefficients.Year == c.ExamConfig.DataYear && coefficients.ScoreType == scoreType {
			return nil
		}
	}
	return fmt.Errorf("coefficients.csv: data_year %d has no rows for score_type %s", c.ExamConfig.DataYear, scoreType)
}

func (c *Catalogue) requireDistribution(scoreType ScoreType) error {
	if _, isFound := c.FindDistribution(c.ExamConfig.DataYear, scoreType); isFound {
		return nil
	}
	return fmt.Errorf("score_distribution.csv: data_year %d has no rows for score_type %s", c.ExamConfig.DataYear, scoreType)
}
