package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/calendar"
	"sila/server/internal/i18n"
	"sila/server/internal/outbox"
	"sila/server/internal/postgres"
)

// SendRemindersJob runs SendReminderBatch.
const SendRemindersJob outbox.Kind[ReminderBatch] = "send_reminders"

// ReminderBatchSize is the number of invoices or subscriptions in one database transaction.
const ReminderBatchSize = 500

// A run starts only in Amman's daytime, so that no reminder is pushed at night.
const (
	firstReminderHour = 9
	lastReminderHour  = 20
)

// ReminderBatch is the payload of SendRemindersJob: a rule and its keyset position.
type ReminderBatch struct {
	RuleName  string
	AfterDate time.Time
	AfterID   uuid.UUID
	LastDate  time.Time
}

// StartDailyReminders calls EnqueueReminders once a day, however many replicas call it.
func (s *Service) StartDailyReminders(ctx context.Context) error {
	now := s.Now().In(calendar.Zone)
	if now.Hour() < firstReminderHour || now.Hour() > lastReminderHour {
		return nil
	}
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		rowCount, err := tx.InsertReminderRun(ctx, calendar.ToDate(now))
		if err != nil {
			return fmt.Errorf("insert reminder run of %s: %w", now.Format(time.DateOnly), err)
		}
		if rowCount == 0 {
			return nil
		}
		return s.EnqueueReminders(ctx, tx)
	})
}

// EnqueueReminders enqueues today's first batch of each rule.
func (s *Service) EnqueueReminders(ctx context.Context, tx *postgres.Tx) error {
	today := calendar.ToDate(s.Now())
	for name, rule := range reminderRules {
		batch := ReminderBatch{
			RuleName:  name,
			AfterDate: today.AddDate(0, 0, rule.firstDayOffset),
			AfterID:   uuid.Nil, // Precedes every id, so AfterDate is included.
			LastDate:  today.AddDate(0, 0, rule.lastDayOffset),
		}
		if err := SendRemindersJob.Enqueue(ctx, tx, batch, s.Now()); err != nil {
			return err
		}
	}
	return nil
}

// SendReminderBatch notifies the users of one batch and enqueues the next batch.
func (s *Service) SendReminderBatch(ctx context.Context, batch ReminderBatch) error {
	rule, isKnown := reminderRules[batch.RuleName]
	if !isKnown {
		return fmt.Errorf("no reminder rule %q", batch.RuleName)
	}
	query := reminderQuery{AfterDate: batch.AfterDate, AfterID: batch.AfterID, LastDate: batch.LastDate, RowLimit: ReminderBatchSize}
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		targets, err := rule.listTargets(ctx, tx, query)
		if err != nil {
			return fmt.Errorf("list targets of reminder %s: %w", batch.RuleName, err)
		}
		for _, target := range targets {
			if err := s.NotifyUser(ctx, tx, target.Line.UserID, rule.buildDraft(batch.RuleName, target)); err != nil {
				return err
			}
			batch.AfterDate, batch.AfterID = target.Date, target.ID
		}
		if len(targets) < ReminderBatchSize {
			return nil
		}
		return SendRemindersJob.Enqueue(ctx, tx, batch, s.Now())
	})
}

func (rule reminderRule) buildDraft(name string, target reminderTarget) Draft {
	return Draft{
		Name:           name,
		Subject:        target.ID.String() + ":" + target.Date.Format(time.DateOnly),
		Category:       rule.category,
		SubscriptionID: target.Line.SubscriptionID,
		Link:           rule.buildLink(target),
		Params: i18n.Params{
			"Amount": i18n.FormatFils(target.AmountFils),
			"Number": i18n.FormatMsisdn(target.Msisdn),
			"Date":   i18n.FormatDayAndMonth(target.Date),
		},
	}
}
