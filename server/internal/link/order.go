package link

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/database"
	"octavo/server/internal/model"
)

// orderEntry is a link's group. Its index among the entries of that group is its position.
type orderEntry struct {
	ID      uuid.UUID
	GroupID uuid.NullUUID
}

// storedOrder holds an owner's links by position. A caller removes the links that it repositions.
type storedOrder struct {
	linkIDs         []uuid.UUID
	groupIDByLinkID map[uuid.UUID]uuid.NullUUID
}

// removeLink reports false for a link that is not the owner's or was already removed.
func (o storedOrder) removeLink(linkID uuid.UUID) bool {
	_, exists := o.groupIDByLinkID[linkID]
	delete(o.groupIDByLinkID, linkID)
	return exists
}

func (o storedOrder) listRemainingEntries() []orderEntry {
	var entries []orderEntry
	for _, linkID := range o.linkIDs {
		if groupID, exists := o.groupIDByLinkID[linkID]; exists {
			entries = append(entries, orderEntry{ID: linkID, GroupID: groupID})
		}
	}
	return entries
}

// ReorderLinks puts the listed groups and links first, in the given order, and keeps the others
// after them. IDs that ownerID does not own are ignored.
func (s *Service) ReorderLinks(ctx context.Context, ownerID uuid.UUID, input api.LinkOrder) (api.LinkLibrary, error) {
	err := s.updateLibrary(ctx, ownerID, func(tx *gorm.DB, _ model.User) error {
		if input.GroupIds != nil {
			if err := reorderGroups(tx, ownerID, *input.GroupIds); err != nil {
				return err
			}
		}
		if input.Links == nil {
			return nil
		}
		return reorderLinks(tx, ownerID, *input.Links)
	})
	if err != nil {
		return api.LinkLibrary{}, err
	}
	return s.GetLibrary(ctx, ownerID)
}

func reorderLinks(tx *gorm.DB, ownerID uuid.UUID, requestedEntries []api.LinkOrderEntry) error {
	isOwnGroup, err := findGroupIDSet(tx, ownerID)
	if err != nil {
		return err
	}
	order, err := lockOrder(tx, ownerID)
	if err != nil {
		return err
	}
	var listedEntries []orderEntry
	for _, requested := range requestedEntries {
		if !order.removeLink(requested.ID) {
			continue
		}
		entry := orderEntry{ID: requested.ID}
		if requested.GroupID != nil && isOwnGroup[*requested.GroupID] {
			entry.GroupID = toNullUUID(requested.GroupID)
		}
		listedEntries = append(listedEntries, entry)
	}
	return saveOrder(tx, append(listedEntries, order.listRemainingEntries()...))
}

// moveLinks appends the links to groupID in the order of linkIDs. A link that is already in that
// group keeps its position.
func moveLinks(tx *gorm.DB, ownerID uuid.UUID, linkIDs []uuid.UUID, groupID uuid.NullUUID) error {
	if groupID.Valid {
		if _, err := findGroup(tx, ownerID, groupID.UUID); err != nil {
			return err
		}
	}
	order, err := lockOrder(tx, ownerID)
	if err != nil {
		return err
	}
	var movedEntries []orderEntry
	for _, linkID := range linkIDs {
		if order.groupIDByLinkID[linkID] != groupID && order.removeLink(linkID) {
			movedEntries = append(movedEntries, orderEntry{ID: linkID, GroupID: groupID})
		}
	}
	if len(movedEntries) == 0 {
		return nil
	}
	return saveOrder(tx, append(order.listRemainingEntries(), movedEntries...))
}

// lockOrder locks every link of ownerID and returns their order.
func lockOrder(tx *gorm.DB, ownerID uuid.UUID) (storedOrder, error) {
	var links []model.Link
	if err := lockLinks(tx).Select("id, group_id, position").Where("owner_id = ?", ownerID).Find(&links).Error; err != nil {
		return storedOrder{}, fmt.Errorf("lock links of user %s: %w", ownerID, err)
	}
	slices.SortStableFunc(links, func(first, second model.Link) int { return cmp.Compare(first.Position, second.Position) })

	order := storedOrder{groupIDByLinkID: make(map[uuid.UUID]uuid.NullUUID, len(links))}
	for _, link := range links {
		order.linkIDs = append(order.linkIDs, link.ID)
		order.groupIDByLinkID[link.ID] = toNullUUID(link.GroupID)
	}
	return order, nil
}

// saveOrder numbers the entries of each group from 0, and writes only the links that change.
func saveOrder(tx *gorm.DB, entries []orderEntry) error {
	linkIDs, groupIDs := make([]uuid.UUID, len(entries)), make([]uuid.NullUUID, len(entries))
	for index, entry := range entries {
		linkIDs[index], groupIDs[index] = entry.ID, entry.GroupID
	}
	err := tx.Exec(`
		UPDATE links SET group_id = entries.group_id, position = entries.position
		FROM (
			SELECT id, group_id, row_number() OVER (PARTITION BY group_id ORDER BY ordinality) - 1 AS position
			FROM unnest(?::uuid[], ?::uuid[]) WITH ORDINALITY AS entries (id, group_id)
		) AS entries
		WHERE links.id = entries.id
			AND (links.group_id, links.position) IS DISTINCT FROM (entries.group_id, entries.position)`,
		database.NewArray(linkIDs), database.NewArray(groupIDs)).Error
	if err != nil {
		return fmt.Errorf("save order of %d links: %w", len(entries), err)
	}
	return nil
}

func toNullUUID(id *uuid.UUID) uuid.NullUUID {
	if id == nil {
		return uuid.NullUUID{}
	}
	return uuid.NullUUID{UUID: *id, Valid: true}
}
