package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"sila/server/dev/fixture"
	"sila/server/internal/calendar"
)

// action is one call to the services.
type action func(ctx context.Context) error

type event struct {
	occursAt time.Time
	run      action
}

// timeline collects the test login's past events and replays them in order.
type timeline struct {
	fixture.Factory
	now    time.Time
	userID uuid.UUID
	cardID uuid.UUID
	events []event
}

// addEvents schedules actions two minutes apart, from startsAt.
func (t *timeline) addEvents(startsAt time.Time, actions ...action) {
	for index, run := range actions {
		t.events = append(t.events, event{occursAt: startsAt.Add(time.Duration(index) * 2 * time.Minute), run: run})
	}
}

// replayEvents moves the clock to each event, runs it and processes the jobs that it enqueued.
func (t *timeline) replayEvents(ctx context.Context) error {
	slices.SortStableFunc(t.events, func(a, b event) int { return a.occursAt.Compare(b.occursAt) })
	for _, event := range t.events {
		t.Clock.SetTime(event.occursAt)
		if err := event.run(ctx); err != nil {
			return fmt.Errorf("replay event at %s: %w", event.occursAt.Format(time.DateTime), err)
		}
		if err := t.ProcessOutbox(ctx); err != nil {
			return err
		}
	}
	return nil
}

func (t *timeline) getTimeDaysAgo(dayCount int) time.Time {
	return getDaytime(calendar.ToDate(t.now).AddDate(0, 0, -dayCount))
}

// getDaytime returns a time between 09:00 and 21:00 that varies with date.
func getDaytime(date time.Time) time.Time {
	offsetMinutes := date.YearDay() * 277 % (12 * 60)
	return calendar.StartOfDay(date).Add(9*time.Hour + time.Duration(offsetMinutes)*time.Minute)
}
