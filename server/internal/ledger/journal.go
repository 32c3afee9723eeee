// Package ledger records transactions. It is the only code that changes a balance, a debt or an
// invoice's paid amount.
//
// Every writer locks rows in one order: user, subscriptions by id, transaction, invoices, voucher.
package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/operatorwebhook"
	"sila/server/internal/postgres"
	"sila/server/internal/secret"
)

// The alphabet omits 0, 1, I, L and O, which are confused when a reference is read aloud.
const referenceAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

// Journal is a transaction row with its subscriptions, all locked within one database transaction.
// Its posting methods keep these fields current, and Save writes the transaction row back.
type Journal struct {
	Tx           *postgres.Tx
	Now          time.Time
	Transaction  postgres.Transaction
	Subscription postgres.Subscription
	// Recipient is the target of a sent gift, and nil for every other transaction.
	Recipient *postgres.Subscription
	// IsSettling is true from MarkSucceeded or MarkFailed until Save.
	IsSettling bool
}

// CreateJournal inserts a pending transaction on a subscription that the caller has locked. It
// fills in the id and the reference, and the target unless params names one.
func CreateJournal(ctx context.Context, tx *postgres.Tx, subscription postgres.Subscription, params postgres.InsertTransactionParams) (*Journal, error) {
	params.ID = postgres.NewID()
	params.SubscriptionID = subscription.ID
	if params.TargetSubscriptionID == uuid.Nil {
		params.TargetSubscriptionID = subscription.ID
		params.TargetMsisdn = subscription.Msisdn
	}
	for {
		params.Reference = generateReference()
		transaction, err := tx.InsertTransaction(ctx, params)
		if postgres.IsNoRows(err) {
			continue // The reference is taken.
		}
		if err != nil {
			return nil, fmt.Errorf("insert %s transaction on subscription %s: %w", params.Type, subscription.ID, err)
		}
		return &Journal{Tx: tx, Now: transaction.CreatedAt, Transaction: transaction, Subscription: subscription}, nil
	}
}

// LockJournal locks an existing transaction, after its payer and its subscriptions.
func LockJournal(ctx context.Context, tx *postgres.Tx, transactionID uuid.UUID, now time.Time) (*Journal, error) {
	transaction, err := tx.GetTransaction(ctx, transactionID)
	if err != nil {
		return nil, fmt.Errorf("get transaction %s: %w", transactionID, err)
	}
	if transaction.UserID != nil {
		if _, err := tx.LockUser(ctx, *transaction.UserID); err != nil && !postgres.IsNoRows(err) {
			return nil, fmt.Errorf("lock payer of transaction %s: %w", transactionID, err)
		}
	}
	subscriptions, err := tx.LockSubscriptions(ctx, []uuid.UUID{transaction.SubscriptionID, transaction.TargetSubscriptionID})
	if err != nil {
		return nil, fmt.Errorf("lock subscriptions of transaction %s: %w", transactionID, err)
	}
	journal := &Journal{Tx: tx, Now: now}
	for _, subscription := range subscriptions {
		if subscription.ID == transaction.SubscriptionID {
			journal.Subscription = subscription
		} else {
			journal.Recipient = &subscription
		}
	}
	if journal.Transaction, err = tx.LockTransaction(ctx, transactionID); err != nil {
		return nil, fmt.Errorf("lock transaction %s: %w", transactionID, err)
	}
	return journal, nil
}

// MarkSucceeded gives the transaction its final status. Save stores it.
func (j *Journal) MarkSucceeded() {
	j.Transaction.Status = postgres.TransactionStatusSucceeded
	j.Transaction.FundedAt = lo.CoalesceOrEmpty(j.Transaction.FundedAt, &j.Now)
	j.Transaction.SettledAt = &j.Now
	j.IsSettling = true
}

// MarkFailed gives the transaction its final status, with the message "failure.CODE". Save stores it.
func (j *Journal) MarkFailed(failureCode string) {
	j.Transaction.Status = postgres.TransactionStatusFailed
	j.Transaction.FailureCode = &failureCode
	j.Transaction.SettledAt = &j.Now
	j.IsSettling = true
}

// Save writes the mutable fields of the transaction row, and reports a new final status to the
// operator.
func (j *Journal) Save(ctx context.Context) error {
	transaction := j.Transaction
	err := j.Tx.Deferred.UpdateTransaction(ctx, postgres.UpdateTransactionParams{
		ID:                  transaction.ID,
		Status:              transaction.Status,
		FailureCode:         transaction.FailureCode,
		DebtRepaidFils:      transaction.DebtRepaidFils,
		CreditedFils:        transaction.CreditedFils,
		BalanceAfterFils:    transaction.BalanceAfterFils,
		GatewayToken:        transaction.GatewayToken,
		SavedCardID:         transaction.SavedCardID,
		CardBrand:           transaction.CardBrand,
		CardLast4:           transaction.CardLast4,
		ActionURL:           transaction.ActionURL,
		RefundTransactionID: transaction.RefundTransactionID,
		FundedAt:            transaction.FundedAt,
		SettledAt:           transaction.SettledAt,
	})
	if err != nil {
		return fmt.Errorf("update transaction %s: %w", transaction.ID, err)
	}
	wasSettling := j.IsSettling
	j.IsSettling = false
	// Opening balances come from the operator's own import.
	if !wasSettling || transaction.Type == postgres.TransactionTypeOpeningBalance {
		return nil
	}
	return operatorwebhook.SendEventJob.Enqueue(ctx, j.Tx, operatorwebhook.NewTransactionEvent(transaction, j.Subscription), j.Now)
}

func generateReference() string {
	characters := secret.GenerateString(referenceAlphabet, 8)
	return "SL-" + characters[:4] + "-" + characters[4:]
}
