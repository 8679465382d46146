// MTN's response to a new charge or payout.

package mtn

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"

	"ensigo/server/internal/adapter/momohttp"
	"ensigo/server/internal/payment"
)

// configurationCodes come with HTTP 500, although they are permanent and create nothing.
var configurationCodes = []string{
	"NOT_ALLOWED",
	"NOT_ALLOWED_TARGET_ENVIRONMENT",
	"INVALID_CALLBACK_URL_HOST",
	"INVALID_CURRENCY",
}

// submitOrder accepts only 202 as success, because MTN's firewall rejects requests with 200.
func submitOrder(ctx context.Context, client *momohttp.Client, request momohttp.Request) (payment.Result, error) {
	response, err := client.Send(ctx, request)
	if err != nil {
		return payment.Result{}, fmt.Errorf("mtn: %w", err)
	}
	code := getErrorCode(response)
	switch {
	case response.StatusCode == http.StatusAccepted:
		return payment.Result{Status: payment.StatusPending}, nil
	case response.StatusCode == http.StatusConflict:
		// The reference already exists, so its outcome is for a status query to report.
		return payment.Result{Status: payment.StatusPending}, nil
	case response.StatusCode == http.StatusBadRequest:
		return payment.NewFailedResult(mapReason(code)), nil
	case slices.Contains(configurationCodes, code):
		return payment.Result{}, fmt.Errorf("%w: %w", payment.ErrUnsent, newResponseError(response))
	}
	return payment.Result{}, newResponseError(response)
}

// getErrorCode returns an empty code for a body that is empty or HTML.
func getErrorCode(response momohttp.Response) string {
	var body struct{ Code string }
	if json.Unmarshal(response.Body, &body) != nil {
		return ""
	}
	return body.Code
}

// newResponseError omits the body, which can contain a phone number.
func newResponseError(response momohttp.Response) error {
	return fmt.Errorf("mtn: unexpected response: HTTP %d, code %q", response.StatusCode, getErrorCode(response))
}
