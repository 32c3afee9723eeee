package apptest

import (
	"net/url"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/internal/postgres"
)

// GetQuoteRefusalCode returns the problem code with which a quote for intent is refused.
func (u User) GetQuoteRefusalCode(intent api.PaymentIntent) string {
	u.server.t.Helper()
	return u.Post("/v1/quotes", intent).DecodeProblem().Code
}

// SendPayment posts a payment with the given idempotency key.
func (u User) SendPayment(key uuid.UUID, intent api.PaymentIntent, quotedTotalFils int64) Response {
	u.server.t.Helper()
	body := api.PaymentRequest{Intent: intent, QuotedTotalFils: quotedTotalFils}
	return u.WithHeader("Idempotency-Key", key.String()).Post("/v1/transactions", body)
}

// PayIntent quotes intent and pays it with a new key, as the app does.
func (u User) PayIntent(intent api.PaymentIntent) api.Transaction {
	u.server.t.Helper()
	quote := Decode[api.Quote](u.Post("/v1/quotes", intent))
	return Decode[api.Transaction](u.SendPayment(uuid.New(), intent, quote.TotalFils))
}

// RechargeNumber recharges any number with 5 JOD from a saved card.
func (u User) RechargeNumber(msisdn string, cardID uuid.UUID) api.Transaction {
	u.server.t.Helper()
	return u.PayIntent(api.PaymentIntent{Type: "recharge", Method: "card", TargetMsisdn: &msisdn, AmountFils: new(int64(5000)), SavedCardID: &cardID})
}

// SubmitCardPage posts a form to the gateway's page, as the payer's browser does.
func (s *Server) SubmitCardPage(actionURL *string, form url.Values) {
	s.t.Helper()
	require.NotNil(s.t, actionURL)
	response, err := s.httpClient.PostForm(*actionURL, form)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
}

// EnterCard submits one of the gateway's test cards on its page, with the expiry 08/30.
func (s *Server) EnterCard(actionURL *string, cardNumber string) {
	s.t.Helper()
	s.SubmitCardPage(actionURL, url.Values{"number": {cardNumber}, "expiry": {"08/30"}})
}

// SumLedgerAccount returns the sum of every entry on account.
func (s *Server) SumLedgerAccount(account postgres.LedgerAccount) (sumFils int64) {
	s.t.Helper()
	row := s.App.DB.Pool.QueryRow(s.t.Context(), "SELECT coalesce(sum(amount_fils), 0) FROM ledger_entries WHERE account = $1", account)
	require.NoError(s.t, row.Scan(&sumFils))
	return sumFils
}
