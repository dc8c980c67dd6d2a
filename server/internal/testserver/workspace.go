package testserver

import (
	"net/http"

	"octavo/server/api"
)

// PostOpportunity creates an open hiring request through the API.
func (u User) PostOpportunity(title string, overrides ...func(input *api.OpportunityCreate)) api.Opportunity {
	u.server.t.Helper()
	input := api.OpportunityCreate{
		Kind: api.OpportunityKindHiring, Title: title, Description: "Three days in Lisbon.", Category: api.CategoryVideoEditor,
	}
	for _, override := range overrides {
		override(&input)
	}
	return Decode[api.Opportunity](u.Post("/opportunities", input), http.StatusCreated)
}

// SubmitApplication applies to opportunity through the API.
func (u User) SubmitApplication(opportunity api.Opportunity, message string) api.OwnApplication {
	u.server.t.Helper()
	response := u.Post("/opportunities/"+opportunity.ID.String()+"/applications", api.ApplicationCreate{Message: &message})
	return Decode[api.OwnApplication](response, http.StatusCreated)
}

// SendProposal sets the recipient's policy to everyone, and sends a proposal through the API.
func (u User) SendProposal(recipient User, title string) api.Proposal {
	u.server.t.Helper()
	u.server.UpdateUser(recipient, "proposal_policy", api.ProposalPolicyEveryone)
	input := api.ProposalCreate{RecipientShortID: recipient.ShortID, Title: title, Body: "A paid two-day shoot."}
	return Decode[api.Proposal](u.Post("/proposals", input), http.StatusCreated)
}
