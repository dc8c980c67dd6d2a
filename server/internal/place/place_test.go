package place_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

const (
	munichID   = "geonames:2867714"
	heathrowID = "ourairports:2434"
)

func startServer(t *testing.T) (*testserver.Server, testserver.User) {
	t.Helper()
	server := testserver.New(t)
	return server, server.CreateUser("Owner")
}

func searchPlaces(user testserver.User, query string) []api.PlaceSearchResult {
	return testserver.Decode[api.PlaceSearchResults](user.Get("/places/search?q="+url.QueryEscape(query)), http.StatusOK).Items
}

func createPlace(owner testserver.User, providerPlaceID string) api.Place {
	return testserver.Decode[api.Place](owner.Post("/places", api.PlaceCreate{ProviderPlaceID: providerPlaceID}), http.StatusCreated)
}

func createPlaces(server *testserver.Server, owner testserver.User, placeCount int) []api.Place {
	var places []api.Place
	for _, result := range searchPlaces(owner, "port")[:placeCount] {
		server.Clock.Advance(time.Second)
		places = append(places, createPlace(owner, result.ProviderPlaceID))
	}
	return places
}

func TestSearchPlacesNamesResultsInTheCallersLocale(t *testing.T) {
	server, user := startServer(t)
	server.UpdateUser(user, "locale", api.LocaleDe)

	assert.Equal(t, api.PlaceSearchResult{
		Kind: api.PlaceKindCity, ProviderPlaceID: munichID, Name: "München", Address: "Bayern, Deutschland", Lat: 48.13743, Lng: 11.57549,
	}, searchPlaces(user, "munich")[0])
}

func TestSearchPlacesReturnsAnEmptyListWithoutAMatch(t *testing.T) {
	_, user := startServer(t)

	assert.Equal(t, []api.PlaceSearchResult{}, searchPlaces(user, "%%"))
}

func TestSearchPlacesRequiresTwoCharacters(t *testing.T) {
	_, user := startServer(t)

	user.Get("/places/search?q=m+").RequireError(api.ErrorCodeInvalidRequest)
}

func TestCreatePlaceCopiesTheLocationInTheOwnersLocale(t *testing.T) {
	server, owner := startServer(t)
	server.UpdateUser(owner, "locale", api.LocaleFr)
	placeID := uuid.New()

	response := owner.Post("/places", api.PlaceCreate{ID: &placeID, ProviderPlaceID: heathrowID})

	assert.Equal(t, api.Place{
		ID: placeID, Kind: api.PlaceKindAirport, ProviderPlaceID: heathrowID, Name: "London Heathrow Airport (LHR)",
		Address: "Londres, Royaume-Uni", Lat: 51.4706, Lng: -0.46194, CreatedAt: testserver.StartTime,
	}, testserver.Decode[api.Place](response, http.StatusCreated))
}

func TestCreatePlaceRejectsAnUnknownLocation(t *testing.T) {
	server, owner := startServer(t)

	server.AssertUnchanged(func() {
		owner.Post("/places", api.PlaceCreate{ProviderPlaceID: "geonames:1"}).RequireError(api.ErrorCodeNotFound)
	})
}

func TestCreatePlaceReturns403AtFreeLimit(t *testing.T) {
	server, owner := startServer(t)
	createPlaces(server, owner, 5)

	server.AssertUnchanged(func() {
		owner.Post("/places", api.PlaceCreate{ProviderPlaceID: munichID}).
			RequireStatus(http.StatusForbidden).RequireError(api.ErrorCodePlaceLimitReached)
	})
}

func TestCreatePlaceReturnsTheStoredPlaceEvenAtFreeLimit(t *testing.T) {
	server, owner := startServer(t)
	expected := createPlaces(server, owner, 5)[2]

	for name, input := range map[string]api.PlaceCreate{
		"same id":       {ID: &expected.ID, ProviderPlaceID: munichID},
		"same location": {ID: new(uuid.New()), ProviderPlaceID: expected.ProviderPlaceID},
	} {
		server.AssertUnchanged(func() {
			assert.Equal(t, expected, testserver.Decode[api.Place](owner.Post("/places", input), http.StatusCreated), name)
		})
	}
}

func TestTwentyConcurrentCreatesAtFourPlacesLeaveFive(t *testing.T) {
	server, owner := startServer(t)
	createPlaces(server, owner, 4)
	results := searchPlaces(owner, "ber")

	responses := testserver.RunConcurrently(20, func(index int) testserver.Response {
		return owner.Post("/places", api.PlaceCreate{ProviderPlaceID: results[index].ProviderPlaceID})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusForbidden: 19}, testserver.CountStatuses(responses))
	assert.Equal(t, 5, server.CountRows("places"))
}

func TestPlacesAboveTheFreeLimitStayAfterProExpires(t *testing.T) {
	server, owner := startServer(t)
	server.GrantPro(owner)
	places := createPlaces(server, owner, 7)

	server.Clock.Advance(30 * 24 * time.Hour)

	owner.Post("/places", api.PlaceCreate{ProviderPlaceID: munichID}).RequireError(api.ErrorCodePlaceLimitReached)
	owner.Patch("/places/"+places[6].ID.String(), api.PlaceUpdate{Name: "Studio"}).RequireStatus(http.StatusOK)
	assert.Len(t, testserver.ListAll[api.Place](owner, "/places"), 7)
}

func TestListPlacesPagesNewestFirst(t *testing.T) {
	server, owner := startServer(t)
	places := createPlaces(server, owner, 3)

	assert.Equal(t, []api.Place{places[2], places[1], places[0]}, testserver.ListAll[api.Place](owner, "/places?limit=2"))
}

func TestRenamePlaceChangesOnlyItsName(t *testing.T) {
	server, owner := startServer(t)
	places := createPlaces(server, owner, 2)

	response := owner.Patch("/places/"+places[0].ID.String(), api.PlaceUpdate{Name: " Home\nstudio "})

	places[0].Name = "Home studio"
	assert.Equal(t, places[0], testserver.Decode[api.Place](response, http.StatusOK))
	assert.ElementsMatch(t, places, testserver.ListAll[api.Place](owner, "/places"))
}

func TestDeletePlaceCanBeRepeated(t *testing.T) {
	server, owner := startServer(t)
	places := createPlaces(server, owner, 2)

	owner.Delete("/places/" + places[0].ID.String()).RequireStatus(http.StatusNoContent)
	owner.Delete("/places/" + places[0].ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, places[1:], testserver.ListAll[api.Place](owner, "/places"))
}

func TestAnotherUserCannotReadOrChangeAPlace(t *testing.T) {
	server, owner := startServer(t)
	other := server.CreateUser("Other")
	place := createPlace(owner, munichID)

	server.AssertUnchanged(func() {
		assert.Empty(t, testserver.ListAll[api.Place](other, "/places"))
		other.Post("/places", api.PlaceCreate{ID: &place.ID, ProviderPlaceID: munichID}).RequireError(api.ErrorCodeIDConflict)
		other.Patch("/places/"+place.ID.String(), api.PlaceUpdate{Name: "Mine"}).RequireError(api.ErrorCodeNotFound)
		other.Delete("/places/" + place.ID.String()).RequireStatus(http.StatusNoContent)
	})
}
