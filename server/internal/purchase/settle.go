// Applying a verified result to a purchase. No other code creates an entitlement, an earning or a refund.

package purchase

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/course"
	"ensigo/server/internal/notification"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/payout"
	"ensigo/server/internal/playback"
)

// SettlePurchase applies a final result that the gateway has verified, or that staff have confirmed.
// It is idempotent, and never changes a purchase that has succeeded.
func SettlePurchase(tx *gorm.DB, id uuid.UUID, result payment.Result) error {
	if !result.IsFinal() {
		return nil
	}
	var purchase Purchase
	isUserDeleted, err := payment.LockWithUser(tx, &purchase, id)
	if err != nil || purchase.Status == StatusSucceeded {
		return err
	}
	if result.HasAmountMismatch(purchase.AmountUgx) {
		return payment.RecordAlert(tx, purchase.Reference, payment.AlertAmountMismatch)
	}
	if result.Status == payment.StatusFailed && purchase.SettledAt != nil {
		return nil
	}
	if err := storeResult(tx, purchase, result, isUserDeleted); err != nil || result.Status == payment.StatusFailed {
		return err
	}
	if isUserDeleted {
		return recordRefund(tx, purchase)
	}
	return fulfillPurchase(tx, purchase)
}

// applyResult stores any answer of the gateway about a purchase.
func (s *Service) applyResult(ctx context.Context, id uuid.UUID, result payment.Result) error {
	db := s.DB.WithContext(ctx)
	if result.Status == payment.StatusPending {
		return db.Model(&Purchase{}).Where("id = ? AND status = ?", id, StatusInitiated).
			Updates(Purchase{Status: StatusPending, ProviderRef: result.GetProviderRef()}).Error
	}
	return db.Transaction(func(tx *gorm.DB) error { return SettlePurchase(tx, id, result) })
}

func storeResult(tx *gorm.DB, purchase Purchase, result payment.Result, isUserDeleted bool) error {
	now := tx.NowFunc()
	changes := map[string]any{"status": StatusSucceeded, "failure": nil, "settled_at": now, "next_check_at": nil}
	if result.Status == payment.StatusFailed {
		changes["status"], changes["failure"] = StatusFailed, result.Failure
		// The learner has already seen it expire.
		if purchase.GetStatus(now) == StatusExpired {
			changes["status"] = StatusExpired
		}
	}
	if result.ProviderRef != "" {
		changes["provider_ref"] = result.ProviderRef
	}
	if isUserDeleted {
		changes["payer_phone"] = nil
	}
	if err := tx.Model(&Purchase{ID: purchase.ID}).Updates(changes).Error; err != nil {
		return fmt.Errorf("settle purchase %s: %w", purchase.Reference, err)
	}
	return nil
}

// fulfillPurchase turns a payment into a sale, or into a refund if the user already owns the course.
func fulfillPurchase(tx *gorm.DB, purchase Purchase) error {
	offer, err := course.GetOffer(tx, purchase.CourseID)
	if err != nil {
		return err
	}
	isNew, err := playback.GrantEntitlement(tx, playback.Entitlement{
		UserID:     purchase.UserID,
		CourseID:   purchase.CourseID,
		PurchaseID: purchase.ID,
		GrantedAt:  tx.NowFunc(),
	})
	if err != nil {
		return err
	}
	if isNew {
		return recordSale(tx, purchase, offer)
	}
	if err := recordRefund(tx, purchase); err != nil {
		return err
	}
	return notification.Schedule(tx, purchase.UserID, notification.NewRefund(purchase.ID, offer.Title, purchase.AmountUgx))
}

func recordSale(tx *gorm.DB, purchase Purchase, offer course.Offer) error {
	sale := payout.Sale{
		InstructorID: offer.InstructorID, CourseID: purchase.CourseID, PurchaseID: purchase.ID, GrossUgx: purchase.AmountUgx,
	}
	if err := payout.RecordEarning(tx, sale); err != nil {
		return err
	}
	receipt := notification.NewReceipt(purchase.ID, offer.Title, purchase.AmountUgx, payment.FormatReference(purchase.Reference))
	if err := notification.Schedule(tx, purchase.UserID, receipt); err != nil {
		return err
	}
	if tx.NowFunc().Before(purchase.ExpiresAt) {
		return nil
	}
	return notification.Schedule(tx, purchase.UserID, notification.NewLatePayment(purchase.CourseID, offer.Title))
}

func recordRefund(tx *gorm.DB, purchase Purchase) error {
	return payout.RecordRefund(tx, payout.Refund{
		UserID:      purchase.UserID,
		PurchaseID:  purchase.ID,
		AmountUgx:   purchase.AmountUgx,
		Destination: payout.Destination{Network: purchase.Network, MomoNumber: purchase.PayerPhone},
	})
}
