package renewal_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

func TestRenewalDeductsThePriceAndSucceedsAtOnce(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddSubscriber(fixture.Subscription{BalanceFils: 7000})

	transaction := user.PayIntent(user.BuildRenewal())

	assert.EqualValues(t, "succeeded", transaction.Status)
	assert.Equal(t, "Lamma 5", transaction.Label.En)
	assert.EqualValues(t, 2000, user.GetCurrentLine().BalanceFils)
}

func TestRenewalExtendsFromTheLaterOfTodayAndTheExpiryDate(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for daysUntilExpiry, expected := range map[int]string{12: "2027-02-20", 0: "2027-02-08", -10: "2027-02-08"} {
		user := server.AddSubscriber(fixture.Subscription{BalanceFils: 5000, DaysUntilExpiry: &daysUntilExpiry})

		user.PayIntent(user.BuildRenewal())

		assert.Equal(t, expected, user.GetCurrentLine().ExpiryDate.String(), "daysUntilExpiry %d", daysUntilExpiry)
	}
}

func TestRenewalAddsThePlanBundles(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddSubscriber(fixture.Subscription{BalanceFils: 5000})

	user.PayIntent(user.BuildRenewal())

	assert.EqualValues(t, 16_384, user.GetRemainingUnits("data"))
	assert.EqualValues(t, 2000, user.GetRemainingUnits("minutes"))
}

func TestRenewalWithAShortBalanceNamesTheShortfall(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddSubscriber(fixture.Subscription{BalanceFils: 4999, PayLaterEligible: true})

	refusal := user.SendPayment(uuid.New(), user.BuildRenewal(), 5000).DecodeProblem()

	assert.Equal(t, "Your balance is 0.001 JOD short. Recharge and try again.", refusal.Detail)
	assert.Zero(t, user.GetCurrentLine().DeferredDebtFils)
}

func TestSuspendedAndBilledLinesCannotRenew(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for expected, spec := range map[string]fixture.Subscription{
		"line_suspended":     {BalanceFils: 5000, IsSuspended: true},
		"line_not_renewable": {BalanceFils: 25_000, PlanCode: fixture.PostpaidPlan},
	} {
		user := server.AddSubscriber(spec)

		assert.Equal(t, expected, user.GetQuoteRefusalCode(user.BuildRenewal()))
	}
}

func TestRenewalCannotSpendAnotherUsersBalance(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	owner, otherUser := server.AddSubscriber(fixture.Subscription{BalanceFils: 5000}), server.AddUser()
	intentByNumber := api.PaymentIntent{Type: "renewal", Method: "balance", TargetMsisdn: &owner.Line.Msisdn}

	assert.Equal(t, "not_found", otherUser.GetQuoteRefusalCode(owner.BuildRenewal()))
	assert.Equal(t, "not_found", otherUser.GetQuoteRefusalCode(intentByNumber))
}

func TestRenewalByCardIsRefused(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddSubscriber(fixture.Subscription{BalanceFils: 5000})
	intent := user.BuildRenewal()
	intent.Method = "card"

	assert.Equal(t, "method_not_accepted", user.GetQuoteRefusalCode(intent))
}

func TestRenewalIsRefusedWhenThePriceChangedAfterTheQuote(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddSubscriber(fixture.Subscription{BalanceFils: 10_000})
	server.ExecSQL("UPDATE plans SET price_fils = 6000")

	assert.Equal(t, "quote_changed", user.SendPayment(uuid.New(), user.BuildRenewal(), 5000).DecodeProblem().Code)
}

func TestConcurrentRenewalsNeverOverdrawTheBalance(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddSubscriber(fixture.Subscription{BalanceFils: 12_000})

	statuses := apptest.RunConcurrently(8, func(int) int { return user.SendPayment(uuid.New(), user.BuildRenewal(), 5000).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 2, http.StatusConflict: 6}, lo.CountValues(statuses))
	assert.EqualValues(t, 2000, user.GetCurrentLine().BalanceFils)
	assert.Equal(t, "2027-03-22", user.GetCurrentLine().ExpiryDate.String())
}
