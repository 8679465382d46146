// Finding payments for support and for alerts.

package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/database"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/phone"
)

// MaxListedPayments bounds ListPayments.
const MaxListedPayments = 1000

const kindPurchase = "purchase"

// Payment is a row of the payments view: a purchase, a payout or a refund.
type Payment struct {
	ID          uuid.UUID
	Kind        string
	Reference   uuid.UUID
	ProviderRef string
	AmountUgx   int64
	Network     payment.Network
	Phone       string
	Status      string
	Failure     string
	CreatedAt   time.Time
	SettledAt   *time.Time
	Actions     []Action `gorm:"foreignKey:Reference;references:Reference"`
}

// Filter selects payments. Its fields combine with AND, and an empty one matches everything.
type Filter struct {
	// Phone matches the wallet's number or the account's, in any spelling.
	Phone string
	// Reference is whole, or the short form that a receipt shows.
	Reference    string
	IsUnresolved bool
}

// ListPayments returns the matching payments, newest first, with what staff have done to each.
func ListPayments(ctx context.Context, db *gorm.DB, filter Filter) ([]Payment, error) {
	query := db.WithContext(ctx).Preload("Actions", func(actions *gorm.DB) *gorm.DB { return actions.Order("created_at") })
	if filter.Phone != "" {
		number, err := phone.Parse("phone", filter.Phone)
		if err != nil {
			return nil, err
		}
		query = query.Where("phone = ? OR user_id IN (SELECT id FROM users WHERE users.phone = ?)", number, number)
	}
	if filter.Reference != "" {
		first, last, err := payment.ParseReference(filter.Reference)
		if err != nil {
			return nil, err
		}
		query = query.Where("reference BETWEEN ? AND ?", first, last)
	}
	if filter.IsUnresolved {
		query = query.Where("settled_at IS NULL")
	}

	var payments []Payment
	if err := query.Order("created_at DESC").Limit(MaxListedPayments).Find(&payments).Error; err != nil {
		return nil, fmt.Errorf("list payments: %w", err)
	}
	return payments, nil
}

func getPayment(db *gorm.DB, reference uuid.UUID) (Payment, error) {
	var entry Payment
	if err := db.Take(&entry, "reference = ?", reference).Error; err != nil {
		return Payment{}, fmt.Errorf("get payment %s: %w", reference, database.MapNotFound(err))
	}
	return entry, nil
}
