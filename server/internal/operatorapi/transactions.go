package operatorapi

import (
	"cmp"
	"context"
	"regexp"
	"strings"

	"sila/server/internal/httpserver"
	"sila/server/internal/paging"
	"sila/server/internal/postgres"
	"sila/server/internal/reporting"
)

const defaultReportPageSize = 1000

var typedReferencePattern = regexp.MustCompile(`^SL[ -]*(\w{4})[ -]*(\w{4})$`)

func (h *Handlers) GetTransaction(ctx context.Context, request GetTransactionRequestObject) (GetTransactionResponseObject, error) {
	transaction, err := h.Reports.GetTransaction(ctx, normalizeReference(request.Reference))
	return GetTransaction200JSONResponse(toTransaction(transaction)), err
}

func (h *Handlers) GetSettlementReport(ctx context.Context, request GetSettlementReportRequestObject) (GetSettlementReportResponseObject, error) {
	pageRequest, err := paging.ParseRequest(request.Params.Cursor, cmp.Or(request.Params.Limit, new(defaultReportPageSize)))
	if err != nil {
		return nil, err
	}
	report, err := h.Reports.GetSettlementReport(ctx, request.Date.Time, pageRequest)
	return GetSettlementReport200JSONResponse{
		Totals:       httpserver.MapSlice(report.Totals, toSettlementTotal),
		Transactions: httpserver.MapSlice(report.Page.Items, toTransaction),
		NextCursor:   report.Page.NextCursor,
	}, err
}

// normalizeReference accepts a reference as a support agent types it, such as "sl 7k2m 9qxd".
func normalizeReference(input string) string {
	return typedReferencePattern.ReplaceAllString(strings.ToUpper(strings.TrimSpace(input)), "SL-$1-$2")
}

func toSettlementTotal(total postgres.SumSettlementItemsRow) SettlementTotal {
	return SettlementTotal{
		Method:        PaymentMethod(total.Method),
		PaymentCount:  total.PaymentCount,
		CollectedFils: total.CollectedFils,
		RefundCount:   total.RefundCount,
		RefundedFils:  total.RefundedFils,
		NetFils:       total.CollectedFils - total.RefundedFils,
	}
}

func toTransaction(row reporting.Transaction) Transaction {
	transaction := row.Transaction
	return Transaction{
		ID:                     transaction.ID,
		Reference:              transaction.Reference,
		Type:                   TransactionType(transaction.Type),
		Status:                 TransactionStatus(transaction.Status),
		Method:                 PaymentMethod(transaction.Method),
		ExternalSubscriptionID: row.ExternalSubscriptionID,
		TargetMsisdn:           transaction.TargetMsisdn,
		AmountFils:             transaction.AmountFils,
		FeeFils:                transaction.FeeFils,
		FailureCode:            transaction.FailureCode,
		InvoiceNumber:          row.InvoiceNumber,
		CardBrand:              transaction.CardBrand,
		CardLast4:              transaction.CardLast4,
		OrderStatus:            (*TransactionOrderStatus)(row.OrderStatus),
		OriginalReference:      row.OriginalReference,
		RefundReference:        row.RefundReference,
		CreatedAt:              transaction.CreatedAt,
		FundedAt:               transaction.FundedAt,
		SettledAt:              transaction.SettledAt,
	}
}
