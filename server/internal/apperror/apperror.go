// Package apperror defines the one error type that the API reports to clients.
// Any other error is an internal fault, whose text is logged and never sent.
package apperror

import (
	"errors"
	"fmt"
	"strings"
	"time"
)

// Kind classifies an error. The HTTP layer maps each Kind to one status.
type Kind int

// The kinds of error, with the HTTP status of each.
const (
	KindInternal         Kind = iota // 500
	KindMalformed                    // 400
	KindUnauthenticated              // 401
	KindForbidden                    // 403
	KindNotFound                     // 404
	KindMethodNotAllowed             // 405
	KindConflict                     // 409
	KindTooLarge                     // 413
	KindInvalid                      // 422
	KindRateLimited                  // 429
	KindUnavailable                  // 503
)

// Error is a failure that a client can act on. Code is a value of the contract's ErrorCode enum.
type Error struct {
	Kind        Kind
	Code        string
	Message     string
	FieldErrors []FieldError
	RetryAfter  time.Duration
	// RemainingAttempts accompanies a wrong one-time code.
	RemainingAttempts int
}

// FieldError names one invalid request field. Code is a value of the contract's FieldErrorCode enum.
type FieldError struct {
	Field   string
	Code    string
	Message string
	// Limit is the bound that the value broke, if there is one.
	Limit *int64
}

// Errors that every domain shares.
var (
	ErrUnauthenticated = New(KindUnauthenticated, "unauthenticated", "the session token is missing, expired or revoked")
	ErrForbidden       = New(KindForbidden, "forbidden", "the caller may not perform this operation")
	ErrNotFound        = New(KindNotFound, "not_found", "the resource does not exist")
	ErrIDConflict      = New(KindConflict, "id_conflict", "the client-generated ID belongs to another resource")
	ErrValidation      = New(KindInvalid, "invalid_input", "the request has invalid fields")
	ErrRateLimited     = New(KindRateLimited, "rate_limited", "the request rate is over the limit")
)

// New returns an Error. Domains declare theirs as package variables.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewFieldError returns ErrValidation for one field.
func NewFieldError(field, code, message string) *Error {
	return ErrValidation.WithFieldErrors(FieldError{Field: field, Code: code, Message: message})
}

// NewLimitError returns ErrValidation for one field whose value broke limit.
func NewLimitError(field, code string, limit int64) *Error {
	message := fmt.Sprintf("%s, the limit is %d", code, limit)
	return ErrValidation.WithFieldErrors(FieldError{Field: field, Code: code, Message: message, Limit: &limit})
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Describe()
}

// Describe returns Message, followed by the message of each field error.
func (e *Error) Describe() string {
	parts := []string{e.Message}
	for _, fieldError := range e.FieldErrors {
		parts = append(parts, fieldError.Field+": "+fieldError.Message)
	}
	return strings.Join(parts, "; ")
}

// Is compares codes, so that errors.Is matches the copies that the With methods return.
func (e *Error) Is(target error) bool {
	other, ok := errors.AsType[*Error](target)
	return ok && other.Code == e.Code
}

// WithMessage returns a copy of e with a more specific message.
func (e *Error) WithMessage(message string) *Error {
	result := *e
	result.Message = message
	return &result
}

// WithFieldErrors returns a copy of e that names the invalid fields.
func (e *Error) WithFieldErrors(fieldErrors ...FieldError) *Error {
	result := *e
	result.FieldErrors = fieldErrors
	return &result
}

// WithRetryAfter returns a copy of e that tells the client when a retry can succeed.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	result := *e
	result.RetryAfter = delay
	return &result
}
