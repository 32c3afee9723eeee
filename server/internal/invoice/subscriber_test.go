package invoice_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator/gateway"
	"sila/server/internal/problem"
)

// subscriber is a user with a postpaid line and a saved card.
type subscriber struct {
	apptest.User
	server *apptest.Server
	line   api.Line
	cardID uuid.UUID
}

func startServerWithSubscriber(t *testing.T) (*apptest.Server, subscriber) {
	server := apptest.StartServer(t)
	return server, addSubscriber(server)
}

func addSubscriber(server *apptest.Server) subscriber {
	user := server.AddUser()
	line := user.AddLine(fixture.Subscription{PlanCode: fixture.PostpaidPlan})
	return subscriber{User: user, server: server, line: line, cardID: user.AddCard(gateway.ApprovedCard)}
}

func (s subscriber) addInvoice(monthsAgo int, amountFils int64) uuid.UUID {
	return s.server.AddInvoice(fixture.Invoice{Msisdn: s.line.Msisdn, MonthsAgo: &monthsAgo, AmountFils: amountFils}).ID
}

func (s subscriber) buildLinePayment() api.PaymentIntent {
	return api.PaymentIntent{Type: "bill_payment", Method: "card", LineID: &s.line.ID, SavedCardID: &s.cardID}
}

func (s subscriber) buildInvoicePayment(invoiceID uuid.UUID) api.PaymentIntent {
	intent := s.buildLinePayment()
	intent.InvoiceID = &invoiceID
	return intent
}

func (s subscriber) buildPartPayment(invoiceID uuid.UUID, amountFils int64) api.PaymentIntent {
	intent := s.buildInvoicePayment(invoiceID)
	intent.AmountFils = &amountFils
	return intent
}

func (s subscriber) buildNumberPayment(msisdn string, amountFils int64) api.PaymentIntent {
	intent := s.buildLinePayment()
	intent.LineID, intent.TargetMsisdn, intent.AmountFils = nil, &msisdn, &amountFils
	return intent
}

// startPendingPayment pays with a new card and leaves its card page open.
func (s subscriber) startPendingPayment(intent api.PaymentIntent) api.Transaction {
	intent.SavedCardID = nil
	return s.PayIntent(intent)
}

func (s subscriber) getQuoteProblem(intent api.PaymentIntent) api.Problem {
	return s.Post("/v1/quotes", intent).DecodeProblem()
}

func (s subscriber) listInvoices() []api.Invoice {
	return apptest.Decode[[]api.Invoice](s.Get("/v1/lines/" + s.line.ID.String() + "/invoices"))
}

func (s subscriber) getRemainingFils(invoiceID uuid.UUID) int {
	return int(s.GetInvoice(invoiceID).Invoice.RemainingFils)
}

func (s subscriber) getCreditFils() int {
	return int(s.GetLine(s.line.ID).BalanceFils)
}

func getProblemCode(t *testing.T, err error) string {
	t.Helper()
	refusal, isRefusal := problem.As(err)
	require.True(t, isRefusal, "expected a refusal, got %v", err)
	return refusal.Code
}
