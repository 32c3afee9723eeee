// Package ratelimit counts requests and failed attempts in PostgreSQL, so that limits hold across
// replicas.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

var errRateLimited = problem.New(problem.RateLimited, "rate_limited")

// Limit allows MaxCount requests per subject in a fixed window.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// Consume counts one request of subject and refuses it beyond the limit.
func (limit Limit) Consume(ctx context.Context, queries *postgres.Queries, subject string, now time.Time) error {
	counter, err := queries.IncrementRateLimit(ctx, limit.BuildKey(subject), now.Add(limit.Window), now)
	if err != nil {
		return fmt.Errorf("increment rate limit %s: %w", limit.Name, err)
	}
	return limit.CheckCounter(counter, now)
}

// BuildKey returns the key of subject's counter.
func (limit Limit) BuildKey(subject string) string {
	return limit.Name + ":" + subject
}

// CheckCounter refuses the request that raised counter beyond the limit.
func (limit Limit) CheckCounter(counter postgres.IncrementRateLimitRow, now time.Time) error {
	if int(counter.RequestCount) > limit.MaxCount {
		return errRateLimited.WithRetryAfter(counter.WindowEndsAt.Sub(now))
	}
	return nil
}

// Release undoes one Consume, for a request whose outcome does not count.
func (limit Limit) Release(ctx context.Context, queries *postgres.Queries, subject string) error {
	if err := queries.DecrementRateLimit(ctx, limit.BuildKey(subject)); err != nil {
		return fmt.Errorf("decrement rate limit %s: %w", limit.Name, err)
	}
	return nil
}
