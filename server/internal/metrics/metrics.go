// Package metrics defines the Prometheus metrics. docs/deployment.md lists them with their alerts.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/samber/lo"

	"sila/server/internal/postgres"
)

var requestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
	Name: "sila_http_request_duration_seconds",
	Help: "Time to answer an HTTP request.",
}, []string{"method", "route", "status"})

var settledTransactions = promauto.NewCounterVec(prometheus.CounterOpts{
	Name: "sila_transactions_total",
	Help: `Transactions that reached a final status. The outcome is "succeeded" or the failure code.`,
}, []string{"type", "method", "outcome"})

// ObserveRequest records an answered request. route is the pattern, so labels stay bounded.
func ObserveRequest(method, route string, status int, duration time.Duration) {
	requestDuration.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// CountSettlement counts a transaction's final status once tx has committed.
func CountSettlement(tx *postgres.Tx, transaction postgres.Transaction) {
	outcome := lo.FromPtrOr(transaction.FailureCode, string(transaction.Status))
	tx.AfterCommit(settledTransactions.WithLabelValues(string(transaction.Type), string(transaction.Method), outcome).Inc)
}

// NewHandler serves the metrics of this process and of backlog. During a database outage it still
// serves the former.
func NewHandler(backlog *BacklogCollector) http.Handler {
	registry := prometheus.NewRegistry()
	registry.MustRegister(backlog)
	gatherers := prometheus.Gatherers{prometheus.DefaultGatherer, registry}
	return promhttp.HandlerFor(gatherers, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError})
}
