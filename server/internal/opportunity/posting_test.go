package opportunity_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func buildOpportunityCreate() api.OpportunityCreate {
	return api.OpportunityCreate{
		Kind: api.OpportunityKindCrew, Title: "Boom operator", Description: "One weekend.\nMeals included.", Category: api.CategoryAudio,
	}
}

func TestCreateOpportunityReturnsOpenOpportunityWithoutApplicants(t *testing.T) {
	poster := testserver.New(t).CreateUser("Maya")

	actual := testserver.Decode[api.Opportunity](poster.Post("/opportunities", buildOpportunityCreate()), http.StatusCreated)

	assert.Equal(t, api.Opportunity{
		ID:               actual.ID,
		Poster:           api.UserSummary{ShortID: poster.ShortID, DisplayName: "Maya", Category: api.CategoryOther},
		Kind:             api.OpportunityKindCrew,
		Title:            "Boom operator",
		Description:      "One weekend.\nMeals included.",
		Category:         api.CategoryAudio,
		Status:           api.OpportunityStatusOpen,
		CreatedAt:        testserver.StartTime,
		ApplicantSummary: &api.ApplicantSummary{CountCursor: "0", RecentApplicants: []api.UserSummary{}},
	}, actual)
}

func TestCreateOpportunityStoresPastedTitleOnOneLine(t *testing.T) {
	poster := testserver.New(t).CreateUser("Maya")

	assert.Equal(t, "Boom operator", poster.PostOpportunity(" Boom\r\n operator\n").Title)
}

func TestCreateOpportunityAcceptsMaximumLengths(t *testing.T) {
	poster := testserver.New(t).CreateUser("Maya")
	input := buildOpportunityCreate()
	input.Title, input.Description = strings.Repeat("🎬", 80), strings.Repeat("🎬", 2000)

	poster.Post("/opportunities", input).RequireStatus(http.StatusCreated)
}

func TestCreateOpportunityNamesTheInvalidField(t *testing.T) {
	f := newFixture(t)
	for expected, override := range map[api.FieldError]func(*api.OpportunityCreate){
		{Field: "title", Rule: "min=1"}:          func(input *api.OpportunityCreate) { input.Title = " \n" },
		{Field: "title", Rule: "max=80"}:         func(input *api.OpportunityCreate) { input.Title = strings.Repeat("a", 81) },
		{Field: "description", Rule: "max=2000"}: func(input *api.OpportunityCreate) { input.Description = strings.Repeat("a", 2001) },
		{Field: "kind", Rule: "enum"}:            func(input *api.OpportunityCreate) { input.Kind = "" },
	} {
		input := buildOpportunityCreate()
		override(&input)
		f.AssertUnchanged(func() {
			actual := f.poster.Post("/opportunities", input).RequireError(api.ErrorCodeInvalidRequest)
			assert.Equal(t, &[]api.FieldError{expected}, actual.FieldErrors)
		})
	}
}

func TestConcurrentRetriesCreateOneOpportunity(t *testing.T) {
	server := testserver.New(t)
	poster := server.CreateUser("Maya")
	input := buildOpportunityCreate()
	input.ID = new(uuid.New())

	responses := testserver.RunConcurrently(5, func(int) testserver.Response { return poster.Post("/opportunities", input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5}, testserver.CountStatuses(responses))
	assert.Equal(t, 1, server.CountRows("opportunities"))
}

func TestCreateOpportunityRefusesAnotherUsersID(t *testing.T) {
	f := newFixture(t)
	otherUser := f.CreateUser("Noor")
	input := buildOpportunityCreate()
	input.ID = &f.opportunity.ID

	f.AssertUnchanged(func() { otherUser.Post("/opportunities", input).RequireError(api.ErrorCodeIDConflict) })
}

func TestUpdateOpportunityChangesOnlyGivenFields(t *testing.T) {
	f := newFixture(t)
	expected := f.opportunity
	expected.Title, expected.Kind, expected.Category = "Colorist", api.OpportunityKindCrew, api.CategoryFilmmaker

	response := f.poster.Patch(f.path, api.OpportunityUpdate{Title: &expected.Title, Kind: &expected.Kind, Category: &expected.Category})

	assert.Equal(t, expected, testserver.Decode[api.Opportunity](response, http.StatusOK))
}

func TestUpdateOpportunityRefreshesSearch(t *testing.T) {
	f := newFixture(t)
	viewer := f.CreateUser("Noor")

	f.poster.Patch(f.path, api.OpportunityUpdate{Description: new("Now in Porto.")}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Video editor"}, listTitles(viewer, "/opportunities?q=porto"))
	assert.Empty(t, listTitles(viewer, "/opportunities?q=lisbon"))
}

func TestUpdateOpportunityRefusesOtherUsers(t *testing.T) {
	f := newFixture(t)
	otherUser := f.CreateUser("Noor")

	f.AssertUnchanged(func() {
		otherUser.Patch(f.path, api.OpportunityUpdate{Title: new("Colorist")}).RequireError(api.ErrorCodeOpportunityUnavailable)
	})
}

func TestReopenedOpportunityAcceptsApplications(t *testing.T) {
	f := newFixture(t)
	f.closeOpportunity().RequireStatus(http.StatusOK)

	f.poster.Patch(f.path, api.OpportunityUpdate{Status: new(api.OpportunityStatusOpen)}).RequireStatus(http.StatusOK)

	f.sendApplication(f.CreateUser("Noor")).RequireStatus(http.StatusCreated)
}
