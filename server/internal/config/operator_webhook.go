package config

import (
	"time"

	"sila/server/internal/secret"
)

// OperatorWebhook holds the settings of the endpoint that receives transactions and notifications.
type OperatorWebhook struct {
	URL            string        `env:"OPERATOR_WEBHOOK_URL,notEmpty"`
	Secret         secret.Key    `env:"OPERATOR_WEBHOOK_SECRET,notEmpty"`
	RequestTimeout time.Duration `env:"OPERATOR_WEBHOOK_TIMEOUT" envDefault:"8s"`
}
