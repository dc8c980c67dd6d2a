package opportunity_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func (f fixture) getApplication(applicant applicant) api.Application {
	return testserver.Decode[api.Application](f.poster.Get(applicant.path), http.StatusOK)
}

func TestListApplicationsPagesInEachSortOrder(t *testing.T) {
	f := newFixture(t)
	for _, name := range []string{"Zoe", "émile", "Ana", "Femi", "Ana"} {
		f.createApplicant(name, "")
	}

	assert.Equal(t, []string{"Ana", "Femi", "Ana", "émile", "Zoe"}, f.listApplicantNames("limit=2"))
	assert.Equal(t, []string{"Zoe", "émile", "Ana", "Femi", "Ana"}, f.listApplicantNames("limit=2&sort=oldest"))
	assert.Equal(t, []string{"Ana", "Ana", "émile", "Femi", "Zoe"}, f.listApplicantNames("limit=1&sort=name"))
}

func TestListApplicationsNeitherSkipsNorRepeatsWhileApplicationsArrive(t *testing.T) {
	for sort, expectedRemainder := range map[string][]string{
		"newest": {"Cy", "Ben"},
		"oldest": {"Dev", "Eve", "Ana"},
		"name":   {"Dev", "Eve"},
	} {
		t.Run(sort, func(t *testing.T) {
			f := newFixture(t)
			for _, name := range []string{"Ben", "Cy", "Dev", "Eve"} {
				f.createApplicant(name, "")
			}
			query := "limit=2&sort=" + sort
			firstPage := testserver.Decode[api.ApplicationPage](f.poster.Get(f.path+"/applications?"+query), http.StatusOK)

			// Another server's clock can be behind.
			f.Clock.Advance(-time.Second)
			f.createApplicant("Ana", "")

			assert.Equal(t, expectedRemainder, f.listApplicantNames(query+"&cursor="+*firstPage.NextCursor))
		})
	}
}

func TestListApplicationsFiltersByStatus(t *testing.T) {
	f := newFixture(t)
	f.createApplicant("Ana", "")
	f.setStatus(f.createApplicant("Ben", ""), api.ApplicationStatusShortlisted)
	f.setStatus(f.createApplicant("Cy", ""), api.ApplicationStatusDeclined)

	assert.Equal(t, []string{"Ana"}, f.listApplicantNames("status=submitted"))
	assert.Equal(t, []string{"Ben"}, f.listApplicantNames("status=shortlisted"))
	assert.Equal(t, []string{"Cy"}, f.listApplicantNames("status=declined"))
}

func TestListApplicationsSearchesNameAndMessageWithinTheOpportunity(t *testing.T) {
	f := newFixture(t)
	f.createApplicant("Émile Roy", "I grade in Resolve.")
	f.createApplicant("Noor", "100% available")
	f.CreateUser("Emile Other").SubmitApplication(f.CreateUser("Ravi").PostOpportunity("Gaffer"), "Resolve")

	assert.Equal(t, []string{"Émile Roy"}, f.listApplicantNames("q=emile"))
	assert.Equal(t, []string{"Émile Roy"}, f.listApplicantNames("q=RESOLVE"))
	assert.Equal(t, []string{"Noor"}, f.listApplicantNames("q="+url.QueryEscape("%")))
}

func TestListApplicationsSortsByTheCurrentName(t *testing.T) {
	f := newFixture(t)
	renamed := f.createApplicant("Ana", "")
	f.createApplicant("Ben", "")

	renamed.SetDisplayName("Zoe").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Ben", "Zoe"}, f.listApplicantNames("sort=name"))
}

func TestListApplicationsIncludesTheLongestFoldedName(t *testing.T) {
	f := newFixture(t)
	// U+FDFA folds to 33 bytes, the most of any character. An index entry holds about 2,700.
	name := strings.Repeat("ﷺ", 50)

	f.createApplicant(name, "")

	assert.Equal(t, []string{name}, f.listApplicantNames("sort=name"))
}

func TestPosterCannotReadWithdrawnApplication(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")

	applicant.withdrawApplication().RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listApplicantNames(""))
	assert.Empty(t, f.listApplicantNames("status=withdrawn"))
	f.poster.Get(applicant.path).RequireError(api.ErrorCodeApplicationWithdrawn)
}

func TestOnlyThePosterCanReadApplications(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")

	for _, user := range []testserver.User{applicant.User, f.createApplicant("Ravi", "").User, f.CreateUser("Zoe")} {
		user.Get(f.path + "/applications").RequireError(api.ErrorCodeOpportunityUnavailable)
		user.Get(applicant.path).RequireError(api.ErrorCodeNotFound)
	}
}

func TestListHasThreePublicLinksAndDetailHasAll(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")
	f.InsertLink(applicant.User, false)
	var expected []api.PublicLink
	for range 4 {
		link := f.InsertLink(applicant.User, true)
		expected = append(expected, api.PublicLink{ID: link.ID, Platform: link.Platform, URL: link.URL})
	}

	assert.Equal(t, expected[:3], testserver.ListAll[api.Application](f.poster, f.path+"/applications")[0].Applicant.Links)
	assert.Equal(t, expected, f.getApplication(applicant).Applicant.Links)
}

func TestReadingApplicationsRecordsNoProfileView(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")

	f.AssertUnchanged(func() {
		f.listApplicantNames("")
		f.getApplication(applicant)
	})
}

func TestReviewNoteCanBeSavedAndCleared(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")

	for _, expected := range []string{"Strong reel", ""} {
		f.poster.Patch(applicant.path, api.ApplicationUpdate{ReviewNote: &expected}).RequireStatus(http.StatusNoContent)
		assert.Equal(t, expected, f.getApplication(applicant).ReviewNote)
	}
}

func TestApplicantNeverReceivesReviewNote(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")
	f.poster.Patch(applicant.path, api.ApplicationUpdate{ReviewNote: new("Strong reel")}).RequireStatus(http.StatusNoContent)

	for _, path := range []string{"/me/applications", "/me/export", "/opportunities", f.path} {
		assert.NotContains(t, string(applicant.Get(path).RequireStatus(http.StatusOK).Body), "Strong reel", path)
	}
}

func TestViewedAtKeepsTheFirstView(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")

	for range 2 {
		f.poster.Patch(applicant.path, api.ApplicationUpdate{Viewed: new(true)}).RequireStatus(http.StatusNoContent)
		f.Clock.Advance(time.Hour)
	}

	assert.Equal(t, &testserver.StartTime, f.getApplication(applicant).ViewedAt)
}
