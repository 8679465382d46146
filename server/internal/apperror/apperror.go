// Package apperror defines the one error type that the API reports to clients.
// Any other error is an internal fault, whose text is logged and never sent.
package apperror

import (
	"errors"
	"time"
)

// Kind classifies an error. The HTTP layer maps each Kind to one status.
type Kind int

// The kinds of error, with the HTTP status of each.
const (
	KindInternal        Kind = iota // 500
	KindMalformed                   // 400
	KindUnauthenticated             // 401
	KindForbidden                   // 403
	KindNotFound                    // 404
	KindConflict                    // 409
	KindTooLarge                    // 413
	KindInvalid                     // 422
	KindRateLimited                 // 429
	KindUnavailable                 // 503
)

// Error is a failure that a client can act on. Code is a value of the contract's ErrorCode enum.
type Error struct {
	Kind        Kind
	Code        string
	Message     string
	FieldErrors []FieldError
	RetryAfter  time.Duration
}

// FieldError names one invalid request field and the cause.
type FieldError struct {
	Field   string
	Code    string
	Message string
}

// Errors that every domain shares.
var (
	ErrUnauthenticated = New(KindUnauthenticated, "unauthenticated", "the session token is missing, expired or revoked")
	ErrForbidden       = New(KindForbidden, "forbidden", "the caller may not perform this operation")
	ErrNotFound        = New(KindNotFound, "not_found", "the resource does not exist")
	ErrValidation      = New(KindInvalid, "validation_failed", "the request has invalid fields")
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

func (e *Error) Error() string {
	text := e.Code + ": " + e.Message
	for _, fieldError := range e.FieldErrors {
		text += "; " + fieldError.Field + ": " + fieldError.Message
	}
	return text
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
