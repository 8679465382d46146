// A provider's answer about one charge or payout.

package payment

// Status is the state of a reference at the provider.
type Status string

// The states of a reference. Only StatusSucceeded and StatusFailed are final.
const (
	StatusPending   Status = "pending"
	StatusSucceeded Status = "succeeded"
	StatusFailed    Status = "failed"
	StatusNotFound  Status = "not_found"
)

// Failure is why a provider refused. Its values are those of the contract's PaymentFailure enum.
type Failure string

// The causes of a failure.
const (
	FailureInsufficientFunds   Failure = "insufficient_funds"
	FailureDeclined            Failure = "declined"
	FailureWrongPIN            Failure = "wrong_pin"
	FailureApprovalTimeout     Failure = "approval_timeout"
	FailureAccountNotFound     Failure = "account_not_found"
	FailureAccountRestricted   Failure = "account_restricted"
	FailureLimitReached        Failure = "limit_reached"
	FailureProviderUnavailable Failure = "provider_unavailable"
	FailureUnknown             Failure = "unknown"
)

// Result is an answer that the gateway has verified.
type Result struct {
	Status  Status
	Failure Failure
	// ProviderRef is the provider's transaction ID, or empty before it has one.
	ProviderRef string
	// AmountUgx is nil if the provider reports no amount.
	AmountUgx *int64
}

// NewFailedResult returns the final result for a refusal.
func NewFailedResult(failure Failure) Result {
	return Result{Status: StatusFailed, Failure: failure}
}

// IsFinal reports whether the provider has decided.
func (r Result) IsFinal() bool {
	return r.Status == StatusSucceeded || r.Status == StatusFailed
}

// HasAmountMismatch reports whether money moved in an amount other than expectedUgx.
func (r Result) HasAmountMismatch(expectedUgx int64) bool {
	return r.Status == StatusSucceeded && r.AmountUgx != nil && *r.AmountUgx != expectedUgx
}

// GetProviderRef returns ProviderRef as a nullable column value.
func (r Result) GetProviderRef() *string {
	if r.ProviderRef == "" {
		return nil
	}
	return &r.ProviderRef
}
