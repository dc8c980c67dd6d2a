// Package model maps the tables of the migrations to structs. No struct has a default tag or a
// gorm.DeletedAt field, so GORM neither replaces a zero value nor adds a hidden condition.
package model

import (
	"time"

	"github.com/google/uuid"

	"octavo/server/api"
)

// IssuedShortID reserves a short ID permanently.
type IssuedShortID struct {
	ShortID string `gorm:"primaryKey"`
}

// User is an account. ShortID is nil until onboarding is complete.
type User struct {
	ID             uuid.UUID
	AuthSubject    string
	Email          *string
	ShortID        *string
	DisplayName    string
	SearchName     string
	Bio            string
	Category       api.Category
	PhotoFileName  *string
	Discoverable   bool
	ProposalPolicy api.ProposalPolicy
	Theme          api.Theme
	Locale         api.Locale
	TimeZone       string
	Plan           api.Plan
	ProUntil       *time.Time
	AddedMeSeenAt  *time.Time
	CreatedAt      time.Time
	SuspendedAt    *time.Time
	DeletedAt      *time.Time
}

// NewUser returns a user with the default settings, who has not completed onboarding.
func NewUser(authSubject string, createdAt time.Time) User {
	return User{
		ID:             uuid.New(),
		AuthSubject:    authSubject,
		Category:       api.CategoryOther,
		ProposalPolicy: api.ProposalPolicyContacts,
		Theme:          api.ThemeSystem,
		Locale:         api.LocaleEn,
		TimeZone:       "UTC",
		Plan:           api.PlanFree,
		CreatedAt:      createdAt,
	}
}

// Session is one signed-in device. Deleting the row revokes its tokens.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}
