package purchase_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/payment"
	"ensigo/server/internal/purchase"
)

func TestDeletionErasesThePayerNumberOfAFinalPurchase(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.buyer, f.course)
	f.PayPurchase(started)

	f.DeleteAccount(f.buyer)

	require.Nil(t, f.GetPurchase(started.ID).PayerPhone)
	f.RequireConsistentLedger()
}

func TestPayerNumberOfAnExpiredPurchaseIsKeptUntilItIsFinal(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.buyer, f.course)
	f.RunTasks(purchase.ApprovalTimeout)

	f.DeleteAccount(f.buyer)
	require.NotNil(t, f.GetPurchase(started.ID).PayerPhone)

	f.Provider.CompleteAll(payment.FailureApprovalTimeout)
	f.RunTasks(time.Hour)
	require.Nil(t, f.GetPurchase(started.ID).PayerPhone)
}

func TestPurchaseThatSucceedsAfterDeletionIsRefunded(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.buyer, f.course)
	f.DeleteAccount(f.buyer)

	f.PayPurchase(started)
	f.RunTasks(0)

	refund := f.Provider.ListPayouts()[0]
	require.Equal(t, f.buyer.Phone, refund.Phone)
	require.EqualValues(t, 20_000, refund.AmountUgx)
	require.Zero(t, f.GetTotals(f.instructor))
}

func TestRefundNumberOfADeletedUserIsErasedOnceTheRefundIsSent(t *testing.T) {
	f := newFixture(t)
	f.PayTwice(f.buyer, f.course)
	f.DeleteAccount(f.buyer)
	f.RunTasks(0)

	f.Provider.CompleteAll("")
	f.RunTasks(time.Minute)

	require.Nil(t, f.ListTransfers()[0].MomoNumber)
}

func TestRefundWhoseNumberWasErasedAlertsStaff(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.buyer, f.course)
	require.NoError(t, f.settlePurchase(started, payment.NewFailedResult(payment.FailureDeclined)))
	f.DeleteAccount(f.buyer)

	require.NoError(t, f.settlePurchase(started, success))
	f.RunTasks(0)

	require.Empty(t, f.Provider.ListPayouts())
	require.Equal(t, []payment.AlertKind{payment.AlertMissingDestination}, f.ListAlertKinds())
}
