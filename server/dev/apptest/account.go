package apptest

import (
	"net/http"

	"github.com/google/uuid"

	"sila/server/api"
)

// RechargeNumber recharges any number with 5 JOD from a saved card.
func (u User) RechargeNumber(msisdn string, cardID uuid.UUID) api.Transaction {
	u.server.t.Helper()
	return u.PayIntent(api.PaymentIntent{Type: "recharge", Method: "card", TargetMsisdn: &msisdn, AmountFils: new(int64(5000)), SavedCardID: &cardID})
}

// DeleteAccount asks for the deletion of the user's account.
func (u User) DeleteAccount(password string) Response {
	u.server.t.Helper()
	return u.Post("/v1/me/deletion", Object{"password": password})
}

// RegisterPushToken registers an Android device token for the client's session.
func (c Client) RegisterPushToken(token string) Response {
	c.server.t.Helper()
	return c.Send(http.MethodPut, "/v1/session/push-token", Object{"platform": "android", "token": token})
}
