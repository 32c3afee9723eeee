package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"sila/server/internal/postgres"
	"sila/server/internal/problem"
	"sila/server/internal/ratelimit"
)

const (
	// SessionIdleTimeout is how long a session lives without a request.
	SessionIdleTimeout = 30 * 24 * time.Hour
	// last_seen_at is written at most this often, so that reads stay reads.
	lastSeenResolution = time.Hour
)

var (
	errCredentialsIncorrect = problem.New(problem.Invalid, "credentials_incorrect")
	errSessionEnded         = problem.New(problem.Unauthenticated, "session_ended")
)

// Authentication is the result of signing in.
type Authentication struct {
	Token     string
	SessionID uuid.UUID
	User      postgres.User
}

// SignIn creates a session for a correct email and password.
func (s *Service) SignIn(ctx context.Context, emailInput, password, deviceName string) (Authentication, error) {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return Authentication{}, err
	}
	// The attempt is counted first and released on success, so concurrent guesses share the limit.
	limit := ratelimit.Limit{Name: "sign_in", MaxCount: s.Limits.SignInFailuresPer15Minutes, Window: 15 * time.Minute}
	if err := limit.Consume(ctx, s.DB.Queries, email, s.Now()); err != nil {
		return Authentication{}, err
	}
	user, err := s.DB.GetUserByEmail(ctx, email)
	if err != nil && !postgres.IsNoRows(err) {
		return Authentication{}, fmt.Errorf("get user by email: %w", err)
	}
	if !s.matchesPassword(user.PasswordHash, password) {
		return Authentication{}, errCredentialsIncorrect
	}

	var authentication Authentication
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := lockVerifiedUser(ctx, tx, user); err != nil {
			return err
		}
		if authentication, err = s.createSession(ctx, tx, user, deviceName); err != nil {
			return err
		}
		return limit.Release(ctx, tx.Queries, email)
	})
	return authentication, err
}

// AuthenticateToken returns the live session that token names.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (postgres.Session, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return postgres.Session{}, errSessionEnded
	}
	session, err := s.DB.GetSession(ctx, sessionID)
	if postgres.IsNoRows(err) {
		return postgres.Session{}, errSessionEnded
	}
	if err != nil {
		return postgres.Session{}, fmt.Errorf("get session %s: %w", sessionID, err)
	}
	idleTime := s.Now().Sub(session.LastSeenAt)
	if idleTime >= SessionIdleTimeout {
		return postgres.Session{}, errSessionEnded
	}
	if idleTime >= lastSeenResolution {
		if err := s.DB.SetSessionLastSeen(ctx, sessionID, s.Now()); err != nil {
			return postgres.Session{}, fmt.Errorf("set last_seen_at of session %s: %w", sessionID, err)
		}
	}
	return session, nil
}

// EndSession revokes one of the user's sessions and closes its WebSockets.
func (s *Service) EndSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		rowCount, err := tx.DeleteSession(ctx, userID, sessionID)
		if err != nil {
			return fmt.Errorf("delete session %s: %w", sessionID, err)
		}
		if rowCount == 0 {
			return problem.ErrNotFound
		}
		s.Events.PublishSessionEnd(tx, userID, sessionID)
		return nil
	})
}

// The token has no expiry claim, because its session row decides whether it is valid.
func (s *Service) createSession(ctx context.Context, tx *postgres.Tx, user postgres.User, deviceName string) (Authentication, error) {
	sessionID := postgres.NewID()
	err := tx.InsertSession(ctx, postgres.InsertSessionParams{ID: sessionID, UserID: user.ID, DeviceName: deviceName, Now: s.Now()})
	if err != nil {
		return Authentication{}, fmt.Errorf("insert session of user %s: %w", user.ID, err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: user.ID.String()}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.SessionSecret))
	if err != nil {
		return Authentication{}, fmt.Errorf("sign token of session %s: %w", sessionID, err)
	}
	return Authentication{Token: token, SessionID: sessionID, User: user}, nil
}

func (s *Service) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.SessionSecret), nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
