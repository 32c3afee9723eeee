package operatorapi

import (
	"context"

	"sila/server/internal/httpserver"
	"sila/server/internal/postgres"
)

func (h *Handlers) ListUnresolvedOrders(ctx context.Context, _ ListUnresolvedOrdersRequestObject) (ListUnresolvedOrdersResponseObject, error) {
	transactions, err := h.Reports.ListUnresolvedOrders(ctx)
	return ListUnresolvedOrders200JSONResponse(httpserver.MapSlice(transactions, toTransaction)), err
}

func (h *Handlers) ResolveOrder(ctx context.Context, request ResolveOrderRequestObject) (ResolveOrderResponseObject, error) {
	reference := normalizeReference(request.Reference)
	if err := h.Orders.ResolveOrder(ctx, reference, postgres.OrderStatus(request.Body.Status)); err != nil {
		return nil, err
	}
	transaction, err := h.Reports.GetTransaction(ctx, reference)
	return ResolveOrder200JSONResponse(toTransaction(transaction)), err
}
