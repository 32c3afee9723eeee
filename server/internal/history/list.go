package history

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"sila/server/internal/calendar"
	"sila/server/internal/paging"
	"sila/server/internal/postgres"
)

// ListEntries returns one page of the filter, newest first.
func (s *Service) ListEntries(ctx context.Context, userID uuid.UUID, filter Filter, request paging.Request) (paging.Page[Entry], error) {
	selected, err := s.buildSelection(ctx, userID, filter)
	if err != nil {
		return paging.Page[Entry]{}, err
	}
	if filter.ToDate != nil {
		request.ClampCursor(calendar.EndOfDay(*filter.ToDate))
	}
	entries, err := s.listEntriesBefore(ctx, selected, request.Before, request.Limit+1)
	return paging.NewPage(request, entries, getCursor), err
}

func (s *Service) listEntriesBefore(ctx context.Context, selected selection, before paging.Cursor, limit int32) ([]Entry, error) {
	query, arguments := selected.buildListQuery(before, limit)
	transactions, err := queryRows[postgres.Transaction](ctx, s.DB, query, arguments)
	if err != nil {
		return nil, fmt.Errorf("list transactions of user %s: %w", selected.userID, err)
	}
	return lo.Map(transactions, func(transaction postgres.Transaction, _ int) Entry {
		lineID := lo.EmptyableToPtr(selected.linesBySubscription[transaction.SubscriptionID].ID)
		return NewEntry(transaction, selected.userID, lineID)
	}), nil
}

// buildListQuery merges one short index scan per owner condition. A single OR would have to read
// and sort all of the user's rows. DISTINCT drops the second copy of a payment to an own line.
func (selected selection) buildListQuery(before paging.Cursor, limit int32) (string, pgx.NamedArgs) {
	const newestFirst = "ORDER BY created_at DESC, id DESC LIMIT @row_limit"
	scans := lo.Map(selected.ownerConditions, func(ownerCondition string, _ int) string {
		return fmt.Sprintf("(SELECT * FROM transactions WHERE %s AND (created_at, id) < (@before_time, @before_id) AND %s %s)",
			ownerCondition, selected.filterCondition, newestFirst)
	})
	query := fmt.Sprintf("SELECT DISTINCT ON (created_at, id) * FROM (%s) merged %s", strings.Join(scans, " UNION ALL "), newestFirst)
	return query, lo.Assign(selected.arguments, pgx.NamedArgs{"before_time": before.CreatedAt, "before_id": before.ID, "row_limit": limit})
}

func getCursor(entry Entry) paging.Cursor {
	return paging.Cursor{CreatedAt: entry.CreatedAt, ID: entry.ID}
}
