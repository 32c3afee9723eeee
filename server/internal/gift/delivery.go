package gift

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sila/server/internal/i18n"
	"sila/server/internal/ledger"
	"sila/server/internal/line"
	"sila/server/internal/postgres"
)

// deliverGift records a gift_received transaction that takes the amount off gift_clearing.
func (s *Service) deliverGift(ctx context.Context, sent *ledger.Journal) error {
	gift := sent.Transaction
	received, err := ledger.CreateJournal(ctx, sent.Tx, *sent.Recipient, postgres.InsertTransactionParams{
		SourceKey:    new("gift:" + gift.ID.String()),
		Type:         postgres.TransactionTypeGiftReceived,
		Method:       postgres.PaymentMethodBalance,
		AmountFils:   gift.AmountFils,
		LabelEn:      gift.LabelEn,
		LabelAr:      gift.LabelAr,
		GiftType:     gift.GiftType,
		DataMB:       gift.DataMB,
		SenderMsisdn: &sent.Subscription.Msisdn,
		CreatedAt:    sent.Now,
	})
	if err != nil {
		return err
	}
	switch *gift.GiftType {
	case postgres.GiftTypeData:
		err = deliverDataBundle(ctx, received, gift.ID)
	case postgres.GiftTypeSubscription:
		err = deliverPlanPeriod(ctx, received)
	default:
		err = received.PostCredit(ctx, postgres.LedgerAccountGiftClearing)
	}
	if err != nil {
		return err
	}
	received.MarkSucceeded()
	if err := s.Payments.SaveTransaction(ctx, received); err != nil {
		return err
	}
	return s.Notifications.NotifyLinkedUser(ctx, sent.Tx, buildRecipientNotification(received.Transaction))
}

func deliverDataBundle(ctx context.Context, received *ledger.Journal, giftID uuid.UUID) error {
	gift, err := received.Tx.GetGift(ctx, giftID)
	if err != nil {
		return fmt.Errorf("get gift %s: %w", giftID, err)
	}
	name := i18n.TranslateAll("gift.bundle_name", i18n.Params{"Sender": i18n.FormatMsisdn(*received.Transaction.SenderMsisdn)})
	err = received.Tx.Deferred.InsertBundle(ctx, postgres.InsertBundleParams{
		ID:             postgres.NewID(),
		SubscriptionID: received.Subscription.ID,
		Kind:           postgres.UnitKindData,
		NameEn:         name.En,
		NameAr:         name.Ar,
		Total:          *received.Transaction.DataMB,
		Remaining:      *received.Transaction.DataMB,
		StartsAt:       received.Now,
		ExpiresAt:      received.Now.AddDate(0, 0, int(gift.ValidityDays)),
	})
	if err != nil {
		return fmt.Errorf("insert bundle of gift %s: %w", giftID, err)
	}
	return postPurchase(ctx, received)
}

// deliverPlanPeriod renews the recipient's plan. The amount is credited instead if the recipient is
// billed, or if the plan's price changed while the order was open.
func deliverPlanPeriod(ctx context.Context, received *ledger.Journal) error {
	recipient := received.Subscription
	plan, err := line.GetPlan(ctx, received.Tx, recipient)
	if err != nil {
		return err
	}
	if recipient.LineType.IsBilled() || plan.PriceFils != received.Transaction.AmountFils {
		return received.PostCredit(ctx, postgres.LedgerAccountGiftClearing)
	}
	if _, err := line.ExtendSubscription(ctx, received.Tx, recipient, plan, received.Now); err != nil {
		return err
	}
	return postPurchase(ctx, received)
}

func postPurchase(ctx context.Context, received *ledger.Journal) error {
	return received.PostTransfer(ctx, postgres.LedgerAccountGiftClearing, postgres.LedgerAccountRevenue, received.Transaction.AmountFils)
}
