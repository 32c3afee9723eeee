package httpapi

import (
	"context"

	"github.com/samber/lo"

	"sila/server/api"
	"sila/server/internal/httpserver"
	"sila/server/internal/notification"
	"sila/server/internal/paging"
)

func (h *Handlers) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	pageRequest, err := paging.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Notifications.ListEntries(ctx, getUserID(ctx), pageRequest)
	return api.ListNotifications200JSONResponse{Items: httpserver.MapSlice(page.Items, toNotification), NextCursor: page.NextCursor}, err
}

func (h *Handlers) MarkNotificationRead(ctx context.Context, request api.MarkNotificationReadRequestObject) (api.MarkNotificationReadResponseObject, error) {
	return api.MarkNotificationRead204Response{}, h.Notifications.MarkEntryRead(ctx, getUserID(ctx), request.ID)
}

func (h *Handlers) MarkAllNotificationsRead(ctx context.Context, _ api.MarkAllNotificationsReadRequestObject) (api.MarkAllNotificationsReadResponseObject, error) {
	return api.MarkAllNotificationsRead204Response{}, h.Notifications.MarkAllEntriesRead(ctx, getUserID(ctx))
}

func (h *Handlers) GetNotificationPreferences(ctx context.Context, _ api.GetNotificationPreferencesRequestObject) (api.GetNotificationPreferencesResponseObject, error) {
	names, err := h.Notifications.GetMutedCategories(ctx, getUserID(ctx))
	categories := httpserver.MapSlice(names, func(name string) api.NotificationCategory { return api.NotificationCategory(name) })
	return api.GetNotificationPreferences200JSONResponse{MutedCategories: categories}, err
}

func (h *Handlers) SetNotificationPreferences(ctx context.Context, request api.SetNotificationPreferencesRequestObject) (api.SetNotificationPreferencesResponseObject, error) {
	categories := lo.Uniq(request.Body.MutedCategories)
	names := httpserver.MapSlice(categories, func(category api.NotificationCategory) string { return string(category) })
	err := h.Notifications.SetMutedCategories(ctx, getUserID(ctx), names)
	return api.SetNotificationPreferences200JSONResponse{MutedCategories: categories}, err
}

func toNotification(entry notification.Entry) api.Notification {
	stored := entry.Notification
	return api.Notification{
		ID:        stored.ID,
		Category:  api.NotificationCategory(stored.Category),
		LineID:    entry.LineID,
		Title:     api.LocalizedText{Ar: stored.TitleAr, En: stored.TitleEn},
		Body:      api.LocalizedText{Ar: stored.BodyAr, En: stored.BodyEn},
		Link:      stored.Link,
		Read:      stored.ReadAt != nil,
		CreatedAt: stored.CreatedAt,
	}
}
