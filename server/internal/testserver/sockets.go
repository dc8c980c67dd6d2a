package testserver

import (
	"net/http"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/realtime"
)

// markerEventType is never sent to a socket by the server, so a test can use it as a delimiter.
const markerEventType = api.EventTypeInsightsWeekly

// Socket is a client of GET /events.
type Socket struct {
	server *Server
	userID uuid.UUID
	// events is closed when the connection ends.
	events chan api.Event
}

// DialSocket completes the handshake and returns the connection without reading from it.
func (s *Server) DialSocket(user User) *websocket.Conn {
	s.t.Helper()
	dialer := websocket.Dialer{HandshakeTimeout: WaitTimeout}
	connection, response, err := dialer.Dial("ws://"+s.Address+"/events", http.Header{"Authorization": {"Bearer " + user.Token}})
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = connection.Close() })
	return connection
}

// OpenSocket returns a socket that the hub has registered, and that receives only later events.
func (s *Server) OpenSocket(user User) *Socket {
	s.t.Helper()
	connection := s.DialSocket(user)
	socket := &Socket{server: s, userID: user.ID, events: make(chan api.Event, 64)}
	pongReceived := make(chan struct{})
	connection.SetPongHandler(func(string) error {
		close(pongReceived)
		return nil
	})
	go func() {
		defer close(socket.events)
		for event := (api.Event{}); connection.ReadJSON(&event) == nil; event = (api.Event{}) {
			socket.events <- event
		}
	}()

	// The server starts to read, and so to respond to pings, only after registration.
	require.NoError(s.t, connection.WriteMessage(websocket.PingMessage, nil))
	receiveValue(s.t, pongReceived)
	// The listener can deliver an earlier transaction's event after the registration.
	socket.ReadCommittedEvents()
	return socket
}

// ReadEvent waits for the next event. It skips the markers of the user's other sockets.
func (s *Socket) ReadEvent() api.Event {
	s.server.t.Helper()
	for {
		if event := s.readMessage(); event.Type != markerEventType {
			return event
		}
	}
}

func (s *Socket) readMessage() api.Event {
	s.server.t.Helper()
	event, isOpen := receiveValue(s.server.t, s.events)
	require.True(s.server.t, isOpen, "expected an event, but the socket closed")
	return event
}

// ReadCommittedEvents returns the unread events of all transactions that have committed. It
// publishes a marker and reads up to it, so an empty result needs no timeout.
func (s *Socket) ReadCommittedEvents() []api.Event {
	s.server.t.Helper()
	markerID := uuid.New()
	require.NoError(s.server.t, realtime.Publish(s.server.DB, s.userID, api.Event{Type: markerEventType, ProposalID: &markerID}))
	var events []api.Event
	for {
		if event := s.readMessage(); event.Type != markerEventType {
			events = append(events, event)
		} else if *event.ProposalID == markerID {
			return events
		}
	}
}

// RequireClosed waits until the server closes the socket.
func (s *Socket) RequireClosed() {
	s.server.t.Helper()
	for isOpen := true; isOpen; {
		_, isOpen = receiveValue(s.server.t, s.events)
	}
}
