package seed

import (
	"context"

	"github.com/google/uuid"

	"sila/server/dev/fixture"
	"sila/server/dev/simulator"
	"sila/server/internal/i18n"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
)

var (
	storeChannel = i18n.Text{En: "Sila store", Ar: "معرض صلة"}
	bankChannel  = i18n.Text{En: "Bank transfer", Ar: "حوالة بنكية"}
)

// linkedLine is one of the test login's lines.
type linkedLine struct {
	id     uuid.UUID
	msisdn string
}

func dropResult[Result any](_ Result, err error) error {
	return err
}

func (t *timeline) payWithSavedCard(ctx context.Context, intent payment.Intent) (postgres.Transaction, error) {
	intent.Method, intent.SavedCardID = postgres.PaymentMethodCard, &t.cardID
	return t.PayIntent(ctx, t.userID, intent)
}

func (t *timeline) rechargeByCard(msisdn string, amountFils int64) action {
	return func(ctx context.Context) error {
		return dropResult(t.payWithSavedCard(ctx, payment.Intent{Type: payment.IntentRecharge, TargetMsisdn: msisdn, AmountFils: &amountFils}))
	}
}

func (t *timeline) rechargeByVoucher(line linkedLine, amountFils int64) action {
	return func(ctx context.Context) error {
		code, err := t.CreateVoucher(ctx, payment.Voucher{AmountFils: amountFils})
		if err != nil {
			return err
		}
		intent := payment.Intent{Type: payment.IntentRecharge, LineID: &line.id, Method: postgres.PaymentMethodVoucher, VoucherCode: code}
		return dropResult(t.PayIntent(ctx, t.userID, intent))
	}
}

// payBill pays the line's whole amount due when amountFils is nil.
func (t *timeline) payBill(line linkedLine, amountFils *int64) action {
	return func(ctx context.Context) error {
		return dropResult(t.payWithSavedCard(ctx, payment.Intent{Type: payment.IntentBillPayment, LineID: &line.id, AmountFils: amountFils}))
	}
}

func (t *timeline) payAndRefundBill(line linkedLine) action {
	return func(ctx context.Context) error {
		transaction, err := t.payWithSavedCard(ctx, payment.Intent{Type: payment.IntentBillPayment, LineID: &line.id})
		if err != nil {
			return err
		}
		return dropResult(t.App.Payments.RefundCardPayment(ctx, transaction.Reference))
	}
}

func (t *timeline) payExternally(line linkedLine, amountFils int64, channel i18n.Text) action {
	return func(ctx context.Context) error {
		return dropResult(t.CreateExternalPayment(ctx, fixture.ExternalPayment{Msisdn: line.msisdn, AmountFils: amountFils, Channel: channel}))
	}
}

func (t *timeline) declinePayment(pay action) action {
	return func(ctx context.Context) error {
		t.Gateway.SetMode(simulator.Refusal)
		defer t.Gateway.SetMode(simulator.Success)
		return pay(ctx)
	}
}

func (t *timeline) renewFromBalance(line linkedLine) action {
	return func(ctx context.Context) error { return dropResult(t.RenewLine(ctx, t.userID, line.id, false)) }
}

func (t *timeline) renewAndPayLater(line linkedLine) action {
	return func(ctx context.Context) error { return dropResult(t.RenewLine(ctx, t.userID, line.id, true)) }
}

func (t *timeline) orderService(line linkedLine, serviceCode string) action {
	return func(ctx context.Context) error {
		return dropResult(t.ActivateService(ctx, t.userID, line.id, serviceCode))
	}
}

func (t *timeline) orderGift(line linkedLine, spec fixture.Gift) action {
	return func(ctx context.Context) error { return dropResult(t.SendGift(ctx, t.userID, line.id, spec)) }
}

func (t *timeline) receiveGift(spec fixture.Gift) action {
	return func(ctx context.Context) error { return dropResult(t.SendIncomingGift(ctx, spec)) }
}

func (t *timeline) consumeUnits(specs ...fixture.Usage) action {
	return func(ctx context.Context) error { return t.RecordUsage(ctx, specs...) }
}

// muteNotifications mutes exactly the given categories.
func (t *timeline) muteNotifications(categories []string) action {
	return func(ctx context.Context) error {
		return t.App.Notifications.SetMutedCategories(ctx, t.userID, categories)
	}
}

func (t *timeline) markNotificationsRead(ctx context.Context) error {
	return t.App.Notifications.MarkAllEntriesRead(ctx, t.userID)
}
