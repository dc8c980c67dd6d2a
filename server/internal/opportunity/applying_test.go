package opportunity_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func TestCreateApplicationReturnsSubmittedApplication(t *testing.T) {
	f := newFixture(t)

	actual := f.CreateUser("Noor").SubmitApplication(f.opportunity, "Here is my reel.")

	assert.Equal(t, api.OwnApplication{
		ID: actual.ID,
		Opportunity: &api.OpportunitySummary{
			ID: f.opportunity.ID, Poster: f.opportunity.Poster, Kind: api.OpportunityKindHiring,
			Title: "Video editor", Category: api.CategoryVideoEditor, Status: api.OpportunityStatusOpen,
		},
		Message:   "Here is my reel.",
		Status:    api.ApplicationStatusSubmitted,
		CreatedAt: testserver.StartTime,
	}, actual)
}

func TestCreateApplicationSendsEventToPoster(t *testing.T) {
	f := newFixture(t)
	socket := f.OpenSocket(f.poster)

	applicant := f.createApplicant("Noor", "")

	assert.Equal(t, []api.Event{f.buildEvent(api.EventTypeApplicationNew, applicant)}, socket.ReadCommittedEvents())
}

func TestCreateApplicationRefusesMessageOver500Characters(t *testing.T) {
	f := newFixture(t)
	user := f.CreateUser("Noor")
	input := api.ApplicationCreate{Message: new(strings.Repeat("a", 501))}

	f.AssertUnchanged(func() { user.Post(f.path+"/applications", input).RequireError(api.ErrorCodeInvalidRequest) })
}

func TestCreateApplicationRefusesOwnOpportunity(t *testing.T) {
	f := newFixture(t)

	f.AssertUnchanged(func() { f.sendApplication(f.poster).RequireError(api.ErrorCodeOwnOpportunity) })
}

func TestCreateApplicationRefusesClosedOpportunity(t *testing.T) {
	f := newFixture(t)
	user := f.CreateUser("Noor")
	f.closeOpportunity().RequireStatus(http.StatusOK)
	input := api.ApplicationCreate{AddPosterAsContact: new(true)}

	f.AssertUnchanged(func() { user.Post(f.path+"/applications", input).RequireError(api.ErrorCodeOpportunityClosed) })
}

func TestCreateApplicationLosesRaceAgainstClosing(t *testing.T) {
	f := newFixture(t)
	user := f.CreateUser("Noor")

	responses := f.RaceInOrder("users", []uuid.UUID{f.poster.ID},
		f.closeOpportunity, func() testserver.Response { return f.sendApplication(user) })

	responses[1].RequireError(api.ErrorCodeOpportunityClosed)
	assert.Zero(t, f.CountRows("applications"))
}

func TestCreateApplicationLosesRaceAgainstBlock(t *testing.T) {
	f := newFixture(t)
	user := f.CreateUser("Noor")

	responses := f.RaceInOrder("users", []uuid.UUID{f.poster.ID, user.ID},
		func() testserver.Response { return f.poster.Put("/blocks/"+user.ShortID, nil) },
		func() testserver.Response { return f.sendApplication(user) })

	responses[1].RequireError(api.ErrorCodeOpportunityUnavailable)
	assert.Zero(t, f.CountRows("applications"))
}

func TestConcurrentApplicationsOfOneUserStoreOne(t *testing.T) {
	f := newFixture(t)
	user := f.CreateUser("Noor")

	responses := testserver.RunConcurrently(10, func(int) testserver.Response { return f.sendApplication(user) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 9}, testserver.CountStatuses(responses))
	assert.Equal(t, 1, f.CountRows("applications"))
}

func TestCreateApplicationRefusesSecondApplicationAfterWithdrawal(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")
	applicant.withdrawApplication().RequireStatus(http.StatusNoContent)

	f.AssertUnchanged(func() { f.sendApplication(applicant.User).RequireError(api.ErrorCodeAlreadyApplied) })
}

func TestRetriedApplicationIsReturnedAfterClosing(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "Here is my reel.")
	f.closeOpportunity().RequireStatus(http.StatusOK)

	f.AssertUnchanged(func() {
		response := applicant.Post(f.path+"/applications", api.ApplicationCreate{ID: &applicant.applicationID})
		assert.Equal(t, "Here is my reel.", testserver.Decode[api.OwnApplication](response, http.StatusCreated).Message)
	})
}

func TestCreateApplicationRefusesAnotherUsersID(t *testing.T) {
	f := newFixture(t)
	input := api.ApplicationCreate{ID: new(f.createApplicant("Noor", "").applicationID)}
	otherUser := f.CreateUser("Ravi")

	f.AssertUnchanged(func() { otherUser.Post(f.path+"/applications", input).RequireError(api.ErrorCodeIDConflict) })
}

func TestPosterCanSendProposalOnlyWhenApplicantAddedThem(t *testing.T) {
	f := newFixture(t)
	for addPosterAsContact, expectedStatus := range map[bool]int{true: http.StatusCreated, false: http.StatusForbidden} {
		user := f.CreateUser("Noor")
		user.Post(f.path+"/applications", api.ApplicationCreate{AddPosterAsContact: &addPosterAsContact}).
			RequireStatus(http.StatusCreated)

		f.poster.Post("/proposals", api.ProposalCreate{RecipientShortID: user.ShortID, Title: "Offer", Body: "Start Monday?"}).
			RequireStatus(expectedStatus)
	}
}

func TestListOwnApplicationsPagesOwnNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.createApplicant("Ravi", "other")
	applicant := f.createApplicant("Noor", "first")
	f.Clock.Advance(time.Minute)
	applicant.SubmitApplication(f.poster.PostOpportunity("Gaffer"), "second")

	actual := testserver.ListAll[api.OwnApplication](applicant.User, "/me/applications?limit=1")

	require.Len(t, actual, 2)
	assert.Equal(t, []string{"second", "first"}, []string{actual[0].Message, actual[1].Message})
}

func TestListOwnApplicationsShowsClosedOpportunity(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")
	f.closeOpportunity().RequireStatus(http.StatusOK)

	assert.Equal(t, api.OpportunityStatusClosed, applicant.getApplication().Opportunity.Status)
}

func TestApplicationToHiddenPosterStaysAsPlaceholder(t *testing.T) {
	for cause, hideUser := range testserver.HidingCauses {
		t.Run(cause, func(t *testing.T) {
			f := newFixture(t)
			applicant := f.createApplicant("Noor", "Here is my reel.")
			expected := applicant.getApplication()
			expected.Opportunity = nil

			hideUser(f.Server, applicant.User, f.poster)

			assert.Equal(t, expected, applicant.getApplication())
		})
	}
}
