package link_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func tapLink(viewer testserver.Client, linkID uuid.UUID) testserver.Response {
	return viewer.Post(buildLinkPath(linkID)+"/taps", nil)
}

func listTapCounts(owner testserver.User) []int {
	var tapCounts []int
	for _, link := range getLibrary(owner).Links {
		tapCounts = append(tapCounts, link.TapCount)
	}
	return tapCounts
}

func TestRecordLinkTapCountsEveryTap(t *testing.T) {
	server, owner := startServer(t)
	viewer := server.CreateUser("Viewer")
	link := server.InsertLink(owner, true)
	server.InsertLink(owner, true)

	tapLink(viewer.Client, link.ID).RequireStatus(http.StatusNoContent)
	tapLink(viewer.Client, link.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []int{2, 0}, listTapCounts(owner))
}

func TestRecordLinkTapDoesNotCountTheOwner(t *testing.T) {
	server, owner := startServer(t)
	publicLink, privateLink := server.InsertLink(owner, true), server.InsertLink(owner, false)

	server.AssertUnchanged(func() {
		tapLink(owner.Client, publicLink.ID).RequireStatus(http.StatusNoContent)
		tapLink(owner.Client, privateLink.ID).RequireStatus(http.StatusNoContent)
	})
}

func TestRecordLinkTapRefusesAPrivateLinkLikeAnUnknownOne(t *testing.T) {
	server, owner := startServer(t)
	viewer := server.CreateUser("Viewer")
	privateLink := server.InsertLink(owner, false)
	expected := tapLink(viewer.Client, uuid.New()).RequireError(api.ErrorCodeLinkUnavailable)

	server.AssertUnchanged(func() {
		assert.Equal(t, expected, tapLink(viewer.Client, privateLink.ID).RequireError(api.ErrorCodeLinkUnavailable))
	})
}

func TestRecordLinkTapRefusesTheLinkOfAHiddenOwner(t *testing.T) {
	for cause, hideOwner := range testserver.HidingCauses {
		t.Run(cause, func(t *testing.T) {
			server, owner := startServer(t)
			viewer := server.CreateUser("Viewer")
			link := server.InsertLink(owner, true)
			hideOwner(server, viewer, owner)

			server.AssertUnchanged(func() { tapLink(viewer.Client, link.ID).RequireError(api.ErrorCodeLinkUnavailable) })
		})
	}
}

func TestConcurrentTapsOnTwoServersAreNumberedWithoutGaps(t *testing.T) {
	server, owner := startServer(t)
	viewer := server.CreateUser("Viewer")
	clients := []testserver.Client{viewer.Client, server.StartReplica().NewClient(viewer.Token)}
	linkIDs := []uuid.UUID{server.InsertLink(owner, true).ID, server.InsertLink(owner, true).ID, server.InsertLink(owner, true).ID}

	responses := testserver.RunConcurrently(120, func(index int) testserver.Response { return tapLink(clients[index%2], linkIDs[index%3]) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 120}, testserver.CountStatuses(responses))
	assert.Equal(t, []int{40, 40, 40}, listTapCounts(owner))
	var distinctNumberCount int
	require.NoError(t, server.DB.Table("link_taps").Select("count(DISTINCT (link_id, tap_number))").
		Where("tap_number BETWEEN 1 AND 40").Find(&distinctNumberCount).Error)
	assert.Equal(t, 120, distinctNumberCount)
}

func TestConcurrentTapsEachGetTheirOwnResult(t *testing.T) {
	server, owner := startServer(t)
	viewer := server.CreateUser("Viewer")
	publicID, privateID, failingID := server.InsertLink(owner, true).ID, server.InsertLink(owner, false).ID, server.InsertLink(owner, true).ID
	require.NoError(t, server.DB.Exec(fmt.Sprintf("ALTER TABLE link_taps ADD CHECK (link_id <> '%s')", failingID)).Error)
	linkIDs := []uuid.UUID{publicID, privateID, failingID}
	expectedStatuses := []int{http.StatusNoContent, http.StatusNotFound, http.StatusInternalServerError}

	responses := testserver.RunConcurrently(30, func(index int) testserver.Response { return tapLink(viewer.Client, linkIDs[index%3]) })

	for index, response := range responses {
		response.RequireStatus(expectedStatuses[index%3])
	}
	assert.Equal(t, []int{10, 0, 0}, listTapCounts(owner))
}

func TestTapsDoNotDeadlockWithLibraryUpdates(t *testing.T) {
	server, owner := startServer(t)
	viewer := server.CreateUser("Viewer")
	groupIDs := []*uuid.UUID{nil, createGroup(owner, "Work")}
	var linkIDs []uuid.UUID
	for range 9 {
		linkIDs = append(linkIDs, server.InsertLink(owner, true).ID)
	}

	responses := testserver.RunConcurrently(150, func(index int) testserver.Response {
		if index%5 == 0 {
			return owner.Patch("/links/batch", jsonObject{"ids": linkIDs, "isPublic": true, "groupId": groupIDs[index%2]})
		}
		return tapLink(viewer.Client, linkIDs[index%9])
	})

	assert.Equal(t, map[int]int{http.StatusOK: 30, http.StatusNoContent: 120}, testserver.CountStatuses(responses))
	assert.Equal(t, 120, server.CountRows("link_taps"))
}
