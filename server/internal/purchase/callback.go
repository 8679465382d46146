// Provider callbacks. They need PostgreSQL only, so they work while Redis is down.

package purchase

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"ensigo/server/internal/payment"
)

// callbackQueryInterval keeps repeated callbacks for one purchase from using up the provider's rate limit.
const callbackQueryInterval = 5 * time.Second

// HandleCallback settles the purchase that a callback names. It ignores an unknown reference,
// since a provider also reports payouts, and would repeat a callback that got an error.
func (s *Service) HandleCallback(ctx context.Context, callback payment.Callback) error {
	event, err := s.Gateway.VerifyCallback(callback)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), gatewayTimeout)
	defer cancel()

	var purchase Purchase
	err = s.DB.WithContext(ctx).
		Take(&purchase, "reference = ? AND network = ? AND status <> ?", event.Reference, callback.Network, StatusSucceeded).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find purchase %s: %w", event.Reference, err)
	}
	if event.Result != nil {
		return s.applyResult(ctx, purchase.ID, *event.Result)
	}
	return s.queryAfterCallback(ctx, purchase)
}

// queryAfterCallback also schedules a check, which takes over if this query is skipped or fails.
func (s *Service) queryAfterCallback(ctx context.Context, purchase Purchase) error {
	db := s.DB.WithContext(ctx)
	now := db.NowFunc()
	err := db.Model(&Purchase{}).Where("id = ? AND status <> ?", purchase.ID, StatusSucceeded).
		Update("next_check_at", gorm.Expr("least(next_check_at, ?)", now.Add(callbackQueryInterval))).Error
	if err != nil {
		return fmt.Errorf("schedule check of purchase %s: %w", purchase.Reference, err)
	}

	claim := db.Model(&Purchase{}).
		Where("id = ? AND (callback_checked_at IS NULL OR callback_checked_at <= ?)",
			purchase.ID, now.Add(-callbackQueryInterval)).
		Update("callback_checked_at", now)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}
	if _, err := s.CheckPurchase(ctx, purchase); err != nil {
		slog.WarnContext(ctx, "callback left to reconciliation", "error", err)
	}
	return nil
}
