package httpapi

import (
	"context"

	"sila/server/api"
	"sila/server/internal/httpserver"
	"sila/server/internal/postgres"
)

func (h *Handlers) ListSessions(ctx context.Context, _ api.ListSessionsRequestObject) (api.ListSessionsResponseObject, error) {
	sessions, err := h.Accounts.ListSessions(ctx, getUserID(ctx))
	return api.ListSessions200JSONResponse(httpserver.MapSlice(sessions, func(session postgres.Session) api.Session {
		return api.Session{
			ID:         session.ID,
			DeviceName: session.DeviceName,
			Current:    session.ID == getSession(ctx).ID,
			CreatedAt:  session.CreatedAt,
			LastSeenAt: session.LastSeenAt,
		}
	})), err
}

func (h *Handlers) DeleteSession(ctx context.Context, request api.DeleteSessionRequestObject) (api.DeleteSessionResponseObject, error) {
	return api.DeleteSession204Response{}, h.Accounts.EndSession(ctx, getUserID(ctx), request.ID)
}

func (h *Handlers) SetPushToken(ctx context.Context, request api.SetPushTokenRequestObject) (api.SetPushTokenResponseObject, error) {
	platform := postgres.PushPlatform(request.Body.Platform)
	return api.SetPushToken204Response{}, h.Accounts.SetPushToken(ctx, getSession(ctx).ID, platform, request.Body.Token)
}
