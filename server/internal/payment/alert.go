// The outbox of payment problems that staff must act on.

package payment

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// AlertKind is a payment problem that the server cannot solve alone.
type AlertKind string

// The kinds of alert.
const (
	AlertUnresolved         AlertKind = "unresolved"
	AlertAmountMismatch     AlertKind = "amount_mismatch"
	AlertTransferFailed     AlertKind = "transfer_failed"
	AlertMissingDestination AlertKind = "missing_destination"
)

// Alert is one problem with the purchase or transfer that has Reference.
type Alert struct {
	Reference uuid.UUID `gorm:"primaryKey"`
	Kind      AlertKind `gorm:"primaryKey"`
	CreatedAt time.Time
	EmailedAt *time.Time
}

// TableName implements GORM's Tabler.
func (Alert) TableName() string { return "payment_alerts" }

// RecordAlert queues an email to staff, once per reference and kind.
func RecordAlert(tx *gorm.DB, reference uuid.UUID, kind AlertKind) error {
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&Alert{Reference: reference, Kind: kind}).Error; err != nil {
		return fmt.Errorf("record %s alert: %w", kind, err)
	}
	return nil
}
