// Passes databases from one test to the next. DROP DATABASE forces a checkpoint, which takes
// several times longer than a typical test.

package databasetest

import (
	"sync"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/stretchr/testify/require"
)

// One statement deletes from every table, so that foreign keys are checked only at its end.
const deleteRowsStatement = `
	DO $$ BEGIN EXECUTE (
		SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM %I)', 'deleted_' || tablename, tablename), ', ') || ' SELECT'
		FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'
	); END $$`

var pool struct {
	sync.Mutex
	idleDatabases []pgtestdb.Config
	leaseCount    int
}

// withoutCleanup keeps pgtestdb from dropping a database when the test that created it ends.
type withoutCleanup struct{ testing.TB }

func (withoutCleanup) Cleanup(func()) {}

// LeaseDatabase returns the URL of an empty database that no other test uses until t ends.
// The test must not change its schema. A failed test's database is kept for inspection.
func LeaseDatabase(t testing.TB) string {
	t.Helper()
	leased, found := startLease()
	t.Cleanup(func() { endLease(t, leased) })
	if found {
		t.Log("database:", leased.URL())
		runStatement(t, leased, deleteRowsStatement)
	} else {
		leased = cloneTemplate(withoutCleanup{t})
	}
	return leased.URL()
}

func startLease() (leased pgtestdb.Config, found bool) {
	pool.Lock()
	defer pool.Unlock()
	pool.leaseCount++
	if found = len(pool.idleDatabases) > 0; found {
		leased, pool.idleDatabases = pool.idleDatabases[0], pool.idleDatabases[1:]
	}
	return leased, found
}

// endLease drops the idle databases after the last running test, so that a run leaves none behind.
func endLease(t testing.TB, leased pgtestdb.Config) {
	pool.Lock()
	defer pool.Unlock()
	if !t.Failed() {
		pool.idleDatabases = append(pool.idleDatabases, leased)
	}
	if pool.leaseCount--; pool.leaseCount > 0 {
		return
	}
	idleDatabases := pool.idleDatabases
	pool.idleDatabases = nil
	for _, idle := range idleDatabases {
		runStatement(t, getServerConfig(t), "DROP DATABASE "+idle.Database+" WITH (FORCE)")
	}
}

func runStatement(t testing.TB, target pgtestdb.Config, statement string) {
	t.Helper()
	db, err := target.Connect()
	require.NoError(t, err)
	defer db.Close()
	_, err = db.Exec(statement)
	require.NoError(t, err)
}
