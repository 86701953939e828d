//go:build realdata

package main

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/catalogue"
	"siram/internal/postgres/postgrestest"
	"siram/internal/publishing"
)

var realCatalogueDirectory = os.Getenv("CATALOGUE_DIRECTORY")

func readRealRelease(t *testing.T) *catalogue.Release {
	t.Helper()
	require.NotEmpty(t, realCatalogueDirectory, "CATALOGUE_DIRECTORY is not set")
	release, err := publishing.ReadRelease(realCatalogueDirectory)
	require.NoError(t, err)
	return release
}

func measureGzippedBytes(t *testing.T, release *catalogue.Release) int {
	t.Helper()
	databaseURL := postgrestest.CreateDatabase(t)
	require.NoError(t, postgrestest.OpenRepository(t, databaseURL).Publish(t.Context(), release))
	documentURL := startServer(t, databaseURL).baseURL + "/catalogue?version=" + release.ExamConfig.CatalogueVersion
	request, err := http.NewRequestWithContext(t.Context(), http.MethodHead, documentURL, nil)
	require.NoError(t, err)
	request.Header.Set("Accept-Encoding", "gzip")
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusOK, response.StatusCode)
	require.Positive(t, response.ContentLength)
	t.Logf("%d programmes in %d gzipped bytes", len(release.Programmes), response.ContentLength)
	return int(response.ContentLength)
}

func TestRealDocumentIsWithinSizeLimit(t *testing.T) {
	assert.LessOrEqual(t, measureGzippedBytes(t, readRealRelease(t)), 2_000_000)
}

func TestRealDocumentWithoutForecastsIsWithinSizeLimit(t *testing.T) {
	release := readRealRelease(t)
	for index := range release.Programmes {
		release.Programmes[index].Forecast = nil
	}

	assert.LessOrEqual(t, measureGzippedBytes(t, release), 1_800_000)
}

func TestRealServedDocumentEqualsExport(t *testing.T) {
	assertServedDocumentEqualsExport(t, realCatalogueDirectory, readRealRelease(t).ExamConfig.CatalogueVersion)
}
