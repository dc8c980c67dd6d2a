package opportunity_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

// fixture is a server on which Maya has posted one open opportunity.
type fixture struct {
	*testserver.Server
	poster      testserver.User
	opportunity api.Opportunity
	// path addresses the opportunity.
	path string
}

// applicant is a user who has applied to the fixture's opportunity.
type applicant struct {
	testserver.User
	applicationID uuid.UUID
	// path addresses the application.
	path string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testserver.New(t)
	poster := server.CreateUser("Maya")
	opportunity := poster.PostOpportunity("Video editor")
	return fixture{Server: server, poster: poster, opportunity: opportunity, path: "/opportunities/" + opportunity.ID.String()}
}

func (f fixture) createApplicant(displayName, message string) applicant {
	user := f.CreateUser(displayName)
	applicationID := user.SubmitApplication(f.opportunity, message).ID
	return applicant{User: user, applicationID: applicationID, path: "/applications/" + applicationID.String()}
}

func (f fixture) sendApplication(user testserver.User) testserver.Response {
	return user.Post(f.path+"/applications", api.ApplicationCreate{})
}

func (f fixture) closeOpportunity() testserver.Response {
	return f.poster.Patch(f.path, api.OpportunityUpdate{Status: new(api.OpportunityStatusClosed)})
}

func (f fixture) sendDecision(applicant applicant, status api.ApplicationStatus) testserver.Response {
	return f.poster.Patch(applicant.path, api.ApplicationUpdate{Status: &status})
}

func (f fixture) setStatus(applicant applicant, status api.ApplicationStatus) {
	f.sendDecision(applicant, status).RequireStatus(http.StatusNoContent)
}

func (f fixture) getSummary() api.ApplicantSummary {
	return *testserver.Decode[api.Opportunity](f.poster.Get(f.path), http.StatusOK).ApplicantSummary
}

func (f fixture) listApplicantNames(query string) []string {
	names := []string{}
	for _, application := range testserver.ListAll[api.Application](f.poster, f.path+"/applications?"+query) {
		names = append(names, application.Applicant.DisplayName)
	}
	return names
}

func (f fixture) buildEvent(eventType api.EventType, applicant applicant) api.Event {
	return api.Event{Type: eventType, OpportunityID: &f.opportunity.ID, ApplicationID: &applicant.applicationID}
}

func (a applicant) withdrawApplication() testserver.Response {
	return a.Patch(a.path, api.ApplicationUpdate{Status: new(api.ApplicationStatusWithdrawn)})
}

func (a applicant) getApplication() api.OwnApplication {
	return testserver.ListAll[api.OwnApplication](a.User, "/me/applications")[0]
}

func listTitles(user testserver.User, path string) []string {
	titles := []string{}
	for _, opportunity := range testserver.ListAll[api.Opportunity](user, path) {
		titles = append(titles, opportunity.Title)
	}
	return titles
}
