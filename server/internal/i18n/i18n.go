// Package i18n renders subscriber-facing text. Messages are in messages/AREA.LANGUAGE.json.
package i18n

import (
	"embed"
	"io/fs"
	"log/slog"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/samber/lo"
	"golang.org/x/text/language"
)

// Language is a supported language code.
type Language string

// The supported languages.
const (
	Arabic  Language = "ar"
	English Language = "en"
)

// Text is one string in both languages.
type Text struct {
	Ar string
	En string
}

// In returns the string for lang.
func (text Text) In(lang Language) string {
	if lang == English {
		return text.En
	}
	return text.Ar
}

// Params are a message's template values. A Text value is resolved to the message's language, and
// "Count" selects the plural form.
type Params map[string]any

//go:embed messages/*.json
var messageFiles embed.FS

var (
	bundle  = loadBundle()
	matcher = language.NewMatcher([]language.Tag{language.Arabic, language.English})
)

func loadBundle() *goi18n.Bundle {
	loaded := goi18n.NewBundle(language.English)
	for _, path := range lo.Must(fs.Glob(messageFiles, "messages/*.json")) {
		lo.Must(loaded.LoadMessageFileFS(messageFiles, path))
	}
	return loaded
}

// MatchLanguage returns the best language for an Accept-Language header, Arabic by default.
func MatchLanguage(acceptLanguage string) Language {
	_, index := language.MatchStrings(matcher, acceptLanguage)
	return []Language{Arabic, English}[index]
}

// Translate renders messageID in lang.
func Translate(lang Language, messageID string, params Params) string {
	templateData := lo.MapValues(params, func(value any, _ string) any {
		if text, isText := value.(Text); isText {
			return text.In(lang)
		}
		return value
	})
	message, err := goi18n.NewLocalizer(bundle, string(lang)).Localize(&goi18n.LocalizeConfig{
		MessageID:    messageID,
		TemplateData: templateData,
		PluralCount:  params["Count"],
	})
	if err != nil {
		slog.Error("translate message", "messageId", messageID, "language", lang, "error", err)
	}
	return message
}

// TranslateAll renders messageID in both languages.
func TranslateAll(messageID string, params Params) Text {
	return Text{Ar: Translate(Arabic, messageID, params), En: Translate(English, messageID, params)}
}
