package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/model"
)

// UpdatePrefs changes the toggles that update sets. Turning weekly on makes the first summary due
// on the next Monday after now.
func UpdatePrefs(tx *gorm.DB, userID uuid.UUID, update api.NotificationPrefsUpdate, now time.Time) error {
	err := tx.Model(&model.NotificationPrefs{}).Where("user_id = ?", userID).Updates(map[string]any{
		"connections":  gorm.Expr("COALESCE(?, connections)", update.Connections),
		"proposals":    gorm.Expr("COALESCE(?, proposals)", update.Proposals),
		"applications": gorm.Expr("COALESCE(?, applications)", update.Applications),
		"weekly":       gorm.Expr("COALESCE(?, weekly)", update.Weekly),
		"weekly_summary_after": gorm.Expr(
			"CASE WHEN ? AND NOT weekly THEN ? ELSE weekly_summary_after END", update.Weekly, now),
	}).Error
	if err != nil {
		return fmt.Errorf("update notification prefs of user %s: %w", userID, err)
	}
	return nil
}

func isEnabled(prefs api.NotificationPrefs, eventType api.EventType) bool {
	switch eventType {
	case api.EventTypeContactAdded:
		return prefs.Connections
	case api.EventTypeProposalNew:
		return prefs.Proposals
	case api.EventTypeApplicationNew, api.EventTypeApplicationUpdated:
		return prefs.Applications
	case api.EventTypeInsightsWeekly:
		return prefs.Weekly
	default:
		return false
	}
}
