package app

import (
	"context"
	"errors"
	"net"
	"net/http"

	"sila/server/internal/httpserver"
	"sila/server/internal/metrics"
	"sila/server/internal/operatorapi"
	"sila/server/internal/payment"
	"sila/server/internal/ratelimit"
	"sila/server/internal/reporting"
)

// NewOperatorRouter returns the handler of the private listener: the operator API and /metrics.
func (a *App) NewOperatorRouter() (http.Handler, error) {
	return operatorapi.NewRouter(&operatorapi.Handlers{
		DB:       a.DB,
		Invoices: a.Invoices,
		Lines:    a.Lines,
		Orders:   a.Orders,
		Payments: a.Payments,
		Reports:  &reporting.Service{DB: a.DB},
		Usage:    a.Usage,
		Keys:     a.Settings.OperatorAPI.Keys,
		Metrics:  a.newMetricsHandler(),
	})
}

// ServeOperatorAPI serves NewOperatorRouter on listener until ctx is cancelled.
func (a *App) ServeOperatorAPI(ctx context.Context, listener net.Listener) error {
	router, err := a.NewOperatorRouter()
	if err != nil {
		return err
	}
	return httpserver.Serve(ctx, listener, router)
}

// ServeMetrics serves only /metrics on listener until ctx is cancelled.
func (a *App) ServeMetrics(ctx context.Context, listener net.Listener) error {
	router := http.NewServeMux()
	router.Handle("GET /metrics", a.newMetricsHandler())
	return httpserver.Serve(ctx, listener, router)
}

// DeleteExpiredRecords deletes the codes, sessions and counters that no request can use any more.
func (a *App) DeleteExpiredRecords(ctx context.Context) error {
	return errors.Join(
		a.Accounts.DeleteExpiredChallenges(ctx),
		a.Accounts.DeleteIdleSessions(ctx),
		a.Lines.DeleteExpiredLinkRequests(ctx),
		ratelimit.DeleteExpiredCounters(ctx, a.DB, a.Now()),
	)
}

func (a *App) newMetricsHandler() http.Handler {
	return metrics.NewHandler(&metrics.BacklogCollector{DB: a.DB, Now: a.Now, SettlementKind: string(payment.SettleCardPaymentJob)})
}
