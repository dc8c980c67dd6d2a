package auth_test

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/auth"
)

// fakeGoogle signs ID tokens, and answers the key download without a network connection.
type fakeGoogle struct {
	t           *testing.T
	key         *rsa.PrivateKey
	keyID       string
	status      int
	downloadErr error
}

func newFakeGoogle(t *testing.T, keyID string) *fakeGoogle {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return &fakeGoogle{t: t, key: key, keyID: keyID, status: http.StatusOK}
}

func (g *fakeGoogle) RoundTrip(*http.Request) (*http.Response, error) {
	if g.downloadErr != nil {
		return nil, g.downloadErr
	}
	keySet := fmt.Sprintf(`{"keys":[{"kid":%q,"n":%q,"e":"AQAB"}]}`, g.keyID, base64.RawURLEncoding.EncodeToString(g.key.N.Bytes()))
	return &http.Response{StatusCode: g.status, Body: io.NopCloser(strings.NewReader(keySet))}, nil
}

func (g *fakeGoogle) signIDToken(overrides jwt.MapClaims) string {
	claims := jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": "android-client", "sub": "1234",
		"email": "maya@example.com", "email_verified": true,
		// The idtoken package reads the system clock.
		"exp": time.Now().Add(time.Hour).Unix(),
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = g.keyID
	signed, err := token.SignedString(g.key)
	require.NoError(g.t, err)
	return signed
}

func (g *fakeGoogle) verifyIDToken(idToken string) (auth.Identity, error) {
	verifier, err := auth.NewGoogleVerifier(g.t.Context(), []string{"ios-client", "android-client"}, g)
	require.NoError(g.t, err)
	return verifier.VerifyIDToken(g.t.Context(), idToken)
}

func TestGoogleVerifierAcceptsValidToken(t *testing.T) {
	google := newFakeGoogle(t, "key-1")

	for _, overrides := range []jwt.MapClaims{nil, {"aud": "ios-client"}, {"iss": "accounts.google.com"}} {
		actual, err := google.verifyIDToken(google.signIDToken(overrides))

		require.NoError(t, err)
		assert.Equal(t, auth.Identity{Subject: "1234", Email: new("maya@example.com")}, actual)
	}
}

func TestGoogleVerifierDropsUnverifiedEmail(t *testing.T) {
	google := newFakeGoogle(t, "key-1")

	actual, err := google.verifyIDToken(google.signIDToken(jwt.MapClaims{"email_verified": false}))

	require.NoError(t, err)
	assert.Equal(t, auth.Identity{Subject: "1234"}, actual)
}

func TestGoogleVerifierRejectsInvalidToken(t *testing.T) {
	google := newFakeGoogle(t, "key-1")
	es256Header := base64.RawURLEncoding.EncodeToString([]byte(`{"alg":"ES256","kid":"key-1"}`))

	for name, idToken := range map[string]string{
		"wrong audience":  google.signIDToken(jwt.MapClaims{"aud": "other-client"}),
		"wrong issuer":    google.signIDToken(jwt.MapClaims{"iss": "https://issuer.example.com"}),
		"expired":         google.signIDToken(jwt.MapClaims{"exp": 1}),
		"no subject":      google.signIDToken(jwt.MapClaims{"sub": ""}),
		"unknown key":     newFakeGoogle(t, "key-2").signIDToken(nil),
		"wrong signature": newFakeGoogle(t, "key-1").signIDToken(nil),
		"wrong algorithm": es256Header + "." + strings.Split(google.signIDToken(nil), ".")[1] + ".AA",
		"development":     "dev:maya",
	} {
		_, err := google.verifyIDToken(idToken)
		assert.ErrorIs(t, err, auth.ErrInvalidIDToken, name)
	}
}

func TestGoogleVerifierReportsFailedKeyDownloadAsUnavailable(t *testing.T) {
	google := newFakeGoogle(t, "key-1")
	google.status = http.StatusBadGateway

	for _, google.downloadErr = range []error{nil, errors.New("connection refused")} {
		_, err := google.verifyIDToken(google.signIDToken(nil))
		assert.True(t, apperror.HasCode(err, api.ErrorCodeServiceUnavailable), "actual error: %v", err)
	}
}
