package number_test

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/number"
)

func TestParseIntegerAcceptsUnambiguousForms(t *testing.T) {
	for text, expected := range map[string]int{
		"12000": 12000, "12000.0": 12000, "12000,00": 12000, "12 000": 12000, "12\u202F000": 12000,
		"1.200.000": 1200000, "1,200,000": 1200000,
	} {
		actual, err := number.RankBounds.ParseInteger(text)

		assert.NoError(t, err, text)
		assert.Equal(t, expected, actual, text)
	}
}

func TestParseIntegerNamesCauseOfRejection(t *testing.T) {
	for text, expected := range map[string]string{
		"12.000": "is ambiguous", "12,000": "is ambiguous", "12.345": "is ambiguous",
		"12,5": "is not an integer", "1.200,000": "is not an integer", "": "is not an integer",
		"1,2E+06": "is in scientific notation", "0": "is not between 1 and 10000000",
	} {
		_, err := number.RankBounds.ParseInteger(text)

		assert.ErrorContains(t, err, expected, text)
	}
}

func TestParseDecimalAcceptsPointAndComma(t *testing.T) {
	for text, expected := range map[string]float64{"412.345": 412.345, "412,345": 412.345, "412": 412} {
		actual, err := number.ScoreBounds.ParseDecimal(text)

		assert.NoError(t, err, text)
		assert.Equal(t, expected, actual, text)
	}
}

func TestParseDecimalNamesCauseOfRejection(t *testing.T) {
	for text, expected := range map[string]string{
		"NaN": "is not a decimal number", "41.234.567": "is not a decimal number", "0x1p8": "is not a decimal number",
		"4.12E+02": "is in scientific notation", "41234567": "is not between 100 and 600",
	} {
		_, err := number.ScoreBounds.ParseDecimal(text)

		assert.ErrorContains(t, err, expected, text)
	}
}

func FuzzParseIntegerNeverDropsThousands(f *testing.F) {
	f.Add(uint32(12000), ".")
	f.Add(uint32(1200000), ",")
	f.Add(uint32(5001), " ")
	f.Fuzz(func(t *testing.T, expected uint32, separator string) {
		if strings.ContainsAny(separator, "0123456789") {
			t.Skip()
		}
		text := strconv.Itoa(int(expected))
		for index := len(text) - 3; index > 0; index -= 3 {
			text = text[:index] + separator + text[index:]
		}

		if actual, err := number.RankBounds.ParseInteger(text); err == nil {
			require.Equal(t, int(expected), actual, text)
		}
	})
}

func FuzzParseDecimalReturnsScoreInBoundsForEitherSeparator(f *testing.F) {
	for _, text := range []string{"412,5", "412.34567", "NaN", "1e2", "-0"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		expected, err := number.ScoreBounds.ParseDecimal(text)
		if err != nil {
			return
		}

		actual, err := number.ScoreBounds.ParseDecimal(strings.NewReplacer(".", ",", ",", ".").Replace(text))

		require.NoError(t, err)
		require.Equal(t, expected, actual)
		require.True(t, actual >= 100 && actual <= 600)
	})
}
