package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/i18n"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
	"sila/server/internal/ratelimit"
	"sila/server/internal/secret"
)

// EmailCodeLifetime is how long an emailed code is valid.
const EmailCodeLifetime = 10 * time.Minute

const (
	emailCodeLength      = 6
	maxEmailCodeAttempts = 5
)

var (
	errCodeIncorrect   = problem.New(problem.Invalid, "code_incorrect")
	errCodeExpired     = problem.New(problem.Invalid, "code_expired")
	errCodeExhausted   = problem.New(problem.Invalid, "code_attempts_exhausted")
	errMailUnavailable = problem.New(problem.Unavailable, "mail_unavailable")
)

// Every address gets a challenge and a mail, so that responses do not reveal whether it is
// registered. Only one of the two mails contains the code.
type challengeRequest struct {
	purpose              postgres.ChallengePurpose
	email                string
	passwordHash         []byte
	language             i18n.Language
	registeredMailName   string
	unregisteredMailName string
}

func (s *Service) startChallenge(ctx context.Context, request challengeRequest) (uuid.UUID, error) {
	email, err := normalizeEmail(request.email)
	if err != nil {
		return uuid.Nil, err
	}
	limit := ratelimit.Limit{Name: string(request.purpose), MaxCount: s.Limits.EmailCodesPerHour, Window: time.Hour}
	if err := limit.Consume(ctx, s.DB.Queries, email, s.Now()); err != nil {
		return uuid.Nil, err
	}

	mailName := request.registeredMailName
	if _, err := s.DB.GetUserByEmail(ctx, email); postgres.IsNoRows(err) {
		mailName = request.unregisteredMailName
	} else if err != nil {
		return uuid.Nil, fmt.Errorf("get user by email: %w", err)
	}

	challengeID := uuid.New()
	code := secret.GenerateDigits(emailCodeLength)
	err = s.DB.InsertEmailChallenge(ctx, postgres.InsertEmailChallengeParams{
		ID:           challengeID,
		Purpose:      request.purpose,
		Email:        email,
		PasswordHash: request.passwordHash,
		CodeHash:     s.HashSecret.Hash(challengeID.String(), code),
		ExpiresAt:    s.Now().Add(EmailCodeLifetime),
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert %s challenge: %w", request.purpose, err)
	}
	if err := s.Mailer.SendMail(ctx, email, request.language, mailName, i18n.Params{"Code": code}); err != nil {
		return uuid.Nil, errors.Join(errMailUnavailable, err, limit.Release(ctx, s.DB.Queries, email))
	}
	return challengeID, nil
}

// consumeChallenge verifies code and deletes the challenge. A wrong code commits its attempt.
func (s *Service) consumeChallenge(ctx context.Context, tx *postgres.Tx, purpose postgres.ChallengePurpose, challengeID uuid.UUID, code string) (postgres.EmailChallenge, error) {
	challenge, err := tx.CountEmailChallengeAttempt(ctx, challengeID, purpose)
	if postgres.IsNoRows(err) {
		return challenge, errCodeExpired
	}
	if err != nil {
		return challenge, fmt.Errorf("count attempt of challenge %s: %w", challengeID, err)
	}
	attemptsRemaining := maxEmailCodeAttempts - int(challenge.AttemptCount)
	isCorrect := s.HashSecret.Matches(challenge.CodeHash, challengeID.String(), code)
	switch {
	case !s.Now().Before(challenge.ExpiresAt):
		return challenge, errCodeExpired
	case attemptsRemaining < 0, attemptsRemaining == 0 && !isCorrect:
		return challenge, postgres.CommitIfRefused(errCodeExhausted)
	case !isCorrect:
		return challenge, postgres.CommitIfRefused(errCodeIncorrect.WithAttemptsRemaining(attemptsRemaining))
	}
	if err := tx.DeleteEmailChallenge(ctx, challengeID); err != nil {
		return challenge, fmt.Errorf("delete challenge %s: %w", challengeID, err)
	}
	return challenge, nil
}
