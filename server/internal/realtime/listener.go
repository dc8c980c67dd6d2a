package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const (
	connectTimeout = 5 * time.Second
	reconnectDelay = 500 * time.Millisecond
)

// StartHub returns a hub once it listens on its own connection to databaseURL. The connection is
// reestablished after an outage, until Close is called.
func StartHub(ctx context.Context, databaseURL string, logger *slog.Logger) (*Hub, error) {
	hub := newHub()
	startResult := make(chan error, 1)
	var startOnce sync.Once
	reportStart := func(err error) { startOnce.Do(func() { startResult <- err }) }

	listener := &pgxlisten.Listener{
		ReconnectDelay: reconnectDelay,
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			ctx, cancel := context.WithTimeout(ctx, connectTimeout)
			defer cancel()
			return pgx.Connect(ctx, databaseURL)
		},
		LogError: func(ctx context.Context, err error) {
			reportStart(err)
			if ctx.Err() == nil {
				logger.ErrorContext(ctx, "realtime listener failed", "error", err)
			}
		},
	}
	listener.Handle(channelName, notificationHandler{hub: hub, onListen: func() { reportStart(nil) }})
	// With Connect and a handler set, Listen returns only the context's error.
	hub.goroutines.Go(func() { _ = listener.Listen(hub.lifetime) })

	stop := context.AfterFunc(ctx, func() { reportStart(ctx.Err()) })
	defer stop()
	if err := <-startResult; err != nil {
		hub.Close()
		return nil, fmt.Errorf("start realtime listener: %w", err)
	}
	return hub, nil
}

type notificationHandler struct {
	hub      *Hub
	onListen func()
}

// HandleBacklog runs after each connect. Notifications sent while disconnected are lost, so it
// closes every socket, which makes the clients authenticate again and refetch.
func (h notificationHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.hub.closeAllSockets()
	h.onListen()
	return nil
}

// HandleNotification forwards an event, or closes the sockets of a deleted session.
func (h notificationHandler) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var payload notificationPayload
	if err := json.Unmarshal([]byte(notification.Payload), &payload); err != nil {
		return fmt.Errorf("decode payload: %w", err)
	}
	if payload.Event != nil {
		h.hub.queueEvent(payload.UserID, payload.Event)
	} else {
		h.hub.closeSessionSockets(payload.UserID, payload.DeletedSessionID)
	}
	return nil
}
