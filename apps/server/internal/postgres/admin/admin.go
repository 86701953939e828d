// Package admin creates and drops the databases of development, tests and benchmarks. The siram command does not
// import it.
package admin

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	maintenanceDatabase = "postgres"
	missingDatabaseCode = "3D000"
	connectTimeout      = 5 * time.Second
)

// Database is a database that need not exist yet.
type Database struct {
	variableName string // The environment variable that sets the address, for error messages.
	address      *url.URL
}

// ResolveDatabase returns the database at the URL in the environment variable variableName. Without that variable it
// is defaultName on the server that the PG* variables name, or else on the local one.
func ResolveDatabase(variableName, defaultName string) (*Database, error) {
	address, err := url.Parse(cmp.Or(os.Getenv(variableName), "postgres:///"+defaultName))
	if err != nil || !strings.HasPrefix(address.Scheme, "postgres") || len(address.Path) < 2 || address.Query().Has("dbname") {
		// The value is not quoted, because it may hold a password.
		return nil, fmt.Errorf("%s is not of the form postgres://USER:PASSWORD@HOST:5432/DATABASE", variableName)
	}
	return &Database{variableName: variableName, address: address}, nil
}

// CreateTemporaryDatabase creates a database with a random name on the server of TEST_DATABASE_URL.
func CreateTemporaryDatabase(ctx context.Context) (*Database, error) {
	database, err := ResolveDatabase("TEST_DATABASE_URL", maintenanceDatabase)
	if err != nil {
		return nil, err
	}
	database.address.Path = "/siram_test_" + strings.ToLower(rand.Text())
	return database, database.create(ctx)
}

// URL returns the connection URL.
func (d *Database) URL() string {
	return d.address.String()
}

func (d *Database) getName() string {
	return strings.TrimPrefix(d.address.Path, "/")
}

// CreateIfMissing creates the database. A role without CREATEDB can use one that already exists.
func (d *Database) CreateIfMissing(ctx context.Context) error {
	connection, err := d.connect(ctx, d.getName())
	if err == nil {
		return connection.Close(ctx)
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == missingDatabaseCode {
		return d.create(ctx)
	}
	return d.explainConnectionError(err)
}

// Drop removes the database, if it exists, and ends its sessions.
func (d *Database) Drop(ctx context.Context) error {
	return d.executeStatement(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{d.getName()}.Sanitize()+" WITH (FORCE)")
}

func (d *Database) create(ctx context.Context) error {
	return d.executeStatement(ctx, "CREATE DATABASE "+pgx.Identifier{d.getName()}.Sanitize())
}

func (d *Database) executeStatement(ctx context.Context, statement string) error {
	connection, err := d.connect(ctx, maintenanceDatabase)
	if err != nil {
		return d.explainConnectionError(err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}

func (d *Database) connect(ctx context.Context, databaseName string) (*pgx.Conn, error) {
	connectionConfig, err := pgx.ParseConfig(d.URL())
	if err != nil {
		return nil, err
	}
	connectionConfig.Database = databaseName
	connectionConfig.ConnectTimeout = connectTimeout
	return pgx.ConnectConfig(ctx, connectionConfig)
}

// explainConnectionError says in one line what to set. pgx reports each address that it tried on a line of its own.
func (d *Database) explainConnectionError(err error) error {
	return fmt.Errorf("cannot connect to PostgreSQL: start it, or set %s=postgres://USER:PASSWORD@HOST:5432/DATABASE in .env (%s)",
		d.variableName, strings.Join(strings.Fields(err.Error()), " "))
}
