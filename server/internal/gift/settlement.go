package gift

import (
	"context"
	"fmt"

	"sila/server/internal/ledger"
	"sila/server/internal/ordering"
	"sila/server/internal/postgres"
	"sila/server/internal/provisioning"
)

// SettleTransaction implements payment.SettlementHandler. It debits the sender and orders the gift.
func (s *Service) SettleTransaction(ctx context.Context, journal *ledger.Journal) error {
	transaction := journal.Transaction
	// The recipient and the tariff can change while a card charge is pending.
	if err := checkRecipient(*journal.Recipient, *transaction.GiftType); err != nil {
		return err
	}
	tariff, err := getTariff(ctx, journal.Tx, *transaction.GiftType, transaction.DataMB)
	if err != nil {
		return err
	}
	err = journal.PostEntries(ctx,
		ledger.Entry{Account: journal.FundingAccount(), AmountFils: -transaction.TotalFils()},
		ledger.Entry{Account: postgres.LedgerAccountGiftClearing, AmountFils: transaction.AmountFils},
		ledger.Entry{Account: postgres.LedgerAccountRevenue, AmountFils: transaction.FeeFils})
	if err != nil {
		return err
	}
	err = journal.Tx.Deferred.InsertGift(ctx, postgres.InsertGiftParams{
		TransactionID:           transaction.ID,
		SenderSubscriptionID:    transaction.SubscriptionID,
		RecipientSubscriptionID: transaction.TargetSubscriptionID,
		ValidityDays:            tariff.ValidityDays,
		CreatedAt:               transaction.CreatedAt,
	})
	if err != nil {
		return fmt.Errorf("insert gift %s: %w", transaction.ID, err)
	}
	if err := s.publishChange(ctx, journal.Tx, transaction); err != nil {
		return err
	}
	return provisioning.CreateOrder(ctx, journal, buildOrderRequest(journal, tariff))
}

func buildOrderRequest(journal *ledger.Journal, tariff postgres.GiftTariff) provisioning.OrderRequest {
	characteristics := []ordering.Characteristic{
		{Name: "senderMsisdn", Value: journal.Subscription.Msisdn},
		{Name: "amountFils", Value: journal.Transaction.AmountFils},
	}
	if tariff.GiftType == postgres.GiftTypeData {
		characteristics = append(characteristics,
			ordering.Characteristic{Name: "dataMB", Value: tariff.DataMB},
			ordering.Characteristic{Name: "validityDays", Value: tariff.ValidityDays})
	}
	return provisioning.OrderRequest{
		Subscription:    *journal.Recipient,
		Action:          ordering.ActionAdd,
		OfferingID:      "gift_" + string(tariff.GiftType),
		Characteristics: characteristics,
	}
}

// CompleteOrder implements provisioning.OrderHandler. It delivers the gift, or fails it if the
// recipient was terminated while the order was open.
func (s *Service) CompleteOrder(ctx context.Context, journal *ledger.Journal) error {
	if journal.Recipient.Status == postgres.SubscriptionStatusTerminated {
		return s.FailOrder(ctx, journal, "subscription_terminated")
	}
	if err := s.deliverGift(ctx, journal); err != nil {
		return err
	}
	journal.MarkSucceeded()
	return s.saveResult(ctx, journal, "gift_delivered")
}

// FailOrder implements provisioning.OrderHandler. It returns the amount and the fee.
func (s *Service) FailOrder(ctx context.Context, journal *ledger.Journal, failureCode string) error {
	journal.MarkFailed(failureCode)
	if err := s.Payments.RefundTransaction(ctx, journal); err != nil {
		return err
	}
	return s.saveResult(ctx, journal, "gift_failed")
}

func (s *Service) saveResult(ctx context.Context, journal *ledger.Journal, notificationName string) error {
	if err := s.Payments.SaveTransaction(ctx, journal); err != nil {
		return err
	}
	if err := s.publishChange(ctx, journal.Tx, journal.Transaction); err != nil {
		return err
	}
	if journal.Transaction.Method == postgres.PaymentMethodCard {
		return nil // SaveTransaction has notified the payer.
	}
	return s.Notifications.NotifyLinkedUser(ctx, journal.Tx, buildSenderNotification(notificationName, journal.Transaction))
}
