// Package postgres stores published releases in PostgreSQL.
package postgres

import (
	"cmp"
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"siram/migrations"
)

const defaultConnectTimeout = 5 * time.Second

// Repository reads and writes releases.
type Repository struct {
	pool *sql.DB
	db   *gorm.DB
}

// Open prepares a connection pool without connecting, so that the server can start during a database outage.
func Open(databaseURL string) (*Repository, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	connectionConfig.ConnectTimeout = cmp.Or(connectionConfig.ConnectTimeout, defaultConnectTimeout)
	pool := stdlib.OpenDB(*connectionConfig)
	db, err := gorm.Open(gormpostgres.New(gormpostgres.Config{Conn: pool}), &gorm.Config{
		DisableAutomaticPing:   true,
		SkipDefaultTransaction: true,           // Publish opens the only write transaction.
		Logger:                 logger.Discard, // Errors are returned; GORM would also log each batch's SQL.
	})
	if err != nil {
		return nil, fmt.Errorf("open database: %w", err)
	}
	return &Repository{pool: pool, db: db}, nil
}

// Close closes the connection pool.
func (r *Repository) Close() error {
	return r.pool.Close()
}

// Migrate applies the pending migrations and returns their count. Concurrent calls wait for each other.
func (r *Repository) Migrate(ctx context.Context) (int, error) {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return 0, fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, r.pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return 0, fmt.Errorf("read migrations: %w", err)
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}
