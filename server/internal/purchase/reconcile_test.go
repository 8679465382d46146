package purchase_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/payment"
	"ensigo/server/internal/payment/paymenttest"
	"ensigo/server/internal/purchase"
)

func TestChargeThatTimedOutAfterTheDebitIsFoundWithinThirtySeconds(t *testing.T) {
	f := newFixture(t)
	f.Provider.SetNextFault(paymenttest.FaultTimeoutAfter)
	started := f.StartPurchase(f.buyer, f.course)
	require.Equal(t, purchase.StatusInitiated, started.Status)
	f.Provider.CompleteAll("")

	f.RunTasks(30*time.Second - payment.ScanInterval)

	require.Equal(t, purchase.StatusSucceeded, f.GetPurchase(started.ID).Status)
}

func TestChargeThatTheProviderNeverReceivedIsNotResent(t *testing.T) {
	f := newFixture(t)
	f.Provider.SetNextFault(paymenttest.FaultTimeoutBefore)
	started := f.StartPurchase(f.buyer, f.course)

	f.RunTasks(purchase.ApprovalTimeout)

	require.Empty(t, f.Provider.ListCharges())
	require.Equal(t, purchase.StatusExpired, f.GetPurchase(started.ID).Status)
}

func TestInitiatedPurchaseExpiresWithoutAWorker(t *testing.T) {
	f := newFixture(t)
	f.Provider.SetNextFault(paymenttest.FaultTimeoutBefore)
	started := f.StartPurchase(f.buyer, f.course)
	f.Clock.Advance(purchase.ApprovalTimeout)

	actual, err := f.Purchase.GetReceipt(t.Context(), f.buyer.Actor, started.ID)

	require.NoError(t, err)
	require.Equal(t, purchase.StatusExpired, actual.Status)
}

func TestUnreachableProviderFailsThePurchaseAtOnce(t *testing.T) {
	f := newFixture(t)
	f.Provider.SetNextFault(paymenttest.FaultUnsent)

	actual := f.StartPurchase(f.buyer, f.course)

	require.Equal(t, purchase.StatusFailed, actual.Status)
	require.Equal(t, payment.FailureProviderUnavailable, *actual.Failure)
}

func TestChecksBackOffWithTheAgeOfThePurchase(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.buyer, f.course)

	for _, step := range []struct{ age, expectedDelay time.Duration }{
		{10 * time.Second, 10 * time.Second}, {4 * time.Minute, time.Minute}, {48 * time.Hour, 2 * time.Hour},
	} {
		f.RunTasks(f.Clock.Until(started.CreatedAt.Add(step.age)))
		require.Equal(t, step.expectedDelay, f.Clock.Until(*f.GetPurchase(started.ID).NextCheckAt))
	}
}

func TestChecksEndAfterSeventyTwoHours(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.buyer, f.course)

	f.RunTasks(payment.ResolutionTimeout)

	require.Nil(t, f.GetPurchase(started.ID).NextCheckAt)
}

func TestExpiredPurchaseStaysExpiredWhenTheProviderConfirmsItsFailure(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.buyer, f.course)
	f.Provider.CompleteAll(payment.FailureApprovalTimeout)

	f.RunTasks(5 * time.Minute)

	actual := f.GetPurchase(started.ID)
	require.Equal(t, purchase.StatusExpired, actual.Status)
	require.NotNil(t, actual.SettledAt)
}
