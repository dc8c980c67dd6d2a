package notification

import (
	"context"

	"octavo/server/api"
)

// Push is one localized notification for all devices of a user.
type Push struct {
	DeviceTokens []string
	Title        string
	Body         string
	// Data tells the app which screen to open.
	Data api.Event
}

// Pusher sends push notifications. The outbox retries a push for which it returns an error.
type Pusher interface {
	SendPush(ctx context.Context, push Push) error
}

// DisabledPusher discards every push. Production uses it, because no push vendor is connected.
type DisabledPusher struct{}

// SendPush implements Pusher.
func (DisabledPusher) SendPush(context.Context, Push) error {
	return nil
}

// Mail is one localized plain-text mail.
type Mail struct {
	To      string
	Subject string
	Body    string
}

// Mailer sends mail. The outbox retries a mail for which it returns an error.
type Mailer interface {
	SendMail(ctx context.Context, mail Mail) error
}
