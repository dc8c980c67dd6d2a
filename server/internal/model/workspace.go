package model

import (
	"time"

	"github.com/google/uuid"

	"octavo/server/api"
)

// Proposal is a private collaboration offer.
type Proposal struct {
	ID          uuid.UUID
	SenderID    uuid.UUID
	RecipientID uuid.UUID
	Title       string
	Body        string
	Status      api.ProposalStatus
	CreatedAt   time.Time
}

// Opportunity is a crew or hiring request.
type Opportunity struct {
	ID          uuid.UUID
	PosterID    uuid.UUID
	Kind        api.OpportunityKind
	Title       string
	Description string
	SearchText  string
	Category    api.Category
	Status      api.OpportunityStatus
	CreatedAt   time.Time
}

// Application responds to an opportunity. OpportunityID is nil after the poster is purged.
type Application struct {
	ID             uuid.UUID
	SequenceNumber int64 `gorm:"->"`
	OpportunityID  *uuid.UUID
	ApplicantID    uuid.UUID
	Message        string
	SearchText     string
	Status         api.ApplicationStatus
	ReviewNote     string
	ViewedAt       *time.Time
	CreatedAt      time.Time
}
