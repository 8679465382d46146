// A random sequence of purchases, callbacks, faults, batches and deletions never loses or doubles money.
// docs/payments.md gives the flags for a long run.

package ledger_test

import (
	"flag"
	"log/slog"
	"os"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ensigo/server/internal/database/databasetest"
	"ensigo/server/internal/ledger/ledgertest"
)

// TestMain sets rapid's defaults, which the command line overrides.
func TestMain(m *testing.M) {
	slog.SetDefault(slog.New(slog.DiscardHandler))
	defaults := map[string]string{"rapid.seed": "1", "rapid.checks": "12", "rapid.steps": "100", "rapid.nofailfile": "true"}
	for name, value := range defaults {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	os.Exit(m.Run())
}

func TestRandomOperationsNeverLoseOrDoubleMoney(t *testing.T) {
	t.Parallel()
	clock := clockwork.NewFakeClockAt(ledgertest.StartTime)
	db := databasetest.Open(t, clock)
	var stepCount, chargeCount, transferCount int

	rapid.Check(t, func(t *rapid.T) {
		require.NoError(t, db.Exec("TRUNCATE users, payout_batches, payment_alerts CASCADE").Error)
		clock.Advance(clock.Until(ledgertest.StartTime))
		machine := newMachine(ledgertest.NewOnDatabase(t, db, clock))

		t.Repeat(map[string]func(*rapid.T){
			"start purchase":     machine.startPurchase,
			"repeat checkout":    machine.repeatCheckout,
			"complete charge":    machine.completeCharge,
			"complete transfer":  machine.completeTransfer,
			"deliver callback":   machine.deliverCallback,
			"run tasks":          machine.runTasks,
			"run batch":          machine.runBatch,
			"replace an account": machine.replaceAccount,
			"": func(t *rapid.T) {
				stepCount++
				machine.checkInvariants(t)
			},
		})
		machine.checkReconciledState(t)
		stepCount-- // The invariants are also checked before the first step.
		chargeCount += len(machine.Provider.ListCharges())
		transferCount += len(machine.Provider.ListPayouts())
	})
	t.Logf("%d steps, %d charges, %d transfers", stepCount, chargeCount, transferCount)
}
