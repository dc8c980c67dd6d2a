package proposal_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

// listProposals returns the direction, other user and title of each proposal at path.
func listProposals(user testserver.User, path string) []string {
	var descriptions []string
	for _, proposal := range testserver.ListAll[api.Proposal](user, path) {
		descriptions = append(descriptions, fmt.Sprint(proposal.Direction, " ", proposal.OtherUser.DisplayName, " ", proposal.Title))
	}
	return descriptions
}

func TestListProposalsPagesEachDirectionNewestFirst(t *testing.T) {
	server, maya, noor := createPair(t, api.ProposalPolicyEveryone)
	maya.SendProposal(noor, "first")
	noor.SendProposal(maya, "reply")
	server.Clock.Advance(time.Minute)
	server.CreateUser("Ravi").SendProposal(noor, "second")

	assert.Equal(t, []string{"received Ravi second", "received Maya first"}, listProposals(noor, "/proposals?limit=1"))
	assert.Equal(t, []string{"sent Maya reply"}, listProposals(noor, "/proposals?direction=sent"))
}

func TestThirdUserCannotAccessProposal(t *testing.T) {
	server, sender, recipient := createPair(t, api.ProposalPolicyEveryone)
	proposal := sender.SendProposal(recipient, "Spring campaign")
	thirdUser := server.CreateUser("Ravi")

	server.AssertUnchanged(func() {
		assert.Empty(t, listProposals(thirdUser, "/proposals"))
		thirdUser.Get("/proposals/" + proposal.ID.String()).RequireError(api.ErrorCodeNotFound)
		updateStatus(thirdUser, proposal, api.ProposalStatusAccepted).RequireError(api.ErrorCodeNotFound)
	})
}
