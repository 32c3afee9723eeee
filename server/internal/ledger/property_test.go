package ledger_test

import (
	"flag"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator"
	"sila/server/dev/simulator/gateway"
	"sila/server/internal/ledger"
)

// TestMain sets rapid's defaults. Flags override them: go test . -rapid.seed=7 -rapid.checks=500
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "20270109", "rapid.checks": "12", "rapid.nofailfile": "true"} {
		lo.Must0(flag.Set(name, value))
	}
	m.Run()
}

func TestLedgerReconcilesAfterRandomOperations(t *testing.T) {
	t.Parallel()
	server := apptest.StartServerWithTariffs(t)
	paymentCounts := map[api.TransactionType]int{}

	rapid.Check(t, func(t *rapid.T) {
		sequence := newOperationSequence(server, paymentCounts)
		t.Repeat(map[string]func(*rapid.T){
			"recharge":      sequence.rechargeLine,
			"renewal":       sequence.renewLine,
			"gift":          sequence.sendGift,
			"serviceChange": sequence.changeService,
			"billPayment":   sequence.payBill,
			"usage":         sequence.recordUsage,
			"refund":        sequence.refundPayment,
			"time":          sequence.advanceTime,
		})
		require.NoError(t, ledger.Reconcile(t.Context(), server.App.DB))

		server.ProcessOrders()

		require.NoError(t, ledger.Reconcile(t.Context(), server.App.DB))
		require.Zero(t, server.SumLedgerAccount("gift_clearing"), "every gift is delivered or refunded")
		require.Equal(t, sumRetainedCharges(server), -server.SumLedgerAccount("card_clearing"), "the ledger agrees with the gateway")
	})

	expectedTypes := []api.TransactionType{"recharge", "renewal", "renewal_deferred", "gift_sent", "service_change", "bill_payment"}
	assert.ElementsMatch(t, expectedTypes, lo.Keys(paymentCounts))
}

func sumRetainedCharges(server *apptest.Server) (sumFils int64) {
	for _, charge := range server.Gateway.ListSucceededCharges() {
		if !charge.Refunded {
			sumFils += charge.AmountFils
		}
	}
	return sumFils
}

type cardholder struct {
	apptest.Subscriber
	cardID uuid.UUID
}

// operationSequence applies random operations to two prepaid lines and a postpaid line.
type operationSequence struct {
	server               *apptest.Server
	users                []cardholder
	postpaidUser         cardholder
	refundableReferences []string
	paymentCounts        map[api.TransactionType]int
}

func newOperationSequence(server *apptest.Server, paymentCounts map[api.TransactionType]int) *operationSequence {
	specs := []fixture.Subscription{{BalanceFils: 30_000}, {BalanceFils: 4000, PayLaterEligible: true}, {PlanCode: fixture.PostpaidPlan}}
	users := lo.Map(specs, func(spec fixture.Subscription, _ int) cardholder {
		subscriber := server.AddSubscriber(spec)
		return cardholder{Subscriber: subscriber, cardID: subscriber.AddCard(gateway.ApprovedCard)}
	})
	server.AddInvoice(fixture.Invoice{Msisdn: users[2].Line.Msisdn, AmountFils: 29_375})
	return &operationSequence{server: server, users: users, postpaidUser: users[2], paymentCounts: paymentCounts}
}

func (s *operationSequence) drawUser(t *rapid.T) cardholder {
	return s.users[rapid.IntRange(0, len(s.users)-1).Draw(t, "userIndex")]
}

// payUnlessRefused accepts a refused quote, but neither a server error nor a refusal of a quoted payment.
func (s *operationSequence) payUnlessRefused(t *rapid.T, user cardholder, intent api.PaymentIntent) {
	intent.SavedCardID = &user.cardID
	response := user.Post("/v1/quotes", intent)
	require.Less(t, response.Status, http.StatusInternalServerError)
	if response.Status != http.StatusOK {
		return
	}
	response = user.SendPayment(uuid.New(), intent, apptest.Decode[api.Quote](response).TotalFils)
	require.Equal(t, http.StatusOK, response.Status, string(response.Body))
	transaction := apptest.Decode[api.Transaction](response)
	s.paymentCounts[transaction.Type]++
	if transaction.Method == "card" && transaction.Status == "succeeded" {
		s.refundableReferences = append(s.refundableReferences, transaction.Reference)
	}
	s.server.Clock.AdvanceTime(3 * time.Second) // This keeps a long sequence below the rate limit.
}

func (s *operationSequence) rechargeLine(t *rapid.T) {
	payer, target, amountFils := s.drawUser(t), s.drawUser(t), 500*rapid.Int64Range(1, 24).Draw(t, "stepCount")
	s.payUnlessRefused(t, payer, api.PaymentIntent{Type: "recharge", Method: "card", TargetMsisdn: &target.Line.Msisdn, AmountFils: &amountFils})
}

func (s *operationSequence) renewLine(t *rapid.T) {
	user := s.drawUser(t)
	intent := user.BuildRenewal()
	intent.PayLater = new(rapid.Bool().Draw(t, "payLater"))
	s.payUnlessRefused(t, user, intent)
}

func (s *operationSequence) sendGift(t *rapid.T) {
	sender, recipient := s.drawUser(t), s.drawUser(t)
	giftType := rapid.SampledFrom([]api.GiftType{"credit", "bill", "subscription", "data"}).Draw(t, "giftType")
	intent := sender.BuildGift(recipient.Line.Msisdn, giftType, 500)
	intent.AmountFils = new(rapid.Int64Range(500, 9000).Draw(t, "amountFils"))
	if sender.Line.Type == "postpaid" {
		intent.Method = "card"
	}
	s.payUnlessRefused(t, sender, intent)
}

func (s *operationSequence) changeService(t *rapid.T) {
	user := s.drawUser(t)
	action := rapid.SampledFrom([]api.ServiceAction{"activate", "deactivate"}).Draw(t, "action")
	serviceID := rapid.SampledFrom([]string{apptest.WeeklyDataService, apptest.OneTimeDataService, apptest.FreeService}).Draw(t, "serviceId")
	s.payUnlessRefused(t, user, user.BuildServiceChange(action, serviceID))
}

func (s *operationSequence) payBill(t *rapid.T) {
	user, amountFils := s.postpaidUser, rapid.Int64Range(500, 15_000).Draw(t, "amountFils")
	s.payUnlessRefused(t, user, api.PaymentIntent{Type: "bill_payment", Method: "card", LineID: &user.Line.ID, AmountFils: &amountFils})
}

func (s *operationSequence) recordUsage(t *rapid.T) {
	event := fixture.Usage{Msisdn: s.drawUser(t).Line.Msisdn, Kind: "sms", Quantity: rapid.Int64Range(100, 400).Draw(t, "quantity"), UnitPriceFils: 13}
	require.NoError(t, s.server.RecordUsage(t.Context(), event))
}

func (s *operationSequence) refundPayment(t *rapid.T) {
	if len(s.refundableReferences) == 0 {
		t.Skip("no card payment has succeeded yet")
	}
	index := rapid.IntRange(0, len(s.refundableReferences)-1).Draw(t, "paymentIndex")
	_, err := s.server.App.Payments.RefundCardPayment(t.Context(), s.refundableReferences[index])
	require.NoError(t, err)
}

// advanceTime completes or rejects the open orders and charges the recurring services.
func (s *operationSequence) advanceTime(t *rapid.T) {
	s.server.Ordering.SetMode(rapid.SampledFrom([]simulator.Mode{simulator.Success, simulator.Refusal}).Draw(t, "orderMode"))
	s.server.ProcessOrders()
	s.server.Clock.AdvanceTime(rapid.SampledFrom([]time.Duration{time.Hour, 8 * 24 * time.Hour}).Draw(t, "duration"))
	require.NoError(t, s.server.App.LineServices.ChargeRecurringServices(t.Context()))
	for _, user := range s.users {
		user.GetHome() // A request keeps the session from reaching its idle timeout.
	}
}
