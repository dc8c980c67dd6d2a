package profile_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/model"
	"octavo/server/internal/testserver"
)

func getSummary(user testserver.User) api.Summary {
	return testserver.Decode[api.Summary](user.Get("/me/summary"), http.StatusOK)
}

// insertActivity makes actor add owner, send owner a proposal and apply to owner's opportunity.
func insertActivity(server *testserver.Server, owner, actor testserver.User) {
	opportunity := model.Opportunity{ID: uuid.New(), PosterID: owner.ID, Kind: api.OpportunityKindCrew, Status: api.OpportunityStatusOpen}
	server.Insert(
		&model.Contact{OwnerID: actor.ID, ContactID: owner.ID, Source: api.ContactSourceScan},
		&model.Proposal{ID: uuid.New(), SenderID: actor.ID, RecipientID: owner.ID, Status: api.ProposalStatusPending},
		&opportunity,
		&model.Application{ID: uuid.New(), OpportunityID: &opportunity.ID, ApplicantID: actor.ID, Status: api.ApplicationStatusSubmitted},
	)
}

func TestSummaryCountsOwnRecords(t *testing.T) {
	server, owner, other := startWithOwnerAndViewer(t)
	server.Insert(
		&model.Place{ID: uuid.New(), OwnerID: owner.ID}, &model.Place{ID: uuid.New(), OwnerID: other.ID},
		&model.Bookmark{ID: uuid.New(), OwnerID: owner.ID}, &model.Bookmark{ID: uuid.New(), OwnerID: owner.ID})
	server.Block(owner, other)
	server.Block(other, owner)

	assert.Equal(t, api.Summary{PlaceCount: 1, BookmarkCount: 2, BlockCount: 1}, getSummary(owner))
}

func TestSummaryCountsReceivedActivity(t *testing.T) {
	server, owner, actor := startWithOwnerAndViewer(t)
	insertActivity(server, owner, actor)

	assert.Equal(t, api.Summary{UnseenAddedMeCount: 1, PendingProposalCount: 1, NewApplicationCount: 1}, getSummary(owner))
	assert.Zero(t, getSummary(actor))
}

func TestSummaryOmitsActivityOfHiddenUser(t *testing.T) {
	server, owner, actor := startWithOwnerAndViewer(t)
	insertActivity(server, owner, actor)

	server.Block(actor, owner)

	assert.Zero(t, getSummary(owner))
}

func TestSummaryCountsAtMost100VisibleRowsPerBadge(t *testing.T) {
	server, owner, hiddenActor := startWithOwnerAndViewer(t)
	insertActivity(server, owner, hiddenActor)
	server.Suspend(hiddenActor)

	for range 101 {
		insertActivity(server, owner, server.CreateUser("Actor"))
	}

	assert.Equal(t, api.Summary{UnseenAddedMeCount: 100, PendingProposalCount: 100, NewApplicationCount: 100}, getSummary(owner))
}

func TestSummaryOmitsDecidedProposalsAndApplications(t *testing.T) {
	server, owner, actor := startWithOwnerAndViewer(t)
	insertActivity(server, owner, actor)

	require.NoError(t, server.DB.Exec("UPDATE proposals SET status = 'declined'").Error)
	require.NoError(t, server.DB.Exec("UPDATE applications SET status = 'declined'").Error)

	assert.Equal(t, api.Summary{UnseenAddedMeCount: 1}, getSummary(owner))
}

func TestSummaryOmitsApplicationsToClosedOpportunity(t *testing.T) {
	server, owner, actor := startWithOwnerAndViewer(t)
	insertActivity(server, owner, actor)

	require.NoError(t, server.DB.Exec("UPDATE opportunities SET status = 'closed'").Error)

	assert.Zero(t, getSummary(owner).NewApplicationCount)
}

func TestSummaryCountsOnlyContactsAddedSinceLastSeen(t *testing.T) {
	server, owner, actor := startWithOwnerAndViewer(t)
	insertActivity(server, owner, actor)

	owner.Put("/network/added-me/seen", nil).RequireStatus(http.StatusNoContent)
	server.Clock.Advance(time.Second)
	insertActivity(server, owner, server.CreateUser("Lena"))

	assert.Equal(t, 1, getSummary(owner).UnseenAddedMeCount)
}
