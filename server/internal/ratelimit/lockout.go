package ratelimit

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/samber/lo"

	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

// Lockout blocks an action after each FailuresPerLock failures within a sliding Window. The caller
// holds row locks that serialize the attempts of its subjects.
type Lockout struct {
	Name            string
	Window          time.Duration
	FailuresPerLock int
	// Durations holds the length of the first lock in a window, the second, and so on. The last
	// one repeats.
	Durations []time.Duration
	Failure   *problem.Error
	Locked    *problem.Error
}

// Check returns the Locked refusal while any of subjects is locked.
func (lockout Lockout) Check(ctx context.Context, tx *postgres.Tx, now time.Time, subjects ...string) (attemptsRemaining int, err error) {
	rows, err := lockout.loadRows(ctx, tx, now, subjects)
	if err != nil {
		return 0, err
	}
	return lockout.evaluateRows(rows, now)
}

// BuildKey returns the key of subject's row.
func (lockout Lockout) BuildKey(subject string) string {
	return lockout.Name + ":" + subject
}

// CheckRows returns the Locked refusal while any of rows is locked.
func (lockout Lockout) CheckRows(rows []postgres.Lockout, now time.Time) error {
	var remainingLock time.Duration
	for _, row := range rows {
		remainingLock = max(remainingLock, row.LockedUntil.Sub(now))
	}
	if remainingLock > 0 {
		return lockout.Locked.WithRetryAfter(remainingLock)
	}
	return nil
}

// RecordFailure counts a failure against each of subjects. It returns the Failure refusal, or the
// Locked refusal when this failure starts a lock. The caller must commit despite the refusal.
func (lockout Lockout) RecordFailure(ctx context.Context, tx *postgres.Tx, now time.Time, subjects ...string) error {
	rows, err := lockout.loadRows(ctx, tx, now, subjects)
	if err != nil {
		return err
	}
	for index := range rows {
		row := &rows[index]
		row.FailureTimes = append(row.FailureTimes, now)
		if len(row.FailureTimes)%lockout.FailuresPerLock == 0 {
			lockCount := min(len(row.FailureTimes)/lockout.FailuresPerLock, len(lockout.Durations))
			row.LockedUntil = now.Add(lockout.Durations[lockCount-1])
		}
		if err := tx.UpsertLockout(ctx, row.Key, row.FailureTimes, row.LockedUntil); err != nil {
			return fmt.Errorf("store lockout %s: %w", lockout.Name, err)
		}
	}
	attemptsRemaining, err := lockout.evaluateRows(rows, now)
	if err != nil {
		return err
	}
	return lockout.Failure.WithAttemptsRemaining(attemptsRemaining)
}

// loadRows returns one row per subject, without the failures that have left the window.
func (lockout Lockout) loadRows(ctx context.Context, tx *postgres.Tx, now time.Time, subjects []string) ([]postgres.Lockout, error) {
	keys := lo.Map(subjects, func(subject string, _ int) string { return lockout.BuildKey(subject) })
	storedRows, err := tx.ListLockouts(ctx, keys)
	if err != nil {
		return nil, fmt.Errorf("read lockout %s: %w", lockout.Name, err)
	}
	rowsByKey := lo.KeyBy(storedRows, func(row postgres.Lockout) string { return row.Key })
	return lo.Map(keys, func(key string, _ int) postgres.Lockout {
		row := rowsByKey[key]
		row.Key = key
		row.FailureTimes = slices.DeleteFunc(row.FailureTimes, func(failedAt time.Time) bool {
			return now.Sub(failedAt) >= lockout.Window
		})
		return row
	}), nil
}

func (lockout Lockout) evaluateRows(rows []postgres.Lockout, now time.Time) (attemptsRemaining int, err error) {
	if err := lockout.CheckRows(rows, now); err != nil {
		return 0, err
	}
	attemptsRemaining = lockout.FailuresPerLock
	for _, row := range rows {
		attemptsRemaining = min(attemptsRemaining, lockout.FailuresPerLock-len(row.FailureTimes)%lockout.FailuresPerLock)
	}
	return attemptsRemaining, nil
}
