package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/config"
)

func createProductionVariables() map[string]string {
	return map[string]string{
		"DATABASE_URL":      "postgres://database.example.com/octavo",
		"PHOTO_DIRECTORY":   "/photos",
		"JWT_SECRET":        "0123456789abcdefghijklmnopqrstuv",
		"GOOGLE_CLIENT_IDS": "ios-client,android-client",
		"SMTP_HOST":         "mail.example.com",
		"SMTP_FROM":         "octavo@example.com",
	}
}

func TestLoadSplitsGoogleClientIDs(t *testing.T) {
	actual, err := config.Load[config.Production](createProductionVariables())

	require.NoError(t, err)
	assert.Equal(t, []string{"ios-client", "android-client"}, actual.GoogleClientIDs)
}

func TestLoadNamesTheInvalidVariable(t *testing.T) {
	for _, testCase := range []struct{ name, value string }{
		{"DATABASE_URL", ""},
		{"GOOGLE_CLIENT_IDS", ""},
		{"SMTP_HOST", ""},
		{"JWT_SECRET", "0123456789abcdef"},
		{"JWT_SECRET", strings.Repeat("ab", 32)},
		{"DATABASE_POOL_SIZE", "0"},
	} {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			variables := createProductionVariables()
			variables[testCase.name] = testCase.value

			_, err := config.Load[config.Production](variables)

			assert.ErrorContains(t, err, testCase.name)
		})
	}
}
