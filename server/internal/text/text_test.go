package text_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"octavo/server/internal/text"
)

func TestNormalize(t *testing.T) {
	for name, testCase := range map[string]struct{ input, expected string }{
		"trims whitespace":       {"\uFEFF \t Maya\u00A0\n", "Maya"},
		"composes to NFC":        {"E\u0301mile", "Émile"},
		"converts line endings":  {"a\r\nb\rc", "a\nb\nc"},
		"removes bidi overrides": {"\u202Eabc\u202C \u2066d\u2069", "abc d"},
		"keeps ZWJ and ZWNJ":     {"👩\u200D🎨 می\u200Cروم", "👩\u200D🎨 می\u200Cروم"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, text.Normalize(testCase.input))
		})
	}
}

func TestIsStorable(t *testing.T) {
	for input, expected := range map[string]bool{"Émile": true, "a\x00b": false, "a\xffb": false} {
		assert.Equal(t, expected, text.IsStorable(input), "input %q", input)
	}
}

func TestFold(t *testing.T) {
	for input, expected := range map[string]string{
		"Émile":      "emile",
		"İpek":       "ipek",
		"Łódź":       "lodz",
		"Tromsø":     "tromso",
		"Straße":     "strasse",
		"São  Paulo": "sao paulo",
		"O’Neil":     "o'neil",
		"МОСКВА":     "москва",
		"Андрей":     "андрей",
		"मुंबई":      "मुंबई",
		"القاهرة":    "القاهرة",
	} {
		assert.Equal(t, expected, text.Fold(input))
	}
}

func FuzzNormalizeIsIdempotent(f *testing.F) {
	f.Add(" e\u202E\u0301\r\n")
	f.Fuzz(func(t *testing.T, input string) {
		if text.IsStorable(input) {
			normalized := text.Normalize(input)
			assert.Equal(t, normalized, text.Normalize(normalized))
		}
	})
}

func FuzzFoldKeepsTextStorable(f *testing.F) {
	f.Add("İpek मुंबई")
	f.Fuzz(func(t *testing.T, input string) {
		if text.IsStorable(input) {
			assert.True(t, text.IsStorable(text.Fold(input)))
		}
	})
}
