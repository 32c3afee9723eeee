//go:build faults

package faults_test

import (
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"sila/server/internal/cardgateway"
	"sila/server/internal/ordering"
)

// snapshot holds every transaction after the run.
type snapshot struct {
	transactions []storedTransaction
	byReference  map[string]storedTransaction
	byKey        map[string][]storedTransaction
}

func (c *cluster) checkInvariants(acknowledgements []acknowledgement) []invariant {
	transactions := c.listTransactions()
	stored := snapshot{
		transactions: transactions,
		byReference:  lo.KeyBy(transactions, func(transaction storedTransaction) string { return transaction.Reference }),
		byKey:        lo.GroupBy(transactions, func(transaction storedTransaction) string { return transaction.Key }),
	}
	return []invariant{
		c.checkCharges(stored),
		c.checkCardTransactions(stored),
		stored.checkAcknowledgements(acknowledgements),
		stored.checkRequestedTransactions(acknowledgements),
		stored.checkFinalStatuses(),
		stored.checkVouchers(),
		c.checkOperatorOrders(stored),
		c.checkStoredOrders(stored),
		c.checkSubscriptionAmounts(stored),
		c.checkDeadlocks(),
		c.checkReconciliation(),
	}
}

func (s snapshot) listRefunds(original storedTransaction) []storedTransaction {
	return s.byKey["refund:"+original.ID]
}

func (s snapshot) isApplied(transaction storedTransaction) bool {
	return transaction.Status == "succeeded" && len(s.listRefunds(transaction)) == 0
}

func (s snapshot) isRefundedOnce(original storedTransaction) bool {
	refunds := s.listRefunds(original)
	return len(refunds) == 1 && refunds[0].Status == "succeeded" &&
		refunds[0].TotalFils == original.TotalFils && refunds[0].CardClearingFils == -original.CardClearingFils
}

func (c *cluster) checkCharges(stored snapshot) invariant {
	result := invariant{name: "A gateway charge has one succeeded transaction or one refund"}
	for _, charge := range c.Gateway.ListSucceededCharges() {
		if charge.AmountFils == 0 {
			continue // It saved a card.
		}
		transaction := stored.byReference[charge.Reference]
		isMatched := stored.isApplied(transaction) && transaction.CardClearingFils == charge.AmountFils
		if charge.Refunded {
			isMatched = stored.isRefundedOnce(transaction)
		}
		result.recordCheck(isMatched && transaction.TotalFils == charge.AmountFils,
			"charge %s of %d fils, refunded %t: %+v", charge.Reference, charge.AmountFils, charge.Refunded, transaction)
	}
	return result
}

func (c *cluster) checkCardTransactions(stored snapshot) invariant {
	result := invariant{name: "A credited card payment has a gateway charge"}
	for _, transaction := range stored.transactions {
		if transaction.CardClearingFils > 0 {
			record, _ := c.Gateway.Records.Get(transaction.Reference)
			result.recordCheck(record.Charge.Status == cardgateway.ChargeStatusSucceeded, "charge status %q: %+v", record.Charge.Status, transaction)
		}
	}
	return result
}

func (s snapshot) checkAcknowledgements(acknowledgements []acknowledgement) invariant {
	result := invariant{name: "An acknowledged transaction exists once, as acknowledged"}
	for _, acknowledged := range acknowledgements {
		matches := s.byKey[acknowledged.key]
		result.recordCheck(len(matches) == 1 && acknowledged.matchesTransaction(matches[0]), "acknowledged %+v, stored %+v", acknowledged, matches)
	}
	return result
}

func (a acknowledgement) matchesTransaction(transaction storedTransaction) bool {
	return a.amountFils == transaction.AmountFils &&
		(a.reference == "" || a.reference == transaction.Reference) &&
		(a.status == "pending" || a.status == transaction.Status)
}

func (s snapshot) checkRequestedTransactions(acknowledgements []acknowledgement) invariant {
	result := invariant{name: "A stored payment was acknowledged, not refused"}
	acknowledgementsByKey := lo.KeyBy(acknowledgements, func(acknowledged acknowledgement) string { return acknowledged.key })
	for _, transaction := range s.transactions {
		if transaction.IsRequestedByUser {
			result.recordCheck(lo.HasKey(acknowledgementsByKey, transaction.Key), "%+v", transaction)
		}
	}
	return result
}

func (s snapshot) checkFinalStatuses() invariant {
	result := invariant{name: "No transaction is pending"}
	for _, transaction := range s.transactions {
		result.recordCheck(transaction.Status != "pending", "%+v", transaction)
	}
	return result
}

func (s snapshot) checkVouchers() invariant {
	result := invariant{name: "A voucher payment has a voucher of its own"}
	for _, transaction := range s.transactions {
		if transaction.Method == "voucher" {
			result.recordCheck(transaction.HasVoucher, "%+v", transaction)
		}
	}
	return result
}

func (c *cluster) checkOperatorOrders(stored snapshot) invariant {
	result := invariant{name: "An order was carried out once or refunded"}
	for _, record := range c.Ordering.Records.ListValues() {
		order, transaction := record.Order, stored.byReference[record.Order.ExternalID]
		result.recordCheck(stored.matchesOrderState(transaction, order.State), "order %s is %s: %+v", order.ExternalID, order.State, transaction)
	}
	return result
}

func (s snapshot) matchesOrderState(transaction storedTransaction, state ordering.State) bool {
	deliveryCount := len(s.byKey["gift:"+transaction.ID])
	switch state {
	case ordering.StateCompleted:
		return transaction.OrderStatus == "completed" && s.isApplied(transaction) && (transaction.Type != "gift_sent" || deliveryCount == 1)
	case ordering.StateRejected:
		return transaction.OrderStatus == "failed" && deliveryCount == 0 && (transaction.TotalFils == 0 || s.isRefundedOnce(transaction))
	default:
		return false
	}
}

func (c *cluster) checkStoredOrders(stored snapshot) invariant {
	result := invariant{name: "A stored order reached the operator"}
	for _, transaction := range stored.transactions {
		if transaction.OrderStatus != "" {
			_, isSubmitted := c.Ordering.Records.Get(transaction.Reference)
			result.recordCheck(isSubmitted, "%+v", transaction)
		}
	}
	return result
}

// checkSubscriptionAmounts reads no ledger entry, so it detects a transaction that was posted twice.
func (c *cluster) checkSubscriptionAmounts(stored snapshot) invariant {
	expectedFilsByMsisdn := map[string]int64{}
	for _, transaction := range stored.transactions {
		if stored.isApplied(transaction) {
			expectedFilsByMsisdn[transaction.Msisdn] += getNetChangeFils(transaction)
		}
	}
	type subscriptionAmount struct {
		Msisdn  string
		NetFils int64
	}
	amounts := queryRows(c, pgx.RowToStructByPos[subscriptionAmount], `
		SELECT msisdn, balance_fils - debt_fils + (SELECT coalesce(sum(paid_fils), 0)::bigint FROM invoices WHERE subscription_id = s.id)
		FROM subscriptions s`)
	result := invariant{name: "A subscription holds the sum of its transactions"}
	for _, actual := range amounts {
		expectedFils := expectedFilsByMsisdn[actual.Msisdn]
		result.recordCheck(actual.NetFils == expectedFils, "subscription %s holds %d fils, expected %d", actual.Msisdn, actual.NetFils, expectedFils)
	}
	return result
}

// getNetChangeFils returns the effect on balance - debt + paid invoice amounts.
func getNetChangeFils(transaction storedTransaction) int64 {
	isFromBalance := transaction.Method == "balance"
	switch transaction.Type {
	case "opening_balance", "recharge", "gift_received":
		return transaction.AmountFils
	case "bill_payment":
		return lo.Ternary(isFromBalance, 0, transaction.AmountFils)
	case "refund":
		return 0 // Its original is not counted either.
	default:
		return lo.Ternary(isFromBalance, -transaction.TotalFils, 0)
	}
}

func (c *cluster) checkDeadlocks() invariant {
	result := invariant{name: "PostgreSQL detected no deadlock"}
	deadlockCount := queryRows(c, pgx.RowTo[int64], "SELECT deadlocks FROM pg_stat_database WHERE datname = current_database()")[0]
	result.recordCheck(deadlockCount == 0, "%d deadlocks", deadlockCount)
	return result
}

func (c *cluster) checkReconciliation() invariant {
	result := invariant{name: "sila reconcile is clean"}
	output, err := c.NewCommand(c.DatabaseSettings, "reconcile").CombinedOutput()
	result.recordCheck(err == nil, "%v: %s", err, output)
	return result
}
