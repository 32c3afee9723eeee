package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/postgres"
	"sila/server/internal/problem"
	"sila/server/internal/ratelimit"
)

var errPasswordIncorrect = problem.New(problem.Invalid, "password_incorrect")

// ChangePassword replaces the password and ends every session of the user except session.
func (s *Service) ChangePassword(ctx context.Context, session postgres.Session, currentPassword, newPassword string) error {
	user, err := s.verifyPassword(ctx, session.UserID, currentPassword)
	if err != nil {
		return err
	}
	passwordHash, err := s.hashNewPassword(newPassword)
	if err != nil {
		return err
	}
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := lockVerifiedUser(ctx, tx, user); err != nil {
			return err
		}
		if _, err := tx.SetUserPassword(ctx, user.Email, passwordHash); err != nil {
			return fmt.Errorf("set password of user %s: %w", user.ID, err)
		}
		return s.endOtherSessions(ctx, tx, user.ID, session.ID)
	})
}

// DeleteUser deletes the account. Foreign keys remove its links, cards and notifications, and keep
// its transactions without the user.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID, password string) error {
	user, err := s.verifyPassword(ctx, userID, password)
	if err != nil {
		return err
	}
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := lockVerifiedUser(ctx, tx, user); err != nil {
			return err
		}
		if err := s.endOtherSessions(ctx, tx, userID, uuid.Nil); err != nil {
			return err
		}
		if err := tx.DeleteUser(ctx, userID); err != nil {
			return fmt.Errorf("delete user %s: %w", userID, err)
		}
		return nil
	})
}

// verifyPassword checks the password of a signed-in user. Its limit is separate from sign-in's,
// which anyone who knows the address can exhaust.
func (s *Service) verifyPassword(ctx context.Context, userID uuid.UUID, password string) (postgres.User, error) {
	limit := ratelimit.Limit{Name: "reauthentication", MaxCount: s.Limits.SignInFailuresPer15Minutes, Window: 15 * time.Minute}
	if err := limit.Consume(ctx, s.DB.Queries, userID.String(), s.Now()); err != nil {
		return postgres.User{}, err
	}
	user, err := s.DB.GetUser(ctx, userID)
	if err != nil && !postgres.IsNoRows(err) {
		return postgres.User{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	if !s.matchesPassword(user.PasswordHash, password) {
		return postgres.User{}, errPasswordIncorrect
	}
	return user, limit.Release(ctx, s.DB.Queries, userID.String())
}
