package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"octavo/server/api"
	"octavo/server/internal/visibility"
)

// GetDeletionPreview counts what a deletion removes. Each count matches the user's own lists, so
// it omits hidden users. Applicants are counted per opportunity, because PostgreSQL would plan a join
// for a single application.
func (s *Service) GetDeletionPreview(ctx context.Context, userID uuid.UUID) (api.DeletionPreview, error) {
	var preview api.DeletionPreview
	err := s.db.WithContext(ctx).Raw(`SELECT
		(SELECT count(*) FROM links WHERE owner_id = @userID) AS link_count,
		(SELECT count(*) FROM places WHERE owner_id = @userID) AS place_count,
		(SELECT count(*) FROM bookmarks WHERE owner_id = @userID) AS bookmark_count,
		(SELECT count(*) FROM applications WHERE applicant_id = @userID) AS application_count,
		(SELECT count(*) FROM opportunities WHERE poster_id = @userID AND status = 'open') AS open_opportunity_count,
		(SELECT count(*) FROM contacts WHERE owner_id = @userID AND @isContactVisible) AS contact_count,
		(SELECT coalesce(sum((
			SELECT count(*) FROM applications
			WHERE opportunity_id = opportunities.id AND applications.status <> 'withdrawn' AND @isApplicantVisible
		)), 0) FROM opportunities WHERE poster_id = @userID AND status = 'open') AS applicant_count,
		(SELECT count(*) FROM proposals WHERE sender_id = @userID AND @isRecipientVisible)
			+ (SELECT count(*) FROM proposals WHERE recipient_id = @userID AND @isSenderVisible) AS proposal_count`,
		map[string]any{
			"userID":             userID,
			"isContactVisible":   visibility.IsUserIDVisible("contacts.contact_id", userID),
			"isApplicantVisible": visibility.IsUserIDVisible("applications.applicant_id", userID),
			"isRecipientVisible": visibility.IsUserIDVisible("proposals.recipient_id", userID),
			"isSenderVisible":    visibility.IsUserIDVisible("proposals.sender_id", userID),
		}).Find(&preview).Error
	if err != nil {
		return preview, fmt.Errorf("count records of user %s: %w", userID, err)
	}
	preview.EraseBy = s.clock.Now().Add(erasureDeadline)
	return preview, nil
}
