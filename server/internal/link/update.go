package link

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/database"
	"octavo/server/internal/model"
)

// UpdateLink changes the fields that input has.
func (s *Service) UpdateLink(ctx context.Context, ownerID, linkID uuid.UUID, input api.LinkUpdate) (api.Link, error) {
	if err := s.updateLinks(ctx, ownerID, []uuid.UUID{linkID}, input); err != nil {
		return api.Link{}, err
	}
	return findLink(s.db.WithContext(ctx), ownerID, linkID)
}

// UpdateLinks changes the group or visibility of the listed links that ownerID owns.
func (s *Service) UpdateLinks(ctx context.Context, ownerID uuid.UUID, input api.LinkBatchUpdate) (api.LinkLibrary, error) {
	if err := s.updateLinks(ctx, ownerID, input.Ids, api.LinkUpdate{GroupID: input.GroupID, IsPublic: input.IsPublic}); err != nil {
		return api.LinkLibrary{}, err
	}
	return s.GetLibrary(ctx, ownerID)
}

// DeleteLinks deletes the listed links that ownerID owns.
func (s *Service) DeleteLinks(ctx context.Context, ownerID uuid.UUID, linkIDs ...uuid.UUID) error {
	return s.updateLibrary(ctx, ownerID, func(tx *gorm.DB, _ model.User) error {
		if err := tx.Where("id IN (?)", lockLinksByID(tx, ownerID, linkIDs)).Delete(&model.Link{}).Error; err != nil {
			return fmt.Errorf("delete links of user %s: %w", ownerID, err)
		}
		return nil
	})
}

func (s *Service) updateLinks(ctx context.Context, ownerID uuid.UUID, linkIDs []uuid.UUID, input api.LinkUpdate) error {
	assignments, err := s.buildAssignments(input)
	if err != nil {
		return err
	}
	return s.updateLibrary(ctx, ownerID, func(tx *gorm.DB, _ model.User) error {
		if input.GroupID.IsSpecified() {
			groupID, nullErr := input.GroupID.Get()
			if err := moveLinks(tx, ownerID, linkIDs, uuid.NullUUID{UUID: groupID, Valid: nullErr == nil}); err != nil {
				return err
			}
		}
		if len(assignments) == 0 {
			return nil
		}
		if err := tx.Table("links").Where("id IN (?)", lockLinksByID(tx, ownerID, linkIDs)).Updates(assignments).Error; err != nil {
			return fmt.Errorf("update links of user %s: %w", ownerID, err)
		}
		return nil
	})
}

// buildAssignments maps each column to its new value. A struct would make GORM skip false.
func (s *Service) buildAssignments(input api.LinkUpdate) (map[string]any, error) {
	assignments := map[string]any{}
	if input.Platform != nil {
		target, err := BuildTarget(*input.Platform, input.Handle, input.URL)
		if err != nil {
			return nil, err
		}
		assignments["platform"], assignments["handle"], assignments["url"] = *input.Platform, target.Handle, target.URL
	} else if input.Handle != nil || input.URL != nil {
		return nil, apperror.NewInvalidField("platform", "required_with=handle url")
	}
	if input.Title != nil {
		assignments["title"] = normalizeTitle(input.Title)
	}
	if input.Pinned != nil {
		assignments["pinned"] = *input.Pinned
	}
	if input.IsPublic != nil {
		assignments["is_public"] = *input.IsPublic
		if *input.IsPublic {
			assignments["published_at"] = gorm.Expr("coalesce(published_at, ?)", s.clock.Now())
		}
	}
	return assignments, nil
}

func lockLinksByID(tx *gorm.DB, ownerID uuid.UUID, linkIDs []uuid.UUID) *gorm.DB {
	return lockLinks(tx).Select("id").Where("owner_id = ? AND id = ANY(?)", ownerID, database.NewArray(linkIDs))
}
