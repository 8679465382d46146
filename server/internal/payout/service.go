// Package payout records instructors' earnings and sends every outgoing transfer:
// weekly payouts, the final payout of a deleted account, and refunds.
package payout

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ensigo/server/internal/database"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/task"
)

// The background tasks of this package.
const (
	TaskProcessTransfer task.Type = "transfer:process"
	TaskRunBatch        task.Type = "payout:run-batch"
	TaskCloseAccounts   task.Type = "payout:close-accounts"
)

const sweepInterval = time.Minute

// Service implements earnings reports, payout batches and transfers.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Gateway payment.MomoGateway
	// MaxPayoutUgx caps one payout. A larger balance is sent as several.
	MaxPayoutUgx int64
	// IsPaused stops transfers from being sent. They are still queued, and their status is still queried.
	IsPaused bool
}

// ListTasks returns the background work of the service.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{
		task.NewSweep(TaskRunBatch, sweepInterval, s.RunBatch),
		task.NewSweep(TaskCloseAccounts, sweepInterval, s.SettleClosedAccounts),
		{
			Type: TaskProcessTransfer,
			Run:  s.ProcessTransfer,
			ListDueIDs: func(ctx context.Context) ([]uuid.UUID, error) {
				return payment.ListDueIDs(ctx, s.DB, &Transfer{}, database.GetTimestamp(s.Clock))
			},
			ScanInterval: payment.ScanInterval,
		},
	}
}
