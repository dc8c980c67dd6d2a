package reliability_test

import (
	"errors"
	"slices"
	"strings"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/realtime"
	"octavo/server/internal/testserver"
)

func TestSocketThatNeverReadsDoesNotBlock5000Others(t *testing.T) {
	const socketCount, socketsPerUser = 5000, 25
	server := testserver.New(t)
	users := make([]testserver.User, socketCount/socketsPerUser)
	sockets := slices.Concat(testserver.RunConcurrently(len(users), func(index int) (sockets []*testserver.Socket) {
		users[index] = server.CreateUser("Maya")
		for range socketsPerUser {
			sockets = append(sockets, server.OpenSocket(users[index]))
		}
		return sockets
	})...)
	require.Len(t, sockets, socketCount)
	stalledUser := server.CreateUser("Noor")
	stalledConnection := server.DialSocket(stalledUser)

	// Only a write can detect the closure without reading. The events fill the TCP buffers first,
	// and then the socket's queue.
	testserver.WaitUntil(t, "the server closes the stalled socket", func() bool {
		publishEvents(t, server, slices.Repeat([]testserver.User{stalledUser}, 50), strings.Repeat("x", 7000))
		return stalledConnection.WriteMessage(websocket.PongMessage, nil) != nil
	})
	publishEvents(t, server, users, "contact.added")

	for _, socket := range sockets {
		require.Equal(t, api.EventTypeContactAdded, socket.ReadEvent().Type)
	}
}

// publishEvents sends one event per entry of recipients. Each has its own ID, because PostgreSQL
// merges identical notifications of one transaction.
func publishEvents(t *testing.T, server *testserver.Server, recipients []testserver.User, eventType string) {
	assert.NoError(t, server.DB.Transaction(func(tx *gorm.DB) (err error) {
		for _, recipient := range recipients {
			event := api.Event{Type: api.EventType(eventType), ProposalID: new(uuid.New())}
			err = errors.Join(err, realtime.Publish(tx, recipient.ID, event))
		}
		return err
	}))
}
