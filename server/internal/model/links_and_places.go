package model

import (
	"time"

	"github.com/google/uuid"
)

// LinkGroup is a named section of a link library.
type LinkGroup struct {
	ID       uuid.UUID
	OwnerID  uuid.UUID
	Name     string
	Position int
}

// Link is one entry of a link library.
type Link struct {
	ID          uuid.UUID
	OwnerID     uuid.UUID
	GroupID     *uuid.UUID
	Platform    string
	Handle      *string
	URL         string
	Title       *string
	IsPublic    bool
	Pinned      bool
	Position    int
	TapCount    int
	CreatedAt   time.Time
	PublishedAt *time.Time
}

// Place is a saved gazetteer entry, which only its owner sees.
type Place struct {
	ID              uuid.UUID
	OwnerID         uuid.UUID
	ProviderPlaceID string
	Name            string
	Address         string
	Lat             float64
	Lng             float64
	CreatedAt       time.Time
}
