// Package text normalizes user input for storage and folds it for search.
package text

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

const byteOrderMark = '\uFEFF'

var newlineReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// IsStorable reports whether PostgreSQL accepts value as text: valid UTF-8 without NUL.
func IsStorable(value string) bool {
	return utf8.ValidString(value) && !strings.ContainsRune(value, 0)
}

// Normalize returns value without bidi embedding, override and isolate characters, with LF line
// endings, in NFC and trimmed. Length limits count the code points of the result.
func Normalize(value string) string {
	value = strings.Map(dropBidiControl, value)
	value = norm.NFC.String(newlineReplacer.Replace(value))
	return strings.TrimFunc(value, func(character rune) bool {
		return unicode.IsSpace(character) || character == byteOrderMark
	})
}

// CollapseWhitespace replaces each run of whitespace, including line breaks, with one space.
func CollapseWhitespace(value string) string {
	return strings.Join(strings.Fields(value), " ")
}

func dropBidiControl(character rune) rune {
	if (character >= '\u202A' && character <= '\u202E') || (character >= '\u2066' && character <= '\u2069') {
		return -1
	}
	return character
}
