package config

import "fmt"

// OperatorAPI holds the settings of the private listener of `sila serve`.
type OperatorAPI struct {
	Address string `env:"OPERATOR_ADDRESS" envDefault:"127.0.0.1:8081"`
	// Keys are all valid at once, so that a key can be rotated without downtime.
	Keys []string `env:"OPERATOR_API_KEYS,notEmpty"`
}

func (settings OperatorAPI) checkKeys() error {
	for index, key := range settings.Keys {
		if len(key) < minSecretLength {
			return fmt.Errorf("key %d of OPERATOR_API_KEYS has %d bytes, expected at least %d", index+1, len(key), minSecretLength)
		}
	}
	return nil
}
