//go:build realdata

package convert_test

import (
	"math"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/catalogue"
	"siram/internal/convert"
	"siram/internal/csvfile"
)

var realWorkbookNames = []string{
	"2025_placement_results_tablo3.xlsx", "2025_placement_results_tablo4.xlsx",
	"2026_placement_results_tablo3.xlsx", "2026_placement_results_tablo4.xlsx",
	"2026_quota_guide_tablo3.xls", "2026_quota_guide_tablo4.xls",
}

func buildOptions(tb testing.TB, workbookNames ...string) convert.Options {
	tb.Helper()
	workbookDirectory := os.Getenv("WORKBOOK_DIRECTORY")
	require.NotEmpty(tb, workbookDirectory, "WORKBOOK_DIRECTORY must name the directory of ÖSYM's workbooks")
	options := convert.Options{InputDirectory: "../../data", OutputDirectory: tb.TempDir()}
	for _, name := range workbookNames {
		options.WorkbookPaths = append(options.WorkbookPaths, filepath.Join(workbookDirectory, name))
	}
	return options
}

func TestRealWorkbooksReproduceRealCatalogue(t *testing.T) {
	expected, err := csvfile.ReadCatalogue(os.Getenv("CATALOGUE_DIRECTORY"))
	require.NoError(t, err, "CATALOGUE_DIRECTORY must name the 2026 catalogue")
	options := buildOptions(t, realWorkbookNames...)

	_, err = convert.Run(t.Context(), options)

	require.NoError(t, err)
	actual, err := csvfile.ReadCatalogue(options.OutputDirectory)
	require.NoError(t, err)
	// require.Len would print every programme.
	require.Zero(t, len(actual.Programmes)-len(expected.Programmes), "difference of the programme counts")
	actualByCode := map[string]catalogue.Programme{}
	for _, programme := range actual.Programmes {
		actualByCode[programme.Code] = programme
	}
	t.Run("values that the workbooks hold are equal", func(t *testing.T) {
		for _, programme := range expected.Programmes {
			require.Equal(t, selectWorkbookValues(programme), selectWorkbookValues(actualByCode[programme.Code]))
		}
	})
	t.Run("2025 ranks are the official ones", func(t *testing.T) {
		assert.Equal(t, 1.0, measureRankAgreement(expected.Programmes, actualByCode, 2025, 0))
	})
	t.Run("95% of estimated 2026 ranks are within 4%", func(t *testing.T) {
		agreement := measureRankAgreement(expected.Programmes, actualByCode, 2026, 0.04)
		t.Logf("%.1f%% of estimated ranks are within 4%%", 100*agreement)
		assert.GreaterOrEqual(t, agreement, 0.95)
	})
}

// selectWorkbookValues keeps the 2026 result, and clears what only YÖK Atlas knows for every programme.
func selectWorkbookValues(programme catalogue.Programme) catalogue.Programme {
	result, _ := programme.FindYear(2026)
	result.MinRank, result.IsRankEstimated = nil, false
	programme.History = []catalogue.ProgrammeYear{result}
	programme.City, programme.Tuition, programme.Language, programme.PreviousCode = "", "", "", ""
	return programme
}

// measureRankAgreement returns the share of the year's official ranks that actual has within a relative tolerance.
func measureRankAgreement(expected []catalogue.Programme, actual map[string]catalogue.Programme, year int, tolerance float64) float64 {
	var rankCount, matchCount float64
	for _, programme := range expected {
		converted := actual[programme.Code]
		expectedRow, _ := programme.FindYear(year)
		actualRow, _ := converted.FindYear(year)
		if expectedRow.MinRank == nil {
			continue
		}
		rankCount++
		if actualRow.MinRank != nil && math.Abs(float64(*actualRow.MinRank)/float64(*expectedRow.MinRank)-1) <= tolerance {
			matchCount++
		}
	}
	return matchCount / rankCount
}

func TestRealAdditionalRoundIsRejected(t *testing.T) {
	_, err := convert.Run(t.Context(), buildOptions(t, "2025_additional_placement_results_tablo4.xlsx"))

	assert.ErrorContains(t, err, "additional-round (Ek Yerleştirme) workbook")
}

func BenchmarkConvertRealWorkbooks(b *testing.B) {
	for b.Loop() {
		_, err := convert.Run(b.Context(), buildOptions(b, realWorkbookNames...))
		require.NoError(b, err)
	}
}
