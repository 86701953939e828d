// Package number parses numbers as Turkish and English spreadsheets write them.
//
// Its errors are predicates, to be printed after the value: `"12,5" is not an integer`.
package number

import (
	"errors"
	"regexp"
	"strconv"
	"strings"
)

var (
	errNotInteger = errors.New("is not an integer")
	errNotDecimal = errors.New("is not a decimal number")
	errExponent   = errors.New("is in scientific notation, which can drop digits; write the number in full")
	errAmbiguous  = errors.New("is ambiguous: the separator may mark thousands or decimals; write the integer without it")
)

var (
	ambiguousPattern = regexp.MustCompile(`^-?\d{1,3}[.,]\d{3}$`)
	integerPattern   = regexp.MustCompile(`^(-?\d+)[.,]0+$`)
	groupedPattern   = regexp.MustCompile(`^-?[1-9]\d{0,2}((\.\d{3})+|(,\d{3})+|(\pZ\d{3})+)$`)
	separatorPattern = regexp.MustCompile(`[.,\pZ]`)
	exponentPattern  = regexp.MustCompile(`^-?[\d.,]+[eE][+-]?\d+$`)
	decimalPattern   = regexp.MustCompile(`^-?\d+([.,]\d+)?$`)
)

// parseInteger accepts "12000", "12000.0", "12 000" and "1.200.000".
// It rejects "12.000" and "12,000", which are 12 in one locale and 12000 in another.
func parseInteger(text string) (int, error) {
	if value, err := strconv.Atoi(text); err == nil {
		return value, nil
	}
	switch {
	case ambiguousPattern.MatchString(text):
		return 0, errAmbiguous
	case groupedPattern.MatchString(text):
		text = separatorPattern.ReplaceAllString(text, "")
	default:
		text = integerPattern.ReplaceAllString(text, "$1")
	}
	value, err := strconv.Atoi(text)
	if err != nil {
		return 0, errNotInteger
	}
	return value, nil
}

// parseDecimal accepts a decimal point or a decimal comma. Scores and coefficients are
// below 1000, so a separator never marks thousands.
func parseDecimal(text string) (float64, error) {
	if !decimalPattern.MatchString(text) {
		return 0, errNotDecimal
	}
	value, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	if err != nil {
		return 0, errNotDecimal
	}
	return value, nil
}
