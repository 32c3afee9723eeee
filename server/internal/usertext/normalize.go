// Package usertext normalizes text that people type.
package usertext

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// NormalizeLabel collapses white space and drops control characters and pasted direction marks.
func NormalizeLabel(input string) string {
	visible := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Bidi_Control) && !unicode.IsSpace(character) {
			return -1
		}
		return character
	}, input)
	return strings.Join(strings.Fields(visible), " ")
}

// ToASCII converts Arabic-Indic and Persian digits, Arabic number separators, full-width forms,
// dashes and spaces to ASCII, and drops direction marks. Other characters stay as they are.
func ToASCII(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character >= '٠' && character <= '٩':
			return character - '٠' + '0'
		case character >= '۰' && character <= '۹':
			return character - '۰' + '0'
		case character == '٫':
			return '.'
		case character == '٬':
			return ','
		case unicode.Is(unicode.Dash, character):
			return '-'
		case unicode.IsSpace(character):
			return ' '
		case unicode.Is(unicode.Cf, character):
			return -1
		default:
			return character
		}
	}, norm.NFKC.String(text))
}
