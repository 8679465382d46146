package payment_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/database/databasetest"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/payment/paymenttest"
)

const oneQueryPerHour = 1.0 / 3600

// newWorkerGateways returns the gateways of two processes, after the first has used MTN's only slot.
func newWorkerGateways(t *testing.T) (first, second payment.MomoGateway) {
	t.Parallel()
	db, provider := databasetest.Open(t, clockwork.NewRealClock()), &paymenttest.Provider{}
	first, second = payment.LimitQueryRate(provider, db, oneQueryPerHour), payment.LimitQueryRate(provider, db, oneQueryPerHour)
	_, err := first.GetChargeStatus(t.Context(), payment.NetworkMTN, uuid.New())
	require.NoError(t, err)
	return first, second
}

func TestQueryLimitIsSharedByWorkersAndByChargesAndPayouts(t *testing.T) {
	_, second := newWorkerGateways(t)

	_, err := second.GetPayoutStatus(t.Context(), payment.NetworkMTN, uuid.New())

	require.ErrorIs(t, err, payment.ErrQueryLimitReached)
}

func TestEachNetworkHasItsOwnQueryLimit(t *testing.T) {
	first, _ := newWorkerGateways(t)

	_, err := first.GetChargeStatus(t.Context(), payment.NetworkAirtel, uuid.New())

	require.NoError(t, err)
}

func TestQueryLimitDoesNotApplyToACharge(t *testing.T) {
	first, _ := newWorkerGateways(t)

	_, err := first.CreateCharge(t.Context(), payment.Order{Network: payment.NetworkMTN, Reference: uuid.New()})

	require.NoError(t, err)
}
