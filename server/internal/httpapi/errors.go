// Converts every error to the contract's Error body and its HTTP status.

package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"ensigo/server/internal/apperror"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/database"
)

// statusClientClosedRequest keeps dropped connections out of the 5xx count. No client receives it.
const statusClientClosedRequest = 499

var (
	errInternal = apperror.New(apperror.KindInternal, "internal",
		"the server failed; X-Request-Id identifies the log record")
	errUnavailable      = apperror.New(apperror.KindUnavailable, "service_unavailable", "a dependency is unreachable or too slow")
	errMalformed        = apperror.New(apperror.KindMalformed, "malformed_request", "the request cannot be decoded")
	errMethodNotAllowed = apperror.New(apperror.KindMethodNotAllowed, "method_not_allowed",
		"the path does not support this method")
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInternal:         http.StatusInternalServerError,
	apperror.KindMalformed:        http.StatusBadRequest,
	apperror.KindUnauthenticated:  http.StatusUnauthorized,
	apperror.KindForbidden:        http.StatusForbidden,
	apperror.KindNotFound:         http.StatusNotFound,
	apperror.KindMethodNotAllowed: http.StatusMethodNotAllowed,
	apperror.KindConflict:         http.StatusConflict,
	apperror.KindTooLarge:         http.StatusRequestEntityTooLarge,
	apperror.KindInvalid:          http.StatusUnprocessableEntity,
	apperror.KindRateLimited:      http.StatusTooManyRequests,
	apperror.KindUnavailable:      http.StatusServiceUnavailable,
}

// writeError ends the request with err. The text of an unexpected error goes only to the log.
func writeError(c *gin.Context, err error) {
	c.Errors = append(c.Errors, &gin.Error{Err: err})
	appError, isExpected := errors.AsType[*apperror.Error](err)
	switch {
	case isExpected:
	case errors.Is(c.Request.Context().Err(), context.Canceled):
		c.AbortWithStatus(statusClientClosedRequest)
		return
	case errors.Is(err, context.DeadlineExceeded), database.IsUnreachable(err):
		appError = errUnavailable
	default:
		appError = errInternal
	}

	body := convertErrorBody(appError)
	if body.RetryAfterSec != nil {
		c.Header("Retry-After", strconv.Itoa(*body.RetryAfterSec))
	}
	if appError.Kind == apperror.KindUnauthenticated {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.Header("Cache-Control", "no-store")
	c.AbortWithStatusJSON(statusByKind[appError.Kind], body)
}

// writeDecodingError reports a value that matches its schema and does not fit its Go type.
func writeDecodingError(c *gin.Context, err error) {
	writeError(c, errMalformed.WithMessage(err.Error()))
}

func convertErrorBody(appError *apperror.Error) contract.Error {
	body := contract.Error{
		Code:              contract.ErrorCode(appError.Code),
		Message:           appError.Describe(),
		RetryAfterSec:     omitZero(int(math.Ceil(appError.RetryAfter.Seconds()))),
		RemainingAttempts: omitZero(appError.RemainingAttempts),
	}
	if len(appError.FieldErrors) > 0 {
		body.FieldErrors = new(mapSlice(appError.FieldErrors, func(fieldError apperror.FieldError) contract.FieldError {
			return contract.FieldError{
				Field: fieldError.Field,
				Code:  contract.FieldErrorCode(fieldError.Code),
				Limit: fieldError.Limit,
			}
		}))
	}
	return body
}
