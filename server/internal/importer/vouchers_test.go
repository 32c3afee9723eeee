package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/internal/importer"
)

func importVoucher(server *apptest.Server, code string) error {
	return server.ImportLines(importer.NewVoucherFormat(server.App.Payments), "batch_id,code,amount,expiry_date", "B-1,"+code+",5,2027-12-31")
}

func TestImportedVoucherCanBeRedeemed(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	subscriber := server.AddSubscriber(fixture.Subscription{})

	require.NoError(t, importVoucher(server, "0123 4567 8901 ٢٣"))

	subscriber.PayIntent(api.PaymentIntent{Type: "recharge", Method: "voucher", LineID: &subscriber.Line.ID, VoucherCode: new("01234567890123")})
	assert.EqualValues(t, 5000, subscriber.GetCurrentLine().BalanceFils)
}

func TestVoucherCodeThatASpreadsheetDamagedIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	assert.ErrorContains(t, importVoucher(server, "1234567890123"), "including any leading zeros")
	assert.ErrorContains(t, importVoucher(server, "1.23457E+13"), "scientific notation")
}
