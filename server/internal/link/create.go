package link

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/api"
	"octavo/server/internal/database"
	"octavo/server/internal/model"
	"octavo/server/internal/plan"
	"octavo/server/internal/text"
)

// CreateLink appends a link to its group. A repeated request returns the stored link.
func (s *Service) CreateLink(ctx context.Context, ownerID uuid.UUID, input api.LinkCreate) (api.Link, error) {
	input.ID = new(database.ResolveID(input.ID))
	if err := s.createLinks(ctx, ownerID, []api.LinkCreate{input}); err != nil {
		return api.Link{}, err
	}
	return findLink(s.db.WithContext(ctx), ownerID, *input.ID)
}

// CreateLinks appends all of the links to their groups, or none.
func (s *Service) CreateLinks(ctx context.Context, ownerID uuid.UUID, inputs []api.LinkCreate) (api.LinkLibrary, error) {
	if err := s.createLinks(ctx, ownerID, inputs); err != nil {
		return api.LinkLibrary{}, err
	}
	return s.GetLibrary(ctx, ownerID)
}

func (s *Service) createLinks(ctx context.Context, ownerID uuid.UUID, inputs []api.LinkCreate) error {
	now := s.clock.Now()
	links, err := buildLinks(ownerID, inputs, now)
	if err != nil {
		return err
	}
	return s.updateLibrary(ctx, ownerID, func(tx *gorm.DB, owner model.User) error {
		newLinks, err := omitStoredLinks(tx, ownerID, links)
		if err != nil || len(newLinks) == 0 {
			return err
		}
		if err := plan.LinkLimit.Check(tx, owner, len(newLinks), now); err != nil {
			return err
		}
		if err := assignPositions(tx, ownerID, newLinks); err != nil {
			return err
		}
		return insertLinks(tx, newLinks)
	})
}

func buildLinks(ownerID uuid.UUID, inputs []api.LinkCreate, now time.Time) ([]model.Link, error) {
	links := make([]model.Link, len(inputs))
	for index, input := range inputs {
		target, err := BuildTarget(input.Platform, input.Handle, input.URL)
		if err != nil {
			return nil, err
		}
		links[index] = model.Link{
			ID:        database.ResolveID(input.ID),
			OwnerID:   ownerID,
			GroupID:   input.GroupID,
			Platform:  input.Platform,
			Handle:    target.Handle,
			URL:       target.URL,
			Title:     normalizeTitle(input.Title),
			IsPublic:  input.IsPublic,
			CreatedAt: now,
		}
		if input.IsPublic {
			links[index].PublishedAt = &now
		}
	}
	return links, nil
}

// normalizeTitle returns title on one line, or nil when it is empty.
func normalizeTitle(title *string) *string {
	if title == nil || *title == "" {
		return nil
	}
	return new(text.CollapseWhitespace(*title))
}

// omitStoredLinks removes the links that an earlier attempt of the same request has stored.
func omitStoredLinks(tx *gorm.DB, ownerID uuid.UUID, links []model.Link) ([]model.Link, error) {
	linkIDs := make([]uuid.UUID, len(links))
	for index, link := range links {
		linkIDs[index] = link.ID
	}
	var storedIDs []uuid.UUID
	err := tx.Table("links").Where("owner_id = ? AND id = ANY(?)", ownerID, database.NewArray(linkIDs)).Pluck("id", &storedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find stored links of user %s: %w", ownerID, err)
	}
	return slices.DeleteFunc(links, func(link model.Link) bool { return slices.Contains(storedIDs, link.ID) }), nil
}

// assignPositions numbers links after the last link of their groups, which ownerID must own.
func assignPositions(tx *gorm.DB, ownerID uuid.UUID, links []model.Link) error {
	var groups []struct {
		ID           uuid.NullUUID
		NextPosition int
	}
	err := tx.Raw(`
		SELECT id, (SELECT coalesce(max(position) + 1, 0) FROM links WHERE group_id = link_groups.id) AS next_position
		FROM link_groups WHERE owner_id = ?
		UNION ALL
		SELECT NULL, coalesce(max(position) + 1, 0) FROM links WHERE owner_id = ? AND group_id IS NULL`,
		ownerID, ownerID).Find(&groups).Error
	if err != nil {
		return fmt.Errorf("read last link positions of user %s: %w", ownerID, err)
	}
	nextPositions := map[uuid.NullUUID]int{}
	for _, group := range groups {
		nextPositions[group.ID] = group.NextPosition
	}
	for index, link := range links {
		groupID := toNullUUID(link.GroupID)
		position, isOwnGroup := nextPositions[groupID]
		if !isOwnGroup {
			return errGroupNotFound
		}
		links[index].Position = position
		nextPositions[groupID]++
	}
	return nil
}

// insertLinks returns database.ErrIDConflict for an ID that is another user's or occurs twice.
func insertLinks(tx *gorm.DB, links []model.Link) error {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&links)
	if result.Error != nil {
		return fmt.Errorf("insert %d links: %w", len(links), result.Error)
	}
	if result.RowsAffected < int64(len(links)) {
		return database.ErrIDConflict
	}
	return nil
}
