package payment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator/gateway"
	"sila/server/internal/payment"
)

func (p payer) redeemVoucher(code string) apptest.Response {
	return p.SendPayment(uuid.New(), api.PaymentIntent{Type: "recharge", LineID: &p.line.ID, Method: "voucher", VoucherCode: &code}, 5000)
}

func TestVoucherCreditsItsValue(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.ApprovedCard)

	user.redeemVoucher(server.AddVoucher(5000))

	assert.Equal(t, 5000, user.getBalanceFils())
}

func TestTwoUsersRacingForAVoucherRedeemItOnce(t *testing.T) {
	t.Parallel()
	server, firstUser := startServerWithPayer(t, gateway.ApprovedCard)
	users := []payer{firstUser, addPayer(server, gateway.ApprovedCard, fixture.Subscription{})}
	code := server.AddVoucher(5000)

	statuses := apptest.RunConcurrently(2, func(index int) int { return users[index].redeemVoucher(code).Status })

	assert.Equal(t, 1, lo.Count(statuses, http.StatusOK))
	assert.Equal(t, 5000, users[0].getBalanceFils()+users[1].getBalanceFils())
}

func TestExpiredVoucherIsRefused(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.ApprovedCard)
	code, err := server.CreateVoucher(t.Context(), payment.Voucher{AmountFils: 5000, ExpiryDate: new(apptest.StartTime.AddDate(0, 0, -1))})
	require.NoError(t, err)

	assert.Equal(t, "voucher_invalid", user.redeemVoucher(code).DecodeProblem().Code)
}

func TestFiveWrongVouchersLockRedemptionForAnHour(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.ApprovedCard)
	code := server.AddVoucher(5000)
	for range 5 {
		user.redeemVoucher(apptest.AlterCode(code))
	}

	assert.Equal(t, "voucher_locked", user.redeemVoucher(code).DecodeProblem().Code)
	server.Clock.AdvanceTime(time.Hour)
	assert.Equal(t, http.StatusOK, user.redeemVoucher(code).Status)
}
