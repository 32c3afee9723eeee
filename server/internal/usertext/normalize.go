// Package usertext cleans the short texts that users type.
package usertext

import (
	"strings"
	"unicode"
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
