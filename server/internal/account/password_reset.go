package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sila/server/internal/i18n"
	"sila/server/internal/postgres"
)

// StartPasswordReset emails a code and returns the id of the reset that it verifies.
func (s *Service) StartPasswordReset(ctx context.Context, email string, lang i18n.Language) (uuid.UUID, error) {
	return s.startChallenge(ctx, challengeRequest{
		purpose:              postgres.ChallengePurposePasswordReset,
		email:                email,
		language:             lang,
		registeredMailName:   "password_reset_code",
		unregisteredMailName: "not_registered",
	})
}

// VerifyPasswordReset sets the password, signs in and ends every other session.
func (s *Service) VerifyPasswordReset(ctx context.Context, resetID uuid.UUID, code, password, deviceName string) (Authentication, error) {
	passwordHash, err := s.hashNewPassword(password)
	if err != nil {
		return Authentication{}, err
	}
	var authentication Authentication
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		challenge, err := s.consumeChallenge(ctx, tx, postgres.ChallengePurposePasswordReset, resetID, code)
		if err != nil {
			return err
		}
		user, err := tx.SetUserPassword(ctx, challenge.Email, passwordHash)
		if postgres.IsNoRows(err) {
			return errCodeExpired
		}
		if err != nil {
			return fmt.Errorf("set password for reset %s: %w", resetID, err)
		}
		if authentication, err = s.createSession(ctx, tx, user, deviceName); err != nil {
			return err
		}
		return s.endOtherSessions(ctx, tx, user.ID, authentication.SessionID)
	})
	return authentication, err
}
