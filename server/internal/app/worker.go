package app

import (
	"context"
	"time"

	"sila/server/internal/jobs"
	"sila/server/internal/line"
	"sila/server/internal/notification"
	"sila/server/internal/operatorwebhook"
	"sila/server/internal/outbox"
	"sila/server/internal/payment"
	"sila/server/internal/provisioning"
)

// NewDispatcher binds each outbox kind to its handler.
func (a *App) NewDispatcher() *outbox.Dispatcher {
	return &outbox.Dispatcher{
		DB:    a.DB,
		Now:   a.Now,
		Lease: a.Settings.Worker.OutboxLease,
		Handlers: []outbox.Handler{
			line.SendSMSJob.Bind(a.Lines.SendTextMessage),
			notification.SendEmailJob.Bind(a.Notifications.SendEmail),
			notification.SendPushJob.Bind(a.Notifications.SendPush),
			notification.SendRemindersJob.Bind(a.Notifications.SendReminderBatch),
			operatorwebhook.SendEventJob.Bind(a.Notifications.Webhook.SendEvent),
			payment.RefundChargeJob.Bind(a.Payments.RefundCharge),
			payment.SettleCardSetupJob.Bind(a.Payments.SettleCardSetup),
			payment.SettleCardPaymentJob.Bind(a.Payments.SettleCardPayment),
			provisioning.PollOrderJob.Bind(a.Orders.PollOrder),
		},
	}
}

// RunWorker processes the outbox and the periodic jobs until ctx is cancelled.
func (a *App) RunWorker(ctx context.Context) error {
	worker := jobs.Worker{
		Redis:       a.Redis,
		Dispatcher:  a.NewDispatcher(),
		Concurrency: a.Settings.Worker.Concurrency,
		QueuesByKind: map[string]string{
			string(payment.RefundChargeJob):      "card_gateway",
			string(payment.SettleCardPaymentJob): "card_gateway",
			string(payment.SettleCardSetupJob):   "card_gateway",
			string(provisioning.PollOrderJob):    "ordering",
		},
		PeriodicJobs: []jobs.PeriodicJob{
			{Name: "charge_recurring_services", Interval: time.Minute, Run: a.LineServices.ChargeRecurringServices},
			{Name: "delete_expired_records", Interval: time.Hour, Run: a.DeleteExpiredRecords},
			{Name: "start_billing_periods", Interval: time.Minute, Run: a.Lines.StartBillingPeriods},
			{Name: "start_reminders", Interval: time.Minute, Run: a.Notifications.StartDailyReminders},
		},
	}
	return worker.Run(ctx)
}
