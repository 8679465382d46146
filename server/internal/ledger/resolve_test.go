package ledger_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/ledger"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/payout"
)

func (f fixture) resolvePayment(t *testing.T, reference uuid.UUID, outcome payment.Status) error {
	_, err := f.Ledger.ResolvePayment(t.Context(), ledger.Resolution{
		Reference: reference, Outcome: outcome, Operator: "grace", Note: "Statement line 7",
	})
	return err
}

func (f fixture) startPayout() uuid.UUID {
	f.SellCourse(f.instructor, 20_000)
	f.RunNextBatch()
	return f.ListTransfers()[0].Reference
}

func TestRecheckSettlesAPurchaseAfterItsChecksHaveEnded(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.buyer, f.course)
	f.RunTasks(payment.ResolutionTimeout)
	f.Provider.CompleteAll("")

	actual, err := f.Ledger.RecheckPayment(t.Context(), "grace", started.Reference)

	require.NoError(t, err)
	require.Equal(t, "succeeded", actual.Status)
}

func TestRecheckSettlesAPayout(t *testing.T) {
	f := newFixture(t)
	reference := f.startPayout()
	f.Provider.CompleteAll("")

	actual, err := f.Ledger.RecheckPayment(t.Context(), "grace", reference)

	require.NoError(t, err)
	require.Equal(t, "sent", actual.Status)
}

func TestPurchaseResolvedAsSucceededIsASale(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.resolvePayment(t, f.StartPurchase(f.buyer, f.course).Reference, payment.StatusSucceeded))

	require.EqualValues(t, 15_000, f.GetTotals(f.instructor).PendingUgx)
	f.RequireConsistentLedger()
}

func TestResolutionErasesTheNumberOfADeletedPayer(t *testing.T) {
	f := newFixture(t)
	started := f.StartPurchase(f.buyer, f.course)
	f.DeleteAccount(f.buyer)

	require.NoError(t, f.resolvePayment(t, started.Reference, payment.StatusFailed))

	require.Nil(t, f.GetPurchase(started.ID).PayerPhone)
}

func TestPayoutResolvedAsFailedReturnsToPending(t *testing.T) {
	f := newFixture(t)
	reference := f.startPayout()
	f.Clock.Advance(payout.ResendDelay)

	require.NoError(t, f.resolvePayment(t, reference, payment.StatusFailed))

	require.EqualValues(t, 15_000, f.GetTotals(f.instructor).PendingUgx)
}

func TestPausedPayoutResolvedAsSucceededIsNeverSent(t *testing.T) {
	f := newFixture(t)
	f.Payout.IsPaused = true
	require.NoError(t, f.resolvePayment(t, f.startPayout(), payment.StatusSucceeded))

	f.Payout.IsPaused = false
	f.RunNextBatch()

	require.Empty(t, f.Provider.ListPayouts())
}

func TestListingShowsWhoResolvedAPaymentAndWhy(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.resolvePayment(t, f.StartPurchase(f.buyer, f.course).Reference, payment.StatusFailed))

	var actual strings.Builder
	require.NoError(t, ledger.WriteTable(&actual, f.listPayments(t, ledger.Filter{Phone: f.buyer.Phone})...))

	require.Contains(t, actual.String(), `resolve_failed by "grace" at 2026-03-02T06:00:00Z, note "Statement line 7"`)
}

func TestResolutionThatContradictsTheProviderIsRefused(t *testing.T) {
	f := newFixture(t)
	reference := f.startPayout()
	f.Provider.CompleteAll("")

	require.ErrorIs(t, f.resolvePayment(t, reference, payment.StatusFailed), ledger.ErrOppositeOutcome)
}

func TestResolutionOfATransferInFlightIsRefused(t *testing.T) {
	f := newFixture(t)

	require.ErrorIs(t, f.resolvePayment(t, f.startPayout(), payment.StatusFailed), ledger.ErrAttemptInFlight)
}

func TestResolutionOfAFinalPaymentIsRefused(t *testing.T) {
	f := newFixture(t)
	reference := f.SellCourse(f.instructor, 5_000).Reference

	require.ErrorIs(t, f.resolvePayment(t, reference, payment.StatusSucceeded), ledger.ErrAlreadyResolved)
}

func TestIncompleteResolutionIsRefused(t *testing.T) {
	f := newFixture(t)
	reference := f.StartPurchase(f.buyer, f.course).Reference
	for expected, resolution := range map[error]ledger.Resolution{
		ledger.ErrInvalidOutcome:   {Reference: reference, Outcome: "sent", Operator: "grace", Note: "Statement"},
		ledger.ErrOperatorRequired: {Reference: reference, Outcome: payment.StatusFailed, Operator: " ", Note: "Statement"},
		ledger.ErrNoteRequired:     {Reference: reference, Outcome: payment.StatusFailed, Operator: "grace"},
	} {
		_, err := f.Ledger.ResolvePayment(t.Context(), resolution)
		require.ErrorIs(t, err, expected)
	}
}
