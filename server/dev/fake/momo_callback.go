// The signed HTTP callbacks of the fake Mobile Money provider.

package fake

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"ensigo/server/internal/payment"
)

// SignatureHeader carries the hexadecimal HMAC-SHA256 of a callback's body.
const SignatureHeader = "X-Fake-Signature"

const callbackPollInterval = 200 * time.Millisecond

// Run delivers callbacks until ctx ends. It polls, so that it follows a clock that jumps.
func (g *MomoGateway) Run(ctx context.Context) {
	ticker := time.NewTicker(callbackPollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := g.DeliverDueCallbacks(ctx); err != nil {
				slog.WarnContext(ctx, "fake payment callback failed", "error", err)
			}
		}
	}
}

// DeliverDueCallbacks sends, once, the callback of each charge that has completed.
func (g *MomoGateway) DeliverDueCallbacks(ctx context.Context) error {
	var errs []error
	for _, charge := range g.takeDueCharges() {
		event := payment.CallbackEvent{Reference: charge.order.Reference, Result: &charge.result}
		errs = append(errs, g.SendCallback(ctx, charge.order.Network, event))
	}
	return errors.Join(errs...)
}

// SendCallback signs event and posts it to the API. It fails unless the API responds with 200.
func (g *MomoGateway) SendCallback(ctx context.Context, network payment.Network, event payment.CallbackEvent) error {
	body, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode callback: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.publicURL+network.GetCallbackPath(), bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("create callback request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set(SignatureHeader, g.signBody(body))

	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return fmt.Errorf("send callback: %w", err)
	}
	if response.StatusCode != http.StatusOK {
		err = fmt.Errorf("the callback got HTTP status %d", response.StatusCode)
	}
	return errors.Join(err, response.Body.Close())
}

// VerifyCallback returns the event of a callback that this gateway signed.
func (g *MomoGateway) VerifyCallback(callback payment.Callback) (payment.CallbackEvent, error) {
	var event payment.CallbackEvent
	isSigned := hmac.Equal([]byte(callback.Header.Get(SignatureHeader)), []byte(g.signBody(callback.Body)))
	if !isSigned || json.Unmarshal(callback.Body, &event) != nil {
		return payment.CallbackEvent{}, payment.ErrInvalidCallback
	}
	return event, nil
}

func (g *MomoGateway) takeDueCharges() []charge {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	var dueCharges []charge
	for _, charge := range g.charges {
		if charge.needsCallback && !g.clock.Now().Before(charge.completesAt) {
			charge.needsCallback = false
			dueCharges = append(dueCharges, *charge)
		}
	}
	return dueCharges
}

func (g *MomoGateway) signBody(body []byte) string {
	mac := hmac.New(sha256.New, g.signingSecret)
	mac.Write(body)
	return hex.EncodeToString(mac.Sum(nil))
}
