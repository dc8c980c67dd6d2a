package proposal

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/database"
	"octavo/server/internal/model"
	"octavo/server/internal/notification"
	"octavo/server/internal/text"
	"octavo/server/internal/visibility"
)

const (
	limitWindow = 24 * time.Hour
	// maxPendingCount limits the proposals from limitWindow that are still pending.
	maxPendingCount = 5
	// maxSentCount limits all proposals from limitWindow, so that withdrawing cannot reset the limit
	// indefinitely.
	maxSentCount = 20
)

// CreateProposal sends a proposal and notifies its recipient. It locks both users, so the policy
// and the limits hold under concurrent requests.
func (s *Service) CreateProposal(ctx context.Context, senderID uuid.UUID, input api.ProposalCreate) (api.Proposal, error) {
	var row proposalRow
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		recipientID, err := visibility.FindUserID(tx, senderID, input.RecipientShortID)
		if err != nil {
			return err
		}
		if recipientID == senderID {
			return apperror.New(api.ErrorCodeOwnProfile, "recipientShortId is the caller's own ID")
		}
		proposal := model.Proposal{
			ID:          database.ResolveID(input.ID),
			SenderID:    senderID,
			RecipientID: recipientID,
			Title:       text.CollapseWhitespace(input.Title),
			Body:        input.Body,
			Status:      api.ProposalStatusPending,
			CreatedAt:   s.clock.Now(),
		}
		if err := sendProposal(tx, proposal, input.ID); err != nil {
			return err
		}
		row, err = findProposal(tx, senderID, proposal.ID)
		return err
	})
	return buildProposal(row), err
}

func sendProposal(tx *gorm.DB, proposal model.Proposal, clientID *uuid.UUID) error {
	if err := visibility.LockVisibleUser(tx, proposal.SenderID, proposal.RecipientID); err != nil {
		return err
	}
	isRepeated, err := database.IsRepeatedCreate(tx, "proposals", "sender_id", proposal.SenderID, clientID)
	if err != nil || isRepeated {
		return err
	}
	if err := checkCanSend(tx, proposal); err != nil {
		return err
	}
	if err := database.InsertWithID(tx, &proposal); err != nil {
		return err
	}
	event := api.Event{Type: api.EventTypeProposalNew, ProposalID: &proposal.ID}
	return notification.NotifyUser(tx, proposal.SenderID, proposal.RecipientID, event, proposal.CreatedAt)
}

// checkCanSend also counts proposals to hidden users. Otherwise a sender could exceed the limits by
// blocking the recipients temporarily.
func checkCanSend(tx *gorm.DB, proposal model.Proposal) error {
	var state struct {
		IsAllowed    bool
		PendingCount int
		SentCount    int
	}
	err := tx.Table("proposals").
		Select(`(SELECT ? FROM users AS recipient WHERE recipient.id = ?) AS is_allowed,
			count(*) FILTER (WHERE status = 'pending') AS pending_count, count(*) AS sent_count`,
			visibility.CanSendProposal("recipient", proposal.SenderID), proposal.RecipientID).
		Where("sender_id = ? AND created_at > ?", proposal.SenderID, proposal.CreatedAt.Add(-limitWindow)).
		Take(&state).Error
	switch {
	case err != nil:
		return fmt.Errorf("check proposal policy and limits of user %s: %w", proposal.SenderID, err)
	case !state.IsAllowed:
		return apperror.New(api.ErrorCodeProposalNotAllowed, "This creator isn't accepting proposals from you")
	case state.SentCount >= maxSentCount:
		return apperror.New(api.ErrorCodeProposalDailyLimitReached, "the caller sent %d proposals in 24 hours", maxSentCount)
	case state.PendingCount >= maxPendingCount:
		return apperror.New(api.ErrorCodeProposalPendingLimitReached,
			"the caller has %d pending proposals from the last 24 hours", maxPendingCount)
	default:
		return nil
	}
}
