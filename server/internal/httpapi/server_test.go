package httpapi_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/auth"
	"octavo/server/internal/testserver"
)

type panickingVerifier struct{}

func (panickingVerifier) VerifyIDToken(context.Context, string) (auth.Identity, error) {
	panic("verifier defect")
}

func TestHealthRoutesNeedNoToken(t *testing.T) {
	client := testserver.New(t).NewClient("")

	client.Get("/healthz").RequireStatus(http.StatusOK)
	client.Get("/readyz").RequireStatus(http.StatusOK)
}

func TestUnknownRouteReturnsNotFound(t *testing.T) {
	testserver.New(t).CreateUser("Maya").Get("/unknown").RequireError(api.ErrorCodeNotFound)
}

func TestPanicReturnsInternalError(t *testing.T) {
	server := testserver.New(t, func(setup *testserver.Setup) { setup.IDTokenVerifier = panickingVerifier{} })

	server.NewClient("").Post("/auth/google", api.GoogleSignIn{IDToken: "dev:maya"}).RequireError(api.ErrorCodeInternalError)
}

func TestCauseOfInternalErrorIsLoggedButNotSent(t *testing.T) {
	server := testserver.New(t)
	require.NoError(t, server.DB.Exec("DROP TABLE bookmarks").Error)

	response := server.CreateUser("Maya").Get("/bookmarks").RequireStatus(http.StatusInternalServerError)

	assert.JSONEq(t, `{"code":"internal_error","message":"the request failed unexpectedly"}`, string(response.Body))
	assert.Contains(t, server.Logs.String(), "SQLSTATE 42P01")
}

func TestRequestLogHoldsRoutePatternsAndNoPersonalData(t *testing.T) {
	server := testserver.New(t)
	user := server.SignIn(server.CreateUser("Maya").Subject)

	user.SetDisplayName("Okafor")
	user.Get("/p/" + user.ShortID)
	user.Get("/users/search?q=Okafor&limit=Okafor")

	logs := server.Logs.String()
	assert.Contains(t, logs, `"method":"GET","route":"/p/:shortId","status":200`)
	for _, value := range []string{user.Token, user.Subject, user.ShortID, "Okafor", "127.0.0.1"} {
		assert.NotContains(t, logs, value)
	}
}
