package config

import (
	"errors"
	"fmt"
	"regexp"

	"github.com/caarlos0/env/v11"

	"sila/server/internal/secret"
)

const minSecretLength = 32

var appVersionPattern = regexp.MustCompile(`^\d+\.\d+\.\d+$`)

// Parse reads the settings from environment and rejects a missing value or a short secret.
func Parse(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	secrets := map[string]secret.Key{
		"SESSION_SECRET":              settings.SessionSecret,
		"HASH_SECRET":                 settings.HashSecret,
		"CARD_GATEWAY_WEBHOOK_SECRET": settings.CardGateway.WebhookSecret,
		"OPERATOR_WEBHOOK_SECRET":     settings.Webhook.Secret,
	}
	for name, value := range secrets {
		if len(value) < minSecretLength {
			return Config{}, fmt.Errorf("%s has %d bytes, expected at least %d", name, len(value), minSecretLength)
		}
	}
	return settings, errors.Join(settings.OperatorAPI.checkKeys(), settings.App.checkMinimumVersion())
}

func (settings OperatorAPI) checkKeys() error {
	for index, key := range settings.Keys {
		if len(key) < minSecretLength {
			return fmt.Errorf("key %d of OPERATOR_API_KEYS has %d bytes, expected at least %d", index+1, len(key), minSecretLength)
		}
	}
	return nil
}

func (settings App) checkMinimumVersion() error {
	if !appVersionPattern.MatchString(settings.MinimumVersion) {
		return fmt.Errorf("MINIMUM_APP_VERSION is %q, expected MAJOR.MINOR.PATCH", settings.MinimumVersion)
	}
	return nil
}
