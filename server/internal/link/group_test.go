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

func TestCreateLinkGroupAppendsAfterADeletion(t *testing.T) {
	_, owner := startServer(t)
	deletedID := createGroup(owner, "Deleted")
	createGroup(owner, "Work")
	owner.Delete("/link-groups/" + deletedID.String()).RequireStatus(http.StatusNoContent)
	groupID := uuid.New()

	response := owner.Post("/link-groups", api.LinkGroupCreate{ID: &groupID, Name: " Side\nprojects "})

	assert.Equal(t, api.LinkGroup{ID: groupID, Name: "Side projects", Position: 2}, testserver.Decode[api.LinkGroup](response, http.StatusCreated))
}

func TestCreateLinkGroupRequires1To30Characters(t *testing.T) {
	_, owner := startServer(t)

	owner.Post("/link-groups", api.LinkGroupCreate{Name: strings.Repeat("é", 30)}).RequireStatus(http.StatusCreated)
	owner.Post("/link-groups", api.LinkGroupCreate{Name: strings.Repeat("a", 31)}).RequireError(api.ErrorCodeInvalidRequest)
	owner.Post("/link-groups", api.LinkGroupCreate{Name: "  "}).RequireError(api.ErrorCodeInvalidRequest)
}

func TestRepeatedCreateLinkGroupReturnsTheStoredGroup(t *testing.T) {
	server, owner := startServer(t)
	groupID := createGroup(owner, "Work")

	server.AssertUnchanged(func() {
		response := owner.Post("/link-groups", api.LinkGroupCreate{ID: groupID, Name: "Changed"})

		assert.Equal(t, api.LinkGroup{ID: *groupID, Name: "Work"}, testserver.Decode[api.LinkGroup](response, http.StatusCreated))
	})
}

func TestRenameLinkGroupChangesOnlyThatGroup(t *testing.T) {
	_, owner := startServer(t)
	groupID := createGroup(owner, "Work")
	createGroup(owner, "Social")

	owner.Patch("/link-groups/"+groupID.String(), api.LinkGroupUpdate{Name: "Clients"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Clients[] Social[] []", formatLibrary(getLibrary(owner)))
}

func TestDeleteLinkGroupAppendsItsLinksToTheUngroupedOnes(t *testing.T) {
	_, owner := startServer(t)
	groupID := createGroup(owner, "Work")
	createLink(owner, "a", groupID)
	createLink(owner, "b", groupID)
	createLink(owner, "c", nil)
	createLink(owner, "d", nil)

	owner.Delete("/link-groups/" + groupID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "[c d a b]", formatLibrary(getLibrary(owner)))
}

func TestAnotherUserCannotChangeAGroupByItsID(t *testing.T) {
	server, owner := startServer(t)
	other := server.CreateUser("Other")
	createGroup(owner, "Social")
	groupID := createGroup(owner, "Work")
	createLink(owner, "a", groupID)
	groupPath := "/link-groups/" + groupID.String()

	server.AssertUnchanged(func() {
		other.Post("/link-groups", api.LinkGroupCreate{ID: groupID, Name: "Mine"}).RequireError(api.ErrorCodeIDConflict)
		other.Patch(groupPath, api.LinkGroupUpdate{Name: "Mine"}).RequireError(api.ErrorCodeLinkGroupNotFound)
		other.Put("/links/order", api.LinkOrder{GroupIds: &[]uuid.UUID{*groupID}}).RequireStatus(http.StatusOK)
		other.Delete(groupPath).RequireStatus(http.StatusNoContent)
	})
}
