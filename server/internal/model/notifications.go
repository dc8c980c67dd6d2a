package model

import (
	"time"

	"github.com/google/uuid"
)

// NotificationPrefs holds the notification toggles of one user.
type NotificationPrefs struct {
	UserID             uuid.UUID `gorm:"primaryKey"`
	Connections        bool
	Proposals          bool
	Applications       bool
	Weekly             bool
	WeeklySummaryAfter *time.Time
}

// DeviceToken is the push token of one session.
type DeviceToken struct {
	Token     string `gorm:"primaryKey"`
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// OutboxMessage is an event, push or mail that awaits delivery. Payload is JSON.
type OutboxMessage struct {
	ID           uuid.UUID
	Channel      string
	Kind         string
	RecipientID  uuid.UUID
	ActorID      *uuid.UUID
	RecordID     *uuid.UUID
	Payload      []byte
	AttemptCount int
	DueAt        time.Time
}

// ContactNotification records when ContactID was last notified of being added by OwnerID.
type ContactNotification struct {
	OwnerID    uuid.UUID `gorm:"primaryKey"`
	ContactID  uuid.UUID `gorm:"primaryKey"`
	NotifiedAt time.Time
}
