package main

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/api"
	"siram/internal/catalogue/cataloguetest"
)

func TestExportPrintsDocumentWithoutDatabase(t *testing.T) {
	t.Parallel()
	directory := writeCatalogueDirectory(t, cataloguetest.BuildCatalogue("2026.1"))

	output := runSiram(t, "", "export", "--input-directory", directory)

	var actual api.CatalogueDocument
	require.NoError(t, json.Unmarshal([]byte(output), &actual))
	assert.Equal(t, "2026.1", actual.ExamConfig.CatalogueVersion)
	assert.Len(t, actual.Programmes, 2)
}

func TestExportPrintsOnlyErrorForIncompleteCatalogue(t *testing.T) {
	t.Parallel()
	source := cataloguetest.BuildCatalogue("2026.1")
	source.Coefficients = source.Coefficients[1:]

	output := runFailingSiram(t, "", "export", "--input-directory", writeCatalogueDirectory(t, source))

	assert.Equal(t, "Error: coefficients.csv: data_year 2026 has no rows for score_type SAY\n", output)
}
