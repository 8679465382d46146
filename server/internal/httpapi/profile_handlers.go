// Handlers of the caller's own profile.

package httpapi

import (
	"context"

	"ensigo/server/internal/account"
	"ensigo/server/internal/contract"
)

func (s *Server) GetCurrentUser(
	ctx context.Context, _ contract.GetCurrentUserRequestObject,
) (contract.GetCurrentUserResponseObject, error) {
	profile, err := s.services.Account.GetProfile(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetCurrentUser200JSONResponse(convertUser(profile)), nil
}

func (s *Server) UpdateCurrentUser(
	ctx context.Context, request contract.UpdateCurrentUserRequestObject,
) (contract.UpdateCurrentUserResponseObject, error) {
	body := request.Body
	update := account.ProfileUpdate{Name: body.Name, District: (*string)(body.District), Language: (*string)(body.Language)}
	if body.Enterprises != nil {
		update.Enterprises = convertStrings[string](*body.Enterprises)
	}
	profile, err := s.services.Account.UpdateProfile(ctx, getActor(ctx), update)
	if err != nil {
		return nil, err
	}
	return contract.UpdateCurrentUser200JSONResponse(convertUser(profile)), nil
}

func (s *Server) DeleteCurrentUser(
	ctx context.Context, _ contract.DeleteCurrentUserRequestObject,
) (contract.DeleteCurrentUserResponseObject, error) {
	return contract.DeleteCurrentUser204Response{}, s.services.Deletion.DeleteAccount(ctx, getActor(ctx))
}

func convertUser(profile account.Profile) contract.User {
	return contract.User{
		ID:                profile.ID,
		Phone:             profile.Phone,
		Name:              profile.Name,
		District:          (*contract.District)(profile.District),
		Enterprises:       convertStrings[contract.Category](profile.Enterprises),
		Role:              contract.Role(profile.Role),
		Language:          contract.Language(profile.Language),
		IsProfileComplete: profile.IsProfileComplete(),
		ApplicationStatus: (*contract.ApplicationStatus)(profile.ApplicationStatus),
		CreatedAt:         profile.CreatedAt,
	}
}
