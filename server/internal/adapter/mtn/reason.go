// MTN's failure reasons, mapped to the causes that the app explains.

package mtn

import (
	"cmp"
	"encoding/json"

	"ensigo/server/internal/payment"
)

var failuresByReason = map[string]payment.Failure{
	"NOT_ENOUGH_FUNDS": payment.FailureInsufficientFunds,
	"LOW_BALANCE_OR_PAYEE_LIMIT_REACHED_OR_NOT_ALLOWED": payment.FailureInsufficientFunds,
	// MTN names a low balance as the most frequent cause of this generic code.
	"INTERNAL_PROCESSING_ERROR":      payment.FailureInsufficientFunds,
	"COULD_NOT_PERFORM_TRANSACTION":  payment.FailureApprovalTimeout,
	"EXPIRED":                        payment.FailureApprovalTimeout,
	"APPROVAL_REJECTED":              payment.FailureDeclined,
	"PAYMENT_NOT_APPROVED":           payment.FailureDeclined,
	"TRANSACTION_CANCELED":           payment.FailureDeclined,
	"PAYER_NOT_FOUND":                payment.FailureAccountNotFound,
	"PAYEE_NOT_FOUND":                payment.FailureAccountNotFound,
	"PAYER_LIMIT_REACHED":            payment.FailureLimitReached,
	"PAYEE_LIMIT_REACHED":            payment.FailureLimitReached,
	"PAYEE_NOT_ALLOWED_TO_RECEIVE":   payment.FailureAccountRestricted,
	"SENDER_ACCOUNT_NOT_ACTIVE":      payment.FailureAccountRestricted,
	"NOT_ALLOWED":                    payment.FailureProviderUnavailable,
	"NOT_ALLOWED_TARGET_ENVIRONMENT": payment.FailureProviderUnavailable,
	"INVALID_CALLBACK_URL_HOST":      payment.FailureProviderUnavailable,
	"INVALID_CURRENCY":               payment.FailureProviderUnavailable,
	"SERVICE_UNAVAILABLE":            payment.FailureProviderUnavailable,
}

func mapReason(code string) payment.Failure {
	return cmp.Or(failuresByReason[code], payment.FailureUnknown)
}

// reason decodes both of MTN's shapes: a bare code, and an object with a code.
type reason string

func (r *reason) UnmarshalJSON(data []byte) error {
	var object struct{ Code string }
	if json.Unmarshal(data, &object) == nil {
		*r = reason(object.Code)
		return nil
	}
	return json.Unmarshal(data, (*string)(r))
}
