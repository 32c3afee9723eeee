package httpapi

import (
	"context"

	"sila/server/api"
	"sila/server/internal/account"
	"sila/server/internal/httpserver"
)

func (h *Handlers) StartSignUp(ctx context.Context, request api.StartSignUpRequestObject) (api.StartSignUpResponseObject, error) {
	signUpID, err := h.Accounts.StartSignUp(ctx, request.Body.Email, request.Body.Password, httpserver.GetLanguage(ctx))
	return api.StartSignUp201JSONResponse{SignUpID: signUpID, ExpiresInSeconds: int(account.EmailCodeLifetime.Seconds())}, err
}

func (h *Handlers) VerifySignUp(ctx context.Context, request api.VerifySignUpRequestObject) (api.VerifySignUpResponseObject, error) {
	authentication, err := h.Accounts.VerifySignUp(ctx, request.ID, request.Body.Code, request.Body.DeviceName, httpserver.GetLanguage(ctx))
	return api.VerifySignUp201JSONResponse(toAuthentication(authentication)), err
}

func (h *Handlers) StartPasswordReset(ctx context.Context, request api.StartPasswordResetRequestObject) (api.StartPasswordResetResponseObject, error) {
	resetID, err := h.Accounts.StartPasswordReset(ctx, request.Body.Email, httpserver.GetLanguage(ctx))
	return api.StartPasswordReset201JSONResponse{PasswordResetID: resetID, ExpiresInSeconds: int(account.EmailCodeLifetime.Seconds())}, err
}

func (h *Handlers) VerifyPasswordReset(ctx context.Context, request api.VerifyPasswordResetRequestObject) (api.VerifyPasswordResetResponseObject, error) {
	authentication, err := h.Accounts.VerifyPasswordReset(ctx, request.ID, request.Body.Code, request.Body.Password, request.Body.DeviceName)
	return api.VerifyPasswordReset201JSONResponse(toAuthentication(authentication)), err
}

func (h *Handlers) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	authentication, err := h.Accounts.SignIn(ctx, request.Body.Email, request.Body.Password, request.Body.DeviceName)
	return api.SignIn201JSONResponse(toAuthentication(authentication)), err
}

func (h *Handlers) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Accounts.EndSession(ctx, getUserID(ctx), getSession(ctx).ID)
}

func toAuthentication(authentication account.Authentication) api.Authentication {
	return api.Authentication{Token: authentication.Token, User: toUser(account.Profile{User: authentication.User})}
}
