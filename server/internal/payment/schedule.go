// When an unresolved charge or transfer is checked again.

package payment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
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

// GetNextCheckTime backs off exponentially: the delay is a quarter of the payment's age.
func GetNextCheckTime(createdAt, now time.Time) time.Time {
	return now.Add(min(max(now.Sub(createdAt)/4, MinCheckDelay), maxCheckDelay))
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
