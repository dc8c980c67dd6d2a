package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/model"
	"octavo/server/internal/testserver"
)

func TestWeeklySummarySendsPushAndMail(t *testing.T) {
	server, _, recipient := createPair(t)

	queueWeeklySummary(t, server, recipient)

	assert.Equal(t, []string{"Last week: 1,200 profile views and 1 link tap."}, server.ListPushBodies())
	mails := server.Mailer.ListMails()
	require.Len(t, mails, 1)
	assert.Equal(t, recipient.Email, mails[0].To)
	assert.Equal(t, "Your week on Octavo", mails[0].Subject)
	assert.Contains(t, mails[0].Body, "Hi Noor,\n\nLast week: 1,200 profile views and 1 link tap.")
}

func TestWeeklySummarySendsOnlyPushWithoutVerifiedEmail(t *testing.T) {
	server, _, recipient := createPair(t)
	server.UpdateUser(recipient, "email", nil)

	queueWeeklySummary(t, server, recipient)

	assert.Len(t, server.ListPushBodies(), 1)
	assert.Empty(t, server.Mailer.ListMails())
	assert.Zero(t, server.CountRows("outbox_messages"))
}

func TestQueuedWeeklyMailIsDroppedWhenTheToggleTurnsOff(t *testing.T) {
	server, _, recipient := createPair(t)
	queueWeeklySummary(t, server, recipient)

	setToggle(recipient, "weekly", false)
	server.DeliverNotifications()

	assert.Empty(t, server.Mailer.ListMails())
}

func TestQueuedWeeklySummaryIsDroppedForDeletedUser(t *testing.T) {
	server, _, recipient := createPair(t)
	queueWeeklySummary(t, server, recipient)

	server.SoftDelete(recipient)

	assert.Empty(t, server.ListPushBodies())
	assert.Empty(t, server.Mailer.ListMails())
}

func TestOnlyTurningWeeklyOnRestartsItsSchedule(t *testing.T) {
	server, _, user := createPair(t)
	setWeekly := func(isEnabled bool) time.Time {
		server.Clock.Advance(time.Hour)
		setToggle(user, "weekly", isEnabled)
		prefs := model.NotificationPrefs{UserID: user.ID}
		require.NoError(t, server.DB.Take(&prefs).Error)
		return *prefs.WeeklySummaryAfter
	}

	assert.Equal(t, testserver.StartTime, setWeekly(true))
	assert.Equal(t, testserver.StartTime, setWeekly(false))
	assert.Equal(t, testserver.StartTime.Add(3*time.Hour), setWeekly(true))
}
