package link

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/internal/clock"
	"octavo/server/internal/database"
	"octavo/server/internal/visibility"
)

type tapRequest struct {
	linkID, viewerID uuid.UUID
	// isLinkAvailable is the result, which writeTaps sets.
	isLinkAvailable bool
}

// linkOwner is the owner of the link that the request at RequestIndex may open.
type linkOwner struct {
	RequestIndex int
	IsViewer     bool
	TimeZone     string
}

// RecordTap counts a tap by viewerID, unless viewerID owns the link. It returns after the commit.
func (s *Service) RecordTap(ctx context.Context, viewerID, linkID uuid.UUID) error {
	request := &tapRequest{linkID: linkID, viewerID: viewerID}
	if err := s.tapBatcher.Process(ctx, request); err != nil {
		return fmt.Errorf("record tap on link %s: %w", linkID, err)
	}
	if !request.isLinkAvailable {
		return visibility.ErrLinkUnavailable
	}
	return nil
}

// writeTaps reads before it writes, because local dates are computed in Go: PostgreSQL may not
// know the owner's time zone name.
func (s *Service) writeTaps(ctx context.Context, requests []*tapRequest) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	owners, err := findLinkOwners(db, requests)
	if err != nil {
		return err
	}
	var linkIDs, viewerIDs []uuid.UUID
	var tapDates []time.Time
	for _, owner := range owners {
		request := requests[owner.RequestIndex]
		request.isLinkAvailable = true
		if owner.IsViewer {
			continue
		}
		location, err := clock.LoadLocation(owner.TimeZone)
		if err != nil {
			return err
		}
		linkIDs, viewerIDs = append(linkIDs, request.linkID), append(viewerIDs, request.viewerID)
		tapDates = append(tapDates, clock.GetLocalDate(now, location))
	}
	if len(linkIDs) == 0 {
		return nil
	}
	return insertTaps(db, linkIDs, viewerIDs, tapDates, now)
}

// findLinkOwners omits each request whose link is unavailable to its viewer.
func findLinkOwners(db *gorm.DB, requests []*tapRequest) ([]linkOwner, error) {
	linkIDs, viewerIDs := make([]uuid.UUID, len(requests)), make([]uuid.UUID, len(requests))
	for index, request := range requests {
		linkIDs[index], viewerIDs[index] = request.linkID, request.viewerID
	}
	var owners []linkOwner
	err := db.Raw(`
		SELECT taps.ordinality - 1 AS request_index, users.id = taps.viewer_id AS is_viewer, users.time_zone
		FROM unnest(?::uuid[], ?::uuid[]) WITH ORDINALITY AS taps (link_id, viewer_id)
		JOIN links ON links.id = taps.link_id
		JOIN users ON users.id = links.owner_id
		WHERE (users.id = taps.viewer_id OR ?)`,
		database.NewArray(linkIDs), database.NewArray(viewerIDs),
		visibility.IsLinkVisible("links", "users", gorm.Expr("taps.viewer_id"))).Find(&owners).Error
	return owners, err
}

// insertTaps increments links.tap_count and inserts the link_taps rows in one statement. The three
// slices share their indexes.
func insertTaps(db *gorm.DB, linkIDs, viewerIDs []uuid.UUID, tapDates []time.Time, now time.Time) error {
	return db.Exec(`
		WITH taps AS (
			SELECT * FROM unnest(?::uuid[], ?::uuid[], ?::date[]) AS taps (link_id, viewer_id, tap_date)
		), tapped_links AS (
			UPDATE links SET tap_count = tap_count + (SELECT count(*) FROM taps WHERE taps.link_id = links.id)
			WHERE id IN (?)
			RETURNING id, owner_id, tap_count
		)
		INSERT INTO link_taps (link_id, owner_id, viewer_id, tap_number, tap_date, tapped_at)
		SELECT link_id, owner_id, viewer_id, tap_count + 1 - row_number() OVER (PARTITION BY link_id), tap_date, ?
		FROM taps JOIN tapped_links ON tapped_links.id = taps.link_id`,
		database.NewArray(linkIDs), database.NewArray(viewerIDs), database.NewArray(tapDates),
		lockLinks(db).Select("id").Where("id IN (SELECT link_id FROM taps)"), now).Error
}
