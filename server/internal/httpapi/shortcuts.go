package httpapi

import (
	"context"
	"slices"

	"sila/server/api"
	"sila/server/internal/httpserver"
	"sila/server/internal/shortcut"
)

func (h *Handlers) SetShortcuts(ctx context.Context, request api.SetShortcutsRequestObject) (api.SetShortcutsResponseObject, error) {
	shortcuts := request.Body.Shortcuts
	slices.SortStableFunc(shortcuts, func(a, b api.Shortcut) int { return a.Position - b.Position })
	actionKeys := httpserver.MapSlice(shortcuts, func(item api.Shortcut) string { return item.ActionKey })
	return api.SetShortcuts204Response{}, h.Shortcuts.SetActionKeys(ctx, getUserID(ctx), actionKeys)
}

func (h *Handlers) ListVoiceShortcuts(ctx context.Context, _ api.ListVoiceShortcutsRequestObject) (api.ListVoiceShortcutsResponseObject, error) {
	templates, err := h.Shortcuts.ListTemplates(ctx, getUserID(ctx))
	return api.ListVoiceShortcuts200JSONResponse(httpserver.MapSlice(templates, toVoiceShortcut)), err
}

func (h *Handlers) CreateVoiceShortcut(ctx context.Context, request api.CreateVoiceShortcutRequestObject) (api.CreateVoiceShortcutResponseObject, error) {
	template, err := h.Shortcuts.CreateTemplate(ctx, getUserID(ctx), request.Body.TransactionID, request.Body.Phrase)
	return api.CreateVoiceShortcut200JSONResponse(toVoiceShortcut(template)), err
}

func (h *Handlers) GetVoiceShortcut(ctx context.Context, request api.GetVoiceShortcutRequestObject) (api.GetVoiceShortcutResponseObject, error) {
	template, err := h.Shortcuts.GetTemplate(ctx, getUserID(ctx), request.ID)
	return api.GetVoiceShortcut200JSONResponse(toVoiceShortcut(template)), err
}

func (h *Handlers) UpdateVoiceShortcut(ctx context.Context, request api.UpdateVoiceShortcutRequestObject) (api.UpdateVoiceShortcutResponseObject, error) {
	template, err := h.Shortcuts.SetPhrase(ctx, getUserID(ctx), request.ID, request.Body.Phrase)
	return api.UpdateVoiceShortcut200JSONResponse(toVoiceShortcut(template)), err
}

func (h *Handlers) DeleteVoiceShortcut(ctx context.Context, request api.DeleteVoiceShortcutRequestObject) (api.DeleteVoiceShortcutResponseObject, error) {
	return api.DeleteVoiceShortcut204Response{}, h.Shortcuts.DeleteTemplate(ctx, getUserID(ctx), request.ID)
}

func toVoiceShortcut(template shortcut.Template) api.VoiceShortcut {
	transaction := toTransaction(template.Entry)
	return api.VoiceShortcut{
		ID:                  template.ID,
		Phrase:              template.Phrase,
		TransactionTemplate: transaction.RepeatIntent,
		Transaction:         transaction,
	}
}
