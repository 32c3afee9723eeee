package config

import (
	"fmt"
	"regexp"
)

var appVersionPattern = regexp.MustCompile(`^\d+\.\d+\.\d+$`)

func (settings App) checkMinimumVersion() error {
	if !appVersionPattern.MatchString(settings.MinimumVersion) {
		return fmt.Errorf("MINIMUM_APP_VERSION is %q, expected MAJOR.MINOR.PATCH", settings.MinimumVersion)
	}
	return nil
}
