// Package payment holds what purchases and payouts share: the Mobile Money gateway,
// the reconciliation schedule and staff alerts.
package payment

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"strings"

	"github.com/google/uuid"

	"ensigo/server/internal/apperror"
)

// Network is a Mobile Money provider.
type Network string

// The supported providers.
const (
	NetworkMTN    Network = "MTN"
	NetworkAirtel Network = "AIRTEL"
)

// GetCallbackPath returns the API path that receives the callbacks of n.
func (n Network) GetCallbackPath() string {
	return "/v1/callbacks/" + strings.ToLower(string(n))
}

// ErrUnsent marks a gateway error after which no money can have moved: the connection failed,
// or the provider rejected the merchant's credentials or configuration.
var ErrUnsent = errors.New("the order did not reach the provider's payment system")

// ErrInvalidCallback reports a callback that is malformed or has a wrong signature.
var ErrInvalidCallback = apperror.ErrForbidden.WithMessage("the callback is malformed or its signature is invalid")

// MomoGateway moves money through a provider. An error other than ErrUnsent means that the
// outcome is unknown: the caller must query the same reference, and never assume a failure.
type MomoGateway interface {
	// CreateCharge sends the payer an approval prompt.
	CreateCharge(ctx context.Context, order Order) (Result, error)
	GetChargeStatus(ctx context.Context, network Network, reference uuid.UUID) (Result, error)
	// CreatePayout sends money to a wallet. A provider transfers each reference at most once.
	CreatePayout(ctx context.Context, order Order) (Result, error)
	GetPayoutStatus(ctx context.Context, network Network, reference uuid.UUID) (Result, error)
	// VerifyCallback authenticates a charge callback, or returns ErrInvalidCallback.
	VerifyCallback(callback Callback) (CallbackEvent, error)
}

// Order is one charge or payout. Reference is a version 4 UUID, and Phone is in E.164.
type Order struct {
	Network   Network
	Phone     string
	AmountUgx int64
	Reference uuid.UUID
}

// Callback is an unverified HTTP request that claims to come from a provider.
type Callback struct {
	Network Network
	Query   url.Values
	Header  http.Header
	Body    []byte
}

// CallbackEvent names the charge that a callback is about. Result is nil unless a signature
// covers it; the caller then gets the result from GetChargeStatus.
type CallbackEvent struct {
	Reference uuid.UUID
	Result    *Result
}
