// Handlers of checkout and the purchase history.

package httpapi

import (
	"context"
	"math"

	"ensigo/server/internal/contract"
	"ensigo/server/internal/pagination"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/purchase"
)

func (s *Server) CreatePurchase(
	ctx context.Context, request contract.CreatePurchaseRequestObject,
) (contract.CreatePurchaseResponseObject, error) {
	body := request.Body
	receipt, err := s.services.Purchase.CreatePurchase(ctx, getActor(ctx), purchase.Request{
		IdempotencyKey: body.IdempotencyKey,
		CourseID:       body.CourseID,
		Network:        payment.Network(body.Network),
		PayerPhone:     body.PayerPhone,
		AmountUgx:      body.AmountUgx,
	})
	if err != nil {
		return nil, err
	}
	return contract.CreatePurchase201JSONResponse(convertPurchase(receipt)), nil
}

func (s *Server) GetPurchase(
	ctx context.Context, request contract.GetPurchaseRequestObject,
) (contract.GetPurchaseResponseObject, error) {
	receipt, err := s.services.Purchase.GetReceipt(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetPurchase200JSONResponse(convertPurchase(receipt)), nil
}

func (s *Server) ListPurchases(
	ctx context.Context, request contract.ListPurchasesRequestObject,
) (contract.ListPurchasesResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := s.services.Purchase.ListReceipts(ctx, getActor(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListPurchases200JSONResponse{Items: mapSlice(page.Items, convertPurchase), NextCursor: page.NextCursor}, nil
}

func convertPurchase(receipt purchase.Receipt) contract.Purchase {
	result := contract.Purchase{
		ID:           receipt.ID,
		CourseID:     receipt.CourseID,
		CourseTitle:  receipt.CourseTitle,
		AmountUgx:    receipt.AmountUgx,
		Network:      contract.Network(receipt.Network),
		PayerPhone:   getOrZero(receipt.PayerPhone),
		Reference:    payment.FormatReference(receipt.Reference),
		Status:       contract.PurchaseStatus(receipt.Status),
		Failure:      (*contract.PaymentFailure)(receipt.Failure),
		IsLate:       receipt.IsLate(),
		CreatedAt:    receipt.CreatedAt,
		ExpiresInSec: int(math.Ceil(receipt.ExpiresIn.Seconds())),
		SettledAt:    receipt.SettledAt,
	}
	if receipt.RefundStatus != nil {
		result.Refund = &contract.Refund{Status: contract.TransferStatus(*receipt.RefundStatus), SentAt: receipt.RefundSentAt}
	}
	return result
}
