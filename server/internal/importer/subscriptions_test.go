package importer_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
	"sila/server/internal/importer"
)

const subscriptionHeader = "external_subscription_id,msisdn,contact_msisdn,plan_code,status,pay_later_eligible,period_end_date,opening_balance,opening_debt"

// formatSubscriptionFile returns a header and rowCount subscriptions with a balance of 1.000 each.
func formatSubscriptionFile(rowCount int) string {
	return subscriptionHeader + strings.Join(lo.Times(rowCount, func(index int) string {
		return fmt.Sprintf("\nSUB-%d,079%07d,,lamma_5,active,true,2027-01-25,1.000,", index, index)
	}), "")
}

func importSubscriptions(server *apptest.Server, lines ...string) error {
	return server.ImportLines(importer.NewSubscriptionFormat(server.App.Lines), lines...)
}

func sumBalancesFils(t *testing.T, server *apptest.Server) (sumFils int) {
	require.NoError(t, server.App.DB.Pool.QueryRow(t.Context(), "SELECT coalesce(sum(balance_fils), 0) FROM subscriptions").Scan(&sumFils))
	return sumFils
}

func TestSubscriptionFileAsExcelSavesIt(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	err := importSubscriptions(server,
		"\ufeffJanuary subscribers;;;\r",
		"MSISDN;External Subscription ID;Contact MSISDN;Plan Code;Status;Pay Later Eligible;Period End Date;Opening Balance;Opening Debt\r",
		";;;;;;;;\r",
		"790000001; SUB-1 ;٠٧٩٠٠٠٠٠٠٢;lamma_5;Suspended;TRUE;25/01/2027;7,25;٥\r")

	require.NoError(t, err)
	assert.JSONEq(t, `{"externalSubscriptionId": "SUB-1", "msisdn": "790000001", "contactMsisdn": "790000002",
		"planCode": "lamma_5", "lineType": "prepaid", "status": "suspended", "payLaterEligible": true, "expiryDate": "2027-01-25",
		"balanceFils": 7250, "debtFils": 5000, "amountDueFils": 0, "linked": false}`,
		string(server.NewOperatorClient().Get("/v1/subscriptions/SUB-1").Body))
}

func TestRepeatedImportPostsEachOpeningBalanceOnce(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	require.NoError(t, importSubscriptions(server, formatSubscriptionFile(1100)))
	require.NoError(t, importSubscriptions(server, formatSubscriptionFile(1200)))

	assert.Equal(t, 1_200_000, sumBalancesFils(t, server))
}

func TestErrorInALaterBatchNamesItsCellAndSavesNothing(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	cases := map[string]string{
		"NEW,0780000001,,lamma_6,active,true,2027-01-25,0":   `row 1102, column plan_code, value "lamma_6": must be the code of an existing plan`,
		"NEW,0790000003,,lamma_5,active,true,2027-01-25,0":   `row 1102, column msisdn, value "0790000003": belongs to subscription SUB-3, which is not terminated`,
		"SUB-3,0780000001,,lamma_5,active,true,2027-01-25,0": `row 1102, column external_subscription_id, value "SUB-3": already occurs in row 5, with other rows in between`,
		"NEW,0780000001,,lamma_5,active,no,2027-01-25,-1":    `row 1102, column opening_balance, value "-1": must not be negative`,
	}
	for lastRow, expected := range cases {
		assert.EqualError(t, importSubscriptions(server, formatSubscriptionFile(1100), lastRow), expected)
		assert.Zero(t, sumBalancesFils(t, server))
	}
}

func TestOneRunReportsSeveralInvalidCells(t *testing.T) {
	t.Parallel()
	err := importSubscriptions(apptest.StartServer(t), subscriptionHeader,
		"SUB-1,079123,,lamma_5,active,true,2027-01-25,0",
		"SUB-2,0790000002,,lamma_5,active,true,01/02/2027")

	assert.ErrorContains(t, err, `row 2, column msisdn, value "079123"`)
	assert.ErrorContains(t, err, `row 3, column opening_balance, value "": must not be empty`)
	assert.ErrorContains(t, err, `row 3, column period_end_date, value "01/02/2027": is ambiguous`)
}

func TestDryRunCountsRowsAndSavesNothing(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	format, source := importer.NewSubscriptionFormat(server.App.Lines), strings.NewReader(formatSubscriptionFile(3))

	result, err := importer.ImportFile(t.Context(), server.App.DB, format, source, importer.Options{IsDryRun: true})

	require.NoError(t, err)
	assert.Equal(t, 3, result.RowCount)
	assert.Zero(t, sumBalancesFils(t, server))
}
