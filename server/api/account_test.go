package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator/gateway"
)

// startServer raises the request limits, so that no 429 hides the response under test.
func startServer(t *testing.T) *apptest.Server {
	const limit = "1000000"
	server := apptest.StartServerWithSettings(t, map[string]string{
		"LIMIT_ANONYMOUS_PER_IP_PER_MINUTE":     limit,
		"LIMIT_EMAIL_CODES_PER_HOUR":            limit,
		"LIMIT_PAYMENTS_PER_MINUTE":             limit,
		"LIMIT_QUOTES_PER_MINUTE":               limit,
		"LIMIT_SIGN_IN_FAILURES_PER_15_MINUTES": limit,
	})
	server.AddTariffs()
	return server
}

// createAccount returns a user who owns one of every resource, and the values that name them.
func createAccount(t *testing.T, server *apptest.Server) (apptest.Client, samples) {
	user := server.AddSubscriber(fixture.Subscription{PlanCode: fixture.PostpaidPlan})
	invoice := server.AddInvoice(fixture.Invoice{Msisdn: user.Line.Msisdn, AmountFils: 100_000, HasPDF: true})
	cardID := user.AddCard(gateway.ApprovedCard)
	idempotencyKey := uuid.New()
	payment := api.PaymentIntent{Type: "bill_payment", Method: "card", LineID: &user.Line.ID, SavedCardID: &cardID, AmountFils: new(int64(1000))}
	transaction := apptest.Decode[api.Transaction](user.SendPayment(idempotencyKey, payment, 1000))
	shortcut := apptest.Decode[api.VoiceShortcut](user.Post("/v1/voice-shortcuts", apptest.Object{"transactionId": transaction.ID, "phrase": "Pay my bill"}))
	gift, err := server.SendIncomingGift(t.Context(), fixture.Gift{Msisdn: user.Line.Msisdn, GiftType: "bill", AmountFils: 1000})
	require.NoError(t, err)
	pendingMsisdn := server.AddSubscription(fixture.Subscription{}).Msisdn
	linkRequest := apptest.Decode[api.RequestLink201JSONResponse](user.Post("/v1/link-requests", apptest.Object{"msisdn": pendingMsisdn}))

	return user.Client, samples{
		"/v1/card-setups":      apptest.Decode[api.CardSetup](user.Post("/v1/card-setups", nil)).ID.String(),
		"/v1/cards":            cardID.String(),
		"/v1/gifts":            gift.ID.String(),
		"/v1/idempotency-keys": idempotencyKey.String(),
		"/v1/invoices":         invoice.ID.String(),
		"/v1/lines":            user.Line.ID.String(),
		"/v1/link-requests":    linkRequest.ID.String(),
		"/v1/notifications":    apptest.Decode[api.NotificationPage](user.Get("/v1/notifications")).Items[0].ID.String(),
		"/v1/password-resets":  uuid.NewString(),
		"/v1/sessions":         apptest.Decode[[]api.Session](user.Get("/v1/sessions"))[0].ID.String(),
		"/v1/sign-ups":         uuid.NewString(),
		"/v1/transactions":     transaction.ID.String(),
		"/v1/voice-shortcuts":  shortcut.ID.String(),

		"Idempotency-Key": uuid.NewString(),
		"amountFils":      1000,
		"code":            server.Inbox.FindLatestCode(pendingMsisdn),
		"currentPassword": fixture.Password,
		"email":           user.Email,
		"invoiceId":       invoice.ID.String(),
		"lineId":          user.Line.ID.String(),
		"method":          "card",
		"msisdn":          pendingMsisdn,
		"newPassword":     fixture.Password,
		"password":        fixture.Password,
		"quotedTotalFils": 1000,
		"savedCardId":     cardID.String(),
		"subscriptionId":  user.Line.SubscriptionID.String(),
		"transactionId":   user.RechargeNumber(pendingMsisdn, cardID).ID.String(),
		"type":            "bill_payment",
	}
}

// createOperator returns a client of the operator API, and values that name existing records.
func createOperator(_ *testing.T, server *apptest.Server) (apptest.Client, samples) {
	subscription := server.AddSubscription(fixture.Subscription{PlanCode: fixture.PostpaidPlan})
	return server.NewOperatorClient(), samples{
		"close":                  "17:00",
		"email":                  server.AddUser().Email,
		"externalSubscriptionId": subscription.ExternalID,
		"kind":                   "data",
		"msisdn":                 subscription.Msisdn,
		"open":                   "09:00",
		"planCode":               subscription.PlanCode,
		"timeZone":               "Asia/Amman",
	}
}
