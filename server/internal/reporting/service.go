// Package reporting reads transactions for the operator, across all users.
package reporting

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/calendar"
	"sila/server/internal/paging"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

const maxUnresolvedOrders = 1000

// Service implements the operator's read operations.
type Service struct {
	DB *postgres.Database
}

// Transaction is a transaction row with the identifiers that the operator knows.
type Transaction = postgres.ListOperatorTransactionsRow

// SettlementReport has a day's totals by payment method and one page of its transactions.
type SettlementReport struct {
	Totals []postgres.SumSettlementItemsRow
	Page   paging.Page[Transaction]
}

// GetTransaction returns the transaction with reference.
func (s *Service) GetTransaction(ctx context.Context, reference string) (Transaction, error) {
	transaction, err := s.DB.GetTransactionByReference(ctx, reference)
	if postgres.IsNoRows(err) {
		return Transaction{}, problem.ErrNotFound.WithCause(fmt.Sprintf("unknown reference %q", reference))
	}
	if err != nil {
		return Transaction{}, fmt.Errorf("get transaction %q: %w", reference, err)
	}
	transactions, err := s.listTransactions(ctx, []uuid.UUID{transaction.ID})
	return lo.FirstOrEmpty(transactions), err
}

// ListUnresolvedOrders returns the oldest transactions whose order needs the operator's decision.
func (s *Service) ListUnresolvedOrders(ctx context.Context) ([]Transaction, error) {
	transactionIDs, err := s.DB.ListUnresolvedOrderIDs(ctx, maxUnresolvedOrders)
	if err != nil {
		return nil, fmt.Errorf("list unresolved orders: %w", err)
	}
	return s.listTransactions(ctx, transactionIDs)
}

// GetSettlementReport reports the money that was collected or refunded on date.
func (s *Service) GetSettlementReport(ctx context.Context, date time.Time, request paging.Request) (SettlementReport, error) {
	startTime, endTime := calendar.StartOfDay(date), calendar.EndOfDay(date)
	totals, err := s.DB.SumSettlementItems(ctx, startTime, endTime)
	if err != nil {
		return SettlementReport{}, fmt.Errorf("sum settlement items of %s: %w", date.Format(time.DateOnly), err)
	}
	request.ClampCursor(endTime)
	items, err := s.DB.ListSettlementItems(ctx, postgres.ListSettlementItemsParams{
		StartTime:  startTime,
		EndTime:    endTime,
		BeforeTime: request.Before.CreatedAt,
		BeforeID:   request.Before.ID,
		RowLimit:   request.Limit + 1,
	})
	if err != nil {
		return SettlementReport{}, fmt.Errorf("list settlement items of %s: %w", date.Format(time.DateOnly), err)
	}
	page := paging.NewPage(request, items, func(item postgres.ListSettlementItemsRow) paging.Cursor {
		return paging.Cursor{CreatedAt: *item.FundedAt, ID: item.ID}
	})
	transactions, err := s.listTransactions(ctx, lo.Map(page.Items, func(item postgres.ListSettlementItemsRow, _ int) uuid.UUID { return item.ID }))
	return SettlementReport{Totals: totals, Page: paging.Page[Transaction]{Items: transactions, NextCursor: page.NextCursor}}, err
}

// listTransactions keeps the order of transactionIDs.
func (s *Service) listTransactions(ctx context.Context, transactionIDs []uuid.UUID) ([]Transaction, error) {
	rows, err := s.DB.ListOperatorTransactions(ctx, transactionIDs)
	if err != nil {
		return nil, fmt.Errorf("list %d transactions: %w", len(transactionIDs), err)
	}
	rowsByID := lo.KeyBy(rows, func(row Transaction) uuid.UUID { return row.Transaction.ID })
	return lo.Map(transactionIDs, func(id uuid.UUID, _ int) Transaction { return rowsByID[id] }), nil
}
