package environment

import (
	"errors"
	"fmt"
	"net"
	"net/http"
	"path/filepath"
	"strconv"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/gin-gonic/gin"

	"sila/server/dev/simulator"
	"sila/server/dev/simulator/gateway"
	"sila/server/dev/simulator/messaging"
	"sila/server/dev/simulator/productorder"
	"sila/server/dev/simulator/shop"
	"sila/server/dev/simulator/storage"
	"sila/server/dev/simulator/webhook"
)

const developmentSecret = "development-secret-never-use-in-production"

// Simulators are the outside systems, served on one HTTP listener and one SMTP listener.
type Simulators struct {
	Inbox    *messaging.Inbox
	SMS      *messaging.Kannel
	Mail     *messaging.SMTPBackend
	Gateway  *gateway.Simulator
	Ordering *productorder.Simulator
	Storage  *storage.Simulator
	Webhook  *webhook.Receiver

	// Switches names the mode switch of each simulator for the console.
	Switches map[string]*simulator.ModeSwitch
	// Settings are the environment variables that point a server at the simulators.
	Settings map[string]string
	// Engine takes further routes until Serve is called.
	Engine *gin.Engine
	// PublicURL is the address of Engine for a browser or a phone.
	PublicURL string

	httpListener, smtpListener net.Listener
	httpServer                 *http.Server
}

// NewSimulators opens the listeners. Callbacks go to apiURL.
func NewSimulators(options Options, apiURL string, now func() time.Time) (*Simulators, error) {
	httpListener, err := options.listen(options.SimulatorPort)
	if err != nil {
		return nil, err
	}
	smtpListener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	chargeRecords, err := simulator.OpenStore[gateway.Record](filepath.Join(options.StateDirectory, "charges.jsonl"))
	if err != nil {
		return nil, err
	}
	s := &Simulators{
		Inbox:        &messaging.Inbox{},
		Engine:       gin.New(),
		PublicURL:    options.getPublicURL(httpListener),
		httpListener: httpListener,
		smtpListener: smtpListener,
	}
	s.httpServer = &http.Server{Handler: s.Engine, ReadHeaderTimeout: time.Minute}
	if s.Storage, err = storage.OpenSimulator(filepath.Join(options.StateDirectory, "objects")); err != nil {
		return nil, err
	}
	s.Storage.RegisterRoutes(s.Engine)
	s.SMS = &messaging.Kannel{Inbox: s.Inbox}
	s.Mail = &messaging.SMTPBackend{Inbox: s.Inbox}
	s.Gateway = &gateway.Simulator{
		Records:       chargeRecords,
		Now:           now,
		PublicURL:     s.PublicURL + "/gateway",
		WebhookURL:    apiURL + "/webhooks/card-gateway",
		WebhookSecret: developmentSecret,
	}
	if s.Ordering, err = productorder.OpenSimulator(filepath.Join(options.StateDirectory, "orders.jsonl"), now); err != nil {
		return nil, err
	}
	s.Engine.GET("/cgi-bin/sendsms", s.SMS.ReceiveSMS)
	s.Gateway.RegisterRoutes(s.Engine.Group("/gateway"))
	s.Ordering.RegisterRoutes(s.Engine.Group("/ordering"))
	s.Webhook = &webhook.Receiver{Secret: developmentSecret, Now: now}
	s.Webhook.RegisterRoutes(s.Engine.Group("/operator-webhook"))
	shop.RegisterRoutes(s.Engine.Group("/shop"), apiURL)

	s.Switches = map[string]*simulator.ModeSwitch{
		"cards":   &s.Gateway.ModeSwitch,
		"files":   &s.Storage.ModeSwitch,
		"mail":    &s.Mail.ModeSwitch,
		"orders":  &s.Ordering.ModeSwitch,
		"sms":     &s.SMS.ModeSwitch,
		"webhook": &s.Webhook.ModeSwitch,
	}
	loopbackURL := getLoopbackURL(httpListener)
	s.Settings = map[string]string{
		"BCRYPT_COST":                 "4",
		"CARD_GATEWAY_API_KEY":        developmentSecret,
		"CARD_GATEWAY_URL":            loopbackURL + "/gateway",
		"CARD_GATEWAY_WEBHOOK_SECRET": developmentSecret,
		"HASH_SECRET":                 developmentSecret,
		"KANNEL_PASSWORD":             developmentSecret,
		"KANNEL_URL":                  loopbackURL + "/cgi-bin/sendsms",
		"KANNEL_USERNAME":             "sila",
		"MAIL_FROM":                   "Sila <no-reply@sila.example>",
		"S3_ACCESS_KEY_ID":            "sila",
		"S3_BUCKET":                   storage.Bucket,
		"S3_ENDPOINT":                 loopbackURL,
		"S3_REGION":                   "local",
		"S3_SECRET_ACCESS_KEY":        developmentSecret,
		"ORDERING_API_KEY":            developmentSecret,
		"ORDERING_URL":                loopbackURL + "/ordering",
		"OPERATOR_WEBHOOK_SECRET":     developmentSecret,
		"OPERATOR_WEBHOOK_URL":        loopbackURL + "/operator-webhook",
		"OPERATOR_API_KEYS":           developmentSecret,
		"SESSION_SECRET":              developmentSecret,
		"SHOP_URL":                    s.PublicURL + "/shop/",
		"SMTP_HOST":                   "127.0.0.1",
		"SMTP_PORT":                   strconv.Itoa(getPort(smtpListener)),
		"SMTP_REQUIRE_TLS":            "false",
		"SUPPORT_EMAIL":               "care@sila.example",
		"SUPPORT_PHONE":               "+96260000000",
	}
	return s, nil
}

// Serve starts answering on both listeners.
func (s *Simulators) Serve() {
	go func() { _ = s.httpServer.Serve(s.httpListener) }()
	go func() { _ = smtp.NewServer(s.Mail).Serve(s.smtpListener) }()
}

// Close stops the listeners.
func (s *Simulators) Close() error {
	return errors.Join(s.httpServer.Close(), s.smtpListener.Close())
}

func getPort(listener net.Listener) int {
	return listener.Addr().(*net.TCPAddr).Port
}

func getLoopbackURL(listener net.Listener) string {
	return fmt.Sprintf("http://127.0.0.1:%d", getPort(listener))
}
