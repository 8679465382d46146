package airtel_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/airtel"
	"ensigo/server/internal/adapter/airtel/airteltest"
	"ensigo/server/internal/adapter/momohttp/providertest"
	"ensigo/server/internal/payment"
)

type fixture struct {
	server  *airteltest.Server
	clock   *clockwork.FakeClock
	gateway *airtel.Gateway
	order   payment.Order
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server, clock := airteltest.Start(t), clockwork.NewFakeClock()
	return fixture{server, clock, airtel.NewGateway(server.GetOptions(), clock), providertest.NewOrder(payment.NetworkAirtel)}
}

func (f fixture) createCharge(t *testing.T) payment.Result {
	result, err := f.gateway.CreateCharge(t.Context(), f.order)
	require.NoError(t, err)
	return result
}

func (f fixture) getChargeStatus(t *testing.T) payment.Result {
	result, err := f.gateway.GetChargeStatus(t.Context(), payment.NetworkAirtel, f.order.Reference)
	require.NoError(t, err)
	return result
}

func (f fixture) refuseNextRequest(code string) {
	f.server.SetNextResponse(http.StatusOK, fmt.Sprintf(`{"status":{"success":false,"response_code":%q}}`, code))
}

func TestAcceptedChargeIsPendingAlthoughTheResponseSaysSuccess(t *testing.T) {
	require.Equal(t, payment.Result{Status: payment.StatusPending}, newFixture(t).createCharge(t))
}

func TestChargeSendsTheNationalNumberAndAmount(t *testing.T) {
	f := newFixture(t)
	f.createCharge(t)

	actual := f.server.CompleteCharges("TS", "DP00800001001")[0]

	require.Equal(t, "772123456", actual.MSISDN)
	require.EqualValues(t, 20_000, actual.Amount)
}

func TestEnquiryDecidesOnTheTransactionStatus(t *testing.T) {
	f := newFixture(t)
	for _, testCase := range []struct {
		status, code string
		expected     payment.Result
	}{
		{"TS", "DP00800001006", payment.Result{
			Status: payment.StatusSucceeded, ProviderRef: "MP" + f.order.Reference.String()[:8],
		}},
		{"TF", "DP00800001002", payment.NewFailedResult(payment.FailureWrongPIN)},
		{"TF", "DP00800001007", payment.NewFailedResult(payment.FailureInsufficientFunds)},
		{"TF", "DP00800001999", payment.NewFailedResult(payment.FailureUnknown)},
		{"TE", "", payment.NewFailedResult(payment.FailureApprovalTimeout)},
		{"TA", "DP00800001000", payment.Result{Status: payment.StatusPending}},
		{"TI", "", payment.Result{Status: payment.StatusPending}},
	} {
		f.createCharge(t)
		f.server.CompleteCharges(testCase.status, testCase.code)
		require.Equal(t, testCase.expected, f.getChargeStatus(t), testCase.status)
	}
}

func TestUnknownReferenceIsNotFound(t *testing.T) {
	require.Equal(t, payment.StatusNotFound, newFixture(t).getChargeStatus(t).Status)
}

func TestEnquiryAboutAnotherTransactionIsAnError(t *testing.T) {
	f := newFixture(t)
	f.server.SetNextResponse(http.StatusOK, `{"data":{"transaction":{"id":"other","status":"TS"}},"status":{"success":true}}`)

	_, err := f.gateway.GetChargeStatus(t.Context(), payment.NetworkAirtel, f.order.Reference)

	require.ErrorContains(t, err, "transaction id")
}

func TestRefusedEnquiryIsNotAFailedPayment(t *testing.T) {
	f := newFixture(t)
	f.refuseNextRequest("DP00800001009")

	_, err := f.gateway.GetChargeStatus(t.Context(), payment.NetworkAirtel, f.order.Reference)

	providertest.RequireAmbiguous(t, err)
}

func TestRefusalWithHTTP200FailsTheCharge(t *testing.T) {
	f := newFixture(t)
	f.refuseNextRequest("DP00800001010")

	require.Equal(t, payment.NewFailedResult(payment.FailureAccountRestricted), f.createCharge(t))
}

func TestTokenIsRenewedThirtySecondsBeforeExpiry(t *testing.T) {
	f := newFixture(t)
	f.createCharge(t)

	f.clock.Advance(149 * time.Second)
	f.getChargeStatus(t)
	require.Equal(t, 1, f.server.CountTokens())

	f.clock.Advance(time.Second)
	f.getChargeStatus(t)
	require.Equal(t, 2, f.server.CountTokens())
}

func TestTokenRejectedWith403IsRenewed(t *testing.T) {
	f := newFixture(t)
	f.createCharge(t)
	f.server.RevokeTokens()

	require.Equal(t, payment.StatusPending, f.getChargeStatus(t).Status)
}
