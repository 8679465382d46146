package purchase_test

import (
	"context"
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/payment"
	"ensigo/server/internal/payment/paymenttest"
	"ensigo/server/internal/purchase"
)

func (f fixture) sendUnsignedCallback(t *testing.T, order payment.Order) {
	body, err := json.Marshal(payment.CallbackEvent{Reference: order.Reference})
	require.NoError(t, err)
	require.NoError(t, f.Purchase.HandleCallback(t.Context(), payment.Callback{Network: order.Network, Body: body}))
}

// earlyGateway reports a debit before CreateCharge returns.
type earlyGateway struct {
	*paymenttest.Provider
	sendCallback func(payment.Order)
}

func (g earlyGateway) CreateCharge(ctx context.Context, order payment.Order) (payment.Result, error) {
	result, err := g.Provider.CreateCharge(ctx, order)
	g.Complete(order.Reference, "")
	g.sendCallback(order)
	return result, err
}

func TestCallbackThatArrivesBeforeTheChargeReturnsIsKept(t *testing.T) {
	f := newFixture(t)
	f.Purchase.Gateway = earlyGateway{f.Provider, func(order payment.Order) { f.sendUnsignedCallback(t, order) }}

	actual := f.StartPurchase(f.buyer, f.course)

	require.Equal(t, purchase.StatusSucceeded, actual.Status)
	f.RequireConsistentLedger()
}

func TestUnsignedCallbackForAnUnpaidChargeGrantsNothing(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.buyer, f.course)

	f.sendUnsignedCallback(t, f.Provider.ListCharges()[0].Order)

	require.Equal(t, purchase.StatusPending, f.GetPurchase(started.ID).Status)
}

func TestRepeatedCallbackWaitsFiveSecondsForItsQuery(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.buyer, f.course)
	order := f.Provider.ListCharges()[0].Order
	f.sendUnsignedCallback(t, order)
	f.Provider.CompleteAll("")

	f.sendUnsignedCallback(t, order)
	require.Equal(t, purchase.StatusPending, f.GetPurchase(started.ID).Status)

	f.RunTasks(5 * time.Second)
	require.Equal(t, purchase.StatusSucceeded, f.GetPurchase(started.ID).Status)
}

func TestCallbackWhoseQueryFailsRestartsChecksThatHadEnded(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.buyer, f.course)
	f.RunTasks(payment.ResolutionTimeout)
	f.Provider.CompleteAll("")
	f.Provider.SetNextFault(paymenttest.FaultTimeoutBefore)

	f.sendUnsignedCallback(t, f.Provider.ListCharges()[0].Order)
	f.RunTasks(5 * time.Second)

	require.Equal(t, purchase.StatusSucceeded, f.GetPurchase(started.ID).Status)
}
