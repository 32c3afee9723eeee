package gift

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"sila/server/internal/calendar"
	"sila/server/internal/i18n"
	"sila/server/internal/line"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

const (
	minAmountFils  = 500
	maxCreditFils  = 20_000
	maxBillFils    = 200_000
	maxGiftsPerDay = 10
)

var (
	errSameLine            = problem.New(problem.Invalid, "gift_to_same_line")
	errSenderInDebt        = problem.New(problem.Conflict, "gift_while_in_debt")
	errDailyLimit          = problem.New(problem.Conflict, "gift_daily_limit")
	errGiftUnavailable     = problem.New(problem.Invalid, "gift_unavailable")
	errCreditAmountInvalid = problem.New(problem.Invalid, "gift_credit_amount_invalid")
	errBillAmountInvalid   = problem.New(problem.Invalid, "gift_bill_amount_invalid")
	errRecipientBilled     = problem.New(problem.Invalid, "gift_recipient_billed")
	errRecipientNotBilled  = problem.New(problem.Invalid, "gift_recipient_not_billed")
	errRecipientIneligible = problem.New(problem.Invalid, "gift_recipient_ineligible")
)

// QuoteIntent implements payment.SettlementHandler.
func (s *Service) QuoteIntent(ctx context.Context, tx *postgres.Tx, input payment.QuoteInput) (payment.Quote, error) {
	giftType := input.Intent.GiftType
	if giftType == nil {
		return payment.Quote{}, problem.NewMalformed("a gift needs giftType")
	}
	if err := checkSender(ctx, tx, input); err != nil {
		return payment.Quote{}, err
	}
	if err := checkRecipient(input.Target.Subscription, *giftType); err != nil {
		return payment.Quote{}, err
	}
	quote := payment.Quote{TransactionType: postgres.TransactionTypeGiftSent, GiftType: giftType}
	if *giftType == postgres.GiftTypeData {
		quote.DataMB = input.Intent.DataMB
	}
	tariff, err := getTariff(ctx, tx, *giftType, quote.DataMB)
	if err != nil {
		return payment.Quote{}, err
	}
	quote.FeeFils = tariff.FeeFils
	quote.Label = new(buildLabel(tariff))
	if quote.AmountFils, err = getAmountFils(ctx, tx, input, tariff); err != nil {
		return payment.Quote{}, err
	}
	if input.Intent.Method == postgres.PaymentMethodBalance {
		err = quote.PreviewDebit(input.Party)
	}
	return quote, err
}

func checkSender(ctx context.Context, tx *postgres.Tx, input payment.QuoteInput) error {
	sender := input.Party
	acceptedMethod := postgres.PaymentMethodBalance
	if sender.LineType.IsBilled() {
		acceptedMethod = postgres.PaymentMethodCard
	}
	switch {
	case sender.ID == input.Target.ID:
		return errSameLine
	case sender.Status == postgres.SubscriptionStatusSuspended:
		return payment.ErrLineSuspended
	case input.Intent.Method != acceptedMethod:
		return payment.ErrMethodNotAccepted
	case acceptedMethod == postgres.PaymentMethodBalance && sender.DebtFils > 0:
		return errSenderInDebt.WithParams(i18n.Params{"Debt": i18n.FormatFils(sender.DebtFils)})
	}
	giftCount, err := tx.CountSentGifts(ctx, sender.ID, calendar.StartOfDay(calendar.ToDate(input.Now)))
	if err != nil {
		return fmt.Errorf("count gifts of subscription %s: %w", sender.ID, err)
	}
	if giftCount >= maxGiftsPerDay {
		return errDailyLimit
	}
	return nil
}

// checkRecipient gives one refusal for several causes, so that it does not disclose a suspension.
func checkRecipient(recipient postgres.Subscription, giftType postgres.GiftType) error {
	isBilled := recipient.LineType.IsBilled()
	addsBundles := giftType == postgres.GiftTypeData || (giftType == postgres.GiftTypeSubscription && !isBilled)
	switch {
	case giftType == postgres.GiftTypeCredit && isBilled:
		return errRecipientBilled
	case giftType == postgres.GiftTypeBill && !isBilled:
		return errRecipientNotBilled
	case recipient.Status == postgres.SubscriptionStatusTerminated,
		recipient.Status == postgres.SubscriptionStatusSuspended && addsBundles,
		recipient.LineType == postgres.LineTypeFiber && giftType == postgres.GiftTypeData:
		return errRecipientIneligible
	default:
		return nil
	}
}

func getTariff(ctx context.Context, tx *postgres.Tx, giftType postgres.GiftType, dataMB *int64) (postgres.GiftTariff, error) {
	tariff, err := tx.GetGiftTariff(ctx, giftType, lo.FromPtr(dataMB))
	if postgres.IsNoRows(err) {
		return tariff, errGiftUnavailable
	}
	if err != nil {
		return tariff, fmt.Errorf("get %s gift tariff: %w", giftType, err)
	}
	return tariff, nil
}

func getAmountFils(ctx context.Context, tx *postgres.Tx, input payment.QuoteInput, tariff postgres.GiftTariff) (int64, error) {
	amountFils := lo.FromPtr(input.Intent.AmountFils)
	switch tariff.GiftType {
	case postgres.GiftTypeCredit:
		if amountFils < minAmountFils || amountFils > maxCreditFils {
			return 0, errCreditAmountInvalid
		}
		return amountFils, nil
	case postgres.GiftTypeBill:
		if amountFils < minAmountFils || amountFils > maxBillFils {
			return 0, errBillAmountInvalid
		}
		return amountFils, nil
	case postgres.GiftTypeSubscription:
		plan, err := line.GetPlan(ctx, tx, input.Target.Subscription)
		if err != nil {
			return 0, err
		}
		if plan.PriceFils == 0 {
			return 0, errRecipientIneligible
		}
		return plan.PriceFils, nil
	default:
		return tariff.PriceFils, nil
	}
}
