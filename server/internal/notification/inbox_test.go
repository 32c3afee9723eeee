package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator/gateway"
)

const msisdn = "790000101"

func startServerWithSubscriber(t *testing.T) (*apptest.Server, apptest.Subscriber) {
	server := apptest.StartServer(t)
	return server, server.AddSubscriber(fixture.Subscription{Msisdn: msisdn})
}

func muteCategories(user apptest.Subscriber, categories ...string) {
	user.Put("/v1/me/notification-preferences", apptest.Object{"mutedCategories": categories})
}

func listInbox(user apptest.User) []api.Notification {
	return apptest.Decode[api.NotificationPage](user.Get("/v1/notifications")).Items
}

func listBodies(user apptest.User) []string {
	return lo.Map(listInbox(user), func(item api.Notification, _ int) string { return item.Body.En })
}

func TestPaymentResultLinksToItsTransactionAndNamesItsLine(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)

	transaction := user.RechargeByCard(gateway.ApprovedCard, 5000)

	inbox := listInbox(user.User)
	require.Len(t, inbox, 1)
	assert.Equal(t, api.LocalizedText{En: "Payment successful", Ar: "تم الدفع بنجاح"}, inbox[0].Title)
	assert.Equal(t, "/transactions/"+transaction.ID.String(), inbox[0].Link)
	assert.Equal(t, &user.Line.ID, inbox[0].LineID)
}

func TestInboxPagesNewestFirst(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	user.RechargeByCard(gateway.ApprovedCard, 5000)
	server.Clock.AdvanceTime(time.Second)
	user.RechargeByCard(gateway.DeclinedCard, 5000)

	firstPage := apptest.Decode[api.NotificationPage](user.Get("/v1/notifications?limit=1"))
	secondPage := apptest.Decode[api.NotificationPage](user.Get("/v1/notifications?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, "Payment failed", firstPage.Items[0].Title.En)
	assert.Equal(t, "Payment successful", secondPage.Items[0].Title.En)
	assert.Nil(t, secondPage.NextCursor)
}

func TestReadingOneNotificationLowersTheUnreadCount(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.RechargeByCard(gateway.ApprovedCard, 5000)
	user.RechargeByCard(gateway.ApprovedCard, 5000)

	user.Put("/v1/notifications/"+listInbox(user.User)[0].ID.String()+"/read", nil)

	assert.True(t, listInbox(user.User)[0].Read)
	assert.Equal(t, 1, user.GetHome().UnreadNotificationCount)
}

func TestMarkingAllAsReadAffectsOnlyThatUser(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	payer := server.AddUser()
	payer.RechargeNumber(msisdn, payer.AddCard(gateway.ApprovedCard))

	user.Put("/v1/me/notifications-read", nil)

	assert.Equal(t, 0, user.GetHome().UnreadNotificationCount)
	assert.Equal(t, 1, payer.GetHome().UnreadNotificationCount)
}

func TestUnknownOrAnotherUsersNotificationIsNotFound(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	user.RechargeByCard(gateway.ApprovedCard, 5000)

	for _, id := range []uuid.UUID{listInbox(user.User)[0].ID, uuid.New()} {
		assert.Equal(t, http.StatusNotFound, server.AddUser().Put("/v1/notifications/"+id.String()+"/read", nil).Status)
	}
}

func TestMutedCategoryCreatesNoNotification(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	muteCategories(user, "payments")

	user.RechargeByCard(gateway.ApprovedCard, 5000)

	assert.Empty(t, listInbox(user.User))
}

func TestMutingOneCategoryLeavesTheOthers(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	muteCategories(user, "gifts")

	user.RechargeByCard(gateway.ApprovedCard, 5000)

	assert.Len(t, listInbox(user.User), 1)
}

func TestPreferencesAreStoredWithoutDuplicates(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)

	muteCategories(user, "gifts", "usage", "gifts")

	preferences := apptest.Decode[api.NotificationPreferences](user.Get("/v1/me/notification-preferences"))
	assert.Equal(t, []api.NotificationCategory{"gifts", "usage"}, preferences.MutedCategories)
}

func TestRechargeByAnotherUserNotifiesTheLinkedUserOnlyOnSuccess(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	payer := server.AddUser()

	payer.RechargeNumber(msisdn, payer.AddCard(gateway.DeclinedCard))
	payer.RechargeNumber(msisdn, payer.AddCard(gateway.ApprovedCard))

	assert.Equal(t, []string{"0790000101 received a recharge of 5.000 JOD."}, listBodies(user.User))
}

func TestBillPaymentByAnotherUserNotifiesTheLinkedUser(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user, payer := addUserWithInvoice(server), server.AddUser()

	payBill(payer, 10_000)

	assert.Contains(t, listBodies(user), "10.000 JOD was paid towards the bill of 0790000101.")
}
