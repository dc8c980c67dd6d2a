package profile_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/model"
	"octavo/server/internal/testserver"
)

func startWithOwnerAndViewer(t *testing.T) (server *testserver.Server, owner, viewer testserver.User) {
	server = testserver.New(t)
	return server, server.CreateUser("Maya"), server.CreateUser("Jonas")
}

func getProfile(viewer, owner testserver.User) api.Profile {
	return testserver.Decode[api.Profile](viewer.Get("/p/"+owner.ShortID), http.StatusOK)
}

func TestGetProfileReturnsPublicFields(t *testing.T) {
	server, owner, viewer := startWithOwnerAndViewer(t)
	group := model.LinkGroup{ID: uuid.New(), OwnerID: owner.ID, Name: "Work"}
	server.Insert(&group)
	link := server.InsertLink(owner, true, func(link *model.Link) { link.GroupID, link.Title = &group.ID, new(`"Reel"`) })
	server.UpdateUser(owner, "bio", "Films\nand stills")
	server.UpdateUser(owner, "photo_file_name", "maya.jpg")

	assert.Equal(t, api.Profile{
		ShortID: owner.ShortID, DisplayName: "Maya", Category: api.CategoryOther,
		Bio: "Films\nand stills", PhotoURL: new("/photos/maya.jpg"),
		Links: []api.PublicLink{
			{ID: link.ID, Platform: "website", URL: "https://example.com/0", Title: new(`"Reel"`), GroupName: new("Work")},
		},
	}, getProfile(viewer, owner))
}

func TestGetProfileOmitsPrivateLinks(t *testing.T) {
	server, owner, viewer := startWithOwnerAndViewer(t)
	server.InsertLink(owner, false)

	assert.Empty(t, getProfile(viewer, owner).Links)
}

func TestGetProfileShowsOwnerThePublicView(t *testing.T) {
	server, owner, viewer := startWithOwnerAndViewer(t)
	server.InsertLink(owner, true)
	server.InsertLink(owner, false)
	expected := getProfile(viewer, owner)
	expected.IsOwn = true

	assert.Equal(t, expected, getProfile(owner, owner))
}

func TestGetProfileOrdersPinnedThenGroupedThenUngroupedLinks(t *testing.T) {
	server, owner, viewer := startWithOwnerAndViewer(t)
	firstGroup := model.LinkGroup{ID: uuid.New(), OwnerID: owner.ID, Name: "First", Position: 0}
	secondGroup := model.LinkGroup{ID: uuid.New(), OwnerID: owner.ID, Name: "Second", Position: 1}
	server.Insert(&secondGroup, &firstGroup)
	ungrouped := server.InsertLink(owner, true)
	inSecondGroup := server.InsertLink(owner, true, func(link *model.Link) { link.GroupID = &secondGroup.ID })
	inFirstGroup := server.InsertLink(owner, true, func(link *model.Link) { link.GroupID = &firstGroup.ID })
	pinned := server.InsertLink(owner, true, func(link *model.Link) { link.Pinned = true })

	var actualIDs []uuid.UUID
	for _, link := range getProfile(viewer, owner).Links {
		actualIDs = append(actualIDs, link.ID)
	}

	assert.Equal(t, []uuid.UUID{pinned.ID, inFirstGroup.ID, inSecondGroup.ID, ungrouped.ID}, actualIDs)
}

func TestGetProfileReturnsOnlyTheViewersBookmarkID(t *testing.T) {
	server, owner, viewer := startWithOwnerAndViewer(t)
	link := server.InsertLink(owner, true)
	bookmark := model.Bookmark{ID: uuid.New(), OwnerID: viewer.ID, LinkID: &link.ID}
	server.Insert(&bookmark)

	assert.Equal(t, &bookmark.ID, getProfile(viewer, owner).Links[0].BookmarkID)
	assert.Nil(t, getProfile(server.CreateUser("Lena"), owner).Links[0].BookmarkID)
}

func TestGetProfileSetsIsContactOnlyForTheUserWhoAdded(t *testing.T) {
	server, owner, viewer := startWithOwnerAndViewer(t)
	server.Insert(&model.Contact{OwnerID: viewer.ID, ContactID: owner.ID, Source: api.ContactSourceScan})

	assert.True(t, getProfile(viewer, owner).IsContact)
	assert.False(t, getProfile(owner, viewer).IsContact)
}

func TestGetProfileDerivesCanSendProposalFromPolicy(t *testing.T) {
	server, owner, follower := startWithOwnerAndViewer(t)
	contact := server.CreateUser("Lena")
	server.Insert(
		&model.Contact{OwnerID: owner.ID, ContactID: contact.ID, Source: api.ContactSourceScan},
		&model.Contact{OwnerID: follower.ID, ContactID: owner.ID, Source: api.ContactSourceScan})
	type permissions struct{ contact, follower, owner bool }

	for policy, expected := range map[api.ProposalPolicy]permissions{
		api.ProposalPolicyEveryone: {contact: true, follower: true},
		api.ProposalPolicyContacts: {contact: true},
		api.ProposalPolicyNobody:   {},
	} {
		server.UpdateUser(owner, "proposal_policy", policy)
		assert.Equal(t, expected, permissions{
			contact:  getProfile(contact, owner).CanSendProposal,
			follower: getProfile(follower, owner).CanSendProposal,
			owner:    getProfile(owner, owner).CanSendProposal,
		}, "policy %s", policy)
	}
}

func TestGetProfileAcceptsTypedShortID(t *testing.T) {
	_, owner, viewer := startWithOwnerAndViewer(t)
	typed := strings.ToLower(owner.ShortID[:4] + " - " + owner.ShortID[4:])

	actual := testserver.Decode[api.Profile](viewer.Get("/p/"+url.PathEscape(typed)), http.StatusOK)

	assert.Equal(t, owner.ShortID, actual.ShortID)
}

func TestGetProfileRejectsMalformedShortID(t *testing.T) {
	_, _, viewer := startWithOwnerAndViewer(t)

	viewer.Get("/p/OI01OI01").RequireStatus(http.StatusBadRequest).RequireError(api.ErrorCodeInvalidShortID)
}

func TestGetProfileAnswersHiddenUserLikeUnknownID(t *testing.T) {
	for name, hideTarget := range testserver.HidingCauses {
		t.Run(name, func(t *testing.T) {
			server, owner, viewer := startWithOwnerAndViewer(t)
			hideTarget(server, viewer, owner)
			expected := viewer.Get("/p/ZZZZZZZZ").RequireError(api.ErrorCodeProfileUnavailable)

			server.AssertUnchanged(func() {
				assert.Equal(t, expected, testserver.Decode[api.Error](viewer.Get("/p/"+owner.ShortID), http.StatusNotFound))
			})
		})
	}
}

func TestGetProfileDoesNotRecordOwnersView(t *testing.T) {
	server, owner, _ := startWithOwnerAndViewer(t)

	server.AssertUnchanged(func() { getProfile(owner, owner) })
}

func TestGetProfileRecordsOneViewPerOwnerLocalDay(t *testing.T) {
	for _, testCase := range []struct {
		timeZone      string
		firstViewTime time.Time
		interval      time.Duration
		expectedCount int
	}{
		{"Europe/Berlin", time.Date(2026, 10, 24, 22, 0, 0, 0, time.UTC), 24*time.Hour + 30*time.Minute, 1},
		{"Asia/Kolkata", time.Date(2026, 3, 1, 18, 29, 0, 0, time.UTC), 2 * time.Minute, 2},
		{"Asia/Calcutta", time.Date(2026, 3, 1, 18, 29, 0, 0, time.UTC), 2 * time.Minute, 2},
	} {
		t.Run(testCase.timeZone, func(t *testing.T) {
			server, owner, viewer := startWithOwnerAndViewer(t)
			server.UpdateUser(owner, "time_zone", testCase.timeZone)

			server.Clock.Set(testCase.firstViewTime)
			getProfile(viewer, owner)
			server.Clock.Advance(testCase.interval)
			getProfile(viewer, owner)

			assert.Equal(t, testCase.expectedCount, server.CountRows("profile_views"))
		})
	}
}

func TestConcurrentViewsRecordEachViewerOnce(t *testing.T) {
	server := testserver.New(t)
	owner := server.CreateUser("Maya")
	viewers := testserver.RunConcurrently(10, func(int) testserver.User { return server.CreateUser("Viewer") })

	testserver.RunConcurrently(50, func(index int) api.Profile { return getProfile(viewers[index%10], owner) })

	assert.Equal(t, 10, server.CountRows("profile_views"))
}
