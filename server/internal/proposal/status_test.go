package proposal_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func updateStatus(user testserver.User, proposal api.Proposal, status api.ProposalStatus) testserver.Response {
	return user.Patch("/proposals/"+proposal.ID.String(), api.ProposalUpdate{Status: status})
}

func getStatus(user testserver.User, proposal api.Proposal) api.ProposalStatus {
	return testserver.Decode[api.Proposal](user.Get("/proposals/"+proposal.ID.String()), http.StatusOK).Status
}

func TestRecipientCanAcceptOrDecline(t *testing.T) {
	_, sender, recipient := createPair(t, api.ProposalPolicyEveryone)

	for _, expected := range []api.ProposalStatus{api.ProposalStatusAccepted, api.ProposalStatusDeclined} {
		proposal := sender.SendProposal(recipient, "Spring campaign")
		updated := testserver.Decode[api.Proposal](updateStatus(recipient, proposal, expected), http.StatusOK)
		assert.Equal(t, expected, updated.Status)
		assert.Equal(t, expected, getStatus(sender, proposal))
	}
}

func TestEachSideIsRefusedTheOtherSidesStatuses(t *testing.T) {
	server, sender, recipient := createPair(t, api.ProposalPolicyEveryone)
	proposal := sender.SendProposal(recipient, "Spring campaign")

	server.AssertUnchanged(func() {
		updateStatus(sender, proposal, api.ProposalStatusAccepted).RequireError(api.ErrorCodeForbidden)
		updateStatus(sender, proposal, api.ProposalStatusDeclined).RequireError(api.ErrorCodeForbidden)
		updateStatus(recipient, proposal, api.ProposalStatusWithdrawn).RequireError(api.ErrorCodeForbidden)
	})
}

func TestProposalCannotReturnToPending(t *testing.T) {
	_, sender, recipient := createPair(t, api.ProposalPolicyEveryone)
	proposal := sender.SendProposal(recipient, "Spring campaign")
	updateStatus(sender, proposal, api.ProposalStatusWithdrawn).RequireStatus(http.StatusOK)

	updateStatus(sender, proposal, api.ProposalStatusPending).RequireError(api.ErrorCodeForbidden)
}

func TestFirstOfTwoConcurrentStatusChangesWins(t *testing.T) {
	server, sender, recipient := createPair(t, api.ProposalPolicyEveryone)
	proposal := sender.SendProposal(recipient, "Spring campaign")

	responses := server.RaceInOrder("proposals", []uuid.UUID{proposal.ID},
		func() testserver.Response { return updateStatus(sender, proposal, api.ProposalStatusWithdrawn) },
		func() testserver.Response { return updateStatus(recipient, proposal, api.ProposalStatusAccepted) })

	responses[1].RequireError(api.ErrorCodeProposalNotPending)
	assert.Equal(t, api.ProposalStatusWithdrawn, getStatus(recipient, proposal))
}

func TestRepeatedStatusChangeSucceedsAndSendsOneEvent(t *testing.T) {
	server, sender, recipient := createPair(t, api.ProposalPolicyEveryone)
	proposal := sender.SendProposal(recipient, "Spring campaign")
	socket := server.OpenSocket(sender)

	updateStatus(recipient, proposal, api.ProposalStatusAccepted).RequireStatus(http.StatusOK)
	updateStatus(recipient, proposal, api.ProposalStatusAccepted).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.Event{{Type: api.EventTypeProposalUpdated, ProposalID: &proposal.ID}}, socket.ReadCommittedEvents())
}
