package history

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"sila/server/internal/calendar"
	"sila/server/internal/postgres"
)

// Spending keeps money that entered apart from money that then left a balance. Their sum would
// count a recharge twice.
type Spending struct {
	PaidFils        int64 // By card, by voucher, or at a store or bank.
	FromBalanceFils int64
}

// Total describes a set of transactions. TransactionCount includes those that spent nothing.
type Total struct {
	Spending
	TransactionCount int
}

// TypeTotal is the spending of one type in one month.
type TypeTotal struct {
	Spending
	Type postgres.TransactionType
}

// MonthTotal describes one month in Amman.
type MonthTotal struct {
	Total
	Month time.Time // The date of its first day.
	Types []TypeTotal
}

// Summary describes a whole filter.
type Summary struct {
	Total
	Months []MonthTotal // Newest first.
}

// spendingClass holds what decides whether and how a transaction counts as spending.
type spendingClass struct {
	Type       postgres.TransactionType
	Method     postgres.PaymentMethod
	Status     postgres.TransactionStatus
	IsRefunded bool
}

// getSpending leaves out both a refunded payment and its refund, so that no month is negative.
func (class spendingClass) getSpending(totalFils int64) Spending {
	isIncoming := class.Type == postgres.TransactionTypeRefund ||
		class.Type == postgres.TransactionTypeGiftReceived ||
		class.Type == postgres.TransactionTypeOpeningBalance
	switch {
	case isIncoming || class.IsRefunded || class.Status != postgres.TransactionStatusSucceeded:
		return Spending{}
	case class.Method == postgres.PaymentMethodBalance:
		return Spending{FromBalanceFils: totalFils}
	default:
		return Spending{PaidFils: totalFils}
	}
}

type summaryGroup struct {
	spendingClass
	Month            time.Time
	TotalFils        int64
	TransactionCount int
}

// GetSummary totals every transaction of the filter.
func (s *Service) GetSummary(ctx context.Context, userID uuid.UUID, filter Filter) (Summary, error) {
	selected, err := s.buildSelection(ctx, userID, filter)
	if err != nil {
		return Summary{}, err
	}
	query, arguments := selected.buildSummaryQuery()
	groups, err := queryRows[summaryGroup](ctx, s.DB, query, arguments)
	if err != nil {
		return Summary{}, fmt.Errorf("total transactions of user %s: %w", userID, err)
	}
	summary := Summary{Total: sumGroups(groups)}
	for _, monthGroups := range lo.PartitionBy(groups, func(group summaryGroup) time.Time { return group.Month }) {
		summary.Months = append(summary.Months, buildMonthTotal(monthGroups))
	}
	return summary, nil
}

func (selected selection) buildSummaryQuery() (string, pgx.NamedArgs) {
	query := fmt.Sprintf(`
		SELECT date_trunc('month', created_at AT TIME ZONE @zone)::date AS month, type, method, status,
			refund_transaction_id IS NOT NULL AS is_refunded,
			sum(amount_fils + fee_fils)::bigint AS total_fils, count(*) AS transaction_count
		FROM transactions
		WHERE (%s) AND %s
		GROUP BY month, type, method, status, is_refunded
		ORDER BY month DESC, type`, strings.Join(selected.ownerConditions, " OR "), selected.filterCondition)
	return query, lo.Assign(selected.arguments, pgx.NamedArgs{"zone": calendar.Zone.String()})
}

func buildMonthTotal(groups []summaryGroup) MonthTotal {
	month := MonthTotal{Total: sumGroups(groups), Month: groups[0].Month}
	for _, typeGroups := range lo.PartitionBy(groups, func(group summaryGroup) postgres.TransactionType { return group.Type }) {
		if spending := sumGroups(typeGroups).Spending; spending != (Spending{}) {
			month.Types = append(month.Types, TypeTotal{Spending: spending, Type: typeGroups[0].Type})
		}
	}
	return month
}

func sumGroups(groups []summaryGroup) (total Total) {
	for _, group := range groups {
		spending := group.getSpending(group.TotalFils)
		total.PaidFils += spending.PaidFils
		total.FromBalanceFils += spending.FromBalanceFils
		total.TransactionCount += group.TransactionCount
	}
	return total
}
