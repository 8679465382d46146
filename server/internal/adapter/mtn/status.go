// The authenticated status query, which is the only source of a result from MTN.

package mtn

import (
	"context"
	"encoding/json"
	"fmt"
	"math/big"
	"net/http"

	"github.com/google/uuid"

	"ensigo/server/internal/adapter/momohttp"
	"ensigo/server/internal/payment"
)

type statusBody struct {
	Status                 string
	Reason                 reason
	Amount                 momohttp.Text
	Currency               string
	ExternalID             momohttp.Text
	FinancialTransactionID momohttp.Text
}

func (g *Gateway) queryStatus(
	ctx context.Context, client *momohttp.Client, path string, reference uuid.UUID,
) (payment.Result, error) {
	response, err := client.Send(ctx, momohttp.Request{Method: http.MethodGet, Path: path + "/" + reference.String()})
	if err != nil {
		return payment.Result{}, fmt.Errorf("mtn: %w", err)
	}
	if response.StatusCode == http.StatusNotFound && getErrorCode(response) == "RESOURCE_NOT_FOUND" {
		return payment.Result{Status: payment.StatusNotFound}, nil
	}
	var body statusBody
	if response.StatusCode != http.StatusOK || json.Unmarshal(response.Body, &body) != nil {
		return payment.Result{}, newResponseError(response)
	}
	if string(body.ExternalID) != reference.String() {
		return payment.Result{}, fmt.Errorf("mtn: the status has externalId %q, expected %s", body.ExternalID, reference)
	}

	switch body.Status {
	case "SUCCESSFUL":
		return g.convertSuccess(body)
	case "FAILED":
		return payment.NewFailedResult(mapReason(string(body.Reason))), nil
	}
	return payment.Result{Status: payment.StatusPending}, nil
}

func (g *Gateway) convertSuccess(body statusBody) (payment.Result, error) {
	if body.Currency != g.getCurrency() {
		return payment.Result{}, fmt.Errorf("mtn: the status has currency %q, expected %s", body.Currency, g.getCurrency())
	}
	amount, isNumber := new(big.Rat).SetString(string(body.Amount))
	if !isNumber || !amount.IsInt() || !amount.Num().IsInt64() {
		return payment.Result{}, fmt.Errorf("mtn: the status has amount %q, expected a whole number", body.Amount)
	}
	return payment.Result{
		Status:      payment.StatusSucceeded,
		ProviderRef: string(body.FinancialTransactionID),
		AmountUgx:   new(amount.Num().Int64()),
	}, nil
}
