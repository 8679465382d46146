package purchase_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"ensigo/server/internal/payment"
	"ensigo/server/internal/purchase"
)

var success = payment.Result{Status: payment.StatusSucceeded}

func (f fixture) settlePurchase(started purchase.Purchase, result payment.Result) error {
	return f.DB.Transaction(func(tx *gorm.DB) error { return purchase.SettlePurchase(tx, started.ID, result) })
}

func TestSucceededPurchaseIsNeverDowngraded(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.buyer, f.course)
	f.PayPurchase(started)

	require.NoError(t, f.settlePurchase(started, payment.NewFailedResult(payment.FailureDeclined)))

	require.Equal(t, purchase.StatusSucceeded, f.GetPurchase(started.ID).Status)
}

func TestDebitReportedAfterAFailureIsHonoured(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.buyer, f.course)
	require.NoError(t, f.settlePurchase(started, payment.NewFailedResult(payment.FailureDeclined)))

	require.NoError(t, f.settlePurchase(started, success))

	require.EqualValues(t, 15_000, f.GetTotals(f.instructor).PendingUgx)
}

func TestTwoPaymentsSettledConcurrentlyAreOneSaleAndOneRefund(t *testing.T) {
	f := newFixture(t)
	expired := f.StartPurchase(f.buyer, f.course)
	f.Clock.Advance(purchase.ApprovalTimeout)
	retry := f.StartPurchase(f.buyer, f.course)

	var group errgroup.Group
	for range 4 {
		group.Go(func() error { return f.settlePurchase(expired, success) })
		group.Go(func() error { return f.settlePurchase(retry, success) })
	}

	require.NoError(t, group.Wait())
	require.EqualValues(t, 20_000, f.GetTotals(f.instructor).GrossUgx)
	require.Len(t, f.ListTransfers(), 1)
	f.RequireConsistentLedger()
}

func TestShareIsRoundedDown(t *testing.T) {
	f := newFixture(t)

	f.SellCourse(f.instructor, 5_001)

	require.EqualValues(t, 3_750, f.GetTotals(f.instructor).ShareUgx)
}
