// An operator's request to check a payment now.

package ledger

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/payout"
	"ensigo/server/internal/purchase"
)

// RecheckPayment does what the payment's next scheduled check would, and returns the payment afterwards.
func (s *Service) RecheckPayment(ctx context.Context, operator string, reference uuid.UUID) (Payment, error) {
	db := s.DB.WithContext(ctx)
	entry, err := getPayment(db, reference)
	if err != nil {
		return Payment{}, err
	}
	if err := recordAction(db, Action{Reference: reference, Operator: operator, Action: "recheck"}); err != nil {
		return Payment{}, err
	}
	if err := s.checkPayment(ctx, db, entry); err != nil {
		return Payment{}, err
	}
	return getPayment(db, reference)
}

func (s *Service) checkPayment(ctx context.Context, db *gorm.DB, entry Payment) error {
	if entry.Kind == kindPurchase {
		var row purchase.Purchase
		if err := db.Take(&row, "id = ?", entry.ID).Error; err != nil {
			return err
		}
		_, err := s.Purchase.CheckPurchase(ctx, row)
		return err
	}
	var row payout.Transfer
	if err := db.Take(&row, "id = ?", entry.ID).Error; err != nil {
		return err
	}
	return s.Payout.CheckTransfer(ctx, row)
}
