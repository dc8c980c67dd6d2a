// Package profile reads and edits a user's profile, photo and settings, and serves public profiles.
package profile

import (
	"context"
	"fmt"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/clock"
	"octavo/server/internal/currentuser"
	"octavo/server/internal/database"
	"octavo/server/internal/model"
	"octavo/server/internal/photo"
	"octavo/server/internal/plan"
	"octavo/server/internal/shortid"
	"octavo/server/internal/text"
)

const maxShortIDAttempts = 10

// Service implements the profile operations.
type Service struct {
	db           *gorm.DB
	clock        clock.Clock
	photos       *photo.Store
	profileQuery string
	viewBatcher  *database.Batcher[model.ProfileView]
}

// NewService returns a Service that keeps photo files in photos.
func NewService(db *gorm.DB, timeSource clock.Clock, photos *photo.Store) *Service {
	service := &Service{db: db, clock: timeSource, photos: photos, profileQuery: buildProfileQuery(db)}
	service.viewBatcher = database.NewBatcher(service.insertViews)
	return service
}

// GetCurrentUser returns the caller's own user.
func (s *Service) GetCurrentUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	return currentuser.Find(s.db.WithContext(ctx), userID, s.clock.Now())
}

// UpdateProfile replaces the profile. The first call assigns the short ID.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, request api.ProfileUpdate) (api.User, error) {
	displayName := text.CollapseWhitespace(request.DisplayName)
	if !strings.ContainsFunc(displayName, isVisibleCharacter) {
		return api.User{}, apperror.NewInvalidField("displayName", "min=1")
	}
	changes := map[string]any{
		"display_name": displayName,
		"search_name":  text.Fold(displayName),
		"category":     request.Category,
		"bio":          "",
	}
	setIfPresent(changes, "bio", request.Bio)

	return s.updateUser(ctx, userID, changes, func(tx *gorm.DB, user model.User) (err error) {
		if user.ShortID == nil {
			changes["short_id"], err = IssueShortID(tx, shortid.Generate)
		}
		return err
	})
}

// IssueShortID reserves the first result of generateID that has never been issued.
func IssueShortID(tx *gorm.DB, generateID func() string) (string, error) {
	for range maxShortIDAttempts {
		issued := model.IssuedShortID{ShortID: generateID()}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&issued)
		if result.Error != nil {
			return "", fmt.Errorf("issue short ID: %w", result.Error)
		}
		if result.RowsAffected == 1 {
			return issued.ShortID, nil
		}
	}
	return "", fmt.Errorf("issue short ID: %d consecutive collisions", maxShortIDAttempts)
}

// updateUser locks the user, calls beforeUpdate with the stored row, and writes changes by column
// name, all in one transaction.
func (s *Service) updateUser(
	ctx context.Context, userID uuid.UUID, changes map[string]any, beforeUpdate func(tx *gorm.DB, user model.User) error,
) (api.User, error) {
	var updated api.User
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := plan.LockOwner(tx, userID)
		if err != nil {
			return err
		}
		if err := beforeUpdate(tx, user); err != nil {
			return err
		}
		if err := tx.Model(&model.User{}).Where("id = ?", userID).Updates(changes).Error; err != nil {
			return fmt.Errorf("update user %s: %w", userID, err)
		}
		updated, err = currentuser.Find(tx, userID, s.clock.Now())
		return err
	})
	return updated, err
}

func setIfPresent[Value any](changes map[string]any, column string, value *Value) {
	if value != nil {
		changes[column] = *value
	}
}

func isVisibleCharacter(character rune) bool {
	return !unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Cf, unicode.Mark,
		unicode.Other_Default_Ignorable_Code_Point)
}
