package network_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/testserver"
)

func startWithRenamedContact(t *testing.T) (server *testserver.Server, owner testserver.User) {
	server, owner, contact := startWithContact(t)
	contact.SetDisplayName("Zoë").RequireStatus(http.StatusOK)
	return server, owner
}

func TestContactFilterMatchesAnyPartOfTheFoldedName(t *testing.T) {
	server := testserver.New(t)
	owner := server.CreateUser("Jonas")
	owner.AddContact(server.CreateUser("Zoë Müller"))
	owner.AddContact(server.CreateUser("Maya"))

	assert.Equal(t, []string{"Zoë Müller"}, listNames(owner, "/contacts?q=MULL"))
}

func TestContactFilterMatchesTheNewNameWhileARenameIsPending(t *testing.T) {
	_, owner := startWithRenamedContact(t)

	assert.Equal(t, []string{"Zoë"}, listNames(owner, "/contacts?q=zoe"))
}

func TestContactFilterIgnoresThePreviousNameWhileARenameIsPending(t *testing.T) {
	_, owner := startWithRenamedContact(t)

	assert.Empty(t, listNames(owner, "/contacts?q=maya"))
}

func TestContactFilterMatchesTheNewNameAfterTheRenameIsApplied(t *testing.T) {
	server, owner := startWithRenamedContact(t)

	require.NoError(t, server.App.Services.Network.ApplyPendingRenames(t.Context()))

	require.Zero(t, server.CountRows("pending_renames"))
	assert.Equal(t, []string{"Zoë"}, listNames(owner, "/contacts?q=zoe"))
}

func TestContactAddedDuringARenameCopiesTheNewName(t *testing.T) {
	server := testserver.New(t)
	owner, contact := server.CreateUser("Jonas"), server.CreateUser("Maya")

	server.RaceInOrder("users", []uuid.UUID{contact.ID},
		func() testserver.Response { return contact.SetDisplayName("Zoë") },
		func() testserver.Response { return putContact(owner, contact.ShortID) })

	assert.Equal(t, []string{"zoe"}, server.ListValues("contacts", "contact_search_name"))
}
