// Package account manages users, their credentials and their sessions.
package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/config"
	"sila/server/internal/events"
	"sila/server/internal/i18n"
	"sila/server/internal/postgres"
	"sila/server/internal/ratelimit"
	"sila/server/internal/secret"
)

// Mailer sends a localized email.
type Mailer interface {
	SendMail(ctx context.Context, recipient string, lang i18n.Language, name string, params i18n.Params) error
}

// Service implements the account operations.
type Service struct {
	DB            *postgres.Database
	Now           func() time.Time
	Events        *events.Publisher
	Mailer        Mailer
	SessionSecret secret.Key
	HashSecret    secret.Key
	BcryptCost    int
	Limits        config.Limits
}

// Profile is a user as seen from one session.
type Profile struct {
	postgres.User
	BiometricEnabled bool
}

// ProfileUpdate holds the fields to change. A nil field keeps its value.
type ProfileUpdate struct {
	Language         *postgres.Language
	BiometricEnabled *bool
}

// GetProfile returns the user of session.
func (s *Service) GetProfile(ctx context.Context, session postgres.Session) (Profile, error) {
	user, err := s.DB.GetUser(ctx, session.UserID)
	if err != nil {
		return Profile{}, fmt.Errorf("get user %s: %w", session.UserID, err)
	}
	return Profile{User: user, BiometricEnabled: session.BiometricEnabled}, nil
}

// UpdateProfile applies update and returns the result.
func (s *Service) UpdateProfile(ctx context.Context, session postgres.Session, update ProfileUpdate) (Profile, error) {
	if update.Language != nil {
		if err := s.DB.SetUserLanguage(ctx, session.UserID, *update.Language); err != nil {
			return Profile{}, fmt.Errorf("set language of user %s: %w", session.UserID, err)
		}
	}
	if update.BiometricEnabled != nil {
		session.BiometricEnabled = *update.BiometricEnabled
		if err := s.DB.SetSessionBiometricEnabled(ctx, session.ID, session.BiometricEnabled); err != nil {
			return Profile{}, fmt.Errorf("set biometric flag of session %s: %w", session.ID, err)
		}
	}
	return s.GetProfile(ctx, session)
}

// LimitAnonymousRequest counts a sign-in or code request of an IP address. The limit is high,
// because subscribers share carrier addresses; the per-account limits do the real work.
func (s *Service) LimitAnonymousRequest(ctx context.Context, ipAddress string) error {
	limit := ratelimit.Limit{Name: "anonymous", MaxCount: s.Limits.AnonymousPerIPPerMinute, Window: time.Minute}
	return limit.Consume(ctx, s.DB.Queries, ipAddress, s.Now())
}

func (s *Service) endOtherSessions(ctx context.Context, tx *postgres.Tx, userID, keptSessionID uuid.UUID) error {
	endedSessionIDs, err := tx.DeleteOtherSessions(ctx, userID, keptSessionID)
	if err != nil {
		return fmt.Errorf("delete sessions of user %s: %w", userID, err)
	}
	s.Events.PublishSessionEnd(tx, userID, endedSessionIDs...)
	return nil
}
