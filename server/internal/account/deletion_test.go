package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator/gateway"
	"sila/server/internal/postgres"
)

func TestDeletedAccountsTokensStopWorking(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	otherDevice := addDevice(server, user)

	require.Equal(t, http.StatusNoContent, user.DeleteAccount(fixture.Password).Status)

	assert.Equal(t, http.StatusUnauthorized, user.Get("/v1/home").Status)
	assert.Equal(t, http.StatusUnauthorized, otherDevice.Get("/v1/home").Status)
}

func TestDeletionWithAWrongPasswordKeepsTheAccount(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddUser()

	assert.Equal(t, "password_incorrect", user.DeleteAccount("wrong-password").DecodeProblem().Code)
	assert.Equal(t, http.StatusOK, user.Get("/v1/me").Status)
}

func TestDeletionLeavesNoRowThatNamesTheUser(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	user.RechargeNumber(user.AddLine(fixture.Subscription{}).Msisdn, user.AddCard(gateway.ApprovedCard))

	user.DeleteAccount(fixture.Password)

	for _, source := range []string{"users", "sessions", "lines", "saved_cards", "notifications", "transactions WHERE user_id IS NOT NULL"} {
		var rowCount int
		require.NoError(t, server.App.DB.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+source).Scan(&rowCount))
		assert.Zero(t, rowCount, source)
	}
}

func TestDeletionKeepsTheSubscriptionAndItsDebt(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	line := user.AddLine(fixture.Subscription{BalanceFils: 2000, DebtFils: 5000})

	require.Equal(t, http.StatusNoContent, user.DeleteAccount(fixture.Password).Status)

	subscription, err := server.App.DB.LockSubscription(t.Context(), line.SubscriptionID)
	require.NoError(t, err)
	assert.Equal(t, postgres.SubscriptionStatusActive, subscription.Status)
	assert.EqualValues(t, 2000, subscription.BalanceFils)
	assert.EqualValues(t, 5000, subscription.DebtFils)
}

func TestPendingPaymentSettlesAfterDeletion(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	pending := user.RechargeNumber(user.AddLine(fixture.Subscription{}).Msisdn, user.AddCard(gateway.SlowCard))
	require.Equal(t, http.StatusNoContent, user.DeleteAccount(fixture.Password).Status)

	server.RunJobsAfter(2 * time.Minute)

	transaction, err := server.App.DB.GetTransaction(t.Context(), pending.ID)
	require.NoError(t, err)
	assert.Equal(t, postgres.TransactionStatusSucceeded, transaction.Status)
}
