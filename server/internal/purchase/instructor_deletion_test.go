package purchase_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/database"
	"ensigo/server/internal/ledger/ledgertest"
)

func (f fixture) countLockWaits() (waitCount int) {
	assert.NoError(f.T, f.DB.Raw(`
		SELECT count(*) FROM pg_stat_activity
		WHERE datname = current_database() AND wait_event_type = 'Lock'`).Scan(&waitCount).Error)
	return waitCount
}

// startBlockedCheckout returns once a checkout has read its offer and not yet stored its purchase.
func (f fixture) startBlockedCheckout(t *testing.T, requests *sync.WaitGroup) (resume func()) {
	tx := f.DB.WithContext(t.Context()).Begin()
	require.NoError(t, database.LockKey(tx, "payer:"+f.buyer.Phone))
	requests.Go(func() {
		_, err := f.Purchase.CreatePurchase(t.Context(), f.buyer.Actor, ledgertest.NewRequest(f.buyer, f.course))
		assert.NoError(t, err)
	})
	require.Eventually(t, func() bool { return f.countLockWaits() == 1 }, time.Minute, 10*time.Millisecond)
	return func() { require.NoError(t, tx.Commit().Error) }
}

func TestInstructorDeletedDuringACheckoutIsPaidForIt(t *testing.T) {
	f := newFixture(t)
	var requests sync.WaitGroup
	var isDeleted atomic.Bool
	resumeCheckout := f.startBlockedCheckout(t, &requests)
	requests.Go(func() {
		f.DeleteAccount(f.instructor)
		isDeleted.Store(true)
	})
	require.Eventually(t, func() bool { return isDeleted.Load() || f.countLockWaits() == 2 }, time.Minute, 10*time.Millisecond)
	resumeCheckout()
	requests.Wait()

	f.Provider.CompleteAll("")
	f.RunTasks(time.Minute)

	require.Len(t, f.Provider.ListPayouts(), 1)
	require.Equal(t, f.instructor.Phone, f.Provider.ListPayouts()[0].Phone)
}
