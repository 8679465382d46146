package airtel_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/airtel"
	"ensigo/server/internal/adapter/momohttp/providertest"
	"ensigo/server/internal/payment"
)

func TestPayoutCompletesInItsResponse(t *testing.T) {
	f := newFixture(t)

	actual, err := f.gateway.CreatePayout(t.Context(), f.order)

	require.NoError(t, err)
	require.Equal(t, payment.StatusSucceeded, actual.Status)
	require.EqualValues(t, 20_000, f.server.ListPayouts()[0].Amount)
}

func TestPayoutWithALostResponseIsFoundByEnquiry(t *testing.T) {
	f := newFixture(t)
	f.server.DropNextResponse()
	_, err := f.gateway.CreatePayout(t.Context(), f.order)
	providertest.RequireAmbiguous(t, err)

	actual, err := f.gateway.GetPayoutStatus(t.Context(), payment.NetworkAirtel, f.order.Reference)

	require.NoError(t, err)
	require.Equal(t, payment.StatusSucceeded, actual.Status)
}

func TestTimeoutAndDuplicateCodesAreAmbiguous(t *testing.T) {
	f := newFixture(t)
	for _, code := range []string{"DP00900001000", "DP00900001011", "DP00900001014", "DP00900001017", "ROUTER117", ""} {
		f.refuseNextRequest(code)
		_, err := f.gateway.CreatePayout(t.Context(), f.order)
		providertest.RequireAmbiguous(t, err)
	}
}

func TestServerErrorIsAmbiguousWhateverItsCode(t *testing.T) {
	f := newFixture(t)
	f.server.SetNextResponse(http.StatusInternalServerError, `{"status":{"success":false,"response_code":"DP00900001005"}}`)

	_, err := f.gateway.CreatePayout(t.Context(), f.order)

	providertest.RequireAmbiguous(t, err)
}

func TestPayoutToAnInvalidNumberFails(t *testing.T) {
	f := newFixture(t)
	f.order.Phone = "+25677"

	actual, err := f.gateway.CreatePayout(t.Context(), f.order)

	require.NoError(t, err)
	require.Equal(t, payment.NewFailedResult(payment.FailureAccountNotFound), actual)
}

func TestWrongMerchantPINIsUnsent(t *testing.T) {
	f := newFixture(t)
	options := f.server.GetOptions()
	options.EncryptedPIN = "d3Jvbmc="

	_, err := airtel.NewGateway(options, f.clock).CreatePayout(t.Context(), f.order)

	require.ErrorIs(t, err, payment.ErrUnsent)
}
