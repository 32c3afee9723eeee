//go:build integration

package main_test

import (
	"os/exec"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/installation"
	"sila/server/dev/simulator/gateway"
	"sila/server/internal/operatorapi"
)

func TestEmptyDatabaseToPaidBill(t *testing.T) {
	sila := installation.Create(t, "sila_test_")
	sila.RunCommand(sila.DatabaseSettings, "migrate")
	sila.ImportSampleCatalog()
	for _, kind := range []string{"subscriptions", "invoices", "vouchers"} {
		sila.RunCommand(sila.AllSettings, "import", kind, "testdata/"+kind+".csv")
	}
	server, worker := sila.StartServer(), sila.StartWorker()

	user := apptest.NewRemoteClient(t, server.APIURL).WithToken(sila.SignUpUser(server, "subscriber@example.com"))
	line := linkLine(sila, user, "790001002")
	require.EqualValues(t, 26_680, line.AmountDueFils)
	payBillWithNewCard(t, user, line)

	operator := sila.NewOperatorClient(server)
	assert.Eventually(t, func() bool {
		return apptest.Decode[operatorapi.Subscription](operator.Get("/v1/subscriptions/SUB-1002")).AmountDueFils == 0
	}, time.Minute, 20*time.Millisecond, "the bill is still due")
	assert.Eventually(t, func() bool {
		return len(sila.Inbox.ListMessages("790001002")) == 2
	}, time.Minute, 20*time.Millisecond, "the worker did not announce the link by SMS")
	assert.Contains(t, string(apptest.NewRemoteClient(t, worker.MetricsURL).Get("").Body), "sila_outbox_messages")
	sila.RunCommand(sila.DatabaseSettings, "reconcile")
	for _, command := range []*exec.Cmd{server.Cmd, worker.Cmd} {
		require.NoError(t, command.Process.Signal(syscall.SIGTERM))
		assert.NoError(t, command.Wait(), "exit status of %v after SIGTERM", command.Args)
	}
}

func linkLine(sila *installation.Installation, user apptest.Client, msisdn string) api.Line {
	request := apptest.Decode[api.RequestLink201JSONResponse](user.Post("/v1/link-requests", apptest.Object{"msisdn": msisdn}))
	verification := apptest.Object{"code": sila.Inbox.FindLatestCode(msisdn)}
	return apptest.Decode[api.Line](user.Post("/v1/link-requests/"+request.ID.String()+"/verification", verification))
}

func payBillWithNewCard(t *testing.T, user apptest.Client, line api.Line) {
	payment := api.PaymentRequest{Intent: api.PaymentIntent{Type: "bill_payment", Method: "card", LineID: &line.ID}, QuotedTotalFils: line.AmountDueFils}
	transaction := apptest.Decode[api.Transaction](user.WithHeader("Idempotency-Key", uuid.NewString()).Post("/v1/transactions", payment))
	require.NotNil(t, transaction.ActionURL)
	cardPage := apptest.NewRemoteClient(t, *transaction.ActionURL).WithHeader("Content-Type", "application/x-www-form-urlencoded")
	cardPage.Post("", []byte("number="+gateway.ApprovedCard+"&expiry="+time.Now().AddDate(2, 0, 0).Format("01/06")))
}
