package apptest

import "testing"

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
