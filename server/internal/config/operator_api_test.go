package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseRejectsAnEmptyOperatorKeyAfterATrailingComma(t *testing.T) {
	err := parseWithSetting(t, "OPERATOR_API_KEYS", strings.Repeat("a", 32)+",")

	assert.EqualError(t, err, "key 2 of OPERATOR_API_KEYS has 0 bytes, expected at least 32")
}

func TestParseRejectsAMalformedMinimumAppVersion(t *testing.T) {
	assert.EqualError(t, parseWithSetting(t, "MINIMUM_APP_VERSION", "v2"), `MINIMUM_APP_VERSION is "v2", expected MAJOR.MINOR.PATCH`)
}
