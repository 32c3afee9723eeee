package history_test

import (
	"io"
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
	"sila/server/internal/history"
	"sila/server/internal/i18n"
	"sila/server/internal/paging"
	"sila/server/internal/postgres"
)

const (
	largeLineRowCount = 100_000
	// The line is 5% of the table. At 50%, a sequential scan is the cheapest plan for its totals.
	otherRowsPerLineRow = 19
	maxLastPageRatio    = 1.5
)

var firstPage = lo.Must(paging.ParseRequest(nil, nil))

// insertMixedRows adds rowCount transactions, ten minutes apart, to the subscriber's line. One in a
// hundred has failed, and none is pending or a refund.
func (s subscriber) insertMixedRows(rowCount int) {
	s.server.ExecSQL(`
		INSERT INTO transactions (
			id, reference, user_id, subscription_id, target_subscription_id, target_msisdn, type, method,
			status, amount_fils, fee_fils, save_card, created_at
		)
		SELECT gen_random_uuid(), 'SL-' || n, $1, $2, $2, $3,
			(enum_range('recharge'::transaction_type, 'usage_charge'))[1 + n % 8], 'card',
			CASE WHEN n % 100 = 0 THEN 'failed' ELSE 'succeeded' END::transaction_status,
			500 * (1 + n % 40), 0, false, $4::timestamptz - n * interval '10 minutes'
		FROM generate_series($5::integer, 1, -1) n`,
		s.ID, s.line.SubscriptionID, s.line.Msisdn, apptest.StartTime, rowCount)
}

// startServerWithHistory gives one line rowCount rows, among those of 2,000 other subscriptions.
func startServerWithHistory(t testing.TB, rowCount int) (*history.Service, subscriber) {
	server, user := startServerWithSubscriber(t)
	user.insertMixedRows(rowCount)
	server.ExecSQL(`
		WITH others AS (
			INSERT INTO subscriptions (id, external_id, msisdn, line_type, plan_code, status, pay_later_eligible, created_at)
			SELECT gen_random_uuid(), n, 780000000 + n, 'prepaid', 'lamma_5', 'active', false, $1
			FROM generate_series(1, 2000) n
			RETURNING id, msisdn
		)
		INSERT INTO transactions (
			id, reference, subscription_id, target_subscription_id, target_msisdn, type, method, status,
			amount_fils, fee_fils, save_card, created_at
		)
		SELECT gen_random_uuid(), msisdn || '-' || n, id, id, msisdn, 'recharge', 'external', 'succeeded',
			5000, 0, false, $1::timestamptz - n * interval '1 day'
		FROM others, generate_series(1, $2::integer / 2000) n`, apptest.StartTime, rowCount*otherRowsPerLineRow)
	server.ExecSQL("VACUUM ANALYZE transactions")
	return server.App.History, user
}

func listFilters(user subscriber) map[string]history.Filter {
	fromDate, toDate := time.Date(2025, time.June, 1, 0, 0, 0, 0, time.UTC), time.Date(2026, time.May, 31, 0, 0, 0, 0, time.UTC)
	return map[string]history.Filter{
		"none":           {},
		"line":           {LineID: &user.line.ID},
		"dates":          {FromDate: &fromDate, ToDate: &toDate},
		"type":           {Types: []postgres.TransactionType{"renewal", "renewal_deferred"}},
		"type_absent":    {Types: []postgres.TransactionType{"refund"}},
		"status":         {Status: new(postgres.TransactionStatusFailed)},
		"status_absent":  {Status: new(postgres.TransactionStatusPending)},
		"amount":         {Search: "12.5"},
		"amount_absent":  {Search: "12.345"},
		"number":         {Search: user.line.Msisdn},
		"number_absent":  {Search: "0771112222"},
		"reference":      {Search: "SL-7K2M-9QX4"},
		"reference_part": {Search: "9QX4"},
	}
}

func assertFiltersUseAnIndex(t testing.TB, service *history.Service, user subscriber) {
	for name, filter := range listFilters(user) {
		listPlan, summaryPlan := service.ExplainFilter(t.Context(), user.ID, filter, firstPage)

		assert.NotContains(t, listPlan, "Seq Scan", "list with filter %s", name)
		assert.NotContains(t, summaryPlan, "Seq Scan", "summary with filter %s", name)
	}
}

func TestEveryFilterUsesAnIndex(t *testing.T) {
	t.Parallel()
	service, user := startServerWithHistory(t, 2000)

	assertFiltersUseAnIndex(t, service, user)
}

func BenchmarkLargeLine(b *testing.B) {
	service, user := startServerWithHistory(b, largeLineRowCount)
	assertFiltersUseAnIndex(b, service, user)
	filters := listFilters(user)

	for _, name := range []string{"none", "line", "dates", "type"} {
		b.Run("paging/"+name, func(b *testing.B) { comparePages(b, service, user, filters[name]) })
	}
	for _, name := range slices.Sorted(maps.Keys(filters)) {
		b.Run("list/"+name, func(b *testing.B) {
			for b.Loop() {
				lo.Must(service.ListEntries(b.Context(), user.ID, filters[name], firstPage))
			}
		})
	}
	b.Run("summary", func(b *testing.B) {
		for b.Loop() {
			lo.Must(service.GetSummary(b.Context(), user.ID, history.Filter{}))
		}
	})
	b.Run("statement", func(b *testing.B) {
		writeStatement := lo.Must(service.PrepareStatement(b.Context(), user.ID, history.Filter{}, i18n.Arabic))
		for b.Loop() {
			require.NoError(b, writeStatement(io.Discard))
		}
	})
}

// comparePages alternates between the first and the last full page, so that load affects both alike.
func comparePages(b *testing.B, service *history.Service, user subscriber, filter history.Filter) {
	allRows := paging.Request{Before: firstPage.Before, Limit: largeLineRowCount}
	entries := lo.Must(service.ListEntries(b.Context(), user.ID, filter, allRows)).Items
	boundary := entries[len(entries)-int(firstPage.Limit)-1]
	lastPage := paging.Request{Before: paging.Cursor{CreatedAt: boundary.CreatedAt, ID: boundary.ID}, Limit: firstPage.Limit}
	measurePageMs := func(request paging.Request) float64 {
		return 1000 * lo.Duration(func() { lo.Must(service.ListEntries(b.Context(), user.ID, filter, request)) }).Seconds()
	}

	var firstDurationsMs, lastDurationsMs []float64
	for b.Loop() {
		firstDurationsMs = append(firstDurationsMs, measurePageMs(firstPage))
		lastDurationsMs = append(lastDurationsMs, measurePageMs(lastPage))
	}

	firstMs, lastMs := getMedian(firstDurationsMs), getMedian(lastDurationsMs)
	b.ReportMetric(firstMs, "first-ms")
	b.ReportMetric(lastMs, "last-ms")
	b.ReportMetric(lastMs/firstMs, "last/first")
	assert.LessOrEqual(b, lastMs/firstMs, maxLastPageRatio)
}

func getMedian(values []float64) float64 {
	slices.Sort(values)
	return values[len(values)/2]
}
