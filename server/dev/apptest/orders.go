package apptest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/internal/postgres"
)

// The services of StartServerWithTariffs.
const (
	MonthlyService      = "caller_tune"  // 1.000 a month.
	WeeklyDataService   = "weekly_data"  // 1,024 MB for 2.000 a week.
	OneTimeDataService  = "extra_data"   // 2,048 MB for 3.000.
	FreeService         = "call_waiting" // No price and no period.
	FreeDataService     = "daily_bonus"  // 100 MB a day.
	PostpaidOnlyService = "roaming"
)

// StartServerWithTariffs starts a server with a few services and gift tariffs. A gift's fee is
// 0.100, and the only data gift is 500 MB for 1.000, valid for 7 days.
func StartServerWithTariffs(t testing.TB) *Server {
	t.Helper()
	server := StartServer(t)
	server.AddTariffs()
	return server
}

// AddTariffs inserts the services and gift tariffs of StartServerWithTariffs.
func (s *Server) AddTariffs() {
	s.t.Helper()
	s.ExecSQL(`
		INSERT INTO services (
			code, name_en, name_ar, price_fils, period, line_types, unit_kind, unit_amount,
			position, category, description_en, description_ar
		) VALUES
			($1, 'Caller tune', 'نغمة المتصل', 1000, 'month', '{prepaid,postpaid}', NULL, NULL, 1, 'calls', '', ''),
			($2, 'Weekly data', 'إنترنت أسبوعي', 2000, 'week', '{prepaid,postpaid}', 'data', 1024, 2, 'data', '', ''),
			($3, 'Extra data', 'إنترنت إضافي', 3000, 'once', '{prepaid,postpaid}', 'data', 2048, 3, 'data', '', ''),
			($4, 'Call waiting', 'انتظار المكالمات', 0, 'once', '{prepaid,postpaid}', NULL, NULL, 4, 'calls', '', ''),
			($5, 'Daily bonus', 'هدية يومية', 0, 'day', '{prepaid}', 'data', 100, 5, 'data', '', ''),
			($6, 'Roaming', 'التجوال', 5000, 'month', '{postpaid}', NULL, NULL, 6, 'roaming', '', '')`,
		MonthlyService, WeeklyDataService, OneTimeDataService, FreeService, FreeDataService, PostpaidOnlyService)
	s.ExecSQL(`
		INSERT INTO gift_tariffs (gift_type, data_mb, price_fils, fee_fils, validity_days) VALUES
			('credit', 0, 0, 100, 0), ('bill', 0, 0, 100, 0), ('subscription', 0, 0, 100, 0), ('data', 500, 1000, 100, 7)`)
}

// ProcessOrders submits the pending orders and polls them once the simulator has had time to finish.
func (s *Server) ProcessOrders() {
	s.t.Helper()
	s.RunJobs()
	s.RunJobsAfter(time.Minute)
}

// GetOrderStatus returns the status of a transaction's order.
func (s *Server) GetOrderStatus(transactionID uuid.UUID) postgres.OrderStatus {
	s.t.Helper()
	order, err := s.App.DB.GetOrder(s.t.Context(), transactionID)
	require.NoError(s.t, err)
	return order.Status
}

// SumLedgerAccount returns the sum of every entry on account.
func (s *Server) SumLedgerAccount(account postgres.LedgerAccount) (sumFils int64) {
	s.t.Helper()
	row := s.App.DB.Pool.QueryRow(s.t.Context(), "SELECT coalesce(sum(amount_fils), 0) FROM ledger_entries WHERE account = $1", account)
	require.NoError(s.t, row.Scan(&sumFils))
	return sumFils
}

// GetLineDetail returns the bundles, usage and services of one of the user's lines.
func (u User) GetLineDetail(lineID uuid.UUID) api.LineDetail {
	u.server.t.Helper()
	return Decode[api.LineDetail](u.Get("/v1/lines/" + lineID.String()))
}

// GetQuoteRefusalCode returns the problem code with which a quote for intent is refused.
func (u User) GetQuoteRefusalCode(intent api.PaymentIntent) string {
	u.server.t.Helper()
	return u.Post("/v1/quotes", intent).DecodeProblem().Code
}

// StoredNotification is the English body and the link of a notification.
type StoredNotification struct {
	Body string
	Link string
}

// ListStoredNotifications returns the user's notifications in category, oldest first.
func (u User) ListStoredNotifications(category postgres.NotificationCategory) []StoredNotification {
	t := u.server.t
	t.Helper()
	rows, err := u.server.App.DB.Pool.Query(t.Context(),
		"SELECT body_en, link FROM notifications WHERE user_id = $1 AND category = $2 ORDER BY id", u.ID, category)
	require.NoError(t, err)
	notifications, err := pgx.CollectRows(rows, pgx.RowToStructByPos[StoredNotification])
	require.NoError(t, err)
	return notifications
}
