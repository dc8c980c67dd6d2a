package shortid_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"octavo/server/internal/shortid"
)

const canonicalPattern = `^[A-HJ-NP-Z2-9]{8}$`

func TestGenerateReturnsCanonicalIDs(t *testing.T) {
	for range 200 {
		assert.Regexp(t, canonicalPattern, shortid.Generate())
	}
}

func TestParseAcceptsTypedAndPastedForms(t *testing.T) {
	for _, input := range []string{
		"K7QM2XPA", "k7qm 2xpa", " K7QM-2XPA\n", "K7QM–2XPA", "\u200EK7QM2XPA\u200F",
		"K٧QM٢XPA", "K۷QM۲XPA", "K७QM२XPA", "app://p/K7QM2XPA",
	} {
		actual, err := shortid.Parse(input)
		assert.NoError(t, err, "input %q", input)
		assert.Equal(t, "K7QM2XPA", actual)
	}
}

func TestParseRejectsMalformedInput(t *testing.T) {
	for _, input := range []string{
		"", "K7QM2XP", "K7QM2XPAB", "K7QO2XPA", "K7QI2XPA", "K7Q02XPA", "K7Q12XPA",
		"K7Q\x002XPA", "https://p/K7QM2XPA",
	} {
		_, err := shortid.Parse(input)
		assert.ErrorIs(t, err, shortid.ErrMalformed, "input %q", input)
	}
}

func FuzzParseReturnsOnlyCanonicalIDs(f *testing.F) {
	f.Add("app://p/k7qm-2xpa")
	f.Fuzz(func(t *testing.T, input string) {
		if actual, err := shortid.Parse(input); err == nil {
			assert.Regexp(t, canonicalPattern, actual)
		}
	})
}
