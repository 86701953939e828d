package httpapi

import (
	"bytes"
	"compress/gzip"
	"context"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/catalogue"
	"siram/internal/catalogue/cataloguetest"
)

const documentPath = "/catalogue?version=2026.1"

type fakeSource struct {
	latestVersion        string
	loadError            error
	findCount, loadCount int
}

func (s *fakeSource) FindLatestVersion(context.Context) (string, error) {
	s.findCount++
	return s.latestVersion, nil
}

func (s *fakeSource) LoadRelease(_ context.Context, version string) (*catalogue.Release, error) {
	s.loadCount++
	return cataloguetest.BuildRelease(version), s.loadError
}

// createRouter returns a router whose cache has loaded each of versions in turn.
func createRouter(t *testing.T, versions ...string) *gin.Engine {
	t.Helper()
	source := &fakeSource{}
	cache := &documentCache{source: source}
	for _, version := range versions {
		source.latestVersion = version
		require.NoError(t, cache.reload(t.Context()))
	}
	return newRouter(cache)
}

func sendRequest(router http.Handler, request *http.Request) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	router.ServeHTTP(response, request)
	return response
}

func sendGet(router http.Handler, path string, header http.Header) *httptest.ResponseRecorder {
	request := httptest.NewRequest(http.MethodGet, path, nil)
	request.Header = header
	return sendRequest(router, request)
}

func TestVersionEndpointReturnsLatestVersion(t *testing.T) {
	response := sendGet(createRouter(t, "2026.1", "2026.2"), "/catalogue/version", nil)

	assert.JSONEq(t, `{"catalogueVersion": "2026.2", "dataYear": 2026}`, response.Body.String())
}

func TestCacheControlDependsOnResponse(t *testing.T) {
	router := createRouter(t, "2026.1")
	for path, expected := range map[string]string{
		"/catalogue/version":        "public, max-age=0, s-maxage=30",
		documentPath:                "public, max-age=31536000, immutable",
		"/catalogue?version=2026.2": "no-store",
		"/catalogue":                "no-store",
		"/readyz":                   "no-store",
		"/unknown":                  "no-store",
	} {
		assert.Equal(t, expected, sendGet(router, path, nil).Header().Get("Cache-Control"), path)
	}
}

func TestDocumentEncodingFollowsAcceptEncoding(t *testing.T) {
	router := createRouter(t, "2026.1")
	for acceptEncoding, expected := range map[string]string{
		"gzip":             "gzip",
		"br, GZIP ; q=0.5": "gzip",
		"*":                "gzip",
		"":                 "",
		"br, identity":     "",
		"gzip;q=0":         "",
		"*, gzip; q=0.0":   "",
	} {
		response := sendGet(router, documentPath, http.Header{"Accept-Encoding": {acceptEncoding}})

		assert.Equal(t, expected, response.Header().Get("Content-Encoding"), acceptEncoding)
		assert.Equal(t, "Accept-Encoding", response.Header().Get("Vary"))
	}
}

func TestGzippedDocumentDecompressesToIdentityDocument(t *testing.T) {
	router := createRouter(t, "2026.1")

	response := sendGet(router, documentPath, http.Header{"Accept-Encoding": {"gzip"}})

	reader, err := gzip.NewReader(response.Body)
	require.NoError(t, err)
	actual, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, sendGet(router, documentPath, nil).Body.String(), string(actual))
}

func TestConditionalRequestComparesETag(t *testing.T) {
	router := createRouter(t, "2026.1", "2026.2")
	etag := sendGet(router, documentPath, nil).Header().Get("ETag")
	gzippedETag := sendGet(router, documentPath, http.Header{"Accept-Encoding": {"gzip"}}).Header().Get("ETag")
	otherVersionETag := sendGet(router, "/catalogue?version=2026.2", nil).Header().Get("ETag")
	testCases := []struct {
		ifNoneMatch    string
		expectedStatus int
	}{
		{etag, 304}, {"W/" + etag, 304}, {`"other", ` + etag, 304}, {"*", 304},
		{gzippedETag, 200}, {otherVersionETag, 200},
	}
	for _, testCase := range testCases {
		response := sendGet(router, documentPath, http.Header{"If-None-Match": {testCase.ifNoneMatch}})

		assert.Equal(t, testCase.expectedStatus, response.Code, testCase.ifNoneMatch)
	}
}

func TestReplicasSendEqualETags(t *testing.T) {
	first := sendGet(createRouter(t, "2026.1"), documentPath, nil)
	second := sendGet(createRouter(t, "2026.1"), documentPath, nil)

	assert.Equal(t, first.Header().Get("ETag"), second.Header().Get("ETag"))
}

func TestResponsesAllowAnyOrigin(t *testing.T) {
	response := sendGet(createRouter(t, "2026.1"), documentPath, nil)

	assert.Equal(t, "*", response.Header().Get("Access-Control-Allow-Origin"))
}

func TestWriteMethodIsNotAllowed(t *testing.T) {
	response := sendRequest(createRouter(t, "2026.1"), httptest.NewRequest(http.MethodPost, documentPath, nil))

	assert.Equal(t, http.StatusMethodNotAllowed, response.Code)
	assert.JSONEq(t, `{"error": "method is not GET or HEAD"}`, response.Body.String())
}

func TestPanicIsLoggedWithoutClientAddressOrUserAgent(t *testing.T) {
	router := createRouter(t)
	router.GET("/panic", func(*gin.Context) { panic("test panic") })
	var log bytes.Buffer
	defer slog.SetDefault(slog.Default())
	slog.SetDefault(slog.New(slog.NewTextHandler(&log, nil)))

	response := sendGet(router, "/panic", http.Header{"User-Agent": {"okhttp/4.12"}})

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.Contains(t, log.String(), "test panic")
	assert.NotRegexp(t, `okhttp|192\.0\.2\.1`, log.String()) // httptest's client address.
}
