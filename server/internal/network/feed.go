package network

import (
	"context"
	"time"

	"github.com/google/uuid"

	"octavo/server/api"
	"octavo/server/internal/database"
	"octavo/server/internal/visibility"
)

type feedRow struct {
	Link        api.PublicLink  `gorm:"serializer:json"`
	Owner       api.UserSummary `gorm:"serializer:json"`
	PublishedAt time.Time
}

var feedKeyset = database.Keyset[feedRow]{
	Columns:    []string{"links.published_at", "links.id"},
	Descending: true,
	GetValues:  func(row feedRow) []any { return []any{row.PublishedAt, row.Link.ID} },
}

// ListFeed lists the public links of the viewer's contacts, most recently published first.
func (s *Service) ListFeed(ctx context.Context, viewerID uuid.UUID, params api.ListFeedParams) (api.FeedPage, error) {
	query := s.db.WithContext(ctx).Table("contacts").
		Select("? AS link, ? AS owner, links.published_at",
			visibility.SelectPublicLink("links", viewerID), visibility.SelectUserSummary("users")).
		Joins("JOIN users ON users.id = contacts.contact_id").
		Joins("JOIN links ON links.owner_id = users.id").
		Where("contacts.owner_id = ?", viewerID).
		Scopes(visibility.Links("links", "users", viewerID))
	rows, nextCursor, err := feedKeyset.FindPage(query, params.Cursor, params.Limit)

	items := make([]api.FeedItem, len(rows))
	for index, row := range rows {
		items[index] = api.FeedItem(row)
	}
	return api.FeedPage{Items: items, NextCursor: nextCursor}, err
}
