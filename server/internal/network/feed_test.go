package network_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/model"
	"octavo/server/internal/testserver"
)

func startWithContact(t *testing.T) (server *testserver.Server, viewer, contact testserver.User) {
	server = testserver.New(t)
	viewer, contact = server.CreateUser("Jonas"), server.CreateUser("Maya")
	viewer.AddContact(contact)
	return server, viewer, contact
}

func listFeed(viewer testserver.User) []api.FeedItem {
	return testserver.ListAll[api.FeedItem](viewer, "/network/feed?limit=2")
}

func listFeedLinkIDs(viewer testserver.User) []uuid.UUID {
	var linkIDs []uuid.UUID
	for _, item := range listFeed(viewer) {
		linkIDs = append(linkIDs, item.Link.ID)
	}
	return linkIDs
}

func TestFeedListsPublicLinkWithItsOwner(t *testing.T) {
	server, viewer, contact := startWithContact(t)
	group := model.LinkGroup{ID: uuid.New(), OwnerID: contact.ID, Name: "Work"}
	server.Insert(&group)
	link := server.InsertLink(contact, true, func(link *model.Link) { link.GroupID = &group.ID })

	assert.Equal(t, []api.FeedItem{{
		Owner:       api.UserSummary{ShortID: contact.ShortID, DisplayName: "Maya", Category: api.CategoryOther},
		Link:        api.PublicLink{ID: link.ID, Platform: "website", URL: "https://example.com/0", GroupName: new("Work")},
		PublishedAt: testserver.StartTime,
	}}, listFeed(viewer))
}

func TestFeedIsOrderedByPublicationTime(t *testing.T) {
	server, viewer, contact := startWithContact(t)
	insertLink := func(age time.Duration) uuid.UUID {
		return server.InsertLink(contact, true, func(link *model.Link) { link.PublishedAt = new(testserver.StartTime.Add(-age)) }).ID
	}
	middleID, newestID, oldestID := insertLink(time.Hour), insertLink(time.Minute), insertLink(24*time.Hour)

	assert.Equal(t, []uuid.UUID{newestID, middleID, oldestID}, listFeedLinkIDs(viewer))
}

func TestFeedOmitsLinkThatTurnedPrivate(t *testing.T) {
	server, viewer, contact := startWithContact(t)
	server.InsertLink(contact, false, func(link *model.Link) { link.PublishedAt = &testserver.StartTime })

	assert.Empty(t, listFeed(viewer))
}

func TestFeedOmitsUserWhoOnlyAddedTheViewer(t *testing.T) {
	server, follower, viewer := startWithContact(t)
	server.InsertLink(follower, true)

	assert.Empty(t, listFeed(viewer))
}

func TestFeedPagesThroughInterleavedLinksOfManyContacts(t *testing.T) {
	server := testserver.New(t)
	viewer := server.CreateUser("Jonas")
	contacts := make([]testserver.User, 5)
	for index := range contacts {
		contacts[index] = server.CreateUser("Contact")
		viewer.AddContact(contacts[index])
	}
	var expectedIDs []uuid.UUID
	for _, contactIndex := range []int{0, 1, 2, 3, 4, 0, 0, 0, 4, 2, 1} {
		server.Clock.Advance(time.Minute)
		expectedIDs = slices.Insert(expectedIDs, 0, server.InsertLink(contacts[contactIndex], true).ID)
	}

	assert.Equal(t, expectedIDs, listFeedLinkIDs(viewer))
}

func TestFeedOmitsHiddenContactsBeforeApplyingTheLimit(t *testing.T) {
	server, viewer, contact := startWithContact(t)
	visibleLink := server.InsertLink(contact, true)
	server.Clock.Advance(time.Minute)
	for name, hideTarget := range testserver.HidingCauses {
		hiddenContact := server.CreateUser(name)
		viewer.AddContact(hiddenContact)
		server.InsertLink(hiddenContact, true)
		hideTarget(server, viewer, hiddenContact)
	}

	assert.Equal(t, []uuid.UUID{visibleLink.ID}, listFeedLinkIDs(viewer))
}

func TestFeedListsLinksThatAreOlderThanManyLinksOfOtherUsers(t *testing.T) {
	server, viewer, earlierContact := startWithContact(t)
	laterContact, otherUser := server.CreateUser("Ravi"), server.CreateUser("Zoe")
	viewer.AddContact(laterContact)
	earlierLink := server.InsertLink(earlierContact, true)
	server.Clock.Advance(time.Minute)
	for range 20 {
		server.InsertLink(otherUser, true)
	}
	server.Clock.Advance(time.Minute)
	middleLink := server.InsertLink(laterContact, true)
	server.Clock.Advance(time.Minute)
	newestLink := server.InsertLink(laterContact, true)

	assert.Equal(t, []uuid.UUID{newestLink.ID, middleLink.ID, earlierLink.ID}, listFeedLinkIDs(viewer))
}
