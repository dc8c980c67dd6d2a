package insight_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/model"
)

func buildTopLink(link model.Link, tapCount int) api.TopLink {
	return api.TopLink{ID: link.ID, Platform: link.Platform, URL: link.URL, Title: link.Title, TapCount: tapCount}
}

func TestTopLinksAreAbsentOnTheFreePlan(t *testing.T) {
	f := newFixture(t, "UTC")
	f.recordTaps(f.InsertLink(f.owner, true).ID, 1)

	assert.Nil(t, f.getInsights(7).TopLinks)
}

func TestTopLinksAreTheFiveMostTapped(t *testing.T) {
	f := newFixture(t, "UTC")
	f.GrantPro(f.owner)
	topLinkByTapCount := map[int]api.TopLink{}
	for _, tapCount := range []int{2, 6, 1, 4, 3, 5} {
		link := f.InsertLink(f.owner, true, func(link *model.Link) { link.Title = new("Reel") })
		f.recordTaps(link.ID, tapCount)
		topLinkByTapCount[tapCount] = buildTopLink(link, tapCount)
	}

	expected := []api.TopLink{topLinkByTapCount[6], topLinkByTapCount[5], topLinkByTapCount[4], topLinkByTapCount[3], topLinkByTapCount[2]}
	assert.Equal(t, &expected, f.getInsights(7).TopLinks)
}

func TestTopLinksCountOnlyTheTapsOfThePeriod(t *testing.T) {
	f := newFixture(t, "UTC")
	f.GrantPro(f.owner)
	older, newer := f.InsertLink(f.owner, true), f.InsertLink(f.owner, true)
	f.recordTaps(older.ID, 5)
	f.Clock.Advance(day)
	f.recordTaps(older.ID, 1)
	f.recordTaps(newer.ID, 1)
	f.Clock.Advance(6 * day)
	f.recordTaps(newer.ID, 2)

	assert.Equal(t, &[]api.TopLink{buildTopLink(newer, 3), buildTopLink(older, 1)}, f.getInsights(7).TopLinks)
	assert.Equal(t, &[]api.TopLink{buildTopLink(older, 6), buildTopLink(newer, 3)}, f.getInsights(30).TopLinks)
}

func TestTopLinksOmitUntappedDeletedAndOtherUsersLinks(t *testing.T) {
	f := newFixture(t, "UTC")
	f.GrantPro(f.owner)
	f.InsertLink(f.owner, true)
	f.recordTaps(f.InsertLink(f.CreateUser("Other"), true).ID, 1)
	deleted := f.InsertLink(f.owner, true)
	f.recordTaps(deleted.ID, 1)
	f.owner.Delete("/links/" + deleted.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, &[]api.TopLink{}, f.getInsights(7).TopLinks)
}
