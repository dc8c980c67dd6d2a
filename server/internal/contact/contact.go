// Package contact adds a contact, which both the network and an application can do.
package contact

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/api"
	"octavo/server/internal/model"
	"octavo/server/internal/notification"
)

// Add stores the contact and notifies contactID. An existing contact is left unchanged. Call
// visibility.LockVisibleUser in tx first, so that a concurrent block cannot miss the new row.
func Add(tx *gorm.DB, ownerID, contactID uuid.UUID, source api.ContactSource, now time.Time) error {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).
		Create(&model.Contact{OwnerID: ownerID, ContactID: contactID, Source: source, CreatedAt: now})
	if result.Error != nil {
		return fmt.Errorf("add contact %s for user %s: %w", contactID, ownerID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	return notification.NotifyContactAdded(tx, ownerID, contactID, now)
}
