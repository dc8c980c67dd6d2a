package link_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func TestCreateLinkBuildsURLFromHandle(t *testing.T) {
	_, owner := startServer(t)
	linkID := uuid.New()

	response := owner.Post("/links", api.LinkCreate{ID: &linkID, Platform: "instagram", Handle: new("@sample.maker"), IsPublic: true})

	expected := api.Link{
		ID: linkID, Platform: "instagram", Handle: new("sample.maker"), URL: "https://instagram.com/sample.maker",
		IsPublic: true, CreatedAt: testserver.StartTime,
	}
	assert.Equal(t, expected, testserver.Decode[api.Link](response, http.StatusCreated))
	assert.Equal(t, []api.Link{expected}, getLibrary(owner).Links)
}

func TestCreateLinkAppendsToItsGroup(t *testing.T) {
	_, owner := startServer(t)
	socialID := createGroup(owner, "Social")

	createLink(owner, "a", socialID)
	createLink(owner, "b", nil)
	lastGrouped, lastUngrouped := createLink(owner, "c", socialID), createLink(owner, "d", nil)

	assert.Equal(t, "Social[a c] [b d]", formatLibrary(getLibrary(owner)))
	assert.Equal(t, []int{1, 1}, []int{lastGrouped.Position, lastUngrouped.Position})
}

func TestCreateLinkNormalizesTitle(t *testing.T) {
	_, owner := startServer(t)

	assert.Nil(t, createLink(owner, " \n", nil).Title)
	assert.Equal(t, new("Rate card"), createLink(owner, " Rate\r\n card ", nil).Title)
}

func TestCreateLinkLimitsTitleTo60CodePoints(t *testing.T) {
	_, owner := startServer(t)

	owner.Post("/links", buildLinkCreate(strings.Repeat("🎬", 60), nil)).RequireStatus(http.StatusCreated)
	owner.Post("/links", buildLinkCreate(strings.Repeat("a", 61), nil)).RequireError(api.ErrorCodeInvalidRequest)
}

func TestCreateLinkRejectsAnotherUsersGroup(t *testing.T) {
	server, owner := startServer(t)
	otherGroupID := createGroup(server.CreateUser("Other"), "Social")

	server.AssertUnchanged(func() {
		owner.Post("/links", buildLinkCreate("a", otherGroupID)).RequireError(api.ErrorCodeLinkGroupNotFound)
	})
}

func TestRepeatedCreateLinkReturnsTheStoredLink(t *testing.T) {
	server, owner := startServer(t)
	expected := createLink(owner, "first attempt", nil)
	input := buildLinkCreate("second attempt", nil)
	input.ID = &expected.ID

	server.AssertUnchanged(func() {
		assert.Equal(t, expected, testserver.Decode[api.Link](owner.Post("/links", input), http.StatusCreated))
	})
}

func TestConcurrentCreatesWithOneIDStoreOneLink(t *testing.T) {
	server, owner := startServer(t)
	input := buildLinkCreate("a", nil)

	responses := testserver.RunConcurrently(10, func(int) testserver.Response { return owner.Post("/links", input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 10}, testserver.CountStatuses(responses))
	assert.Equal(t, 1, server.CountRows("links"))
}

func TestCreateLinkRejectsAnotherUsersID(t *testing.T) {
	server, owner := startServer(t)
	input := buildLinkCreate("a", nil)
	input.ID = new(server.InsertLink(server.CreateUser("Other"), false).ID)

	server.AssertUnchanged(func() { owner.Post("/links", input).RequireError(api.ErrorCodeIDConflict) })
}

func TestCreatedPrivateLinkIsAbsentForOtherUsers(t *testing.T) {
	server, owner := startServer(t)
	viewer := server.CreateUser("Viewer")
	viewer.Put("/contacts/"+owner.ShortID, api.ContactCreate{Source: api.ContactSourceID}).RequireStatus(http.StatusNoContent)
	input := buildLinkCreate("Secret", createGroup(owner, "Drafts"))
	input.IsPublic = false

	owner.Post("/links", input).RequireStatus(http.StatusCreated)

	for _, path := range []string{"/links", "/p/" + owner.ShortID, "/network/feed"} {
		assert.NotRegexp(t, "Secret|Drafts|"+input.ID.String(), string(viewer.Get(path).RequireStatus(http.StatusOK).Body), path)
	}
}

func TestCreateLinksAppendsInRequestOrder(t *testing.T) {
	_, owner := startServer(t)
	socialID := createGroup(owner, "Social")
	createLink(owner, "a", socialID)

	response := owner.Post("/links/batch", api.LinkBatchCreate{Links: []api.LinkCreate{
		buildLinkCreate("b", socialID), buildLinkCreate("c", nil), buildLinkCreate("d", socialID), buildLinkCreate("e", socialID),
	}})

	assert.Equal(t, "Social[a b d e] [c]", formatLibrary(testserver.Decode[api.LinkLibrary](response, http.StatusCreated)))
}

func TestCreateLinksStoresNoneWhenOneIsRefused(t *testing.T) {
	server, owner := startServer(t)
	validInput := buildLinkCreate("valid", nil)

	for expectedCode, refusedInput := range map[api.ErrorCode]api.LinkCreate{
		api.ErrorCodeInvalidHandle:     {Platform: "x", Handle: new("not.valid")},
		api.ErrorCodeLinkGroupNotFound: buildLinkCreate("unknown group", new(uuid.New())),
		api.ErrorCodeIDConflict:        validInput,
	} {
		server.AssertUnchanged(func() {
			owner.Post("/links/batch", api.LinkBatchCreate{Links: []api.LinkCreate{validInput, refusedInput}}).RequireError(expectedCode)
		})
	}
}
