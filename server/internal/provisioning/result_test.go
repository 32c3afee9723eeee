package provisioning_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator"
)

func startServerWithPartialOrder(t *testing.T) (*apptest.Server, apptest.Subscriber, api.Transaction) {
	server, user := startServerWithSubscriber(t, simulator.Success)
	transaction := submitServiceOrder(server, user)
	server.Ordering.SetOrderState(transaction.Reference, "partial")
	server.RunJobsAfter(time.Second)
	return server, user, transaction
}

func TestResolvingAsCompletedSettlesTheTransaction(t *testing.T) {
	t.Parallel()
	server, user, transaction := startServerWithPartialOrder(t)

	require.NoError(t, server.App.Orders.ResolveOrder(t.Context(), transaction.Reference, "completed"))

	assert.EqualValues(t, "succeeded", user.GetTransaction(transaction.ID).Status)
}

func TestResolvingAsFailedTwiceRefundsOnce(t *testing.T) {
	t.Parallel()
	server, user, transaction := startServerWithPartialOrder(t)

	require.NoError(t, server.App.Orders.ResolveOrder(t.Context(), transaction.Reference, "failed"))
	require.NoError(t, server.App.Orders.ResolveOrder(t.Context(), transaction.Reference, "failed"))

	assert.EqualValues(t, 10_000, user.GetCurrentLine().BalanceFils)
}

func TestFinishedOrderCannotGetTheOppositeStatus(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, simulator.Success)
	renewal, err := server.RenewLine(t.Context(), user.ID, user.Line.ID, false)
	require.NoError(t, err)

	assert.EqualError(t, server.App.Orders.ResolveOrder(t.Context(), renewal.Reference, "failed"), "order_already_finished")
}

func TestResolvingAnUnknownReferenceIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	assert.EqualError(t, server.App.Orders.ResolveOrder(t.Context(), "SL-2222-2222", "failed"), "not_found")
}

func TestResolvingARenewalAsFailedRemovesItsPeriodAndRefundsIt(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, simulator.Refusal)
	transaction := user.PayIntent(user.BuildRenewal())
	server.ProcessOrders()

	require.NoError(t, server.App.Orders.ResolveOrder(t.Context(), transaction.Reference, "failed"))

	assert.EqualValues(t, 10_000, user.GetCurrentLine().BalanceFils)
	assert.Equal(t, "2027-01-21", user.GetCurrentLine().ExpiryDate.String())
	assert.EqualValues(t, 8192, user.GetRemainingUnits("data"))
}

func TestFailedPayLaterRenewalCancelsTheDebtAndReturnsWhatWasRepaid(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddSubscriber(fixture.Subscription{PayLaterEligible: true})
	transaction := user.PayIntent(user.BuildDeferredRenewal())
	user.PayIntent(user.BuildVoucherRecharge(3000))

	require.NoError(t, server.App.Orders.ResolveOrder(t.Context(), transaction.Reference, "failed"))

	assert.Zero(t, user.GetCurrentLine().DeferredDebtFils)
	assert.EqualValues(t, 3000, user.GetCurrentLine().BalanceFils)
}
