package profile

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/internal/clock"
	"octavo/server/internal/database"
	"octavo/server/internal/model"
	"octavo/server/internal/shortid"
	"octavo/server/internal/visibility"
)

// buildProfileQuery returns the SQL of the most frequent request, so that it is built only once.
// $1 is the viewer's ID and $2 the short ID.
func buildProfileQuery(db *gorm.DB) string {
	viewer := gorm.Expr("$1")
	return db.Session(&gorm.Session{DryRun: true}).
		Select("id, time_zone, ? AS profile", visibility.SelectProfile("users", viewer, visibility.AllLinks)).
		Where("short_id = $2").Scopes(visibility.Users("users", viewer)).
		Find(&model.User{}).Statement.SQL.String()
}

// GetProfile returns the api.Profile that shortIDInput addresses, as viewerID may see it, and
// records the view unless the viewer is the owner. The result stays in PostgreSQL's encoding,
// because decoding and encoding it again took a sixth of the server's CPU time.
func (s *Service) GetProfile(ctx context.Context, viewerID uuid.UUID, shortIDInput string) (json.RawMessage, error) {
	shortID, err := shortid.Parse(shortIDInput)
	if err != nil {
		return nil, err
	}
	var owner struct {
		ID       uuid.UUID
		TimeZone string
		Profile  []byte
	}
	result := s.db.WithContext(ctx).Raw(s.profileQuery, viewerID, shortID).Find(&owner)
	if result.Error != nil {
		return nil, fmt.Errorf("read profile: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, visibility.ErrProfileUnavailable
	}
	if owner.ID != viewerID {
		err = s.recordView(ctx, viewerID, owner.ID, owner.TimeZone)
	}
	return owner.Profile, err
}

func (s *Service) recordView(ctx context.Context, viewerID, ownerID uuid.UUID, ownerTimeZone string) error {
	location, err := clock.LoadLocation(ownerTimeZone)
	if err != nil {
		return fmt.Errorf("load time zone of user %s: %w", ownerID, err)
	}
	now := s.clock.Now()
	return s.viewBatcher.Process(ctx, model.ProfileView{
		ProfileID: ownerID, ViewerID: &viewerID, ViewDate: clock.GetLocalDate(now, location), ViewedAt: now,
	})
}

// insertViews keeps one row per viewer and day, with the time of the latest view. The fixed order
// prevents a deadlock between the batches of two servers.
func (s *Service) insertViews(ctx context.Context, views []model.ProfileView) error {
	var profileIDs, viewerIDs []uuid.UUID
	var viewDates, viewTimes []time.Time
	for _, view := range views {
		profileIDs, viewerIDs = append(profileIDs, view.ProfileID), append(viewerIDs, *view.ViewerID)
		viewDates, viewTimes = append(viewDates, view.ViewDate), append(viewTimes, view.ViewedAt)
	}
	err := s.db.WithContext(ctx).Exec(`
		INSERT INTO profile_views (profile_id, viewer_id, view_date, viewed_at)
		SELECT profile_id, viewer_id, view_date, max(viewed_at)
		FROM unnest(?::uuid[], ?::uuid[], ?::date[], ?::timestamptz[]) AS views (profile_id, viewer_id, view_date, viewed_at)
		GROUP BY 1, 2, 3 ORDER BY 1, 2, 3
		ON CONFLICT (profile_id, viewer_id, view_date) DO UPDATE SET viewed_at = excluded.viewed_at`,
		database.NewArray(profileIDs), database.NewArray(viewerIDs), database.NewArray(viewDates), database.NewArray(viewTimes),
	).Error
	if err != nil {
		return fmt.Errorf("insert %d profile views: %w", len(views), err)
	}
	return nil
}
