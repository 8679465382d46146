// The transfer model: one outgoing payment under one provider reference.

package payout

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/payment"
)

// Kind is the purpose of a transfer.
type Kind string

// The kinds of transfer.
const (
	KindPayout Kind = "payout"
	KindRefund Kind = "refund"
)

// Status is the state of a transfer. It stays queued until the provider confirms an outcome.
type Status string

// The states of a transfer.
const (
	StatusQueued Status = "queued"
	StatusSent   Status = "sent"
	StatusFailed Status = "failed"
)

const (
	firstRetryDelay  = time.Hour
	maxRetryExponent = 7
)

// Destination is a wallet. MomoNumber is nil once it has been erased.
type Destination struct {
	Network    payment.Network
	MomoNumber *string
}

// Transfer is a payout to an instructor or a refund to a payer.
type Transfer struct {
	ID          uuid.UUID
	Kind        Kind
	UserID      uuid.UUID
	PurchaseID  *uuid.UUID
	BatchAt     *time.Time
	Reference   uuid.UUID
	ProviderRef *string
	AmountUgx   int64
	Destination
	Status  Status
	Failure *payment.Failure
	// RetryCount is the number of failed transfers that this one replaces.
	RetryCount  int
	NextCheckAt *time.Time
	CreatedAt   time.Time
	SettledAt   *time.Time
}

// Refund is a payment to return.
type Refund struct {
	UserID      uuid.UUID
	PurchaseID  uuid.UUID
	AmountUgx   int64
	Destination Destination
}

// RecordRefund queues the return of a payment. A unique index allows one per purchase.
func RecordRefund(tx *gorm.DB, refund Refund) error {
	return queueTransfer(tx, &Transfer{
		Kind:        KindRefund,
		UserID:      refund.UserID,
		PurchaseID:  &refund.PurchaseID,
		AmountUgx:   refund.AmountUgx,
		Destination: refund.Destination,
	})
}

// queueTransfer stores transfer with a new ID and reference, to be sent by ProcessTransfer.
func queueTransfer(tx *gorm.DB, transfer *Transfer) error {
	transfer.ID = uuid.New()
	transfer.Reference = uuid.New()
	transfer.Status = StatusQueued
	transfer.NextCheckAt = new(tx.NowFunc().Add(getRetryDelay(transfer.RetryCount)))
	if err := tx.Create(transfer).Error; err != nil {
		return fmt.Errorf("queue %s: %w", transfer.Kind, err)
	}
	if transfer.MomoNumber == nil {
		return payment.RecordAlert(tx, transfer.Reference, payment.AlertMissingDestination)
	}
	return nil
}

func getRetryDelay(retryCount int) time.Duration {
	if retryCount == 0 {
		return 0
	}
	return firstRetryDelay << min(retryCount-1, maxRetryExponent)
}
