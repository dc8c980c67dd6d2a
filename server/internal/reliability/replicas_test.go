package reliability_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

var contactAddedEvent = api.Event{Type: api.EventTypeContactAdded}

func TestEventReachesSocketOnAnotherServer(t *testing.T) {
	server := testserver.New(t)
	maya := server.CreateUser("Maya")
	socket := server.StartReplica().OpenSocket(maya)

	server.CreateUser("Noor").AddContact(maya)

	assert.Equal(t, []api.Event{contactAddedEvent}, socket.ReadCommittedEvents())
}

func TestSignOutClosesSocketsOnBothServers(t *testing.T) {
	server := testserver.New(t)
	maya := server.CreateUser("Maya")
	localSocket, remoteSocket := server.OpenSocket(maya), server.StartReplica().OpenSocket(maya)

	maya.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	localSocket.RequireClosed()
	remoteSocket.RequireClosed()
}

func TestDeletionClosesSocketsOfEverySessionOnBothServers(t *testing.T) {
	server := testserver.New(t)
	maya := server.CreateUser("Maya")
	localSocket, remoteSocket := server.OpenSocket(maya), server.StartReplica().OpenSocket(server.SignIn(maya.Subject))

	maya.Post("/me/deletion", api.DeletionConfirmation{ShortID: maya.ShortID}).RequireStatus(http.StatusOK)

	localSocket.RequireClosed()
	remoteSocket.RequireClosed()
}

func TestTwoDispatchersAnnounceEachDecisionOnce(t *testing.T) {
	server := testserver.New(t)
	servers := []*testserver.Server{server, server.StartReplica()}
	poster, applicant := server.CreateUser("Maya"), server.CreateUser("Noor")
	applicant.EnableNotifications()
	socket := server.OpenSocket(applicant)
	var expected []api.Event
	for range 20 {
		application := applicant.SubmitApplication(poster.PostOpportunity("Gaffer"), "")
		poster.Patch("/applications/"+application.ID.String(), api.ApplicationUpdate{Status: new(api.ApplicationStatusDeclined)}).
			RequireStatus(http.StatusNoContent)
		expected = append(expected, api.Event{
			Type: api.EventTypeApplicationUpdated, OpportunityID: &application.Opportunity.ID, ApplicationID: &application.ID,
		})
	}
	server.Clock.Advance(time.Minute)

	results := testserver.RunConcurrently(2, func(index int) error { return servers[index].App.Dispatcher.DeliverDue(t.Context()) })

	require.NoError(t, errors.Join(results...))
	var pushedEvents []api.Event
	for _, push := range server.Pusher.ListPushes() {
		pushedEvents = append(pushedEvents, push.Data)
	}
	assert.ElementsMatch(t, expected, pushedEvents)
	assert.ElementsMatch(t, expected, socket.ReadCommittedEvents())
}

func TestTwoServersCanPurgeConcurrently(t *testing.T) {
	server := testserver.New(t)
	servers := []*testserver.Server{server, server.StartReplica()}
	for range 10 {
		server.SoftDelete(server.CreateUser("Maya"))
	}
	server.Clock.Advance(14 * 24 * time.Hour)

	results := testserver.RunConcurrently(2, func(index int) error {
		return servers[index].App.Services.Account.PurgeAccounts(t.Context())
	})

	assert.NoError(t, errors.Join(results...))
	assert.Zero(t, server.CountRows("users"))
}
