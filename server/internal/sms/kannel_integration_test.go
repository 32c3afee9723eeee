//go:build integration

package sms_test

import (
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"sila/server/dev/testprocess"
	"sila/server/internal/config"
	"sila/server/internal/i18n"
	"sila/server/internal/sms"
)

// startKannel starts the programs of Debian's kannel and kannel-extras packages. The returned
// process is the fake SMS centre, which logs each message that it receives.
func startKannel(t *testing.T) (config.SMS, testprocess.Process) {
	ports := map[string]string{}
	configuration := os.Expand(string(lo.Must(os.ReadFile("testdata/kannel.conf"))), func(name string) string {
		ports[name] = testprocess.FindFreePort(t)
		return ports[name]
	})
	configurationPath := filepath.Join(t.TempDir(), "kannel.conf")
	require.NoError(t, os.WriteFile(configurationPath, []byte(configuration), 0o600))

	testprocess.StartProcess(t, exec.Command("/usr/sbin/bearerbox", configurationPath)).WaitForOutput("Start-up done")
	smsc := testprocess.StartProcess(t, exec.Command("/usr/lib/kannel/test/fakesmsc", "-H", "127.0.0.1", "-r", ports["SMSC_PORT"], "-m", "0", "1 2 text unused"))
	testprocess.StartProcess(t, exec.Command("/usr/sbin/smsbox", configurationPath)).WaitForOutput("Connected to bearerbox")
	return config.SMS{URL: "http://127.0.0.1:" + ports["SENDSMS_PORT"] + "/cgi-bin/sendsms", Username: "sila", Password: "test", Sender: "Sila"}, smsc
}

func TestKannel(t *testing.T) {
	settings, smsc := startKannel(t)
	client := sms.Client{Settings: settings}
	params := i18n.Params{"Code": "4071", "Number": "0790000101"}

	t.Run("delivers an Arabic code intact", func(t *testing.T) {
		expected := i18n.Translate(i18n.Arabic, "sms.link_code", params)

		require.NoError(t, client.SendSMS(t.Context(), "790000101", expected))

		payload := smsc.WaitForOutput(`<Sila \+962790000101 ucs-2 (\S+)>`)[1]
		actual, err := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder().String(lo.Must(url.QueryUnescape(payload)))
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
	t.Run("delivers an English code intact", func(t *testing.T) {
		expected := i18n.Translate(i18n.English, "sms.link_code", params)

		require.NoError(t, client.SendSMS(t.Context(), "790000102", expected))

		assert.Equal(t, expected, smsc.WaitForOutput(`<Sila \+962790000102 text (.+)>`)[1])
	})
	t.Run("refuses a wrong password", func(t *testing.T) {
		misconfigured := client
		misconfigured.Settings.Password = "incorrect"

		assert.EqualError(t, misconfigured.SendSMS(t.Context(), "790000103", "Text"), "call Kannel: status 403, expected 202")
	})
}
