// The weekly batch, which queues each instructor's first payout of the week.

package payout

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/database"
	"ensigo/server/internal/payment"
)

// RunBatch queues the payouts of the latest Friday, unless that batch is complete. Each instructor
// has their own transaction, so several workers can run it at once, and a crashed run resumes.
func (s *Service) RunBatch(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	batchAt := getLatestBatchTime(s.Clock.Now())

	var instructorIDs []uuid.UUID
	err := db.Model(&Earning{}).
		Where("NOT EXISTS (SELECT FROM payout_batches WHERE batch_at = ?)", batchAt).
		Where("payout_id IS NULL AND created_at <= ?", batchAt).
		Distinct().Pluck("instructor_id", &instructorIDs).Error
	if err != nil {
		return fmt.Errorf("list instructors with a pending balance: %w", err)
	}

	var errs []error
	for _, instructorID := range instructorIDs {
		errs = append(errs, db.Transaction(func(tx *gorm.DB) error { return s.queueBatchPayout(tx, instructorID, batchAt) }))
	}
	if err := errors.Join(errs...); err != nil {
		return err
	}
	return db.Exec("INSERT INTO payout_batches (batch_at, completed_at) VALUES (?, ?) ON CONFLICT DO NOTHING",
		batchAt, database.GetTimestamp(s.Clock)).Error
}

func (s *Service) queueBatchPayout(tx *gorm.DB, instructorID uuid.UUID, batchAt time.Time) error {
	isDeleted, err := payment.LockUser(tx, instructorID)
	if err != nil || isDeleted {
		return err
	}
	var payoutCount int64
	err = tx.Model(&Transfer{}).Where("user_id = ? AND batch_at = ?", instructorID, batchAt).Count(&payoutCount).Error
	if err != nil || payoutCount > 0 {
		return err
	}
	return s.queueWeeklyPayout(tx, instructorID, batchAt)
}
