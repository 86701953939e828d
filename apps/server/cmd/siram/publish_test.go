package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/catalogue/cataloguetest"
	"siram/internal/postgres/postgrestest"
)

func countReleases(t *testing.T, databaseURL string) int {
	t.Helper()
	var releaseCount int
	row := postgrestest.OpenConnection(t, databaseURL).QueryRow(t.Context(), "SELECT count(*) FROM releases")
	require.NoError(t, row.Scan(&releaseCount))
	return releaseCount
}

func TestPublishPrintsSummary(t *testing.T) {
	t.Parallel()
	directory := writeCatalogueDirectory(t, cataloguetest.BuildCatalogue("2026.1"))

	output := runSiram(t, createMigratedDatabase(t), "publish", "--input-directory", directory)

	assert.Equal(t, "Published version 2026.1: 2 universities, 2 programmes\n", output)
}

func TestPublishRejectsInvalidCell(t *testing.T) {
	t.Parallel()
	databaseURL := createMigratedDatabase(t)
	source := cataloguetest.BuildCatalogue("2026.1")
	source.Programmes[1].ScoreType = "SAYISAL"

	output := runFailingSiram(t, databaseURL, "publish", "--input-directory", writeCatalogueDirectory(t, source))

	assert.Contains(t, output, `programmes.csv line 3: score_type "SAYISAL" is not one of SAY, EA, SOZ, DIL, TYT`)
	assert.Zero(t, countReleases(t, databaseURL))
}

func TestKilledPublishCanBeRepeated(t *testing.T) {
	t.Parallel()
	databaseURL := createMigratedDatabase(t)
	directory := writeCatalogueDirectory(t, cataloguetest.BuildCatalogue("2026.1"))
	barrier := postgrestest.NewPublishBarrier(t, databaseURL)
	process := newSiramProcess(t, databaseURL, "publish", "--input-directory", directory)
	require.NoError(t, process.Start())
	barrier.WaitUntilBlocked(t, 1)

	require.NoError(t, process.Process.Kill())
	require.Error(t, process.Wait())
	barrier.Release(t)

	assert.Zero(t, countReleases(t, databaseURL))
	assert.Contains(t, runSiram(t, databaseURL, "publish", "--input-directory", directory), "Published version 2026.1")
}
