// Package outbox stores work in the transaction that requires it and retries it until it succeeds.
package outbox

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"sila/server/internal/postgres"
)

const maxRetryDelay = 5 * time.Minute

// ErrPending asks for another attempt without logging a failure. A polling handler returns it.
var ErrPending = errors.New("result is still pending")

// Kind names a message type and fixes the type of its payload.
type Kind[Payload any] string

// Enqueue stores a message whose first attempt starts at runAt.
func (kind Kind[Payload]) Enqueue(ctx context.Context, tx *postgres.Tx, payload Payload, runAt time.Time) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode outbox message %s: %w", kind, err)
	}
	if err := tx.InsertOutboxMessage(ctx, string(kind), encoded, runAt); err != nil {
		return fmt.Errorf("insert outbox message %s: %w", kind, err)
	}
	return nil
}

// Bind pairs the kind with its handler, which must be idempotent.
func (kind Kind[Payload]) Bind(handle func(context.Context, Payload) error) Handler {
	return Handler{kind: string(kind), handle: func(ctx context.Context, encoded []byte) error {
		var payload Payload
		if err := json.Unmarshal(encoded, &payload); err != nil {
			return fmt.Errorf("decode outbox message %s: %w", kind, err)
		}
		return handle(ctx, payload)
	}}
}

// Handler processes the messages of one kind.
type Handler struct {
	kind   string
	handle func(ctx context.Context, payload []byte) error
}

// Dispatcher claims due messages and runs their handlers.
type Dispatcher struct {
	DB       *postgres.Database
	Now      func() time.Time
	Lease    time.Duration
	Handlers []Handler
}

// ClaimMessages leases up to limit due messages. A message that is not processed within the lease
// becomes due again.
func (d *Dispatcher) ClaimMessages(ctx context.Context, limit int32) ([]postgres.OutboxMessage, error) {
	now := d.Now()
	messages, err := d.DB.ClaimOutboxMessages(ctx, now.Add(d.Lease), now, limit)
	if err != nil {
		return nil, fmt.Errorf("claim outbox messages: %w", err)
	}
	return messages, nil
}

// ProcessMessage deletes a claimed message when its handler succeeds, and otherwise reschedules it
// with exponential backoff from one second.
func (d *Dispatcher) ProcessMessage(ctx context.Context, message postgres.OutboxMessage) error {
	err := d.runHandler(ctx, message)
	if err == nil {
		return d.DB.DeleteOutboxMessage(ctx, message.ID)
	}
	if !errors.Is(err, ErrPending) {
		slog.WarnContext(ctx, "outbox handler failed",
			"kind", message.Kind, "messageId", message.ID, "attemptCount", message.AttemptCount, "error", err)
	}
	retryDelay := min(time.Second<<min(message.AttemptCount-1, 10), maxRetryDelay)
	return d.DB.RescheduleOutboxMessage(ctx, message.ID, d.Now().Add(retryDelay))
}

func (d *Dispatcher) runHandler(ctx context.Context, message postgres.OutboxMessage) error {
	for _, handler := range d.Handlers {
		if handler.kind == message.Kind {
			return handler.handle(ctx, message.Payload)
		}
	}
	return fmt.Errorf("no handler for outbox kind %q", message.Kind)
}
