package bookmark_test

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

type fixture struct {
	*testserver.Server
	viewer, linkOwner testserver.User
	link              model.Link
}

func createFixture(t *testing.T) fixture {
	server := testserver.New(t)
	linkOwner := server.CreateUser("Maya")
	return fixture{Server: server, viewer: server.CreateUser("Jonas"), linkOwner: linkOwner, link: server.InsertLink(linkOwner, true)}
}

func createBookmark(user testserver.User, request api.BookmarkCreate) api.Bookmark {
	return testserver.Decode[api.Bookmark](user.Post("/bookmarks", request), http.StatusCreated)
}

func listBookmarks(user testserver.User) []api.Bookmark {
	return testserver.ListAll[api.Bookmark](user, "/bookmarks?limit=1")
}

// listUnavailabilityCauses returns, by name, each way in which the fixture's link becomes unavailable.
func listUnavailabilityCauses() map[string]func(t *testing.T, f fixture) {
	causes := map[string]func(t *testing.T, f fixture){
		"link private": func(t *testing.T, f fixture) {
			require.NoError(t, f.DB.Model(&f.link).Update("is_public", false).Error)
		},
		"link deleted": func(t *testing.T, f fixture) { require.NoError(t, f.DB.Delete(&f.link).Error) },
	}
	for name, hideTarget := range testserver.HidingCauses {
		causes["owner "+name] = func(_ *testing.T, f fixture) { hideTarget(f.Server, f.viewer, f.linkOwner) }
	}
	return causes
}

func TestCreateBookmarkReturnsLinkAndOwner(t *testing.T) {
	f := createFixture(t)
	bookmarkID := uuid.New()

	actual := createBookmark(f.viewer, api.BookmarkCreate{ID: &bookmarkID, LinkID: f.link.ID})

	assert.Equal(t, api.Bookmark{
		ID:        bookmarkID,
		Link:      &api.PublicLink{ID: f.link.ID, Platform: "website", URL: "https://example.com/0", BookmarkID: &bookmarkID},
		Owner:     &api.UserSummary{ShortID: f.linkOwner.ShortID, DisplayName: "Maya", Category: api.CategoryOther},
		CreatedAt: testserver.StartTime,
	}, actual)
}

func TestListBookmarksReturnsOwnBookmarksNewestFirst(t *testing.T) {
	f := createFixture(t)
	older := createBookmark(f.viewer, api.BookmarkCreate{LinkID: f.link.ID})
	f.Clock.Advance(time.Second)
	newer := createBookmark(f.viewer, api.BookmarkCreate{LinkID: f.InsertLink(f.linkOwner, true).ID})
	createBookmark(f.CreateUser("Lena"), api.BookmarkCreate{LinkID: f.link.ID})

	assert.Equal(t, []api.Bookmark{newer, older}, listBookmarks(f.viewer))
}

func TestConcurrentCreatesForOneLinkStoreOneBookmark(t *testing.T) {
	f := createFixture(t)

	testserver.RunConcurrently(8, func(int) api.Bookmark { return createBookmark(f.viewer, api.BookmarkCreate{LinkID: f.link.ID}) })

	assert.Equal(t, 1, f.CountRows("bookmarks"))
}

func TestRepeatedCreateReturnsTheStoredBookmark(t *testing.T) {
	f := createFixture(t)
	request := api.BookmarkCreate{ID: new(uuid.New()), LinkID: f.link.ID}
	expected := createBookmark(f.viewer, request)
	f.Clock.Advance(time.Minute)

	assert.Equal(t, expected, createBookmark(f.viewer, request))
}

func TestCreateBookmarkRejectsAnotherUsersID(t *testing.T) {
	f := createFixture(t)
	existing := createBookmark(f.CreateUser("Lena"), api.BookmarkCreate{LinkID: f.link.ID})

	f.AssertUnchanged(func() {
		f.viewer.Post("/bookmarks", api.BookmarkCreate{ID: &existing.ID, LinkID: f.link.ID}).RequireError(api.ErrorCodeIDConflict)
	})
}

func TestCreateBookmarkRejectsOwnLink(t *testing.T) {
	f := createFixture(t)

	f.AssertUnchanged(func() {
		f.linkOwner.Post("/bookmarks", api.BookmarkCreate{LinkID: f.link.ID}).RequireError(api.ErrorCodeOwnProfile)
	})
}

func TestCreateBookmarkRejectsUnavailableLink(t *testing.T) {
	for name, makeUnavailable := range listUnavailabilityCauses() {
		t.Run(name, func(t *testing.T) {
			f := createFixture(t)
			makeUnavailable(t, f)

			f.AssertUnchanged(func() {
				f.viewer.Post("/bookmarks", api.BookmarkCreate{LinkID: f.link.ID}).RequireError(api.ErrorCodeLinkUnavailable)
			})
		})
	}
}

func TestBookmarkOfUnavailableLinkHasNoLinkOrOwner(t *testing.T) {
	for name, makeUnavailable := range listUnavailabilityCauses() {
		t.Run(name, func(t *testing.T) {
			f := createFixture(t)
			bookmark := createBookmark(f.viewer, api.BookmarkCreate{LinkID: f.link.ID})

			makeUnavailable(t, f)

			assert.Equal(t, []api.Bookmark{{ID: bookmark.ID, CreatedAt: testserver.StartTime}}, listBookmarks(f.viewer))
		})
	}
}

func TestDeleteBookmarkRemovesIt(t *testing.T) {
	f := createFixture(t)
	bookmark := createBookmark(f.viewer, api.BookmarkCreate{LinkID: f.link.ID})

	f.viewer.Delete("/bookmarks/" + bookmark.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listBookmarks(f.viewer))
}

func TestDeleteBookmarkIgnoresAnotherUsersBookmark(t *testing.T) {
	f := createFixture(t)
	bookmark := createBookmark(f.viewer, api.BookmarkCreate{LinkID: f.link.ID})

	f.AssertUnchanged(func() { f.linkOwner.Delete("/bookmarks/" + bookmark.ID.String()).RequireStatus(http.StatusNoContent) })
}
