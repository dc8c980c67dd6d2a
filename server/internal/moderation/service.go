// Package moderation stores blocks and reports. Both succeed for any well-formed short ID, so they
// work against a user who blocked first, and do not reveal which IDs exist.
package moderation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/internal/clock"
	"octavo/server/internal/visibility"
)

// referenceLock prevents the purge of a user until the transaction has inserted its reference.
var referenceLock = clause.Locking{Strength: "KEY SHARE"}

// Service implements the block and report operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service that uses db and clock.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// target is the user whom a block or report addresses.
type target struct {
	// ID is nil when no user has the short ID.
	ID *uuid.UUID
	// VisibleName is nil when the caller may not see the user.
	VisibleName *string
}

// lockTarget locks the caller and the user with shortID, whether or not that user is visible.
func lockTarget(tx *gorm.DB, callerID uuid.UUID, shortID string) (target, error) {
	var unlocked struct{ ID uuid.UUID }
	if err := tx.Table("users").Select("id").Where("short_id = ?", shortID).Find(&unlocked).Error; err != nil {
		return target{}, fmt.Errorf("find moderation target: %w", err)
	}
	if err := visibility.LockUsers(tx, callerID, unlocked.ID); err != nil {
		return target{}, err
	}

	var locked target
	err := tx.Table("users").Clauses(referenceLock).
		Select("id, CASE WHEN ? THEN display_name END AS visible_name", visibility.IsUserVisible("users", callerID)).
		Where("id = ?", unlocked.ID).Find(&locked).Error
	if err != nil {
		return target{}, fmt.Errorf("read moderation target %s: %w", unlocked.ID, err)
	}
	return locked, nil
}
