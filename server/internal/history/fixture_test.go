package history_test

import (
	"cmp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator/gateway"
)

// subscriber is a user with one line and an empty history.
type subscriber struct {
	apptest.User
	server *apptest.Server
	line   api.Line
}

func startServerWithSubscriber(t testing.TB) (*apptest.Server, subscriber) {
	server := apptest.StartServer(t)
	return server, addSubscriber(server, fixture.Subscription{Msisdn: "790000101"})
}

func addSubscriber(server *apptest.Server, spec fixture.Subscription) subscriber {
	user := server.AddUser()
	return subscriber{User: user, server: server, line: user.AddLine(spec)}
}

// row describes a transaction. Its zero value is a successful card recharge of 5 JOD, made now.
type row struct {
	reference, transactionType, method, status, targetMsisdn string
	senderMsisdn                                             *string
	amountFils, feeFils                                      int64
	createdAt                                                time.Time
}

// insertRow adds a transaction without ledger entries to the subscriber's line.
func (s subscriber) insertRow(spec row) uuid.UUID {
	id := uuid.New()
	s.server.ExecSQL(`
		INSERT INTO transactions (
			id, reference, user_id, subscription_id, target_subscription_id, target_msisdn, sender_msisdn,
			type, method, status, amount_fils, fee_fils, created_at, save_card
		) VALUES ($1, $2, $3, $4, $4, $5, $6, $7, $8, $9, $10, $11, $12, false)`,
		id, cmp.Or(spec.reference, lo.RandomString(12, lo.LowerCaseLettersCharset)), s.ID, s.line.SubscriptionID,
		cmp.Or(spec.targetMsisdn, s.line.Msisdn), spec.senderMsisdn,
		cmp.Or(spec.transactionType, "recharge"), cmp.Or(spec.method, "card"), cmp.Or(spec.status, "succeeded"),
		cmp.Or(spec.amountFils, 5000), spec.feeFils, cmp.Or(spec.createdAt, s.server.Clock.Now()))
	return id
}

func (s subscriber) rechargeNumber(msisdn string, amountFils int64) api.Transaction {
	cardID := s.AddCard(gateway.ApprovedCard)
	return s.PayIntent(api.PaymentIntent{Type: "recharge", TargetMsisdn: &msisdn, AmountFils: &amountFils, Method: "card", SavedCardID: &cardID})
}

func (s subscriber) getPage(query string) api.TransactionPage {
	return apptest.Decode[api.TransactionPage](s.Get("/v1/transactions?" + query))
}

func (s subscriber) listIDs(query string) []uuid.UUID {
	return getIDs(s.getPage(query))
}

func getIDs(page api.TransactionPage) []uuid.UUID {
	return lo.Map(page.Items, func(transaction api.Transaction, _ int) uuid.UUID { return transaction.ID })
}

func parseAmmanTime(text string) time.Time {
	return lo.Must(time.Parse("2006-01-02 15:04 -07", text+" +03"))
}
