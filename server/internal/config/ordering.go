package config

import "time"

// Ordering holds the settings of the operator's TMF622 product ordering API.
type Ordering struct {
	URL            string        `env:"ORDERING_URL,notEmpty"` // Without the trailing /productOrder.
	APIKey         string        `env:"ORDERING_API_KEY,notEmpty"`
	RequestTimeout time.Duration `env:"ORDERING_TIMEOUT" envDefault:"8s"`
	PendingTimeout time.Duration `env:"ORDER_PENDING_TIMEOUT" envDefault:"24h"`
}
