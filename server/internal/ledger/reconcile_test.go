package ledger_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/internal/ledger"
)

func TestReconcileReportsABalanceChangedOutsideTheLedger(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	subscription := server.AddSubscription(fixture.Subscription{BalanceFils: 5000})
	server.ExecSQL("UPDATE subscriptions SET balance_fils = 5001")
	defer server.ExecSQL("UPDATE subscriptions SET balance_fils = 5000")

	err := ledger.Reconcile(t.Context(), server.App.DB)

	assert.EqualError(t, err, "balance "+subscription.ID.String()+": stored 5001 fils, ledger 5000 fils")
}

func TestLedgerEntriesAreAppendOnly(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for _, statement := range []string{"UPDATE ledger_entries SET amount_fils = 1", "DELETE FROM ledger_entries"} {
		_, err := server.App.DB.Pool.Exec(t.Context(), statement)
		assert.ErrorContains(t, err, "append-only")
	}
}
