package mtn_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/momohttp/providertest"
	"ensigo/server/internal/adapter/mtn"
	"ensigo/server/internal/adapter/mtn/mtntest"
	"ensigo/server/internal/payment"
)

const publicURL = "https://api.ensigo.test"

type fixture struct {
	server  *mtntest.Server
	clock   *clockwork.FakeClock
	gateway *mtn.Gateway
	order   payment.Order
}

func newFixture(t *testing.T, overrides ...func(*mtn.Options)) fixture {
	t.Parallel()
	server, clock := mtntest.Start(t), clockwork.NewFakeClock()
	options := server.GetOptions(publicURL)
	for _, override := range overrides {
		override(&options)
	}
	return fixture{server, clock, mtn.NewGateway(options, clock), providertest.NewOrder(payment.NetworkMTN)}
}

func (f fixture) createCharge(t *testing.T) payment.Result {
	result, err := f.gateway.CreateCharge(t.Context(), f.order)
	require.NoError(t, err)
	return result
}

func (f fixture) getChargeStatus(t *testing.T) payment.Result {
	result, err := f.gateway.GetChargeStatus(t.Context(), payment.NetworkMTN, f.order.Reference)
	require.NoError(t, err)
	return result
}

func TestChargeReachesThePayerAndIsPending(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, payment.StatusPending, f.createCharge(t).Status)

	actual := f.server.ListTransactions(mtntest.Collection)[0]
	require.Equal(t, "256772123456", actual.Payer.PartyID)
	require.Equal(t, "20000", actual.Amount)
}

func TestPayoutSentTwiceIsTransferredOnce(t *testing.T) {
	f := newFixture(t)

	for range 2 {
		result, err := f.gateway.CreatePayout(t.Context(), f.order)
		require.NoError(t, err)
		require.Equal(t, payment.StatusPending, result.Status)
	}

	require.Len(t, f.server.ListTransactions(mtntest.Disbursement), 1)
}

func TestPayoutWithALostResponseIsFoundByQuery(t *testing.T) {
	f := newFixture(t)
	f.server.DropNextResponse()

	_, err := f.gateway.CreatePayout(t.Context(), f.order)
	providertest.RequireAmbiguous(t, err)

	actual, err := f.gateway.GetPayoutStatus(t.Context(), payment.NetworkMTN, f.order.Reference)
	require.NoError(t, err)
	require.Equal(t, payment.StatusSucceeded, actual.Status)
}

func TestTimeoutIsAnError(t *testing.T) {
	f := newFixture(t, func(options *mtn.Options) { options.Timeout = 200 * time.Millisecond })
	f.server.StallNextResponse()

	_, err := f.gateway.CreateCharge(t.Context(), f.order)

	require.ErrorContains(t, err, "Timeout")
}

func TestUnexpectedResponseToAnOrderIsAmbiguous(t *testing.T) {
	f := newFixture(t)
	for statusCode, body := range map[int]string{
		http.StatusOK:                  "<html>Request Rejected</html>",
		http.StatusInternalServerError: `{"code":"INTERNAL_PROCESSING_ERROR"}`,
		http.StatusBadGateway:          "",
		http.StatusServiceUnavailable:  `{"code":"SERVICE_UNAVAILABLE"}`,
	} {
		f.server.SetNextResponse(statusCode, body)
		_, err := f.gateway.CreateCharge(t.Context(), f.order)
		providertest.RequireAmbiguous(t, err)
	}
}

func TestInvalidOrderFails(t *testing.T) {
	f := newFixture(t)
	f.order.Phone = "+25677"

	require.Equal(t, payment.NewFailedResult(payment.FailureUnknown), f.createCharge(t))
}

func TestWrongConfigurationIsUnsent(t *testing.T) {
	t.Parallel()
	for name, override := range map[string]func(*mtn.Options){
		"API key":            func(options *mtn.Options) { options.Collection.APIKey = "wrong" },
		"target environment": func(options *mtn.Options) { options.TargetEnvironment = "sandbox" },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, override)
			_, err := f.gateway.CreateCharge(t.Context(), f.order)
			require.ErrorIs(t, err, payment.ErrUnsent)
		})
	}
}

func TestTokenIsReusedUntilTenMinutesBeforeExpiry(t *testing.T) {
	f := newFixture(t)
	f.createCharge(t)

	f.clock.Advance(49 * time.Minute)
	f.getChargeStatus(t)
	require.Equal(t, 1, f.server.CountTokens())

	f.clock.Advance(time.Minute)
	f.getChargeStatus(t)
	require.Equal(t, 2, f.server.CountTokens())
}

func TestRevokedTokenIsRenewed(t *testing.T) {
	f := newFixture(t)
	f.getChargeStatus(t)
	f.server.RevokeTokens()

	f.createCharge(t)

	require.Len(t, f.server.ListTransactions(mtntest.Collection), 1)
}
