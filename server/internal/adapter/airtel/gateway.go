// Package airtel implements payment.MomoGateway over the Airtel Money Open API,
// with unsigned version 1 collections and version 2 disbursements.
package airtel

import (
	"context"
	"encoding/hex"
	"encoding/json"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"ensigo/server/internal/adapter/momohttp"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/phone"
)

const (
	country  = "UG"
	currency = "UGX"
	// Airtel accepts only letters and digits in the text that the wallet's owner sees.
	displayedReference = "Ensigo"
)

// Options configure a Gateway.
type Options struct {
	BaseURL      string
	ClientID     string
	ClientSecret string
	// EncryptedPIN is the merchant's disbursement PIN, encrypted with Airtel's RSA key, in base64.
	EncryptedPIN string
	Timeout      time.Duration
}

// Gateway implements payment.MomoGateway.
type Gateway struct {
	client       *momohttp.Client
	encryptedPIN string
}

// NewGateway returns a gateway that gets its token on first use.
func NewGateway(options Options, clock clockwork.Clock) *Gateway {
	return &Gateway{
		encryptedPIN: options.EncryptedPIN,
		client: &momohttp.Client{
			BaseURL: options.BaseURL,
			Header:  http.Header{"X-Country": {country}, "X-Currency": {currency}},
			TokenRequest: momohttp.Request{
				Method: http.MethodPost,
				Path:   "/auth/oauth2/token",
				Body: map[string]string{
					"client_id": options.ClientID, "client_secret": options.ClientSecret, "grant_type": "client_credentials",
				},
			},
			Timeout: options.Timeout,
			Clock:   clock,
		},
	}
}

// CreateCharge implements payment.MomoGateway.
func (g *Gateway) CreateCharge(ctx context.Context, order payment.Order) (payment.Result, error) {
	body, err := g.send(ctx, momohttp.Request{Method: http.MethodPost, Path: "/merchant/v1/payments/", Body: map[string]any{
		"reference":  displayedReference,
		"subscriber": map[string]any{"country": country, "currency": currency, "msisdn": phone.GetNationalNumber(order.Phone)},
		"transaction": map[string]any{
			"country": country, "currency": currency, "amount": order.AmountUgx, "id": formatID(order.Reference),
		},
	}})
	if err != nil {
		return payment.Result{}, err
	}
	if !body.Status.Success {
		return convertRefusal(body)
	}
	// The response says SUCCESS, which means only that the prompt was sent.
	return payment.Result{Status: payment.StatusPending}, nil
}

// GetChargeStatus implements payment.MomoGateway.
func (g *Gateway) GetChargeStatus(ctx context.Context, _ payment.Network, reference uuid.UUID) (payment.Result, error) {
	return g.queryStatus(ctx, "/standard/v1/payments/"+formatID(reference), reference)
}

// CreatePayout implements payment.MomoGateway.
func (g *Gateway) CreatePayout(ctx context.Context, order payment.Order) (payment.Result, error) {
	body, err := g.send(ctx, momohttp.Request{Method: http.MethodPost, Path: "/standard/v2/disbursements/", Body: map[string]any{
		"reference":   displayedReference,
		"pin":         g.encryptedPIN,
		"payee":       map[string]any{"currency": currency, "msisdn": phone.GetNationalNumber(order.Phone)},
		"transaction": map[string]any{"type": "B2C", "amount": order.AmountUgx, "id": formatID(order.Reference)},
	}})
	if err != nil {
		return payment.Result{}, err
	}
	if !body.Status.Success {
		return convertRefusal(body)
	}
	return convertTransaction(body, order.Reference)
}

// GetPayoutStatus implements payment.MomoGateway.
func (g *Gateway) GetPayoutStatus(ctx context.Context, _ payment.Network, reference uuid.UUID) (payment.Result, error) {
	return g.queryStatus(ctx, "/standard/v2/disbursements/"+formatID(reference)+"?transactionType=B2C", reference)
}

// VerifyCallback implements payment.MomoGateway. Airtel does not specify which bytes its optional
// hash covers, so the callback yields only the reference, and the result comes from an enquiry.
func (g *Gateway) VerifyCallback(callback payment.Callback) (payment.CallbackEvent, error) {
	var body struct{ Transaction struct{ ID uuid.UUID } }
	if json.Unmarshal(callback.Body, &body) != nil || body.Transaction.ID == uuid.Nil {
		return payment.CallbackEvent{}, payment.ErrInvalidCallback
	}
	return payment.CallbackEvent{Reference: body.Transaction.ID}, nil
}

// formatID drops the hyphens, because a transaction ID must be alphanumeric.
func formatID(reference uuid.UUID) string {
	return hex.EncodeToString(reference[:])
}
