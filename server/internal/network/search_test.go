package network_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func createDiscoverableUser(server *testserver.Server, name string) testserver.User {
	user := server.CreateUser(name)
	server.UpdateUser(user, "discoverable", true)
	return user
}

func TestSearchMatchesFoldedLiteralPrefix(t *testing.T) {
	server := testserver.New(t)
	viewer := server.CreateUser("Jonas")
	for _, name := range []string{"Émile", "İpek", "Jemma", "100% Film", "मुंबई Studio", "DJ🎧"} {
		createDiscoverableUser(server, name)
	}

	for query, expected := range map[string][]string{
		"em": {"Émile"}, "ÉMILE": {"Émile"}, "ip": {"İpek"}, "100%": {"100% Film"}, "मुं": {"मुंबई Studio"}, "dj": {"DJ🎧"},
		"%%": nil, "__": nil, `e\`: nil,
	} {
		assert.Equal(t, expected, listNames(viewer, "/users/search?q="+url.QueryEscape(query)), "query %q", query)
	}
}

func TestSearchOmitsUserWhoIsNotDiscoverable(t *testing.T) {
	server := testserver.New(t)
	server.CreateUser("Maya")

	assert.Empty(t, listNames(server.CreateUser("Jonas"), "/users/search?q=maya"))
}

func TestSearchOmitsTheCaller(t *testing.T) {
	viewer := createDiscoverableUser(testserver.New(t), "Jonas")

	assert.Empty(t, listNames(viewer, "/users/search?q=jo"))
}

func TestSearchFindsUpdatedName(t *testing.T) {
	server := testserver.New(t)
	createDiscoverableUser(server, "Maya").SetDisplayName("Łena").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Łena"}, listNames(server.CreateUser("Jonas"), "/users/search?q=le"))
}

func TestSearchRequiresTwoCharacters(t *testing.T) {
	testserver.New(t).CreateUser("Jonas").Get("/users/search?q=m%20").RequireError(api.ErrorCodeInvalidRequest)
}

func TestSearchFindsNobodyWhenQueryFoldsToFewerThanTwoCharacters(t *testing.T) {
	server := testserver.New(t)
	createDiscoverableUser(server, "Quinn")
	viewer := server.CreateUser("Jonas")

	for _, query := range []string{"q\u0301", "\u0301\u0301", "\u200E\u200F"} {
		assert.Empty(t, listNames(viewer, "/users/search?q="+url.QueryEscape(query)), "query %q", query)
	}
}

func TestSearchPagesByName(t *testing.T) {
	server := testserver.New(t)
	for _, name := range []string{"Maya", "Mats", "Maya", "marco"} {
		createDiscoverableUser(server, name)
	}

	actual := listNames(server.CreateUser("Jonas"), "/users/search?q=ma&limit=1")

	assert.Equal(t, []string{"marco", "Mats", "Maya", "Maya"}, actual)
}
