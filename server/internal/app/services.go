package app

import (
	"sila/server/internal/account"
	"sila/server/internal/cardgateway"
	"sila/server/internal/catalog"
	"sila/server/internal/events"
	"sila/server/internal/history"
	"sila/server/internal/home"
	"sila/server/internal/invoice"
	"sila/server/internal/line"
	"sila/server/internal/mail"
	"sila/server/internal/notification"
	"sila/server/internal/objectstore"
	"sila/server/internal/operatorwebhook"
	"sila/server/internal/payment"
	"sila/server/internal/shortcut"
	"sila/server/internal/sms"
)

func (a *App) buildServices() {
	settings := a.Settings
	publisher := &events.Publisher{Redis: a.Redis}
	mailer := &mail.Client{Settings: settings.Mail}

	a.Accounts = &account.Service{
		DB:            a.DB,
		Now:           a.Now,
		Events:        publisher,
		Mailer:        mailer,
		SessionSecret: settings.SessionSecret,
		HashSecret:    settings.HashSecret,
		BcryptCost:    settings.BcryptCost,
		Limits:        settings.Limits,
	}
	a.Notifications = &notification.Service{
		DB:       a.DB,
		Now:      a.Now,
		Events:   publisher,
		Sessions: a.Accounts,
		Webhook:  operatorwebhook.NewClient(settings.Webhook, a.Now),
		Mailer:   mailer,
	}
	a.Payments = &payment.Service{
		DB:             a.DB,
		Now:            a.Now,
		Events:         publisher,
		Notifications:  a.Notifications,
		Gateway:        cardgateway.NewClient(settings.CardGateway),
		HashSecret:     settings.HashSecret,
		Limits:         settings.Limits,
		PendingTimeout: settings.CardGateway.PendingTimeout,
	}
	a.Lines = &line.Service{
		DB:         a.DB,
		Now:        a.Now,
		Events:     publisher,
		SMS:        &sms.Client{Settings: settings.SMS},
		HashSecret: settings.HashSecret,
		Limits:     settings.Limits,
	}
	a.Catalog = &catalog.Service{DB: a.DB, Now: a.Now}
	a.Invoices = &invoice.Service{
		DB:            a.DB,
		Now:           a.Now,
		Notifications: a.Notifications,
		Payments:      a.Payments,
		Objects:       objectstore.NewClient(settings.ObjectStore),
	}
	a.History = &history.Service{DB: a.DB, Now: a.Now}
	a.Home = &home.Service{DB: a.DB, Now: a.Now}
	a.Shortcuts = &shortcut.Service{DB: a.DB, Now: a.Now, Events: publisher, History: a.History}

	a.Payments.Handlers = map[payment.IntentType]payment.SettlementHandler{
		payment.IntentRecharge:    payment.RechargeHandler{},
		payment.IntentBillPayment: invoice.BillPaymentHandler{},
	}
	a.buildOrderServices(publisher)
}
