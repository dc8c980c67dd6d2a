package moderation_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

const unknownShortID = "ZZZZ9999"

func createPair(t *testing.T) (server *testserver.Server, maya, noor testserver.User) {
	server = testserver.New(t)
	return server, server.CreateUser("Maya"), server.CreateUser("Noor")
}

func blockUser(blocker testserver.User, shortID string) testserver.Response {
	return blocker.Put("/blocks/"+url.PathEscape(shortID), nil).RequireStatus(http.StatusNoContent)
}

func listBlocks(blocker testserver.User) []api.Block {
	return testserver.ListAll[api.Block](blocker, "/blocks?limit=1")
}

func TestBlockHidesProfilesInBothDirections(t *testing.T) {
	_, maya, noor := createPair(t)

	blockUser(maya, noor.ShortID)

	noor.Get("/p/" + maya.ShortID).RequireError(api.ErrorCodeProfileUnavailable)
	maya.Get("/p/" + noor.ShortID).RequireError(api.ErrorCodeProfileUnavailable)
}

func TestBlockRemovesOnlyTheContactsBetweenBothUsers(t *testing.T) {
	server, maya, noor := createPair(t)
	maya.AddContact(noor)
	noor.AddContact(maya)
	maya.AddContact(server.CreateUser("Ravi"))

	blockUser(maya, noor.ShortID)
	maya.Delete("/blocks/" + noor.ShortID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, server.CountRows("contacts"))
	assert.Equal(t, "Ravi", testserver.ListAll[api.NetworkUser](maya, "/contacts")[0].DisplayName)
}

func TestNoContactSurvivesConcurrentBlockInEitherOrder(t *testing.T) {
	for _, isBlockFirst := range []bool{true, false} {
		server, maya, noor := createPair(t)
		requests := []func() testserver.Response{
			func() testserver.Response {
				return noor.Put("/contacts/"+maya.ShortID, api.ContactCreate{Source: "id"})
			},
			func() testserver.Response { return blockUser(maya, noor.ShortID) },
		}
		if isBlockFirst {
			slices.Reverse(requests)
		}

		server.RaceInOrder("users", []uuid.UUID{maya.ID, noor.ID}, requests...)

		assert.Zero(t, server.CountRows("contacts"), "isBlockFirst=%t", isBlockFirst)
	}
}

func TestBlockAcceptsTypedID(t *testing.T) {
	_, maya, noor := createPair(t)

	blockUser(maya, strings.ToLower(noor.ShortID[:4]+" "+noor.ShortID[4:]))

	assert.Equal(t, noor.ShortID, listBlocks(maya)[0].ShortID)
}

func TestBlockRefusesMalformedID(t *testing.T) {
	server, maya, _ := createPair(t)

	server.AssertUnchanged(func() { maya.Put("/blocks/OOOO0000", nil).RequireError(api.ErrorCodeInvalidShortID) })
}

func TestBlockingOwnIDChangesNothing(t *testing.T) {
	server, maya, _ := createPair(t)

	server.AssertUnchanged(func() { blockUser(maya, maya.ShortID) })
}

func TestListBlocksKeepsNameAndTimeOfTheFirstBlock(t *testing.T) {
	server, maya, noor := createPair(t)
	blockUser(maya, noor.ShortID)
	server.UpdateUser(noor, "display_name", "Noor Haddad")
	server.Clock.Advance(time.Hour)

	blockUser(maya, noor.ShortID)

	assert.Equal(t, []api.Block{{ShortID: noor.ShortID, DisplayName: new("Noor"), CreatedAt: testserver.StartTime}}, listBlocks(maya))
}

func TestListBlocksShowsHiddenUsersLikeAnUnknownID(t *testing.T) {
	server, maya, blocker := createPair(t)
	deleted, suspended := server.CreateUser("Ravi"), server.CreateUser("Zoe")
	server.Block(blocker, maya)
	server.SoftDelete(deleted)
	server.Suspend(suspended)

	var expected []api.Block
	for _, shortID := range []string{unknownShortID, blocker.ShortID, deleted.ShortID, suspended.ShortID} {
		server.Clock.Advance(time.Minute)
		blockUser(maya, shortID)
		expected = slices.Insert(expected, 0, api.Block{ShortID: shortID, CreatedAt: server.Clock.Now()})
	}

	assert.Equal(t, expected, listBlocks(maya))
}

func TestBlockHoldsAfterTheUserWhoBlockedFirstUnblocks(t *testing.T) {
	_, maya, noor := createPair(t)
	blockUser(noor, maya.ShortID)

	blockUser(maya, noor.ShortID)
	noor.Delete("/blocks/" + maya.ShortID).RequireStatus(http.StatusNoContent)

	noor.Get("/p/" + maya.ShortID).RequireError(api.ErrorCodeProfileUnavailable)
}

func TestUnblockRestoresProfile(t *testing.T) {
	_, maya, noor := createPair(t)
	blockUser(maya, noor.ShortID)

	maya.Delete("/blocks/" + noor.ShortID).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listBlocks(maya))
	noor.Get("/p/" + maya.ShortID).RequireStatus(http.StatusOK)
}

func TestBlockedUserCanNeitherListNorRemoveTheBlock(t *testing.T) {
	server, maya, noor := createPair(t)
	blockUser(maya, noor.ShortID)

	server.AssertUnchanged(func() {
		assert.Empty(t, listBlocks(noor))
		noor.Delete("/blocks/" + maya.ShortID).RequireStatus(http.StatusNoContent)
		noor.Delete("/blocks/" + noor.ShortID).RequireStatus(http.StatusNoContent)
	})
}
