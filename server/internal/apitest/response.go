// Assertions on a response, and its validation against the contract.

package apitest

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"ensigo/server/api"
	"ensigo/server/internal/contract"
)

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

// Response is a complete HTTP response. Call its assertions from the test's own goroutine.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires the status expectedStatus, and returns the JSON body.
func Decode[T any](response Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus stops the test unless the status is expected.
func (r Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %.2000s", r.Body)
}

// RequireError stops the test unless the response is this error, which it returns.
func (r Response) RequireError(expectedStatus int, expectedCode contract.ErrorCode) contract.Error {
	r.t.Helper()
	actual := Decode[contract.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, actual.Code, actual.Message)
	return actual
}

// RequireFieldError stops the test unless the response is a 422 with expectedCode for field.
func (r Response) RequireFieldError(field string, expectedCode contract.FieldErrorCode) contract.FieldError {
	r.t.Helper()
	actual := r.RequireError(http.StatusUnprocessableEntity, contract.ErrorCodeInvalidInput)
	require.NotNil(r.t, actual.FieldErrors)
	for _, fieldError := range *actual.FieldErrors {
		if fieldError.Field == field && fieldError.Code == expectedCode {
			return fieldError
		}
	}
	require.FailNow(r.t, "missing field error", "expected %s for %s in %s", expectedCode, field, r.Body)
	return contract.FieldError{}
}

// validateResponse skips a request outside the contract, and a body that the test asked to have compressed.
func validateResponse(request *http.Request, response Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, _, _ := router.FindRoute(request)
	if route == nil || response.Header.Get("Content-Encoding") != "" {
		return nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
