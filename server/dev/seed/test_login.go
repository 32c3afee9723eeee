package seed

import (
	"context"
	"fmt"

	"sila/server/dev/fixture"
	"sila/server/dev/simulator/gateway"
	"sila/server/internal/postgres"
)

const (
	// The history ends 12 days before the end of its 25th plan period.
	historyDayCount = 25*planPeriodDays - 12
	// Notifications are muted before this, so that the inbox holds only recent ones.
	inboxDayCount  = 32
	unreadDayCount = 3
)

// createTestLogin signs the user up historyDayCount days ago and replays the time since.
func createTestLogin(ctx context.Context, factory fixture.Factory, login TestLogin) error {
	t := &timeline{Factory: factory, now: factory.Clock.Now()}
	t.Clock.SetTime(t.getTimeDaysAgo(historyDayCount))
	defer t.Clock.UseSystemTime()

	lines, err := t.createAccount(ctx, login)
	if err != nil {
		return err
	}
	prepaid, postpaid, fiber := lines[postgres.LineTypePrepaid], lines[postgres.LineTypePostpaid], lines[postgres.LineTypeFiber]

	t.addEvents(t.Clock.Now(), t.muteNotifications([]string{"payments", "gifts", "services", "bills", "plan", "usage"}))
	t.addEvents(t.getTimeDaysAgo(inboxDayCount), t.muteNotifications([]string{}))
	t.addEvents(t.getTimeDaysAgo(unreadDayCount), t.markNotificationsRead)

	t.addPrepaidHistory(prepaid, login.RecipientMsisdn)
	t.addRouterHistory(lines[postgres.LineType4g])
	t.addPostpaidHistory(postpaid)
	t.addFiberHistory(fiber)

	t.addEvents(t.now, t.App.Lines.StartBillingPeriods)
	t.addRecentUsage(prepaid, postgres.UnitKindData, 3072)
	t.addRecentUsage(prepaid, postgres.UnitKindMinutes, 660)
	t.addRecentUsage(prepaid, postgres.UnitKindSMS, 20)
	t.addRecentUsage(postpaid, postgres.UnitKindData, 101_376)
	t.addRecentUsage(postpaid, postgres.UnitKindMinutes, 940)
	t.addRecentUsage(postpaid, postgres.UnitKindSMS, 160)
	t.addRecentUsage(fiber, postgres.UnitKindData, 312_000)
	return t.replayEvents(ctx)
}

func (t *timeline) createAccount(ctx context.Context, login TestLogin) (map[postgres.LineType]linkedLine, error) {
	authentication, err := t.CreateUser(ctx, login.Email, login.Password)
	if err != nil {
		return nil, fmt.Errorf("seed test login: %w", err)
	}
	t.userID = authentication.User.ID
	card := gateway.TokenizeCard(gateway.ApprovedCard, 8, t.now.Year()+2)
	err = t.App.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		t.cardID, err = t.App.Payments.SaveCard(ctx, tx, t.userID, card)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("seed saved card: %w", err)
	}
	recipient := fixture.Subscription{Msisdn: login.RecipientMsisdn, DaysUntilExpiry: new(historyDayCount + planPeriodDays)}
	if _, err := t.CreateSubscription(ctx, recipient); err != nil {
		return nil, fmt.Errorf("seed recipient %s: %w", recipient.Msisdn, err)
	}
	lines := map[postgres.LineType]linkedLine{}
	for _, spec := range login.Lines {
		spec.DaysUntilExpiry = new(planPeriodDays)
		summary, err := t.CreateLine(ctx, t.userID, spec)
		if err != nil {
			return nil, fmt.Errorf("seed line %s: %w", spec.Msisdn, err)
		}
		lines[summary.Subscription.LineType] = linkedLine{id: summary.Line.ID, msisdn: spec.Msisdn}
	}
	return lines, nil
}
