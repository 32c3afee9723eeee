// Package jobs relays outbox messages through asynq and runs the periodic jobs.
package jobs

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"golang.org/x/sync/semaphore"

	"sila/server/internal/outbox"
	"sila/server/internal/postgres"
)

const (
	pollInterval   = 100 * time.Millisecond
	claimBatchSize = 500
	defaultQueue   = "default"
)

// PeriodicJob runs at start-up and then at each Interval on every worker replica, so it must be
// idempotent and safe to run concurrently.
type PeriodicJob struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Worker is the `sila worker` process.
type Worker struct {
	Redis      *redis.Client
	Dispatcher *outbox.Dispatcher
	// QueuesByKind moves outbox kinds off the default queue. Each queue runs Concurrency messages of
	// its own, so an outside system that hangs delays only its queue.
	QueuesByKind map[string]string
	Concurrency  int
	PeriodicJobs []PeriodicJob
}

// Run works until ctx is cancelled, and then waits for the running tasks.
func (w *Worker) Run(ctx context.Context) error {
	for _, queue := range append(lo.UniqValues(w.QueuesByKind), defaultQueue) {
		server := asynq.NewServerFromRedisClient(w.Redis, asynq.Config{
			Queues:            map[string]int{queue: 1},
			Concurrency:       w.Concurrency,
			TaskCheckInterval: pollInterval,
			LogLevel:          asynq.ErrorLevel,
		})
		if err := server.Start(w.newTaskHandler()); err != nil {
			return fmt.Errorf("start asynq server for queue %q: %w", queue, err)
		}
		defer server.Shutdown()
	}

	relay := PeriodicJob{Name: "relay_outbox", Interval: pollInterval, Run: w.relayMessages}
	var group sync.WaitGroup
	for _, job := range append([]PeriodicJob{relay}, w.PeriodicJobs...) {
		group.Go(func() { runPeriodically(ctx, job) })
	}
	group.Wait()
	return nil
}

func (w *Worker) relayMessages(ctx context.Context) error {
	// The deadline ends inside the lease, so that two attempts of a message do not overlap.
	deadline := time.Now().Add(w.Dispatcher.Lease * 9 / 10)
	messages, err := w.Dispatcher.ClaimMessages(ctx, claimBatchSize)
	if err != nil {
		return err
	}
	client := asynq.NewClientFromRedisClient(w.Redis)
	// A task carries all claimed messages of one kind, which then share its Redis commands and one commit.
	for kind, batch := range lo.GroupBy(messages, func(message postgres.OutboxMessage) string { return message.Kind }) {
		payload, err := json.Marshal(batch)
		if err != nil {
			return fmt.Errorf("encode %d %s messages: %w", len(batch), kind, err)
		}
		queue := cmp.Or(w.QueuesByKind[kind], defaultQueue)
		task := asynq.NewTask(kind, payload, asynq.Queue(queue), asynq.MaxRetry(0), asynq.Deadline(deadline))
		if _, err := client.EnqueueContext(ctx, task); err != nil {
			return fmt.Errorf("enqueue %d %s messages: %w", len(batch), kind, err)
		}
	}
	return nil
}

// newTaskHandler returns a handler whose tasks together run at most Concurrency messages at a time.
func (w *Worker) newTaskHandler() asynq.HandlerFunc {
	concurrency := semaphore.NewWeighted(int64(w.Concurrency))
	return func(ctx context.Context, task *asynq.Task) error {
		var messages []postgres.OutboxMessage
		if err := json.Unmarshal(task.Payload(), &messages); err != nil {
			return fmt.Errorf("decode task %s: %w", task.Type(), err)
		}
		return w.Dispatcher.ProcessMessages(ctx, messages, concurrency)
	}
}

func runPeriodically(ctx context.Context, job PeriodicJob) {
	ticks := time.Tick(job.Interval)
	for {
		if err := job.Run(ctx); err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "periodic job failed", "job", job.Name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
	}
}
