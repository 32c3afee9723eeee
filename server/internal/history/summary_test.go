package history_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
)

func (s subscriber) getSummary(query string) api.TransactionSummary {
	return apptest.Decode[api.TransactionSummary](s.Get("/v1/transaction-summary?" + query))
}

func (s subscriber) insertRefundedRecharge() {
	rechargeID := s.insertRow(row{createdAt: parseAmmanTime("2026-12-20 10:00")})
	refundID := s.insertRow(row{transactionType: "refund"})
	s.server.ExecSQL("UPDATE transactions SET refund_transaction_id = $1 WHERE id = $2", refundID, rechargeID)
}

func TestSummaryKeepsARechargeApartFromWhatItsBalanceBought(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.rechargeNumber(user.line.Msisdn, 10_000)
	user.insertRow(row{transactionType: "renewal", method: "balance", amountFils: 5000})
	user.insertRow(row{transactionType: "gift_sent", method: "balance", amountFils: 1000, feeFils: 100})

	assert.Equal(t, api.TransactionSummary{
		PaidFils: 10_000, FromBalanceFils: 6100, TransactionCount: 3,
		Months: []api.MonthTotal{{
			Month: "2027-01", PaidFils: 10_000, FromBalanceFils: 6100, TransactionCount: 3,
			Types: []api.TypeTotal{
				{Type: "recharge", PaidFils: 10_000},
				{Type: "renewal", FromBalanceFils: 5000},
				{Type: "gift_sent", FromBalanceFils: 1100},
			},
		}},
	}, user.getSummary(""))
}

func TestSummaryCountsNoMoneyForUnsettledAndIncomingRows(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.insertRow(row{status: "failed"})
	user.insertRow(row{status: "pending"})
	user.insertRow(row{transactionType: "gift_received", method: "balance"})
	user.insertRow(row{transactionType: "opening_balance", method: "external"})

	summary := user.getSummary("")

	assert.Equal(t, []api.MonthTotal{{Month: "2027-01", TransactionCount: 4, Types: []api.TypeTotal{}}}, summary.Months)
}

func TestSummaryLeavesOutARefundedPaymentAndItsRefund(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.insertRefundedRecharge()

	assert.Zero(t, user.getSummary("").PaidFils)
}

func TestPaymentAtHalfPastMidnightOnTheFirstBelongsToTheNewMonth(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.insertRow(row{createdAt: parseAmmanTime("2027-01-01 00:30")})

	months := user.getSummary("").Months

	require.Len(t, months, 1)
	assert.Equal(t, "2027-01", months[0].Month)
}

func TestSummaryCoversTheWholeFilterBeyondTheFirstPage(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	for range 40 {
		user.insertRow(row{transactionType: "bill_payment", method: "external", amountFils: 1000})
	}
	user.insertRow(row{transactionType: "recharge"})

	assert.EqualValues(t, 40_000, user.getSummary("type=bill_payment").PaidFils)
}
