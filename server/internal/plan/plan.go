// Package plan decides who is Pro and enforces the limits of the free plan.
package plan

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/model"
	"octavo/server/internal/visibility"
)

// The record counts that the free plan allows.
const (
	FreeLinkLimit  = 10
	FreePlaceLimit = 5
)

// Limit is a maximum row count per owner on the free plan.
type Limit struct {
	table     string
	maxCount  int
	errorCode api.ErrorCode
}

// The limits of the free plan.
var (
	LinkLimit  = Limit{table: "links", maxCount: FreeLinkLimit, errorCode: api.ErrorCodeLinkLimitReached}
	PlaceLimit = Limit{table: "places", maxCount: FreePlaceLimit, errorCode: api.ErrorCodePlaceLimitReached}
)

// IsPro reports whether a subscription that ends at proUntil is active at now. It ignores
// users.plan, which a job updates later.
func IsPro(proUntil *time.Time, now time.Time) bool {
	return proUntil != nil && proUntil.After(now)
}

// LockOwner locks the user row until tx ends, which serializes that user's writes, and returns it.
// It returns apperror.ErrUnauthorized when the user was deleted or suspended after authentication.
func LockOwner(tx *gorm.DB, ownerID uuid.UUID) (model.User, error) {
	var owner model.User
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Where("id = ?", ownerID).Where(visibility.IsUserActive("users")).Take(&owner).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return owner, apperror.ErrUnauthorized
	}
	if err != nil {
		return owner, fmt.Errorf("lock user %s: %w", ownerID, err)
	}
	return owner, nil
}

// Check returns the limit's error when addedCount more rows would exceed it. owner must come from
// LockOwner in tx, so that concurrent requests cannot both pass.
func (l Limit) Check(tx *gorm.DB, owner model.User, addedCount int, now time.Time) error {
	if addedCount == 0 || IsPro(owner.ProUntil, now) {
		return nil
	}
	var rowCount int64
	if err := tx.Table(l.table).Where("owner_id = ?", owner.ID).Count(&rowCount).Error; err != nil {
		return fmt.Errorf("count %s of user %s: %w", l.table, owner.ID, err)
	}
	if int(rowCount)+addedCount > l.maxCount {
		return apperror.New(l.errorCode, "the free plan allows %d %s", l.maxCount, l.table)
	}
	return nil
}
