package link_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func reorderLibrary(owner testserver.User, order api.LinkOrder) string {
	return formatLibrary(testserver.Decode[api.LinkLibrary](owner.Put("/links/order", order), http.StatusOK))
}

func TestReorderLinksMovesWithinAndAcrossGroups(t *testing.T) {
	_, owner := startServer(t)
	socialID, workID := createGroup(owner, "Social"), createGroup(owner, "Work")
	a, b, c, d := createLink(owner, "a", socialID), createLink(owner, "b", socialID), createLink(owner, "c", workID), createLink(owner, "d", nil)

	actual := reorderLibrary(owner, api.LinkOrder{
		GroupIds: &[]uuid.UUID{*workID, *socialID},
		Links:    &[]api.LinkOrderEntry{{ID: b.ID, GroupID: socialID}, {ID: d.ID, GroupID: socialID}, {ID: a.ID, GroupID: socialID}, {ID: c.ID}},
	})

	assert.Equal(t, "Work[] Social[b d a] [c]", actual)
}

func TestReorderLinksKeepsOmittedLinksAfterTheListedOnes(t *testing.T) {
	_, owner := startServer(t)
	workID := createGroup(owner, "Work")
	createLink(owner, "omitted1", nil)
	a, b := createLink(owner, "a", nil), createLink(owner, "b", nil)
	createLink(owner, "omitted2", nil)
	createLink(owner, "omitted3", workID)

	actual := reorderLibrary(owner, api.LinkOrder{Links: &[]api.LinkOrderEntry{{ID: b.ID}, {ID: a.ID}}})

	assert.Equal(t, "Work[omitted3] [b a omitted1 omitted2]", actual)
}

func TestReorderLinksKeepsOmittedGroupsAfterTheListedOnes(t *testing.T) {
	_, owner := startServer(t)
	createGroup(owner, "First")
	createGroup(owner, "Second")
	thirdID := createGroup(owner, "Third")

	actual := reorderLibrary(owner, api.LinkOrder{GroupIds: &[]uuid.UUID{uuid.New(), *thirdID}})

	assert.Equal(t, "Third[] First[] Second[] []", actual)
}

func TestReorderLinksIgnoresDeletedAndRepeatedLinkIDs(t *testing.T) {
	_, owner := startServer(t)
	a, b := createLink(owner, "a", nil), createLink(owner, "b", nil)

	actual := reorderLibrary(owner, api.LinkOrder{Links: &[]api.LinkOrderEntry{{ID: b.ID}, {ID: uuid.New()}, {ID: a.ID}, {ID: b.ID}}})

	assert.Equal(t, "[b a]", actual)
}

func TestReorderLinksUngroupsALinkSentWithAnotherUsersGroup(t *testing.T) {
	server, owner := startServer(t)
	link := createLink(owner, "a", createGroup(owner, "Work"))
	otherGroupID := createGroup(server.CreateUser("Other"), "Social")

	actual := reorderLibrary(owner, api.LinkOrder{Links: &[]api.LinkOrderEntry{{ID: link.ID, GroupID: otherGroupID}}})

	assert.Equal(t, "Work[] [a]", actual)
}

func TestReorderLinksAcceptsEmptyLists(t *testing.T) {
	_, owner := startServer(t)

	actual := reorderLibrary(owner, api.LinkOrder{GroupIds: &[]uuid.UUID{}, Links: &[]api.LinkOrderEntry{}})

	assert.Equal(t, "[]", actual)
}

func TestReorderLinksRollsBackTheGroupsWhenALinkUpdateFails(t *testing.T) {
	server, owner := startServer(t)
	socialID, workID := createGroup(owner, "Social"), createGroup(owner, "Work")
	link := createLink(owner, "a", socialID)
	require.NoError(t, server.DB.Exec("ALTER TABLE links ALTER group_id SET NOT NULL").Error)
	order := api.LinkOrder{GroupIds: &[]uuid.UUID{*workID, *socialID}, Links: &[]api.LinkOrderEntry{{ID: link.ID}}}

	server.AssertUnchanged(func() { owner.Put("/links/order", order).RequireError(api.ErrorCodeInternalError) })
}
