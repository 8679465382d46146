package ledger_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/ledger"
	"ensigo/server/internal/payment"
)

func (f fixture) failRefund() {
	f.PayTwice(f.buyer, f.course)
	f.RunTasks(0)
	f.Provider.CompleteAll(payment.FailureLimitReached)
	f.RunTasks(time.Minute)
}

func TestPurchaseUnresolvedAfterSeventyTwoHoursIsEmailedOnce(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.buyer, f.course)

	f.RunTasks(payment.ResolutionTimeout - time.Second)
	require.Empty(t, f.Mail.ListMail())

	f.RunTasks(time.Second)
	f.RunTasks(time.Hour)
	require.Len(t, f.Mail.ListMail(), 1)
	require.Contains(t, f.Mail.ListMail()[0].Body, started.Reference.String()+" MTN purchase of UGX 20000 is unresolved")
}

func TestPayoutUnresolvedAfterSeventyTwoHoursIsEmailed(t *testing.T) {
	f := newFixture(t)
	f.SellCourse(f.instructor, 20_000)
	f.RunNextBatch()

	f.RunTasks(payment.ResolutionTimeout)

	require.Contains(t, f.Mail.ListMail()[0].Body, "AIRTEL payout of UGX 15000 is unresolved")
}

func TestFailedRefundIsEmailedWithoutThePhoneNumber(t *testing.T) {
	f := newFixture(t)

	f.failRefund()

	actual := f.Mail.ListMail()[0].Body
	require.Contains(t, actual, "refund of UGX 20000 failed")
	require.NotContains(t, actual, f.buyer.Phone[4:])
}

func TestAlertSurvivesAMailOutage(t *testing.T) {
	f := newFixture(t)
	f.StartPurchase(f.buyer, f.course)
	f.Clock.Advance(payment.ResolutionTimeout)
	f.Mail.SetError(errors.New("SMTP is down"))
	require.Error(t, f.Ledger.SendAlerts(t.Context()))

	f.Mail.SetError(nil)
	require.NoError(t, f.Ledger.SendAlerts(t.Context()))

	require.Len(t, f.Mail.ListMail(), 1)
}

func TestCountsShowOverduePurchasesAndRetriedRefunds(t *testing.T) {
	f := newFixture(t)
	f.failRefund()
	f.StartPurchase(f.CreateLearner(), f.course)
	f.Clock.Advance(payment.ResolutionTimeout)
	f.StartPurchase(f.CreateLearner(), f.course)

	actual, err := ledger.CountStates(t.Context(), f.DB)

	require.NoError(t, err)
	require.Subset(t, actual, []ledger.StateCount{
		{Kind: "purchase", State: "unresolved", Count: 2},
		{Kind: "purchase", State: "overdue", Count: 1},
		{Kind: "refund", State: "retrying", Count: 1},
		{Kind: "payout", State: "unresolved", Count: 0},
	})
}
