package postgres_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

const lockoutKey = "test"

// connectToDatabase opens a pool of one connection, so that each query meets the state that the
// last transaction left.
func connectToDatabase(t *testing.T) *postgres.Database {
	db, err := postgres.Connect(t.Context(), apptest.CreateDatabase(t), 1)
	require.NoError(t, err)
	t.Cleanup(db.Pool.Close)
	return db
}

func insertLockout(ctx context.Context, queries *postgres.Queries) error {
	return queries.UpsertLockout(ctx, lockoutKey, []time.Time{}, time.Now())
}

func violateNotNull(ctx context.Context, queries *postgres.Queries) error {
	return queries.UpsertLockout(ctx, "invalid", nil, time.Now())
}

func isLockoutStored(t *testing.T, db *postgres.Database) bool {
	return len(lo.Must(db.ListLockouts(t.Context(), []string{lockoutKey}))) > 0
}

func TestCommitSendsDeferredStatement(t *testing.T) {
	t.Parallel()
	db := connectToDatabase(t)

	err := db.RunInTransaction(t.Context(), func(tx *postgres.Tx) error { return insertLockout(t.Context(), tx.Deferred) })

	require.NoError(t, err)
	assert.True(t, isLockoutStored(t, db))
}

func TestListQuerySeesEarlierDeferredStatement(t *testing.T) {
	t.Parallel()
	var lockouts []postgres.Lockout

	err := connectToDatabase(t).RunInTransaction(t.Context(), func(tx *postgres.Tx) (err error) {
		require.NoError(t, insertLockout(t.Context(), tx.Deferred))
		lockouts, err = tx.ListLockouts(t.Context(), []string{lockoutKey})
		return err
	})

	require.NoError(t, err)
	assert.Len(t, lockouts, 1)
}

func TestRowQuerySeesEarlierDeferredStatement(t *testing.T) {
	t.Parallel()
	var lockout postgres.Lockout

	err := connectToDatabase(t).RunInTransaction(t.Context(), func(tx *postgres.Tx) (err error) {
		require.NoError(t, insertLockout(t.Context(), tx.Deferred))
		lockout, err = tx.GetLockout(t.Context(), lockoutKey)
		return err
	})

	require.NoError(t, err)
	assert.Equal(t, lockoutKey, lockout.Key)
}

func TestFailedDeferredStatementRollsBack(t *testing.T) {
	t.Parallel()
	db := connectToDatabase(t)

	err := db.RunInTransaction(t.Context(), func(tx *postgres.Tx) error {
		require.NoError(t, insertLockout(t.Context(), tx.Queries))
		return violateNotNull(t.Context(), tx.Deferred)
	})

	assert.ErrorAs(t, err, new(*pgconn.PgError))
	assert.False(t, isLockoutStored(t, db))
}

func TestIgnoredErrorOfUnsentBatchFailsCommit(t *testing.T) {
	t.Parallel()
	db := connectToDatabase(t)
	cancelledCtx, cancel := context.WithCancel(t.Context())
	cancel()

	err := db.RunInTransaction(t.Context(), func(tx *postgres.Tx) error {
		require.Error(t, insertLockout(cancelledCtx, tx.Queries))
		return insertLockout(t.Context(), tx.Deferred)
	})

	assert.ErrorIs(t, err, context.Canceled)
	assert.False(t, isLockoutStored(t, db))
}

func TestReturnedErrorRollsBack(t *testing.T) {
	t.Parallel()
	db := connectToDatabase(t)
	expectedError := errors.New("test error")

	err := db.RunInTransaction(t.Context(), func(tx *postgres.Tx) error {
		require.NoError(t, insertLockout(t.Context(), tx.Queries))
		return expectedError
	})

	assert.ErrorIs(t, err, expectedError)
	assert.False(t, isLockoutStored(t, db))
}

func TestPanicRollsBack(t *testing.T) {
	t.Parallel()
	db := connectToDatabase(t)

	require.Panics(t, func() {
		_ = db.RunInTransaction(t.Context(), func(tx *postgres.Tx) error {
			require.NoError(t, insertLockout(t.Context(), tx.Queries))
			panic("test panic")
		})
	})

	assert.False(t, isLockoutStored(t, db))
}

func TestCommittedRefusalKeepsDeferredStatement(t *testing.T) {
	t.Parallel()
	db := connectToDatabase(t)

	err := db.RunInTransaction(t.Context(), func(tx *postgres.Tx) error {
		require.NoError(t, insertLockout(t.Context(), tx.Deferred))
		return postgres.CommitIfRefused(problem.ErrNotFound)
	})

	assert.ErrorIs(t, err, problem.ErrNotFound)
	assert.True(t, isLockoutStored(t, db))
}
