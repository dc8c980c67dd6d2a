package database

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/api"
	"octavo/server/internal/apperror"
)

// ErrIDConflict reports a client-generated ID that another user's record has.
var ErrIDConflict = apperror.New(api.ErrorCodeIDConflict, "id belongs to another record")

// ResolveID returns clientID, or a new ID when the request has none.
func ResolveID(clientID *uuid.UUID) uuid.UUID {
	// GORM treats the nil UUID as an unset primary key and would omit it from conditions.
	if clientID == nil || *clientID == uuid.Nil {
		return uuid.New()
	}
	return *clientID
}

// IsRepeatedCreate reports whether table has a row with clientID whose ownerColumn is ownerID. It
// returns ErrIDConflict for another user's row. Call it after locking the owner and before checking
// any limit.
func IsRepeatedCreate(tx *gorm.DB, table, ownerColumn string, ownerID uuid.UUID, clientID *uuid.UUID) (bool, error) {
	if clientID == nil {
		return false, nil
	}
	var ownerIDs []uuid.NullUUID
	if err := tx.Table(table).Where("id = ?", *clientID).Pluck(ownerColumn, &ownerIDs).Error; err != nil {
		return false, fmt.Errorf("find %s row %s: %w", table, clientID, err)
	}
	if len(ownerIDs) == 0 {
		return false, nil
	}
	if ownerIDs[0].UUID != ownerID {
		return false, ErrIDConflict
	}
	return true, nil
}

// InsertWithID inserts row, a pointer to a model. It returns ErrIDConflict when a concurrent
// request of another user has taken the ID since IsRepeatedCreate.
func InsertWithID(tx *gorm.DB, row any) error {
	result := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(row)
	if result.Error != nil {
		return fmt.Errorf("insert %T: %w", row, result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrIDConflict
	}
	return nil
}
