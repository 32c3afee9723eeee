package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/samber/lo"

	"sila/server/api"
	"sila/server/internal/history"
	"sila/server/internal/httpserver"
	"sila/server/internal/paging"
	"sila/server/internal/postgres"
)

func (h *Handlers) ListTransactions(ctx context.Context, request api.ListTransactionsRequestObject) (api.ListTransactionsResponseObject, error) {
	params := request.Params
	pageRequest, err := paging.ParseRequest(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	filter := toHistoryFilter(api.GetTransactionSummaryParams{
		Type: params.Type, Status: params.Status, LineID: params.LineID, From: params.From, To: params.To, Search: params.Search,
	})
	page, err := h.History.ListEntries(ctx, getUserID(ctx), filter, pageRequest)
	return api.ListTransactions200JSONResponse{Items: httpserver.MapSlice(page.Items, toTransaction), NextCursor: page.NextCursor}, err
}

func (h *Handlers) GetTransactionSummary(ctx context.Context, request api.GetTransactionSummaryRequestObject) (api.GetTransactionSummaryResponseObject, error) {
	summary, err := h.History.GetSummary(ctx, getUserID(ctx), toHistoryFilter(request.Params))
	return api.GetTransactionSummary200JSONResponse{
		PaidFils:         summary.PaidFils,
		FromBalanceFils:  summary.FromBalanceFils,
		TransactionCount: summary.TransactionCount,
		Months:           httpserver.MapSlice(summary.Months, toMonthTotal),
	}, err
}

func (h *Handlers) GetStatement(ctx context.Context, request api.GetStatementRequestObject) (api.GetStatementResponseObject, error) {
	filter := toHistoryFilter(api.GetTransactionSummaryParams(request.Params))
	writeStatement, err := h.History.PrepareStatement(ctx, getUserID(ctx), filter, httpserver.GetLanguage(ctx))
	return statementResponse{writeStatement}, err
}

type statementResponse struct {
	writeStatement history.StatementWriter
}

func (response statementResponse) VisitGetStatementResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "text/csv; charset=utf-8")
	if err := response.writeStatement(w); err != nil {
		// The status may already be sent. An expired deadline breaks the connection, so that the
		// client cannot take a truncated statement for a complete one.
		return errors.Join(err, http.NewResponseController(w).SetWriteDeadline(time.Unix(0, 0)))
	}
	return nil
}

func toHistoryFilter(params api.GetTransactionSummaryParams) history.Filter {
	filter := history.Filter{
		Status: convertEnum[postgres.TransactionStatus](params.Status),
		LineID: params.LineID,
		Search: lo.FromPtr(params.Search),
	}
	for _, transactionType := range lo.FromPtr(params.Type) {
		filter.Types = append(filter.Types, postgres.TransactionType(transactionType))
	}
	if params.From != nil {
		filter.FromDate = &params.From.Time
	}
	if params.To != nil {
		filter.ToDate = &params.To.Time
	}
	return filter
}

func toMonthTotal(month history.MonthTotal) api.MonthTotal {
	return api.MonthTotal{
		Month:            month.Month.Format(monthLayout),
		PaidFils:         month.PaidFils,
		FromBalanceFils:  month.FromBalanceFils,
		TransactionCount: month.TransactionCount,
		Types: httpserver.MapSlice(month.Types, func(total history.TypeTotal) api.TypeTotal {
			return api.TypeTotal{Type: api.TransactionType(total.Type), PaidFils: total.PaidFils, FromBalanceFils: total.FromBalanceFils}
		}),
	}
}
