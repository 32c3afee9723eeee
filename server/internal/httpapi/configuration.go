package httpapi

import (
	"context"

	"github.com/samber/lo"

	"sila/server/api"
)

func (h *Handlers) GetConfiguration(context.Context, api.GetConfigurationRequestObject) (api.GetConfigurationResponseObject, error) {
	return api.GetConfiguration200JSONResponse{
		ShopURL:           h.Settings.App.ShopURL,
		SupportPhone:      h.Settings.App.SupportPhone,
		SupportEmail:      h.Settings.App.SupportEmail,
		MinimumAppVersion: h.Settings.App.MinimumVersion,
		AppStoreURL:       lo.EmptyableToPtr(h.Settings.App.AppStoreURL),
		PlayStoreURL:      lo.EmptyableToPtr(h.Settings.App.PlayStoreURL),
	}, nil
}
