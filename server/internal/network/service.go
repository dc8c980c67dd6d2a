// Package network manages contacts and lists the users and links in a user's network.
package network

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/clock"
	"octavo/server/internal/contact"
	"octavo/server/internal/model"
	"octavo/server/internal/shortid"
	"octavo/server/internal/visibility"
)

// Service implements the network operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// AddContact adds the user whom shortIDInput addresses. Repeating it changes nothing.
func (s *Service) AddContact(ctx context.Context, ownerID uuid.UUID, shortIDInput string, source api.ContactSource) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		contactID, err := visibility.FindUserID(tx, ownerID, shortIDInput)
		if err != nil {
			return err
		}
		if contactID == ownerID {
			return apperror.New(api.ErrorCodeOwnProfile, "shortId is the caller's own ID")
		}
		if err := visibility.LockVisibleUser(tx, ownerID, contactID); err != nil {
			return err
		}
		return contact.Add(tx, ownerID, contactID, source, s.clock.Now())
	})
}

// RemoveContact removes the contact whom shortIDInput addresses, if there is one.
func (s *Service) RemoveContact(ctx context.Context, ownerID uuid.UUID, shortIDInput string) error {
	shortID, err := shortid.Parse(shortIDInput)
	if err != nil {
		return err
	}
	err = s.db.WithContext(ctx).
		Where("owner_id = ? AND contact_id = (SELECT id FROM users WHERE short_id = ?)", ownerID, shortID).
		Delete(&model.Contact{}).Error
	if err != nil {
		return fmt.Errorf("delete contact of user %s: %w", ownerID, err)
	}
	return nil
}

// MarkAddedMeSeen resets the user's unseenAddedMeCount.
func (s *Service) MarkAddedMeSeen(ctx context.Context, userID uuid.UUID) error {
	err := s.db.WithContext(ctx).Model(&model.User{}).Where("id = ?", userID).Update("added_me_seen_at", s.clock.Now()).Error
	if err != nil {
		return fmt.Errorf("set added_me_seen_at of user %s: %w", userID, err)
	}
	return nil
}
