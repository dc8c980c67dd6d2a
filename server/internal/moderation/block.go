package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/api"
	"octavo/server/internal/database"
	"octavo/server/internal/model"
	"octavo/server/internal/shortid"
)

var newestBlocksFirst = database.Keyset[api.Block]{
	Columns:    []string{"created_at", "blocked_short_id"},
	Descending: true,
	GetValues:  func(block api.Block) []any { return []any{block.CreatedAt, block.ShortID} },
}

// BlockUser stores a block and removes the contacts in both directions. Adding a contact locks the
// same two users, so none survives a concurrent block. A repeated block keeps its name and time.
func (s *Service) BlockUser(ctx context.Context, blockerID uuid.UUID, shortIDInput string) error {
	shortID, err := shortid.Parse(shortIDInput)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		blocked, err := lockTarget(tx, blockerID, shortID)
		if err != nil || (blocked.ID != nil && *blocked.ID == blockerID) {
			return err
		}
		err = tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.Block{
			BlockerID:          blockerID,
			BlockedShortID:     shortID,
			BlockedID:          blocked.ID,
			BlockedDisplayName: blocked.VisibleName,
			CreatedAt:          s.clock.Now(),
		}).Error
		if err != nil {
			return fmt.Errorf("insert block of user %s: %w", blockerID, err)
		}
		err = tx.Where("(owner_id, contact_id) IN ((?, ?), (?, ?))", blockerID, blocked.ID, blocked.ID, blockerID).
			Delete(&model.Contact{}).Error
		if err != nil {
			return fmt.Errorf("delete blocked contacts of user %s: %w", blockerID, err)
		}
		return nil
	})
}

// UnblockUser removes the caller's block, if any. It restores no contact.
func (s *Service) UnblockUser(ctx context.Context, blockerID uuid.UUID, shortIDInput string) error {
	shortID, err := shortid.Parse(shortIDInput)
	if err != nil {
		return err
	}
	err = s.db.WithContext(ctx).Where("blocker_id = ? AND blocked_short_id = ?", blockerID, shortID).
		Delete(&model.Block{}).Error
	if err != nil {
		return fmt.Errorf("delete block of user %s: %w", blockerID, err)
	}
	return nil
}

// ListBlocks returns the blocks of blockerID, newest first.
func (s *Service) ListBlocks(ctx context.Context, blockerID uuid.UUID, params api.ListBlocksParams) (api.BlockPage, error) {
	query := s.db.WithContext(ctx).Table("blocks").
		Select("blocked_short_id AS short_id, blocked_display_name AS display_name, created_at").
		Where("blocker_id = ?", blockerID)
	blocks, nextCursor, err := newestBlocksFirst.FindPage(query, params.Cursor, params.Limit)
	return api.BlockPage{Items: blocks, NextCursor: nextCursor}, err
}
