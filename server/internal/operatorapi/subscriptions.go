package operatorapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"sila/server/internal/line"
	"sila/server/internal/postgres"
)

func (h *Handlers) SavePlans(ctx context.Context, request SavePlansRequestObject) (SavePlansResponseObject, error) {
	return SavePlans204Response{}, saveBatch(ctx, h.DB, *request.Body, toPlan, line.SavePlans)
}

func (h *Handlers) SaveSubscriptions(ctx context.Context, request SaveSubscriptionsRequestObject) (SaveSubscriptionsResponseObject, error) {
	return SaveSubscriptions204Response{}, saveBatch(ctx, h.DB, *request.Body, toSubscriptionInput, h.Lines.SaveSubscriptions)
}

func (h *Handlers) GetSubscription(ctx context.Context, request GetSubscriptionRequestObject) (GetSubscriptionResponseObject, error) {
	state, err := h.Lines.GetSubscriptionState(ctx, request.ExternalSubscriptionID)
	subscription := state.Subscription
	response := GetSubscription200JSONResponse{
		ExternalSubscriptionID: subscription.ExternalID,
		Msisdn:                 subscription.Msisdn,
		ContactMsisdn:          subscription.ContactMsisdn,
		PlanCode:               subscription.PlanCode,
		LineType:               LineType(subscription.LineType),
		Status:                 SubscriptionStatus(subscription.Status),
		PayLaterEligible:       subscription.PayLaterEligible,
		BalanceFils:            subscription.BalanceFils,
		DebtFils:               subscription.DebtFils,
		AmountDueFils:          state.AmountDueFils,
		Linked:                 state.IsLinked,
	}
	if subscription.ExpiryDate != nil {
		response.ExpiryDate = &types.Date{Time: *subscription.ExpiryDate}
	}
	return response, err
}

func (h *Handlers) TerminateSubscription(ctx context.Context, request TerminateSubscriptionRequestObject) (TerminateSubscriptionResponseObject, error) {
	closing, err := h.Lines.TerminateSubscription(ctx, request.ExternalSubscriptionID)
	return TerminateSubscription200JSONResponse(closing), err
}

func (h *Handlers) ReassignNumber(ctx context.Context, request ReassignNumberRequestObject) (ReassignNumberResponseObject, error) {
	closing, err := h.Lines.ReassignNumber(ctx, request.ExternalSubscriptionID, toSubscriptionInput(*request.Body))
	return ReassignNumber200JSONResponse(closing), err
}

func (h *Handlers) CreateLink(ctx context.Context, request CreateLinkRequestObject) (CreateLinkResponseObject, error) {
	return CreateLink204Response{}, h.Lines.LinkWithoutCode(ctx, request.ExternalSubscriptionID, request.Body.Email)
}

func (h *Handlers) ReleaseLink(ctx context.Context, request ReleaseLinkRequestObject) (ReleaseLinkResponseObject, error) {
	return ReleaseLink204Response{}, h.Lines.ReleaseLink(ctx, request.ExternalSubscriptionID)
}

func toPlan(plan Plan) postgres.Plan {
	return postgres.Plan{
		Code:       plan.Code,
		NameEn:     plan.NameEn,
		NameAr:     plan.NameAr,
		LineType:   postgres.LineType(plan.LineType),
		PriceFils:  plan.PriceFils,
		PeriodDays: plan.PeriodDays,
		Minutes:    plan.Minutes,
		SMS:        plan.Sms,
		DataMB:     plan.DataMB,
	}
}

func toSubscriptionInput(record SubscriptionRecord) line.SubscriptionInput {
	return line.SubscriptionInput{
		ExternalID:         record.ExternalSubscriptionID,
		Msisdn:             record.Msisdn,
		ContactMsisdn:      record.ContactMsisdn,
		PlanCode:           record.PlanCode,
		Status:             postgres.SubscriptionStatus(record.Status),
		PayLaterEligible:   record.PayLaterEligible,
		OpeningBalanceFils: lo.FromPtr(record.OpeningBalanceFils),
		OpeningDebtFils:    lo.FromPtr(record.OpeningDebtFils),
		PeriodEndDate:      record.PeriodEndDate.Time,
	}
}
