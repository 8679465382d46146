// The record of each call that may have moved a transfer's money.

package payout

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ResendDelay is the time from an attempt until a "not found" status permits the next one.
const ResendDelay = 2 * time.Minute

// attemptTimeout ends a call well within ResendDelay, after which staff may resolve the transfer as failed.
const attemptTimeout = ResendDelay / 2

type attempt struct {
	ID         uuid.UUID
	TransferID uuid.UUID
	IsUnsent   bool
	CreatedAt  time.Time
}

func (attempt) TableName() string { return "transfer_attempts" }

// HasRecentAttempt reports whether a call for the transfer started within ResendDelay, and may be in flight.
func HasRecentAttempt(tx *gorm.DB, transferID uuid.UUID) (bool, error) {
	var attemptCount int64
	err := tx.Model(&attempt{}).Where("transfer_id = ? AND created_at > ?", transferID, tx.NowFunc().Add(-ResendDelay)).
		Count(&attemptCount).Error
	if err != nil {
		return false, fmt.Errorf("count recent attempts: %w", err)
	}
	return attemptCount > 0, nil
}

// recordAttempt commits the attempt that permits one call, unless the transfer is final or has a recent attempt.
func recordAttempt(db *gorm.DB, transferID, attemptID uuid.UUID) (isRecorded bool, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		transfer, _, err := lockTransfer(tx, transferID)
		if err != nil || transfer.Status != StatusQueued {
			return err
		}
		hasRecentAttempt, err := HasRecentAttempt(tx, transferID)
		if err != nil || hasRecentAttempt {
			return err
		}
		isRecorded = true
		return tx.Create(&attempt{ID: attemptID, TransferID: transferID}).Error
	})
	return isRecorded, err
}

func countSentAttempts(tx *gorm.DB, transferID uuid.UUID) (attemptCount int64, err error) {
	if err := tx.Model(&attempt{}).Where("transfer_id = ? AND NOT is_unsent", transferID).Count(&attemptCount).Error; err != nil {
		return 0, fmt.Errorf("count attempts: %w", err)
	}
	return attemptCount, nil
}
