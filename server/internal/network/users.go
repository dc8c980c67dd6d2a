package network

import (
	"context"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/database"
	"octavo/server/internal/text"
	"octavo/server/internal/visibility"
)

const (
	minSearchPrefixLength = 2
	viewedMePeriod        = 30 * 24 * time.Hour
)

type userRow struct {
	ID         uuid.UUID
	SearchName string
	Summary    api.UserSummary `gorm:"serializer:json"`
	IsContact  bool
	OccurredAt time.Time
}

var nameKeyset = database.Keyset[userRow]{
	Columns:   []string{"users.search_name", "users.short_id"},
	GetValues: func(row userRow) []any { return []any{row.SearchName, row.Summary.ShortID} },
}

// SearchUsers lists the other discoverable users whose name starts with params.Q, by name.
func (s *Service) SearchUsers(ctx context.Context, viewerID uuid.UUID, params api.SearchUsersParams) (api.NetworkUserPage, error) {
	prefix := text.Fold(params.Q)
	// Folding removes accents, so a q of valid length can become too short.
	if utf8.RuneCountInString(prefix) < minSearchPrefixLength {
		return api.NetworkUserPage{Items: []api.NetworkUser{}}, nil
	}
	// A range, unlike LIKE with a parameter, uses the index in a prepared statement's generic plan.
	query := s.selectUsers(ctx, viewerID, "NULL::timestamptz").
		Where("users.discoverable AND users.short_id IS NOT NULL AND users.id <> ?", viewerID).
		Where("users.search_name >= ? AND users.search_name < ?", prefix, prefix+string(unicode.MaxRune))
	return buildUserPage(nameKeyset.FindPage(query, params.Cursor, params.Limit))
}

// ListContacts lists the users whom ownerID added, newest first.
func (s *Service) ListContacts(ctx context.Context, ownerID uuid.UUID, params api.ListContactsParams) (api.NetworkUserPage, error) {
	query := s.selectUsers(ctx, ownerID, "contacts.created_at").
		Joins("JOIN contacts ON contacts.contact_id = users.id AND contacts.owner_id = ?", ownerID)
	if params.Q != nil {
		query = query.Where(hasContactName(text.Fold(*params.Q)))
	}
	return buildUserPage(newTimeKeyset("contacts.created_at", "contacts.contact_id").FindPage(query, params.Cursor, params.Limit))
}

// ListAddedMe lists the users who added userID, newest first.
func (s *Service) ListAddedMe(ctx context.Context, userID uuid.UUID, params api.ListAddedMeParams) (api.NetworkUserPage, error) {
	query := s.selectUsers(ctx, userID, "contacts.created_at").
		Joins("JOIN contacts ON contacts.owner_id = users.id AND contacts.contact_id = ?", userID)
	return buildUserPage(newTimeKeyset("contacts.created_at", "contacts.owner_id").FindPage(query, params.Cursor, params.Limit))
}

// ListViewedMe lists each recent viewer of the owner's profile with their latest view, newest first.
func (s *Service) ListViewedMe(ctx context.Context, ownerID uuid.UUID, params api.ListViewedMeParams) (api.NetworkUserPage, error) {
	// Unlike GROUP BY, the anti-join lets the index scan stop after one page.
	query := s.selectUsers(ctx, ownerID, "views.viewed_at").
		Joins("JOIN profile_views AS views ON views.viewer_id = users.id AND views.profile_id = ?", ownerID).
		Where("views.viewed_at > ?", s.clock.Now().Add(-viewedMePeriod)).
		Where(`NOT EXISTS (SELECT FROM profile_views AS later WHERE later.viewer_id = views.viewer_id
			AND later.profile_id = views.profile_id AND later.view_date > views.view_date)`)
	return buildUserPage(newTimeKeyset("views.viewed_at", "views.viewer_id").FindPage(query, params.Cursor, params.Limit))
}

func (s *Service) selectUsers(ctx context.Context, viewerID uuid.UUID, occurredAtColumn string) *gorm.DB {
	return s.db.WithContext(ctx).Table("users").
		Select("users.id, users.search_name, ? AS summary, ? AS is_contact, "+occurredAtColumn+" AS occurred_at",
			visibility.SelectUserSummary("users"), visibility.IsContact(viewerID, gorm.Expr("users.id"))).
		Scopes(visibility.Users("users", viewerID))
}

func newTimeKeyset(timeColumn, userIDColumn string) database.Keyset[userRow] {
	return database.Keyset[userRow]{
		Columns:    []string{timeColumn, userIDColumn},
		Descending: true,
		GetValues:  func(row userRow) []any { return []any{row.OccurredAt, row.ID} },
	}
}

func buildUserPage(rows []userRow, nextCursor *string, err error) (api.NetworkUserPage, error) {
	items := make([]api.NetworkUser, len(rows))
	for index, row := range rows {
		items[index] = api.NetworkUser{
			ShortID:     row.Summary.ShortID,
			DisplayName: row.Summary.DisplayName,
			Category:    row.Summary.Category,
			PhotoURL:    row.Summary.PhotoURL,
			IsContact:   row.IsContact,
		}
		if !row.OccurredAt.IsZero() {
			items[index].OccurredAt = &row.OccurredAt
		}
	}
	return api.NetworkUserPage{Items: items, NextCursor: nextCursor}, err
}
