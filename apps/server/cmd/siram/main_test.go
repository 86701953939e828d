package main

import (
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/catalogue"
	"siram/internal/csvfile"
	"siram/internal/postgres/postgrestest"
)

const runMainVariable = "SIRAM_TEST_RUN_MAIN"

// TestMain lets tests run this binary as the siram process, so that they can send it signals.
func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

func newSiramProcess(t *testing.T, databaseURL string, arguments ...string) *exec.Cmd {
	t.Helper()
	process := exec.CommandContext(t.Context(), os.Args[0], arguments...)
	process.Env = append(os.Environ(), runMainVariable+"=1", "DATABASE_URL="+databaseURL, "HTTP_ADDRESS=127.0.0.1:0",
		"GORACE=atexit_sleep_ms=0")
	return process
}

// runSiram returns the standard output of a command that must succeed.
func runSiram(t *testing.T, databaseURL string, arguments ...string) string {
	t.Helper()
	process := newSiramProcess(t, databaseURL, arguments...)
	process.Stderr = t.Output()
	output, err := process.Output()
	require.NoError(t, err)
	return string(output)
}

// runFailingSiram returns all output of a command that must fail.
func runFailingSiram(t *testing.T, databaseURL string, arguments ...string) string {
	t.Helper()
	output, err := newSiramProcess(t, databaseURL, arguments...).CombinedOutput()
	require.EqualError(t, err, "exit status 1")
	return string(output)
}

func createMigratedDatabase(t *testing.T) string {
	t.Helper()
	databaseURL := postgrestest.CreateDatabase(t)
	runSiram(t, databaseURL, "migrate")
	return databaseURL
}

func writeCatalogueDirectory(t *testing.T, source *catalogue.Catalogue) string {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, csvfile.WriteCatalogue(directory, source))
	return directory
}

func TestCommandsRequireInputDirectory(t *testing.T) {
	t.Parallel()
	for _, subcommand := range []string{"export", "publish"} {
		assert.Contains(t, runFailingSiram(t, "", subcommand), `"input-directory" not set`)
	}
}

func TestCommandsRequireDatabaseURL(t *testing.T) {
	t.Parallel()
	for _, subcommand := range []string{"migrate", "serve"} {
		assert.Contains(t, runFailingSiram(t, "", subcommand), `"DATABASE_URL" should not be empty`)
	}
}
