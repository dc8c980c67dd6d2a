package proposal

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/realtime"
)

// allowedStatuses lists what each side can change a pending proposal to.
var allowedStatuses = map[api.ProposalDirection][]api.ProposalStatus{
	api.ProposalDirectionReceived: {api.ProposalStatusAccepted, api.ProposalStatusDeclined},
	api.ProposalDirectionSent:     {api.ProposalStatusWithdrawn},
}

// UpdateProposal accepts, declines or withdraws a pending proposal. Repeating the current status
// succeeds, so that a retry after a lost response does not fail.
func (s *Service) UpdateProposal(ctx context.Context, callerID, proposalID uuid.UUID, update api.ProposalUpdate) (api.Proposal, error) {
	var row proposalRow
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		lock := clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: "proposals"}}
		row, err = findProposal(tx.Clauses(lock), callerID, proposalID)
		if err != nil || row.Status == update.Status {
			return err
		}
		if !slices.Contains(allowedStatuses[row.Direction], update.Status) {
			return apperror.New(api.ErrorCodeForbidden, "status %s is not allowed for a %s proposal", update.Status, row.Direction)
		}
		if row.Status != api.ProposalStatusPending {
			return apperror.New(api.ErrorCodeProposalNotPending, "the proposal has status %s", row.Status)
		}

		row.Status = update.Status
		if err := tx.Table("proposals").Where("id = ?", proposalID).Update("status", row.Status).Error; err != nil {
			return fmt.Errorf("update proposal %s: %w", proposalID, err)
		}
		return realtime.Publish(tx, row.OtherUserID, api.Event{Type: api.EventTypeProposalUpdated, ProposalID: &proposalID})
	})
	return buildProposal(row), err
}
