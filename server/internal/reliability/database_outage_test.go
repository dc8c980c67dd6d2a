package reliability_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func TestWritesGet503DuringOutagesAndAcknowledgedOnesSurvive(t *testing.T) {
	server := testserver.New(t)
	replica, proxy := startProxiedReplica(t, server)
	writer := startWriter(t, server, replica.Address)
	writer.waitForResponses(http.StatusCreated)

	// Each outage interrupts the transactions at a different statement.
	for range 5 {
		proxy.startOutage()
		writer.waitForResponses(http.StatusServiceUnavailable)
		proxy.endOutage()
		writer.waitForResponses(http.StatusCreated)
	}

	assert.Equal(t, []int{http.StatusCreated, http.StatusNoContent, http.StatusServiceUnavailable}, writer.stopWriting())
	writer.assertAcknowledgedWritesExist()
}

func TestSessionAndSignInGet503AndNot401DuringOutage(t *testing.T) {
	replica, proxy := startProxiedReplica(t, testserver.New(t))
	maya := replica.CreateUser("Maya")

	proxy.startOutage()

	maya.Get("/me").RequireError(api.ErrorCodeServiceUnavailable)
	maya.Get("/events").RequireError(api.ErrorCodeServiceUnavailable)
	maya.Post("/auth/google", api.GoogleSignIn{IDToken: "dev:" + maya.Subject}).RequireError(api.ErrorCodeServiceUnavailable)
}

func TestListenerReconnectsAndClosesSocketsThatMayHaveMissedEvents(t *testing.T) {
	server := testserver.New(t)
	replica, proxy := startProxiedReplica(t, server)
	maya := replica.CreateUser("Maya")
	staleSocket := replica.OpenSocket(maya)

	proxy.startOutage()
	maya.Get("/readyz").RequireError(api.ErrorCodeServiceUnavailable)
	proxy.endOutage()

	staleSocket.RequireClosed()
	testserver.WaitUntil(t, "the replica is ready", func() bool { return maya.Get("/readyz").Status == http.StatusOK })
	socket := replica.OpenSocket(maya)
	server.CreateUser("Noor").AddContact(maya)
	assert.Equal(t, contactAddedEvent, socket.ReadEvent())
}
