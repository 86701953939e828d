package catalogue_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/catalogue"
)

func TestVersionComparesNumericSegments(t *testing.T) {
	testCases := []struct {
		left, right string
		expected    int
	}{
		{"2025.10", "2025.9", 1},
		{"2025.9", "2026.0", -1},
		{"2026.1.1", "2026.1", 1},
		{"2026", "2026.0", 0},
		{"2026.01", "2026.1", 0},
	}
	for _, testCase := range testCases {
		t.Run(testCase.left+" vs "+testCase.right, func(t *testing.T) {
			left, err := catalogue.ParseVersion(testCase.left)
			require.NoError(t, err)
			right, err := catalogue.ParseVersion(testCase.right)
			require.NoError(t, err)

			assert.Equal(t, testCase.expected, left.Compare(right))
		})
	}
}

func TestParseVersionRejectsMalformedText(t *testing.T) {
	for _, text := range []string{"", "v1", "2026,1", "2026.", "-1", "1.2.3.4.5", "1234567890", "2026.1\n"} {
		t.Run(text, func(t *testing.T) {
			_, err := catalogue.ParseVersion(text)

			assert.ErrorContains(t, err, "is not one to four numbers separated by dots")
		})
	}
}
