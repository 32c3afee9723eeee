package httpapi

import (
	"context"

	"github.com/samber/lo"

	"sila/server/api"
	"sila/server/internal/httpserver"
)

func (h *Handlers) GetHome(ctx context.Context, _ api.GetHomeRequestObject) (api.GetHomeResponseObject, error) {
	summary, err := h.Home.GetSummary(ctx, getUserID(ctx))
	response := api.GetHome200JSONResponse{
		Lines:                   httpserver.MapSlice(summary.Lines, toLine),
		TotalDueFils:            summary.TotalDueFils,
		RecentTransactions:      httpserver.MapSlice(summary.RecentEntries, toTransaction),
		UnreadNotificationCount: summary.UnreadNotificationCount,
	}
	if summary.ShortcutActionKeys != nil {
		response.Shortcuts = new(lo.Map(summary.ShortcutActionKeys, func(actionKey string, position int) api.Shortcut {
			return api.Shortcut{ActionKey: actionKey, Position: position}
		}))
	}
	return response, err
}
