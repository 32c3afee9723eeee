package gift_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

var (
	fundedLine   = fixture.Subscription{BalanceFils: 50_000}
	postpaidLine = fixture.Subscription{PlanCode: fixture.PostpaidPlan}
)

func startServerWithParties(t *testing.T, senderSpec, recipientSpec fixture.Subscription) (server *apptest.Server, sender, recipient apptest.Subscriber) {
	server = apptest.StartServerWithTariffs(t)
	return server, server.AddSubscriber(senderSpec), server.AddSubscriber(recipientSpec)
}

func listGifts(user apptest.Subscriber, direction string) []api.Gift {
	return apptest.Decode[api.GiftPage](user.Get("/v1/gifts?direction=" + direction)).Items
}

func TestPendingGiftDebitsTheSenderAndHoldsTheAmount(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{})

	sender.PayIntent(sender.BuildGift(recipient.Line.Msisdn, "credit", 3000))
	server.RunJobs()

	assert.EqualValues(t, "pending", listGifts(sender, "sent")[0].Status)
	assert.EqualValues(t, 46_900, sender.GetCurrentLine().BalanceFils)
	assert.EqualValues(t, 3000, server.SumLedgerAccount("gift_clearing"))
	assert.Zero(t, recipient.GetCurrentLine().BalanceFils)
}

func TestConfirmedCreditGiftIsDeliveredWithoutAcceptance(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{})
	sender.PayIntent(sender.BuildGift(recipient.Line.Msisdn, "credit", 3000))

	server.ProcessOrders()

	assert.EqualValues(t, "delivered", listGifts(sender, "sent")[0].Status)
	assert.EqualValues(t, 3000, recipient.GetCurrentLine().BalanceFils)
	assert.Zero(t, server.SumLedgerAccount("gift_clearing"))
}

func TestDeliveredGiftHasARowInTheRecipientsHistory(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{})
	sender.PayIntent(sender.BuildGift(recipient.Line.Msisdn, "credit", 3000))

	server.ProcessOrders()

	row := recipient.GetHome().RecentTransactions[0]
	assert.EqualValues(t, "gift_received", row.Type)
	assert.Equal(t, sender.Line.Msisdn, *row.SenderMsisdn)
	assert.EqualValues(t, 3000, *row.BalanceAfterFils)
}

func TestCreditGiftRepaysDebtFirstWithoutTellingTheSender(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{DebtFils: 5000})
	transaction := sender.PayIntent(sender.BuildGift(recipient.Line.Msisdn, "credit", 3000))

	server.ProcessOrders()

	assert.EqualValues(t, 2000, recipient.GetCurrentLine().DeferredDebtFils)
	assert.Zero(t, recipient.GetCurrentLine().BalanceFils)
	assert.Nil(t, sender.GetTransaction(transaction.ID).DebtRepaidFils)
}

func TestDataGiftAddsABundleWithTheValidityOfItsOrder(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{})
	sender.PayIntent(sender.BuildGift(recipient.Line.Msisdn, "data", 500))
	server.ExecSQL("DELETE FROM gift_tariffs")

	server.ProcessOrders()

	bundle := recipient.GetLineDetail(recipient.Line.ID).Bundles[0]
	assert.Equal(t, "Gift from 0"+sender.Line.Msisdn, bundle.Name.En)
	assert.EqualValues(t, 500, bundle.Remaining)
	assert.WithinDuration(t, server.Clock.Now().AddDate(0, 0, 7), bundle.ExpiresAt, 0)
	assert.Zero(t, recipient.GetCurrentLine().BalanceFils)
}

func TestSubscriptionGiftRenewsTheRecipientsPlan(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{DaysUntilExpiry: new(-3)})
	sender.PayIntent(sender.BuildGift(recipient.Line.Msisdn, "subscription", 0))

	server.ProcessOrders()

	assert.Equal(t, "2027-02-08", recipient.GetCurrentLine().ExpiryDate.String())
	assert.EqualValues(t, 8192, recipient.GetRemainingUnits("data"))
	assert.Zero(t, recipient.GetCurrentLine().BalanceFils)
}

func TestSubscriptionGiftCreditsABilledRecipient(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, fundedLine, postpaidLine)
	sender.PayIntent(sender.BuildGift(recipient.Line.Msisdn, "subscription", 0))

	server.ProcessOrders()

	assert.EqualValues(t, 25_000, recipient.GetCurrentLine().BalanceFils)
}

func TestSubscriptionGiftBecomesCreditWhenThePlanPriceChangedMeanwhile(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{})
	sender.PayIntent(sender.BuildGift(recipient.Line.Msisdn, "subscription", 0))
	server.ExecSQL("UPDATE plans SET price_fils = 9000")

	server.ProcessOrders()

	assert.EqualValues(t, 5000, recipient.GetCurrentLine().BalanceFils)
	assert.Equal(t, "2027-01-21", recipient.GetCurrentLine().ExpiryDate.String())
}

func TestGiftBetweenAUsersOwnLinesIsDelivered(t *testing.T) {
	t.Parallel()
	server := apptest.StartServerWithTariffs(t)
	user := server.AddSubscriber(fundedLine)
	secondLine := user.AddLine(fixture.Subscription{})
	user.PayIntent(user.BuildGift(secondLine.Msisdn, "credit", 500))

	server.ProcessOrders()

	assert.EqualValues(t, 500, user.GetLine(secondLine.ID).BalanceFils)
}
