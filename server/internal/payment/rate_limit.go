// The limit on status queries, which all API and worker processes share through PostgreSQL.

package payment

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const maxQueryDelay = 2 * time.Second

// ErrQueryLimitReached reports a status query that was skipped. The next check repeats it.
var ErrQueryLimitReached = errors.New("the provider's status query rate limit is reached")

// reserveSlotSQL takes the next free slot, unless it is over max_delay away, and returns the
// seconds until it. It reads the database's clock, which is the only one that all processes share.
const reserveSlotSQL = `
	INSERT INTO provider_query_slots AS slots (network, next_slot_at)
	VALUES (@network, clock_timestamp() + make_interval(secs => @spacing))
	ON CONFLICT (network) DO UPDATE
	SET next_slot_at = greatest(slots.next_slot_at, clock_timestamp()) + make_interval(secs => @spacing)
	WHERE slots.next_slot_at <= clock_timestamp() + make_interval(secs => @max_delay)
	RETURNING extract(epoch FROM next_slot_at - make_interval(secs => @spacing) - clock_timestamp())::float8`

type rateLimitedGateway struct {
	MomoGateway
	db      *gorm.DB
	spacing time.Duration
}

// LimitQueryRate returns gateway with its status queries spaced evenly, at most queriesPerSec per network.
func LimitQueryRate(gateway MomoGateway, db *gorm.DB, queriesPerSec float64) MomoGateway {
	return rateLimitedGateway{MomoGateway: gateway, db: db, spacing: time.Duration(float64(time.Second) / queriesPerSec)}
}

func (g rateLimitedGateway) GetChargeStatus(ctx context.Context, network Network, reference uuid.UUID) (Result, error) {
	if err := g.waitForSlot(ctx, network); err != nil {
		return Result{}, err
	}
	return g.MomoGateway.GetChargeStatus(ctx, network, reference)
}

func (g rateLimitedGateway) GetPayoutStatus(ctx context.Context, network Network, reference uuid.UUID) (Result, error) {
	if err := g.waitForSlot(ctx, network); err != nil {
		return Result{}, err
	}
	return g.MomoGateway.GetPayoutStatus(ctx, network, reference)
}

func (g rateLimitedGateway) waitForSlot(ctx context.Context, network Network) error {
	var delaysSec []float64
	arguments := map[string]any{"network": network, "spacing": g.spacing.Seconds(), "max_delay": maxQueryDelay.Seconds()}
	if err := g.db.WithContext(ctx).Raw(reserveSlotSQL, arguments).Scan(&delaysSec).Error; err != nil {
		return fmt.Errorf("reserve status query slot: %w", err)
	}
	if len(delaysSec) == 0 {
		return ErrQueryLimitReached
	}
	select {
	case <-time.After(time.Duration(delaysSec[0] * float64(time.Second))):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
