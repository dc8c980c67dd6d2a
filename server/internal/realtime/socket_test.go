package realtime

import (
	"context"
	"net"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/valyala/fasthttp/fasthttputil"
)

// startInMemorySocket pings a client over an in-memory connection, whose deadlines follow
// synctest's clock. serverContext ends when the server stops reading.
func startInMemorySocket(t *testing.T) (client *websocket.Conn, serverContext context.Context) {
	serverContext, cancel := context.WithCancel(t.Context())
	listener := fasthttputil.NewInmemoryListener()
	defer listener.Close()
	serveSocket := func(writer http.ResponseWriter, request *http.Request) {
		defer cancel()
		connection, err := new(websocket.Upgrader).Upgrade(writer, request, nil)
		if assert.NoError(t, err) {
			go writeEvents(serverContext, connection, nil)
			readControlFrames(connection)
		}
	}
	go func() { _ = http.Serve(listener, http.HandlerFunc(serveSocket)) }()

	dialer := websocket.Dialer{NetDial: func(_, _ string) (net.Conn, error) { return listener.Dial() }}
	client, response, err := dialer.Dial("ws://in-memory/events", nil)
	require.NoError(t, err)
	defer response.Body.Close()
	t.Cleanup(func() { _ = client.Close() })
	return client, serverContext
}

func TestSocketWithoutPongsEndsAfter75Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startTime := time.Now()
		_, serverContext := startInMemorySocket(t)

		<-serverContext.Done()

		assert.Equal(t, 75*time.Second, time.Since(startTime))
	})
}

func TestSocketWithPongsStaysOpen(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, serverContext := startInMemorySocket(t)
		// A reading client sends a pong for each ping.
		go func() { _, _, _ = client.NextReader() }()

		<-time.After(time.Hour)

		assert.NoError(t, serverContext.Err())
	})
}
