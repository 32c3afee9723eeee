package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sila/server/internal/i18n"
	"sila/server/internal/outbox"
	"sila/server/internal/postgres"
)

// SendEmailJob retries SendEmail.
const SendEmailJob outbox.Kind[Email] = "send_notification_email"

// Mailer sends a localized email.
type Mailer interface {
	SendMail(ctx context.Context, recipient string, lang i18n.Language, name string, params i18n.Params) error
}

// Email is the payload of SendEmailJob.
type Email struct {
	UserID uuid.UUID
	Title  i18n.Text
	Body   i18n.Text
}

// EnqueueEmail emails draft once tx has committed, even if the user has muted its category.
func (s *Service) EnqueueEmail(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, draft Draft) error {
	title, body := draft.renderTexts()
	return SendEmailJob.Enqueue(ctx, tx, Email{UserID: userID, Title: title, Body: body}, s.Now())
}

// SendEmail sends email in the user's language.
func (s *Service) SendEmail(ctx context.Context, email Email) error {
	user, err := s.DB.GetUser(ctx, email.UserID)
	if postgres.IsNoRows(err) {
		return nil // The account was deleted.
	}
	if err != nil {
		return fmt.Errorf("get user %s: %w", email.UserID, err)
	}
	params := i18n.Params{"Title": email.Title, "Body": email.Body}
	return s.Mailer.SendMail(ctx, user.Email, i18n.Language(user.Language), "notification", params)
}
