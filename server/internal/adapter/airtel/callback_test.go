package airtel_test

import (
	"fmt"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/airtel"
	"ensigo/server/internal/payment"
)

func TestCallbackYieldsTheReferenceAndNoResult(t *testing.T) {
	f := newFixture(t)
	f.createCharge(t)
	id := f.server.CompleteCharges("TS", "DP00800001001")[0].ID
	body := fmt.Appendf(nil, `{"transaction":{"id":%q,"status_code":"TS"}}`, id)

	actual, err := f.gateway.VerifyCallback(payment.Callback{Body: body})

	require.NoError(t, err)
	require.Equal(t, payment.CallbackEvent{Reference: f.order.Reference}, actual)
}

func FuzzCallbackNeverYieldsAResult(f *testing.F) {
	gateway := airtel.NewGateway(airtel.Options{}, clockwork.NewFakeClock())
	f.Add([]byte(`{"transaction":{"id":"3f2a9c1b77d04c2e9a510b6f1d2e3c4a","status_code":"TS"},"hash":"AA=="}`))
	f.Add([]byte(`{"transaction":{"id":7}}`))
	f.Add([]byte("\x00"))
	f.Fuzz(func(t *testing.T, body []byte) {
		event, err := gateway.VerifyCallback(payment.Callback{Body: body})
		if err != nil {
			require.ErrorIs(t, err, payment.ErrInvalidCallback)
		}
		require.Nil(t, event.Result)
	})
}
