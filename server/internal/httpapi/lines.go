package httpapi

import (
	"context"
	"math"

	"sila/server/api"
	"sila/server/internal/httpserver"
	"sila/server/internal/line"
	"sila/server/internal/postgres"
)

var unitsByKind = map[postgres.UnitKind]api.UnitBalanceUnit{
	postgres.UnitKindData:    api.UnitBalanceUnitMB,
	postgres.UnitKindMinutes: api.UnitBalanceUnitMin,
	postgres.UnitKindSMS:     api.UnitBalanceUnitMsg,
}

func (h *Handlers) RequestLink(ctx context.Context, request api.RequestLinkRequestObject) (api.RequestLinkResponseObject, error) {
	link, err := h.Lines.RequestLink(ctx, getUserID(ctx), request.Body.Msisdn, httpserver.GetLanguage(ctx))
	return api.RequestLink201JSONResponse{
		ID:                  link.ID,
		Msisdn:              request.Body.Msisdn,
		Status:              api.LineStatusPendingLink,
		SentToContactNumber: link.IsSentToContactNumber,
		ExpiresInSeconds:    int(link.ExpiresIn.Seconds()),
		ResendInSeconds:     int(math.Ceil(link.ResendIn.Seconds())),
		AttemptsRemaining:   link.AttemptsRemaining,
	}, err
}

func (h *Handlers) VerifyLink(ctx context.Context, request api.VerifyLinkRequestObject) (api.VerifyLinkResponseObject, error) {
	summary, err := h.Lines.VerifyLink(ctx, getUserID(ctx), request.ID, request.Body.Code)
	return api.VerifyLink201JSONResponse(toLine(summary)), err
}

func (h *Handlers) RenameLine(ctx context.Context, request api.RenameLineRequestObject) (api.RenameLineResponseObject, error) {
	summary, err := h.Lines.RenameLine(ctx, getUserID(ctx), request.ID, request.Body.Nickname)
	return api.RenameLine200JSONResponse(toLine(summary)), err
}

func (h *Handlers) UnlinkLine(ctx context.Context, request api.UnlinkLineRequestObject) (api.UnlinkLineResponseObject, error) {
	return api.UnlinkLine204Response{}, h.Lines.UnlinkLine(ctx, getUserID(ctx), request.ID)
}

func toLine(summary line.Summary) api.Line {
	subscription := summary.Subscription
	return api.Line{
		ID:               summary.Line.ID,
		UserID:           summary.Line.UserID,
		SubscriptionID:   subscription.ID,
		Msisdn:           subscription.Msisdn,
		Nickname:         summary.Line.Nickname,
		Type:             api.LineType(subscription.LineType),
		Status:           api.LineStatus(summary.Status),
		PlanName:         api.LocalizedText{En: summary.Plan.NameEn, Ar: summary.Plan.NameAr},
		PlanPriceFils:    summary.Plan.PriceFils,
		PlanPeriodDays:   int(summary.Plan.PeriodDays),
		ExpiryDate:       toOptionalDate(subscription.ExpiryDate),
		BalanceFils:      subscription.BalanceFils,
		AmountDueFils:    summary.AmountDueFils,
		DueDate:          toOptionalDate(summary.DueDate),
		Overdue:          summary.IsOverdue,
		PartPaid:         summary.IsPartPaid,
		DeferredDebtFils: subscription.DebtFils,
		DebtDueDate:      toOptionalDate(subscription.DebtDueDate),
		PayLaterEligible: subscription.PayLaterEligible,
		DataUsageRateMB:  summary.DataUsageRateMB,
		LastSync:         summary.ReadAt,
		Units: httpserver.MapSlice(summary.Units, func(balance line.UnitBalance) api.UnitBalance {
			return api.UnitBalance{
				LineID:    summary.Line.ID,
				Kind:      api.UnitKind(balance.Kind),
				Unit:      unitsByKind[balance.Kind],
				Unlimited: balance.IsUnlimited,
				Remaining: balance.Remaining,
				Total:     balance.Total,
				ExpiresAt: balance.ExpiresAt,
			}
		}),
	}
}
