// The email that sends new payment alerts to staff.

package ledger

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ensigo/server/internal/payment"
)

const maxAlertsPerMail = 200

var descriptionsByAlertKind = map[payment.AlertKind]string{
	payment.AlertUnresolved:         "is unresolved after 72 hours",
	payment.AlertAmountMismatch:     "was confirmed by the provider with a different amount",
	payment.AlertTransferFailed:     "failed, and its money will be sent again under a new reference",
	payment.AlertMissingDestination: "cannot be sent, because its wallet number was erased",
}

const alertInstructions = `
Inspect one with: ensigo list-payments reference REFERENCE
Then use ensigo recheck-payment or ensigo resolve-payment.
`

// SendAlerts raises an alert for each payment that is past payment.ResolutionTimeout,
// and emails all new alerts in one message. If the email fails, they stay new.
func (s *Service) SendAlerts(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	now := db.NowFunc()
	err := db.Exec(`
		INSERT INTO payment_alerts (reference, kind, created_at)
		SELECT reference, ?, ? FROM payments WHERE settled_at IS NULL AND created_at <= ?
		ON CONFLICT DO NOTHING`, payment.AlertUnresolved, now, now.Add(-payment.ResolutionTimeout)).Error
	if err != nil {
		return fmt.Errorf("record alerts for unresolved payments: %w", err)
	}

	return db.Transaction(func(tx *gorm.DB) error {
		var alerts []payment.Alert
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
			Where("emailed_at IS NULL").Order("created_at").Limit(maxAlertsPerMail).Find(&alerts).Error
		if err != nil || len(alerts) == 0 {
			return err
		}
		body, err := buildAlertBody(tx, alerts)
		if err != nil {
			return err
		}
		subject := fmt.Sprintf("Payments that need attention: %d", len(alerts))
		if err := s.Notification.SendStaffMail(ctx, subject, body); err != nil {
			return err
		}
		return tx.Model(&alerts).Update("emailed_at", now).Error
	})
}

// buildAlertBody names no phone number, because an email outlives a deleted account.
func buildAlertBody(tx *gorm.DB, alerts []payment.Alert) (string, error) {
	var lines []string
	for _, alert := range alerts {
		entry, err := getPayment(tx, alert.Reference)
		if err != nil {
			return "", err
		}
		lines = append(lines, fmt.Sprintf("%s %s %s of UGX %d %s.\n",
			entry.Reference, entry.Network, entry.Kind, entry.AmountUgx, descriptionsByAlertKind[alert.Kind]))
	}
	return strings.Join(lines, "") + alertInstructions, nil
}
