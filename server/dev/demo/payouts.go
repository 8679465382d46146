// The weekly payouts of the demo sales. The latest sales stay pending.

package demo

import (
	"context"

	"github.com/google/uuid"

	"ensigo/server/internal/payout"
)

func sendPayouts(ctx context.Context, h *history) error {
	for weeksAgo := 3; weeksAgo > 0; weeksAgo-- {
		batchTime := payout.GetNextBatchTime(h.now).AddDate(0, 0, -7*(weeksAgo+1))
		h.setAge(h.now.Sub(batchTime))
		if err := h.Payout.RunBatch(ctx); err != nil {
			return err
		}
		var transferIDs []uuid.UUID
		if err := h.DB.Model(&payout.Transfer{}).Where("batch_at = ?", batchTime).Pluck("id", &transferIDs).Error; err != nil {
			return err
		}
		for _, id := range transferIDs {
			if err := h.Payout.ProcessTransfer(ctx, id); err != nil {
				return err
			}
		}
	}
	return nil
}
