package mtn_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/mtn"
	"ensigo/server/internal/adapter/mtn/mtntest"
	"ensigo/server/internal/payment"
)

func (f fixture) getCallbackQuery(t *testing.T) url.Values {
	f.createCharge(t)
	callbackURL, err := url.Parse(f.server.ListTransactions(mtntest.Collection)[0].CallbackURL)
	require.NoError(t, err)
	return callbackURL.Query()
}

func TestCallbackYieldsTheReferenceAndNoResult(t *testing.T) {
	f := newFixture(t)

	actual, err := f.gateway.VerifyCallback(
		payment.Callback{Query: f.getCallbackQuery(t), Body: []byte(`{"status":"SUCCESSFUL"}`)},
	)

	require.NoError(t, err)
	require.Equal(t, payment.CallbackEvent{Reference: f.order.Reference}, actual)
}

func TestCallbackSignatureIsValidForOneReference(t *testing.T) {
	f := newFixture(t)
	query := f.getCallbackQuery(t)
	query.Set("reference", uuid.NewString())

	_, err := f.gateway.VerifyCallback(payment.Callback{Query: query})

	require.ErrorIs(t, err, payment.ErrInvalidCallback)
}

func FuzzUnsignedCallbackIsRefused(f *testing.F) {
	gateway := mtn.NewGateway(mtn.Options{CallbackSecret: "secret"}, clockwork.NewFakeClock())
	f.Add("3f2a9c1b-77d0-4c2e-9a51-0b6f1d2e3c4a", "")
	f.Add("\x00", "00")
	f.Fuzz(func(t *testing.T, reference, signature string) {
		_, err := gateway.VerifyCallback(payment.Callback{Query: url.Values{"reference": {reference}, "signature": {signature}}})
		require.ErrorIs(t, err, payment.ErrInvalidCallback)
	})
}
