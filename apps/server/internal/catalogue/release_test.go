package catalogue_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"siram/internal/catalogue"
	"siram/internal/catalogue/cataloguetest"
)

// listScoreTypesWithCutoff returns the score types whose rank table holds the complete programme's 2026 cut-off.
func listScoreTypesWithCutoff(release *catalogue.Release) []catalogue.ScoreType {
	var scoreTypes []catalogue.ScoreType
	for _, table := range release.RankTables {
		if slices.Contains(table.Points, catalogue.RankPoint{Score: 450.12345, Rank: 4000}) {
			scoreTypes = append(scoreTypes, table.ScoreType)
		}
	}
	return scoreTypes
}

func TestNewReleaseKeepsFourYearsOfHistory(t *testing.T) {
	source := cataloguetest.BuildCatalogue("2026.1")
	source.Programmes[0].History = []catalogue.ProgrammeYear{{Year: 2022}, {Year: 2023}, {Year: 2026}, {Year: 2027}}

	release := catalogue.NewRelease(source, nil)

	assert.Equal(t, []catalogue.ProgrammeYear{{Year: 2023}, {Year: 2026}}, release.Programmes[0].History)
}

func TestNewReleaseKeepsFourYearsOfCoefficients(t *testing.T) {
	source := cataloguetest.BuildCatalogue("2026.1")
	source.Coefficients = []catalogue.Coefficients{{Year: 2022}, {Year: 2023}, {Year: 2026}, {Year: 2027}}

	release := catalogue.NewRelease(source, nil)

	assert.Equal(t, []catalogue.Coefficients{{Year: 2023}, {Year: 2026}}, release.Coefficients)
}

func TestNewReleaseBuildsNoRankTableOutsideFourYears(t *testing.T) {
	source := cataloguetest.BuildCatalogue("2026.1")
	source.Distributions[0].Year = 2022
	source.Distributions[1].Year = 2027

	release := catalogue.NewRelease(source, nil)

	assert.Len(t, release.RankTables, 3)
}

func TestNewReleaseDoesNotModifyCatalogue(t *testing.T) {
	source := cataloguetest.BuildCatalogue("2026.1")

	catalogue.NewRelease(source, nil)

	assert.Equal(t, cataloguetest.BuildCatalogue("2026.1"), source)
}

func TestNewReleaseAddsCutoffToRankTableOfItsScoreType(t *testing.T) {
	release := catalogue.NewRelease(cataloguetest.BuildCatalogue("2026.1"), nil)

	assert.Equal(t, []catalogue.ScoreType{"EA"}, listScoreTypesWithCutoff(release))
}

func TestNewReleaseExcludesEstimatedRankFromRankTables(t *testing.T) {
	source := cataloguetest.BuildCatalogue("2026.1")
	source.Programmes[0].History[1].IsRankEstimated = true

	release := catalogue.NewRelease(source, nil)

	assert.Empty(t, listScoreTypesWithCutoff(release))
}

func TestNewReleaseExcludesSampleProgrammesFromRankTables(t *testing.T) {
	source := cataloguetest.BuildCatalogue("2026.0")
	source.ExamConfig.IsSample = true

	release := catalogue.NewRelease(source, nil)

	assert.Empty(t, listScoreTypesWithCutoff(release))
}
