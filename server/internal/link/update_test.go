package link_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func TestUpdateLinkChangesOnlyTheGivenField(t *testing.T) {
	_, owner := startServer(t)
	expected := createLink(owner, "Reel", createGroup(owner, "Social"))

	for _, step := range []struct {
		body           jsonObject
		updateExpected func()
	}{
		{jsonObject{}, func() {}},
		{jsonObject{"pinned": true}, func() { expected.Pinned = true }},
		{jsonObject{"isPublic": false}, func() { expected.IsPublic = false }},
		{jsonObject{"pinned": false}, func() { expected.Pinned = false }},
		{jsonObject{"title": ""}, func() { expected.Title = nil }},
		{jsonObject{"platform": "x", "handle": "@maya"}, func() {
			expected.Platform, expected.Handle, expected.URL = "x", new("maya"), "https://x.com/maya"
		}},
		{jsonObject{"platform": "x", "url": "x.com/maya/status/1"}, func() { expected.Handle, expected.URL = nil, "https://x.com/maya/status/1" }},
		{jsonObject{"groupId": nil}, func() { expected.GroupID = nil }},
	} {
		step.updateExpected()

		assert.Equal(t, expected, updateLink(owner, expected.ID, step.body), "after %v", step.body)
	}
}

func TestRefusedUpdateLinkChangesNothing(t *testing.T) {
	server, owner := startServer(t)
	link := createLink(owner, "a", nil)

	for expectedCode, body := range map[api.ErrorCode]jsonObject{
		api.ErrorCodeInvalidRequest:    {"title": "b", "url": "example.org"},
		api.ErrorCodeHostMismatch:      {"title": "b", "platform": "instagram", "url": link.URL},
		api.ErrorCodeURLRequired:       {"title": "b", "platform": "spotify"},
		api.ErrorCodeLinkGroupNotFound: {"title": "b", "groupId": createGroup(server.CreateUser("Other"), "Social")},
	} {
		server.AssertUnchanged(func() { owner.Patch(buildLinkPath(link.ID), body).RequireError(expectedCode) })
	}
}

func TestUpdateLinkMovesToTheEndOfTheNewGroup(t *testing.T) {
	_, owner := startServer(t)
	workID := createGroup(owner, "Work")
	moved := createLink(owner, "moved", nil)
	createLink(owner, "a", workID)
	createLink(owner, "b", workID)

	updateLink(owner, moved.ID, jsonObject{"groupId": workID})

	assert.Equal(t, "Work[a b moved] []", formatLibrary(getLibrary(owner)))
}

func TestUpdateLinkKeepsItsPositionInTheSameGroup(t *testing.T) {
	_, owner := startServer(t)
	workID := createGroup(owner, "Work")
	first := createLink(owner, "a", workID)
	createLink(owner, "b", workID)

	updateLink(owner, first.ID, jsonObject{"groupId": workID, "title": "renamed"})

	assert.Equal(t, "Work[renamed b] []", formatLibrary(getLibrary(owner)))
}

func TestUnpinningReturnsALinkToItsProfilePosition(t *testing.T) {
	_, owner := startServer(t)
	first, second := createLink(owner, "a", nil), createLink(owner, "b", nil)
	getTopLinkID := func() uuid.UUID {
		return testserver.Decode[api.Profile](owner.Get("/p/"+owner.ShortID), http.StatusOK).Links[0].ID
	}

	updateLink(owner, second.ID, jsonObject{"pinned": true})
	require.Equal(t, second.ID, getTopLinkID())
	updateLink(owner, second.ID, jsonObject{"pinned": false})

	assert.Equal(t, first.ID, getTopLinkID())
}

func TestPublishedAtIsTheFirstTimeALinkBecomesPublic(t *testing.T) {
	server, owner := startServer(t)
	link := server.InsertLink(owner, false)

	for _, isPublic := range []bool{false, true, false, true} {
		server.Clock.Advance(time.Hour)
		updateLink(owner, link.ID, jsonObject{"isPublic": isPublic})
	}

	require.NoError(t, server.DB.Take(&link).Error)
	assert.Equal(t, new(testserver.StartTime.Add(2*time.Hour)), link.PublishedAt)
}

func TestUpdateLinksAppendsMovedLinksInRequestOrder(t *testing.T) {
	_, owner := startServer(t)
	workID := createGroup(owner, "Work")
	unmoved := createLink(owner, "a", workID)
	createLink(owner, "b", workID)
	first, second := createLink(owner, "c", nil), createLink(owner, "d", nil)
	createLink(owner, "e", nil)

	response := owner.Patch("/links/batch", jsonObject{"ids": []uuid.UUID{second.ID, unmoved.ID, first.ID, second.ID}, "groupId": workID})

	assert.Equal(t, "Work[a b d c] [e]", formatLibrary(testserver.Decode[api.LinkLibrary](response, http.StatusOK)))
}

func TestUpdateLinksChangesTheVisibilityOfTheListedLinks(t *testing.T) {
	_, owner := startServer(t)
	workID := createGroup(owner, "Work")
	expected := []api.Link{createLink(owner, "a", workID), createLink(owner, "b", workID), createLink(owner, "c", nil)}

	response := owner.Patch("/links/batch", jsonObject{"ids": []uuid.UUID{expected[0].ID, expected[2].ID}, "isPublic": false})

	expected[0].IsPublic, expected[2].IsPublic = false, false
	assert.Equal(t, expected, testserver.Decode[api.LinkLibrary](response, http.StatusOK).Links)
}

func TestDeleteLinkCanBeRepeated(t *testing.T) {
	_, owner := startServer(t)
	deleted := createLink(owner, "a", nil)
	createLink(owner, "b", nil)

	owner.Delete(buildLinkPath(deleted.ID)).RequireStatus(http.StatusNoContent)
	owner.Delete(buildLinkPath(deleted.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "[b]", formatLibrary(getLibrary(owner)))
}

func TestDeleteLinksDeletesOnlyTheListedLinks(t *testing.T) {
	_, owner := startServer(t)
	linkIDs := []uuid.UUID{createLink(owner, "a", nil).ID, createLink(owner, "b", nil).ID}
	createLink(owner, "c", nil)

	owner.Post("/links/batch-delete", api.LinkBatchDelete{Ids: linkIDs}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "[c]", formatLibrary(getLibrary(owner)))
}

func TestAnotherUserCannotChangeALinkByItsID(t *testing.T) {
	server, owner := startServer(t)
	other := server.CreateUser("Other")
	otherGroupID := createGroup(other, "Social")
	linkID := server.InsertLink(owner, false).ID

	server.AssertUnchanged(func() {
		other.Patch(buildLinkPath(linkID), jsonObject{"isPublic": true, "groupId": otherGroupID}).RequireError(api.ErrorCodeNotFound)
		other.Patch("/links/batch", jsonObject{"ids": []uuid.UUID{linkID}, "isPublic": true, "groupId": otherGroupID}).RequireStatus(http.StatusOK)
		other.Put("/links/order", api.LinkOrder{Links: &[]api.LinkOrderEntry{{ID: linkID, GroupID: otherGroupID}}}).RequireStatus(http.StatusOK)
		other.Delete(buildLinkPath(linkID)).RequireStatus(http.StatusNoContent)
		other.Post("/links/batch-delete", api.LinkBatchDelete{Ids: []uuid.UUID{linkID}}).RequireStatus(http.StatusNoContent)
	})
}
