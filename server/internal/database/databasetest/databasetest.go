// Package databasetest gives each test a migrated, empty database of its own.
package databasetest

import (
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ensigo/server/internal/database"
)

// maxConnections lets 16 concurrent tests fit PostgreSQL's default of 100 connections.
const maxConnections = 5

// Open returns a connection to the database of LeaseDatabase.
func Open(t testing.TB, clock clockwork.Clock) *gorm.DB {
	t.Helper()
	return Connect(t, LeaseDatabase(t), clock)
}

// Connect opens the database at url until the test ends.
func Connect(t testing.TB, url string, clock clockwork.Clock) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), url, maxConnections, clock)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}
