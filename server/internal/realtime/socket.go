package realtime

import (
	"context"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"

	"octavo/server/api"
)

const (
	pingInterval        = 30 * time.Second
	pongTimeout         = 75 * time.Second
	writeTimeout        = 10 * time.Second
	closeTimeout        = time.Second
	sessionCheckTimeout = 10 * time.Second
	// Clients send only control frames.
	maxClientMessageBytes = 512
)

// Session identifies the authenticated session of a socket.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// Verify returns an error unless the session is still valid.
	Verify func(ctx context.Context) error
}

// ServeSocket writes the user's events to connection. It closes the connection and returns when
// the client disconnects or falls behind, the session is deleted, or the hub closes.
func (h *Hub) ServeSocket(connection *websocket.Conn, session Session) {
	ctx, cancel := context.WithCancel(h.lifetime)
	defer cancel()
	// Closing from another goroutine also interrupts a blocked read or write.
	context.AfterFunc(ctx, func() { closeConnection(connection) })

	registered := &socket{
		userID:       session.UserID,
		sessionID:    session.ID,
		queue:        make(chan *api.Event, socketQueueSize),
		requestClose: cancel,
	}
	h.addSocket(registered)
	defer h.removeSocket(registered)

	// A session deleted between the handshake and addSocket found no socket to close.
	if verifySession(ctx, session) != nil {
		return
	}
	go func() {
		defer cancel()
		readControlFrames(connection)
	}()
	writeEvents(ctx, connection, registered.queue)
}

// closeConnection ignores errors, because the client may have disconnected or stopped reading.
func closeConnection(connection *websocket.Conn) {
	closeFrame := websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
	_ = connection.WriteControl(websocket.CloseMessage, closeFrame, time.Now().Add(closeTimeout))
	_ = connection.Close()
}

func verifySession(ctx context.Context, session Session) error {
	ctx, cancel := context.WithTimeout(ctx, sessionCheckTimeout)
	defer cancel()
	return session.Verify(ctx)
}

// readControlFrames returns when the connection fails or no pong arrives within pongTimeout.
func readControlFrames(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxClientMessageBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}

// writeEvents is the only writer of data frames. It returns when ctx ends or a write fails.
func writeEvents(ctx context.Context, connection *websocket.Conn, queue <-chan *api.Event) {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for err := error(nil); err == nil; {
		select {
		case event := <-queue:
			err = writeEvent(connection, event)
		case <-pingTicker.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-ctx.Done():
			return
		}
	}
}

func writeEvent(connection *websocket.Conn, event *api.Event) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(event)
}
