package operatorapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/internal/operatorapi"
)

func buildPlan(code string, lineType operatorapi.LineType) []operatorapi.Plan {
	return []operatorapi.Plan{{
		Code: code, NameEn: "Max", NameAr: "ماكس", LineType: lineType, PriceFils: 9000, PeriodDays: 30,
		Sms: new(int64(0)), DataMB: new(int64(2048)),
	}}
}

func TestNewSubscriptionHasItsPlansBundles(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	operator.Post("/v1/plans", buildPlan("max", "prepaid")).RequireNoContent()

	line := operator.addSubscriber(apptest.Object{"planCode": "max"}).Line

	assert.Equal(t, api.LocalizedText{En: "Max", Ar: "ماكس"}, line.PlanName)
	assert.EqualValues(t, 2048, line.Units[0].Remaining)
	assert.True(t, line.Units[1].Unlimited)
}

func TestPlanKeepsItsLineType(t *testing.T) {
	t.Parallel()
	refusal := startOperator(t).Post("/v1/plans", buildPlan(fixture.PrepaidPlan, "postpaid")).DecodeProblem()

	assert.Equal(t, "/0/lineType: cannot change from prepaid", *refusal.Cause)
}

func TestOpeningAmountsPostOnce(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	operator.saveSubscription(apptest.Object{"openingBalanceFils": 7250, "openingDebtFils": 1000}).RequireNoContent()

	operator.saveSubscription(apptest.Object{"openingBalanceFils": 99_000}).RequireNoContent()

	assert.EqualValues(t, 7250, operator.getSubscription().BalanceFils)
	assert.EqualValues(t, 1000, operator.getSubscription().DebtFils)
}

func TestConcurrentCreationPostsOneOpeningBalance(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)

	statuses := apptest.RunConcurrently(8, func(int) int {
		return operator.saveSubscription(apptest.Object{"openingBalanceFils": 7250}).Status
	})

	assert.Subset(t, []int{http.StatusNoContent, http.StatusConflict}, statuses)
	assert.EqualValues(t, 7250, operator.getSubscription().BalanceFils)
}

func TestUpdateKeepsARenewal(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	subscriber := operator.addSubscriber(apptest.Object{"openingBalanceFils": 7000})
	subscriber.PayIntent(subscriber.BuildRenewal())

	operator.saveSubscription(apptest.Object{"openingBalanceFils": 7000, "payLaterEligible": true}).RequireNoContent()

	assert.EqualValues(t, 2000, operator.getSubscription().BalanceFils)
	assert.Equal(t, "2027-02-19", operator.getSubscription().ExpiryDate.String())
}

func TestUpdateChangesEachMutableField(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	operator.Post("/v1/plans", buildPlan("max", "prepaid")).RequireNoContent()
	changes := apptest.Object{"status": "suspended", "planCode": "max", "payLaterEligible": true, "contactMsisdn": "790000002", "msisdn": "790000003"}
	for field, expected := range changes {
		operator.saveSubscription(nil).RequireNoContent()

		operator.saveSubscription(apptest.Object{field: expected}).RequireNoContent()

		assert.Equal(t, expected, apptest.Decode[apptest.Object](operator.Get(subscriptionPath))[field], field)
	}
}

func TestInvalidRecordIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	operator.saveSubscription(nil).RequireNoContent()
	cases := map[string]apptest.Object{
		"/0/planCode: must be the code of an existing plan":                 {"planCode": "unknown"},
		"/0/planCode: must be a prepaid plan":                               {"planCode": fixture.PostpaidPlan},
		"/0/msisdn: belongs to subscription SUB-1, which is not terminated": {"externalSubscriptionId": "SUB-2"},
		`property "balanceFils" is unsupported`:                             {"balanceFils": 1000},
	}
	for expectedCause, overrides := range cases {
		assert.Contains(t, *operator.saveSubscription(overrides).DecodeProblem().Cause, expectedCause)
	}
}

func TestBatchWithAnInvalidRecordSavesNothing(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)

	response := operator.Post("/v1/subscriptions", []any{buildRecord(nil), buildRecord(apptest.Object{"externalSubscriptionId": "SUB-2"})})

	assert.Equal(t, "/1/msisdn: occurs more than once", *response.DecodeProblem().Cause)
	assert.Equal(t, http.StatusNotFound, operator.Get(subscriptionPath).Status)
}

func TestUsageBatchHasAResultPerEvent(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	subscriber := operator.addSubscriber(nil)
	buildEvent := func(eventID, subscriptionID, kind string) operatorapi.UsageEvent {
		return operatorapi.UsageEvent{ExternalEventID: eventID, ExternalSubscriptionID: subscriptionID, Kind: kind, Quantity: 192, OccurredAt: apptest.StartTime}
	}

	response := operator.Post("/v1/usage-events", []any{
		buildEvent("E1", "SUB-1", "data"), buildEvent("E1", "SUB-1", "data"), buildEvent("E2", "SUB-9", "data"), buildEvent("E3", "SUB-1", "fax"),
	})

	assert.Equal(t, []operatorapi.UsageResult{
		{ExternalEventID: "E1", Result: "recorded"},
		{ExternalEventID: "E1", Result: "duplicate"},
		{ExternalEventID: "E2", Result: "unknown_subscription"},
		{ExternalEventID: "E3", Result: "invalid"},
	}, apptest.Decode[[]operatorapi.UsageResult](response))
	assert.EqualValues(t, 8000, subscriber.GetRemainingUnits(api.UnitKindData))
}
