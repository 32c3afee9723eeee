// Package config reads typed settings from environment variables.
package config

import (
	"time"

	"sila/server/internal/secret"
)

// Database holds the settings that every command needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int32  `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Config holds the settings of `sila serve` and `sila worker`.
type Config struct {
	Database       Database
	RedisURL       string     `env:"REDIS_URL,notEmpty"`
	HTTPAddress    string     `env:"HTTP_ADDRESS" envDefault:":8080"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	AllowedOrigins []string   `env:"CORS_ALLOWED_ORIGINS"`
	SessionSecret  secret.Key `env:"SESSION_SECRET,notEmpty"`
	HashSecret     secret.Key `env:"HASH_SECRET,notEmpty"`
	BcryptCost     int        `env:"BCRYPT_COST" envDefault:"12"`
	App            App
	Mail           Mail
	ObjectStore    ObjectStore
	SMS            SMS
	CardGateway    CardGateway
	OperatorAPI    OperatorAPI
	Ordering       Ordering
	Webhook        OperatorWebhook
	Limits         Limits
	Worker         Worker
}

// App holds the settings that the server passes on to the app.
type App struct {
	ShopURL        string `env:"SHOP_URL,notEmpty"`
	SupportPhone   string `env:"SUPPORT_PHONE,notEmpty"`
	SupportEmail   string `env:"SUPPORT_EMAIL,notEmpty"`
	MinimumVersion string `env:"MINIMUM_APP_VERSION" envDefault:"1.0.0"`
	AppStoreURL    string `env:"APP_STORE_URL"`
	PlayStoreURL   string `env:"PLAY_STORE_URL"`
}

// Mail holds the SMTP settings.
type Mail struct {
	Host       string `env:"SMTP_HOST,notEmpty"`
	Port       int    `env:"SMTP_PORT" envDefault:"587"`
	Username   string `env:"SMTP_USERNAME"`
	Password   string `env:"SMTP_PASSWORD"`
	RequireTLS bool   `env:"SMTP_REQUIRE_TLS" envDefault:"true"`
	From       string `env:"MAIL_FROM,notEmpty"`
}

// SMS holds the settings of Kannel's sendsms interface.
type SMS struct {
	URL      string `env:"KANNEL_URL,notEmpty"`
	Username string `env:"KANNEL_USERNAME,notEmpty"`
	Password string `env:"KANNEL_PASSWORD,notEmpty"`
	Sender   string `env:"SMS_SENDER" envDefault:"Sila"`
}

// CardGateway holds the settings of the card gateway.
type CardGateway struct {
	URL            string        `env:"CARD_GATEWAY_URL,notEmpty"`
	APIKey         string        `env:"CARD_GATEWAY_API_KEY,notEmpty"`
	WebhookSecret  secret.Key    `env:"CARD_GATEWAY_WEBHOOK_SECRET,notEmpty"`
	ReturnURL      string        `env:"CARD_RETURN_URL" envDefault:"sila://card-return"`
	RequestTimeout time.Duration `env:"CARD_GATEWAY_TIMEOUT" envDefault:"8s"`
	PendingTimeout time.Duration `env:"CARD_PENDING_TIMEOUT" envDefault:"15m"`
}

// OperatorAPI holds the settings of the private listener of `sila serve`.
type OperatorAPI struct {
	Address string `env:"OPERATOR_ADDRESS" envDefault:"127.0.0.1:8081"`
	// Keys are all valid at once, so that a key can be rotated without downtime.
	Keys []string `env:"OPERATOR_API_KEYS,notEmpty"`
}

// Ordering holds the settings of the operator's TMF622 product ordering API.
type Ordering struct {
	URL            string        `env:"ORDERING_URL,notEmpty"` // Without the trailing /productOrder.
	APIKey         string        `env:"ORDERING_API_KEY,notEmpty"`
	RequestTimeout time.Duration `env:"ORDERING_TIMEOUT" envDefault:"8s"`
	PendingTimeout time.Duration `env:"ORDER_PENDING_TIMEOUT" envDefault:"24h"`
}

// OperatorWebhook holds the settings of the endpoint that receives transactions and notifications.
type OperatorWebhook struct {
	URL            string        `env:"OPERATOR_WEBHOOK_URL,notEmpty"`
	Secret         secret.Key    `env:"OPERATOR_WEBHOOK_SECRET,notEmpty"`
	RequestTimeout time.Duration `env:"OPERATOR_WEBHOOK_TIMEOUT" envDefault:"8s"`
}

// ObjectStore holds the settings of the S3 bucket for invoice PDFs.
type ObjectStore struct {
	Endpoint        string `env:"S3_ENDPOINT"` // Empty for AWS.
	Region          string `env:"S3_REGION,notEmpty"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Limits holds the request limits.
type Limits struct {
	SignInFailuresPer15Minutes int `env:"LIMIT_SIGN_IN_FAILURES_PER_15_MINUTES" envDefault:"10"`
	EmailCodesPerHour          int `env:"LIMIT_EMAIL_CODES_PER_HOUR" envDefault:"5"`
	LinkRequestsPerHour        int `env:"LIMIT_LINK_REQUESTS_PER_HOUR" envDefault:"20"`
	QuotesPerMinute            int `env:"LIMIT_QUOTES_PER_MINUTE" envDefault:"60"`
	PaymentsPerMinute          int `env:"LIMIT_PAYMENTS_PER_MINUTE" envDefault:"30"`
	CardSetupsPerHour          int `env:"LIMIT_CARD_SETUPS_PER_HOUR" envDefault:"10"`
	AnonymousPerIPPerMinute    int `env:"LIMIT_ANONYMOUS_PER_IP_PER_MINUTE" envDefault:"600"`
}

// Worker holds the settings of the outbox relay and its handlers.
type Worker struct {
	Concurrency    int           `env:"WORKER_CONCURRENCY" envDefault:"16"`
	OutboxLease    time.Duration `env:"OUTBOX_LEASE" envDefault:"30s"`
	MetricsAddress string        `env:"WORKER_METRICS_ADDRESS" envDefault:"127.0.0.1:8082"`
}
