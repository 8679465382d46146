// Handlers of an instructor's earnings, sales and payouts.

package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"ensigo/server/internal/contract"
	"ensigo/server/internal/pagination"
	"ensigo/server/internal/payment"
	"ensigo/server/internal/payout"
)

func (s *Server) GetEarnings(
	ctx context.Context,
	_ contract.GetEarningsRequestObject,
) (contract.GetEarningsResponseObject, error) {
	summary, err := s.services.Payout.GetSummary(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetEarnings200JSONResponse{
		GrossUgx:         summary.GrossUgx,
		ShareUgx:         summary.ShareUgx,
		PaidUgx:          summary.PaidUgx,
		QueuedUgx:        summary.QueuedUgx,
		PendingUgx:       summary.PendingUgx,
		MinimumPayoutUgx: payout.MinPayoutUgx,
		NextPayoutDate:   types.Date{Time: summary.NextBatchAt},
		Weeks:            mapSlice(summary.Weeks, convertWeeklyEarning),
	}, nil
}

func (s *Server) ListCourseSales(
	ctx context.Context, request contract.ListCourseSalesRequestObject,
) (contract.ListCourseSalesResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := s.services.Payout.ListCourseSales(ctx, getActor(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListCourseSales200JSONResponse{
		Items:      mapSlice(page.Items, convertCourseSales),
		NextCursor: page.NextCursor,
	}, nil
}

func (s *Server) ListPayouts(
	ctx context.Context, request contract.ListPayoutsRequestObject,
) (contract.ListPayoutsResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := s.services.Payout.ListPayouts(ctx, getActor(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListPayouts200JSONResponse{Items: mapSlice(page.Items, convertPayout), NextCursor: page.NextCursor}, nil
}

func convertWeeklyEarning(week payout.WeeklyEarning) contract.WeeklyEarning {
	return contract.WeeklyEarning{StartDate: types.Date{Time: week.StartDate}, ShareUgx: week.ShareUgx}
}

func convertCourseSales(sales payout.CourseSales) contract.CourseSales {
	return contract.CourseSales{
		CourseID:    sales.CourseID,
		CourseTitle: sales.CourseTitle,
		SaleCount:   sales.SaleCount,
		GrossUgx:    sales.GrossUgx,
		ShareUgx:    sales.ShareUgx,
	}
}

func convertPayout(transfer payout.Transfer) contract.Payout {
	result := contract.Payout{
		ID:          transfer.ID,
		AmountUgx:   transfer.AmountUgx,
		MomoNumber:  getOrZero(transfer.MomoNumber),
		MomoNetwork: contract.Network(transfer.Network),
		Reference:   payment.FormatReference(transfer.Reference),
		Status:      contract.TransferStatus(transfer.Status),
		Failure:     (*contract.PaymentFailure)(transfer.Failure),
		CreatedAt:   transfer.CreatedAt,
	}
	if transfer.Status == payout.StatusSent {
		result.SentAt = transfer.SettledAt
	}
	return result
}
