package model

import (
	"time"

	"github.com/google/uuid"
)

// ProfileView is one viewer's view of a profile on one local day of its owner.
type ProfileView struct {
	ProfileID uuid.UUID
	ViewerID  *uuid.UUID
	ViewDate  time.Time
	ViewedAt  time.Time
}

// LinkTap is one tap on a link of OwnerID. TapNumber is the link's TapCount after this tap.
type LinkTap struct {
	LinkID    uuid.UUID
	OwnerID   uuid.UUID
	ViewerID  *uuid.UUID
	TapNumber int
	TapDate   time.Time
	TappedAt  time.Time
}

// DailyCount holds the totals of one local day of OwnerID. Triggers write it.
type DailyCount struct {
	OwnerID   uuid.UUID
	Date      time.Time
	ViewCount int
	TapCount  int
}

// StoreTransaction binds a store subscription to one user.
type StoreTransaction struct {
	ID        string
	UserID    uuid.UUID
	ExpiresAt time.Time
}
