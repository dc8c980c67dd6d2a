package export_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/model"
	"octavo/server/internal/testserver"
)

func exportAccount(user testserver.User) api.AccountExport {
	return testserver.Decode[api.AccountExport](user.Get("/me/export"), http.StatusOK)
}

func TestExportContainsEverythingThatTheUserStored(t *testing.T) {
	server := testserver.New(t)
	maya, noor := server.CreatePopulatedPair("Maya", "Noor")
	blocked := server.CreateUser("Ravi")
	server.Block(maya.User, blocked)

	actual := exportAccount(maya.User)

	assert.Equal(t, testserver.StartTime, actual.ExportedAt)
	assert.Equal(t, &maya.Email, actual.User.Email)
	assert.Equal(t, new(maya.Get(maya.PhotoURL).Body), actual.Photo)
	assert.Equal(t, "Maya group", actual.LinkGroups[0].Name)
	assert.Equal(t, "https://example.com/Maya-public", actual.Links[0].URL)
	assert.Equal(t, "https://example.com/Maya-private", actual.Links[1].URL)
	assert.Equal(t, "Maya place", actual.Places[0].Name)
	assert.Equal(t, noor.ShortID, actual.Contacts[0].ShortID)
	assert.Equal(t, noor.PublicLink.URL, actual.Bookmarks[0].Link.URL)
	assert.Equal(t, maya.Proposal, actual.Proposals[0])
	assert.Equal(t, "Noor proposal", actual.Proposals[1].Title)
	assert.Equal(t, "Maya opportunity", actual.Opportunities[0].Title)
	assert.Equal(t, []api.OwnApplication{maya.Application}, actual.Applications)
	assert.Equal(t, []api.ExportedReviewNote{
		{OpportunityID: maya.Opportunity.ID, ApplicationID: noor.Application.ID, ReviewNote: "Maya review note"},
	}, actual.ReviewNotes)
	assert.Equal(t, blocked.ShortID, actual.Blocks[0].ShortID)
	assert.Equal(t, []api.ExportedReport{{Reason: "spam", Note: new("Maya report"), CreatedAt: testserver.StartTime}}, actual.Reports)
}

func TestExportContainsNothingPrivateToOthers(t *testing.T) {
	server := testserver.New(t)
	maya, noor := server.CreatePopulatedPair("Maya", "Noor")
	applicant, blocker := server.CreateUser("Ravi"), server.CreateUser("Zoe")
	applicant.SubmitApplication(maya.Opportunity, "")
	server.Block(blocker, maya.User)

	body := string(maya.Get("/me/export").RequireStatus(http.StatusOK).Body)

	for _, privateValue := range []string{
		noor.ID.String(), noor.Email, "Noor-private", "Noor place", "Noor application", "Noor review note", "Noor report",
		applicant.ShortID, blocker.ShortID,
	} {
		assert.NotContains(t, body, privateValue)
	}
}

func TestExportOfNewAccountHasEmptyLists(t *testing.T) {
	actual := exportAccount(testserver.New(t).CreateUser("Maya"))

	assert.Nil(t, actual.Photo)
	assert.Equal(t, []api.Proposal{}, actual.Proposals)
	assert.Equal(t, []api.ExportedReport{}, actual.Reports)
}

func TestExportIsNotLimitedToOnePage(t *testing.T) {
	server := testserver.New(t)
	maya := server.CreateUser("Maya")
	bookmarks := make([]model.Bookmark, 150)
	for index := range bookmarks {
		bookmarks[index] = model.Bookmark{ID: uuid.New(), OwnerID: maya.ID}
	}
	server.Insert(&bookmarks)

	assert.Len(t, exportAccount(maya).Bookmarks, 150)
}

func TestExportSucceedsWhenPhotoFileIsMissing(t *testing.T) {
	server := testserver.New(t)
	maya := server.CreateUser("Maya")
	server.UpdateUser(maya, "photo_file_name", "missing.jpg")

	assert.Nil(t, exportAccount(maya).Photo)
}
