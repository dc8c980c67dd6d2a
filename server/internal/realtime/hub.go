package realtime

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"

	"octavo/server/api"
)

const (
	// maxSocketsPerUser bounds the memory that one account can hold on one server. A further
	// socket replaces the oldest.
	maxSocketsPerUser = 32

	socketQueueSize = 256
)

// Hub holds the open sockets of one server.
type Hub struct {
	lifetime   context.Context
	cancel     context.CancelFunc
	goroutines sync.WaitGroup

	mutex           sync.Mutex
	socketsByUserID map[uuid.UUID][]*socket
}

type socket struct {
	userID    uuid.UUID
	sessionID uuid.UUID
	queue     chan *api.Event
	// requestClose never blocks, so the listener can call it for a client that has stopped reading.
	requestClose context.CancelFunc
}

func newHub() *Hub {
	lifetime, cancel := context.WithCancel(context.Background())
	return &Hub{lifetime: lifetime, cancel: cancel, socketsByUserID: map[uuid.UUID][]*socket{}}
}

// Close closes every socket and the listener's connection.
func (h *Hub) Close() {
	h.cancel()
	h.goroutines.Wait()
}

func (h *Hub) addSocket(added *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	sockets := h.socketsByUserID[added.userID]
	if len(sockets) == maxSocketsPerUser {
		sockets[0].requestClose()
		sockets = sockets[1:]
	}
	h.socketsByUserID[added.userID] = append(sockets, added)
}

func (h *Hub) removeSocket(removed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	sockets := slices.DeleteFunc(h.socketsByUserID[removed.userID], func(candidate *socket) bool {
		return candidate == removed
	})
	if len(sockets) == 0 {
		delete(h.socketsByUserID, removed.userID)
	} else {
		h.socketsByUserID[removed.userID] = sockets
	}
}

// queueEvent closes a socket whose queue is full, so that a slow client cannot delay the others.
func (h *Hub) queueEvent(userID uuid.UUID, event *api.Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, socket := range h.socketsByUserID[userID] {
		select {
		case socket.queue <- event:
		default:
			socket.requestClose()
		}
	}
}

func (h *Hub) closeSessionSockets(userID, sessionID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, socket := range h.socketsByUserID[userID] {
		if socket.sessionID == sessionID {
			socket.requestClose()
		}
	}
}

func (h *Hub) closeAllSockets() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, sockets := range h.socketsByUserID {
		for _, socket := range sockets {
			socket.requestClose()
		}
	}
}
