package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/notification"
	"octavo/server/internal/testserver"
)

// createPair returns a server with an actor, and a recipient who has every notification on.
func createPair(t *testing.T) (server *testserver.Server, actor, recipient testserver.User) {
	server = testserver.New(t)
	actor, recipient = server.CreateUser("Maya"), server.CreateUser("Noor")
	recipient.EnableNotifications()
	return server, actor, recipient
}

func setToggle(user testserver.User, toggle string, isEnabled bool) {
	user.Patch("/me/settings", map[string]any{"notificationPrefs": map[string]bool{toggle: isEnabled}}).
		RequireStatus(http.StatusOK)
}

func queueWeeklySummary(t *testing.T, server *testserver.Server, user testserver.User) {
	t.Helper()
	summary := notification.WeeklySummary{ViewCount: 1200, TapCount: 1}
	require.NoError(t, notification.QueueWeeklySummary(server.DB, user.ID, summary, server.Clock.Now()))
}

func TestPushNamesTheActorAndCarriesNoMessageText(t *testing.T) {
	server, actor, recipient := createPair(t)

	proposal := actor.SendProposal(recipient, "Confidential offer")
	server.DeliverNotifications()

	assert.Equal(t, []notification.Push{{
		DeviceTokens: []string{recipient.ShortID},
		Title:        "New proposal",
		Body:         "Maya sent you a proposal.",
		Data:         api.Event{Type: api.EventTypeProposalNew, ProposalID: &proposal.ID},
	}}, server.Pusher.ListPushes())
}

func TestPushUsesTheRecipientsLocale(t *testing.T) {
	server, actor, recipient := createPair(t)
	server.UpdateUser(actor, "locale", api.LocaleFr)
	server.UpdateUser(recipient, "locale", api.LocaleDe)

	actor.AddContact(recipient)

	assert.Equal(t, []string{"Maya hat dich als Kontakt hinzugefügt."}, server.ListPushBodies())
}

func TestEachToggleStopsOnlyItsOwnPushes(t *testing.T) {
	for toggle, expectedTypes := range map[string][]api.EventType{
		"connections":  {"proposal.new", "application.new", "insights.weekly", "application.updated"},
		"proposals":    {"contact.added", "application.new", "insights.weekly", "application.updated"},
		"applications": {"contact.added", "proposal.new", "insights.weekly"},
		"weekly":       {"contact.added", "proposal.new", "application.new", "application.updated"},
	} {
		t.Run(toggle, func(t *testing.T) {
			server, actor, recipient := createPair(t)
			setToggle(recipient, toggle, false)

			actor.AddContact(recipient)
			actor.SendProposal(recipient, "Spring campaign")
			actor.SubmitApplication(recipient.PostOpportunity("Gaffer"), "")
			queueWeeklySummary(t, server, recipient)
			application := recipient.SubmitApplication(actor.PostOpportunity("Colorist"), "")
			actor.Patch("/applications/"+application.ID.String(), api.ApplicationUpdate{Status: new(api.ApplicationStatusDeclined)}).
				RequireStatus(http.StatusNoContent)
			server.Clock.Advance(time.Minute)
			server.DeliverNotifications()

			var actualTypes []api.EventType
			for _, push := range server.Pusher.ListPushes() {
				actualTypes = append(actualTypes, push.Data.Type)
			}
			assert.Equal(t, expectedTypes, actualTypes)
		})
	}
}

func TestNewUserReceivesEventButNoPush(t *testing.T) {
	server, recipient, actor := createPair(t)
	registerToken(recipient, "phone")
	socket := server.OpenSocket(recipient)

	actor.AddContact(recipient)

	assert.Equal(t, []api.Event{{Type: api.EventTypeContactAdded}}, socket.ReadCommittedEvents())
	assert.Empty(t, server.ListPushBodies())
}

func TestQueuedPushIsDroppedWhenTheActorBecomesHidden(t *testing.T) {
	for cause, hideUser := range testserver.HidingCauses {
		t.Run(cause, func(t *testing.T) {
			server, actor, recipient := createPair(t)
			actor.AddContact(recipient)

			hideUser(server, recipient, actor)

			assert.Empty(t, server.ListPushBodies())
			assert.Zero(t, server.CountRows("outbox_messages"))
		})
	}
}

func TestRepeatedAddAndRemoveNotifiesOnceADay(t *testing.T) {
	server, actor, recipient := createPair(t)
	socket := server.OpenSocket(recipient)
	addAndRemoveAfter := func(delay time.Duration) {
		server.Clock.Advance(delay)
		actor.AddContact(recipient)
		actor.Delete("/contacts/" + recipient.ShortID).RequireStatus(http.StatusNoContent)
	}

	addAndRemoveAfter(0)
	addAndRemoveAfter(24*time.Hour - time.Second)
	assert.Len(t, socket.ReadCommittedEvents(), 1)
	assert.Len(t, server.ListPushBodies(), 1)

	addAndRemoveAfter(time.Second)
	assert.Len(t, server.ListPushBodies(), 2)
}
