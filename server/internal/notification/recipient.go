package notification

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/model"
	"octavo/server/internal/visibility"
)

// recipient is read at delivery, so that a toggle, block, sign-out or deletion also stops the
// messages that are already queued.
type recipient struct {
	ShortID, Email        *string
	DisplayName, TimeZone string
	Locale                api.Locale
	api.NotificationPrefs
	IsActive     bool
	DeviceTokens []string `gorm:"serializer:json"`
	// ActorName is nil when the message has no actor, or one whom the recipient may not see.
	ActorName *string
}

// sendMessage returns nil without sending when the recipient must not, or cannot, receive message.
func (d *Dispatcher) sendMessage(ctx context.Context, message model.OutboxMessage) error {
	recipient, err := findRecipient(d.db.WithContext(ctx), message)
	if err != nil || !recipient.acceptsMessage(message) || !recipient.hasAddress(message.Channel) {
		return err
	}
	title, body, err := renderMessage(message, recipient)
	if err != nil {
		return err
	}
	if message.Channel == channelMail {
		return d.mailer.SendMail(ctx, Mail{To: *recipient.Email, Subject: title, Body: body})
	}
	return d.pusher.SendPush(ctx, Push{
		DeviceTokens: recipient.DeviceTokens, Title: title, Body: body, Data: message.Payload.Event,
	})
}

func findRecipient(db *gorm.DB, message model.OutboxMessage) (recipient, error) {
	var row recipient
	err := db.Table("users").
		Select(`short_id, email, display_name, locale, time_zone,
			prefs.connections, prefs.proposals, prefs.applications, prefs.weekly,
			`+visibility.IsUserActive("users")+` AS is_active,
			(SELECT json_agg(token ORDER BY token) FROM device_tokens WHERE user_id = users.id) AS device_tokens,
			(SELECT display_name FROM users AS actor WHERE actor.id = ? AND ?) AS actor_name`,
			message.ActorID, visibility.IsUserVisible("actor", message.RecipientID)).
		Joins("JOIN notification_prefs AS prefs ON prefs.user_id = users.id").
		Where("users.id = ?", message.RecipientID).Take(&row).Error
	if err != nil {
		return row, fmt.Errorf("read recipient %s: %w", message.RecipientID, err)
	}
	return row, nil
}

func (r recipient) acceptsMessage(message model.OutboxMessage) bool {
	if message.Kind == kindAccountDeleted {
		return true
	}
	isActorHidden := message.ActorID != nil && r.ActorName == nil
	return r.IsActive && !isActorHidden && isEnabled(r.NotificationPrefs, message.Payload.Event.Type)
}

func (r recipient) hasAddress(channel string) bool {
	if channel == channelMail {
		return r.Email != nil
	}
	return len(r.DeviceTokens) > 0
}
