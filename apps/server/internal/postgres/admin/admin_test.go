package admin_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/postgres/admin"
)

func TestResolveDatabaseLeavesServerToPGVariablesByDefault(t *testing.T) {
	t.Setenv("DATABASE_URL", "")

	database, err := admin.ResolveDatabase("DATABASE_URL", "siram_dev")

	require.NoError(t, err)
	assert.Equal(t, "postgres:///siram_dev", database.URL())
}

func TestResolveDatabaseRejectsURLWithoutOneDatabaseName(t *testing.T) {
	for _, databaseURL := range []string{"dbname=siram password=secret", "postgres://user:secret@db", "postgres:///a?dbname=b"} {
		t.Setenv("DATABASE_URL", databaseURL)

		_, err := admin.ResolveDatabase("DATABASE_URL", "siram_dev")

		assert.EqualError(t, err, "DATABASE_URL is not of the form postgres://USER:PASSWORD@HOST:5432/DATABASE")
	}
}

func TestConnectionErrorNamesVariableInOneLine(t *testing.T) {
	t.Setenv("TEST_DATABASE_URL", "postgres:///postgres?host="+t.TempDir())

	_, err := admin.CreateTemporaryDatabase(t.Context())

	require.ErrorContains(t, err, "cannot connect to PostgreSQL: start it, or set TEST_DATABASE_URL=postgres://")
	assert.NotContains(t, err.Error(), "\n")
}
