// What must hold after each step of the state machine, and after its final reconciliation.

package ledger_test

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ensigo/server/internal/payment"
	"ensigo/server/internal/payment/paymenttest"
	"ensigo/server/internal/payout"
	"ensigo/server/internal/purchase"
)

// checkInvariants relies on the audit for one entitlement and earning per user and course, and for
// share = paid + queued + pending. It adds the comparison with the provider's records.
func (m *machine) checkInvariants(t *rapid.T) {
	m.RequireConsistentLedger()

	references := map[uuid.UUID]bool{}
	for _, transaction := range append(m.Provider.ListCharges(), m.Provider.ListPayouts()...) {
		require.False(t, references[transaction.Reference], "reference %s was executed twice", transaction.Reference)
		references[transaction.Reference] = true
	}

	require.Subset(t, listSucceeded(m.Provider.ListCharges()), m.listSucceededPurchases(t), "a purchase succeeded with no debit")

	sentReferences := listSucceeded(m.Provider.ListPayouts())
	for _, transfer := range m.ListTransfers() {
		isSent := slices.Contains(sentReferences, transfer.Reference)
		require.False(t, transfer.Status == payout.StatusSent && !isSent, "%s is sent, but no money moved", transfer.Reference)
		require.False(
			t,
			transfer.Status == payout.StatusFailed && isSent,
			"%s is failed, but its money moved",
			transfer.Reference,
		)
	}
}

// checkReconciledState ends the faults, lets the provider and the worker finish, and counts every wallet.
func (m *machine) checkReconciledState(t *rapid.T) {
	m.Provider.SetNextFault(paymenttest.FaultNone)
	isQueued := func(transfer payout.Transfer) bool { return transfer.Status == payout.StatusQueued }
	for roundCount := 0; roundCount < 2 || slices.ContainsFunc(m.ListTransfers(), isQueued); roundCount++ {
		require.Less(t, roundCount, 100, "a transfer never became final")
		m.Provider.CompleteAll("")
		m.RunTasks(7 * 24 * time.Hour)
	}
	m.checkInvariants(t)

	// The audit has shown that each succeeded purchase is exactly one sale or one refund.
	require.ElementsMatch(t, listSucceeded(m.Provider.ListCharges()), m.listSucceededPurchases(t))

	debitsUgx, creditsUgx := sumByPhone(m.Provider.ListCharges()), sumByPhone(m.Provider.ListPayouts())
	for _, learner := range m.learners {
		var expectedUgx int64
		require.NoError(t, m.DB.Raw(`
			SELECT coalesce(sum(gross_ugx), 0) FROM earnings JOIN purchases ON purchases.id = purchase_id WHERE user_id = ?`,
			learner.UserID).Scan(&expectedUgx).Error)
		require.Equal(t, expectedUgx, debitsUgx[learner.Phone]-creditsUgx[learner.Phone], "net payment of a learner")
	}
	for _, instructor := range m.instructors {
		totals := m.GetTotals(instructor)
		require.Equal(t, totals.ShareUgx-totals.PendingUgx, creditsUgx[instructor.Phone], "amount that an instructor received")
		require.Less(t, totals.PendingUgx, int64(payout.MinPayoutUgx))
		require.False(t, slices.Contains(m.deleted, instructor) && totals.PendingUgx > 0, "a deleted instructor has a balance")
	}
}

func (m *machine) listSucceededPurchases(t *rapid.T) (references []uuid.UUID) {
	err := m.DB.Model(&purchase.Purchase{}).Where("status = ?", purchase.StatusSucceeded).Pluck("reference", &references).Error
	require.NoError(t, err)
	return references
}

func listSucceeded(transactions []paymenttest.Transaction) (references []uuid.UUID) {
	for _, transaction := range transactions {
		if transaction.Result.Status == payment.StatusSucceeded {
			references = append(references, transaction.Reference)
		}
	}
	return references
}

func sumByPhone(transactions []paymenttest.Transaction) map[string]int64 {
	sumsUgx := map[string]int64{}
	for _, transaction := range transactions {
		if transaction.Result.Status == payment.StatusSucceeded {
			sumsUgx[transaction.Phone] += transaction.AmountUgx
		}
	}
	return sumsUgx
}
