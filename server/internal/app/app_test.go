package app_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/app"
	"octavo/server/internal/auth"
	"octavo/server/internal/config"
	"octavo/server/internal/httpapi"
	"octavo/server/internal/testserver"
)

// callbackVerifier runs a callback in the middle of a sign-in request.
type callbackVerifier func()

func (callback callbackVerifier) VerifyIDToken(context.Context, string) (auth.Identity, error) {
	callback()
	return auth.Identity{Subject: "maya"}, nil
}

func TestNewRejectsUnusablePhotoDirectory(t *testing.T) {
	filePath := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(filePath, nil, 0o600))

	_, err := app.New(t.Context(), config.Config{PhotoDirectory: filePath}, app.Dependencies{})

	assert.ErrorContains(t, err, "PHOTO_DIRECTORY")
}

func TestStartOnMigratedDatabaseChangesNothing(t *testing.T) {
	server := testserver.New(t)
	server.InsertLink(server.CreateUser("Maya"), true)

	server.AssertUnchanged(func() { server.StartReplica() })
}

func TestShutdownCompletesRunningRequest(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address := listener.Addr().String()
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	isListenerClosed := func() bool { return listener.(*net.TCPListener).SetDeadline(time.Time{}) != nil }
	server := testserver.New(t, func(setup *testserver.Setup) {
		setup.IDTokenVerifier = callbackVerifier(func() {
			startShutdown()
			testserver.WaitUntil(t, "the listener is closed", isListenerClosed)
		})
	})
	httpServer := httpapi.NewServer(server.Config, server.App.Services, server.Clock, slog.New(slog.DiscardHandler), nil)
	serveResult := make(chan error, 1)
	go func() { serveResult <- httpServer.Serve(ctx, listener) }()

	response, err := http.Post("http://"+address+"/auth/google", "application/json", strings.NewReader(`{"idToken":"token"}`))

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.NoError(t, <-serveResult)
}
