//go:build realdata

package csvfile_test

import (
	"os"
	"reflect"
	"testing"

	"github.com/stretchr/testify/require"

	"siram/internal/csvfile"
)

func TestRealCatalogueSurvivesRoundTrip(t *testing.T) {
	expected, err := csvfile.ReadCatalogue(os.Getenv("CATALOGUE_DIRECTORY"))
	require.NoError(t, err, "CATALOGUE_DIRECTORY must name a catalogue directory")
	directory := t.TempDir()

	require.NoError(t, csvfile.WriteCatalogue(directory, expected))
	actual, err := csvfile.ReadCatalogue(directory)

	require.NoError(t, err)
	// require.Equal would print both catalogues.
	require.True(t, reflect.DeepEqual(expected, actual), "the catalogue changed")
}
