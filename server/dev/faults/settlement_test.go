//go:build faults

package faults_test

import (
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
)

// settlementTimeout exceeds the outbox's longest retry delay.
const settlementTimeout = 6 * time.Minute

// storedTransaction is a transaction row with what the invariants compare it to.
type storedTransaction struct {
	ID, Reference, Key, Msisdn string
	Type, Method, Status       string
	IsRequestedByUser          bool
	AmountFils, TotalFils      int64
	// CardClearingFils is what its ledger entries took from the card, or returned to it if negative.
	CardClearingFils int64
	OrderStatus      string // Empty without an order.
	HasVoucher       bool
}

// waitUntilSettled waits for the workers. Its only intervention is the operator's own duty: a
// rejected renewal is reversed through resolveOrder.
func (c *cluster) waitUntilSettled() {
	c.waitUntilOutboxIsEmpty()
	references := queryRows(c, pgx.RowTo[string], `
		SELECT t.reference FROM orders o JOIN transactions t ON t.id = o.transaction_id
		WHERE o.status = 'needs_resolution' AND o.operator_state = 'rejected' AND t.type IN ('renewal', 'renewal_deferred')`)
	for _, reference := range references {
		apptest.Decode[any](c.NewOperatorClient(c.servers[0]).Put("/v1/orders/"+reference+"/resolution", apptest.Object{"status": "failed"}))
	}
	c.waitUntilOutboxIsEmpty()
}

func (c *cluster) waitUntilOutboxIsEmpty() {
	assert.EventuallyWithT(c.t, func(collect *assert.CollectT) {
		var messageCount int
		require.NoError(collect, c.db.QueryRow(c.t.Context(), "SELECT count(*) FROM outbox_messages").Scan(&messageCount))
		assert.Zero(collect, messageCount, "outbox messages")
	}, settlementTimeout, 200*time.Millisecond)
}

func (c *cluster) listTransactions() []storedTransaction {
	return queryRows(c, pgx.RowToStructByPos[storedTransaction], `
		SELECT
			t.id::text, t.reference, coalesce(t.idempotency_key::text, t.source_key, ''), s.msisdn,
			t.type::text, t.method::text, t.status::text, t.idempotency_key IS NOT NULL,
			t.amount_fils, t.amount_fils + t.fee_fils,
			(SELECT coalesce(-sum(amount_fils), 0)::bigint FROM ledger_entries WHERE transaction_id = t.id AND account = 'card_clearing'),
			coalesce(o.status::text, ''), v.transaction_id IS NOT NULL
		FROM transactions t
		JOIN subscriptions s ON s.id = t.subscription_id
		LEFT JOIN orders o ON o.transaction_id = t.id
		LEFT JOIN vouchers v ON v.transaction_id = t.id`)
}

func queryRows[Row any](c *cluster, scanRow pgx.RowToFunc[Row], query string) []Row {
	rows, err := c.db.Query(c.t.Context(), query)
	require.NoError(c.t, err)
	collected, err := pgx.CollectRows(rows, scanRow)
	require.NoError(c.t, err)
	return collected
}
