package outbox_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"

	"sila/server/dev/apptest"
	"sila/server/internal/outbox"
	"sila/server/internal/postgres"
)

const testJob outbox.Kind[int] = "test"

// processBatch runs handle on the payloads 1, 2 and 3, one at a time, and returns the payloads that
// stay in the outbox.
func processBatch(ctx context.Context, t *testing.T, handle func(payload int) error) []string {
	server := apptest.StartServer(t)
	for _, payload := range []int{1, 2, 3} {
		require.NoError(t, server.App.DB.RunInTransaction(t.Context(), func(tx *postgres.Tx) error {
			return testJob.Enqueue(t.Context(), tx, payload, server.Clock.Now())
		}))
	}
	dispatcher := server.App.NewDispatcher()
	dispatcher.Handlers = []outbox.Handler{testJob.Bind(func(_ context.Context, payload int) error { return handle(payload) })}
	messages := lo.Must(dispatcher.ClaimMessages(t.Context(), 10))

	require.NoError(t, dispatcher.ProcessMessages(ctx, messages, semaphore.NewWeighted(1)))

	server.Clock.AdvanceTime(time.Hour)
	return lo.Map(lo.Must(dispatcher.ClaimMessages(t.Context(), 10)), func(message postgres.OutboxMessage, _ int) string {
		return string(message.Payload)
	})
}

func TestOnlyFailedMessageOfBatchIsRetried(t *testing.T) {
	t.Parallel()

	remainingPayloads := processBatch(t.Context(), t, func(payload int) error {
		return lo.Ternary(payload == 2, errors.New("test error"), nil)
	})

	assert.Equal(t, []string{"2"}, remainingPayloads)
}

func TestMessageWhoseHandlerPanicsIsRetried(t *testing.T) {
	t.Parallel()

	remainingPayloads := processBatch(t.Context(), t, func(payload int) error {
		if payload == 2 {
			panic("test panic")
		}
		return nil
	})

	assert.Equal(t, []string{"2"}, remainingPayloads)
}

func TestCancelledBatchKeepsOnlyUnstartedMessages(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())

	remainingPayloads := processBatch(ctx, t, func(int) error {
		cancel()
		return nil
	})

	assert.Len(t, remainingPayloads, 2)
}
