package invalidinput_test

import (
	"net/http"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"octavo/server/api"
	"octavo/server/internal/model"
	"octavo/server/internal/testserver"
)

// fixture holds a caller and one record of each kind that the caller may change.
type fixture struct {
	server       *testserver.Server
	caller, peer testserver.User
	// recordIDs is keyed by the first path segment of the record's operations.
	recordIDs map[string]uuid.UUID
	// peerRecordIDs holds, by operationId, the peer's record for an operation that needs another user's.
	peerRecordIDs map[string]uuid.UUID
}

// newFixture stores privateText in every field that only the caller and the peer may read.
func newFixture(server *testserver.Server, privateText string) fixture {
	f := fixture{
		server: server, caller: server.CreateUser("Caller"), peer: server.CreateUser("Peer"),
		recordIDs: map[string]uuid.UUID{}, peerRecordIDs: map[string]uuid.UUID{"createApplication": uuid.New()},
	}
	for _, segment := range []string{"link-groups", "links", "places", "bookmarks", "proposals", "opportunities", "applications"} {
		f.recordIDs[segment] = uuid.New()
	}
	server.GrantPro(f.caller)
	peerLinkID := server.InsertLink(f.peer, true).ID
	f.peerRecordIDs["recordLinkTap"] = peerLinkID
	ids, callerID, peerID := f.recordIDs, f.caller.ID, f.peer.ID
	buildOpportunity := func(id, posterID uuid.UUID) *model.Opportunity {
		return &model.Opportunity{ID: id, PosterID: posterID, Kind: api.OpportunityKindCrew, Category: api.CategoryOther, Status: api.OpportunityStatusOpen}
	}
	server.Insert(
		&model.Contact{OwnerID: peerID, ContactID: callerID, Source: api.ContactSourceID},
		&model.LinkGroup{ID: ids["link-groups"], OwnerID: callerID, Name: privateText},
		&model.Link{ID: ids["links"], OwnerID: callerID, Platform: "website", URL: "https://example.com", Title: &privateText},
		&model.Place{ID: ids["places"], OwnerID: callerID, Name: privateText},
		&model.Bookmark{ID: ids["bookmarks"], OwnerID: callerID},
		&model.Proposal{ID: ids["proposals"], SenderID: peerID, RecipientID: callerID, Body: privateText, Status: api.ProposalStatusPending},
		buildOpportunity(ids["opportunities"], callerID),
		buildOpportunity(f.peerRecordIDs["createApplication"], peerID),
		&model.Application{
			ID: ids["applications"], OpportunityID: new(ids["opportunities"]), ApplicantID: peerID,
			Message: privateText, Status: api.ApplicationStatusSubmitted,
		},
	)
	return f
}

// findValidValue returns a value for the field with name where its schema alone does not give a
// valid one, and nil otherwise.
func (f fixture) findValidValue(name string) any {
	switch name {
	case "ids":
		return f.recordIDs["links"]
	case "groupId", "groupIds":
		return f.recordIDs["link-groups"]
	case "linkId":
		return f.peerRecordIDs["recordLinkTap"]
	case "shortId":
		return f.caller.ShortID
	case "recipientShortId", "targetShortId":
		return f.peer.ShortID
	case "idToken", "receipt":
		return "dev:" + uuid.NewString()
	case "countCursor":
		response := f.caller.Get("/opportunities/" + f.recordIDs["opportunities"].String())
		return testserver.Decode[api.Opportunity](response, http.StatusOK).ApplicantSummary.CountCursor
	}
	return map[string]any{
		"cursor": omitted{}, "handle": omitted{}, "platform": "website", "url": "example.com",
		"providerPlaceId": "geonames:2867714", "timeZone": "Europe/Lisbon",
	}[name]
}

func (f fixture) findValidPathValue(operation operation, name string) any {
	if name != "id" {
		return f.peer.ShortID
	}
	if peerRecordID, exists := f.peerRecordIDs[operation.OperationID]; exists {
		return peerRecordID
	}
	return f.recordIDs[strings.Split(operation.path, "/")[1]]
}

// listIDs returns the IDs of the caller and of the caller's records.
func (f fixture) listIDs() []string {
	ids := []string{f.caller.ID.String()}
	for _, id := range f.recordIDs {
		ids = append(ids, id.String())
	}
	return ids
}

// listRows returns the rows, in any table, that belong or refer to the caller or the caller's records.
func (f fixture) listRows() []string {
	// A row's own id does not count: a client may reuse, for a link, the UUID of another user's place.
	referencePattern := regexp.MustCompile(`_id":"(` + strings.Join(append(f.listIDs(), f.caller.ShortID), "|") + `)"`)
	var matchingRows []string
	for _, rows := range f.server.DumpTables() {
		matchingRows = append(matchingRows, slices.DeleteFunc(rows, func(row string) bool { return !referencePattern.MatchString(row) })...)
	}
	slices.Sort(matchingRows)
	return matchingRows
}
