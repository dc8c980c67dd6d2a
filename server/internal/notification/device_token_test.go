package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func registerToken(user testserver.User, token string) {
	user.Put("/me/device-token", api.DeviceTokenUpdate{Token: token}).RequireStatus(http.StatusNoContent)
}

// listPushedTokens sends the user a push and returns its device tokens.
func listPushedTokens(server *testserver.Server, user testserver.User) (tokens []string) {
	previousPushCount := len(server.Pusher.ListPushes())
	server.CreateUser("Ravi").AddContact(user)
	server.DeliverNotifications()
	for _, push := range server.Pusher.ListPushes()[previousPushCount:] {
		tokens = append(tokens, push.DeviceTokens...)
	}
	return tokens
}

func TestPushGoesToTheLatestTokenOfEachSession(t *testing.T) {
	server, _, user := createPair(t)

	registerToken(user, "phone")
	registerToken(server.SignIn(user.Subject), "tablet")

	assert.Equal(t, []string{"phone", "tablet"}, listPushedTokens(server, user))
}

func TestDeviceTokenMovesToTheAccountThatRegisteredItLast(t *testing.T) {
	server, nextUser, previousUser := createPair(t)
	nextUser.EnableNotifications()

	registerToken(previousUser, "phone")
	registerToken(nextUser, "phone")

	assert.Empty(t, listPushedTokens(server, previousUser))
	assert.Equal(t, []string{"phone"}, listPushedTokens(server, nextUser))
}

func TestSignOutAndTokenDeletionRemoveOnlyThatSessionsToken(t *testing.T) {
	server, _, user := createPair(t)
	registerToken(user, "phone")

	for _, path := range []string{"/auth/session", "/me/device-token"} {
		tablet := server.SignIn(user.Subject)
		registerToken(tablet, "tablet")
		tablet.Delete(path).RequireStatus(http.StatusNoContent)

		assert.Equal(t, []string{"phone"}, listPushedTokens(server, user), path)
	}
}
