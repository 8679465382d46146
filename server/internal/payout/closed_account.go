// What account deletion does to transfers: the final payout, and the erasure of wallet numbers.

package payout

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/payment"
)

// CloseAccount erases the numbers of the user's final transfers, and keeps an instructor's payout
// number for as long as money may be owed. Call it before the instructor application is deleted.
func CloseAccount(tx *gorm.DB, userID uuid.UUID) error {
	// The lock waits for checkouts in progress, whose purchases eraseUnneededNumber must see.
	err := tx.Exec("SELECT FROM courses WHERE instructor_id = ? ORDER BY id FOR NO KEY UPDATE", userID).Error
	if err != nil {
		return fmt.Errorf("lock courses: %w", err)
	}
	err = tx.Model(&Transfer{}).Where("user_id = ? AND settled_at IS NOT NULL", userID).Update("momo_number", nil).Error
	if err != nil {
		return fmt.Errorf("erase transfer numbers: %w", err)
	}
	err = tx.Exec(`
		INSERT INTO closed_accounts (user_id, momo_number, momo_network)
		SELECT user_id, momo_number, momo_network FROM instructor_applications WHERE user_id = ?`, userID).Error
	if err != nil {
		return fmt.Errorf("keep payout number: %w", err)
	}
	return eraseUnneededNumber(tx, userID)
}

// SettleClosedAccounts queues the final payout of each deleted instructor, and erases the numbers that are no longer needed.
func (s *Service) SettleClosedAccounts(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var userIDs []uuid.UUID
	err := db.Table("closed_accounts").
		Where("momo_number IS NOT NULL OR user_id IN (SELECT instructor_id FROM earnings WHERE payout_id IS NULL)").
		Pluck("user_id", &userIDs).Error
	if err != nil {
		return fmt.Errorf("list closed accounts: %w", err)
	}

	var errs []error
	for _, userID := range userIDs {
		errs = append(errs, db.Transaction(func(tx *gorm.DB) error { return s.settleClosedAccount(tx, userID) }))
	}
	return errors.Join(errs...)
}

func (s *Service) settleClosedAccount(tx *gorm.DB, userID uuid.UUID) error {
	if _, err := payment.LockUser(tx, userID); err != nil {
		return err
	}
	if err := s.queueFinalPayout(tx, userID, 0); err != nil {
		return err
	}
	return eraseUnneededNumber(tx, userID)
}

// eraseUnneededNumber is one statement, so it sees a purchase either as unresolved or with its earning.
func eraseUnneededNumber(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE closed_accounts SET momo_number = NULL
		WHERE user_id = @id
		  AND NOT EXISTS (SELECT FROM earnings WHERE instructor_id = @id AND payout_id IS NULL)
		  AND NOT EXISTS (SELECT FROM transfers WHERE user_id = @id AND kind = 'payout' AND status = 'queued')
		  AND NOT EXISTS (
		      SELECT FROM purchases JOIN courses ON courses.id = purchases.course_id
		      WHERE courses.instructor_id = @id AND purchases.settled_at IS NULL)`,
		map[string]any{"id": userID}).Error
	if err != nil {
		return fmt.Errorf("erase payout number: %w", err)
	}
	return nil
}
