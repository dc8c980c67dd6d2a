// Package bookmark saves other users' public links.
package bookmark

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/clock"
	"octavo/server/internal/database"
	"octavo/server/internal/model"
	"octavo/server/internal/plan"
	"octavo/server/internal/visibility"
)

// Service implements the bookmark operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

type bookmarkRow struct {
	CreatedAt time.Time
	ID        uuid.UUID
	Link      *api.PublicLink  `gorm:"serializer:json"`
	Owner     *api.UserSummary `gorm:"serializer:json"`
}

var keyset = database.Keyset[bookmarkRow]{
	Columns:    []string{"bookmarks.created_at", "bookmarks.id"},
	Descending: true,
	GetValues:  func(row bookmarkRow) []any { return []any{row.CreatedAt, row.ID} },
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// ListBookmarks lists the owner's bookmarks, newest first.
func (s *Service) ListBookmarks(ctx context.Context, ownerID uuid.UUID, params api.ListBookmarksParams) (api.BookmarkPage, error) {
	rows, nextCursor, err := keyset.FindPage(selectBookmarks(s.db.WithContext(ctx), ownerID), params.Cursor, params.Limit)
	items := make([]api.Bookmark, len(rows))
	for index, row := range rows {
		items[index] = api.Bookmark(row)
	}
	return api.BookmarkPage{Items: items, NextCursor: nextCursor}, err
}

// CreateBookmark bookmarks another user's public link, or returns its existing bookmark.
func (s *Service) CreateBookmark(ctx context.Context, ownerID uuid.UUID, request api.BookmarkCreate) (api.Bookmark, error) {
	var row bookmarkRow
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		bookmarkID, err := s.findOrInsertBookmark(tx, ownerID, request)
		if err != nil {
			return err
		}
		return selectBookmarks(tx, ownerID).Where("bookmarks.id = ?", bookmarkID).Take(&row).Error
	})
	return api.Bookmark(row), err
}

// DeleteBookmark removes the owner's bookmark with bookmarkID, if there is one.
func (s *Service) DeleteBookmark(ctx context.Context, ownerID, bookmarkID uuid.UUID) error {
	err := s.db.WithContext(ctx).Where("id = ? AND owner_id = ?", bookmarkID, ownerID).Delete(&model.Bookmark{}).Error
	if err != nil {
		return fmt.Errorf("delete bookmark %s: %w", bookmarkID, err)
	}
	return nil
}

func (s *Service) findOrInsertBookmark(tx *gorm.DB, ownerID uuid.UUID, request api.BookmarkCreate) (uuid.UUID, error) {
	if _, err := plan.LockOwner(tx, ownerID); err != nil {
		return uuid.Nil, err
	}
	bookmark := model.Bookmark{
		ID: database.ResolveID(request.ID), OwnerID: ownerID, LinkID: &request.LinkID, CreatedAt: s.clock.Now(),
	}
	if isRepeated, err := database.IsRepeatedCreate(tx, "bookmarks", "owner_id", ownerID, request.ID); err != nil || isRepeated {
		return bookmark.ID, err
	}
	if err := lockBookmarkableLink(tx, ownerID, request.LinkID); err != nil {
		return uuid.Nil, err
	}
	var existingIDs []uuid.UUID
	err := tx.Table("bookmarks").Where("owner_id = ? AND link_id = ?", ownerID, request.LinkID).Pluck("id", &existingIDs).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("find bookmark of link %s: %w", request.LinkID, err)
	}
	if len(existingIDs) > 0 {
		return existingIDs[0], nil
	}
	return bookmark.ID, database.InsertWithID(tx, &bookmark)
}

// lockBookmarkableLink prevents the deletion of the link until tx ends.
func lockBookmarkableLink(tx *gorm.DB, viewerID, linkID uuid.UUID) error {
	var linkOwnerIDs []uuid.UUID
	err := tx.Table("links").Joins("JOIN users ON users.id = links.owner_id").
		Clauses(clause.Locking{Strength: "KEY SHARE", Table: clause.Table{Name: "links"}}).
		Where("links.id = ?", linkID).Scopes(visibility.Links("links", "users", viewerID)).
		Pluck("links.owner_id", &linkOwnerIDs).Error
	switch {
	case err != nil:
		return fmt.Errorf("lock link %s: %w", linkID, err)
	case len(linkOwnerIDs) == 0:
		return visibility.ErrLinkUnavailable
	case linkOwnerIDs[0] == viewerID:
		return apperror.New(api.ErrorCodeOwnProfile, "linkId is the caller's own link")
	}
	return nil
}

// selectBookmarks applies the visibility rule inside the outer join, so that a bookmark of an
// unavailable link stays as a row whose link and owner are null.
func selectBookmarks(db *gorm.DB, ownerID uuid.UUID) *gorm.DB {
	return db.Table("bookmarks").
		Select("bookmarks.id, bookmarks.created_at, available.link, available.owner").
		Joins(`LEFT JOIN LATERAL (
				SELECT ? AS link, ? AS owner FROM links JOIN users ON users.id = links.owner_id
				WHERE links.id = bookmarks.link_id AND ? LIMIT 1
			) AS available ON true`,
			visibility.SelectPublicLink("links", ownerID), visibility.SelectUserSummary("users"),
			visibility.IsLinkVisible("links", "users", ownerID)).
		Where("bookmarks.owner_id = ?", ownerID)
}
