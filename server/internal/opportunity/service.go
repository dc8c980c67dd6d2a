// Package opportunity holds crew and hiring requests, their applications and the poster's review.
//
// Applying, editing, closing and declining in bulk all lock the poster's user row, which orders
// them against each other, against a block and against account deletion.
package opportunity

import (
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/clock"
)

var (
	errOpportunityUnavailable = apperror.New(api.ErrorCodeOpportunityUnavailable, "the opportunity is unavailable")
	errApplicationNotFound    = apperror.New(api.ErrorCodeNotFound, "the application does not exist")
	errApplicationWithdrawn   = apperror.New(api.ErrorCodeApplicationWithdrawn, "the application has status withdrawn")
)

// Service implements the hiring operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service that uses db and clock.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}
