// Airtel's response envelope. A refusal usually has HTTP status 200.

package airtel

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"ensigo/server/internal/adapter/momohttp"
	"ensigo/server/internal/payment"
)

type responseBody struct {
	Data struct {
		Transaction struct {
			ID            momohttp.Text
			Status        string
			AirtelMoneyID momohttp.Text `json:"airtel_money_id"`
		}
	}
	Status struct {
		Success      bool
		ResponseCode string `json:"response_code"`
	}
	// GatewayCode is set in place of Status by Airtel's API gateway.
	GatewayCode momohttp.Text `json:"status_code"`
}

func (b responseBody) getCode() string {
	return cmp.Or(b.Status.ResponseCode, string(b.GatewayCode))
}

func (g *Gateway) send(ctx context.Context, request momohttp.Request) (responseBody, error) {
	response, err := g.client.Send(ctx, request)
	if err != nil {
		return responseBody{}, fmt.Errorf("airtel: %w", err)
	}
	var body responseBody
	if response.StatusCode >= http.StatusInternalServerError || json.Unmarshal(response.Body, &body) != nil {
		return responseBody{}, fmt.Errorf("airtel: unexpected response: HTTP %d", response.StatusCode)
	}
	return body, nil
}

func (g *Gateway) queryStatus(ctx context.Context, path string, reference uuid.UUID) (payment.Result, error) {
	body, err := g.send(ctx, momohttp.Request{Method: http.MethodGet, Path: path})
	switch {
	case err != nil:
		return payment.Result{}, err
	case slices.Contains(notFoundCodes, body.getCode()):
		return payment.Result{Status: payment.StatusNotFound}, nil
	case body.Data.Transaction.Status == "":
		return payment.Result{}, fmt.Errorf("airtel: the enquiry has no transaction status, code %q", body.getCode())
	}
	return convertTransaction(body, reference)
}

// convertTransaction decides on the transaction's status, since the code can say pending beside TS.
func convertTransaction(body responseBody, reference uuid.UUID) (payment.Result, error) {
	transaction := body.Data.Transaction
	if expectedID := formatID(reference); string(transaction.ID) != expectedID {
		return payment.Result{}, fmt.Errorf("airtel: the response has transaction id %q, expected %s", transaction.ID, expectedID)
	}
	switch transaction.Status {
	case "TS":
		return payment.Result{Status: payment.StatusSucceeded, ProviderRef: string(transaction.AirtelMoneyID)}, nil
	case "TF":
		return payment.NewFailedResult(cmp.Or(failuresByCode[body.getCode()], payment.FailureUnknown)), nil
	case "TE":
		return payment.NewFailedResult(payment.FailureApprovalTimeout), nil
	}
	return payment.Result{Status: payment.StatusPending}, nil
}

// convertRefusal fails an order only for a code that is known to be final. Any other code,
// such as a timeout or a duplicate ID, leaves the outcome to an enquiry.
func convertRefusal(body responseBody) (payment.Result, error) {
	code := body.getCode()
	if failure, isFinal := failuresByCode[code]; isFinal {
		return payment.NewFailedResult(failure), nil
	}
	if slices.Contains(configurationCodes, code) {
		return payment.Result{}, fmt.Errorf("airtel: %w: code %s", payment.ErrUnsent, code)
	}
	return payment.Result{}, fmt.Errorf("airtel: the outcome is unknown after code %q", code)
}
