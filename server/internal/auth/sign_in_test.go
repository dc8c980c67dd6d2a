package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func postSignIn(server *testserver.Server, request api.GoogleSignIn) testserver.Response {
	return server.NewClient("").Post("/auth/google", request)
}

func signInUser(server *testserver.Server, request api.GoogleSignIn) api.User {
	return testserver.Decode[api.Session](postSignIn(server, request), http.StatusOK).User
}

func TestFirstSignInCreatesUserWithDefaultSettings(t *testing.T) {
	actual := signInUser(testserver.New(t), api.GoogleSignIn{IDToken: "dev:maya"})

	assert.Equal(t, api.User{
		ID:             actual.ID,
		ShortID:        nil,
		Email:          new("maya@example.com"),
		Category:       api.CategoryOther,
		Discoverable:   false,
		ProposalPolicy: api.ProposalPolicyContacts,
		Theme:          api.ThemeSystem,
		Locale:         api.LocaleEn,
		TimeZone:       "UTC",
		Plan:           api.PlanFree,
		FreePlanLimits: api.FreePlanLimits{LinkCount: 10, PlaceCount: 5},
		CreatedAt:      testserver.StartTime,
	}, actual)
}

func TestSecondSignInReturnsTheSameUser(t *testing.T) {
	server := testserver.New(t)
	expected := server.CreateUser("Maya")

	assert.Equal(t, expected.ID, server.SignIn(expected.Subject).ID)
}

func TestSignInAppliesLocaleAndTimeZoneOnlyToNewUser(t *testing.T) {
	server := testserver.New(t)
	signInUser(server, api.GoogleSignIn{IDToken: "dev:maya", Locale: new(api.LocaleDe), TimeZone: new("Europe/Berlin")})

	actual := signInUser(server, api.GoogleSignIn{IDToken: "dev:maya", Locale: new(api.LocaleFr), TimeZone: new("Europe/Paris")})

	assert.Equal(t, api.LocaleDe, actual.Locale)
	assert.Equal(t, "Europe/Berlin", actual.TimeZone)
}

func TestSignInUsesUTCForUnknownTimeZone(t *testing.T) {
	actual := signInUser(testserver.New(t), api.GoogleSignIn{IDToken: "dev:maya", TimeZone: new("Mars/Olympus")})

	assert.Equal(t, "UTC", actual.TimeZone)
}

func TestSignInUpdatesEmail(t *testing.T) {
	server := testserver.New(t)
	server.UpdateUser(server.SignIn("maya"), "email", "previous@example.com")

	assert.Equal(t, "maya@example.com", server.SignIn("maya").Email)
}

func TestConcurrentFirstSignInsCreateOneUser(t *testing.T) {
	server := testserver.New(t)

	testserver.RunConcurrently(8, func(int) testserver.User { return server.SignIn("maya") })

	assert.Equal(t, 1, server.CountRows("users"))
}

func TestSignInRejectsInvalidIDToken(t *testing.T) {
	server := testserver.New(t)

	server.AssertUnchanged(func() {
		postSignIn(server, api.GoogleSignIn{IDToken: "invalid"}).RequireError(api.ErrorCodeInvalidIDToken)
	})
}

func TestSignInRejectsSuspendedUser(t *testing.T) {
	server := testserver.New(t)
	server.Suspend(server.SignIn("maya"))

	server.AssertUnchanged(func() {
		postSignIn(server, api.GoogleSignIn{IDToken: "dev:maya"}).RequireError(api.ErrorCodeAccountSuspended)
	})
}

func TestSignInAfterDeletionCreatesNewUser(t *testing.T) {
	server := testserver.New(t)
	deleted := server.CreateUser("Maya")
	server.SoftDelete(deleted)

	assert.NotEqual(t, deleted.ID, server.SignIn(deleted.Subject).ID)
}
