// Handlers of sign-in, sessions and push tokens.

package httpapi

import (
	"context"

	"ensigo/server/internal/account"
	"ensigo/server/internal/contract"
)

func (s *Server) GetClientConfig(
	context.Context, contract.GetClientConfigRequestObject,
) (contract.GetClientConfigResponseObject, error) {
	client := s.config.Client
	return contract.GetClientConfig200JSONResponse{
		MinimumAppVersion: client.MinimumAppVersion,
		DownloadURL:       omitZero(client.DownloadURL),
		SupportPhone:      omitZero(client.SupportPhone),
		SupportEmail:      omitZero(client.SupportEmail),
	}, nil
}

func (s *Server) CreateSignInCode(
	ctx context.Context, request contract.CreateSignInCodeRequestObject,
) (contract.CreateSignInCodeResponseObject, error) {
	body := request.Body
	if err := s.services.Account.SendSignInCode(ctx, body.Phone, string(getOrZero(body.Language)), getClientIP(ctx)); err != nil {
		return nil, err
	}
	return contract.CreateSignInCode202JSONResponse{ResendAfterSec: int(account.ResendInterval.Seconds())}, nil
}

func (s *Server) CreateSession(
	ctx context.Context, request contract.CreateSessionRequestObject,
) (contract.CreateSessionResponseObject, error) {
	body := request.Body
	signIn, err := s.services.Account.CreateSession(ctx, body.Phone, body.Code, string(getOrZero(body.Language)))
	if err != nil {
		return nil, err
	}
	return contract.CreateSession201JSONResponse{Token: signIn.Token, User: convertUser(signIn.Profile)}, nil
}

func (s *Server) DeleteSession(
	ctx context.Context, _ contract.DeleteSessionRequestObject,
) (contract.DeleteSessionResponseObject, error) {
	return contract.DeleteSession204Response{}, s.services.Account.DeleteSession(ctx, getActor(ctx))
}

func (s *Server) SetPushToken(
	ctx context.Context, request contract.SetPushTokenRequestObject,
) (contract.SetPushTokenResponseObject, error) {
	return contract.SetPushToken204Response{}, s.services.Account.SetPushToken(ctx, getActor(ctx), request.Body.Token)
}

func (s *Server) DeletePushToken(
	ctx context.Context, _ contract.DeletePushTokenRequestObject,
) (contract.DeletePushTokenResponseObject, error) {
	return contract.DeletePushToken204Response{}, s.services.Account.DeletePushToken(ctx, getActor(ctx))
}
