// Package shortid generates and parses the eight-character IDs that address users.
package shortid

import (
	"crypto/rand"
	"strings"
	"unicode"

	"octavo/server/api"
	"octavo/server/internal/apperror"
)

const (
	// Alphabet is A-Z and 2-9 without O and I. Its 32 characters divide 256, so a random byte
	// selects one without bias.
	Alphabet = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
	// Length is the character count of an ID.
	Length = 8

	profileCodePrefix = "APP://P/"
)

// ErrMalformed reports input that cannot be an ID.
var ErrMalformed = apperror.New(api.ErrorCodeInvalidShortID, "shortId must have %d characters from %s", Length, Alphabet)

// digitZeros holds the Arabic-Indic, Persian and Devanagari digit zero.
var digitZeros = []rune{'\u0660', '\u06F0', '\u0966'}

// Generate returns a random ID. The caller checks that it has not been issued.
func Generate() string {
	var characters [Length]byte
	_, _ = rand.Read(characters[:]) // crypto/rand.Read never returns an error.
	for index, randomByte := range characters {
		characters[index] = Alphabet[int(randomByte)%len(Alphabet)]
	}
	return string(characters[:])
}

// Parse returns the canonical form of a typed ID or a pasted profile code, or ErrMalformed.
func Parse(input string) (string, error) {
	shortID := strings.TrimPrefix(strings.Map(normalizeCharacter, input), profileCodePrefix)
	if len(shortID) != Length || strings.Trim(shortID, Alphabet) != "" {
		return "", ErrMalformed
	}
	return shortID, nil
}

func normalizeCharacter(character rune) rune {
	if unicode.In(character, unicode.White_Space, unicode.Pd, unicode.Cf) {
		return -1
	}
	for _, zero := range digitZeros {
		if character >= zero && character <= zero+9 {
			return '0' + character - zero
		}
	}
	return unicode.ToUpper(character)
}
