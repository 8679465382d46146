// The purchase model: one attempt to charge a payer, under one provider reference.

package purchase

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/payment"
)

// ApprovalTimeout is the time from creation to expiry.
const ApprovalTimeout = 3 * time.Minute

// Status is the state of a purchase.
type Status string

// The states of a purchase. Every state can still become StatusSucceeded, which never changes.
const (
	StatusInitiated Status = "initiated"
	StatusPending   Status = "pending"
	StatusSucceeded Status = "succeeded"
	StatusFailed    Status = "failed"
	StatusExpired   Status = "expired"
)

const isOpenSQL = "status IN ('initiated', 'pending')"

// Purchase is unresolved until SettledAt is set, even if it has expired.
type Purchase struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	CourseID       uuid.UUID
	IdempotencyKey string
	Reference      uuid.UUID
	ProviderRef    *string
	AmountUgx      int64
	Network        payment.Network
	PayerPhone     *string
	Status         Status
	Failure        *payment.Failure
	NextCheckAt    *time.Time
	CreatedAt      time.Time
	ExpiresAt      time.Time
	SettledAt      *time.Time
}

// GetStatus returns the status at now: an open purchase expires whether or not a job has run.
func (p Purchase) GetStatus(now time.Time) Status {
	if (p.Status == StatusInitiated || p.Status == StatusPending) && !now.Before(p.ExpiresAt) {
		return StatusExpired
	}
	return p.Status
}

// IsLate reports whether the purchase succeeded after it had expired.
func (p Purchase) IsLate() bool {
	return p.Status == StatusSucceeded && !p.SettledAt.Before(p.ExpiresAt)
}

// ErasePayerPhones erases the payer number of a deleted user's final purchases.
// SettlePurchase erases the others, since they may need a refund.
func ErasePayerPhones(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Model(&Purchase{}).Where("user_id = ? AND settled_at IS NOT NULL", userID).Update("payer_phone", nil).Error
	if err != nil {
		return fmt.Errorf("erase payer numbers: %w", err)
	}
	return nil
}

// expirePurchases stores the expiry of the user's open purchase of a course, if it is past its time.
func expirePurchases(tx *gorm.DB, userID, courseID uuid.UUID) error {
	err := tx.Model(&Purchase{}).Where("user_id = ? AND course_id = ? AND expires_at <= ?", userID, courseID, tx.NowFunc()).
		Where(isOpenSQL).Update("status", StatusExpired).Error
	if err != nil {
		return fmt.Errorf("expire purchase: %w", err)
	}
	return nil
}
