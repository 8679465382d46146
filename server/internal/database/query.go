// Helpers for the errors and locks that several domains use.

package database

import (
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ensigo/server/internal/apperror"
)

// ForUpdate locks the selected rows until the transaction ends: tx.Clauses(database.ForUpdate).
// It is FOR NO KEY UPDATE, so that inserts which reference those rows do not wait.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// MapNotFound converts GORM's missing-row error to apperror.ErrNotFound, and returns any other err unchanged.
func MapNotFound(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.ErrNotFound
	}
	return err
}

// IsConstraintViolation reports whether err is a violation of the named constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.ConstraintName == constraintName
}

// IsUnreachable reports whether err is a failure to connect to PostgreSQL.
func IsUnreachable(err error) bool {
	_, ok := errors.AsType[*pgconn.ConnectError](err)
	return ok
}

// LockKey serializes transactions that use the same key, for limits that have no row to lock.
func LockKey(tx *gorm.DB, key string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error; err != nil {
		return fmt.Errorf("acquire advisory lock: %w", err)
	}
	return nil
}
