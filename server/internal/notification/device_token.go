package notification

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/internal/apperror"
	"octavo/server/internal/model"
)

// Service stores the device token of each session.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that uses db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// RegisterDeviceToken replaces the session's token. A token that another session has moves to this
// one, so a device receives the pushes of one account only.
func (s *Service) RegisterDeviceToken(ctx context.Context, sessionID uuid.UUID, token string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock serializes the session's registrations and excludes a concurrent sign-out.
		var session model.Session
		err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", sessionID).Take(&session).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return apperror.ErrUnauthorized
		}
		if err != nil {
			return fmt.Errorf("lock session %s: %w", sessionID, err)
		}
		if err := deleteDeviceToken(tx, sessionID); err != nil {
			return err
		}
		deviceToken := model.DeviceToken{Token: token, UserID: session.UserID, SessionID: sessionID}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&deviceToken).Error; err != nil {
			return fmt.Errorf("store device token of session %s: %w", sessionID, err)
		}
		return nil
	})
}

// DeleteDeviceToken removes the session's token, if any.
func (s *Service) DeleteDeviceToken(ctx context.Context, sessionID uuid.UUID) error {
	return deleteDeviceToken(s.db.WithContext(ctx), sessionID)
}

func deleteDeviceToken(db *gorm.DB, sessionID uuid.UUID) error {
	if err := db.Where("session_id = ?", sessionID).Delete(&model.DeviceToken{}).Error; err != nil {
		return fmt.Errorf("delete device token of session %s: %w", sessionID, err)
	}
	return nil
}
