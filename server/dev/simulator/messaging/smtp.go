package messaging

import (
	"context"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"

	"github.com/emersion/go-smtp"

	"sila/server/dev/simulator"
)

// SMTPBackend is a go-smtp backend that delivers to Inbox.
type SMTPBackend struct {
	simulator.ModeSwitch
	Inbox *Inbox
}

// NewSession implements smtp.Backend.
func (b *SMTPBackend) NewSession(*smtp.Conn) (smtp.Session, error) {
	b.WaitIfDelayed(context.Background())
	switch b.GetMode() {
	case simulator.Outage:
		return nil, &smtp.SMTPError{Code: 421, Message: "Service not available"}
	case simulator.Refusal:
		return nil, &smtp.SMTPError{Code: 554, Message: "Relay access denied"}
	default:
		return &smtpSession{inbox: b.Inbox}, nil
	}
}

type smtpSession struct {
	inbox     *Inbox
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

// Data keeps the first part of the multipart message, which is its plain text.
func (s *smtpSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	_, params, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	if err != nil {
		return err
	}
	part, err := multipart.NewReader(message.Body, params["boundary"]).NextPart()
	if err != nil {
		return err
	}
	text, err := io.ReadAll(part)
	if err != nil {
		return err
	}
	s.inbox.addMessage(Message{Recipient: s.recipient, Subject: subject, Text: string(text)})
	return nil
}
