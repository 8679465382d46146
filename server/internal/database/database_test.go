package database_test

import (
	"bytes"
	"log/slog"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"ensigo/server/internal/database"
	"ensigo/server/internal/database/databasetest"
)

func openEmptyDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	db := databasetest.Connect(t, databasetest.CreateDatabase(t), clockwork.NewRealClock())
	require.NoError(t, db.Exec("DROP SCHEMA public CASCADE").Error)
	require.NoError(t, db.Exec("CREATE SCHEMA public").Error)
	return db
}

func TestUnmigratedDatabaseFailsTheCheck(t *testing.T) {
	assert.ErrorContains(t, database.CheckMigrations(t.Context(), openEmptyDatabase(t)), "ensigo migrate")
}

func TestConcurrentMigrationsBothSucceed(t *testing.T) {
	db := openEmptyDatabase(t)

	var group errgroup.Group
	for range 2 {
		group.Go(func() error { return database.Migrate(t.Context(), db) })
	}

	require.NoError(t, group.Wait())
	assert.NoError(t, database.CheckMigrations(t.Context(), db))
}

func TestSlowStatementIsLoggedWithoutItsValues(t *testing.T) {
	db := databasetest.Open(t, clockwork.NewRealClock())
	var output bytes.Buffer
	defer slog.SetDefault(slog.Default())
	slog.SetDefault(slog.New(slog.NewTextHandler(&output, nil)))

	var name string
	require.NoError(t, db.Raw("SELECT ?::text FROM pg_sleep(0.5)", "Sarah Nakato").Scan(&name).Error)
	require.NoError(t, db.Exec("SELECT ?::text FROM pg_sleep(0.5)", "Sarah Nakato").Error)

	assert.Contains(t, output.String(), "pg_sleep")
	assert.NotContains(t, output.String(), "Nakato")
}
