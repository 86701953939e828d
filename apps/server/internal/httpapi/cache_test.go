package httpapi

import (
	"errors"
	"net/http"
	"runtime/debug"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createLoadedCache(t *testing.T, source ReleaseSource) *documentCache {
	t.Helper()
	cache := &documentCache{source: source}
	require.NoError(t, cache.reload(t.Context()))
	return cache
}

func TestRequestsDoNotQuerySource(t *testing.T) {
	source := &fakeSource{latestVersion: "2026.1"}
	router := newRouter(createLoadedCache(t, source))
	source.findCount, source.loadCount = 0, 0

	for _, path := range []string{"/catalogue/version", documentPath, "/catalogue?version=2025.1", "/readyz"} {
		sendGet(router, path, nil)
	}

	assert.Zero(t, source.findCount+source.loadCount)
}

func TestReloadLoadsNothingBeforeFirstPublish(t *testing.T) {
	source := &fakeSource{}

	createLoadedCache(t, source)

	assert.Zero(t, source.loadCount)
}

func TestReloadLoadsEachVersionOnce(t *testing.T) {
	source := &fakeSource{latestVersion: "2026.1"}
	cache := createLoadedCache(t, source)

	require.NoError(t, cache.reload(t.Context()))

	assert.Equal(t, 1, source.loadCount)
}

func TestFailedLoadDoesNotAnnounceItsVersion(t *testing.T) {
	source := &fakeSource{latestVersion: "2026.1"}
	cache := createLoadedCache(t, source)
	source.latestVersion, source.loadError = "2026.2", errors.New("connection reset")

	err := cache.reload(t.Context())

	assert.EqualError(t, err, "connection reset")
	assert.Contains(t, sendGet(newRouter(cache), "/catalogue/version", nil).Body.String(), `"2026.1"`)
}

func TestOnlyLatestAndPreviousVersionsAreServed(t *testing.T) {
	router := createRouter(t, "2026.1", "2026.2", "2026.3")

	assert.Contains(t, sendGet(router, "/catalogue?version=2026.3", nil).Body.String(), `"catalogueVersion":"2026.3"`)
	assert.Contains(t, sendGet(router, "/catalogue?version=2026.2", nil).Body.String(), `"catalogueVersion":"2026.2"`)
	assert.Equal(t, http.StatusNotFound, sendGet(router, "/catalogue?version=2026.1", nil).Code)
}

func TestReloadRestoresMemoryLimit(t *testing.T) {
	originalLimitBytes := debug.SetMemoryLimit(1 << 40)
	defer debug.SetMemoryLimit(originalLimitBytes)

	createLoadedCache(t, &fakeSource{latestVersion: "2026.1"})

	assert.Equal(t, int64(1<<40), debug.SetMemoryLimit(-1)) // A negative argument only reads the limit.
}
