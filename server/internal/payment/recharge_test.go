package payment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator/gateway"
)

type payer struct {
	apptest.User
	line   api.Line
	cardID uuid.UUID
}

func addPayer(server *apptest.Server, cardNumber string, spec fixture.Subscription) payer {
	user := server.AddUser()
	return payer{User: user, line: user.AddLine(spec), cardID: user.AddCard(cardNumber)}
}

func startServerWithPayer(t *testing.T, cardNumber string) (*apptest.Server, payer) {
	server := apptest.StartServer(t)
	return server, addPayer(server, cardNumber, fixture.Subscription{})
}

func (p payer) buildRechargeTo(msisdn string, amountFils int64) api.PaymentIntent {
	return api.PaymentIntent{Type: "recharge", TargetMsisdn: &msisdn, AmountFils: &amountFils, Method: "card", SavedCardID: &p.cardID}
}

func (p payer) buildRecharge(amountFils int64) api.PaymentIntent {
	return p.buildRechargeTo(p.line.Msisdn, amountFils)
}

func (p payer) getBalanceFils() int {
	return int(p.GetLine(p.line.ID).BalanceFils)
}

func TestRechargeWithSavedCardCreditsTheBalance(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t, gateway.ApprovedCard)

	transaction := user.PayIntent(user.buildRecharge(10_000))

	assert.Equal(t, api.TransactionStatusSucceeded, transaction.Status)
	assert.Equal(t, 10_000, user.getBalanceFils())
}

func TestRechargeRepaysDebtBeforeCreditingBalance(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	cases := []struct{ amountFils, expectedDebtFils, expectedBalanceFils int64 }{
		{3000, 2000, 2000},
		{5000, 0, 2000},
		{10_000, 0, 7000},
	}
	for _, testCase := range cases {
		user := addPayer(server, gateway.ApprovedCard, fixture.Subscription{BalanceFils: 2000, DebtFils: 5000})

		user.PayIntent(user.buildRecharge(testCase.amountFils))

		line := user.GetLine(user.line.ID)
		assert.Equal(t, testCase.expectedDebtFils, line.DeferredDebtFils)
		assert.Equal(t, testCase.expectedBalanceFils, line.BalanceFils)
	}
}

func TestQuoteShowsDebtRepaymentForOwnLine(t *testing.T) {
	t.Parallel()
	user := addPayer(apptest.StartServer(t), gateway.ApprovedCard, fixture.Subscription{BalanceFils: 2000, DebtFils: 5000})

	quote := apptest.Decode[api.Quote](user.Post("/v1/quotes", user.buildRecharge(10_000)))

	assert.EqualValues(t, 5000, *quote.DebtRepaidFils)
	assert.EqualValues(t, 7000, *quote.BalanceAfterFils)
}

func TestPayingAnUnlinkedNumberRevealsNoBalanceOrDebt(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.ApprovedCard)
	intent := user.buildRechargeTo(server.AddSubscription(fixture.Subscription{DebtFils: 5000}).Msisdn, 10_000)

	for _, response := range []apptest.Response{user.Post("/v1/quotes", intent), user.SendPayment(uuid.New(), intent, 10_000)} {
		assert.Equal(t, http.StatusOK, response.Status)
		assert.NotRegexp(t, "debt|credited|balance|lineId", string(response.Body))
	}
}

func TestLinkedUserDoesNotSeeThePayersCard(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.ApprovedCard)
	recipient := server.AddUser()

	transaction := user.PayIntent(user.buildRechargeTo(recipient.AddLine(fixture.Subscription{}).Msisdn, 5000))

	assert.Nil(t, recipient.GetTransaction(transaction.ID).Card)
}

func TestRechargeOutsideRangeOrStepIsRefused(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t, gateway.ApprovedCard)

	for _, amountFils := range []int64{0, 499, 750, 200_500} {
		response := user.SendPayment(uuid.New(), user.buildRecharge(amountFils), amountFils)
		assert.Equal(t, "recharge_amount_invalid", response.DecodeProblem().Code)
	}
}

func TestRechargeWithoutCardOrVoucherIsRefused(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t, gateway.ApprovedCard)
	intent := user.buildRecharge(5000)

	for _, intent.Method = range []api.PaymentMethod{"balance", "external"} {
		assert.Equal(t, "method_not_accepted", user.SendPayment(uuid.New(), intent, 5000).DecodeProblem().Code)
	}
}

func TestUnknownNumberIsRefused(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t, gateway.ApprovedCard)

	refusal := user.Post("/v1/quotes", user.buildRechargeTo("799999999", 5000)).DecodeProblem()

	assert.Equal(t, "This isn't a Sila number", refusal.Detail)
}

func TestSuspendedLineCanBeRecharged(t *testing.T) {
	t.Parallel()
	user := addPayer(apptest.StartServer(t), gateway.ApprovedCard, fixture.Subscription{IsSuspended: true})

	assert.Equal(t, api.TransactionStatusSucceeded, user.PayIntent(user.buildRecharge(5000)).Status)
}

func TestSavedCardsPayAtMost200ADayToUnlinkedNumbers(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.ApprovedCard)
	msisdn := server.AddSubscription(fixture.Subscription{}).Msisdn
	user.PayIntent(user.buildRechargeTo(msisdn, 200_000))

	assert.Equal(t, "unlinked_daily_limit", user.Post("/v1/quotes", user.buildRechargeTo(msisdn, 500)).DecodeProblem().Code)
	server.Clock.AdvanceTime(12 * time.Hour)
	assert.Equal(t, http.StatusOK, user.Post("/v1/quotes", user.buildRechargeTo(msisdn, 500)).Status)
}

func TestAnotherUsersCardIsRefused(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.ApprovedCard)

	assert.Equal(t, "card_removed", server.AddUser().SendPayment(uuid.New(), user.buildRecharge(5000), 5000).DecodeProblem().Code)
}

func TestReassignedNumberIsRefused(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t, gateway.ApprovedCard)
	intent := user.buildRecharge(5000)
	intent.SubscriptionID = new(uuid.New())

	assert.Equal(t, "subscription_ended", user.SendPayment(uuid.New(), intent, 5000).DecodeProblem().Code)
}
