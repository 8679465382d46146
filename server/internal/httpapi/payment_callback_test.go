package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ensigo/server/dev/fake"
	"ensigo/server/internal/adapter/airtel"
	"ensigo/server/internal/adapter/airtel/airteltest"
	"ensigo/server/internal/adapter/mtn"
	"ensigo/server/internal/adapter/mtn/mtntest"
	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/purchase"
)

// startDebitEvent starts a purchase, and returns the event that reports a debit of amountUgx for it.
func (f checkoutFixture) startDebitEvent(amountUgx int64) payment.CallbackEvent {
	var started purchase.Purchase
	require.NoError(f.T, f.DB.Take(&started, "id = ?", f.sendCheckout().ID).Error)
	return payment.CallbackEvent{
		Reference: started.Reference, Result: &payment.Result{Status: payment.StatusSucceeded, AmountUgx: &amountUgx},
	}
}

func (f checkoutFixture) sendSignedCallback(event payment.CallbackEvent) error {
	return f.StandIns.Momo.SendCallback(f.T.Context(), payment.NetworkMTN, event)
}

// useRealAdapters replaces the fake gateway with the production adapters, on local provider servers.
func (f checkoutFixture) useRealAdapters() (*mtntest.Server, *airteltest.Server) {
	mtnServer, airtelServer := mtntest.Start(f.T), airteltest.Start(f.T)
	f.Purchase.Gateway = payment.Router{
		MTN:    mtn.NewGateway(mtnServer.GetOptions(f.URL), f.Clock),
		Airtel: airtel.NewGateway(airtelServer.GetOptions(), f.Clock),
	}
	return mtnServer, airtelServer
}

func TestUnsignedCallbackIsRefused(t *testing.T) {
	f := newCheckoutFixture(t)
	event := f.startDebitEvent(20_000)

	f.NewAnonymousClient().Post("/callbacks/mtn", event).RequireError(http.StatusForbidden, contract.ErrorCodeForbidden)

	require.False(t, f.isCourseInLibrary())
}

func TestCallbackSignedWithAnotherSecretIsRefused(t *testing.T) {
	f := newCheckoutFixture(t)

	err := fake.NewMomoGateway(f.Clock, f.URL).SendCallback(t.Context(), payment.NetworkMTN, f.startDebitEvent(20_000))

	require.ErrorContains(t, err, "403")
	require.False(t, f.isCourseInLibrary())
}

func TestReplayedCallbackCreatesNoSecondEarning(t *testing.T) {
	f := newCheckoutFixture(t)
	event := f.startDebitEvent(20_000)

	for range 2 {
		require.NoError(t, f.sendSignedCallback(event))
	}

	require.EqualValues(t, 15_000, f.instructor.GetEarnings().ShareUgx)
	f.RequireConsistentLedger()
}

func TestConcurrentCallbacksCreateOneEarning(t *testing.T) {
	f := newCheckoutFixture(t)
	event := f.startDebitEvent(20_000)

	var group errgroup.Group
	for range 8 {
		group.Go(func() error { return f.sendSignedCallback(event) })
	}

	require.NoError(t, group.Wait())
	require.EqualValues(t, 15_000, f.instructor.GetEarnings().ShareUgx)
	f.RequireConsistentLedger()
}

func TestCallbackWithTheWrongAmountGrantsNothingAndAlertsStaff(t *testing.T) {
	f := newCheckoutFixture(t)

	require.NoError(t, f.sendSignedCallback(f.startDebitEvent(200)))
	f.RunDueTasks()

	require.False(t, f.isCourseInLibrary())
	require.Contains(t, f.StandIns.Mail.ListMail()[0].Body, "a different amount")
}

func TestCallbackFromTheOtherNetworkGrantsNothing(t *testing.T) {
	f := newCheckoutFixture(t)

	require.NoError(t, f.StandIns.Momo.SendCallback(t.Context(), payment.NetworkAirtel, f.startDebitEvent(20_000)))

	require.False(t, f.isCourseInLibrary())
}

func TestCallbackForAnUnknownReferenceIsAcknowledged(t *testing.T) {
	require.NoError(t, newCheckoutFixture(t).sendSignedCallback(payment.CallbackEvent{Reference: uuid.New()}))
}

func TestMTNCallbackGrantsTheCourseOnlyOnceItsStatusQuerySucceeds(t *testing.T) {
	f := newCheckoutFixture(t)
	mtnServer, _ := f.useRealAdapters()
	f.sendCheckout()

	callbackURL := mtnServer.ListTransactions(mtntest.Collection)[0].CallbackURL
	f.NewAnonymousClient().Post(callbackURL, apitest.Object{"status": "SUCCESSFUL"}).RequireStatus(http.StatusOK)
	require.False(t, f.isCourseInLibrary())

	f.Clock.Advance(payment.MinCheckDelay)
	mtnServer.ApproveCharges(t)
	require.True(t, f.isCourseInLibrary())
}

func TestAirtelCallbackTakesItsResultFromTheEnquiry(t *testing.T) {
	t.Parallel()
	for enquiryStatus, expected := range map[string]bool{"TS": true, "TF": false} {
		t.Run(enquiryStatus, func(t *testing.T) {
			f := newCheckoutFixture(t)
			_, airtelServer := f.useRealAdapters()
			f.request.Network = contract.NetworkAIRTEL
			f.sendCheckout()
			id := airtelServer.CompleteCharges(enquiryStatus, "")[0].ID

			body := apitest.Object{"transaction": apitest.Object{"id": id, "status_code": "TS"}}
			f.NewAnonymousClient().Post("/callbacks/airtel", body).RequireStatus(http.StatusOK)

			require.Equal(t, expected, f.isCourseInLibrary())
		})
	}
}
