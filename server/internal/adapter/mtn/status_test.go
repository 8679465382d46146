package mtn_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/momohttp/providertest"
	"ensigo/server/internal/payment"
)

func (f fixture) setNextStatus(fields string) {
	f.server.SetNextResponse(http.StatusOK, fmt.Sprintf(`{"externalId":"%s",%s}`, f.order.Reference, fields))
}

func TestApprovedChargeReportsItsAmountAndTransactionID(t *testing.T) {
	f := newFixture(t)
	f.createCharge(t)
	f.server.CompleteCharges("")

	expected := payment.Result{Status: payment.StatusSucceeded, ProviderRef: "1000000", AmountUgx: new(int64(20_000))}
	require.Equal(t, expected, f.getChargeStatus(t))
}

func TestStatusAcceptsNumbersAndDecimals(t *testing.T) {
	f := newFixture(t)
	for _, amount := range []string{`20000`, `"20000.00"`} {
		f.setNextStatus(`"status":"SUCCESSFUL","currency":"UGX","financialTransactionId":23503452,"amount":` + amount)

		expected := payment.Result{Status: payment.StatusSucceeded, ProviderRef: "23503452", AmountUgx: new(int64(20_000))}
		require.Equal(t, expected, f.getChargeStatus(t))
	}
}

func TestFailureReasonIsMappedFromEitherShape(t *testing.T) {
	f := newFixture(t)
	for reason, expected := range map[string]payment.Failure{
		`"NOT_ENOUGH_FUNDS"`:                            payment.FailureInsufficientFunds,
		`"COULD_NOT_PERFORM_TRANSACTION"`:               payment.FailureApprovalTimeout,
		`{"code":"PAYER_NOT_FOUND","message":"Absent"}`: payment.FailureAccountNotFound,
		`"A_NEW_CODE"`:                                  payment.FailureUnknown,
		`null`:                                          payment.FailureUnknown,
	} {
		f.setNextStatus(`"status":"FAILED","reason":` + reason)
		require.Equal(t, payment.NewFailedResult(expected), f.getChargeStatus(t), reason)
	}
}

func TestEmptyMerchantWalletIsReportedAsProviderUnavailable(t *testing.T) {
	f := newFixture(t)
	f.setNextStatus(`"status":"FAILED","reason":"NOT_ENOUGH_FUNDS"`)

	actual, err := f.gateway.GetPayoutStatus(t.Context(), payment.NetworkMTN, f.order.Reference)

	require.NoError(t, err)
	require.Equal(t, payment.NewFailedResult(payment.FailureProviderUnavailable), actual)
}

func TestUnknownStatusIsPending(t *testing.T) {
	f := newFixture(t)
	f.setNextStatus(`"status":"CREATED"`)

	require.Equal(t, payment.StatusPending, f.getChargeStatus(t).Status)
}

func TestUnknownReferenceIsNotFound(t *testing.T) {
	require.Equal(t, payment.StatusNotFound, newFixture(t).getChargeStatus(t).Status)
}

func TestProxyNotFoundPageIsAnError(t *testing.T) {
	f := newFixture(t)
	f.server.SetNextResponse(http.StatusNotFound, "<html>Not Found</html>")

	_, err := f.gateway.GetChargeStatus(t.Context(), payment.NetworkMTN, f.order.Reference)

	providertest.RequireAmbiguous(t, err)
}

func TestSuccessThatDoesNotMatchTheOrderIsAnError(t *testing.T) {
	f := newFixture(t)
	for expected, fields := range map[string]string{
		"currency":   `"currency":"EUR","amount":"20000"`,
		"amount":     `"currency":"UGX"`,
		"externalId": `"currency":"UGX","amount":"20000","externalId":"other"`,
	} {
		f.setNextStatus(`"status":"SUCCESSFUL",` + fields)
		_, err := f.gateway.GetChargeStatus(t.Context(), payment.NetworkMTN, f.order.Reference)
		require.ErrorContains(t, err, expected)
	}
}
