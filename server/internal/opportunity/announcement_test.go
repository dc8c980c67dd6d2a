package opportunity_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

// announcementFixture adds an applicant who has a socket open and notifications on.
type announcementFixture struct {
	fixture
	t         *testing.T
	applicant applicant
	socket    *testserver.Socket
}

func newAnnouncementFixture(t *testing.T) announcementFixture {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")
	applicant.EnableNotifications()
	return announcementFixture{fixture: f, t: t, applicant: applicant, socket: f.OpenSocket(applicant.User)}
}

// assertAnnouncementCount advances the clock by delay, and checks the number of new events and pushes.
func (f announcementFixture) assertAnnouncementCount(delay time.Duration, expectedCount int) {
	f.t.Helper()
	previousPushCount := len(f.Pusher.ListPushes())
	f.Clock.Advance(delay)
	f.DeliverNotifications()
	assert.Len(f.t, f.socket.ReadCommittedEvents(), expectedCount, "events")
	assert.Len(f.t, f.Pusher.ListPushes()[previousPushCount:], expectedCount, "pushes")
}

func TestDecisionIsAnnouncedOnceAfter15Seconds(t *testing.T) {
	f := newAnnouncementFixture(t)

	f.setStatus(f.applicant, api.ApplicationStatusShortlisted)

	f.assertAnnouncementCount(15*time.Second-time.Millisecond, 0)
	f.assertAnnouncementCount(time.Millisecond, 1)
	f.assertAnnouncementCount(time.Hour, 0)
}

func TestAnnouncementIdentifiesTheApplication(t *testing.T) {
	f := newAnnouncementFixture(t)
	expected := f.buildEvent(api.EventTypeApplicationUpdated, f.applicant)

	f.setStatus(f.applicant, api.ApplicationStatusDeclined)
	f.Clock.Advance(time.Minute)

	assert.Equal(t, []string{"Maya updated the status of your application."}, f.ListPushBodies())
	assert.Equal(t, expected, f.Pusher.ListPushes()[0].Data)
	assert.Equal(t, expected, f.socket.ReadEvent())
}

func TestUndoneDecisionIsNotAnnounced(t *testing.T) {
	f := newAnnouncementFixture(t)
	f.setStatus(f.applicant, api.ApplicationStatusDeclined)
	f.assertAnnouncementCount(14*time.Second, 0)

	f.setStatus(f.applicant, api.ApplicationStatusSubmitted)

	f.assertAnnouncementCount(time.Hour, 0)
}

func TestUndoToAnnouncedDecisionIsNotAnnouncedAgain(t *testing.T) {
	f := newAnnouncementFixture(t)
	f.setStatus(f.applicant, api.ApplicationStatusShortlisted)
	f.assertAnnouncementCount(time.Minute, 1)

	f.setStatus(f.applicant, api.ApplicationStatusDeclined)
	f.setStatus(f.applicant, api.ApplicationStatusSubmitted)
	f.setStatus(f.applicant, api.ApplicationStatusShortlisted)

	f.assertAnnouncementCount(time.Hour, 0)
}

func TestChangedDecisionRestartsTheUndoWindow(t *testing.T) {
	f := newAnnouncementFixture(t)
	f.setStatus(f.applicant, api.ApplicationStatusDeclined)
	f.Clock.Advance(10 * time.Second)

	f.setStatus(f.applicant, api.ApplicationStatusShortlisted)

	f.assertAnnouncementCount(14*time.Second, 0)
	f.assertAnnouncementCount(time.Second, 1)
}

func TestRetriedDecisionKeepsItsAnnouncement(t *testing.T) {
	f := newAnnouncementFixture(t)
	f.setStatus(f.applicant, api.ApplicationStatusDeclined)
	f.Clock.Advance(10 * time.Second)

	f.setStatus(f.applicant, api.ApplicationStatusDeclined)

	f.assertAnnouncementCount(5*time.Second, 1)
}

func TestNoteAndViewAreNotAnnounced(t *testing.T) {
	f := newAnnouncementFixture(t)

	f.poster.Patch(f.applicant.path, api.ApplicationUpdate{ReviewNote: new("Strong reel"), Viewed: new(true)}).
		RequireStatus(http.StatusNoContent)

	f.assertAnnouncementCount(time.Hour, 0)
}

func TestWithdrawalCancelsAnnouncement(t *testing.T) {
	f := newAnnouncementFixture(t)
	f.setStatus(f.applicant, api.ApplicationStatusDeclined)

	f.applicant.withdrawApplication().RequireStatus(http.StatusNoContent)

	f.assertAnnouncementCount(time.Hour, 0)
}

func TestDecisionOfPosterHiddenMeanwhileIsNotAnnounced(t *testing.T) {
	for cause, hideUser := range testserver.HidingCauses {
		t.Run(cause, func(t *testing.T) {
			f := newAnnouncementFixture(t)
			f.setStatus(f.applicant, api.ApplicationStatusDeclined)

			hideUser(f.Server, f.applicant.User, f.poster)

			f.assertAnnouncementCount(time.Hour, 0)
		})
	}
}

func TestDeclineRemainingIsAnnouncedAfter15Seconds(t *testing.T) {
	f := newAnnouncementFixture(t)

	f.declineRemaining(f.getSummary().CountCursor).RequireStatus(http.StatusOK)

	f.assertAnnouncementCount(14*time.Second, 0)
	f.assertAnnouncementCount(time.Second, 1)
}

func TestApplicationRestoredAfterDeclineRemainingIsNotAnnounced(t *testing.T) {
	f := newAnnouncementFixture(t)
	f.declineRemaining(f.getSummary().CountCursor).RequireStatus(http.StatusOK)

	f.setStatus(f.applicant, api.ApplicationStatusSubmitted)

	f.assertAnnouncementCount(time.Hour, 0)
}

func TestRepeatedWithdrawalSendsPosterOneEventAndNoPush(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")
	f.DeliverNotifications()
	f.poster.EnableNotifications()
	socket := f.OpenSocket(f.poster)

	applicant.withdrawApplication().RequireStatus(http.StatusNoContent)
	applicant.withdrawApplication().RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.Event{f.buildEvent(api.EventTypeApplicationUpdated, applicant)}, socket.ReadCommittedEvents())
	assert.Empty(t, f.ListPushBodies())
}

func TestWithdrawalOfBlockedApplicantSendsNoEvent(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")
	socket := f.OpenSocket(f.poster)
	f.Block(f.poster, applicant.User)

	applicant.withdrawApplication().RequireStatus(http.StatusNoContent)

	assert.Empty(t, socket.ReadCommittedEvents())
}
