// Package notification queues events, push notifications and mail in the caller's transaction, and
// delivers them at least once.
package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/model"
	"octavo/server/internal/realtime"
)

const (
	channelEvent = "event"
	channelPush  = "push"
	channelMail  = "mail"

	// kindAccountDeleted is the only message kind that is not an api.EventType.
	kindAccountDeleted = "account.deleted"

	// ContactNotificationInterval is the minimum time between two contact.added notifications for
	// one pair of users.
	ContactNotificationInterval = 24 * time.Hour
)

// WeeklySummary holds the totals of one week.
type WeeklySummary struct {
	ViewCount int
	TapCount  int
}

// NotifyUser sends event to the recipient's sockets when tx commits, and queues its push.
func NotifyUser(tx *gorm.DB, actorID, recipientID uuid.UUID, event api.Event, now time.Time) error {
	if err := realtime.Publish(tx, recipientID, event); err != nil {
		return err
	}
	return insertMessages(tx, model.OutboxMessage{
		Channel:     channelPush,
		Kind:        string(event.Type),
		RecipientID: recipientID,
		ActorID:     &actorID,
		Payload:     model.OutboxPayload{Event: event},
		DueAt:       now,
	})
}

// NotifyContactAdded tells contactID that ownerID added them, unless it did so within
// ContactNotificationInterval.
func NotifyContactAdded(tx *gorm.DB, ownerID, contactID uuid.UUID, now time.Time) error {
	result := tx.Exec(`INSERT INTO contact_notifications AS previous (owner_id, contact_id, notified_at)
		VALUES (?, ?, ?)
		ON CONFLICT (owner_id, contact_id) DO UPDATE SET notified_at = excluded.notified_at
		WHERE previous.notified_at <= ?`,
		ownerID, contactID, now, now.Add(-ContactNotificationInterval))
	if result.Error != nil {
		return fmt.Errorf("record contact notification for user %s: %w", contactID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	return NotifyUser(tx, ownerID, contactID, api.Event{Type: api.EventTypeContactAdded}, now)
}

// QueueWeeklySummary queues the push and the mail of summary.
func QueueWeeklySummary(tx *gorm.DB, userID uuid.UUID, summary WeeklySummary, now time.Time) error {
	push := model.OutboxMessage{
		Channel:     channelPush,
		Kind:        string(api.EventTypeInsightsWeekly),
		RecipientID: userID,
		Payload: model.OutboxPayload{
			Event:     api.Event{Type: api.EventTypeInsightsWeekly},
			ViewCount: summary.ViewCount,
			TapCount:  summary.TapCount,
		},
		DueAt: now,
	}
	mail := push
	mail.Channel = channelMail
	return insertMessages(tx, push, mail)
}

// QueueDeletionMail queues the confirmation of an account deletion.
func QueueDeletionMail(tx *gorm.DB, userID uuid.UUID, eraseBy, now time.Time) error {
	return insertMessages(tx, model.OutboxMessage{
		Channel:     channelMail,
		Kind:        kindAccountDeleted,
		RecipientID: userID,
		Payload:     model.OutboxPayload{EraseBy: eraseBy},
		DueAt:       now,
	})
}

func insertMessages(tx *gorm.DB, messages ...model.OutboxMessage) error {
	if len(messages) == 0 {
		return nil
	}
	for index := range messages {
		// A version 7 UUID orders the messages that have the same due_at.
		messages[index].ID = uuid.Must(uuid.NewV7())
	}
	if err := tx.Create(messages).Error; err != nil {
		return fmt.Errorf("queue %d %s messages: %w", len(messages), messages[0].Kind, err)
	}
	return nil
}
