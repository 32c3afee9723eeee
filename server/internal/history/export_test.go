package history

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"sila/server/internal/paging"
)

// ExplainFilter returns PostgreSQL's plans for a page and for the summary of the filter.
func (s *Service) ExplainFilter(ctx context.Context, userID uuid.UUID, filter Filter, request paging.Request) (listPlan, summaryPlan string) {
	explainQuery := func(query string, arguments pgx.NamedArgs) string {
		rows := lo.Must(s.DB.Pool.Query(ctx, "EXPLAIN "+query, arguments))
		return strings.Join(lo.Must(pgx.CollectRows(rows, pgx.RowTo[string])), "\n")
	}
	selected := lo.Must(s.buildSelection(ctx, userID, filter))
	return explainQuery(selected.buildListQuery(request.Before, request.Limit+1)), explainQuery(selected.buildSummaryQuery())
}
