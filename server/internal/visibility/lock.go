package visibility

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/internal/apperror"
	"octavo/server/internal/shortid"
)

// FindUserID returns the ID of the user whom shortIDInput addresses, which may be viewerID. It
// returns shortid.ErrMalformed or ErrProfileUnavailable otherwise.
func FindUserID(db *gorm.DB, viewerID uuid.UUID, shortIDInput string) (uuid.UUID, error) {
	shortID, err := shortid.Parse(shortIDInput)
	if err != nil {
		return uuid.Nil, err
	}
	return findVisibleUserID(db.Where("users.short_id = ?", shortID), viewerID)
}

// LockUsers locks both user rows until tx ends, in ID order so that two such transactions cannot
// deadlock. A block and every write that a block forbids take this lock. It returns
// apperror.ErrUnauthorized when the caller was deleted or suspended after authentication.
func LockUsers(tx *gorm.DB, callerID, otherUserID uuid.UUID) error {
	var activeIDs []uuid.UUID
	err := tx.Table("users").Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Where("id IN ?", []uuid.UUID{callerID, otherUserID}).Where(IsUserActive("users")).
		Order("id").Pluck("id", &activeIDs).Error
	if err != nil {
		return fmt.Errorf("lock users %s and %s: %w", callerID, otherUserID, err)
	}
	if !slices.Contains(activeIDs, callerID) {
		return apperror.ErrUnauthorized
	}
	return nil
}

// LockVisibleUser calls LockUsers, then returns ErrProfileUnavailable unless viewerID may see
// userID. The check is a second statement, so that it sees a block that committed during the wait.
func LockVisibleUser(tx *gorm.DB, viewerID, userID uuid.UUID) error {
	if err := LockUsers(tx, viewerID, userID); err != nil {
		return err
	}
	_, err := findVisibleUserID(tx.Where("users.id = ?", userID), viewerID)
	return err
}

func findVisibleUserID(query *gorm.DB, viewerID uuid.UUID) (uuid.UUID, error) {
	var userIDs []uuid.UUID
	if err := query.Table("users").Scopes(Users("users", viewerID)).Pluck("id", &userIDs).Error; err != nil {
		return uuid.Nil, fmt.Errorf("find user visible to %s: %w", viewerID, err)
	}
	if len(userIDs) == 0 {
		return uuid.Nil, ErrProfileUnavailable
	}
	return userIDs[0], nil
}
