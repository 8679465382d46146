// Verifies one-time codes, and locks a phone after repeated wrong entries.

package account

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ensigo/server/internal/database"
	"ensigo/server/internal/notification"
)

const (
	maxFailureCount = 5
	lockoutDuration = 10 * time.Minute
)

// codeAttempt counts the wrong entries of a phone, over all its codes and purposes.
type codeAttempt struct {
	Phone        string `gorm:"primaryKey"`
	FailureCount int
	LockedUntil  *time.Time
	UpdatedAt    time.Time
}

// VerifyPayoutNumberCode redeems a code of SendPayoutNumberCode, and runs apply in the same
// transaction. If apply fails, the code stays valid.
func (s *Service) VerifyPayoutNumberCode(
	ctx context.Context, actor Actor, codeInput string, apply func(tx *gorm.DB) error,
) error {
	user, err := FindUser(s.DB.WithContext(ctx), actor.UserID)
	if err != nil {
		return err
	}
	return s.redeemCode(ctx, user.Phone, notification.PurposePayoutNumber, codeInput, apply)
}

func (s *Service) redeemCode(
	ctx context.Context, phoneNumber string, purpose notification.CodePurpose, codeInput string, apply func(tx *gorm.DB) error,
) error {
	code, err := parseCode(codeInput)
	if err != nil {
		return err
	}

	// A wrong entry must commit its failure count, so its error is kept outside the transaction.
	var entryError error
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, "code attempts "+phoneNumber); err != nil {
			return err
		}
		now := tx.NowFunc()
		attempt, err := findUnlockedAttempt(tx, phoneNumber, now)
		if err != nil {
			return err
		}
		var rows []oneTimeCode
		err = tx.Find(&rows, "phone = ? AND purpose = ? AND used_at IS NULL AND expires_at > ?", phoneNumber, purpose, now).Error
		if err != nil {
			return fmt.Errorf("find valid codes: %w", err)
		}
		if len(rows) == 0 {
			return ErrCodeExpired
		}

		if !slices.ContainsFunc(rows, func(row oneTimeCode) bool { return s.isMatchingCode(row, code) }) {
			entryError = attempt.countFailure(now)
			return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&attempt).Error
		}
		// apply locks the user's row, which deletion also locks before the rows below.
		if err := apply(tx); err != nil {
			return err
		}
		if err := tx.Model(&rows).Update("used_at", now).Error; err != nil {
			return fmt.Errorf("mark codes as used: %w", err)
		}
		return tx.Delete(&attempt).Error
	})
	if err != nil {
		return err
	}
	return entryError
}

// findUnlockedAttempt returns the failure count of phoneNumber, or ErrPhoneLocked during a lockout.
func findUnlockedAttempt(tx *gorm.DB, phoneNumber string, now time.Time) (codeAttempt, error) {
	attempt := codeAttempt{Phone: phoneNumber}
	if err := tx.Find(&attempt).Error; err != nil {
		return attempt, fmt.Errorf("find code attempts: %w", err)
	}
	if attempt.LockedUntil != nil && attempt.LockedUntil.After(now) {
		return attempt, ErrPhoneLocked.WithRetryAfter(attempt.LockedUntil.Sub(now))
	}
	return attempt, nil
}

// countFailure adds a wrong entry, and returns the error to report for it.
func (a *codeAttempt) countFailure(now time.Time) error {
	a.UpdatedAt = now
	a.FailureCount++
	if a.FailureCount >= maxFailureCount {
		a.FailureCount, a.LockedUntil = 0, new(now.Add(lockoutDuration))
		return ErrPhoneLocked.WithRetryAfter(lockoutDuration)
	}
	wrongCode := *ErrWrongCode
	wrongCode.RemainingAttempts = maxFailureCount - a.FailureCount
	return &wrongCode
}
