package visibility_test

import (
	"octavo/server/api"
)

// operation is a request of the viewer that returns or addresses the target. Method and path come
// from openapi.yaml. In pathValue, query and body, $name stands for an ID of the target's records.
type operation struct {
	operationID string
	pathValue   string
	query       string
	body        string
	// hiddenError is the refusal for a hidden target. When it is empty, the request succeeds.
	hiddenError api.ErrorCode
	// counts names the response's counts that are positive only for a visible target.
	counts []string
	// isIndistinguishable marks an operation that returns 204 for every well-formed ID.
	isIndistinguishable bool
}

// operations lists reads before writes, because the entries run in order on the same users.
var operations = []operation{
	{operationID: "getSummary", counts: []string{"unseenAddedMeCount", "pendingProposalCount", "newApplicationCount"}},
	{operationID: "getDeletionPreview", counts: []string{"contactCount", "applicantCount", "proposalCount"}},
	{operationID: "exportAccount"},
	{operationID: "searchUsers", query: "q=oko"},
	{operationID: "listContacts"},
	{operationID: "listContacts", query: "q=oko"},
	{operationID: "listFeed"},
	{operationID: "listAddedMe"},
	{operationID: "listViewedMe"},
	{operationID: "listBookmarks"},
	{operationID: "listProposals", query: "direction=received"},
	{operationID: "listProposals", query: "direction=sent"},
	{operationID: "listOpportunities"},
	{operationID: "listOpportunities", query: "q=oko"},
	{operationID: "listOwnOpportunities", counts: []string{"submittedCount"}},
	{operationID: "getOpportunity", pathValue: "$ownOpportunityId", counts: []string{"submittedCount"}},
	{operationID: "listApplications", pathValue: "$ownOpportunityId"},
	{operationID: "listApplications", pathValue: "$ownOpportunityId", query: "q=oko&sort=name"},
	{operationID: "listOwnApplications"},

	{operationID: "getProfile", pathValue: "$shortId", hiddenError: "profile_unavailable"},
	{operationID: "getProposal", pathValue: "$proposalId", hiddenError: "not_found"},
	{operationID: "getOpportunity", pathValue: "$opportunityId", hiddenError: "opportunity_unavailable"},
	{operationID: "getApplication", pathValue: "$applicationId", hiddenError: "not_found"},

	{
		operationID: "declineRemainingApplications", pathValue: "$ownOpportunityId",
		body: `{"countCursor": "1000"}`, counts: []string{"declinedCount"},
	},
	{operationID: "addContact", pathValue: "$shortId", body: `{"source": "id"}`, hiddenError: "profile_unavailable"},
	{operationID: "recordLinkTap", pathValue: "$linkId", hiddenError: "link_unavailable"},
	{operationID: "createBookmark", body: `{"linkId": "$linkId"}`, hiddenError: "link_unavailable"},
	{
		operationID: "createProposal", body: `{"recipientShortId": "$shortId", "title": "Offer", "body": "Paid."}`,
		hiddenError: "profile_unavailable",
	},
	{operationID: "updateProposal", pathValue: "$proposalId", body: `{"status": "accepted"}`, hiddenError: "not_found"},
	{operationID: "createApplication", pathValue: "$opportunityId", body: `{}`, hiddenError: "opportunity_unavailable"},
	{operationID: "updateApplication", pathValue: "$applicationId", body: `{"status": "shortlisted"}`, hiddenError: "not_found"},

	{operationID: "removeContact", pathValue: "$shortId", isIndistinguishable: true},
	{operationID: "createReport", body: `{"targetShortId": "$shortId", "reason": "abuse"}`, isIndistinguishable: true},
	{operationID: "blockUser", pathValue: "$shortId", isIndistinguishable: true},
	{operationID: "unblockUser", pathValue: "$shortId", isIndistinguishable: true},
}

// exemptOperationIDs lists the other operations, by the reason why the table omits them.
var exemptOperationIDs = map[string][]string{
	"involves no user": {"checkLiveness", "checkReadiness", "searchPlaces"},
	"addresses only the caller's account": {
		"signInWithGoogle", "refreshSession", "deleteSession", "getCurrentUser", "updateProfile", "updateSettings",
		"uploadPhoto", "deletePhoto", "deleteAccount", "submitReceipt", "registerDeviceToken", "deleteDeviceToken",
	},
	"addresses only the caller's records": {
		"getLinkLibrary", "createLink", "createLinks", "updateLink", "updateLinks", "deleteLink", "deleteLinks",
		"reorderLinks", "createLinkGroup", "renameLinkGroup", "deleteLinkGroup",
		"listPlaces", "createPlace", "renamePlace", "deletePlace",
		"markAddedMeSeen", "deleteBookmark", "createOpportunity", "updateOpportunity",
	},
	"returns anonymous totals, which never decrease":                   {"getInsights"},
	"returns only what the caller saw when blocking":                   {"listBlocks"},
	"has no viewer, and serves the photos of active users only":        {"getPhoto"},
	"carries only events of listed operations, which refuse the write": {"openEventSocket"},
}
