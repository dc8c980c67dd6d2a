package network_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func putContact(owner testserver.User, shortID string) testserver.Response {
	return owner.Put("/contacts/"+shortID, api.ContactCreate{Source: api.ContactSourceScan})
}

func listNames(user testserver.User, path string) []string {
	var names []string
	for _, item := range testserver.ListAll[api.NetworkUser](user, path) {
		names = append(names, item.DisplayName)
	}
	return names
}

func TestAddedUserAppearsInContacts(t *testing.T) {
	server := testserver.New(t)
	owner, contact := server.CreateUser("Jonas"), server.CreateUser("Maya")

	owner.AddContact(contact)

	assert.Equal(t, []api.NetworkUser{{
		ShortID: contact.ShortID, DisplayName: "Maya", Category: api.CategoryOther, IsContact: true, OccurredAt: &testserver.StartTime,
	}}, testserver.ListAll[api.NetworkUser](owner, "/contacts"))
}

func TestAddingUserAppearsInAddedMeButNotInContacts(t *testing.T) {
	server := testserver.New(t)
	owner, contact := server.CreateUser("Jonas"), server.CreateUser("Maya")

	owner.AddContact(contact)

	assert.Equal(t, []string{"Jonas"}, listNames(contact, "/network/added-me"))
	assert.Empty(t, listNames(contact, "/contacts"))
}

func TestAddedMeSetsIsContactAfterAddingBack(t *testing.T) {
	server := testserver.New(t)
	owner, contact := server.CreateUser("Jonas"), server.CreateUser("Maya")
	owner.AddContact(contact)
	assert.False(t, testserver.ListAll[api.NetworkUser](contact, "/network/added-me")[0].IsContact)

	contact.AddContact(owner)

	assert.True(t, testserver.ListAll[api.NetworkUser](contact, "/network/added-me")[0].IsContact)
}

func TestRepeatedAddContactChangesNothing(t *testing.T) {
	server := testserver.New(t)
	owner, contact := server.CreateUser("Jonas"), server.CreateUser("Maya")
	owner.AddContact(contact)
	server.Clock.Advance(48 * time.Hour)

	server.AssertUnchanged(func() { owner.AddContact(contact) })
}

func TestAddContactRejectsOwnID(t *testing.T) {
	server := testserver.New(t)
	owner := server.CreateUser("Jonas")

	server.AssertUnchanged(func() { putContact(owner, owner.ShortID).RequireError(api.ErrorCodeOwnProfile) })
}

func TestAddContactRejectsHiddenUser(t *testing.T) {
	server := testserver.New(t)
	owner := server.CreateUser("Jonas")

	for name, hideTarget := range testserver.HidingCauses {
		target := server.CreateUser(name)
		hideTarget(server, owner, target)
		server.AssertUnchanged(func() { putContact(owner, target.ShortID).RequireError(api.ErrorCodeProfileUnavailable) })
	}
}

func TestRemoveContactKeepsTheOtherDirection(t *testing.T) {
	server := testserver.New(t)
	owner, contact := server.CreateUser("Jonas"), server.CreateUser("Maya")
	owner.AddContact(contact)
	contact.AddContact(owner)

	owner.Delete("/contacts/" + contact.ShortID).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listNames(owner, "/contacts"))
	assert.Equal(t, []string{"Jonas"}, listNames(contact, "/contacts"))
}

func TestRemoveContactSucceedsForUnknownID(t *testing.T) {
	testserver.New(t).CreateUser("Jonas").Delete("/contacts/ZZZZZZZZ").RequireStatus(http.StatusNoContent)
}

func TestContactsAreListedNewestFirst(t *testing.T) {
	server := testserver.New(t)
	owner := server.CreateUser("Jonas")
	for _, name := range []string{"First", "Second", "Third"} {
		server.Clock.Advance(time.Microsecond)
		owner.AddContact(server.CreateUser(name))
	}

	assert.Equal(t, []string{"Third", "Second", "First"}, listNames(owner, "/contacts?limit=2"))
}

func TestContactPagesNeitherSkipNorRepeatRowsWithEqualTimes(t *testing.T) {
	server := testserver.New(t)
	owner := server.CreateUser("Jonas")
	expected := []string{"A", "B", "C", "D", "E"}
	for _, name := range expected {
		owner.AddContact(server.CreateUser(name))
	}

	assert.ElementsMatch(t, expected, listNames(owner, "/contacts?limit=2"))
}

func TestNetworkListsOmitHiddenUsers(t *testing.T) {
	server := testserver.New(t)
	viewer := server.CreateUser("Jonas")
	createConnectedUser := func(name string) testserver.User {
		user := createDiscoverableUser(server, name)
		viewer.AddContact(user)
		user.AddContact(viewer)
		viewProfile(user, viewer)
		return user
	}
	createConnectedUser("User visible")
	for name, hideTarget := range testserver.HidingCauses {
		hideTarget(server, viewer, createConnectedUser("User "+name))
	}

	for _, path := range []string{"/contacts", "/network/added-me", "/network/viewed-me", "/users/search?q=user"} {
		assert.Equal(t, []string{"User visible"}, listNames(viewer, path), path)
	}
}
