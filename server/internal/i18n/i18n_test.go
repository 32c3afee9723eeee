package i18n

import (
	"encoding/json"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"testing"
	"unicode/utf8"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func listMessageIDs(t *testing.T, lang Language) []string {
	messages := map[string]any{}
	for _, path := range lo.Must(fs.Glob(messageFiles, "messages/*."+string(lang)+".json")) {
		require.NoError(t, json.Unmarshal(lo.Must(messageFiles.ReadFile(path)), &messages))
	}
	return lo.Keys(messages)
}

func TestBothLanguagesHaveTheSameMessages(t *testing.T) {
	assert.ElementsMatch(t, listMessageIDs(t, English), listMessageIDs(t, Arabic))
}

func TestEveryProblemCodeHasAMessage(t *testing.T) {
	codePattern := regexp.MustCompile(`problem\.New\(problem\.\w+, "(\w+)"`)
	var expected []string
	for _, path := range lo.Must(filepath.Glob("../*/*.go")) {
		for _, match := range codePattern.FindAllSubmatch(lo.Must(os.ReadFile(path)), -1) {
			expected = append(expected, "problem."+string(match[1]))
		}
	}

	require.NotEmpty(t, expected)
	assert.Empty(t, lo.Without(expected, listMessageIDs(t, English)...))
}

func TestArabicSMSFitsOneSegment(t *testing.T) {
	for _, messageID := range []string{"sms.link_code", "sms.line_linked"} {
		text := Translate(Arabic, messageID, Params{"Code": "1234", "Number": "0790000101"})
		assert.LessOrEqual(t, utf8.RuneCountInString(text), 70)
	}
}

func TestArabicUsesTheDualForm(t *testing.T) {
	assert.Equal(t, "الرمز غير صحيح. بقيت محاولتان.", Translate(Arabic, "problem.code_incorrect", Params{"Count": 2}))
}
