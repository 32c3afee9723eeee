package app

import (
	"sila/server/internal/events"
	"sila/server/internal/gift"
	"sila/server/internal/lineservice"
	"sila/server/internal/ordering"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
	"sila/server/internal/provisioning"
	"sila/server/internal/renewal"
	"sila/server/internal/usage"
)

// buildOrderServices wires renewals, gifts, services and usage on top of the payment service.
func (a *App) buildOrderServices(publisher *events.Publisher) {
	renewals := renewal.Handler{Notifications: a.Notifications, Payments: a.Payments}
	a.Gifts = &gift.Service{DB: a.DB, Now: a.Now, Notifications: a.Notifications, Payments: a.Payments}
	a.LineServices = &lineservice.Service{DB: a.DB, Now: a.Now, Notifications: a.Notifications, Payments: a.Payments}
	a.Usage = &usage.Service{DB: a.DB, Now: a.Now, Events: publisher, Notifications: a.Notifications, Payments: a.Payments}

	a.Payments.Handlers[payment.IntentRenewal] = renewals
	a.Payments.Handlers[payment.IntentGift] = a.Gifts
	a.Payments.Handlers[payment.IntentServiceChange] = a.LineServices

	a.Orders = &provisioning.Service{
		DB:             a.DB,
		Now:            a.Now,
		Client:         ordering.NewClient(a.Settings.Ordering),
		PendingTimeout: a.Settings.Ordering.PendingTimeout,
		Handlers: map[postgres.TransactionType]provisioning.OrderHandler{
			postgres.TransactionTypeRenewal:         renewals,
			postgres.TransactionTypeRenewalDeferred: renewals,
			postgres.TransactionTypeGiftSent:        a.Gifts,
			postgres.TransactionTypeServiceChange:   a.LineServices,
		},
	}
}
