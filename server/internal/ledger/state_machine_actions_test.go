// The steps of the state machine.

package ledger_test

import (
	"encoding/json"
	"errors"
	"slices"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ensigo/server/internal/apperror"
	"ensigo/server/internal/ledger/ledgertest"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/payment/paymenttest"
	"ensigo/server/internal/purchase"
)

var (
	faults = rapid.SampledFrom([]paymenttest.Fault{
		paymenttest.FaultNone, paymenttest.FaultNone, paymenttest.FaultNone,
		paymenttest.FaultStaleQuery, paymenttest.FaultStaleQuery, paymenttest.FaultRefusal, paymenttest.FaultUnsent,
		paymenttest.FaultTimeoutAfter, paymenttest.FaultTimeoutBefore, paymenttest.FaultCrashAfter, paymenttest.FaultCrashBefore,
	})
	failures = rapid.SampledFrom([]payment.Failure{"", "", "", payment.FailureLimitReached})
	delays   = rapid.SampledFrom([]time.Duration{3 * time.Minute, 0, 15 * time.Second, 2 * time.Hour})
	// One share is under the payout minimum, one is rounded down, and two of the last exceed the cap.
	pricesUgx = []int64{5_000, 20_001, 500_000}
)

type checkout struct {
	buyer   ledgertest.User
	request purchase.Request
}

type machine struct {
	*ledgertest.Fixture
	// learners and instructors include deleted users, who keep trying to buy and sell.
	learners    []ledgertest.User
	instructors []ledgertest.User
	deleted     []ledgertest.User
	courses     []ledgertest.Course
	checkouts   []checkout
	// callbacks are those that the provider has emitted. Each is delivered any number of times, in any order.
	callbacks []payment.CallbackEvent
}

func newMachine(fixture *ledgertest.Fixture) *machine {
	m := &machine{Fixture: fixture}
	m.Payout.MaxPayoutUgx = 400_000
	for range 2 {
		m.learners = append(m.learners, m.CreateLearner())
		m.addInstructor()
	}
	return m
}

func (m *machine) addInstructor() {
	instructor := m.CreateInstructor()
	m.instructors = append(m.instructors, instructor)
	for _, priceUgx := range pricesUgx {
		m.courses = append(m.courses, m.CreateCourse(instructor, priceUgx))
	}
}

// drawRecent prefers the end of values, because rapid prefers small numbers.
func drawRecent[T any](t *rapid.T, label string, values []T) T {
	if len(values) == 0 {
		t.Skip("no " + label)
	}
	return values[len(values)-1-rapid.IntRange(0, len(values)-1).Draw(t, label)]
}

func drawPending(t *rapid.T, transactions []paymenttest.Transaction) paymenttest.Transaction {
	isFinal := func(transaction paymenttest.Transaction) bool { return transaction.Result.IsFinal() }
	return drawRecent(t, "pending transaction", slices.DeleteFunc(transactions, isFinal))
}

func (m *machine) startPurchase(t *rapid.T) {
	buyer := drawRecent(t, "buyer", m.learners)
	m.checkouts = append(m.checkouts, checkout{buyer, ledgertest.NewRequest(buyer, drawRecent(t, "course", m.courses))})
	m.sendCheckout(t, m.checkouts[len(m.checkouts)-1])
}

// repeatCheckout is a client that lost the response, or a learner who taps Retry.
func (m *machine) repeatCheckout(t *rapid.T) {
	repeated := drawRecent(t, "checkout", m.checkouts)
	if rapid.Bool().Draw(t, "has new key") {
		repeated.request.IdempotencyKey += "-retry"
		m.checkouts = append(m.checkouts, repeated)
		m.Clock.Advance(purchase.ApprovalTimeout)
	}
	m.sendCheckout(t, repeated)
}

func (m *machine) sendCheckout(t *rapid.T, sent checkout) {
	m.Provider.SetNextFault(faults.Draw(t, "fault"))
	m.RunWithFaults(func() error {
		_, err := m.Purchase.CreatePurchase(t.Context(), sent.buyer.Actor, sent.request)
		if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
			return nil
		}
		return err
	})
}

// completeCharge emits a stale signed callback, an unsigned one, and a signed final one.
func (m *machine) completeCharge(t *rapid.T) {
	charge := drawPending(t, m.Provider.ListCharges())
	m.Provider.Complete(charge.Reference, failures.Draw(t, "failure"))
	m.Provider.SetNextFault(paymenttest.FaultNone)
	result, err := m.Provider.GetChargeStatus(t.Context(), charge.Network, charge.Reference)
	require.NoError(t, err)
	for _, signedResult := range []*payment.Result{&charge.Result, nil, &result} {
		m.callbacks = append(m.callbacks, payment.CallbackEvent{Reference: charge.Reference, Result: signedResult})
	}
}

func (m *machine) completeTransfer(t *rapid.T) {
	m.Provider.Complete(drawPending(t, m.Provider.ListPayouts()).Reference, failures.Draw(t, "failure"))
}

func (m *machine) deliverCallback(t *rapid.T) {
	body, err := json.Marshal(drawRecent(t, "callback", m.callbacks))
	require.NoError(t, err)
	m.Provider.SetNextFault(faults.Draw(t, "fault"))
	m.RunWithFaults(func() error {
		return m.Purchase.HandleCallback(t.Context(), payment.Callback{Network: payment.NetworkMTN, Body: body})
	})
}

func (m *machine) runTasks(t *rapid.T) {
	m.Clock.Advance(delays.Draw(t, "delay"))
	m.runScan(t)
}

// runBatch moves to the next Friday or repeats the latest. A provider ends every prompt within
// minutes, so none stays open across the days that are skipped.
func (m *machine) runBatch(t *rapid.T) {
	if rapid.Bool().Draw(t, "is next week") {
		for _, charge := range m.Provider.ListCharges() {
			m.Provider.Complete(charge.Reference, "")
		}
		m.Provider.SetNextFault(paymenttest.FaultNone)
		m.RunTasks(2 * time.Hour)
		m.AdvanceToNextBatch()
	}
	if rapid.Bool().Draw(t, "crashed before completion") {
		require.NoError(t, m.DB.Exec("DELETE FROM payout_batches").Error)
	}
	m.runScan(t)
}

// runScan is one scan of a worker, with a fault drawn for each task that calls the provider.
func (m *machine) runScan(t *rapid.T) {
	m.BeforeTask = func() { m.Provider.SetNextFault(faults.Draw(t, "fault")) }
	m.RunTasks(0)
	m.BeforeTask = nil
}

// replaceAccount adds a learner, or deletes a user and adds a replacement.
func (m *machine) replaceAccount(t *rapid.T) {
	switch rapid.SampledFrom([]string{"add", "add", "add", "learner", "instructor"}).Draw(t, "change") {
	case "learner":
		m.deleteOnce(t, drawRecent(t, "learner", m.learners))
	case "instructor":
		m.deleteOnce(t, drawRecent(t, "instructor", m.instructors))
		m.addInstructor()
	}
	m.learners = append(m.learners, m.CreateLearner())
}

func (m *machine) deleteOnce(t *rapid.T, user ledgertest.User) {
	if slices.Contains(m.deleted, user) {
		t.Skip("the user is already deleted")
	}
	m.DeleteAccount(user)
	m.deleted = append(m.deleted, user)
}
