package main

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/catalogue/cataloguetest"
	"siram/internal/csvfile"
	"siram/internal/postgres/postgrestest"
)

// createPublishedDatabase sets DATABASE_URL to a database that holds version 2026.1.
func createPublishedDatabase(t *testing.T) string {
	t.Helper()
	databaseURL := postgrestest.CreateDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)
	require.NoError(t, postgrestest.OpenRepository(t, databaseURL).Publish(t.Context(), cataloguetest.BuildRelease("2026.1")))
	return databaseURL
}

func findLatestVersion(t *testing.T, databaseURL string) string {
	t.Helper()
	version, err := postgrestest.OpenRepository(t, databaseURL).FindLatestVersion(t.Context())
	require.NoError(t, err)
	return version
}

func TestPrepareDatabaseKeepsExistingDatabase(t *testing.T) {
	databaseURL := createPublishedDatabase(t)

	_, err := prepareDatabase(t.Context(), false)

	require.NoError(t, err)
	assert.Equal(t, "2026.1", findLatestVersion(t, databaseURL))
}

func TestPrepareDatabaseRecreatesDatabaseOnReset(t *testing.T) {
	databaseURL := createPublishedDatabase(t)

	_, err := prepareDatabase(t.Context(), true)

	require.NoError(t, err)
	assert.Empty(t, findLatestVersion(t, databaseURL))
}

func TestSeedDatabasePublishesSampleByDefault(t *testing.T) {
	t.Chdir("..")
	t.Setenv("CATALOGUE_DIRECTORY", "")
	databaseURL := postgrestest.CreateDatabase(t)
	release, err := buildSeedRelease(1000)
	require.NoError(t, err)

	err = seedDatabase(t.Context(), postgrestest.OpenRepository(t, databaseURL), release, io.Discard)

	require.NoError(t, err)
	assert.Regexp(t, `^\d{4}\.0$`, findLatestVersion(t, databaseURL))
}

func TestSeedDatabasePrintsResetCommandWhenVersionIsNotNewer(t *testing.T) {
	repository := postgrestest.OpenRepository(t, createPublishedDatabase(t))
	var output strings.Builder

	err := seedDatabase(t.Context(), repository, cataloguetest.BuildRelease("2026.0"), &output)

	require.NoError(t, err)
	assert.Contains(t, output.String(), "npm run dev -- --reset")
}

func TestBuildSeedReleaseReadsCatalogueDirectory(t *testing.T) {
	directory := t.TempDir()
	require.NoError(t, csvfile.WriteCatalogue(directory, cataloguetest.BuildCatalogue("2026.7")))
	t.Setenv("CATALOGUE_DIRECTORY", directory)

	release, err := buildSeedRelease(1000)

	require.NoError(t, err)
	assert.Equal(t, "2026.7", release.ExamConfig.CatalogueVersion)
}

func TestWriteSampleReplacesEarlierSample(t *testing.T) {
	t.Chdir("..")
	directory := t.TempDir()
	require.NoError(t, writeSample(directory, 10))

	require.NoError(t, writeSample(directory, 2000))

	written, err := csvfile.ReadCatalogue(directory)
	require.NoError(t, err)
	assert.Len(t, written.Programmes, 2000)
}

func TestWriteSampleRefusesToOverwriteRealCatalogue(t *testing.T) {
	directory := t.TempDir()
	require.NoError(t, csvfile.WriteCatalogue(directory, cataloguetest.BuildCatalogue("2026.1")))

	err := writeSample(directory, 10)

	assert.ErrorContains(t, err, "is not empty and does not hold a sample")
}
