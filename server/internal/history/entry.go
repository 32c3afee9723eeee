package history

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/payment"
	"sila/server/internal/postgres"
)

// Entry is a transaction without the fields that one user may not see.
type Entry struct {
	postgres.Transaction
	LineID       *uuid.UUID // Nil when the user has not linked the subscription.
	IsPaidByUser bool
	RepeatIntent *payment.Intent // Nil when the transaction is not repeatable.
}

// NewEntry redacts transaction for userID. Every transaction in a response passes through it.
func NewEntry(transaction postgres.Transaction, userID uuid.UUID, lineID *uuid.UUID) Entry {
	entry := Entry{Transaction: transaction, LineID: lineID, IsPaidByUser: lo.FromPtr(transaction.UserID) == userID}
	if lineID == nil {
		entry.DebtRepaidFils, entry.CreditedFils, entry.BalanceAfterFils, entry.InvoiceID = nil, nil, nil, nil
	}
	if !entry.IsPaidByUser {
		entry.CardBrand, entry.CardLast4, entry.SavedCardID, entry.ActionURL = nil, nil, nil, nil
		if entry.Method == postgres.PaymentMethodCard && entry.FailureCode != nil {
			entry.FailureCode = new("payment_incomplete") // A decline reason describes the payer's card.
		}
	}
	entry.RepeatIntent = buildRepeatIntent(entry)
	return entry
}

func buildRepeatIntent(entry Entry) *payment.Intent {
	if !entry.IsPaidByUser || entry.Status != postgres.TransactionStatusSucceeded || entry.Method == postgres.PaymentMethodVoucher {
		return nil
	}
	intent := payment.Intent{
		Type:           payment.IntentTypes[entry.Type],
		SubscriptionID: &entry.TargetSubscriptionID,
		Method:         entry.Method,
		SavedCardID:    entry.SavedCardID,
	}
	if intent.Type == payment.IntentRecharge {
		intent.TargetMsisdn, intent.AmountFils = entry.TargetMsisdn, &entry.AmountFils
		return &intent
	}
	if entry.LineID == nil {
		return nil
	}
	intent.LineID = entry.LineID
	switch intent.Type {
	case payment.IntentBillPayment, payment.IntentRenewal: // They repeat at today's amount.
	case payment.IntentGift:
		intent.TargetMsisdn, intent.AmountFils = entry.TargetMsisdn, &entry.AmountFils
		intent.GiftType, intent.DataMB = entry.GiftType, entry.DataMB
	default:
		return nil
	}
	return &intent
}
