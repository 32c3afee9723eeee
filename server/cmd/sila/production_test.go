//go:build integration

package main_test

import (
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/simulator/gateway"
	"sila/server/dev/testprocess"
	"sila/server/internal/importer"
	"sila/server/internal/operatorapi"
)

func TestEmptyDatabaseToPaidBill(t *testing.T) {
	sila := createInstallation(t)
	sila.runCommand(sila.databaseSettings, "migrate")
	for _, kind := range importer.CatalogKinds {
		sila.runCommand(sila.databaseSettings, "import", kind, sampleDataDirectory+kind+".csv")
	}
	for _, kind := range []string{"subscriptions", "invoices", "vouchers"} {
		sila.runCommand(sila.allSettings, "import", kind, "testdata/"+kind+".csv")
	}
	server := testprocess.StartProcess(t, sila.newCommand(sila.allSettings, "serve"))
	worker := testprocess.StartProcess(t, sila.newCommand(sila.allSettings, "worker"))
	server.WaitUntilListening(sila.apiPort)
	server.WaitUntilListening(sila.operatorPort)
	worker.WaitUntilListening(sila.metricsPort)

	user := sila.signUp("subscriber@example.com")
	line := sila.linkLine(user, "790001002")
	require.EqualValues(t, 26_680, line.AmountDueFils)
	sila.payBillWithNewCard(user, line)

	operator := apptest.NewRemoteClient(t, "http://127.0.0.1:"+sila.operatorPort).WithToken(sila.allSettings["OPERATOR_API_KEYS"])
	assert.Eventually(t, func() bool {
		return apptest.Decode[operatorapi.Subscription](operator.Get("/v1/subscriptions/SUB-1002")).AmountDueFils == 0
	}, time.Minute, 20*time.Millisecond, "the bill is still due")
	assert.Eventually(t, func() bool {
		return len(sila.Inbox.ListMessages("790001002")) == 2
	}, time.Minute, 20*time.Millisecond, "the worker did not announce the link by SMS")
	assert.Contains(t, string(apptest.NewRemoteClient(t, "http://127.0.0.1:"+sila.metricsPort).Get("/metrics").Body), "sila_outbox_messages")
	sila.runCommand(sila.databaseSettings, "reconcile")
	for _, process := range []testprocess.Process{server, worker} {
		require.NoError(t, process.Process.Signal(syscall.SIGTERM))
		assert.NoError(t, process.Wait(), "exit status of %v after SIGTERM", process.Args)
	}
}

func (sila *installation) signUp(email string) apptest.Client {
	client := apptest.NewRemoteClient(sila.t, "http://127.0.0.1:"+sila.apiPort)
	signUp := apptest.Decode[api.StartSignUp201JSONResponse](client.Post("/v1/sign-ups", apptest.Object{"email": email, "password": "correct-horse"}))
	verification := apptest.Object{"code": sila.Inbox.FindLatestCode(email), "deviceName": "Test phone"}
	return client.WithToken(apptest.Decode[api.Authentication](client.Post("/v1/sign-ups/"+signUp.SignUpID.String()+"/verification", verification)).Token)
}

func (sila *installation) linkLine(user apptest.Client, msisdn string) api.Line {
	request := apptest.Decode[api.RequestLink201JSONResponse](user.Post("/v1/link-requests", apptest.Object{"msisdn": msisdn}))
	verification := apptest.Object{"code": sila.Inbox.FindLatestCode(msisdn)}
	return apptest.Decode[api.Line](user.Post("/v1/link-requests/"+request.ID.String()+"/verification", verification))
}

func (sila *installation) payBillWithNewCard(user apptest.Client, line api.Line) {
	payment := api.PaymentRequest{Intent: api.PaymentIntent{Type: "bill_payment", Method: "card", LineID: &line.ID}, QuotedTotalFils: line.AmountDueFils}
	transaction := apptest.Decode[api.Transaction](user.WithHeader("Idempotency-Key", uuid.NewString()).Post("/v1/transactions", payment))
	require.NotNil(sila.t, transaction.ActionURL)
	cardPage := apptest.NewRemoteClient(sila.t, *transaction.ActionURL).WithHeader("Content-Type", "application/x-www-form-urlencoded")
	cardPage.Post("", []byte("number="+gateway.ApprovedCard+"&expiry="+time.Now().AddDate(2, 0, 0).Format("01/06")))
}
