package apptest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/fixture"
)

// User is a signed-in client.
type User struct {
	Client
	ID    uuid.UUID
	Email string
	Token string
}

// AddUser signs up a user whose password is fixture.Password.
func (s *Server) AddUser() User {
	s.t.Helper()
	authentication, err := s.CreateUser(s.t.Context(), fixture.GenerateEmail(), fixture.Password)
	require.NoError(s.t, err)
	return User{
		Client: s.NewClient().WithToken(authentication.Token),
		ID:     authentication.User.ID,
		Email:  authentication.User.Email,
		Token:  authentication.Token,
	}
}

// AddLine creates a subscription and links it.
func (u User) AddLine(spec fixture.Subscription) api.Line {
	u.server.t.Helper()
	summary, err := u.server.CreateLine(u.server.t.Context(), u.ID, spec)
	require.NoError(u.server.t, err)
	return u.GetLine(summary.Line.ID)
}

// AddCard saves one of the gateway's test cards.
func (u User) AddCard(cardNumber string) uuid.UUID {
	u.server.t.Helper()
	cardID, err := u.server.CreateSavedCard(u.server.t.Context(), u.ID, cardNumber)
	require.NoError(u.server.t, err)
	return cardID
}

// GetHome returns the user's Home.
func (u User) GetHome() api.Home {
	u.server.t.Helper()
	return Decode[api.Home](u.Get("/v1/home"))
}

// GetLine returns the current state of one of the user's lines.
func (u User) GetLine(lineID uuid.UUID) api.Line {
	u.server.t.Helper()
	line, isFound := lo.Find(u.GetHome().Lines, func(line api.Line) bool { return line.ID == lineID })
	require.True(u.server.t, isFound, "line %s is not on Home", lineID)
	return line
}

// GetTransaction returns the current state of a transaction.
func (u User) GetTransaction(transactionID uuid.UUID) api.Transaction {
	u.server.t.Helper()
	return Decode[api.Transaction](u.Get("/v1/transactions/" + transactionID.String()))
}

// GetLineDetail returns the bundles, usage and services of one of the user's lines.
func (u User) GetLineDetail(lineID uuid.UUID) api.LineDetail {
	u.server.t.Helper()
	return Decode[api.LineDetail](u.Get("/v1/lines/" + lineID.String()))
}

// DeleteAccount asks for the deletion of the user's account.
func (u User) DeleteAccount(password string) Response {
	u.server.t.Helper()
	return u.Post("/v1/me/deletion", Object{"password": password})
}
