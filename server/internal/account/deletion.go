package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/notification"
	"octavo/server/internal/plan"
	"octavo/server/internal/shortid"
)

// deletionStatements is repeated for moderators in docs/moderation.md. Deleting a session also
// removes its device token and closes its sockets.
var deletionStatements = []string{
	"UPDATE users SET deleted_at = @now WHERE id = @userID",
	"DELETE FROM sessions WHERE user_id = @userID",
	"UPDATE opportunities SET status = 'closed' WHERE poster_id = @userID",
	"UPDATE applications SET status = 'withdrawn' WHERE applicant_id = @userID",
	"UPDATE proposals SET status = 'withdrawn' WHERE sender_id = @userID AND status = 'pending'",
}

// DeleteAccount soft-deletes the user in one transaction and queues the confirmation mail.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID, confirmation api.DeletionConfirmation) (api.DeletionResult, error) {
	now := s.clock.Now()
	eraseBy := now.Add(erasureDeadline)
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock waits for the user's writes in progress, so the statements include their rows.
		user, err := plan.LockOwner(tx, userID)
		if err != nil {
			return err
		}
		if typedShortID, err := shortid.Parse(confirmation.ShortID); err != nil || typedShortID != *user.ShortID {
			return apperror.New(api.ErrorCodeShortIDMismatch, "shortId is not the caller's ID")
		}
		if err := executeStatements(tx, deletionStatements, map[string]any{"userID": userID, "now": now}); err != nil {
			return fmt.Errorf("delete user %s: %w", userID, err)
		}
		return notification.QueueDeletionMail(tx, userID, eraseBy, now)
	})
	return api.DeletionResult{EraseBy: eraseBy}, err
}

func executeStatements(tx *gorm.DB, statements []string, parameters map[string]any) error {
	for _, statement := range statements {
		if err := tx.Exec(statement, parameters).Error; err != nil {
			return err
		}
	}
	return nil
}
