// Clones databases from a migrated template, with pgtestdb.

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

	"ensigo/server/dev/devenv"
	"ensigo/server/internal/database"
	"ensigo/server/migrations"
)

// CreateDatabase returns the URL of a new database, which is dropped when the test passes.
// It is slower than LeaseDatabase, and is for a test that changes the schema.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return cloneTemplate(t).URL()
}

func cloneTemplate(t testing.TB) pgtestdb.Config {
	t.Helper()
	return *pgtestdb.Custom(t, getServerConfig(t), migrator{})
}

// getServerConfig locates the maintenance database on the server of DATABASE_URL.
func getServerConfig(t testing.TB) pgtestdb.Config {
	t.Helper()
	server, err := pgx.ParseConfig(devenv.GetDatabaseURL())
	require.NoError(t, err)
	return pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  "postgres",
		Options:                   "sslmode=disable&synchronous_commit=off",
		ForceTerminateConnections: true,
	}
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
