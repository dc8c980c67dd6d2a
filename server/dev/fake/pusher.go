package fake

import (
	"context"
	"log/slog"

	"octavo/server/internal/notification"
)

// Pusher logs and records push notifications instead of sending them.
type Pusher struct {
	recorder[notification.Push]
	logger *slog.Logger
}

// NewPusher returns a Pusher that writes to logger.
func NewPusher(logger *slog.Logger) *Pusher {
	return &Pusher{logger: logger}
}

// SendPush implements notification.Pusher.
func (p *Pusher) SendPush(ctx context.Context, push notification.Push) error {
	if err := p.recordMessage(push); err != nil {
		return err
	}
	p.logger.InfoContext(ctx, "push", "deviceTokens", push.DeviceTokens, "title", push.Title, "body", push.Body)
	return nil
}

// ListPushes returns the accepted pushes, oldest first.
func (p *Pusher) ListPushes() []notification.Push {
	return p.listMessages()
}
