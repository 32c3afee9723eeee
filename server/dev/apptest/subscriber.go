package apptest

import (
	"github.com/samber/lo"

	"sila/server/api"
	"sila/server/dev/fixture"
)

// Subscriber is a user with one line.
type Subscriber struct {
	User
	Line api.Line // As it was when it was linked.
}

// AddSubscriber signs up a user and links a new subscription.
func (s *Server) AddSubscriber(spec fixture.Subscription) Subscriber {
	s.t.Helper()
	user := s.AddUser()
	return Subscriber{User: user, Line: user.AddLine(spec)}
}

// GetCurrentLine returns the current state of the line.
func (s Subscriber) GetCurrentLine() api.Line {
	s.server.t.Helper()
	return s.GetLine(s.Line.ID)
}

// GetRemainingUnits returns the sum of the line's unexpired bundles of kind.
func (s Subscriber) GetRemainingUnits(kind api.UnitKind) int64 {
	s.server.t.Helper()
	balance, _ := lo.Find(s.GetCurrentLine().Units, func(balance api.UnitBalance) bool { return balance.Kind == kind })
	return balance.Remaining
}

// BuildRenewal returns the intent to renew the line from its balance.
func (s Subscriber) BuildRenewal() api.PaymentIntent {
	return api.PaymentIntent{Type: "renewal", Method: "balance", LineID: &s.Line.ID}
}

// BuildDeferredRenewal returns the intent to renew the line and pay later.
func (s Subscriber) BuildDeferredRenewal() api.PaymentIntent {
	return api.PaymentIntent{Type: "renewal", Method: "balance", LineID: &s.Line.ID, PayLater: new(true)}
}

// BuildGift returns the intent to send a gift from the line's balance. quantity is in MB for a data
// gift, and otherwise in fils.
func (s Subscriber) BuildGift(recipientMsisdn string, giftType api.GiftType, quantity int64) api.PaymentIntent {
	intent := api.PaymentIntent{Type: "gift", Method: "balance", LineID: &s.Line.ID, TargetMsisdn: &recipientMsisdn, GiftType: &giftType}
	if giftType == api.GiftTypeData {
		intent.DataMB = &quantity
	} else {
		intent.AmountFils = &quantity
	}
	return intent
}

// BuildServiceChange returns the intent to activate or deactivate a service on the line.
func (s Subscriber) BuildServiceChange(action api.ServiceAction, serviceID string) api.PaymentIntent {
	return api.PaymentIntent{Type: "service_change", Method: "balance", LineID: &s.Line.ID, ServiceID: &serviceID, ServiceAction: &action}
}

// BuildVoucherRecharge issues a voucher and returns the intent to recharge the line with it.
func (s Subscriber) BuildVoucherRecharge(amountFils int64) api.PaymentIntent {
	s.server.t.Helper()
	return api.PaymentIntent{Type: "recharge", Method: "voucher", LineID: &s.Line.ID, VoucherCode: new(s.server.AddVoucher(amountFils))}
}

// RechargeByCard saves one of the gateway's test cards and recharges the line with it.
func (s Subscriber) RechargeByCard(cardNumber string, amountFils int64) api.Transaction {
	s.server.t.Helper()
	cardID := s.AddCard(cardNumber)
	return s.PayIntent(api.PaymentIntent{Type: "recharge", Method: "card", LineID: &s.Line.ID, AmountFils: &amountFils, SavedCardID: &cardID})
}
