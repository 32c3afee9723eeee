package account

import (
	"bytes"
	"context"
	"fmt"
	"net/mail"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

const (
	minPasswordLength = 8
	maxPasswordBytes  = 72 // bcrypt ignores the rest when it compares.
)

var (
	errEmailInvalid     = problem.New(problem.Invalid, "email_invalid")
	errPasswordTooShort = problem.New(problem.Invalid, "password_too_short")
	errPasswordTooLong  = problem.New(problem.Invalid, "password_too_long")
)

func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email {
		return "", errEmailInvalid
	}
	return email, nil
}

func (s *Service) hashNewPassword(password string) ([]byte, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return nil, errPasswordTooShort
	}
	if len(password) > maxPasswordBytes {
		return nil, errPasswordTooLong
	}
	return bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
}

// matchesPassword takes equally long for a nil passwordHash, so that the response time does not
// reveal whether an address is registered.
func (s *Service) matchesPassword(passwordHash []byte, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if passwordHash == nil {
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
		return false
	}
	return bcrypt.CompareHashAndPassword(passwordHash, []byte(password)) == nil
}

// lockVerifiedUser locks a user whose password has matched. It refuses if the password changed
// during the bcrypt comparison, which runs outside the transaction.
func lockVerifiedUser(ctx context.Context, tx *postgres.Tx, user postgres.User) error {
	lockedUser, err := tx.LockUser(ctx, user.ID)
	if err != nil && !postgres.IsNoRows(err) {
		return fmt.Errorf("lock user %s: %w", user.ID, err)
	}
	if !bytes.Equal(lockedUser.PasswordHash, user.PasswordHash) {
		return errCredentialsIncorrect
	}
	return nil
}
