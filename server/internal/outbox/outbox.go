// Package outbox stores work in the transaction that requires it and retries it until it succeeds.
package outbox

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/semaphore"

	"sila/server/internal/postgres"
)

const (
	maxRetryDelay = 5 * time.Minute
	deleteTimeout = 5 * time.Second
)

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
	if err := tx.Deferred.InsertOutboxMessage(ctx, string(kind), encoded, runAt); err != nil {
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

// ProcessMessages runs the handlers of claimed messages, each with one unit of concurrency, and
// deletes those that succeeded with one statement. When ctx ends, the messages that have not
// started wait for the end of their lease.
func (d *Dispatcher) ProcessMessages(ctx context.Context, messages []postgres.OutboxMessage, concurrency *semaphore.Weighted) error {
	var group errgroup.Group
	succeededIDs := make(chan int64, len(messages))
	for _, message := range messages {
		if concurrency.Acquire(ctx, 1) != nil {
			break
		}
		group.Go(func() error {
			defer concurrency.Release(1)
			if err := d.runHandler(ctx, message); err != nil {
				return d.rescheduleMessage(ctx, message, err)
			}
			succeededIDs <- message.ID
			return nil
		})
	}
	err := group.Wait()
	close(succeededIDs)

	// One handler that runs until ctx ends must not make the others repeat.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deleteTimeout)
	defer cancel()
	return errors.Join(err, d.DB.DeleteOutboxMessages(ctx, lo.ChannelToSlice(succeededIDs)))
}

// rescheduleMessage backs off exponentially from one second.
func (d *Dispatcher) rescheduleMessage(ctx context.Context, message postgres.OutboxMessage, handlerError error) error {
	if !errors.Is(handlerError, ErrPending) {
		slog.WarnContext(ctx, "outbox handler failed",
			"kind", message.Kind, "messageId", message.ID, "attemptCount", message.AttemptCount, "error", handlerError)
	}
	retryDelay := min(time.Second<<min(message.AttemptCount-1, 10), maxRetryDelay)
	return d.DB.RescheduleOutboxMessage(ctx, message.ID, d.Now().Add(retryDelay))
}

// runHandler turns a panic into an error, so that one message cannot stop the worker.
func (d *Dispatcher) runHandler(ctx context.Context, message postgres.OutboxMessage) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	for _, handler := range d.Handlers {
		if handler.kind == message.Kind {
			return handler.handle(ctx, message.Payload)
		}
	}
	return fmt.Errorf("no handler for outbox kind %q", message.Kind)
}
