package gift_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator"
	"sila/server/dev/simulator/gateway"
)

func sendCardGift(sender, recipient apptest.Subscriber) api.Transaction {
	intent := sender.BuildGift(recipient.Line.Msisdn, "credit", 3000)
	intent.Method, intent.SavedCardID = "card", new(sender.AddCard(gateway.ApprovedCard))
	return sender.PayIntent(intent)
}

func setSubscriptionStatus(server *apptest.Server, user apptest.Subscriber, status string) {
	server.ExecSQL("UPDATE subscriptions SET status = $2 WHERE id = $1", user.Line.SubscriptionID, status)
}

func TestRejectedGiftReturnsTheAmountAndTheFee(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{})
	server.Ordering.SetMode(simulator.Refusal)
	sender.PayIntent(sender.BuildGift(recipient.Line.Msisdn, "credit", 3000))

	server.ProcessOrders()

	assert.EqualValues(t, 50_000, sender.GetCurrentLine().BalanceFils)
	assert.Zero(t, recipient.GetCurrentLine().BalanceFils)
	assert.Zero(t, server.SumLedgerAccount("gift_clearing"))
}

func TestRejectedGiftTellsOnlyTheSenderWhy(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{Msisdn: "790000002"})
	server.Ordering.SetNumberMode("790000002", simulator.Refusal)
	sender.PayIntent(sender.BuildGift("790000002", "credit", 3000))

	server.ProcessOrders()

	assert.EqualValues(t, "failed", listGifts(sender, "sent")[0].Status)
	assert.Equal(t, "Your gift didn't reach 0790000002. The network declined the request for this line. 3.100 JOD was returned to your line.",
		sender.ListStoredNotifications("gifts")[0].Body)
	assert.Empty(t, listGifts(recipient, "received"))
	assert.Empty(t, recipient.ListStoredNotifications("gifts"))
}

func TestGiftFailsWhenTheRecipientIsTerminatedWhileItsOrderIsOpen(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{})
	sender.PayIntent(sender.BuildGift(recipient.Line.Msisdn, "credit", 3000))
	setSubscriptionStatus(server, recipient, "terminated")
	newHolder := server.AddSubscriber(fixture.Subscription{Msisdn: recipient.Line.Msisdn})

	server.ProcessOrders()

	assert.EqualValues(t, 50_000, sender.GetCurrentLine().BalanceFils)
	assert.Zero(t, newHolder.GetCurrentLine().BalanceFils)
}

func TestConfirmedGiftReachesARecipientSuspendedMeanwhile(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, fundedLine, fixture.Subscription{})
	sender.PayIntent(sender.BuildGift(recipient.Line.Msisdn, "data", 500))
	setSubscriptionStatus(server, recipient, "suspended")

	server.ProcessOrders()

	assert.EqualValues(t, 8692, recipient.GetRemainingUnits("data"))
}

func TestBillGiftPaysTheRecipientsInvoiceWithoutRevealingIt(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, fundedLine, postpaidLine)
	server.AddInvoice(fixture.Invoice{Msisdn: recipient.Line.Msisdn, AmountFils: 29_000})
	transaction := sender.PayIntent(sender.BuildGift(recipient.Line.Msisdn, "bill", 10_000))

	server.ProcessOrders()

	assert.EqualValues(t, 19_000, recipient.GetCurrentLine().AmountDueFils)
	assert.Empty(t, sender.GetTransaction(transaction.ID).AppliedInvoices)
}

func TestBilledLinePaysAGiftAndItsFeeByCard(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, postpaidLine, fixture.Subscription{})
	sendCardGift(sender, recipient)

	server.ProcessOrders()

	charges := server.Gateway.ListSucceededCharges()
	require.Len(t, charges, 1)
	assert.EqualValues(t, 3100, charges[0].AmountFils)
	assert.EqualValues(t, 3000, recipient.GetCurrentLine().BalanceFils)
}

func TestRejectedCardGiftIsRefundedToTheCard(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, postpaidLine, fixture.Subscription{})
	server.Ordering.SetMode(simulator.Refusal)
	sendCardGift(sender, recipient)

	server.ProcessOrders()

	assert.True(t, server.Gateway.ListSucceededCharges()[0].Refunded)
	assert.Zero(t, server.SumLedgerAccount("card_clearing"))
	assert.Zero(t, sender.GetCurrentLine().BalanceFils)
}

func TestDeclinedCardOrdersNoGift(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, postpaidLine, fixture.Subscription{})
	server.Gateway.SetMode(simulator.Refusal)
	sendCardGift(sender, recipient)

	server.ProcessOrders()

	assert.Empty(t, server.Ordering.Records.ListValues())
	assert.Empty(t, listGifts(sender, "sent"))
}

func TestCardGiftIsRefundedWhenTheRecipientIsTerminatedDuringTheCharge(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, postpaidLine, fixture.Subscription{})
	server.Gateway.SetMode(simulator.Delay)
	sendCardGift(sender, recipient)
	setSubscriptionStatus(server, recipient, "terminated")

	server.RunJobsAfter(2 * time.Minute)

	assert.True(t, server.Gateway.ListSucceededCharges()[0].Refunded)
	assert.Empty(t, server.Ordering.Records.ListValues())
}

func TestCancellingAFundedCardGiftDoesNotStopItsDelivery(t *testing.T) {
	t.Parallel()
	server, sender, recipient := startServerWithParties(t, postpaidLine, fixture.Subscription{})
	transaction := sendCardGift(sender, recipient)
	require.NoError(t, server.App.Payments.CancelCardPayment(t.Context(), sender.ID, transaction.ID))

	server.ProcessOrders()

	assert.False(t, server.Gateway.ListSucceededCharges()[0].Refunded)
	assert.EqualValues(t, 3000, recipient.GetCurrentLine().BalanceFils)
}
