package opportunity_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func (f fixture) declineRemaining(countCursor string) testserver.Response {
	return f.poster.Post(f.path+"/applications/batch-decline", api.ApplicationBatchDecline{CountCursor: countCursor})
}

func getDeclinedCount(response testserver.Response) int {
	return testserver.Decode[api.ApplicationBatchDeclineResult](response, http.StatusOK).DeclinedCount
}

func TestPosterCanChangeDecisionAfterClosing(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")
	f.closeOpportunity().RequireStatus(http.StatusOK)

	for _, expected := range []api.ApplicationStatus{"shortlisted", "declined", "shortlisted", "submitted"} {
		f.setStatus(applicant, expected)
		assert.Equal(t, expected, applicant.getApplication().Status)
	}
}

func TestDecisionKeepsReviewNote(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")
	f.poster.Patch(applicant.path, api.ApplicationUpdate{ReviewNote: new("Strong reel")}).RequireStatus(http.StatusNoContent)

	f.setStatus(applicant, api.ApplicationStatusShortlisted)

	assert.Equal(t, "Strong reel", f.getApplication(applicant).ReviewNote)
}

func TestPosterCannotWithdrawApplication(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")

	f.AssertUnchanged(func() { f.sendDecision(applicant, api.ApplicationStatusWithdrawn).RequireError(api.ErrorCodeForbidden) })
}

func TestApplicantCannotReviewOwnApplication(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")

	for _, update := range []api.ApplicationUpdate{
		{Status: new(api.ApplicationStatusShortlisted)},
		{Status: new(api.ApplicationStatusWithdrawn), ReviewNote: new("Hire")},
		{Viewed: new(true)},
	} {
		f.AssertUnchanged(func() { applicant.Patch(applicant.path, update).RequireError(api.ErrorCodeForbidden) })
	}
}

func TestThirdUserCannotUpdateApplication(t *testing.T) {
	f := newFixture(t)
	applicant, thirdUser := f.createApplicant("Noor", ""), f.createApplicant("Ravi", "")

	for _, status := range []api.ApplicationStatus{api.ApplicationStatusDeclined, api.ApplicationStatusWithdrawn} {
		f.AssertUnchanged(func() {
			thirdUser.Patch(applicant.path, api.ApplicationUpdate{Status: &status}).RequireError(api.ErrorCodeNotFound)
		})
	}
}

func TestApplicantCanWithdrawFromHiddenPoster(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")
	f.Block(f.poster, applicant.User)

	applicant.withdrawApplication().RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.ApplicationStatusWithdrawn, applicant.getApplication().Status)
}

func TestWithdrawalWinsOverDecisionThatWaitsForIt(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")

	responses := f.RaceInOrder("applications", []uuid.UUID{applicant.applicationID}, applicant.withdrawApplication,
		func() testserver.Response { return f.sendDecision(applicant, api.ApplicationStatusShortlisted) })

	responses[1].RequireError(api.ErrorCodeApplicationWithdrawn)
	assert.Equal(t, api.ApplicationStatusWithdrawn, applicant.getApplication().Status)
}

func TestWithdrawalWinsOverDecisionThatItWaitsFor(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")

	responses := f.RaceInOrder("applications", []uuid.UUID{applicant.applicationID},
		func() testserver.Response { return f.sendDecision(applicant, api.ApplicationStatusShortlisted) },
		applicant.withdrawApplication)

	responses[1].RequireStatus(http.StatusNoContent)
	assert.Equal(t, api.ApplicationStatusWithdrawn, applicant.getApplication().Status)
}

func TestDeclineRemainingSparesShortlist(t *testing.T) {
	f := newFixture(t)
	f.createApplicant("Ana", "")
	f.setStatus(f.createApplicant("Ben", ""), api.ApplicationStatusShortlisted)
	f.createApplicant("Cy", "")

	response := f.declineRemaining(f.getSummary().CountCursor)

	assert.Equal(t, 2, getDeclinedCount(response))
	assert.Equal(t, []string{"Cy", "Ana"}, f.listApplicantNames("status=declined"))
}

func TestDeclineRemainingSparesApplicationsAfterTheCount(t *testing.T) {
	f := newFixture(t)
	f.createApplicant("Ana", "")
	countCursor := f.getSummary().CountCursor
	f.createApplicant("Ben", "")

	assert.Equal(t, 1, getDeclinedCount(f.declineRemaining(countCursor)))
	assert.Equal(t, []string{"Ben"}, f.listApplicantNames("status=submitted"))
}

func TestDeclineRemainingSparesHiddenApplicantsAndOtherOpportunities(t *testing.T) {
	f := newFixture(t)
	f.Block(f.createApplicant("Ana", "").User, f.poster)
	f.CreateUser("Ben").SubmitApplication(f.poster.PostOpportunity("Gaffer"), "")
	f.createApplicant("Cy", "")

	assert.Equal(t, 1, getDeclinedCount(f.declineRemaining(f.getSummary().CountCursor)))
}

func TestDeclineRemainingSparesConcurrentWithdrawal(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")
	countCursor := f.getSummary().CountCursor

	responses := f.RaceInOrder("applications", []uuid.UUID{applicant.applicationID},
		applicant.withdrawApplication, func() testserver.Response { return f.declineRemaining(countCursor) })

	assert.Zero(t, getDeclinedCount(responses[1]))
	assert.Equal(t, api.ApplicationStatusWithdrawn, applicant.getApplication().Status)
}

func TestDeclineRemainingRefusesOtherUsers(t *testing.T) {
	f := newFixture(t)
	applicant := f.createApplicant("Noor", "")
	input := api.ApplicationBatchDecline{CountCursor: f.getSummary().CountCursor}

	f.AssertUnchanged(func() {
		applicant.Post(f.path+"/applications/batch-decline", input).RequireError(api.ErrorCodeOpportunityUnavailable)
	})
}

func TestDeclineRemainingRefusesMalformedCursor(t *testing.T) {
	f := newFixture(t)
	f.createApplicant("Noor", "")

	f.AssertUnchanged(func() { f.declineRemaining("latest").RequireError(api.ErrorCodeInvalidRequest) })
}
