package config_test

import (
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/environment"
	"sila/server/internal/config"
)

func parseWithSetting(t *testing.T, name, value string) error {
	simulators, err := environment.NewSimulators(environment.Options{StateDirectory: t.TempDir()}, "", time.Now)
	require.NoError(t, err)
	defer simulators.Close()
	_, err = config.Parse(lo.Assign(simulators.Settings, map[string]string{"DATABASE_URL": "postgres:///", "REDIS_URL": "redis://", name: value}))
	return err
}

func TestParseNamesAMissingSetting(t *testing.T) {
	assert.ErrorContains(t, parseWithSetting(t, "KANNEL_URL", ""), "KANNEL_URL")
}

func TestParseRejectsAShortSecret(t *testing.T) {
	assert.EqualError(t, parseWithSetting(t, "SESSION_SECRET", "short"), "SESSION_SECRET has 5 bytes, expected at least 32")
}

func TestParseRejectsAnEmptyOperatorKeyAfterATrailingComma(t *testing.T) {
	err := parseWithSetting(t, "OPERATOR_API_KEYS", strings.Repeat("a", 32)+",")

	assert.EqualError(t, err, "key 2 of OPERATOR_API_KEYS has 0 bytes, expected at least 32")
}

func TestParseRejectsAMalformedMinimumAppVersion(t *testing.T) {
	assert.EqualError(t, parseWithSetting(t, "MINIMUM_APP_VERSION", "v2"), `MINIMUM_APP_VERSION is "v2", expected MAJOR.MINOR.PATCH`)
}
