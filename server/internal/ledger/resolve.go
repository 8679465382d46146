// An operator's decision on a payment that the provider's API leaves unresolved.

package ledger

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/payment"
	"ensigo/server/internal/payout"
	"ensigo/server/internal/purchase"
)

// The refusals of a resolution.
var (
	ErrInvalidOutcome  = errors.New("outcome must be succeeded or failed")
	ErrNoteRequired    = errors.New("note must give the evidence for the outcome")
	ErrAlreadyResolved = errors.New("the payment is already final")
	ErrAttemptInFlight = errors.New("the transfer was sent within the last 2 minutes; wait, or set TRANSFERS_PAUSED")
	ErrOppositeOutcome = errors.New("the provider reports the opposite outcome; use recheck-payment")
)

// Resolution is an outcome that an operator has confirmed with the provider, for example on a statement.
type Resolution struct {
	Reference uuid.UUID
	Outcome   payment.Status
	Operator  string
	Note      string
}

// ResolvePayment settles a payment as if the provider had reported the outcome, and returns it afterwards.
func (s *Service) ResolvePayment(ctx context.Context, resolution Resolution) (Payment, error) {
	result := payment.Result{Status: resolution.Outcome, Failure: payment.FailureUnknown}
	if !result.IsFinal() {
		return Payment{}, ErrInvalidOutcome
	}
	if strings.TrimSpace(resolution.Note) == "" {
		return Payment{}, ErrNoteRequired
	}
	db := s.DB.WithContext(ctx)
	entry, err := getPayment(db, resolution.Reference)
	if err != nil {
		return Payment{}, err
	}
	if err := s.checkProviderStatus(ctx, entry, resolution.Outcome); err != nil {
		return Payment{}, err
	}

	err = db.Transaction(func(tx *gorm.DB) error {
		action := Action{
			Reference: entry.Reference,
			Operator:  resolution.Operator,
			Action:    "resolve_" + string(resolution.Outcome),
			Note:      resolution.Note,
		}
		if err := recordAction(tx, action); err != nil {
			return err
		}
		return s.settlePayment(tx, entry.ID, result)
	})
	if err != nil {
		return Payment{}, err
	}
	return getPayment(db, entry.Reference)
}

// checkProviderStatus returns ErrOppositeOutcome if the provider's final status differs from outcome.
// It ignores a failed query and an amount mismatch, since both are reasons for a manual resolution.
func (s *Service) checkProviderStatus(ctx context.Context, entry Payment, outcome payment.Status) error {
	getStatus := s.Payout.Gateway.GetPayoutStatus
	if entry.Kind == kindPurchase {
		getStatus = s.Purchase.Gateway.GetChargeStatus
	}
	result, err := getStatus(ctx, entry.Network, entry.Reference)
	if err == nil && result.IsFinal() && result.Status != outcome && !result.HasAmountMismatch(entry.AmountUgx) {
		return fmt.Errorf("%w: %s", ErrOppositeOutcome, result.Status)
	}
	return nil
}

func (s *Service) settlePayment(tx *gorm.DB, id uuid.UUID, result payment.Result) error {
	var entry Payment
	if _, err := payment.LockWithUser(tx, &entry, id); err != nil {
		return err
	}
	if entry.SettledAt != nil {
		return ErrAlreadyResolved
	}
	if entry.Kind == kindPurchase {
		return purchase.SettlePurchase(tx, id, result)
	}
	hasRecentAttempt, err := payout.HasRecentAttempt(tx, id)
	if err != nil {
		return err
	}
	if hasRecentAttempt {
		return ErrAttemptInFlight
	}
	return s.Payout.SettleTransfer(tx, id, result)
}
