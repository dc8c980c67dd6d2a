// Package insight reports profile views and link taps in the local days of their owner.
package insight

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/clock"
	"octavo/server/internal/model"
	"octavo/server/internal/plan"
)

const (
	freeDayCount = 7
	topLinkCount = 5
)

var errProRequired = apperror.New(api.ErrorCodeProRequired, "the free plan allows only days=%d", freeDayCount)

// Service implements Insights, the weekly summary and event retention.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// GetInsights compares the last params.Days local days of ownerID, including today, with the same
// number of days before them.
func (s *Service) GetInsights(ctx context.Context, ownerID uuid.UUID, params api.GetInsightsParams) (api.Insights, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	var owner model.User
	if err := db.Select("time_zone, pro_until").Where("id = ?", ownerID).Take(&owner).Error; err != nil {
		return api.Insights{}, fmt.Errorf("read user %s: %w", ownerID, err)
	}
	dayCount := freeDayCount
	if params.Days != nil {
		dayCount = int(*params.Days)
	}
	isPro := plan.IsPro(owner.ProUntil, now)
	if dayCount != freeDayCount && !isPro {
		return api.Insights{}, errProRequired
	}
	location, err := clock.LoadLocation(owner.TimeZone)
	if err != nil {
		return api.Insights{}, fmt.Errorf("load time zone of user %s: %w", ownerID, err)
	}
	startDate := clock.GetLocalDate(now, location).AddDate(0, 0, 1-dayCount)

	dailyCounts, err := listDailyCounts(db, ownerID, startDate, dayCount)
	if err != nil {
		return api.Insights{}, err
	}
	insights := sumDailyCounts(dailyCounts)
	if !isPro {
		return insights, nil
	}
	topLinks, err := listTopLinks(db, ownerID, startDate)
	insights.TopLinks = &topLinks
	return insights, err
}

// listDailyCounts returns dayCount entries from startDate, with zeros for days without events.
func listDailyCounts(db *gorm.DB, ownerID uuid.UUID, startDate time.Time, dayCount int) ([]api.DailyCount, error) {
	previousStartDate := startDate.AddDate(0, 0, -dayCount)
	var rows []model.DailyCount
	err := db.Select("date, view_count, tap_count").Where("owner_id = ? AND date >= ?", ownerID, previousStartDate).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list daily counts of user %s: %w", ownerID, err)
	}
	days := make([]model.DailyCount, 2*dayCount)
	for _, row := range rows {
		// After the owner travels west, a row can be dated tomorrow. It counts as today until then.
		day := &days[min(int(row.Date.Sub(previousStartDate).Hours())/24, len(days)-1)]
		day.ViewCount += row.ViewCount
		day.TapCount += row.TapCount
	}

	dailyCounts := make([]api.DailyCount, dayCount)
	for index := range dailyCounts {
		previous, current := days[index], days[dayCount+index]
		dailyCounts[index] = api.DailyCount{
			Date:              types.Date{Time: startDate.AddDate(0, 0, index)},
			ViewCount:         current.ViewCount,
			TapCount:          current.TapCount,
			PreviousViewCount: previous.ViewCount,
			PreviousTapCount:  previous.TapCount,
		}
	}
	return dailyCounts, nil
}

func sumDailyCounts(dailyCounts []api.DailyCount) api.Insights {
	var views, taps api.InsightTotal
	for _, day := range dailyCounts {
		views.CurrentCount += day.ViewCount
		views.PreviousCount += day.PreviousViewCount
		taps.CurrentCount += day.TapCount
		taps.PreviousCount += day.PreviousTapCount
	}
	views.ChangePercent, taps.ChangePercent = computeChangePercent(views), computeChangePercent(taps)
	return api.Insights{Views: views, Taps: taps, DailyCounts: dailyCounts}
}

func computeChangePercent(total api.InsightTotal) *float64 {
	if total.PreviousCount == 0 {
		return nil
	}
	return new(float64(total.CurrentCount-total.PreviousCount) * 100 / float64(total.PreviousCount))
}

// listTopLinks subtracts the number of each link's first tap since startDate from its lifetime
// count, which costs one index lookup a link for any number of taps.
func listTopLinks(db *gorm.DB, ownerID uuid.UUID, startDate time.Time) ([]api.TopLink, error) {
	topLinks := []api.TopLink{}
	err := db.Table("links").
		Select("id, platform, url, title, links.tap_count - first_tap.tap_number + 1 AS tap_count").
		Joins(`CROSS JOIN LATERAL (
			SELECT tap_number FROM link_taps WHERE link_id = links.id AND tap_date >= ?
			ORDER BY tap_date, tap_number LIMIT 1
		) AS first_tap`, startDate).
		Where("links.owner_id = ?", ownerID).Order("tap_count DESC, created_at, id").Limit(topLinkCount).
		Find(&topLinks).Error
	if err != nil {
		return nil, fmt.Errorf("list top links of user %s: %w", ownerID, err)
	}
	return topLinks, nil
}
