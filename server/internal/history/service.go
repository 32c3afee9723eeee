// Package history reads the transactions that a user made and those on the user's lines.
package history

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

// Service implements the history queries.
type Service struct {
	DB  *postgres.Database
	Now func() time.Time
}

// GetEntry returns one transaction that the user may see.
func (s *Service) GetEntry(ctx context.Context, userID, transactionID uuid.UUID) (Entry, error) {
	row, err := s.DB.GetHistoryEntry(ctx, userID, transactionID)
	if postgres.IsNoRows(err) {
		return Entry{}, problem.ErrNotFound
	}
	if err != nil {
		return Entry{}, fmt.Errorf("get transaction %s: %w", transactionID, err)
	}
	return NewEntry(row.Transaction, userID, row.LineID), nil
}

// Detail is an entry with the invoices that it paid or, for a refund, reopened.
type Detail struct {
	Entry
	AppliedInvoices []postgres.ListAppliedInvoicesRow
}

// GetDetail returns one transaction that the user may see, with the invoices of the user's lines.
func (s *Service) GetDetail(ctx context.Context, userID, transactionID uuid.UUID) (Detail, error) {
	entry, err := s.GetEntry(ctx, userID, transactionID)
	if err != nil {
		return Detail{}, err
	}
	invoices, err := s.DB.ListAppliedInvoices(ctx, userID, transactionID)
	if err != nil {
		return Detail{}, fmt.Errorf("list invoices of transaction %s: %w", transactionID, err)
	}
	return Detail{Entry: entry, AppliedInvoices: invoices}, nil
}

// GetEntryByIdempotencyKey returns the transaction that the user created with key.
func (s *Service) GetEntryByIdempotencyKey(ctx context.Context, userID, key uuid.UUID) (Entry, error) {
	transactionID, err := s.DB.GetTransactionIDByIdempotencyKey(ctx, userID, key)
	if postgres.IsNoRows(err) {
		return Entry{}, problem.ErrNotFound
	}
	if err != nil {
		return Entry{}, fmt.Errorf("get transaction by idempotency key %s: %w", key, err)
	}
	return s.GetEntry(ctx, userID, transactionID)
}
