package importer_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
	"sila/server/internal/importer"
)

const invoiceHeader = "number,external_subscription_id,amount,item_amount,period_start,period_end,due_date,item_code,item_category,item_label_en,item_label_ar"

func startServerWithPostpaidLine(t *testing.T) *apptest.Server {
	server := apptest.StartServer(t)
	require.NoError(t, importSubscriptions(server, subscriptionHeader, "SUB-1,0790000001,,wisal_25,active,false,2027-01-31,0"))
	return server
}

// importInvoices completes rows, which have the first four columns of invoiceHeader.
func importInvoices(server *apptest.Server, rows ...string) error {
	lines := []string{invoiceHeader}
	for _, row := range rows {
		lines = append(lines, row+",2026-12-01,2026-12-31,2027-01-20,item,other,Item,بند")
	}
	return server.ImportLines(importer.NewInvoiceFormat(server.App.Invoices), lines...)
}

func TestInvoiceRowsStayTogetherAcrossABatchBoundary(t *testing.T) {
	t.Parallel()
	server := startServerWithPostpaidLine(t)
	var rows []string
	for index := range 1200 {
		rows = append(rows, fmt.Sprintf("INV-%d,SUB-1,3.000,0.010", index/300))
	}

	require.NoError(t, importInvoices(server, rows...))

	state, err := server.App.Lines.GetSubscriptionState(t.Context(), "SUB-1")
	require.NoError(t, err)
	assert.EqualValues(t, 12_000, state.AmountDueFils)
}

func TestInvalidInvoiceNamesItsRow(t *testing.T) {
	t.Parallel()
	server := startServerWithPostpaidLine(t)
	cases := map[string][]string{
		`row 4, column number, value "B": items sum to 4000 fils`:              {"A,SUB-1,5,7", "A,SUB-1,5,-2", "B,SUB-1,5,4"},
		`row 2, column number, value "A": unknown externalSubscriptionId`:      {"A,SUB-9,5,5"},
		`row 3, column amount, value "6": differs from the first row`:          {"A,SUB-1,5,3", "A,SUB-1,6,2"},
		`row 4, column number, value "A": already occurs in row 2, with other`: {"A,SUB-1,5,3", "B,SUB-1,1,1", "A,SUB-1,5,2"},
	}
	for expected, rows := range cases {
		assert.ErrorContains(t, importInvoices(server, rows...), expected)
	}
}
