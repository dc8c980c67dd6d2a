// Package realtime delivers events to the WebSockets of every server through PostgreSQL
// LISTEN/NOTIFY.
package realtime

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
)

// channelName is also used by the notify_session_deletion trigger.
const channelName = "realtime"

// notificationPayload has Event when Publish sent it, and DeletedSessionID when the trigger did.
type notificationPayload struct {
	UserID           uuid.UUID  `json:"userId"`
	Event            *api.Event `json:"event"`
	DeletedSessionID uuid.UUID  `json:"deletedSessionId,omitzero"`
}

// Publish sends event to every socket of the user when tx commits. A rollback discards it.
func Publish(tx *gorm.DB, userID uuid.UUID, event api.Event) error {
	payload, err := json.Marshal(notificationPayload{UserID: userID, Event: &event})
	if err != nil {
		return fmt.Errorf("encode %s event: %w", event.Type, err)
	}
	if err := tx.Exec("SELECT pg_notify(?, ?)", channelName, string(payload)).Error; err != nil {
		return fmt.Errorf("publish %s event to user %s: %w", event.Type, userID, err)
	}
	return nil
}
