package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator/gateway"
	"sila/server/internal/calendar"
	"sila/server/internal/notification"
)

// runReminders runs the periodic job at an hour of a day of January 2027. The clock starts on the 9th.
func runReminders(t testing.TB, server *apptest.Server, day, hour int) {
	server.Clock.SetTime(time.Date(2027, time.January, day, hour, 0, 0, 0, calendar.Zone))
	require.NoError(t, server.App.Notifications.StartDailyReminders(t.Context()))
	server.RunJobs()
}

// collectReminders runs the job daily until 25 January and returns the new bodies by day.
func collectReminders(t *testing.T, server *apptest.Server, user apptest.User) map[int][]string {
	bodiesByDay, knownCount := map[int][]string{}, len(listBodies(user))
	for day := 10; day <= 25; day++ {
		runReminders(t, server, day, 9)
		if bodies := listBodies(user); len(bodies) > knownCount {
			bodiesByDay[day], knownCount = bodies[:len(bodies)-knownCount], len(bodies)
		}
	}
	return bodiesByDay
}

// addUserWithInvoice adds a postpaid line with an invoice of 30 JOD that is due on 15 January.
func addUserWithInvoice(server *apptest.Server) apptest.User {
	user := server.AddUser()
	user.AddLine(fixture.Subscription{Msisdn: msisdn, PlanCode: fixture.PostpaidPlan})
	server.AddInvoice(fixture.Invoice{Msisdn: msisdn, AmountFils: 30_000, DaysUntilDue: new(6)})
	return user
}

func payBill(payer apptest.User, amountFils int64) {
	cardID := payer.AddCard(gateway.ApprovedCard)
	payer.PayIntent(api.PaymentIntent{Type: "bill_payment", Method: "card", TargetMsisdn: new(msisdn), AmountFils: &amountFils, SavedCardID: &cardID})
}

func TestBillRemainderIsAnnouncedThreeDaysBeforeAndOneDayAfterItsDueDate(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := addUserWithInvoice(server)
	payBill(user, 5000)

	assert.Equal(t, map[int][]string{
		12: {"25.000 JOD for 0790000101 is due on 15 January."},
		16: {"25.000 JOD for 0790000101 was due on 15 January. You can pay it in the app."},
	}, collectReminders(t, server, user))
}

func TestPaidBillGetsNoReminder(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := addUserWithInvoice(server)
	payBill(user, 30_000)

	assert.Empty(t, collectReminders(t, server, user))
}

func TestPlanIsAnnouncedTwoDaysBeforeItExpires(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)

	expected := map[int][]string{19: {"The plan of 0790000101 is valid until 21 January. Renew it for 5.000 JOD."}}
	assert.Equal(t, expected, collectReminders(t, server, user.User))
}

func TestDebtIsAnnouncedOneDayBeforeItIsDue(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	user.AddLine(fixture.Subscription{Msisdn: msisdn, DebtFils: 5000, DaysUntilExpiry: new(30)})

	expected := map[int][]string{15: {"5.000 JOD on 0790000101 is due on 16 January. Recharge to repay it."}}
	assert.Equal(t, expected, collectReminders(t, server, user))
}

func TestRemindersDoNotStartAtNight(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)

	runReminders(t, server, 19, 8)
	runReminders(t, server, 19, 21)

	assert.Empty(t, listInbox(user.User))
}

func TestReminderOfAMissedDayIsSentOnTheNextRun(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)

	runReminders(t, server, 21, 9)

	assert.Len(t, listInbox(user.User), 1)
}

func TestSecondRunOfADayEnqueuesNothing(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	runReminders(t, server, 10, 9)

	require.NoError(t, server.App.Notifications.StartDailyReminders(t.Context()))

	messages, err := server.App.NewDispatcher().ClaimMessages(t.Context(), 10)
	require.NoError(t, err)
	assert.Empty(t, messages)
}

func TestRemindersContinueBeyondOneBatch(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	invoiceCount := notification.ReminderBatchSize + 1
	user := server.AddUser()
	line := user.AddLine(fixture.Subscription{PlanCode: fixture.PostpaidPlan})
	server.ExecSQL(`
		INSERT INTO invoices (id, subscription_id, number, period_start, period_end, due_date, amount_fils, created_at)
		SELECT gen_random_uuid(), $1, number, '2026-12-01', '2026-12-31', '2027-01-15', 30000, now()
		FROM generate_series(1, $2::integer) number`, line.SubscriptionID, invoiceCount)

	runReminders(t, server, 12, 9)

	assert.Equal(t, invoiceCount, user.GetHome().UnreadNotificationCount)
}
