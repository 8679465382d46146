// When an unresolved charge or transfer is checked again.

package payment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	// ResolutionTimeout is how long a payment may stay unresolved before staff are alerted.
	ResolutionTimeout = 72 * time.Hour
	// MinCheckDelay is the time to the first status query, and the shortest time between two.
	MinCheckDelay = 10 * time.Second
	// ScanInterval is how often a worker lists the rows whose check is due.
	ScanInterval = 5 * time.Second

	maxCheckDelay = 2 * time.Hour
	maxDueIDCount = 100
)

// ClaimCheck reads the purchase or transfer id into row if its check is due, and schedules the next
// one, so that only one worker gets it. The delay is a quarter of the row's age: an exponential backoff.
func ClaimCheck(db *gorm.DB, row any, id uuid.UUID, now time.Time) (isClaimed bool, err error) {
	nextCheckAt := gorm.Expr("least(greatest(?::timestamptz + (?::timestamptz - created_at) / 4, ?), ?)",
		now, now, now.Add(MinCheckDelay), now.Add(maxCheckDelay))
	result := db.Model(row).Clauses(clause.Returning{}).Where("id = ? AND next_check_at <= ?", id, now).
		Update("next_check_at", nextCheckAt)
	if result.Error != nil {
		return false, fmt.Errorf("claim check of payment %s: %w", id, result.Error)
	}
	return result.RowsAffected == 1, nil
}

// ListDueIDs returns the IDs of the rows of model whose next_check_at has come, longest overdue first.
func ListDueIDs(ctx context.Context, db *gorm.DB, model any, now time.Time) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := db.WithContext(ctx).Model(model).Where("next_check_at <= ?", now).
		Order("next_check_at").Limit(maxDueIDCount).Pluck("id", &ids).Error
	if err != nil {
		return nil, fmt.Errorf("list due payments: %w", err)
	}
	return ids, nil
}
