package payout_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/payment/paymenttest"
)

func TestNoTransferIsSentUntilThePauseEnds(t *testing.T) {
	f := newFixture(t)
	f.Payout.IsPaused = true
	f.PayTwice(f.CreateLearner(), f.CreateCourse(f.instructor, 20_000))

	f.RunNextBatch()
	require.Empty(t, f.Provider.ListPayouts())

	f.Payout.IsPaused = false
	f.RunTasks(2 * time.Hour)
	require.ElementsMatch(t, []int64{20_000, 15_000}, f.listOrderedAmounts())
}

func TestPausedWorkerSettlesAPayoutWhoseAttemptARestoreLost(t *testing.T) {
	f := newFixture(t)
	f.startPayout(paymenttest.FaultNone)
	require.NoError(t, f.DB.Exec("DELETE FROM transfer_attempts").Error)
	f.Payout.IsPaused = true

	f.completeTransfers("")

	require.EqualValues(t, 15_000, f.GetTotals(f.instructor).PaidUgx)
}
