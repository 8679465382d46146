// Package mtn implements payment.MomoGateway over the Collection and Disbursement products of the MTN MoMo Open API.
package mtn

import (
	"context"
	"encoding/base64"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"ensigo/server/internal/adapter/momohttp"
	"ensigo/server/internal/payment"
)

const (
	chargePath = "/collection/v1_0/requesttopay"
	payoutPath = "/disbursement/v1_0/transfer"

	// MTN rejects an empty message and several punctuation marks, so these are fixed.
	chargeMessage = "Ensigo course"
	payoutMessage = "Ensigo payment"
)

// Credentials belong to one product.
type Credentials struct {
	UserID          string
	APIKey          string
	SubscriptionKey string
}

// Options configure a Gateway.
type Options struct {
	BaseURL           string
	TargetEnvironment string
	Collection        Credentials
	Disbursement      Credentials
	// PublicURL is the API's origin. Its host must be the one registered for the API user.
	PublicURL string
	// CallbackSecret signs each charge's callback URL.
	CallbackSecret string
	Timeout        time.Duration
}

// Gateway implements payment.MomoGateway.
type Gateway struct {
	options      Options
	collection   *momohttp.Client
	disbursement *momohttp.Client
}

// NewGateway returns a gateway that gets its tokens on first use.
func NewGateway(options Options, clock clockwork.Clock) *Gateway {
	newClient := func(product string, credentials Credentials) *momohttp.Client {
		basicCredentials := base64.StdEncoding.EncodeToString([]byte(credentials.UserID + ":" + credentials.APIKey))
		return &momohttp.Client{
			BaseURL: options.BaseURL,
			Header: http.Header{
				"Ocp-Apim-Subscription-Key": {credentials.SubscriptionKey},
				"X-Target-Environment":      {options.TargetEnvironment},
			},
			TokenRequest: momohttp.Request{
				Method: http.MethodPost,
				Path:   "/" + product + "/token/",
				Header: http.Header{"Authorization": {"Basic " + basicCredentials}},
			},
			Timeout: options.Timeout,
			Clock:   clock,
		}
	}
	return &Gateway{
		options:      options,
		collection:   newClient("collection", options.Collection),
		disbursement: newClient("disbursement", options.Disbursement),
	}
}

// CreateCharge implements payment.MomoGateway.
func (g *Gateway) CreateCharge(ctx context.Context, order payment.Order) (payment.Result, error) {
	request := g.buildOrderRequest(chargePath, "payer", chargeMessage, order)
	request.Header.Set("X-Callback-Url", g.buildCallbackURL(order.Reference))
	return submitOrder(ctx, g.collection, request)
}

// GetChargeStatus implements payment.MomoGateway.
func (g *Gateway) GetChargeStatus(ctx context.Context, _ payment.Network, reference uuid.UUID) (payment.Result, error) {
	return g.queryStatus(ctx, g.collection, chargePath, reference)
}

// CreatePayout implements payment.MomoGateway. It requests no callback, since payouts are polled.
func (g *Gateway) CreatePayout(ctx context.Context, order payment.Order) (payment.Result, error) {
	return submitOrder(ctx, g.disbursement, g.buildOrderRequest(payoutPath, "payee", payoutMessage, order))
}

// GetPayoutStatus implements payment.MomoGateway.
func (g *Gateway) GetPayoutStatus(ctx context.Context, _ payment.Network, reference uuid.UUID) (payment.Result, error) {
	result, err := g.queryStatus(ctx, g.disbursement, payoutPath, reference)
	// The wallet that lacks funds is the merchant's, which the payee cannot fix.
	if result.Failure == payment.FailureInsufficientFunds {
		result.Failure = payment.FailureProviderUnavailable
	}
	return result, err
}

func (g *Gateway) buildOrderRequest(path, partyField, message string, order payment.Order) momohttp.Request {
	return momohttp.Request{
		Method: http.MethodPost,
		Path:   path,
		Header: http.Header{"X-Reference-Id": {order.Reference.String()}},
		Body: map[string]any{
			"amount":       strconv.FormatInt(order.AmountUgx, 10),
			"currency":     g.getCurrency(),
			"externalId":   order.Reference.String(),
			partyField:     map[string]string{"partyIdType": "MSISDN", "partyId": strings.TrimPrefix(order.Phone, "+")},
			"payerMessage": message,
			"payeeNote":    message,
		},
	}
}

// getCurrency returns EUR for the sandbox, which accepts no other currency.
func (g *Gateway) getCurrency() string {
	if g.options.TargetEnvironment == "sandbox" {
		return "EUR"
	}
	return "UGX"
}
