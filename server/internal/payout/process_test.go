package payout_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/payment"
	"ensigo/server/internal/payment/paymenttest"
	"ensigo/server/internal/payout"
)

// startPayout runs a batch and injects fault into its one payout.
func (f fixture) startPayout(fault paymenttest.Fault) payout.Transfer {
	f.SellCourse(f.instructor, 20_000)
	f.Provider.SetNextFault(fault)
	f.RunNextBatch()
	return f.ListTransfers()[0]
}

func TestPayoutThatReachedTheProviderIsNotSentAgain(t *testing.T) {
	t.Parallel()
	for _, fault := range []paymenttest.Fault{paymenttest.FaultTimeoutAfter, paymenttest.FaultCrashAfter} {
		t.Run(string(fault), func(t *testing.T) {
			f := newFixture(t)
			f.startPayout(fault)

			f.RunTasks(time.Hour)
			f.completeTransfers("")

			require.Len(t, f.Provider.ListPayouts(), 1)
			require.EqualValues(t, 15_000, f.GetTotals(f.instructor).PaidUgx)
		})
	}
}

func TestPayoutThatIsNotFoundIsResentWithTheSameReference(t *testing.T) {
	f := newFixture(t)
	transfer := f.startPayout(paymenttest.FaultCrashBefore)

	f.RunTasks(payout.ResendDelay)

	require.Equal(t, transfer.Reference, f.Provider.ListPayouts()[0].Reference)
}

func TestPayoutIsNotResentWhileItsAttemptMayBeInFlight(t *testing.T) {
	f := newFixture(t)
	f.startPayout(paymenttest.FaultTimeoutBefore)

	f.RunTasks(payout.ResendDelay - time.Second)

	require.Empty(t, f.Provider.ListPayouts())
}

// deadlineGateway records the deadline of the latest CreatePayout call.
type deadlineGateway struct {
	*paymenttest.Provider
	deadline time.Time
}

func (g *deadlineGateway) CreatePayout(ctx context.Context, order payment.Order) (payment.Result, error) {
	g.deadline, _ = ctx.Deadline()
	return g.Provider.CreatePayout(ctx, order)
}

func TestAttemptCannotStayInFlightPastTheResendDelay(t *testing.T) {
	f := newFixture(t)
	gateway := &deadlineGateway{Provider: f.Provider}
	f.Payout.Gateway = gateway

	f.startPayout(paymenttest.FaultNone)

	require.NotZero(t, gateway.deadline)
	require.Less(t, time.Until(gateway.deadline), payout.ResendDelay)
}

func TestRefusalOfTheFirstAttemptFailsThePayout(t *testing.T) {
	actual := newFixture(t).startPayout(paymenttest.FaultRefusal)

	require.Equal(t, payout.StatusFailed, actual.Status)
	require.Equal(t, payment.FailureAccountRestricted, *actual.Failure)
}

func TestRefusalAfterAnAmbiguousAttemptLeavesThePayoutQueued(t *testing.T) {
	f := newFixture(t)
	f.startPayout(paymenttest.FaultTimeoutAfter)
	f.Provider.SetNextFault(paymenttest.FaultStaleQuery)

	f.RunTasks(payout.ResendDelay)

	require.Equal(t, payout.StatusQueued, f.ListTransfers()[0].Status)
}

func TestRefusalAfterAnUnsentAttemptFailsThePayout(t *testing.T) {
	f := newFixture(t)
	f.startPayout(paymenttest.FaultUnsent)
	f.Provider.SetNextFault(paymenttest.FaultRefusal)

	f.RunTasks(payout.ResendDelay)

	require.Equal(t, payout.StatusFailed, f.ListTransfers()[0].Status)
}

func TestPayoutKeepsItsDestinationWhenTheNumberChanges(t *testing.T) {
	f := newFixture(t)
	f.startPayout(paymenttest.FaultCrashBefore)
	require.NoError(t, f.DB.Exec("UPDATE instructor_applications SET momo_number = '+256700999999'").Error)

	f.RunTasks(payout.ResendDelay)

	require.Equal(t, f.instructor.Phone, f.Provider.ListPayouts()[0].Phone)
}

func TestPayoutConfirmedWithAnotherAmountAlertsStaff(t *testing.T) {
	f := newFixture(t)
	transfer := f.startPayout(paymenttest.FaultNone)
	result := payment.Result{Status: payment.StatusSucceeded, AmountUgx: new(int64(1))}

	require.NoError(t, f.Payout.SettleTransfer(f.DB, transfer.ID, result))

	require.Equal(t, payout.StatusQueued, f.ListTransfers()[0].Status)
	require.Equal(t, []payment.AlertKind{payment.AlertAmountMismatch}, f.ListAlertKinds())
}

func TestPayoutThatFailsOnTheMerchantSideAlertsStaff(t *testing.T) {
	f := newFixture(t)
	f.startPayout(paymenttest.FaultNone)

	f.completeTransfers(payment.FailureProviderUnavailable)

	require.Equal(t, []payment.AlertKind{payment.AlertTransferFailed}, f.ListAlertKinds())
}

func TestFailedRefundIsRetriedWithANewReference(t *testing.T) {
	f := newFixture(t)
	f.PayTwice(f.CreateLearner(), f.CreateCourse(f.instructor, 20_000))
	f.RunTasks(0)

	f.completeTransfers(payment.FailureLimitReached)
	f.RunTasks(time.Hour)

	refunds := f.Provider.ListPayouts()
	require.Len(t, refunds, 2)
	require.NotEqual(t, refunds[0].Reference, refunds[1].Reference)
}

func TestRefundToAnInstructorIsNotInTheirTotals(t *testing.T) {
	f := newFixture(t)
	f.PayTwice(f.instructor, f.CreateCourse(f.CreateInstructor(), 20_000))
	f.RunTasks(0)

	f.completeTransfers("")

	require.Equal(t, payout.StatusSent, f.ListTransfers()[0].Status)
	require.Zero(t, f.GetTotals(f.instructor))
}
