package app

import (
	"context"

	"sila/server/internal/jobs"
	"sila/server/internal/line"
	"sila/server/internal/outbox"
	"sila/server/internal/payment"
)

// NewDispatcher binds each outbox kind to its handler.
func (a *App) NewDispatcher() *outbox.Dispatcher {
	return &outbox.Dispatcher{
		DB:    a.DB,
		Now:   a.Now,
		Lease: a.Settings.Worker.OutboxLease,
		Handlers: []outbox.Handler{
			line.SendSMSJob.Bind(a.Lines.SendTextMessage),
			payment.RefundChargeJob.Bind(a.Payments.RefundCharge),
			payment.SettleCardPaymentJob.Bind(a.Payments.SettleCardPayment),
		},
	}
}

// RunWorker processes the outbox and the periodic jobs until ctx is cancelled.
func (a *App) RunWorker(ctx context.Context) error {
	worker := jobs.Worker{
		Redis:       a.Redis,
		Dispatcher:  a.NewDispatcher(),
		Concurrency: a.Settings.Worker.Concurrency,
	}
	return worker.Run(ctx)
}
