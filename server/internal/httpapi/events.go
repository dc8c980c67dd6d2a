package httpapi

import (
	"context"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"octavo/server/internal/realtime"
)

// openEventSocket accepts any Origin, which Android sends, because no cookie authenticates the
// handshake.
func (h *handler) openEventSocket(c fiber.Ctx) error {
	caller := getCaller(c.Context())
	session := realtime.Session{
		ID:     caller.SessionID,
		UserID: caller.UserID,
		Verify: func(ctx context.Context) error {
			_, err := h.Auth.CheckSession(ctx, caller.SessionID)
			return err
		},
	}
	return websocket.New(func(connection *websocket.Conn) { h.Hub.ServeSocket(connection.Conn, session) })(c)
}
