package model

import (
	"time"

	"github.com/google/uuid"

	"octavo/server/api"
)

// Block hides two users from each other. BlockedID is nil when no user has BlockedShortID.
type Block struct {
	BlockerID          uuid.UUID `gorm:"primaryKey"`
	BlockedShortID     string    `gorm:"primaryKey"`
	BlockedID          *uuid.UUID
	BlockedDisplayName *string
	CreatedAt          time.Time
}

// ReportStatusOpen is the status of a report that no moderator has resolved.
const ReportStatusOpen = "open"

// Report asks the moderators to review a user.
type Report struct {
	ID         uuid.UUID
	ReporterID *uuid.UUID
	TargetID   *uuid.UUID
	Reason     api.ReportReason
	Note       *string
	Status     string
	CreatedAt  time.Time
}
