package main

import (
	"crypto/sha256"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/catalogue/cataloguetest"
	"siram/internal/document"
	"siram/internal/postgres/postgrestest"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

type serverProcess struct {
	*exec.Cmd
	logPath string
	baseURL string
}

func startServer(t *testing.T, databaseURL string) *serverProcess {
	t.Helper()
	server := &serverProcess{Cmd: newSiramProcess(t, databaseURL, "serve"), logPath: filepath.Join(t.TempDir(), "log")}
	logFile, err := os.Create(server.logPath)
	require.NoError(t, err)
	defer logFile.Close()
	server.Stdout, server.Stderr = logFile, logFile
	require.NoError(t, server.Start())
	t.Cleanup(func() { _ = server.Wait() }) // The test's context has killed the process by then.
	server.baseURL = "http://" + server.waitForLog(t, `"listening","address":"(.+?)"`)[1]
	return server
}

// waitForLog returns the submatches of pattern once the log matches it.
func (s *serverProcess) waitForLog(t *testing.T, pattern string) []string {
	t.Helper()
	var submatches []string
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		log := s.readLog(collect)
		submatches = regexp.MustCompile(pattern).FindStringSubmatch(log)
		assert.Regexp(collect, pattern, log)
	}, waitTimeout, pollInterval)
	return submatches
}

func (s *serverProcess) readLog(t require.TestingT) string {
	log, err := os.ReadFile(s.logPath)
	require.NoError(t, err)
	return string(log)
}

// openDownload returns the unread body of an uncompressed response.
func (s *serverProcess) openDownload(t *testing.T, path string) io.Reader {
	t.Helper()
	client := http.Client{Transport: &http.Transport{DisableCompression: true}}
	response, err := client.Get(s.baseURL + path)
	require.NoError(t, err)
	t.Cleanup(func() { response.Body.Close() })
	return response.Body
}

func readBody(t *testing.T, download io.Reader) string {
	t.Helper()
	body, err := io.ReadAll(download)
	require.NoError(t, err)
	return string(body)
}

// assertEqualDocuments compares digests, because a diff of megabytes is unreadable.
func assertEqualDocuments(t *testing.T, expected, actual string) {
	t.Helper()
	assert.Equal(t, sha256.Sum256([]byte(expected)), sha256.Sum256([]byte(actual)))
}

// publishLargeDocument returns version 2026.1. It exceeds the socket buffers, so an unread download stays open.
func publishLargeDocument(t *testing.T, databaseURL string) string {
	t.Helper()
	release := cataloguetest.BuildRelease("2026.1")
	release.Conditions[0].Text = strings.Repeat("a", 8<<20)
	require.NoError(t, postgrestest.OpenRepository(t, databaseURL).Publish(t.Context(), release))
	body, err := document.Encode(release)
	require.NoError(t, err)
	return string(body)
}

func assertServedDocumentEqualsExport(t *testing.T, directory, version string) {
	t.Helper()
	databaseURL := createMigratedDatabase(t)
	runSiram(t, databaseURL, "publish", "--input-directory", directory)

	actual := readBody(t, startServer(t, databaseURL).openDownload(t, "/catalogue?version="+version))

	assertEqualDocuments(t, runSiram(t, "", "export", "--input-directory", directory), actual)
}

func TestServedDocumentEqualsExport(t *testing.T) {
	t.Parallel()
	assertServedDocumentEqualsExport(t, writeCatalogueDirectory(t, cataloguetest.BuildCatalogue("2026.1")), "2026.1")
}

func TestServeAnswersHEADWithDocumentLength(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)
	expected := len(publishLargeDocument(t, databaseURL))

	response, err := http.Head(startServer(t, databaseURL).baseURL + "/catalogue?version=2026.1")

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, int64(expected), response.ContentLength)
}

func TestServeStartsWithoutDatabase(t *testing.T) {
	t.Parallel()

	server := startServer(t, "postgres:///siram?host="+t.TempDir())

	assert.JSONEq(t, `{"error": "no catalogue is loaded"}`, readBody(t, server.openDownload(t, "/readyz")))
}

func TestServeLogsNoRequest(t *testing.T) {
	t.Parallel()
	server := startServer(t, createMigratedDatabase(t))
	expected := server.readLog(t)

	for _, path := range []string{"/healthz", "/catalogue/version", "/unknown"} {
		readBody(t, server.openDownload(t, path))
	}

	assert.Equal(t, expected, server.readLog(t))
}

func TestServeSwitchesVersionWithoutAffectingOpenDownload(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)
	expected := publishLargeDocument(t, databaseURL)
	server := startServer(t, databaseURL)
	download := server.openDownload(t, "/catalogue?version=2026.1")

	runSiram(t, databaseURL, "publish", "--input-directory", writeCatalogueDirectory(t, cataloguetest.BuildCatalogue("2026.2")))
	server.waitForLog(t, `"catalogue loaded","version":"2026.2"`)

	assert.Contains(t, readBody(t, server.openDownload(t, "/catalogue/version")), `"2026.2"`)
	assertEqualDocuments(t, expected, readBody(t, download))
}

func TestServeFinishesOpenDownloadAfterSIGTERM(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)
	expected := publishLargeDocument(t, databaseURL)
	server := startServer(t, databaseURL)
	download := server.openDownload(t, "/catalogue?version=2026.1")

	require.NoError(t, server.Process.Signal(syscall.SIGTERM))
	server.waitForLog(t, "shutting down")

	assertEqualDocuments(t, expected, readBody(t, download))
	assert.NoError(t, server.Wait())
}
