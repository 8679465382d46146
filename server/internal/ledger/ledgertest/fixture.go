// Package ledgertest wires the purchase, payout and ledger services to a provider that the test controls.
package ledgertest

import (
	"context"
	"errors"
	"slices"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ensigo/server/dev/fake"
	"ensigo/server/internal/database/databasetest"
	"ensigo/server/internal/ledger"
	"ensigo/server/internal/notification"
	"ensigo/server/internal/payment/paymenttest"
	"ensigo/server/internal/payout"
	"ensigo/server/internal/purchase"
)

// StartTime is a Monday, at 09:00 in Kampala.
var StartTime = time.Date(2026, time.March, 2, 6, 0, 0, 0, time.UTC)

// Fixture holds the services under test. Background tasks run only when the test asks.
type Fixture struct {
	T        require.TestingT
	DB       *gorm.DB
	Clock    *clockwork.FakeClock
	Provider *paymenttest.Provider
	Mail     *fake.MailSender
	Purchase *purchase.Service
	Payout   *payout.Service
	Ledger   *ledger.Service
	// BeforeTask, if set, is called before each task of RunTasks.
	BeforeTask func()

	phoneCount int
}

// New returns a fixture with a database of its own.
func New(t testing.TB) *Fixture {
	t.Helper()
	clock := clockwork.NewFakeClockAt(StartTime)
	return NewOnDatabase(t, databasetest.Open(t, clock), clock)
}

// NewOnDatabase returns a fixture for db, which must be empty and read its time from clock.
func NewOnDatabase(t require.TestingT, db *gorm.DB, clock *clockwork.FakeClock) *Fixture {
	f := &Fixture{T: t, DB: db, Clock: clock, Provider: &paymenttest.Provider{}, Mail: &fake.MailSender{}}
	f.Purchase = &purchase.Service{DB: db, Clock: clock, Gateway: f.Provider}
	f.Payout = &payout.Service{DB: db, Clock: clock, Gateway: f.Provider, MaxPayoutUgx: 1_000_000}
	notifications := &notification.Service{DB: db, Clock: clock, Mail: f.Mail, StaffEmail: "staff@ensigo.example"}
	f.Ledger = &ledger.Service{DB: db, Purchase: f.Purchase, Payout: f.Payout, Notification: notifications}
	return f
}

// RunTasks advances the clock by delay, and does what a worker would in one scan.
// Only an injected fault may fail a task.
func (f *Fixture) RunTasks(delay time.Duration) {
	f.Clock.Advance(delay)
	ctx := context.Background()
	for _, definition := range slices.Concat(f.Purchase.ListTasks(), f.Payout.ListTasks(), f.Ledger.ListTasks()) {
		ids, err := definition.ListDueIDs(ctx)
		require.NoError(f.T, err)
		for _, id := range ids {
			if f.BeforeTask != nil {
				f.BeforeTask()
			}
			f.RunWithFaults(func() error { return definition.Run(ctx, id) })
		}
	}
}

// RunWithFaults runs action, and stops the test unless it succeeds or meets an injected fault.
func (f *Fixture) RunWithFaults(action func() error) {
	if err := paymenttest.RecoverCrash(action); !errors.Is(err, paymenttest.ErrInjected) {
		require.NoError(f.T, err)
	}
}

// AdvanceToNextBatch advances the clock to the next Friday at 09:00.
func (f *Fixture) AdvanceToNextBatch() {
	f.Clock.Advance(f.Clock.Until(payout.GetNextBatchTime(f.Clock.Now())))
}

// RunNextBatch advances the clock to the next batch, which queues and sends its payouts.
func (f *Fixture) RunNextBatch() {
	f.AdvanceToNextBatch()
	f.RunTasks(0)
}

// RequireConsistentLedger stops the test if the audit finds a violation.
func (f *Fixture) RequireConsistentLedger() {
	violations, err := ledger.Audit(context.Background(), f.DB)
	require.NoError(f.T, err)
	require.Empty(f.T, violations)
}
