// Package mail sends email over SMTP.
package mail

import (
	"context"
	"fmt"
	"html/template"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"sila/server/internal/config"
	"sila/server/internal/i18n"
)

const sendTimeout = 8 * time.Second

// The HTML part exists because plain text cannot declare a right-to-left direction.
var htmlTemplate = template.Must(template.New("mail").Parse(
	`{{range .}}<p dir="auto" style="font: 16px/1.6 sans-serif">{{.}}</p>{{end}}`))

// Client sends localized messages.
type Client struct {
	Settings config.Mail
}

// SendMail sends the messages "mail.NAME.subject" and "mail.NAME.body" to recipient.
func (c *Client) SendMail(ctx context.Context, recipient string, lang i18n.Language, name string, params i18n.Params) error {
	message := gomail.NewMsg()
	if err := message.From(c.Settings.From); err != nil {
		return fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	if err := message.To(recipient); err != nil {
		return fmt.Errorf("parse recipient of mail %s: %w", name, err)
	}
	body := i18n.Translate(lang, "mail."+name+".body", params)
	message.Subject(i18n.Translate(lang, "mail."+name+".subject", params))
	message.SetBodyString(gomail.TypeTextPlain, body)
	if err := message.AddAlternativeHTMLTemplate(htmlTemplate, strings.Split(body, "\n\n")); err != nil {
		return fmt.Errorf("render mail %s: %w", name, err)
	}

	client, err := gomail.NewClient(c.Settings.Host, c.buildOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send mail %s: %w", name, err)
	}
	return nil
}

func (c *Client) buildOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(c.Settings.Port), gomail.WithTimeout(sendTimeout)}
	if !c.Settings.RequireTLS {
		options = append(options, gomail.WithTLSPolicy(gomail.TLSOpportunistic))
	}
	if c.Settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(c.Settings.Username),
			gomail.WithPassword(c.Settings.Password))
	}
	return options
}
