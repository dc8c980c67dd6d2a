package profile

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/clock"
	"octavo/server/internal/model"
	"octavo/server/internal/notification"
)

// UpdateSettings changes the settings that request contains.
func (s *Service) UpdateSettings(ctx context.Context, userID uuid.UUID, request api.SettingsUpdate) (api.User, error) {
	if request.TimeZone != nil {
		if _, err := clock.LoadLocation(*request.TimeZone); err != nil {
			return api.User{}, apperror.NewInvalidField("timeZone", "timezone")
		}
	}
	changes := map[string]any{}
	setIfPresent(changes, "discoverable", request.Discoverable)
	setIfPresent(changes, "proposal_policy", request.ProposalPolicy)
	setIfPresent(changes, "theme", request.Theme)
	setIfPresent(changes, "locale", request.Locale)
	setIfPresent(changes, "time_zone", request.TimeZone)

	return s.updateUser(ctx, userID, changes, func(tx *gorm.DB, _ model.User) error {
		if request.NotificationPrefs == nil {
			return nil
		}
		return notification.UpdatePrefs(tx, userID, *request.NotificationPrefs, s.clock.Now())
	})
}
