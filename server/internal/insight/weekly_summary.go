package insight

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/internal/clock"
	"octavo/server/internal/database"
	"octavo/server/internal/notification"
	"octavo/server/internal/visibility"
)

const (
	summaryHour      = 9
	summaryBatchSize = 100
	// summaryCooldown exceeds the 26 hours between any two time zones, so a user who travels west
	// does not receive the same Monday's summary twice.
	summaryCooldown = 48 * time.Hour
)

// QueueWeeklySummaries queues the totals of the last Monday to Sunday for each subscriber whose
// local Monday 09:00 has passed since their previous summary. Missed weeks are not sent separately.
func (s *Service) QueueWeeklySummaries(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	var timeZones []struct {
		Name                 string
		EarliestSummaryAfter time.Time
	}
	err := selectSubscribers(db).Select("time_zone AS name, min(weekly_summary_after) AS earliest_summary_after").
		Group("time_zone").Find(&timeZones).Error
	if err != nil {
		return fmt.Errorf("list time zones of weekly summary subscribers: %w", err)
	}
	for _, timeZone := range timeZones {
		if zoneErr := queueTimeZone(db, timeZone.Name, timeZone.EarliestSummaryAfter, now); zoneErr != nil {
			err = errors.Join(err, fmt.Errorf("queue weekly summaries in %s: %w", timeZone.Name, zoneErr))
		}
	}
	return err
}

func queueTimeZone(db *gorm.DB, timeZone string, earliestSummaryAfter, now time.Time) error {
	location, err := clock.LoadLocation(timeZone)
	if err != nil {
		return err
	}
	dueAt := findLastMondayMorning(now.In(location))
	if !earliestSummaryAfter.Before(dueAt) {
		return nil
	}
	return database.ProcessInBatches(summaryBatchSize, func() (queuedCount int64, err error) {
		err = db.Transaction(func(tx *gorm.DB) error {
			queuedCount, err = queueBatch(tx, dueAt, now)
			return err
		})
		return queuedCount, err
	})
}

// queueBatch handles subscribers in the location of dueAt. It marks each in the transaction that
// queues the summary, so concurrent or repeated runs queue it once.
func queueBatch(tx *gorm.DB, dueAt, now time.Time) (int64, error) {
	dueUserIDs := selectSubscribers(tx).Select("user_id").
		Where("time_zone = ? AND weekly_summary_after < ?", dueAt.Location().String(), dueAt).Limit(summaryBatchSize).
		Clauses(clause.Locking{Strength: "UPDATE", Table: clause.Table{Name: "notification_prefs"}, Options: "SKIP LOCKED"})
	monday := clock.GetLocalDate(dueAt, dueAt.Location())

	var summaries []struct {
		UserID uuid.UUID
		notification.WeeklySummary
	}
	err := tx.Raw(`
		WITH marked AS (
			UPDATE notification_prefs SET weekly_summary_after = ? WHERE user_id = ANY(ARRAY(?)) RETURNING user_id
		)
		SELECT user_id, coalesce(sum(view_count), 0) AS view_count, coalesce(sum(tap_count), 0) AS tap_count
		FROM marked LEFT JOIN daily_counts ON owner_id = user_id AND date >= ? AND date < ?
		GROUP BY user_id`,
		dueAt.Add(summaryCooldown), dueUserIDs, monday.AddDate(0, 0, -7), monday).Find(&summaries).Error
	if err != nil {
		return 0, err
	}
	for _, summary := range summaries {
		if err := notification.QueueWeeklySummary(tx, summary.UserID, summary.WeeklySummary, now); err != nil {
			return 0, err
		}
	}
	return int64(len(summaries)), nil
}

func selectSubscribers(db *gorm.DB) *gorm.DB {
	return db.Table("notification_prefs").Joins("JOIN users ON users.id = notification_prefs.user_id").
		Where("notification_prefs.weekly AND users.short_id IS NOT NULL").Where(visibility.IsUserActive("users"))
}

// findLastMondayMorning returns the latest Monday 09:00, in the location of now, that is not after now.
func findLastMondayMorning(now time.Time) time.Time {
	daysSinceMonday := int(now.Weekday()-time.Monday+7) % 7
	if daysSinceMonday == 0 && now.Hour() < summaryHour {
		daysSinceMonday = 7
	}
	return time.Date(now.Year(), now.Month(), now.Day()-daysSinceMonday, summaryHour, 0, 0, 0, now.Location())
}
