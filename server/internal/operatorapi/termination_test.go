package operatorapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/simulator/gateway"
	"sila/server/internal/operatorapi"
	"sila/server/internal/postgres"
)

func TestTerminationClosesBalanceAndDebtOnce(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	operator.saveSubscription(apptest.Object{"openingBalanceFils": 2000, "openingDebtFils": 5000}).RequireNoContent()

	for range 2 {
		closing := apptest.Decode[operatorapi.ClosingAmounts](operator.Put(subscriptionPath+"/termination", nil))
		assert.Equal(t, operatorapi.ClosingAmounts{BalanceFils: 2000, DebtFils: 5000}, closing)
	}

	assert.Zero(t, operator.getSubscription().BalanceFils)
	assert.Zero(t, operator.getSubscription().DebtFils)
	assert.EqualValues(t, -3000, operator.server.SumLedgerAccount(postgres.LedgerAccountClosing))
}

func TestTerminationEndsTheLink(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	subscriber := operator.addSubscriber(nil)

	operator.Put(subscriptionPath+"/termination", nil)

	assert.Empty(t, subscriber.GetHome().Lines)
}

func TestTerminatedSubscriptionCannotBeReactivated(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	operator.saveSubscription(nil).RequireNoContent()
	operator.Put(subscriptionPath+"/termination", nil)

	refusal := operator.saveSubscription(nil).DecodeProblem()

	assert.Equal(t, "/0/externalSubscriptionId: names a terminated subscription", *refusal.Cause)
}

func TestNewHolderOfAReassignedNumberSeesNothingOfTheOldOne(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	oldRecharge := operator.addSubscriber(nil).RechargeByCard(gateway.ApprovedCard, 5000)
	newHolder := operator.server.AddUser()

	for range 2 {
		response := operator.Put(subscriptionPath+"/reassignment", buildRecord(apptest.Object{"externalSubscriptionId": "SUB-2", "openingBalanceFils": 1000}))
		require.Equal(t, http.StatusOK, response.Status)
	}
	operator.Put("/v1/subscriptions/SUB-2/link", apptest.Object{"email": newHolder.Email}).RequireNoContent()

	assert.EqualValues(t, 1000, newHolder.GetHome().Lines[0].BalanceFils)
	assert.Equal(t, http.StatusNotFound, newHolder.Get("/v1/transactions/"+oldRecharge.ID.String()).Status)
}

func TestRefusedReassignmentTerminatesNothing(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	operator.saveSubscription(nil).RequireNoContent()
	successors := map[string]apptest.Object{
		"unknown plan":   {"externalSubscriptionId": "SUB-2", "planCode": "unknown"},
		"another number": {"externalSubscriptionId": "SUB-2", "msisdn": "790000002"},
		"the same id":    nil,
	}
	for name, overrides := range successors {
		operator.Put(subscriptionPath+"/reassignment", buildRecord(overrides)).DecodeProblem()

		assert.EqualValues(t, "active", operator.getSubscription().Status, name)
	}
}

func TestOperatorLinksDespiteALock(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	operator.saveSubscription(nil).RequireNoContent()
	user := operator.server.AddUser()
	request := apptest.Decode[api.RequestLink201JSONResponse](user.Post("/v1/link-requests", apptest.Object{"msisdn": "790000001"}))
	var refusal api.Problem
	for range 5 {
		wrongCode := apptest.AlterCode(operator.server.Inbox.FindLatestCode("790000001"))
		refusal = user.Post("/v1/link-requests/"+request.ID.String()+"/verification", apptest.Object{"code": wrongCode}).DecodeProblem()
	}
	require.Equal(t, "linking_locked", refusal.Code)

	operator.Put(subscriptionPath+"/link", apptest.Object{"email": strings.ToUpper(user.Email)}).RequireNoContent()

	assert.Len(t, user.GetHome().Lines, 1)
}

func TestRepeatedLinkKeepsTheLine(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	subscriber := operator.addSubscriber(nil)

	operator.Put(subscriptionPath+"/link", apptest.Object{"email": subscriber.Email}).RequireNoContent()

	assert.Equal(t, subscriber.Line.ID, subscriber.GetHome().Lines[0].ID)
}

func TestAnotherUserCanBeLinkedOnlyAfterARelease(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	oldUser := operator.addSubscriber(nil)
	link := apptest.Object{"email": operator.server.AddUser().Email}
	require.Equal(t, "line_linked_elsewhere", operator.Put(subscriptionPath+"/link", link).DecodeProblem().Code)

	for range 2 {
		operator.Send(http.MethodDelete, subscriptionPath+"/link", nil).RequireNoContent()
	}

	assert.Empty(t, oldUser.GetHome().Lines)
	operator.Put(subscriptionPath+"/link", link).RequireNoContent()
}
