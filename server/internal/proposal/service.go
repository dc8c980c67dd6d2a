// Package proposal holds the private collaboration offers between two users.
package proposal

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/clock"
	"octavo/server/internal/database"
	"octavo/server/internal/visibility"
)

// Service implements the proposal operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service that uses db and clock.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// proposalRow is a proposal from the side of its sender or recipient.
type proposalRow struct {
	ID          uuid.UUID
	Direction   api.ProposalDirection
	OtherUserID uuid.UUID
	OtherUser   api.UserSummary `gorm:"serializer:json"`
	Title       string
	Body        string
	Status      api.ProposalStatus
	CreatedAt   time.Time
}

var newestFirst = database.Keyset[proposalRow]{
	Columns:    []string{"proposals.created_at", "proposals.id"},
	Descending: true,
	GetValues:  func(row proposalRow) []any { return []any{row.CreatedAt, row.ID} },
}

// ListProposals returns the received or sent proposals of callerID, newest first.
func (s *Service) ListProposals(ctx context.Context, callerID uuid.UUID, params api.ListProposalsParams) (api.ProposalPage, error) {
	condition := "proposals.recipient_id = ?"
	if params.Direction != nil && *params.Direction == api.ProposalDirectionSent {
		condition = "proposals.sender_id = ?"
	}
	query := selectProposals(s.db.WithContext(ctx), callerID).Where(condition, callerID)
	rows, nextCursor, err := newestFirst.FindPage(query, params.Cursor, params.Limit)
	items := make([]api.Proposal, len(rows))
	for index, row := range rows {
		items[index] = buildProposal(row)
	}
	return api.ProposalPage{Items: items, NextCursor: nextCursor}, err
}

// GetProposal returns a proposal that callerID sent or received.
func (s *Service) GetProposal(ctx context.Context, callerID, proposalID uuid.UUID) (api.Proposal, error) {
	row, err := findProposal(s.db.WithContext(ctx), callerID, proposalID)
	return buildProposal(row), err
}

func findProposal(db *gorm.DB, callerID, proposalID uuid.UUID) (proposalRow, error) {
	var row proposalRow
	err := selectProposals(db, callerID).
		Where("proposals.id = ? AND ? IN (proposals.sender_id, proposals.recipient_id)", proposalID, callerID).
		Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.New(api.ErrorCodeNotFound, "the proposal does not exist")
	}
	if err != nil {
		return row, fmt.Errorf("read proposal %s: %w", proposalID, err)
	}
	return row, nil
}

// selectProposals omits the proposals whose other user is hidden. The caller adds the condition
// that callerID is the sender or recipient.
func selectProposals(db *gorm.DB, callerID uuid.UUID) *gorm.DB {
	return db.Table("proposals").
		Select(`proposals.id, proposals.title, proposals.body, proposals.status, proposals.created_at,
			CASE WHEN other_user.id = proposals.sender_id THEN 'received' ELSE 'sent' END AS direction,
			other_user.id AS other_user_id, ? AS other_user`, visibility.SelectUserSummary("other_user")).
		// LIMIT forces one index lookup per proposal, since the planner cannot estimate a join on CASE.
		Joins(`CROSS JOIN LATERAL (
			SELECT * FROM users
			WHERE users.id = CASE WHEN proposals.sender_id = ? THEN proposals.recipient_id ELSE proposals.sender_id END
			LIMIT 1
		) AS other_user`, callerID).
		Scopes(visibility.Users("other_user", callerID))
}

func buildProposal(row proposalRow) api.Proposal {
	return api.Proposal{
		ID:        row.ID,
		Direction: row.Direction,
		OtherUser: row.OtherUser,
		Title:     row.Title,
		Body:      row.Body,
		Status:    row.Status,
		CreatedAt: row.CreatedAt,
	}
}
