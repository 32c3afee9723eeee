//go:build faults

package faults_test

import (
	"fmt"
	"net/url"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator"
	"sila/server/dev/simulator/gateway"
)

const (
	// planWithoutData makes every data usage event a charge of a known amount.
	planWithoutData    = "dardasha_3"
	openingBalanceFils = 2000
	// The operator rejects every order for one subscriber in this many.
	rejectedSubscriberInterval = 5
)

// subscriber is a user with two lines. A subscription's external id is its number.
type subscriber struct {
	token                     string
	prepaidLine, postpaidLine api.Line
	cardID                    uuid.UUID
}

func (c *cluster) createSubscriber(index int) subscriber {
	email := fixture.GenerateEmail()
	token := c.SignUpUser(c.servers[0], email)
	user, operator := apptest.NewRemoteClient(c.t, c.servers[0].APIURL).WithToken(token), c.NewOperatorClient(c.servers[0])
	createLine := func(msisdn, planCode string, balanceFils int64) api.Line {
		operator.Post("/v1/subscriptions", []apptest.Object{{
			"externalSubscriptionId": msisdn, "msisdn": msisdn, "planCode": planCode, "status": "active",
			"payLaterEligible": true, "periodEndDate": formatDate(20), "openingBalanceFils": balanceFils,
		}}).RequireNoContent()
		operator.Put("/v1/subscriptions/"+msisdn+"/link", apptest.Object{"email": email}).RequireNoContent()
		if index%rejectedSubscriberInterval == 0 {
			c.Ordering.SetNumberMode(msisdn, simulator.Refusal)
		}
		return lo.Must(lo.Find(apptest.Decode[api.Home](user.Get("/v1/home")).Lines, func(line api.Line) bool { return line.Msisdn == msisdn }))
	}
	created := subscriber{
		token:        token,
		prepaidLine:  createLine(fmt.Sprintf("77%07d", index), planWithoutData, openingBalanceFils),
		postpaidLine: createLine(fmt.Sprintf("79%07d", index), fixture.PostpaidPlan, 0),
		cardID:       c.saveCard(user),
	}
	apptest.Decode[any](operator.Put("/v1/invoices/FIRST-"+created.postpaidLine.Msisdn, buildInvoice(created.postpaidLine)))
	return created
}

func (c *cluster) saveCard(user apptest.Client) uuid.UUID {
	setup := apptest.Decode[api.CardSetup](user.Post("/v1/card-setups", nil))
	require.NoError(c.t, submitCardPage(*setup.ActionURL, gateway.ApprovedCard))
	apptest.Decode[api.CardSetup](user.Post("/v1/card-setups/"+setup.ID.String()+"/completion", nil))
	return apptest.Decode[[]api.SavedCard](user.Get("/v1/cards"))[0].ID
}

// createVouchers issues one voucher for each operation index.
func (c *cluster) createVouchers() {
	vouchers := lo.Times(*operationCount, func(index int) apptest.Object {
		return apptest.Object{"code": formatVoucherCode(index), "batchId": "faults", "amountFils": 1000}
	})
	for batch := range slices.Chunk(vouchers, 1000) {
		c.NewOperatorClient(c.servers[0]).Post("/v1/vouchers", batch).RequireNoContent()
	}
}

func submitCardPage(actionURL, cardNumber string) error {
	response, err := httpClient.PostForm(actionURL, url.Values{"number": {cardNumber}, "expiry": {time.Now().AddDate(2, 0, 0).Format("01/06")}})
	if err != nil {
		return err
	}
	return response.Body.Close()
}

func buildInvoice(line api.Line) apptest.Object {
	const amountFils = 12_345
	return apptest.Object{
		"externalSubscriptionId": line.Msisdn, "amountFils": amountFils,
		"periodStart": formatDate(-30), "periodEnd": formatDate(-1), "dueDate": formatDate(10),
		"items": []apptest.Object{{"code": "plan", "category": "plan", "labelEn": "Plan", "labelAr": "الباقة", "amountFils": amountFils}},
	}
}

func formatVoucherCode(index int) string {
	return fmt.Sprintf("%014d", index)
}

func formatDate(daysFromNow int) string {
	return time.Now().AddDate(0, 0, daysFromNow).Format(time.DateOnly)
}
