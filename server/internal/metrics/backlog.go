package metrics

import (
	"context"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"sila/server/internal/postgres"
)

const backlogQueryTimeout = 5 * time.Second

var (
	outboxSize        = prometheus.NewDesc("sila_outbox_messages", "Outbox messages that are not yet processed.", nil, nil)
	outboxAge         = prometheus.NewDesc("sila_oldest_outbox_message_age_seconds", "Time since the oldest outbox message was first due.", nil, nil)
	pendingPaymentAge = prometheus.NewDesc("sila_oldest_pending_payment_age_seconds", "Age of the oldest card payment without a result.", nil, nil)
	unresolvedOrders  = prometheus.NewDesc("sila_unresolved_orders", "Orders that wait for the operator's resolution.", nil, nil)
)

// BacklogCollector reads the unfinished work from the database at each scrape.
type BacklogCollector struct {
	DB  *postgres.Database
	Now func() time.Time
	// SettlementKind is the outbox kind whose payload is the id of a pending card payment.
	SettlementKind string
}

// Describe implements prometheus.Collector.
func (*BacklogCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- outboxSize
	descriptions <- outboxAge
	descriptions <- pendingPaymentAge
	descriptions <- unresolvedOrders
}

// Collect implements prometheus.Collector.
func (c *BacklogCollector) Collect(samples chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), backlogQueryTimeout)
	defer cancel()
	now := c.Now()
	backlog, err := c.DB.GetBacklog(ctx, now, c.SettlementKind)
	if err != nil {
		samples <- prometheus.NewInvalidMetric(outboxSize, err)
		return
	}
	samples <- prometheus.MustNewConstMetric(outboxSize, prometheus.GaugeValue, float64(backlog.OutboxMessageCount))
	samples <- prometheus.MustNewConstMetric(outboxAge, prometheus.GaugeValue, now.Sub(backlog.OldestOutboxMessageAt).Round(time.Second).Seconds())
	samples <- prometheus.MustNewConstMetric(pendingPaymentAge, prometheus.GaugeValue, now.Sub(backlog.OldestPendingPaymentAt).Round(time.Second).Seconds())
	samples <- prometheus.MustNewConstMetric(unresolvedOrders, prometheus.GaugeValue, float64(backlog.UnresolvedOrderCount))
}
