// Package postgrestest gives each test its own database on the PostgreSQL server of TEST_DATABASE_URL.
package postgrestest

import (
	"context"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/postgres"
	"siram/internal/postgres/admin"
)

// CreateDatabase returns the URL of an empty database that is dropped when the test ends.
func CreateDatabase(t *testing.T) string {
	t.Helper()
	database, err := admin.CreateTemporaryDatabase(t.Context())
	if err != nil {
		t.Fatal(err) // Unlike require, this prints only the line that says what to set.
	}
	t.Cleanup(func() { assert.NoError(t, database.Drop(context.WithoutCancel(t.Context()))) })
	return database.URL()
}

// OpenRepository migrates the database, and returns a repository that is closed when the test ends.
func OpenRepository(t *testing.T, databaseURL string) *postgres.Repository {
	t.Helper()
	repository, err := postgres.Open(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { repository.Close() })
	_, err = repository.Migrate(t.Context())
	require.NoError(t, err)
	return repository
}

// OpenConnection returns a connection that is closed when the test ends.
func OpenConnection(t *testing.T, databaseURL string) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close(context.WithoutCancel(t.Context())) })
	return connection
}

// PublishBarrier blocks a publish after it has written every table but the last.
type PublishBarrier struct {
	transaction pgx.Tx
}

// NewPublishBarrier blocks publishes until Release is called.
func NewPublishBarrier(t *testing.T, databaseURL string) *PublishBarrier {
	t.Helper()
	transaction, err := OpenConnection(t, databaseURL).Begin(t.Context())
	require.NoError(t, err)
	_, err = transaction.Exec(t.Context(), "LOCK TABLE programme_years IN EXCLUSIVE MODE")
	require.NoError(t, err)
	return &PublishBarrier{transaction: transaction}
}

// WaitUntilBlocked returns when publishCount publishes are waiting for a lock.
func (b *PublishBarrier) WaitUntilBlocked(t *testing.T, publishCount int) {
	t.Helper()
	const query = `SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = pg_locks.database
		WHERE NOT granted AND datname = current_database()`
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		var blockedCount int
		require.NoError(collect, b.transaction.QueryRow(t.Context(), query).Scan(&blockedCount))
		assert.Equal(collect, publishCount, blockedCount)
	}, time.Minute, 10*time.Millisecond)
}

// Release lets the blocked publishes continue.
func (b *PublishBarrier) Release(t *testing.T) {
	t.Helper()
	require.NoError(t, b.transaction.Rollback(t.Context()))
}
