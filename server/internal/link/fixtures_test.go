package link_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

type jsonObject = map[string]any

func startServer(t *testing.T) (*testserver.Server, testserver.User) {
	t.Helper()
	server := testserver.New(t)
	return server, server.CreateUser("Owner")
}

func buildLinkCreate(title string, groupID *uuid.UUID) api.LinkCreate {
	return api.LinkCreate{ID: new(uuid.New()), Platform: "website", URL: new("example.com"), Title: &title, GroupID: groupID, IsPublic: true}
}

func createLink(owner testserver.User, title string, groupID *uuid.UUID) api.Link {
	return testserver.Decode[api.Link](owner.Post("/links", buildLinkCreate(title, groupID)), http.StatusCreated)
}

func updateLink(owner testserver.User, linkID uuid.UUID, body jsonObject) api.Link {
	return testserver.Decode[api.Link](owner.Patch(buildLinkPath(linkID), body), http.StatusOK)
}

func createGroup(owner testserver.User, name string) *uuid.UUID {
	return new(testserver.Decode[api.LinkGroup](owner.Post("/link-groups", api.LinkGroupCreate{Name: name}), http.StatusCreated).ID)
}

// insertLinks stores linkCount links, of which every second is private.
func insertLinks(server *testserver.Server, owner testserver.User, linkCount int) {
	for index := range linkCount {
		server.InsertLink(owner, index%2 == 0)
	}
}

func buildLinkPath(linkID uuid.UUID) string {
	return "/links/" + linkID.String()
}

func getLibrary(owner testserver.User) api.LinkLibrary {
	return testserver.Decode[api.LinkLibrary](owner.Get("/links"), http.StatusOK)
}

// formatLibrary returns the link titles by group, as in "Social[a b] Work[] [ungrouped]".
func formatLibrary(library api.LinkLibrary) string {
	titlesByGroupID := map[uuid.UUID][]string{}
	for _, link := range library.Links {
		groupID := uuid.Nil
		if link.GroupID != nil {
			groupID = *link.GroupID
		}
		titlesByGroupID[groupID] = append(titlesByGroupID[groupID], *link.Title)
	}
	var sections []string
	for _, group := range append(library.Groups, api.LinkGroup{}) {
		sections = append(sections, fmt.Sprintf("%s%v", group.Name, titlesByGroupID[group.ID]))
	}
	return strings.Join(sections, " ")
}
