package renewal_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

var eligibleLine = fixture.Subscription{BalanceFils: 2000, PayLaterEligible: true}

func TestPayLaterQuoteShowsTheDueDateAndTheNewExpiry(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddSubscriber(eligibleLine)

	quote := apptest.Decode[api.Quote](user.Post("/v1/quotes", user.BuildDeferredRenewal()))

	assert.EqualValues(t, "renewal_deferred", quote.Type)
	assert.EqualValues(t, 5000, quote.TotalFils)
	assert.Equal(t, "2027-01-16", quote.DebtDueDate.String())
	assert.Equal(t, "2027-02-20", quote.ValidUntil.String())
}

func TestPayLaterCreatesADebtAndLeavesTheBalance(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddSubscriber(eligibleLine)

	user.PayIntent(user.BuildDeferredRenewal())

	line := user.GetCurrentLine()
	assert.EqualValues(t, 2000, line.BalanceFils)
	assert.EqualValues(t, 5000, line.DeferredDebtFils)
	assert.Equal(t, "2027-01-16", line.DebtDueDate.String())
	assert.Equal(t, "2027-02-20", line.ExpiryDate.String())
}

func TestRechargeOf10AfterPayLaterAdds5AndEndsAt7(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddSubscriber(eligibleLine)
	user.PayIntent(user.BuildDeferredRenewal())

	recharge := user.PayIntent(user.BuildVoucherRecharge(10_000))

	assert.EqualValues(t, 5000, *recharge.CreditedFils)
	assert.EqualValues(t, 7000, *recharge.BalanceAfterFils)
	assert.Zero(t, user.GetCurrentLine().DeferredDebtFils)
}

func TestRechargeOf10AfterPayLaterEndsAt5WhenTheBalanceWasSpent(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddSubscriber(eligibleLine)
	user.PayIntent(user.BuildDeferredRenewal())
	// The bundles cover 400 of the messages.
	require.NoError(t, server.RecordUsage(t.Context(), fixture.Usage{Msisdn: user.Line.Msisdn, Kind: "sms", Quantity: 500, UnitPriceFils: 20}))

	recharge := user.PayIntent(user.BuildVoucherRecharge(10_000))

	assert.EqualValues(t, 5000, *recharge.BalanceAfterFils)
}

func TestPayLaterIsRefusedUnlessItsConditionsHold(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for expected, spec := range map[string]fixture.Subscription{
		"pay_later_not_eligible":  {},
		"pay_later_while_in_debt": {PayLaterEligible: true, DebtFils: 1},
		"line_suspended":          {PayLaterEligible: true, IsSuspended: true},
	} {
		user := server.AddSubscriber(spec)

		assert.Equal(t, expected, user.GetQuoteRefusalCode(user.BuildDeferredRenewal()))
	}
}

func TestPayLaterIsRefusedWhenARechargeCoveredThePriceAfterTheQuote(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddSubscriber(eligibleLine)
	quote := apptest.Decode[api.Quote](user.Post("/v1/quotes", user.BuildDeferredRenewal()))
	user.PayIntent(user.BuildVoucherRecharge(3000))

	refusal := user.SendPayment(uuid.New(), user.BuildDeferredRenewal(), quote.TotalFils).DecodeProblem()

	assert.Equal(t, "pay_later_not_needed", refusal.Code)
}

func TestConcurrentPayLaterRenewalsCreateOneDebt(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddSubscriber(eligibleLine)

	statuses := apptest.RunConcurrently(8, func(int) int { return user.SendPayment(uuid.New(), user.BuildDeferredRenewal(), 5000).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, lo.CountValues(statuses))
	assert.EqualValues(t, 5000, user.GetCurrentLine().DeferredDebtFils)
}
