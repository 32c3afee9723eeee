package httpapi

import (
	"context"

	"sila/server/api"
	"sila/server/internal/account"
	"sila/server/internal/postgres"
)

func (h *Handlers) GetUser(ctx context.Context, _ api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	profile, err := h.Accounts.GetProfile(ctx, getSession(ctx))
	return api.GetUser200JSONResponse(toUser(profile)), err
}

func (h *Handlers) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	profile, err := h.Accounts.UpdateProfile(ctx, getSession(ctx), account.ProfileUpdate{
		Language:         convertEnum[postgres.Language](request.Body.Language),
		BiometricEnabled: request.Body.BiometricEnabled,
	})
	return api.UpdateUser200JSONResponse(toUser(profile)), err
}

func (h *Handlers) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	err := h.Accounts.ChangePassword(ctx, getSession(ctx), request.Body.CurrentPassword, request.Body.NewPassword)
	return api.ChangePassword204Response{}, err
}

func (h *Handlers) DeleteUser(ctx context.Context, request api.DeleteUserRequestObject) (api.DeleteUserResponseObject, error) {
	return api.DeleteUser204Response{}, h.Accounts.DeleteUser(ctx, getUserID(ctx), request.Body.Password)
}

func toUser(profile account.Profile) api.User {
	return api.User{
		ID:               profile.ID,
		AuthSubject:      profile.Email,
		Language:         api.Language(profile.Language),
		BiometricEnabled: profile.BiometricEnabled,
		CreatedAt:        profile.CreatedAt,
	}
}
