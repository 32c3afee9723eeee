// Package lineservice activates, deactivates and charges the catalog services of a subscription.
// The subscription's row lock guards its line_services rows.
package lineservice

import (
	"context"
	"fmt"
	"net/url"
	"time"

	"sila/server/internal/i18n"
	"sila/server/internal/notification"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
)

// periodDays is the length of a charging period. For a one-time service it is the bundle's validity.
var periodDays = map[postgres.ServicePeriod]int{
	postgres.ServicePeriodDay:   1,
	postgres.ServicePeriodWeek:  7,
	postgres.ServicePeriodMonth: 30,
	postgres.ServicePeriodOnce:  30,
}

// Service implements payment.SettlementHandler, provisioning.OrderHandler and the recurring charges.
type Service struct {
	DB            *postgres.Database
	Now           func() time.Time
	Notifications *notification.Service
	Payments      *payment.Service
}

// serviceRecord is the state of one catalog service on a locked subscription.
type serviceRecord struct {
	postgres.LineService
	tx           *postgres.Tx
	service      postgres.Service
	subscription postgres.Subscription
}

// loadRecord returns an inactive record for a service that the subscription never had.
func loadRecord(ctx context.Context, tx *postgres.Tx, subscription postgres.Subscription, serviceCode string) (*serviceRecord, error) {
	service, err := tx.GetService(ctx, serviceCode)
	if postgres.IsNoRows(err) {
		return nil, errServiceUnavailable
	}
	if err != nil {
		return nil, fmt.Errorf("get service %q: %w", serviceCode, err)
	}
	lineService, err := tx.GetLineService(ctx, subscription.ID, serviceCode)
	if postgres.IsNoRows(err) {
		lineService = postgres.LineService{SubscriptionID: subscription.ID, ServiceCode: serviceCode, State: postgres.ServiceStateInactive}
	} else if err != nil {
		return nil, fmt.Errorf("get service %q of subscription %s: %w", serviceCode, subscription.ID, err)
	}
	return &serviceRecord{LineService: lineService, tx: tx, service: service, subscription: subscription}, nil
}

func (r *serviceRecord) saveState(ctx context.Context) error {
	if err := r.tx.UpsertLineService(ctx, postgres.UpsertLineServiceParams(r.LineService)); err != nil {
		return fmt.Errorf("store service %q of subscription %s: %w", r.ServiceCode, r.SubscriptionID, err)
	}
	return nil
}

func (r *serviceRecord) getName() i18n.Text {
	return i18n.Text{En: r.service.NameEn, Ar: r.service.NameAr}
}

// getChargeFils returns 0 for a billed line, which pays on the operator's next invoice.
func (r *serviceRecord) getChargeFils() int64 {
	if r.subscription.LineType.IsBilled() {
		return 0
	}
	return r.service.PriceFils
}

// isPurchase reports whether the service is bought, any number of times, rather than toggled.
func (r *serviceRecord) isPurchase() bool {
	return r.service.Period == postgres.ServicePeriodOnce && r.service.PriceFils > 0
}

func (r *serviceRecord) getPeriodEnd(startsAt time.Time) time.Time {
	return startsAt.AddDate(0, 0, periodDays[r.service.Period])
}

// startPeriod schedules the next charge and adds the service's bundle, if it has one.
func (r *serviceRecord) startPeriod(ctx context.Context, startsAt time.Time) error {
	endsAt := r.getPeriodEnd(startsAt)
	r.RenewsAt = nil
	if r.service.Period != postgres.ServicePeriodOnce {
		r.RenewsAt = &endsAt
	}
	if r.service.UnitKind == nil {
		return nil
	}
	if r.service.PriceFils == 0 {
		// Toggling a free service must not yield more than one bundle per period.
		hasBundle, err := r.tx.HasUnexpiredBundle(ctx, r.SubscriptionID, r.service.NameEn, startsAt)
		if err != nil || hasBundle {
			return err
		}
	}
	err := r.tx.InsertBundle(ctx, postgres.InsertBundleParams{
		ID:             postgres.NewID(),
		SubscriptionID: r.SubscriptionID,
		Kind:           *r.service.UnitKind,
		NameEn:         r.service.NameEn,
		NameAr:         r.service.NameAr,
		Total:          *r.service.UnitAmount,
		Remaining:      *r.service.UnitAmount,
		StartsAt:       startsAt,
		ExpiresAt:      endsAt,
	})
	if err != nil {
		return fmt.Errorf("insert bundle of service %q on subscription %s: %w", r.ServiceCode, r.SubscriptionID, err)
	}
	return nil
}

// notifyLinkedUser sends the notification with the given name about the record's latest change.
func (s *Service) notifyLinkedUser(ctx context.Context, record *serviceRecord, name string) error {
	line, err := record.tx.GetLineBySubscription(ctx, record.SubscriptionID)
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get line of subscription %s: %w", record.SubscriptionID, err)
	}
	params := i18n.Params{"Service": record.getName(), "Number": i18n.FormatMsisdn(record.subscription.Msisdn)}
	if record.FailureCode != nil {
		params["Reason"] = payment.GetFailureReason(*record.FailureCode)
	}
	return s.Notifications.NotifyUser(ctx, record.tx, line.UserID, notification.Draft{
		Name:           name,
		Subject:        record.TransactionID.String(),
		Category:       postgres.NotificationCategoryServices,
		SubscriptionID: record.SubscriptionID,
		Link:           "/services?" + url.Values{"lineId": {line.ID.String()}, "service": {record.ServiceCode}}.Encode(),
		Params:         params,
	})
}
