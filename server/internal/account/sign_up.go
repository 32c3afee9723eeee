package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sila/server/internal/i18n"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

var errEmailRegistered = problem.New(problem.Conflict, "email_registered")

// StartSignUp emails a code and returns the id of the sign-up that it verifies.
func (s *Service) StartSignUp(ctx context.Context, email, password string, lang i18n.Language) (uuid.UUID, error) {
	passwordHash, err := s.hashNewPassword(password)
	if err != nil {
		return uuid.Nil, err
	}
	return s.startChallenge(ctx, challengeRequest{
		purpose:              postgres.ChallengePurposeSignUp,
		email:                email,
		passwordHash:         passwordHash,
		language:             lang,
		registeredMailName:   "already_registered",
		unregisteredMailName: "sign_up_code",
	})
}

// VerifySignUp creates the user with the password of this sign-up and signs in.
func (s *Service) VerifySignUp(ctx context.Context, signUpID uuid.UUID, code, deviceName string, lang i18n.Language) (Authentication, error) {
	var authentication Authentication
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		challenge, err := s.consumeChallenge(ctx, tx, postgres.ChallengePurposeSignUp, signUpID, code)
		if err != nil {
			return err
		}
		user, err := tx.InsertUser(ctx, postgres.InsertUserParams{
			ID:           postgres.NewID(),
			Email:        challenge.Email,
			PasswordHash: challenge.PasswordHash,
			Language:     postgres.Language(lang),
			CreatedAt:    s.Now(),
		})
		if postgres.IsNoRows(err) {
			return errEmailRegistered
		}
		if err != nil {
			return fmt.Errorf("insert user of sign-up %s: %w", signUpID, err)
		}
		authentication, err = s.createSession(ctx, tx, user, deviceName)
		return err
	})
	return authentication, err
}
