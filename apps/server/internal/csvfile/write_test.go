package csvfile_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/csvfile"
)

func TestWriteCatalogueRoundTrips(t *testing.T) {
	expected := readCatalogue(t, writeDirectory(t, nil))
	expected.Programmes[0].History[1].IsRankEstimated = true
	expected.Conditions[0].Text = "- first line\n- second line"
	expected.Departments[0].EnglishName = "'=quoted"
	directory := filepath.Join(t.TempDir(), "output")

	require.NoError(t, csvfile.WriteCatalogue(directory, expected))

	assert.Equal(t, expected, readCatalogue(t, directory))
}

func TestWriteCatalogueEscapesFormulas(t *testing.T) {
	source := readCatalogue(t, writeDirectory(t, nil))
	source.Departments[0].EnglishName = "=1+1"
	directory := t.TempDir()

	require.NoError(t, csvfile.WriteCatalogue(directory, source))

	actual, err := os.ReadFile(filepath.Join(directory, "departments.csv"))
	require.NoError(t, err)
	assert.Equal(t, "name,english_name,aliases\nHukuk,'=1+1,\n", string(actual))
}
