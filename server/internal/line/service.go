// Package line manages plans, subscriptions, bundles and the links between users and subscriptions.
package line

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/rivo/uniseg"

	"sila/server/internal/config"
	"sila/server/internal/events"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
	"sila/server/internal/secret"
	"sila/server/internal/usertext"
)

const maxNicknameLength = 20

var errNicknameTooLong = problem.New(problem.Invalid, "nickname_too_long")

// SMSSender sends a text message.
type SMSSender interface {
	SendSMS(ctx context.Context, msisdn, text string) error
}

// Service implements the line operations.
type Service struct {
	DB         *postgres.Database
	Now        func() time.Time
	Events     *events.Publisher
	SMS        SMSSender
	HashSecret secret.Key
	Limits     config.Limits
}

// RenameLine sets the nickname of the user's line.
func (s *Service) RenameLine(ctx context.Context, userID, lineID uuid.UUID, input string) (Summary, error) {
	nickname := usertext.NormalizeLabel(input)
	if uniseg.GraphemeClusterCount(nickname) > maxNicknameLength {
		return Summary{}, errNicknameTooLong
	}
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		s.Events.PublishChange(tx, userID, events.Lines)
		return tx.SetLineNickname(ctx, userID, lineID, nickname)
	})
	if err != nil {
		return Summary{}, fmt.Errorf("set nickname of line %s: %w", lineID, err)
	}
	return s.GetSummary(ctx, userID, lineID)
}

// UnlinkLine removes the line from the user's account and leaves its subscription unchanged.
func (s *Service) UnlinkLine(ctx context.Context, userID, lineID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		rowCount, err := tx.DeleteLine(ctx, userID, lineID)
		if err != nil {
			return fmt.Errorf("delete line %s: %w", lineID, err)
		}
		if rowCount == 0 {
			return problem.ErrNotFound
		}
		s.publishLinkChange(tx, userID)
		return nil
	})
}

// A link decides which of these resources the user sees.
func (s *Service) publishLinkChange(tx *postgres.Tx, userID uuid.UUID) {
	s.Events.PublishChange(tx, userID, events.Lines, events.Transactions, events.Invoices, events.Gifts)
}
