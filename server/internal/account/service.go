// Package account deletes accounts: at once for every other user, and physically after purgeDelay.
package account

import (
	"time"

	"gorm.io/gorm"

	"octavo/server/internal/clock"
	"octavo/server/internal/photo"
)

const (
	day = 24 * time.Hour
	// erasureDeadline is the time within which users are told that their data is erased.
	erasureDeadline = 30 * day
	// purgeDelay is shorter than erasureDeadline, so that the deadline holds through downtime.
	purgeDelay = 14 * day
	// onboardingTimeout is how long an account without a short ID is kept.
	onboardingTimeout = 30 * day
)

// Service implements the deletion operations and the purge.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	photos *photo.Store
}

// NewService returns a Service that removes the photos of purged users from photos.
func NewService(db *gorm.DB, timeSource clock.Clock, photos *photo.Store) *Service {
	return &Service{db: db, clock: timeSource, photos: photos}
}
