package payout_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ensigo/server/internal/ledger/ledgertest"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/payout"
)

type fixture struct {
	*ledgertest.Fixture
	instructor ledgertest.User
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	f := ledgertest.New(t)
	return fixture{f, f.CreateInstructor()}
}

// completeTransfers lets the provider finish, and runs the status queries that apply the outcome.
func (f fixture) completeTransfers(failure payment.Failure) {
	f.Provider.CompleteAll(failure)
	f.RunTasks(30 * time.Minute)
}

func (f fixture) listOrderedAmounts() (amountsUgx []int64) {
	for _, transaction := range f.Provider.ListPayouts() {
		amountsUgx = append(amountsUgx, transaction.AmountUgx)
	}
	return amountsUgx
}

func runScan(ctx context.Context, worker *payout.Service) error {
	var errs []error
	for _, definition := range worker.ListTasks() {
		ids, err := definition.ListDueIDs(ctx)
		errs = append(errs, err)
		for _, id := range ids {
			errs = append(errs, definition.Run(ctx, id))
		}
	}
	return errors.Join(errs...)
}

func TestNextBatchIsFridayAtNineInKampala(t *testing.T) {
	friday := time.Date(2026, time.March, 6, 6, 0, 0, 0, time.UTC)
	for now, expected := range map[time.Time]time.Time{
		ledgertest.StartTime:       friday,
		friday.Add(-time.Second):   friday,
		friday:                     friday.AddDate(0, 0, 7),
		friday.Add(40 * time.Hour): friday.AddDate(0, 0, 7),
	} {
		require.Equal(t, expected, payout.GetNextBatchTime(now).UTC(), now)
	}
}

func TestBalanceMovesFromPendingToQueuedToPaid(t *testing.T) {
	f := newFixture(t)
	f.SellCourse(f.instructor, 20_000)

	f.RunTasks(time.Hour)
	require.Equal(t, payout.Totals{GrossUgx: 20_000, ShareUgx: 15_000, PendingUgx: 15_000}, f.GetTotals(f.instructor))

	f.RunNextBatch()
	require.Equal(t, payout.Totals{GrossUgx: 20_000, ShareUgx: 15_000, QueuedUgx: 15_000}, f.GetTotals(f.instructor))

	f.completeTransfers("")
	require.Equal(t, payout.Totals{GrossUgx: 20_000, ShareUgx: 15_000, PaidUgx: 15_000}, f.GetTotals(f.instructor))
}

func TestOnlyABalanceOfFiveThousandOrMoreIsPaid(t *testing.T) {
	f := newFixture(t)
	f.SellCourse(f.instructor, 6_666)
	f.SellCourse(f.CreateInstructor(), 6_667)

	f.RunNextBatch()

	require.Equal(t, []int64{5_000}, f.listOrderedAmounts())
}

func TestMissedBatchCatchesUpAfterDowntime(t *testing.T) {
	f := newFixture(t)
	f.SellCourse(f.instructor, 20_000)

	f.RunTasks(20 * 24 * time.Hour)

	require.Equal(t, []int64{15_000}, f.listOrderedAmounts())
}

func TestSaleAfterTheBatchWaitsForTheNextWeek(t *testing.T) {
	f := newFixture(t)
	f.SellCourse(f.instructor, 20_000)
	f.RunNextBatch()
	f.Clock.Advance(time.Second)
	f.SellCourse(f.instructor, 40_000)

	f.completeTransfers("")

	require.EqualValues(t, 30_000, f.GetTotals(f.instructor).PendingUgx)
}

func TestBalanceOverTheCapIsPaidOnePayoutAtATime(t *testing.T) {
	f := newFixture(t)
	for range 3 {
		f.SellCourse(f.instructor, 500_000)
	}

	f.RunNextBatch()
	f.RunTasks(time.Hour)
	require.Equal(t, []int64{750_000}, f.listOrderedAmounts())

	f.completeTransfers("")
	f.RunTasks(0)
	require.Equal(t, []int64{750_000, 375_000}, f.listOrderedAmounts())
}

func TestRemainderUnderTheMinimumWaits(t *testing.T) {
	f := newFixture(t)
	f.Payout.MaxPayoutUgx = 750_000
	for _, priceUgx := range []int64{500_000, 500_000, 5_000} {
		f.SellCourse(f.instructor, priceUgx)
		f.Clock.Advance(time.Second)
	}

	f.RunNextBatch()
	f.completeTransfers("")

	require.EqualValues(t, 3_750, f.GetTotals(f.instructor).PendingUgx)
}

func TestFailedPayoutReturnsToPendingUntilTheNextWeek(t *testing.T) {
	f := newFixture(t)
	f.SellCourse(f.instructor, 20_000)
	f.RunNextBatch()

	f.completeTransfers(payment.FailureAccountNotFound)
	require.NoError(t, f.DB.Exec("DELETE FROM payout_batches").Error)
	f.RunTasks(time.Hour)
	require.EqualValues(t, 15_000, f.GetTotals(f.instructor).PendingUgx)

	f.RunNextBatch()
	require.EqualValues(t, 15_000, f.GetTotals(f.instructor).QueuedUgx)
}

func TestConcurrentBatchesOnTwoWorkersPayEachInstructorOnce(t *testing.T) {
	f := newFixture(t)
	const instructorCount = 12
	for range instructorCount {
		f.SellCourse(f.CreateInstructor(), 20_000)
	}
	f.AdvanceToNextBatch()

	var workers errgroup.Group
	for range 2 {
		worker := *f.Payout
		workers.Go(func() error { return runScan(t.Context(), &worker) })
	}
	require.NoError(t, workers.Wait())

	require.Len(t, f.ListTransfers(), instructorCount)
	require.Len(t, f.Provider.ListPayouts(), instructorCount)
	f.RequireConsistentLedger()
}
