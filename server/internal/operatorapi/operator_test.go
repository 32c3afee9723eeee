package operatorapi_test

import (
	"testing"

	"github.com/samber/lo"

	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/internal/operatorapi"
)

const subscriptionPath = "/v1/subscriptions/SUB-1"

// operator is a client of the operator API.
type operator struct {
	apptest.Client
	server *apptest.Server
}

func startOperator(t *testing.T) operator {
	server := apptest.StartServerWithTariffs(t)
	return operator{Client: server.NewOperatorClient(), server: server}
}

// buildRecord returns the prepaid subscription SUB-1 with overrides.
func buildRecord(overrides apptest.Object) apptest.Object {
	return lo.Assign(apptest.Object{
		"externalSubscriptionId": "SUB-1", "msisdn": "790000001", "planCode": fixture.PrepaidPlan,
		"status": "active", "payLaterEligible": false, "periodEndDate": "2027-01-20",
	}, overrides)
}

func (o operator) saveSubscription(overrides apptest.Object) apptest.Response {
	return o.Post("/v1/subscriptions", []any{buildRecord(overrides)})
}

func (o operator) getSubscription() operatorapi.Subscription {
	return apptest.Decode[operatorapi.Subscription](o.Get(subscriptionPath))
}

// addSubscriber creates SUB-1 and links it to a new user.
func (o operator) addSubscriber(overrides apptest.Object) apptest.Subscriber {
	user := o.server.AddUser()
	o.saveSubscription(overrides).RequireNoContent()
	o.Put(subscriptionPath+"/link", apptest.Object{"email": user.Email}).RequireNoContent()
	return apptest.Subscriber{User: user, Line: user.GetHome().Lines[0]}
}
