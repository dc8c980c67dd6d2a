package link_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

const proDuration = 30 * 24 * time.Hour

func TestCreateLinkReturns403AtFreeLimitOfPublicAndPrivateLinks(t *testing.T) {
	server, owner := startServer(t)
	insertLinks(server, owner, 10)

	server.AssertUnchanged(func() {
		owner.Post("/links", buildLinkCreate("a", nil)).RequireStatus(http.StatusForbidden).RequireError(api.ErrorCodeLinkLimitReached)
	})
}

func TestTwentyConcurrentCreatesAtNineLinksLeaveTen(t *testing.T) {
	server, owner := startServer(t)
	insertLinks(server, owner, 9)

	responses := testserver.RunConcurrently(20, func(int) testserver.Response { return owner.Post("/links", buildLinkCreate("a", nil)) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusForbidden: 19}, testserver.CountStatuses(responses))
	assert.Equal(t, 10, server.CountRows("links"))
}

func TestCreateLinksStoresNoneWhenTheyExceedTheFreeLimit(t *testing.T) {
	server, owner := startServer(t)
	insertLinks(server, owner, 9)
	batch := api.LinkBatchCreate{Links: []api.LinkCreate{buildLinkCreate("a", nil), buildLinkCreate("b", nil)}}

	server.AssertUnchanged(func() { owner.Post("/links/batch", batch).RequireError(api.ErrorCodeLinkLimitReached) })
}

func TestRepeatedCreateSucceedsAtFreeLimit(t *testing.T) {
	server, owner := startServer(t)
	insertLinks(server, owner, 8)
	batch := api.LinkBatchCreate{Links: []api.LinkCreate{buildLinkCreate("a", nil), buildLinkCreate("b", nil)}}
	owner.Post("/links/batch", batch).RequireStatus(http.StatusCreated)

	server.AssertUnchanged(func() {
		owner.Post("/links/batch", batch).RequireStatus(http.StatusCreated)
		owner.Post("/links", batch.Links[1]).RequireStatus(http.StatusCreated)
	})
}

func TestDeletingALinkAtFreeLimitAllowsAnother(t *testing.T) {
	server, owner := startServer(t)
	insertLinks(server, owner, 10)

	owner.Delete(buildLinkPath(getLibrary(owner).Links[0].ID)).RequireStatus(http.StatusNoContent)

	owner.Post("/links", buildLinkCreate("a", nil)).RequireStatus(http.StatusCreated)
}

func TestProLiftsTheLimitUntilItExpires(t *testing.T) {
	server, owner := startServer(t)
	server.GrantPro(owner)
	insertLinks(server, owner, 10)

	owner.Post("/links", buildLinkCreate("a", nil)).RequireStatus(http.StatusCreated)
	server.Clock.Advance(proDuration)

	owner.Post("/links", buildLinkCreate("b", nil)).RequireError(api.ErrorCodeLinkLimitReached)
}

func TestLinksStayEditableAfterProExpires(t *testing.T) {
	server, owner := startServer(t)
	server.GrantPro(owner)
	insertLinks(server, owner, 11)
	link := createLink(owner, "before", nil)
	server.Clock.Advance(proDuration)

	updated := updateLink(owner, link.ID, jsonObject{"title": "after"})

	assert.Equal(t, new("after"), updated.Title)
	assert.Len(t, getLibrary(owner).Links, 12)
}
