package realtime_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/realtime"
	"octavo/server/internal/testserver"
)

var contactAddedEvent = api.Event{Type: api.EventTypeContactAdded}

func TestEventReachesEverySocketOfItsRecipientOnly(t *testing.T) {
	server := testserver.New(t)
	maya, noor := server.CreateUser("Maya"), server.CreateUser("Noor")
	phone, tablet := server.OpenSocket(maya), server.OpenSocket(server.SignIn(maya.Subject))
	otherUsersSocket := server.OpenSocket(noor)

	noor.AddContact(maya)

	assert.Equal(t, contactAddedEvent, phone.ReadEvent())
	assert.Equal(t, contactAddedEvent, tablet.ReadEvent())
	assert.Empty(t, otherUsersSocket.ReadCommittedEvents())
}

func TestEventIsSentOnlyAfterCommit(t *testing.T) {
	server := testserver.New(t)
	maya := server.CreateUser("Maya")
	socket := server.OpenSocket(maya)
	tx := server.DB.Begin()

	require.NoError(t, realtime.Publish(tx, maya.ID, contactAddedEvent))
	assert.Empty(t, socket.ReadCommittedEvents())

	require.NoError(t, tx.Commit().Error)
	assert.Equal(t, contactAddedEvent, socket.ReadEvent())
}

func TestSignOutClosesOnlyThatSessionsSockets(t *testing.T) {
	server := testserver.New(t)
	maya := server.CreateUser("Maya")
	phone, tablet := server.OpenSocket(maya), server.OpenSocket(server.SignIn(maya.Subject))

	maya.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	phone.RequireClosed()
	server.CreateUser("Noor").AddContact(maya)
	assert.Equal(t, contactAddedEvent, tablet.ReadEvent())
}

func TestSocketClosesWhenItsSessionIsDeletedDuringTheHandshake(t *testing.T) {
	session := realtime.Session{Verify: func(context.Context) error { return apperror.ErrUnauthorized }}

	connection := serveSession(t, testserver.New(t), session)

	require.NoError(t, connection.SetReadDeadline(time.Now().Add(testserver.WaitTimeout)))
	_, _, err := connection.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), "expected a closed socket, but: %v", err)
}

func TestFullQueueClosesItsSocketInsteadOfBlockingTheListener(t *testing.T) {
	server := testserver.New(t)
	slowUserID := uuid.New()
	otherSocket := server.OpenSocket(server.CreateUser("Maya"))
	// Nothing drains the queue while Verify blocks.
	verifyContexts := make(chan context.Context)
	serveSession(t, server, realtime.Session{UserID: slowUserID, Verify: func(ctx context.Context) error {
		verifyContexts <- ctx
		<-ctx.Done()
		return ctx.Err()
	}})
	slowSocketContext := <-verifyContexts

	for range 257 {
		require.NoError(t, realtime.Publish(server.DB, slowUserID, contactAddedEvent))
	}

	assert.Empty(t, otherSocket.ReadCommittedEvents())
	assert.ErrorIs(t, slowSocketContext.Err(), context.Canceled)
}

func TestSocketBeyondTheLimitReplacesTheOldest(t *testing.T) {
	server := testserver.New(t)
	maya := server.CreateUser("Maya")
	sockets := make([]*testserver.Socket, 33)
	for index := range sockets {
		sockets[index] = server.OpenSocket(maya)
	}

	sockets[0].RequireClosed()
	server.CreateUser("Noor").AddContact(maya)
	for _, socket := range sockets[1:] {
		assert.Equal(t, contactAddedEvent, socket.ReadEvent())
	}
}

func TestClosingTheHubClosesItsSockets(t *testing.T) {
	server := testserver.New(t)
	socket := server.OpenSocket(server.CreateUser("Maya"))

	server.App.Services.Hub.Close()

	socket.RequireClosed()
}

func TestHandshakeIgnoresTokenInURL(t *testing.T) {
	server := testserver.New(t)

	_, status := dialSocket(t, server.Address+"/events?token="+server.CreateUser("Maya").Token, nil)

	assert.Equal(t, http.StatusUnauthorized, status)
}

func TestHandshakeAcceptsTheOriginHeaderOfAndroid(t *testing.T) {
	server := testserver.New(t)
	header := http.Header{"Authorization": {"Bearer " + server.CreateUser("Maya").Token}, "Origin": {"https://api.example.com"}}

	_, status := dialSocket(t, server.Address+"/events", header)

	assert.Equal(t, http.StatusSwitchingProtocols, status)
}

func TestRequestWithoutUpgradeIsInvalid(t *testing.T) {
	testserver.New(t).CreateUser("Maya").Get("/events").RequireError(api.ErrorCodeInvalidRequest)
}

// serveSession connects a client to the server's hub with session, without the API's handshake.
func serveSession(t *testing.T, server *testserver.Server, session realtime.Session) *websocket.Conn {
	t.Helper()
	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if connection, err := new(websocket.Upgrader).Upgrade(writer, request, nil); assert.NoError(t, err) {
			server.App.Services.Hub.ServeSocket(connection, session)
		}
	}))
	t.Cleanup(httpServer.Close)
	connection, status := dialSocket(t, httpServer.Listener.Addr().String(), nil)
	require.Equal(t, http.StatusSwitchingProtocols, status)
	return connection
}

// dialSocket returns the handshake's status, and a nil connection when it was refused.
func dialSocket(t *testing.T, addressAndPath string, header http.Header) (*websocket.Conn, int) {
	t.Helper()
	connection, response, err := new(websocket.Dialer).Dial("ws://"+addressAndPath, header)
	require.NotNil(t, response, "dial failed: %v", err)
	defer response.Body.Close()
	if connection != nil {
		t.Cleanup(func() { _ = connection.Close() })
	}
	return connection, response.StatusCode
}
