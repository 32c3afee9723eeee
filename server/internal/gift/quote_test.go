package gift_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator"
)

func TestDataGiftQuoteComesFromTheTariff(t *testing.T) {
	t.Parallel()
	_, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{})
	intent := sender.BuildGift(recipient.Line.Msisdn, "data", 500)
	intent.AmountFils = new(int64(1))

	quote := apptest.Decode[api.Quote](sender.Post("/v1/quotes", intent))

	assert.Equal(t, "500 MB of data", quote.Label.En)
	assert.EqualValues(t, 1000, quote.AmountFils)
	assert.EqualValues(t, 100, quote.FeeFils)
}

func TestSubscriptionGiftQuoteRevealsOnlyThePlanPrice(t *testing.T) {
	t.Parallel()
	_, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{BalanceFils: 700, DebtFils: 900})

	quote := apptest.Decode[api.Quote](sender.Post("/v1/quotes", sender.BuildGift(recipient.Line.Msisdn, "subscription", 0)))

	assert.Equal(t, api.Quote{
		Type:             "gift_sent",
		LineID:           &sender.Line.ID,
		SubscriptionID:   recipient.Line.SubscriptionID,
		TargetMsisdn:     recipient.Line.Msisdn,
		Label:            &api.LocalizedText{En: "Subscription", Ar: "اشتراك"},
		AmountFils:       5000,
		FeeFils:          100,
		TotalFils:        5100,
		BalanceAfterFils: new(int64(44_900)),
	}, quote)
}

func TestGiftAmountsAndRecipientsFollowTheirType(t *testing.T) {
	t.Parallel()
	server := apptest.StartServerWithTariffs(t)
	sender := server.AddSubscriber(fixture.Subscription{BalanceFils: 300_000})
	prepaid := server.AddSubscription(fixture.Subscription{}).Msisdn
	postpaid := server.AddSubscription(postpaidLine).Msisdn
	fiber := server.AddSubscription(fixture.Subscription{PlanCode: fixture.FiberPlan}).Msisdn
	suspended := server.AddSubscription(fixture.Subscription{IsSuspended: true}).Msisdn

	for _, testCase := range []struct {
		recipient    string
		giftType     api.GiftType
		quantity     int64
		expectedCode string // Empty when the gift is accepted.
	}{
		{prepaid, "credit", 499, "gift_credit_amount_invalid"},
		{prepaid, "credit", 500, ""},
		{prepaid, "credit", 20_000, ""},
		{prepaid, "credit", 20_001, "gift_credit_amount_invalid"},
		{postpaid, "credit", 1000, "gift_recipient_billed"},
		{suspended, "credit", 1000, ""},
		{postpaid, "bill", 499, "gift_bill_amount_invalid"},
		{postpaid, "bill", 500, ""},
		{postpaid, "bill", 200_000, ""},
		{postpaid, "bill", 200_001, "gift_bill_amount_invalid"},
		{prepaid, "bill", 1000, "gift_recipient_not_billed"},
		{prepaid, "data", 99, "gift_unavailable"},
		{prepaid, "data", 501, "gift_unavailable"},
		{postpaid, "data", 500, ""},
		{fiber, "data", 500, "gift_recipient_ineligible"},
		{suspended, "subscription", 0, "gift_recipient_ineligible"},
		{sender.Line.Msisdn, "credit", 1000, "gift_to_same_line"},
		{"799999999", "credit", 1000, "number_unknown"},
	} {
		response := sender.Post("/v1/quotes", sender.BuildGift(testCase.recipient, testCase.giftType, testCase.quantity))

		var actualCode string
		if response.Status != http.StatusOK {
			actualCode = response.DecodeProblem().Code
		}
		assert.Equal(t, testCase.expectedCode, actualCode, "%+v", testCase)
	}
}

func TestGiftIsRefusedForAnIneligibleSender(t *testing.T) {
	t.Parallel()
	server := apptest.StartServerWithTariffs(t)
	recipient := server.AddSubscription(fixture.Subscription{})
	for expected, spec := range map[string]fixture.Subscription{
		"balance_insufficient": {BalanceFils: 1099}, // It covers the amount but not the fee.
		"gift_while_in_debt":   {BalanceFils: 5000, DebtFils: 1},
		"line_suspended":       {BalanceFils: 5000, IsSuspended: true},
		"method_not_accepted":  {BalanceFils: 5000, PlanCode: fixture.PostpaidPlan},
	} {
		sender := server.AddSubscriber(spec)

		assert.Equal(t, expected, sender.GetQuoteRefusalCode(sender.BuildGift(recipient.Msisdn, "credit", 1000)))
	}
}

func TestLineWithABalanceCannotGiftByCard(t *testing.T) {
	t.Parallel()
	_, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{})
	intent := sender.BuildGift(recipient.Line.Msisdn, "credit", 1000)
	intent.Method = "card"

	assert.Equal(t, "method_not_accepted", sender.GetQuoteRefusalCode(intent))
}

func TestGiftFromAnotherUsersLineIsNotFound(t *testing.T) {
	t.Parallel()
	_, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{})

	assert.Equal(t, "not_found", recipient.GetQuoteRefusalCode(sender.BuildGift(recipient.Line.Msisdn, "credit", 1000)))
}

func TestLineSendsAtMostTenGiftsPerCalendarDay(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{})
	intent := sender.BuildGift(recipient.Line.Msisdn, "credit", 500)
	for range 10 {
		sender.PayIntent(intent)
	}

	assert.Equal(t, "gift_daily_limit", sender.GetQuoteRefusalCode(intent))

	server.Clock.AdvanceTime(12 * time.Hour) // Midnight in Amman.
	assert.Equal(t, http.StatusOK, sender.Post("/v1/quotes", intent).Status)
}

func TestFailedGiftsDoNotCountTowardsTheDailyLimit(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{})
	intent := sender.BuildGift(recipient.Line.Msisdn, "credit", 500)
	for range 10 {
		sender.PayIntent(intent)
	}
	server.Ordering.SetMode(simulator.Refusal)

	server.ProcessOrders()

	assert.Equal(t, http.StatusOK, sender.Post("/v1/quotes", intent).Status)
}

func TestConcurrentGiftsAndRenewalsNeverOverdrawTheBalance(t *testing.T) {
	t.Parallel()
	_, sender, recipient := startServerWithParties(t, fixture.Subscription{BalanceFils: 16_000}, fixture.Subscription{})
	intents := []api.PaymentIntent{sender.BuildGift(recipient.Line.Msisdn, "credit", 4900), sender.BuildRenewal()}

	statuses := apptest.RunConcurrently(10, func(index int) int { return sender.SendPayment(uuid.New(), intents[index%2], 5000).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 3, http.StatusConflict: 7}, lo.CountValues(statuses))
	assert.EqualValues(t, 1000, sender.GetCurrentLine().BalanceFils)
}

func TestOppositeGiftsDoNotDeadlock(t *testing.T) {
	t.Parallel()
	server, first, second := startServerWithParties(t, fundedLine, fundedLine)
	users := []apptest.Subscriber{first, second}

	deliveryErrors := apptest.RunConcurrently(20, func(index int) error {
		sender, recipient := users[index%2], users[1-index%2]
		transaction := sender.PayIntent(sender.BuildGift(recipient.Line.Msisdn, "credit", 1000))
		return server.App.Orders.ResolveOrder(t.Context(), transaction.Reference, "completed")
	})

	assert.Empty(t, lo.Compact(deliveryErrors))
	assert.EqualValues(t, 49_000, first.GetCurrentLine().BalanceFils)
	assert.EqualValues(t, 49_000, second.GetCurrentLine().BalanceFils)
}
