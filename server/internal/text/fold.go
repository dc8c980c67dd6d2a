package text

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

var caseFolder = cases.Fold()

// baseLetterReplacer covers the lowercase Latin letters that have no Unicode decomposition, and
// the typographic apostrophe that phone keyboards insert.
var baseLetterReplacer = strings.NewReplacer(
	"ł", "l", "ø", "o", "đ", "d", "ð", "d", "ħ", "h", "ı", "i", "ŧ", "t",
	"æ", "ae", "œ", "oe", "þ", "th", "’", "'",
)

// Fold returns the search form of value: case-folded, without Latin accents and with single
// spaces. Combining marks of other scripts are kept, because in Devanagari they are vowels.
// Stored search columns hold its output, so a change here needs a migration that refills them.
func Fold(value string) string {
	hasLatinBase := false
	unaccented := strings.Map(func(character rune) rune {
		if !unicode.Is(unicode.Mn, character) {
			hasLatinBase = unicode.Is(unicode.Latin, character)
		} else if hasLatinBase {
			return -1
		}
		return character
	}, caseFolder.String(norm.NFKD.String(value)))
	return CollapseWhitespace(norm.NFC.String(baseLetterReplacer.Replace(unaccented)))
}
