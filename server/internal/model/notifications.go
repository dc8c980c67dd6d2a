package model

import (
	"time"

	"github.com/google/uuid"

	"octavo/server/api"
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

// OutboxMessage is an event, push or mail that awaits delivery.
type OutboxMessage struct {
	ID           uuid.UUID
	Channel      string
	Kind         string
	RecipientID  uuid.UUID
	ActorID      *uuid.UUID
	RecordID     *uuid.UUID
	Payload      OutboxPayload `gorm:"serializer:json"`
	AttemptCount int
	DueAt        time.Time
}

// OutboxPayload holds the values that the Kind of a message needs. It holds no names or user text.
type OutboxPayload struct {
	Event api.Event `json:"event,omitzero"`
	// AnnouncedStatus is the application status before the decision that awaits announcement.
	AnnouncedStatus api.ApplicationStatus `json:"announcedStatus,omitzero"`
	ViewCount       int                   `json:"viewCount,omitzero"`
	TapCount        int                   `json:"tapCount,omitzero"`
	EraseBy         time.Time             `json:"eraseBy,omitzero"`
}

// ContactNotification records when ContactID was last notified of being added by OwnerID.
type ContactNotification struct {
	OwnerID    uuid.UUID `gorm:"primaryKey"`
	ContactID  uuid.UUID `gorm:"primaryKey"`
	NotifiedAt time.Time
}
