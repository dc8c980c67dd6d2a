package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"octavo/server/api"
	"octavo/server/internal/visibility"
)

// GetDeletionPreview counts what a deletion removes. Each count matches the user's own lists, so
// it omits hidden users.
func (s *Service) GetDeletionPreview(ctx context.Context, userID uuid.UUID) (api.DeletionPreview, error) {
	var preview api.DeletionPreview
	err := s.db.WithContext(ctx).Raw(`SELECT
		(SELECT count(*) FROM links WHERE owner_id = @userID) AS link_count,
		(SELECT count(*) FROM places WHERE owner_id = @userID) AS place_count,
		(SELECT count(*) FROM bookmarks WHERE owner_id = @userID) AS bookmark_count,
		(SELECT count(*) FROM applications WHERE applicant_id = @userID) AS application_count,
		(SELECT count(*) FROM opportunities WHERE poster_id = @userID AND status = 'open') AS open_opportunity_count,
		(SELECT count(*) FROM contacts
			JOIN users ON users.id = contacts.contact_id
			WHERE contacts.owner_id = @userID AND @isUserVisible) AS contact_count,
		(SELECT count(*) FROM applications
			JOIN opportunities ON opportunities.id = applications.opportunity_id
			JOIN users ON users.id = applications.applicant_id
			WHERE opportunities.poster_id = @userID AND opportunities.status = 'open'
				AND applications.status <> 'withdrawn' AND @isUserVisible) AS applicant_count,
		(SELECT count(*) FROM proposals
			JOIN users ON users.id IN (proposals.sender_id, proposals.recipient_id) AND users.id <> @userID
			WHERE @userID IN (proposals.sender_id, proposals.recipient_id) AND @isUserVisible) AS proposal_count`,
		map[string]any{"userID": userID, "isUserVisible": visibility.IsUserVisible("users", userID)}).Find(&preview).Error
	if err != nil {
		return preview, fmt.Errorf("count records of user %s: %w", userID, err)
	}
	preview.EraseBy = s.clock.Now().Add(erasureDeadline)
	return preview, nil
}
