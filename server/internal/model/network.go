package model

import (
	"time"

	"github.com/google/uuid"

	"octavo/server/api"
)

// Contact records that OwnerID added ContactID.
type Contact struct {
	OwnerID   uuid.UUID `gorm:"primaryKey"`
	ContactID uuid.UUID `gorm:"primaryKey"`
	Source    api.ContactSource
	CreatedAt time.Time
}

// PendingRename records that contacts.contact_search_name may hold an earlier name of UserID.
type PendingRename struct {
	ID     int64
	UserID uuid.UUID
}

// Bookmark saves another user's link. LinkID is nil after that link is deleted.
type Bookmark struct {
	ID        uuid.UUID
	OwnerID   uuid.UUID
	LinkID    *uuid.UUID
	CreatedAt time.Time
}
