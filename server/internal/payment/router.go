// The gateway that selects a provider's adapter by network.

package payment

import (
	"context"

	"github.com/google/uuid"
)

// Router is a MomoGateway made of one adapter per network.
type Router struct {
	MTN    MomoGateway
	Airtel MomoGateway
}

// CreateCharge implements MomoGateway.
func (r Router) CreateCharge(ctx context.Context, order Order) (Result, error) {
	return r.selectGateway(order.Network).CreateCharge(ctx, order)
}

// GetChargeStatus implements MomoGateway.
func (r Router) GetChargeStatus(ctx context.Context, network Network, reference uuid.UUID) (Result, error) {
	return r.selectGateway(network).GetChargeStatus(ctx, network, reference)
}

// CreatePayout implements MomoGateway.
func (r Router) CreatePayout(ctx context.Context, order Order) (Result, error) {
	return r.selectGateway(order.Network).CreatePayout(ctx, order)
}

// GetPayoutStatus implements MomoGateway.
func (r Router) GetPayoutStatus(ctx context.Context, network Network, reference uuid.UUID) (Result, error) {
	return r.selectGateway(network).GetPayoutStatus(ctx, network, reference)
}

// VerifyCallback implements MomoGateway.
func (r Router) VerifyCallback(callback Callback) (CallbackEvent, error) {
	return r.selectGateway(callback.Network).VerifyCallback(callback)
}

func (r Router) selectGateway(network Network) MomoGateway {
	if network == NetworkAirtel {
		return r.Airtel
	}
	return r.MTN
}
