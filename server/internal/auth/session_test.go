package auth_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

const oneDay = 24 * time.Hour

func TestSessionExpiresAfter90Days(t *testing.T) {
	server := testserver.New(t)
	user := server.SignIn("maya")

	server.Clock.Advance(90*oneDay - time.Second)
	user.Get("/me").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	user.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestRefreshExtendsSession(t *testing.T) {
	server := testserver.New(t)
	user := server.SignIn("maya")
	server.Clock.Advance(80 * oneDay)

	session := testserver.Decode[api.Session](user.Post("/auth/refresh", nil), http.StatusOK)

	server.Clock.Advance(80 * oneDay)
	server.NewClient(session.Token).Get("/me").RequireStatus(http.StatusOK)
}

func TestRefreshKeepsPreviousTokenValid(t *testing.T) {
	server := testserver.New(t)
	user := server.SignIn("maya")
	server.Clock.Advance(oneDay)

	user.Post("/auth/refresh", nil).RequireStatus(http.StatusOK)

	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutRevokesEveryTokenOfTheSession(t *testing.T) {
	server := testserver.New(t)
	user := server.SignIn("maya")
	server.Clock.Advance(oneDay)
	refreshed := server.NewClient(testserver.Decode[api.Session](user.Post("/auth/refresh", nil), http.StatusOK).Token)

	refreshed.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	refreshed.Get("/me").RequireError(api.ErrorCodeUnauthorized)
	user.Get("/me").RequireError(api.ErrorCodeUnauthorized)
}

func TestSignOutKeepsOtherSessions(t *testing.T) {
	server := testserver.New(t)
	firstDevice, secondDevice := server.SignIn("maya"), server.SignIn("maya")

	firstDevice.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	secondDevice.Get("/me").RequireStatus(http.StatusOK)
}

func TestSessionOfSuspendedUserIsRejected(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")

	server.Suspend(user)

	user.Get("/me").RequireError(api.ErrorCodeUnauthorized)
}

func TestSessionOfDeletedUserIsRejected(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")

	server.SoftDelete(user)

	user.Get("/me").RequireError(api.ErrorCodeUnauthorized)
}

func TestTokenThatTheServerDidNotIssueIsRejected(t *testing.T) {
	server := testserver.New(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(server.SignIn("maya").Token, &claims)
	require.NoError(t, err)
	signToken := func(method jwt.SigningMethod, claims jwt.RegisteredClaims, key any) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}

	for name, token := range map[string]string{
		"malformed":    "not-a-jwt",
		"other secret": signToken(jwt.SigningMethodHS256, claims, []byte("another secret")),
		"unsigned":     signToken(jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType),
		"no expiry":    signToken(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: claims.ID}, []byte(server.Config.JWTSecret)),
	} {
		require.Equal(t, http.StatusUnauthorized, server.NewClient(token).Get("/me").Status, name)
	}
}

func TestConcurrentRequestsEachReceiveTheirOwnCaller(t *testing.T) {
	server := testserver.New(t)
	users := []testserver.User{server.CreateUser("Maya"), server.CreateUser("Suspended"), server.CreateUser("Jonas")}
	server.Suspend(users[1])

	responses := testserver.RunConcurrently(90, func(index int) testserver.Response { return users[index%3].Get("/me") })

	for group := range slices.Chunk(responses, 3) {
		assert.Equal(t, "Maya", testserver.Decode[api.User](group[0], http.StatusOK).DisplayName)
		group[1].RequireError(api.ErrorCodeUnauthorized)
		assert.Equal(t, "Jonas", testserver.Decode[api.User](group[2], http.StatusOK).DisplayName)
	}
}
