package httpapi

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"sila/server/api"
	"sila/server/internal/httpserver"
	"sila/server/internal/line"
	"sila/server/internal/postgres"
)

func (h *Handlers) GetLineDetail(ctx context.Context, request api.GetLineDetailRequestObject) (api.GetLineDetailResponseObject, error) {
	detail, err := h.Lines.GetDetail(ctx, getUserID(ctx), request.ID)
	return api.GetLineDetail200JSONResponse{
		PlanAllowances: httpserver.MapSlice(detail.PlanAllowances, toAllowance),
		Bundles:        httpserver.MapSlice(detail.Bundles, toBundle),
		DailyUsage:     httpserver.MapSlice(detail.DailyUsage, toDailyUsage),
		Services: httpserver.MapSlice(detail.Services, func(row postgres.ListLineServicesRow) api.LineService {
			return toLineService(request.ID, row)
		}),
	}, err
}

func toAllowance(allowance line.Allowance) api.Allowance {
	return api.Allowance{Kind: api.UnitKind(allowance.Kind), Unlimited: allowance.IsUnlimited, Total: allowance.Total}
}

func toBundle(bundle postgres.Bundle) api.Bundle {
	return api.Bundle{
		ID:        bundle.ID,
		Kind:      api.UnitKind(bundle.Kind),
		Name:      api.LocalizedText{En: bundle.NameEn, Ar: bundle.NameAr},
		Unlimited: bundle.Unlimited,
		Remaining: bundle.Remaining,
		Total:     bundle.Total,
		StartsAt:  bundle.StartsAt,
		ExpiresAt: bundle.ExpiresAt,
	}
}

func toDailyUsage(day line.DailyUsage) api.DailyUsage {
	return api.DailyUsage{
		Date:    types.Date{Time: day.Date},
		DataMB:  day.Quantities[postgres.UnitKindData],
		Minutes: day.Quantities[postgres.UnitKindMinutes],
		Sms:     day.Quantities[postgres.UnitKindSMS],
	}
}

func toLineService(lineID uuid.UUID, row postgres.ListLineServicesRow) api.LineService {
	return api.LineService{
		LineID:        lineID,
		ServiceID:     row.Service.Code,
		Name:          api.LocalizedText{En: row.Service.NameEn, Ar: row.Service.NameAr},
		PriceFils:     row.Service.PriceFils,
		Period:        api.ServicePeriod(row.Service.Period),
		State:         api.ServiceState(row.LineService.State),
		FailureReason: toFailureReason(row.LineService.FailureCode),
		RenewsAt:      row.LineService.RenewsAt,
		ChangedAt:     row.LineService.ChangedAt,
	}
}
