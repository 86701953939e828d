package number

import "fmt"

// Bounds is the inclusive range of a quantity.
type Bounds struct {
	Min, Max int
}

// The bounds of the quantities that both workbooks and catalogue files hold.
var (
	ScoreBounds    = Bounds{Min: 100, Max: 600} // Bonus points can lift a placement score above 560.
	RankBounds     = Bounds{Min: 1, Max: 10_000_000}
	QuotaBounds    = Bounds{Min: 0, Max: 1_000_000}
	DurationBounds = Bounds{Min: 1, Max: 10}
)

// ParseInteger parses an integer within the bounds.
func (b Bounds) ParseInteger(text string) (int, error) {
	return parseWithin(b, text, parseInteger)
}

// ParseDecimal parses a decimal number within the bounds.
func (b Bounds) ParseDecimal(text string) (float64, error) {
	return parseWithin(b, text, parseDecimal)
}

func parseWithin[T int | float64](bounds Bounds, text string, parse func(string) (T, error)) (T, error) {
	if exponentPattern.MatchString(text) {
		return 0, errExponent
	}
	value, err := parse(text)
	if err != nil {
		return 0, err
	}
	if value < T(bounds.Min) || value > T(bounds.Max) {
		return 0, fmt.Errorf("is not between %d and %d", bounds.Min, bounds.Max)
	}
	return value, nil
}
