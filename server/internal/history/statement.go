package history

import (
	"cmp"
	"context"
	"encoding/csv"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/calendar"
	"sila/server/internal/i18n"
	"sila/server/internal/paging"
	"sila/server/internal/problem"
)

const (
	maxStatementMonths = 24
	statementBatchSize = 1000
)

var errStatementTooLong = problem.New(problem.Invalid, "statement_too_long")

// StatementWriter streams a statement as CSV, newest first.
type StatementWriter func(output io.Writer) error

// PrepareStatement validates the filter before anything is written. A missing ToDate is today, and
// a missing FromDate is the earliest one allowed.
func (s *Service) PrepareStatement(ctx context.Context, userID uuid.UUID, filter Filter, lang i18n.Language) (StatementWriter, error) {
	filter.ToDate = cmp.Or(filter.ToDate, new(calendar.ToDate(s.Now())))
	earliestDate := getEarliestStatementDate(*filter.ToDate)
	filter.FromDate = cmp.Or(filter.FromDate, &earliestDate)
	if filter.FromDate.Before(earliestDate) {
		return nil, errStatementTooLong
	}
	selected, err := s.buildSelection(ctx, userID, filter)
	if err != nil {
		return nil, err
	}
	end := paging.Cursor{CreatedAt: calendar.EndOfDay(*filter.ToDate)}
	return func(output io.Writer) error { return s.writeStatement(ctx, output, selected, end, lang) }, nil
}

func getEarliestStatementDate(toDate time.Time) time.Time {
	dayAfter := toDate.AddDate(0, 0, 1)
	return dayAfter.AddDate(0, -maxStatementMonths, 0)
}

// writeStatement reads in batches, so a slow download holds neither memory nor a connection.
func (s *Service) writeStatement(ctx context.Context, output io.Writer, selected selection, before paging.Cursor, lang i18n.Language) error {
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	if err := writer.Write(buildHeaderRecord(lang)); err != nil {
		return fmt.Errorf("write statement header: %w", err)
	}
	for {
		entries, err := s.listEntriesBefore(ctx, selected, before, statementBatchSize)
		if err != nil {
			return err
		}
		records := lo.Map(entries, func(entry Entry, _ int) []string {
			return buildRecord(entry, selected.linesBySubscription[entry.SubscriptionID], lang)
		})
		if err := writer.WriteAll(records); err != nil {
			return fmt.Errorf("write statement records: %w", err)
		}
		if len(entries) < statementBatchSize {
			return nil
		}
		before = getCursor(entries[len(entries)-1])
	}
}
