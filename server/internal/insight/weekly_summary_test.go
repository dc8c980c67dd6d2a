package insight_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func setWeeklyToggle(user testserver.User, isEnabled bool) {
	update := api.SettingsUpdate{NotificationPrefs: &api.NotificationPrefsUpdate{Weekly: &isEnabled}}
	user.Patch("/me/settings", update).RequireStatus(http.StatusOK)
}

// newSubscriberFixture turns the summary on at the start time, Wednesday 2026-06-17.
func newSubscriberFixture(t *testing.T, timeZone string) fixture {
	t.Helper()
	f := newFixture(t, timeZone)
	setWeeklyToggle(f.owner, true)
	return f
}

// sendSummariesAt runs the job and the dispatcher at value, and returns the number of new mails.
func (f fixture) sendSummariesAt(value string) int {
	f.setTime(value)
	earlierMailCount := len(f.Mailer.ListMails())
	require.NoError(f.t, f.App.Services.Insight.QueueWeeklySummaries(f.t.Context()))
	require.NoError(f.t, f.App.Dispatcher.DeliverDue(f.t.Context()))
	return len(f.Mailer.ListMails()) - earlierMailCount
}

func TestWeeklySummaryIsSentOnMondayAt9InTheUsersTimeZone(t *testing.T) {
	f := newSubscriberFixture(t, "Asia/Calcutta")
	setWeeklyToggle(f.viewer, true)

	assert.Equal(t, 0, f.sendSummariesAt("2026-06-22T08:59+05:30"))
	assert.Equal(t, 1, f.sendSummariesAt("2026-06-22T09:00+05:30"))
	assert.Equal(t, 0, f.sendSummariesAt("2026-06-22T08:59Z"))
	assert.Equal(t, 1, f.sendSummariesAt("2026-06-22T09:00Z"))
}

func TestWeeklySummaryIsSentOnceAWeekAcrossAnOffsetChange(t *testing.T) {
	f := newSubscriberFixture(t, "Europe/Berlin")

	assert.Equal(t, 1, f.sendSummariesAt("2026-10-19T09:00+02:00"))
	assert.Equal(t, 0, f.sendSummariesAt("2026-10-19T09:15+02:00"))
	assert.Equal(t, 0, f.sendSummariesAt("2026-10-26T08:59+01:00"))
	assert.Equal(t, 1, f.sendSummariesAt("2026-10-26T09:00+01:00"))
}

func TestWeeklySummaryIsSentOnceAfterWeeksOfDowntime(t *testing.T) {
	f := newSubscriberFixture(t, "UTC")

	assert.Equal(t, 1, f.sendSummariesAt("2026-07-09T15:00Z"))
	assert.Equal(t, 0, f.sendSummariesAt("2026-07-09T15:15Z"))
	assert.Equal(t, 1, f.sendSummariesAt("2026-07-13T09:00Z"))
}

func TestWeeklySummaryIsNotRepeatedAfterTravelingWest(t *testing.T) {
	f := newSubscriberFixture(t, "Asia/Tokyo")
	require.Equal(t, 1, f.sendSummariesAt("2026-06-22T09:00+09:00"))

	f.setTimeZone("America/Los_Angeles")

	assert.Equal(t, 0, f.sendSummariesAt("2026-06-22T09:00-07:00"))
}

func TestWeeklySummaryCountsMondayToSunday(t *testing.T) {
	f := newSubscriberFixture(t, "Europe/Berlin")
	link := f.InsertLink(f.owner, true)
	for _, eventTime := range []string{"2026-06-21T23:59+02:00", "2026-06-22T00:00+02:00", "2026-06-28T23:59+02:00", "2026-06-29T00:00+02:00"} {
		f.setTime(eventTime)
		f.viewProfile(f.viewer)
		f.recordTaps(link.ID, 3)
	}

	require.Equal(t, 1, f.sendSummariesAt("2026-06-29T09:00+02:00"))

	assert.Regexp(t, `(?s)\b2 profile views.*\b6 link taps`, f.Mailer.ListMails()[0].Body)
}

func TestWeeklySummaryIsQueuedOnlyForActiveSubscribers(t *testing.T) {
	f := newFixture(t, "UTC")
	for _, excludeUser := range []func(testserver.User){
		f.Suspend, f.SoftDelete, func(user testserver.User) { setWeeklyToggle(user, false) },
	} {
		user := f.CreateUser("Excluded")
		setWeeklyToggle(user, true)
		excludeUser(user)
	}
	f.setTime("2026-06-22T09:00Z")

	f.AssertUnchanged(func() { require.NoError(t, f.App.Services.Insight.QueueWeeklySummaries(t.Context())) })
}

func TestTwoServersQueueEachOfSeveralBatchesOnce(t *testing.T) {
	f := newFixture(t, "UTC")
	for range 208 {
		f.CreateUser("Subscriber")
	}
	require.NoError(t, f.DB.Exec("UPDATE notification_prefs SET weekly = true, weekly_summary_after = ?", f.Clock.Now()).Error)
	servers := []*testserver.Server{f.Server, f.StartReplica()}
	f.setTime("2026-06-22T09:00Z")

	results := testserver.RunConcurrently(2, func(index int) error { return servers[index].App.Services.Insight.QueueWeeklySummaries(t.Context()) })

	require.NoError(t, errors.Join(results...))
	var actual struct{ MailCount, RecipientCount int }
	require.NoError(t, f.DB.Table("outbox_messages").Where("channel = 'mail'").
		Select("count(*) AS mail_count, count(DISTINCT recipient_id) AS recipient_count").Find(&actual).Error)
	assert.Equal(t, []int{210, 210}, []int{actual.MailCount, actual.RecipientCount})
}
