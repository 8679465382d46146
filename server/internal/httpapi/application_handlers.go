// Handlers of the caller's application to teach, and its payout number.

package httpapi

import (
	"context"

	"ensigo/server/internal/account"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/instructor"
)

func (s *Server) GetApplication(
	ctx context.Context, _ contract.GetApplicationRequestObject,
) (contract.GetApplicationResponseObject, error) {
	application, err := s.services.Instructor.GetApplication(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetApplication200JSONResponse(s.convertApplication(application)), nil
}

func (s *Server) SubmitApplication(
	ctx context.Context, request contract.SubmitApplicationRequestObject,
) (contract.SubmitApplicationResponseObject, error) {
	body := request.Body
	application, err := s.services.Instructor.SubmitApplication(ctx, getActor(ctx), instructor.Form{
		Bio:          body.Bio,
		Enterprises:  convertStrings[string](body.Enterprises),
		YearsFarming: body.YearsFarming,
		District:     string(body.District),
		MomoNumber:   body.MomoNumber,
		MomoNetwork:  string(body.MomoNetwork),
		PhotoIDs:     body.PhotoIds,
	})
	if err != nil {
		return nil, err
	}
	return contract.SubmitApplication200JSONResponse(s.convertApplication(application)), nil
}

func (s *Server) CreatePayoutNumberCode(
	ctx context.Context, _ contract.CreatePayoutNumberCodeRequestObject,
) (contract.CreatePayoutNumberCodeResponseObject, error) {
	if err := s.services.Instructor.SendPayoutNumberCode(ctx, getActor(ctx), getClientIP(ctx)); err != nil {
		return nil, err
	}
	return contract.CreatePayoutNumberCode202JSONResponse{ResendAfterSec: int(account.ResendInterval.Seconds())}, nil
}

func (s *Server) ChangePayoutNumber(
	ctx context.Context, request contract.ChangePayoutNumberRequestObject,
) (contract.ChangePayoutNumberResponseObject, error) {
	body := request.Body
	change := instructor.PayoutNumberChange{Code: body.Code, MomoNumber: body.MomoNumber, MomoNetwork: string(body.MomoNetwork)}
	application, err := s.services.Instructor.ChangePayoutNumber(ctx, getActor(ctx), change)
	if err != nil {
		return nil, err
	}
	return contract.ChangePayoutNumber200JSONResponse(s.convertApplication(application)), nil
}

func (s *Server) convertApplication(application instructor.Application) contract.Application {
	return contract.Application{
		ID:            application.ID,
		Status:        contract.ApplicationStatus(application.Status),
		Reason:        application.Reason,
		Bio:           application.Bio,
		Enterprises:   convertStrings[contract.Category](application.Enterprises),
		YearsFarming:  application.YearsFarming,
		District:      contract.District(application.District),
		MomoNumber:    application.MomoNumber,
		MomoNetwork:   contract.Network(application.MomoNetwork),
		Photos:        mapSlice(application.Photos, s.convertPhoto),
		FirstCourseID: application.FirstCourseID,
		SubmittedAt:   application.SubmittedAt,
	}
}
