package opportunity_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func TestListOpportunitiesPagesNewestFirst(t *testing.T) {
	f := newFixture(t)
	for _, title := range []string{"Gaffer", "Colorist"} {
		f.Clock.Advance(time.Minute)
		f.poster.PostOpportunity(title)
	}

	actual := listTitles(f.CreateUser("Noor"), "/opportunities?limit=2")

	assert.Equal(t, []string{"Colorist", "Gaffer", "Video editor"}, actual)
}

func TestListOpportunitiesOmitsOwn(t *testing.T) {
	assert.Empty(t, listTitles(newFixture(t).poster, "/opportunities"))
}

func TestListOpportunitiesOmitsClosed(t *testing.T) {
	f := newFixture(t)
	f.closeOpportunity().RequireStatus(http.StatusOK)

	assert.Empty(t, listTitles(f.CreateUser("Noor"), "/opportunities"))
}

func TestListOpportunitiesAppliesSearchAndFilters(t *testing.T) {
	f := newFixture(t)
	viewer := f.CreateUser("Noor")
	f.poster.PostOpportunity("Régisseur", func(input *api.OpportunityCreate) {
		input.Kind, input.Category, input.Description = api.OpportunityKindCrew, api.CategoryAudio, "100% remote"
	})

	for query, expected := range map[string][]string{
		"q=REGIS":                    {"Régisseur"},
		"q=in+lisbon":                {"Video editor"},
		"q=" + url.QueryEscape("%"):  {"Régisseur"},
		"q=_":                        {},
		"q=editor+three":             {},
		"kind=crew":                  {"Régisseur"},
		"category=video_editor":      {"Video editor"},
		"kind=hiring&category=audio": {},
	} {
		assert.Equal(t, expected, listTitles(viewer, "/opportunities?"+query), query)
	}
}

func TestListOpportunitiesMarksOnlyTheCallersApplication(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")

	applied := testserver.ListAll[api.Opportunity](applicant.User, "/opportunities")[0]
	notApplied := testserver.ListAll[api.Opportunity](f.CreateUser("Ravi"), "/opportunities")[0]

	assert.Equal(t, &api.ApplicationReference{ID: applicant.applicationID, Status: api.ApplicationStatusSubmitted}, applied.OwnApplication)
	assert.Nil(t, notApplied.OwnApplication)
}

func TestOnlyThePosterReceivesApplicantCounts(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")

	assert.Nil(t, testserver.Decode[api.Opportunity](applicant.Get(f.path), http.StatusOK).ApplicantSummary)
	assert.Nil(t, testserver.ListAll[api.Opportunity](applicant.User, "/opportunities")[0].ApplicantSummary)
}

func TestGetOpportunityReturnsClosedOpportunity(t *testing.T) {
	f := newFixture(t)
	f.closeOpportunity().RequireStatus(http.StatusOK)

	actual := testserver.Decode[api.Opportunity](f.CreateUser("Noor").Get(f.path), http.StatusOK)

	assert.Equal(t, api.OpportunityStatusClosed, actual.Status)
}

func TestListOwnOpportunitiesPagesOpenFirstThenNewest(t *testing.T) {
	f := newFixture(t)
	f.CreateUser("Noor").PostOpportunity("Stylist")
	for _, title := range []string{"Gaffer", "Colorist"} {
		f.Clock.Advance(-time.Minute)
		f.poster.PostOpportunity(title)
	}
	f.closeOpportunity().RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Gaffer", "Colorist", "Video editor"}, listTitles(f.poster, "/me/opportunities?limit=1"))
}

func TestApplicantSummaryCountsByStatusWithoutWithdrawn(t *testing.T) {
	f := newFixture(t)
	for status, applicantCount := range map[api.ApplicationStatus]int{"submitted": 3, "shortlisted": 2, "declined": 1} {
		for range applicantCount {
			f.setStatus(f.createApplicant("Noor", ""), status)
		}
	}
	f.createApplicant("Ravi", "").withdrawApplication().RequireStatus(http.StatusNoContent)

	actual := testserver.ListAll[api.Opportunity](f.poster, "/me/opportunities")[0].ApplicantSummary

	assert.Equal(t, []int{3, 2, 1}, []int{actual.SubmittedCount, actual.ShortlistedCount, actual.DeclinedCount})
}

func TestApplicantSummaryListsNewestThreeApplicants(t *testing.T) {
	f := newFixture(t)
	for _, name := range []string{"Ana", "Ben", "Cy", "Dev"} {
		f.createApplicant(name, "")
	}

	var actualNames []string
	for _, user := range f.getSummary().RecentApplicants {
		actualNames = append(actualNames, user.DisplayName)
	}

	assert.Equal(t, []string{"Dev", "Cy", "Ben"}, actualNames)
}
