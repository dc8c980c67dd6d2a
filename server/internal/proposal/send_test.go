package proposal_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

// createPair returns a server with a sender, and a recipient who has policy.
func createPair(t *testing.T, policy api.ProposalPolicy) (server *testserver.Server, sender, recipient testserver.User) {
	server = testserver.New(t)
	sender, recipient = server.CreateUser("Maya"), server.CreateUser("Noor")
	recipient.Patch("/me/settings", api.SettingsUpdate{ProposalPolicy: &policy}).RequireStatus(http.StatusOK)
	return server, sender, recipient
}

func buildProposalCreate(recipient testserver.User) api.ProposalCreate {
	return api.ProposalCreate{RecipientShortID: recipient.ShortID, Title: "Spring campaign", Body: "Two reels.\nPaid."}
}

func postProposal(sender, recipient testserver.User) testserver.Response {
	return sender.Post("/proposals", buildProposalCreate(recipient))
}

// reachPendingLimit sends five proposals and returns the last.
func reachPendingLimit(sender, recipient testserver.User) (proposal api.Proposal) {
	for range 5 {
		proposal = sender.SendProposal(recipient, "Spring campaign")
	}
	return proposal
}

func TestCreateProposalReturnsPendingProposal(t *testing.T) {
	_, sender, recipient := createPair(t, api.ProposalPolicyEveryone)

	actual := testserver.Decode[api.Proposal](postProposal(sender, recipient), http.StatusCreated)

	assert.Equal(t, api.Proposal{
		ID:        actual.ID,
		Direction: api.ProposalDirectionSent,
		OtherUser: api.UserSummary{ShortID: recipient.ShortID, DisplayName: "Noor", Category: api.CategoryOther},
		Title:     "Spring campaign",
		Body:      "Two reels.\nPaid.",
		Status:    api.ProposalStatusPending,
		CreatedAt: testserver.StartTime,
	}, actual)
}

func TestCreateProposalSendsEventToRecipient(t *testing.T) {
	server, sender, recipient := createPair(t, api.ProposalPolicyEveryone)
	socket := server.OpenSocket(recipient)

	proposal := sender.SendProposal(recipient, "Spring campaign")

	assert.Equal(t, []api.Event{{Type: api.EventTypeProposalNew, ProposalID: &proposal.ID}}, socket.ReadCommittedEvents())
}

func TestContactsPolicyRefusesSenderWhomTheRecipientHasNotAdded(t *testing.T) {
	server, sender, recipient := createPair(t, api.ProposalPolicyContacts)
	sender.AddContact(recipient)

	server.AssertUnchanged(func() {
		actual := postProposal(sender, recipient).RequireError(api.ErrorCodeProposalNotAllowed)
		assert.Equal(t, "This creator isn't accepting proposals from you", actual.Message)
	})
}

func TestContactsPolicyAdmitsSenderWhomTheRecipientAdded(t *testing.T) {
	_, sender, recipient := createPair(t, api.ProposalPolicyContacts)
	recipient.AddContact(sender)

	postProposal(sender, recipient).RequireStatus(http.StatusCreated)
}

func TestNobodyPolicyRefusesContacts(t *testing.T) {
	_, sender, recipient := createPair(t, api.ProposalPolicyNobody)
	recipient.AddContact(sender)

	postProposal(sender, recipient).RequireError(api.ErrorCodeProposalNotAllowed)
}

func TestCreateProposalLosesRaceAgainstPolicyChange(t *testing.T) {
	server, sender, recipient := createPair(t, api.ProposalPolicyEveryone)
	update := api.SettingsUpdate{ProposalPolicy: new(api.ProposalPolicyNobody)}

	responses := server.RaceInOrder("users", []uuid.UUID{recipient.ID},
		func() testserver.Response { return recipient.Patch("/me/settings", update) },
		func() testserver.Response { return postProposal(sender, recipient) })

	responses[1].RequireError(api.ErrorCodeProposalNotAllowed)
}

func TestCreateProposalLosesRaceAgainstBlock(t *testing.T) {
	server, sender, recipient := createPair(t, api.ProposalPolicyEveryone)

	responses := server.RaceInOrder("users", []uuid.UUID{sender.ID, recipient.ID},
		func() testserver.Response { return recipient.Put("/blocks/"+sender.ShortID, nil) },
		func() testserver.Response { return postProposal(sender, recipient) })

	responses[1].RequireError(api.ErrorCodeProfileUnavailable)
	assert.Zero(t, server.CountRows("proposals"))
}

func TestCreateProposalRefusesOwnID(t *testing.T) {
	_, _, recipient := createPair(t, api.ProposalPolicyEveryone)

	postProposal(recipient, recipient).RequireError(api.ErrorCodeOwnProfile)
}

func TestConcurrentSendsLeaveFivePendingProposals(t *testing.T) {
	server := testserver.New(t)
	sender := server.CreateUser("Maya")
	recipients := make([]testserver.User, 12)
	for index := range recipients {
		recipients[index] = server.CreateUser("Noor")
		server.UpdateUser(recipients[index], "proposal_policy", api.ProposalPolicyEveryone)
	}

	responses := testserver.RunConcurrently(12, func(index int) testserver.Response { return postProposal(sender, recipients[index]) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusTooManyRequests: 7}, testserver.CountStatuses(responses))
	assert.Equal(t, 5, server.CountRows("proposals"))
}

func TestPendingLimitCoversExactly24Hours(t *testing.T) {
	server, sender, recipient := createPair(t, api.ProposalPolicyEveryone)
	reachPendingLimit(sender, recipient)

	server.Clock.Advance(24*time.Hour - time.Second)
	postProposal(sender, recipient).RequireError(api.ErrorCodeProposalPendingLimitReached)
	server.Clock.Advance(time.Second)
	postProposal(sender, recipient).RequireStatus(http.StatusCreated)
}

func TestPendingLimitIgnoresDeclinedProposals(t *testing.T) {
	_, sender, recipient := createPair(t, api.ProposalPolicyEveryone)
	updateStatus(recipient, reachPendingLimit(sender, recipient), api.ProposalStatusDeclined).RequireStatus(http.StatusOK)

	postProposal(sender, recipient).RequireStatus(http.StatusCreated)
}

func TestPendingLimitCountsProposalsToBlockedRecipients(t *testing.T) {
	server, sender, recipient := createPair(t, api.ProposalPolicyEveryone)
	blockedRecipient := server.CreateUser("Ravi")
	reachPendingLimit(sender, blockedRecipient)
	server.Block(sender, blockedRecipient)

	postProposal(sender, recipient).RequireError(api.ErrorCodeProposalPendingLimitReached)
}

func TestWithdrawingAllowsTwentySendsIn24Hours(t *testing.T) {
	_, sender, recipient := createPair(t, api.ProposalPolicyEveryone)
	for range 20 {
		updateStatus(sender, sender.SendProposal(recipient, "Spring campaign"), api.ProposalStatusWithdrawn).RequireStatus(http.StatusOK)
	}

	postProposal(sender, recipient).RequireError(api.ErrorCodeProposalDailyLimitReached)
}

func TestRetriedProposalIsReturnedAtThePendingLimit(t *testing.T) {
	server, sender, recipient := createPair(t, api.ProposalPolicyEveryone)
	expected := reachPendingLimit(sender, recipient)
	input := buildProposalCreate(recipient)
	input.ID = &expected.ID

	server.AssertUnchanged(func() {
		assert.Equal(t, expected, testserver.Decode[api.Proposal](sender.Post("/proposals", input), http.StatusCreated))
	})
}

func TestCreateProposalRefusesAnotherUsersID(t *testing.T) {
	server, sender, recipient := createPair(t, api.ProposalPolicyEveryone)
	input := buildProposalCreate(recipient)
	input.ID = new(server.CreateUser("Ravi").SendProposal(recipient, "Private offer").ID)

	server.AssertUnchanged(func() { sender.Post("/proposals", input).RequireError(api.ErrorCodeIDConflict) })
}
