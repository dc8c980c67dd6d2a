package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/internal/model"
)

// purgeStatements first erases the text by or about the user from rows that outlive the user. The
// foreign keys then delete or anonymize every other row.
var purgeStatements = []string{
	"UPDATE blocks SET blocked_display_name = NULL WHERE blocked_id = @userID",
	"UPDATE reports SET note = NULL WHERE @userID IN (reporter_id, target_id)",
	`UPDATE applications SET review_note = '', viewed_at = NULL
		WHERE opportunity_id IN (SELECT id FROM opportunities WHERE poster_id = @userID)`,
	"DELETE FROM users WHERE id = @userID",
}

// PurgeAccounts erases the accounts deleted at least purgeDelay ago, and those that did not finish
// onboarding within onboardingTimeout. Each account has its own transaction, so a failure does not
// stop the others, and the next call resumes an interrupted one.
func (s *Service) PurgeAccounts(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	var userIDs []uuid.UUID
	err := queryDueUsers(db, now).Order("deleted_at").Pluck("id", &userIDs).Error
	if err != nil {
		return fmt.Errorf("list users due for purge: %w", err)
	}
	for _, userID := range userIDs {
		if ctx.Err() != nil {
			return errors.Join(err, ctx.Err())
		}
		purgeErr := db.Transaction(func(tx *gorm.DB) error { return s.purgeAccount(tx, userID, now) })
		if purgeErr != nil {
			err = errors.Join(err, fmt.Errorf("purge user %s: %w", userID, purgeErr))
		}
	}
	return err
}

func (s *Service) purgeAccount(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	// No row matches when another server purged the user, or the user has just finished onboarding.
	result := queryDueUsers(tx, now).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where("id = ?", userID).Find(&model.User{})
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	// The files are removed first, because only the row makes the next call retry them.
	if err := s.photos.RemoveAllOfOwner(userID); err != nil {
		return err
	}
	return executeStatements(tx, purgeStatements, map[string]any{"userID": userID})
}

func queryDueUsers(db *gorm.DB, now time.Time) *gorm.DB {
	return db.Model(&model.User{}).Where("(deleted_at <= ? OR (short_id IS NULL AND created_at <= ?))",
		now.Add(-purgeDelay), now.Add(-onboardingTimeout))
}
