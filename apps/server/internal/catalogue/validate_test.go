package catalogue_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"siram/internal/catalogue/cataloguetest"
)

func TestValidateAcceptsScoringDataForDataYearOnly(t *testing.T) {
	assert.NoError(t, cataloguetest.BuildCatalogue("2026.1").Validate())
}

func TestValidateRejectsCatalogueWithoutProgrammes(t *testing.T) {
	source := cataloguetest.BuildCatalogue("2026.1")
	source.Programmes = nil

	assert.EqualError(t, source.Validate(), "programmes.csv: expected at least 1 data row, found 0")
}

func TestValidateReportsEachScoreTypeThatDataYearLacks(t *testing.T) {
	source := cataloguetest.BuildCatalogue("2026.1")
	source.Coefficients[0].Year = 2025
	source.Distributions[1].Year = 2025

	assert.EqualError(t, source.Validate(),
		"coefficients.csv: data_year 2026 has no rows for score_type SAY\n"+
			"score_distribution.csv: data_year 2026 has no rows for score_type EA")
}
