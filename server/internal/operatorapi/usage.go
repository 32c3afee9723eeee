package operatorapi

import (
	"context"

	"github.com/samber/lo"

	"sila/server/internal/httpserver"
	"sila/server/internal/postgres"
	"sila/server/internal/usage"
)

func (h *Handlers) RecordUsageEvents(ctx context.Context, request RecordUsageEventsRequestObject) (RecordUsageEventsResponseObject, error) {
	batch := httpserver.MapSlice(*request.Body, toUsageEvent)
	results, err := h.Usage.RecordEvents(ctx, batch)
	return RecordUsageEvents200JSONResponse(lo.Map(results, func(result usage.Result, index int) UsageResult {
		return UsageResult{ExternalEventID: batch[index].ExternalID, Result: UsageResultResult(result)}
	})), err
}

func toUsageEvent(event UsageEvent) usage.Event {
	return usage.Event{
		ExternalID:             event.ExternalEventID,
		ExternalSubscriptionID: event.ExternalSubscriptionID,
		Kind:                   postgres.UnitKind(event.Kind),
		Quantity:               event.Quantity,
		UnitPriceFils:          event.UnitPriceFils,
		OccurredAt:             event.OccurredAt,
	}
}
