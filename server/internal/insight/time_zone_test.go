package insight_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"octavo/server/api"
)

// mapCountsByDate returns the view and tap count of each day that has events.
func mapCountsByDate(insights api.Insights) map[string][2]int {
	countsByDate := map[string][2]int{}
	for _, dailyCount := range insights.DailyCounts {
		if counts := [2]int{dailyCount.ViewCount, dailyCount.TapCount}; counts != [2]int{} {
			countsByDate[dailyCount.Date.String()] = counts
		}
	}
	return countsByDate
}

func TestEventsBelongToTheOwnersLocalDay(t *testing.T) {
	for _, testCase := range []struct {
		name, timeZone string
		eventTimes     []string
		expected       map[string][2]int
	}{
		{
			"25-hour day", "Europe/Berlin", []string{"2026-10-24T22:00Z", "2026-10-25T22:30Z"},
			map[string][2]int{"2026-10-25": {1, 2}},
		},
		{
			"half-hour offset", "Asia/Kolkata", []string{"2026-03-01T18:29Z", "2026-03-01T18:31Z"},
			map[string][2]int{"2026-03-01": {1, 1}, "2026-03-02": {1, 1}},
		},
		{
			"legacy zone name", "Asia/Calcutta", []string{"2026-03-01T18:29Z", "2026-03-01T18:31Z"},
			map[string][2]int{"2026-03-01": {1, 1}, "2026-03-02": {1, 1}},
		},
		{
			"day without midnight", "America/Santiago", []string{"2026-09-06T03:59Z", "2026-09-06T04:00Z"},
			map[string][2]int{"2026-09-05": {1, 1}, "2026-09-06": {1, 1}},
		},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			f := newFixture(t, testCase.timeZone)
			link := f.InsertLink(f.owner, true)
			for _, eventTime := range testCase.eventTimes {
				f.setTime(eventTime)
				f.viewProfile(f.viewer)
				f.recordTaps(link.ID, 1)
			}

			assert.Equal(t, testCase.expected, mapCountsByDate(f.getInsights(7)))
		})
	}
}

func TestDailyCountsAreConsecutiveAcrossADayWithoutMidnight(t *testing.T) {
	f := newFixture(t, "America/Santiago")
	f.setTime("2026-09-10T02:00Z")

	var actualDates []string
	for _, dailyCount := range f.getInsights(7).DailyCounts {
		actualDates = append(actualDates, dailyCount.Date.String())
	}

	assert.Equal(t, []string{"2026-09-03", "2026-09-04", "2026-09-05", "2026-09-06", "2026-09-07", "2026-09-08", "2026-09-09"}, actualDates)
}

func TestChangingTheTimeZoneKeepsPastDays(t *testing.T) {
	f := newFixture(t, "Asia/Tokyo")
	f.setTime("2026-07-01T16:00Z")
	f.viewProfile(f.viewer)
	f.recordTaps(f.InsertLink(f.owner, true).ID, 1)
	f.Clock.Advance(day)

	f.setTimeZone("America/Los_Angeles")

	assert.Equal(t, map[string][2]int{"2026-07-02": {1, 1}}, mapCountsByDate(f.getInsights(7)))
}

func TestEventsDatedTomorrowCountAsTodayAfterTravelingWest(t *testing.T) {
	f := newFixture(t, "Asia/Tokyo")
	f.setTime("2026-07-01T16:00Z")
	link := f.InsertLink(f.owner, true)
	f.recordTaps(link.ID, 1)

	f.setTimeZone("America/Los_Angeles")
	f.recordTaps(link.ID, 1)

	assert.Equal(t, map[string][2]int{"2026-07-01": {0, 2}}, mapCountsByDate(f.getInsights(7)))
}
