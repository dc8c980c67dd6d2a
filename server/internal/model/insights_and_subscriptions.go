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

// LinkTap is one tap on a link of OwnerID.
type LinkTap struct {
	OwnerID  uuid.UUID
	LinkID   *uuid.UUID
	ViewerID *uuid.UUID
	TappedAt time.Time
}

// StoreTransaction binds a store subscription to one user.
type StoreTransaction struct {
	ID        string
	UserID    uuid.UUID
	ExpiresAt time.Time
}
