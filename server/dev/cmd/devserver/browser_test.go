package main

import (
	"net/http"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/testserver"
)

func useBrowserMiddleware(setup *testserver.Setup) { setup.Middleware = createBrowserMiddleware() }

func TestSocketAuthenticatesWithBearerSubprotocol(t *testing.T) {
	server := testserver.New(t, useBrowserMiddleware)
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", server.CreateUser("Maya").Token}}

	connection, response, err := dialer.DialContext(t.Context(), "ws://"+server.Address+"/events", nil)

	require.NoError(t, err)
	defer response.Body.Close()
	defer connection.Close()
	assert.Equal(t, "bearer", connection.Subprotocol())
}

func TestPreflightNeedsNoToken(t *testing.T) {
	server := testserver.New(t, useBrowserMiddleware)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodOptions, "http://"+server.Address+"/me/settings", nil)
	require.NoError(t, err)
	request.Header.Set("Origin", "http://localhost:8081")
	request.Header.Set("Access-Control-Request-Method", http.MethodPatch)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.Equal(t, "*", response.Header.Get("Access-Control-Allow-Origin"))
}
