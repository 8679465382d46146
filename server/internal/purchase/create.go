// Checkout: storing a purchase, and then sending its one payment prompt.

package purchase

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/phone"
)

// gatewayTimeout bounds provider work that continues after the client has disconnected.
const gatewayTimeout = 30 * time.Second

// Request is a checkout. AmountUgx is the price that the app displayed.
type Request struct {
	IdempotencyKey string
	CourseID       uuid.UUID
	Network        payment.Network
	PayerPhone     string
	AmountUgx      int64
}

// CreatePurchase sends a payment prompt. A repeated IdempotencyKey, or an open purchase of the
// same course, returns that purchase and sends none.
func (s *Service) CreatePurchase(ctx context.Context, actor account.Actor, request Request) (Receipt, error) {
	payerPhone, err := phone.Parse("payerPhone", request.PayerPhone)
	if err != nil {
		return Receipt{}, err
	}
	request.PayerPhone = payerPhone

	// The row is committed before the charge, because the callback can arrive before that call returns.
	var purchase Purchase
	var isNew bool
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		purchase, isNew, err = findOrInsertPurchase(tx, actor.UserID, request)
		return err
	})
	if err != nil {
		return Receipt{}, err
	}
	if isNew {
		if err := s.sendCharge(ctx, purchase); err != nil {
			slog.WarnContext(ctx, "charge left to reconciliation", "reference", purchase.Reference, "error", err)
		}
	}
	return s.GetReceipt(ctx, actor, purchase.ID)
}

func findOrInsertPurchase(tx *gorm.DB, userID uuid.UUID, request Request) (purchase Purchase, isNew bool, err error) {
	isDeleted, err := payment.LockUser(tx, userID)
	if err != nil {
		return Purchase{}, false, err
	}
	if isDeleted {
		return Purchase{}, false, apperror.ErrUnauthenticated
	}
	if err := expirePurchases(tx, userID, request.CourseID); err != nil {
		return Purchase{}, false, err
	}

	purchase, err = findExistingPurchase(tx, userID, request)
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return purchase, false, err
	}
	if err := checkEligibility(tx, userID, request); err != nil {
		return Purchase{}, false, err
	}

	now := tx.NowFunc()
	purchase = Purchase{
		ID:             uuid.New(),
		UserID:         userID,
		CourseID:       request.CourseID,
		IdempotencyKey: request.IdempotencyKey,
		Reference:      uuid.New(),
		AmountUgx:      request.AmountUgx,
		Network:        request.Network,
		PayerPhone:     &request.PayerPhone,
		Status:         StatusInitiated,
		NextCheckAt:    new(now.Add(payment.MinCheckDelay)),
		CreatedAt:      now,
		ExpiresAt:      now.Add(ApprovalTimeout),
	}
	return purchase, true, tx.Create(&purchase).Error
}

// findExistingPurchase returns the purchase with the same key, else the open one, else gorm.ErrRecordNotFound.
func findExistingPurchase(tx *gorm.DB, userID uuid.UUID, request Request) (Purchase, error) {
	var purchase Purchase
	err := tx.Take(&purchase, "user_id = ? AND idempotency_key = ?", userID, request.IdempotencyKey).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = tx.Where(isOpenSQL).Take(&purchase, "user_id = ? AND course_id = ?", userID, request.CourseID).Error
	}
	if err == nil && purchase.CourseID != request.CourseID {
		return Purchase{}, ErrKeyConflict
	}
	return purchase, err
}

// sendCharge is called once per purchase. After an ambiguous reply the purchase stays initiated.
func (s *Service) sendCharge(ctx context.Context, purchase Purchase) error {
	ctx = context.WithoutCancel(ctx)
	result, err := s.createCharge(ctx, purchase)
	if err != nil {
		return fmt.Errorf("create charge: %w", err)
	}
	// A separate timeout stores the result of a provider call that has exhausted gatewayTimeout.
	ctx, cancel := context.WithTimeout(ctx, gatewayTimeout)
	defer cancel()
	return s.applyResult(ctx, purchase.ID, result)
}

// createCharge converts payment.ErrUnsent to a failed result, so that the learner can retry at once.
func (s *Service) createCharge(ctx context.Context, purchase Purchase) (payment.Result, error) {
	ctx, cancel := context.WithTimeout(ctx, gatewayTimeout)
	defer cancel()
	result, err := s.Gateway.CreateCharge(ctx, payment.Order{
		Network:   purchase.Network,
		Phone:     *purchase.PayerPhone,
		AmountUgx: purchase.AmountUgx,
		Reference: purchase.Reference,
	})
	if errors.Is(err, payment.ErrUnsent) {
		slog.ErrorContext(ctx, "charge not sent", "reference", purchase.Reference, "error", err)
		return payment.NewFailedResult(payment.FailureProviderUnavailable), nil
	}
	return result, err
}
