// Applying a confirmed outcome to a transfer.

package payout

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/notification"
	"ensigo/server/internal/payment"
)

// SettleTransfer applies result to a queued transfer. A result that is not final, or a transfer
// that is already final, changes nothing.
func (s *Service) SettleTransfer(tx *gorm.DB, id uuid.UUID, result payment.Result) error {
	if !result.IsFinal() {
		return nil
	}
	transfer, isUserDeleted, err := lockTransfer(tx, id)
	if err != nil || transfer.Status != StatusQueued {
		return err
	}
	if result.HasAmountMismatch(transfer.AmountUgx) {
		return payment.RecordAlert(tx, transfer.Reference, payment.AlertAmountMismatch)
	}

	changes := map[string]any{
		"status": StatusSent, "provider_ref": result.GetProviderRef(), "settled_at": tx.NowFunc(), "next_check_at": nil,
	}
	if result.Status == payment.StatusFailed {
		changes["status"], changes["failure"] = StatusFailed, result.Failure
	}
	if isUserDeleted {
		changes["momo_number"] = nil
	}
	if err := tx.Model(&Transfer{ID: id}).Updates(changes).Error; err != nil {
		return fmt.Errorf("settle transfer %s: %w", transfer.Reference, err)
	}

	switch {
	case transfer.Kind == KindRefund && result.Status == payment.StatusFailed:
		return retryRefund(tx, transfer)
	case transfer.Kind == KindRefund:
		return nil
	case result.Status == payment.StatusFailed:
		return s.releasePayout(tx, transfer, result.Failure, isUserDeleted)
	default:
		return s.completePayout(tx, transfer, isUserDeleted)
	}
}

// lockTransfer locks the transfer's user, and then reads the transfer.
func lockTransfer(tx *gorm.DB, id uuid.UUID) (transfer Transfer, isUserDeleted bool, err error) {
	isUserDeleted, err = payment.LockWithUser(tx, &transfer, id)
	return transfer, isUserDeleted, err
}

func retryRefund(tx *gorm.DB, failed Transfer) error {
	if err := payment.RecordAlert(tx, failed.Reference, payment.AlertTransferFailed); err != nil {
		return err
	}
	return queueTransfer(tx, &Transfer{
		Kind:        KindRefund,
		UserID:      failed.UserID,
		PurchaseID:  failed.PurchaseID,
		AmountUgx:   failed.AmountUgx,
		Destination: failed.Destination,
		RetryCount:  failed.RetryCount + 1,
	})
}

// releasePayout returns a failed payout to the pending balance. Staff are told of a failure that
// the instructor cannot fix, such as an empty merchant wallet. A deleted instructor has no next
// batch, so that payout is retried.
func (s *Service) releasePayout(tx *gorm.DB, failed Transfer, failure payment.Failure, isUserDeleted bool) error {
	if err := tx.Model(&Earning{}).Where("payout_id = ?", failed.ID).Update("payout_id", nil).Error; err != nil {
		return fmt.Errorf("release earnings of payout %s: %w", failed.Reference, err)
	}
	if isUserDeleted || failure == payment.FailureProviderUnavailable {
		if err := payment.RecordAlert(tx, failed.Reference, payment.AlertTransferFailed); err != nil {
			return err
		}
	}
	if isUserDeleted {
		return s.queueFinalPayout(tx, failed.UserID, failed.RetryCount+1)
	}
	return notification.Schedule(tx, failed.UserID, notification.NewPayoutFailed(failed.AmountUgx))
}

// completePayout tells the instructor, and queues the earnings that exceeded the cap.
func (s *Service) completePayout(tx *gorm.DB, sent Transfer, isUserDeleted bool) error {
	if isUserDeleted {
		return s.settleClosedAccount(tx, sent.UserID)
	}
	if err := notification.Schedule(tx, sent.UserID, notification.NewPayoutSent(sent.AmountUgx)); err != nil {
		return err
	}
	return s.queueWeeklyPayout(tx, sent.UserID, getLatestBatchTime(tx.NowFunc()))
}
