package dataset

import (
	"slices"
	"strings"
	"unicode"

	"octavo/server/internal/text"
)

const nameSeparator = "\t"

// Locales lists the languages of Names. The first is the fallback for the others.
var Locales = []string{"en", "ar", "de", "es", "fr", "hi", "pt"}

// Names holds one tab-separated name per locale. A name that equals the fallback is omitted.
type Names string

// NewNames calls getName for each of Locales. An empty result selects the fallback.
func NewNames(getName func(locale string) string) Names {
	names := make([]string, len(Locales))
	for index, locale := range Locales {
		if name := getName(locale); name != names[0] {
			names[index] = name
		}
	}
	return Names(strings.TrimRight(strings.Join(names, nameSeparator), nameSeparator))
}

// Localize returns the name in locale, or the fallback name.
func (n Names) Localize(locale string) string {
	names := strings.Split(string(n), nameSeparator)
	if index := slices.Index(Locales, locale); index >= 0 && index < len(names) && names[index] != "" {
		return names[index]
	}
	return names[0]
}

// List returns the names of all locales.
func (n Names) List() []string {
	return slices.DeleteFunc(strings.Split(string(n), nameSeparator), func(name string) bool { return name == "" })
}

// StringTable is a list of strings that costs 4 bytes an entry, where a []string costs 16.
type StringTable struct {
	Text string
	// Offsets holds the start of each entry in Text, and then the end of the last.
	Offsets []uint32
}

// NewStringTable packs values.
func NewStringTable(values []string) StringTable {
	offsets := make([]uint32, len(values)+1)
	for index, value := range values {
		offsets[index+1] = offsets[index] + uint32(len(value))
	}
	return StringTable{Text: strings.Join(values, ""), Offsets: offsets}
}

// Len returns the number of entries.
func (t *StringTable) Len() int {
	return len(t.Offsets) - 1
}

// At returns the entry at index.
func (t *StringTable) At(index int) string {
	return t.Text[t.Offsets[index]:t.Offsets[index+1]]
}

// BuildSearchKey folds name and removes its punctuation, so that "St. John's" equals "st johns".
func BuildSearchKey(name string) string {
	return text.CollapseWhitespace(strings.Map(func(character rune) rune {
		switch {
		case strings.ContainsRune("'‘`ʻʼ", character):
			return -1
		case unicode.IsPunct(character):
			return ' '
		}
		return character
	}, text.Fold(name)))
}
