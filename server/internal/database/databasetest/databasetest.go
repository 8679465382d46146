// Package databasetest gives each test its own migrated database, cloned from a template.
package databasetest

import (
	"context"
	"database/sql"
	"errors"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ensigo/server/dev/devenv"
	"ensigo/server/internal/database"
	"ensigo/server/migrations"
)

const maxConnections = 8

// Open returns a connection to a new database. The database is dropped when the test passes.
func Open(t testing.TB, clock clockwork.Clock) *gorm.DB {
	t.Helper()
	return Connect(t, CreateDatabase(t), clock)
}

// Connect opens the database at url until the test ends.
func Connect(t testing.TB, url string, clock clockwork.Clock) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), url, maxConnections, clock)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// CreateDatabase returns the URL of a new database on the server of DATABASE_URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(devenv.GetDatabaseURL())
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  "postgres",
		Options:                   "sslmode=disable&synchronous_commit=off",
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	db, err := database.Open(ctx, config.URL(), maxConnections, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), database.Close(db))
}
