package payout_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/payment"
)

func (f fixture) countStoredNumbers(t *testing.T) (rowCount int) {
	require.NoError(t, f.DB.Raw(`
		SELECT count(*) FROM (SELECT momo_number FROM transfers UNION ALL SELECT momo_number FROM closed_accounts) AS numbers
		WHERE momo_number = ?`, f.instructor.Phone).Scan(&rowCount).Error)
	return rowCount
}

func TestDeletedInstructorIsPaidABalanceUnderTheMinimum(t *testing.T) {
	f := newFixture(t)
	f.SellCourse(f.instructor, 5_000)

	f.DeleteAccount(f.instructor)
	f.RunTasks(0)

	require.Equal(t, []int64{3_750}, f.listOrderedAmounts())
	require.Equal(t, f.instructor.Phone, f.Provider.ListPayouts()[0].Phone)
}

func TestPayoutNumberIsErasedOnceTheFinalPayoutIsSent(t *testing.T) {
	f := newFixture(t)
	f.SellCourse(f.instructor, 20_000)
	f.DeleteAccount(f.instructor)
	f.RunTasks(0)

	f.completeTransfers("")

	require.Zero(t, f.countStoredNumbers(t))
}

func TestPayoutNumberIsErasedAtOnceWhenNothingIsOwed(t *testing.T) {
	f := newFixture(t)
	f.SellCourse(f.instructor, 20_000)
	f.RunNextBatch()
	f.completeTransfers("")

	f.DeleteAccount(f.instructor)

	require.Zero(t, f.countStoredNumbers(t))
}

func TestSaleThatCompletesAfterTheInstructorIsDeletedIsPaidOut(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.CreateLearner(), f.CreateCourse(f.instructor, 20_000))
	f.DeleteAccount(f.instructor)
	f.RunTasks(time.Minute)

	f.PayPurchase(started)
	f.RunTasks(time.Minute)

	require.Equal(t, []int64{15_000}, f.listOrderedAmounts())
}

func TestFailedFinalPayoutIsRetriedAndReportedToStaff(t *testing.T) {
	f := newFixture(t)
	f.SellCourse(f.instructor, 20_000)
	f.DeleteAccount(f.instructor)
	f.RunTasks(0)

	f.completeTransfers(payment.FailureLimitReached)
	f.RunTasks(time.Hour)

	require.Equal(t, []int64{15_000, 15_000}, f.listOrderedAmounts())
	require.Equal(t, []payment.AlertKind{payment.AlertTransferFailed}, f.ListAlertKinds())
}
