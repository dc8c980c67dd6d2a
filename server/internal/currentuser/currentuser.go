// Package currentuser reads the api.User that several features return to that user.
package currentuser

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/model"
	"octavo/server/internal/photo"
	"octavo/server/internal/plan"
)

// Find returns the user with userID, with the plan that applies at now.
func Find(db *gorm.DB, userID uuid.UUID, now time.Time) (api.User, error) {
	var row struct {
		model.User
		api.NotificationPrefs
	}
	err := db.Table("users").
		Select(`id, short_id, email, display_name, bio, category, photo_file_name, discoverable, proposal_policy, theme,
			locale, time_zone, pro_until, created_at, prefs.connections, prefs.proposals, prefs.applications, prefs.weekly`).
		Joins("JOIN notification_prefs AS prefs ON prefs.user_id = users.id").
		Where("users.id = ?", userID).Take(&row).Error
	if err != nil {
		return api.User{}, fmt.Errorf("read user %s: %w", userID, err)
	}
	currentPlan := api.PlanFree
	if plan.IsPro(row.ProUntil, now) {
		currentPlan = api.PlanPro
	}
	return api.User{
		ID:                row.ID,
		ShortID:           row.ShortID,
		Email:             row.Email,
		DisplayName:       row.DisplayName,
		Bio:               row.Bio,
		Category:          row.Category,
		PhotoURL:          photo.BuildURL(row.PhotoFileName),
		Discoverable:      row.Discoverable,
		ProposalPolicy:    row.ProposalPolicy,
		Theme:             row.Theme,
		Locale:            row.Locale,
		TimeZone:          row.TimeZone,
		Plan:              currentPlan,
		ProUntil:          row.ProUntil,
		FreePlanLimits:    api.FreePlanLimits{LinkCount: plan.FreeLinkLimit, PlaceCount: plan.FreePlaceLimit},
		NotificationPrefs: row.NotificationPrefs,
		CreatedAt:         row.CreatedAt,
	}, nil
}
