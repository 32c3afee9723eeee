package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
	"sila/server/dev/simulator"
	"sila/server/dev/simulator/gateway"
	"sila/server/dev/simulator/messaging"
	"sila/server/internal/operatorwebhook"
)

// listResultEmails omits the oldest email, which holds the sign-up code.
func listResultEmails(server *apptest.Server, user apptest.Subscriber) []messaging.Message {
	return lo.DropRight(server.Inbox.ListMessages(user.Email), 1)
}

func listPushes(server *apptest.Server) []operatorwebhook.Event {
	return server.Webhook.ListEvents(operatorwebhook.NotificationCreated)
}

func TestPaymentThatSettlesAfterSixtySecondsNotifiesOnceOnEachChannel(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	user.RegisterPushToken("token-1")
	transaction := user.RechargeByCard(gateway.SlowCard, 5000)
	server.RunJobsAfter(60 * time.Second)
	require.Empty(t, listInbox(user.User))

	server.Clock.AdvanceTime(15 * time.Second)
	apptest.RunConcurrently(5, func(int) error { return server.App.Payments.HandleChargeCallback(t.Context(), transaction.Reference) })
	server.RunJobs()
	server.RunJobsAfter(time.Hour)

	assert.Len(t, listInbox(user.User), 1)
	assert.Len(t, listPushes(server), 1)
	emails := listResultEmails(server, user)
	require.Len(t, emails, 1)
	assert.Contains(t, emails[0].Text, "You paid 5.000 JOD for 0790000101. Reference "+transaction.Reference)
}

func TestPaymentThatSettlesAtOnceSendsNoEmail(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)

	user.RechargeByCard(gateway.ApprovedCard, 5000)
	server.RunJobsAfter(2 * time.Minute)

	assert.Empty(t, listResultEmails(server, user))
}

func TestLateResultIsEmailedEvenIfPaymentsAreMuted(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	muteCategories(user, "payments")

	user.RechargeByCard(gateway.SlowCard, 5000)
	server.RunJobsAfter(2 * time.Minute)

	assert.Len(t, listResultEmails(server, user), 1)
}

func TestPushCarriesTheDeviceTokenAndTheUsersLanguage(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	user.RegisterPushToken("token-1")
	user.Send(http.MethodPatch, "/v1/me", apptest.Object{"language": "ar"})

	transaction := user.RechargeByCard(gateway.DeclinedCard, 5000)
	server.RunJobs()

	require.Len(t, listPushes(server), 1)
	assert.Equal(t, &operatorwebhook.Notification{
		Category: "payments",
		Language: "ar",
		Title:    "لم تتم عملية الدفع",
		Body:     "لم يتم دفع 5.000 د.أ للخط 0790000101. رصيد البطاقة غير كافٍ.",
		Link:     "/transactions/" + transaction.ID.String(),
		Devices:  []operatorwebhook.Device{{Platform: "android", Token: "token-1"}},
	}, listPushes(server)[0].Notification)
}

func TestPushTokenEndsWithItsSession(t *testing.T) {
	t.Parallel()
	cases := map[string]func(*apptest.Server, apptest.Subscriber){
		"sign-out":     func(_ *apptest.Server, user apptest.Subscriber) { user.Send(http.MethodDelete, "/v1/session", nil) },
		"idle timeout": func(server *apptest.Server, _ apptest.Subscriber) { server.Clock.AdvanceTime(30 * 24 * time.Hour) },
		"next user":    func(server *apptest.Server, _ apptest.Subscriber) { server.AddUser().RegisterPushToken("token-1") },
	}
	for name, endSession := range cases {
		t.Run(name, func(t *testing.T) {
			server, user := startServerWithSubscriber(t)
			user.RegisterPushToken("token-1")
			user.RechargeByCard(gateway.ApprovedCard, 5000)

			endSession(server, user)
			server.RunJobs()

			assert.Empty(t, listPushes(server))
		})
	}
}

func TestPushIsRetriedAfterAWebhookOutage(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	user.RegisterPushToken("token-1")
	server.Webhook.SetMode(simulator.Outage)
	user.RechargeByCard(gateway.ApprovedCard, 5000)
	server.RunJobs()

	server.Webhook.SetMode(simulator.Success)
	server.RunJobsAfter(time.Second)

	assert.Len(t, listPushes(server), 1)
}
