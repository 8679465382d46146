// Sending a queued transfer, and querying it until the provider confirms an outcome.

package payout

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/database"
	"ensigo/server/internal/payment"
)

// ProcessTransfer checks the transfer id if it is due. It schedules the next check first,
// so that a crash or an error only delays the transfer.
func (s *Service) ProcessTransfer(ctx context.Context, id uuid.UUID) error {
	var transfer Transfer
	isClaimed, err := payment.ClaimCheck(s.DB.WithContext(ctx), &transfer, id, database.GetTimestamp(s.Clock))
	if err != nil || !isClaimed {
		return err
	}
	return s.CheckTransfer(ctx, transfer)
}

// CheckTransfer queries a transfer that may have reached the provider, and sends one that has not.
// While transfers are paused it always queries, because a restored database may lack an attempt.
func (s *Service) CheckTransfer(ctx context.Context, transfer Transfer) error {
	db := s.DB.WithContext(ctx)
	attemptCount, err := countSentAttempts(db, transfer.ID)
	if err != nil {
		return err
	}
	if attemptCount == 0 && !s.IsPaused {
		return s.sendTransfer(ctx, transfer)
	}

	result, err := s.Gateway.GetPayoutStatus(ctx, transfer.Network, transfer.Reference)
	if err != nil {
		return fmt.Errorf("query transfer %s: %w", transfer.Reference, err)
	}
	if result.Status == payment.StatusNotFound {
		return s.sendTransfer(ctx, transfer)
	}
	return db.Transaction(func(tx *gorm.DB) error { return s.SettleTransfer(tx, transfer.ID, result) })
}

func (s *Service) sendTransfer(ctx context.Context, transfer Transfer) error {
	if s.IsPaused || transfer.MomoNumber == nil {
		return nil
	}
	db := s.DB.WithContext(ctx)
	attemptContext, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	attemptID := uuid.New()
	isRecorded, err := recordAttempt(db, transfer.ID, attemptID)
	if err != nil || !isRecorded {
		return err
	}

	result, err := s.Gateway.CreatePayout(attemptContext, payment.Order{
		Network:   transfer.Network,
		Phone:     *transfer.MomoNumber,
		AmountUgx: transfer.AmountUgx,
		Reference: transfer.Reference,
	})
	if errors.Is(err, payment.ErrUnsent) {
		err = errors.Join(err, db.Model(&attempt{ID: attemptID}).Update("is_unsent", true).Error)
	}
	if err != nil {
		return fmt.Errorf("send transfer %s: %w", transfer.Reference, err)
	}
	return db.Transaction(func(tx *gorm.DB) error { return s.applySendResult(tx, transfer, result) })
}

// applySendResult ignores the refusal of a resend: an earlier attempt may have moved the money,
// so only a status query can fail the transfer.
func (s *Service) applySendResult(tx *gorm.DB, transfer Transfer, result payment.Result) error {
	if _, err := payment.LockUser(tx, transfer.UserID); err != nil {
		return err
	}
	attemptCount, err := countSentAttempts(tx, transfer.ID)
	if err != nil {
		return err
	}
	if result.Status == payment.StatusFailed && attemptCount > 1 {
		return nil
	}
	return s.SettleTransfer(tx, transfer.ID, result)
}
