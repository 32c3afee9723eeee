package ratelimit

import (
	"context"
	"fmt"
	"time"

	"sila/server/internal/postgres"
)

// lockoutRetention must exceed the Window of every Lockout.
const lockoutRetention = 7 * 24 * time.Hour

// DeleteExpiredCounters deletes the request counters and lockouts that no longer affect a request.
func DeleteExpiredCounters(ctx context.Context, db *postgres.Database, now time.Time) error {
	if err := db.DeleteExpiredRateLimits(ctx, now); err != nil {
		return fmt.Errorf("delete expired rate limits: %w", err)
	}
	if err := db.DeleteExpiredLockouts(ctx, now.Add(-lockoutRetention)); err != nil {
		return fmt.Errorf("delete expired lockouts: %w", err)
	}
	return nil
}
