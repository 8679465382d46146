// MTN signs no callback, so each charge gets a callback URL that carries our own signature.

package mtn

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"net/url"

	"github.com/google/uuid"

	"ensigo/server/internal/payment"
)

// VerifyCallback implements payment.MomoGateway. It ignores the unsigned body, and returns no result.
func (g *Gateway) VerifyCallback(callback payment.Callback) (payment.CallbackEvent, error) {
	reference, err := uuid.Parse(callback.Query.Get("reference"))
	if err != nil || !hmac.Equal([]byte(callback.Query.Get("signature")), []byte(g.signReference(reference))) {
		return payment.CallbackEvent{}, payment.ErrInvalidCallback
	}
	return payment.CallbackEvent{Reference: reference}, nil
}

func (g *Gateway) buildCallbackURL(reference uuid.UUID) string {
	query := url.Values{"reference": {reference.String()}, "signature": {g.signReference(reference)}}
	return g.options.PublicURL + payment.NetworkMTN.GetCallbackPath() + "?" + query.Encode()
}

func (g *Gateway) signReference(reference uuid.UUID) string {
	mac := hmac.New(sha256.New, []byte(g.options.CallbackSecret))
	mac.Write([]byte("mtn-callback:" + reference.String()))
	return hex.EncodeToString(mac.Sum(nil))
}
