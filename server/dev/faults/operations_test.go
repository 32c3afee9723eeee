//go:build faults

package faults_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"sila/server/api"
	"sila/server/dev/simulator/gateway"
	"sila/server/internal/operatorapi"
)

type operationKind struct {
	name    string
	percent int
	run     func(*operation, context.Context) error
}

// The percentages sum to 100.
var operationKinds = []operationKind{
	{"recharge by saved card", 14, (*operation).rechargeBySavedCard},
	{"recharge by declined card", 3, (*operation).rechargeByDeclinedCard},
	{"recharge on the card page", 12, (*operation).rechargeOnCardPage},
	{"recharge by voucher", 12, (*operation).rechargeByVoucher},
	{"recharge and operator refund", 5, (*operation).refundRecharge},
	{"bill payment", 10, (*operation).payBill},
	{"renewal", 9, (*operation).renewLine},
	{"gift from a balance", 9, (*operation).sendCreditGift},
	{"gift by card", 5, (*operation).sendBillGift},
	{"service change", 9, (*operation).changeService},
	{"usage batch", 6, (*operation).recordUsage},
	{"external payment", 4, (*operation).recordExternalPayment},
	{"invoice", 2, (*operation).issueInvoice},
}

// None of these services adds a data bundle.
var serviceCodes = []string{"voicemail", "ringback_tone", "sms_bundle", "call_waiting", "missed_call_alerts", "call_blocking"}

func (o *operation) selectAmountFils() *int64 {
	return new(500 * (1 + o.random.Int64N(6)))
}

func (o *operation) buildCardRecharge(savedCardID *uuid.UUID) api.PaymentIntent {
	return api.PaymentIntent{
		Type: "recharge", Method: "card", TargetMsisdn: &o.recipient.prepaidLine.Msisdn,
		AmountFils: o.selectAmountFils(), SavedCardID: savedCardID,
	}
}

func (o *operation) buildOperatorRequest(method, path string, body any) request {
	return request{method: method, path: path, token: o.operatorKey, body: body}
}

func (o *operation) rechargeBySavedCard(ctx context.Context) error {
	_, err := o.payIntent(ctx, o.buildCardRecharge(&o.payer.cardID))
	return err
}

func (o *operation) rechargeByDeclinedCard(ctx context.Context) error {
	transaction, err := o.payIntent(ctx, o.buildCardRecharge(nil))
	if err != nil || transaction.ActionURL == nil {
		return err
	}
	return submitCardPage(*transaction.ActionURL, gateway.DeclinedCard)
}

// rechargeOnCardPage submits the page, cancels the payment, does both concurrently, or does neither.
func (o *operation) rechargeOnCardPage(ctx context.Context) error {
	transaction, err := o.payIntent(ctx, o.buildCardRecharge(nil))
	if err != nil {
		return err
	}
	var actions errgroup.Group
	if o.random.IntN(100) < 80 && transaction.ActionURL != nil {
		actions.Go(func() error { return submitCardPage(*transaction.ActionURL, gateway.ApprovedCard) })
	}
	if o.random.IntN(100) < 30 {
		cancellation := request{method: http.MethodPost, path: "/v1/transactions/" + transaction.ID.String() + "/cancellation", token: o.payer.token}
		actions.Go(func() error { return o.app.sendRequest(ctx, cancellation, &api.Transaction{}) })
	}
	return actions.Wait()
}

// rechargeByVoucher gives two adjacent operations the same code, so that some redeem it concurrently.
func (o *operation) rechargeByVoucher(ctx context.Context) error {
	_, err := o.payIntent(ctx, api.PaymentIntent{
		Type: "recharge", Method: "voucher", LineID: &o.payer.prepaidLine.ID, VoucherCode: new(formatVoucherCode(o.index / 2)),
	})
	return err
}

func (o *operation) refundRecharge(ctx context.Context) error {
	original, err := o.payIntent(ctx, o.buildCardRecharge(&o.payer.cardID))
	if err != nil {
		return err
	}
	refunds, err := sendWithDuplicate[operatorapi.Transaction](ctx, o, o.operator,
		o.buildOperatorRequest(http.MethodPut, "/v1/transactions/"+original.Reference+"/refund", nil))
	for _, refund := range refunds {
		o.recordAcknowledgement(acknowledgement{"refund:" + original.ID.String(), refund.Reference, string(refund.Status), original.AmountFils})
	}
	return err
}

// payBill pays a part or, one time in five, the whole amount due.
func (o *operation) payBill(ctx context.Context) error {
	intent := api.PaymentIntent{Type: "bill_payment", Method: "card", LineID: &o.payer.postpaidLine.ID, SavedCardID: &o.payer.cardID}
	if o.random.IntN(5) > 0 {
		intent.AmountFils = new(500 + o.random.Int64N(1000))
	}
	_, err := o.payIntent(ctx, intent)
	return err
}

func (o *operation) renewLine(ctx context.Context) error {
	intent := api.PaymentIntent{Type: "renewal", Method: "balance", LineID: &o.payer.prepaidLine.ID}
	_, err := o.payIntent(ctx, intent)
	if isRefusal(err) {
		intent.PayLater = new(true)
		_, err = o.payIntent(ctx, intent)
	}
	return err
}

func (o *operation) sendCreditGift(ctx context.Context) error {
	_, err := o.payIntent(ctx, api.PaymentIntent{
		Type: "gift", Method: "balance", GiftType: new(api.GiftTypeCredit), AmountFils: new(500 + o.random.Int64N(1000)),
		LineID: &o.payer.prepaidLine.ID, TargetMsisdn: &o.recipient.prepaidLine.Msisdn,
	})
	return err
}

func (o *operation) sendBillGift(ctx context.Context) error {
	_, err := o.payIntent(ctx, api.PaymentIntent{
		Type: "gift", Method: "card", GiftType: new(api.GiftTypeBill), AmountFils: o.selectAmountFils(),
		LineID: &o.payer.postpaidLine.ID, TargetMsisdn: &o.recipient.postpaidLine.Msisdn, SavedCardID: &o.payer.cardID,
	})
	return err
}

// changeService activates a service, or deactivates it if it is active.
func (o *operation) changeService(ctx context.Context) error {
	intent := api.PaymentIntent{
		Type: "service_change", Method: "balance", LineID: &o.payer.prepaidLine.ID,
		ServiceID: &serviceCodes[o.random.IntN(len(serviceCodes))], ServiceAction: new(api.ServiceActionActivate),
	}
	_, err := o.payIntent(ctx, intent)
	if errors.Is(err, refusalError("service_already_active")) {
		intent.ServiceAction = new(api.ServiceActionDeactivate)
		_, err = o.payIntent(ctx, intent)
	}
	return err
}

// recordUsage sends one event for each of two lines, with times that are out of order across batches.
func (o *operation) recordUsage(ctx context.Context) error {
	batch := lo.Map([]subscriber{o.payer, o.recipient}, func(user subscriber, eventIndex int) operatorapi.UsageEvent {
		return operatorapi.UsageEvent{
			ExternalEventID: fmt.Sprintf("%d-%d", o.index, eventIndex), ExternalSubscriptionID: user.prepaidLine.Msisdn,
			Kind: "data", Quantity: 1 + o.random.Int64N(100), UnitPriceFils: 7,
			OccurredAt: time.Now().Add(-time.Duration(o.random.IntN(60)) * time.Minute),
		}
	})
	if _, err := sendWithDuplicate[any](ctx, o, o.operator, o.buildOperatorRequest(http.MethodPost, "/v1/usage-events", batch)); err != nil {
		return err
	}
	for _, event := range batch {
		o.recordAcknowledgement(acknowledgement{key: "usage:" + event.ExternalEventID, status: "succeeded", amountFils: event.Quantity * event.UnitPriceFils})
	}
	return nil
}

func (o *operation) recordExternalPayment(ctx context.Context) error {
	line := lo.Ternary(o.random.IntN(2) == 0, o.payer.prepaidLine, o.payer.postpaidLine)
	payment := operatorapi.ExternalPayment{ExternalPaymentID: fmt.Sprint(o.index), ExternalSubscriptionID: line.Msisdn, AmountFils: *o.selectAmountFils()}
	transactions, err := sendWithDuplicate[operatorapi.Transaction](ctx, o, o.operator, o.buildOperatorRequest(http.MethodPost, "/v1/external-payments", payment))
	for _, transaction := range transactions {
		o.recordAcknowledgement(acknowledgement{"external_payment:" + payment.ExternalPaymentID, transaction.Reference, string(transaction.Status), payment.AmountFils})
	}
	return err
}

func (o *operation) issueInvoice(ctx context.Context) error {
	path := fmt.Sprintf("/v1/invoices/INV-%d", o.index)
	_, err := sendWithDuplicate[any](ctx, o, o.operator, o.buildOperatorRequest(http.MethodPut, path, buildInvoice(o.payer.postpaidLine)))
	return err
}
