package insight_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func TestSixViewsAfterFourAreAnIncreaseOf50Percent(t *testing.T) {
	f := newFixture(t, "UTC")
	f.recordDistinctViews(4)
	f.Clock.Advance(7 * day)
	f.recordDistinctViews(6)

	assert.Equal(t, api.InsightTotal{CurrentCount: 6, PreviousCount: 4, ChangePercent: new(50.0)}, f.getInsights(7).Views)
}

func TestOneTapAfterEightIsADecrease(t *testing.T) {
	f := newFixture(t, "UTC")
	link := f.InsertLink(f.owner, true)
	f.recordTaps(link.ID, 8)
	f.Clock.Advance(7 * day)
	f.recordTaps(link.ID, 1)

	assert.Equal(t, api.InsightTotal{CurrentCount: 1, PreviousCount: 8, ChangePercent: new(-87.5)}, f.getInsights(7).Taps)
}

func TestChangePercentIsNullWithoutPreviousEvents(t *testing.T) {
	f := newFixture(t, "UTC")
	f.viewProfile(f.viewer)

	assert.Equal(t, api.InsightTotal{CurrentCount: 1}, f.getInsights(7).Views)
}

func TestInsightsCoverSevenDaysByDefault(t *testing.T) {
	f := newFixture(t, "UTC")

	assert.Len(t, testserver.Decode[api.Insights](f.owner.Get("/insights"), http.StatusOK).DailyCounts, 7)
}

func TestEachPeriodIncludesItsFirstAndLastDayAndNoOther(t *testing.T) {
	for _, dayCount := range []int{7, 30, 90} {
		f := newFixture(t, "UTC")
		for index, age := range []int{2 * dayCount, 2*dayCount - 1, dayCount, dayCount - 1, 0} {
			f.Clock.Set(testserver.StartTime.AddDate(0, 0, 2*dayCount-age))
			f.recordDistinctViews(index + 1)
		}
		f.GrantPro(f.owner)

		insights := f.getInsights(dayCount)

		require.Len(t, insights.DailyCounts, dayCount)
		first, last := insights.DailyCounts[0], insights.DailyCounts[dayCount-1]
		assert.Equal(t, []int{2, 3, 4, 5}, []int{first.PreviousViewCount, last.PreviousViewCount, first.ViewCount, last.ViewCount})
		assert.Equal(t, api.InsightTotal{CurrentCount: 9, PreviousCount: 5, ChangePercent: new(80.0)}, insights.Views)
	}
}

func TestOwnViewsAreNotCounted(t *testing.T) {
	f := newFixture(t, "UTC")
	f.viewProfile(f.owner)

	assert.Zero(t, f.getInsights(7).Views.CurrentCount)
}

func TestConcurrentViewsByOneViewerOnTwoServersCountOnce(t *testing.T) {
	f := newFixture(t, "UTC")
	clients := []testserver.Client{f.viewer.Client, f.StartReplica().NewClient(f.viewer.Token)}

	responses := testserver.RunConcurrently(20, func(index int) testserver.Response { return clients[index%2].Get("/p/" + f.owner.ShortID) })

	require.Equal(t, map[int]int{http.StatusOK: 20}, testserver.CountStatuses(responses))
	assert.Equal(t, 1, f.getInsights(7).Views.CurrentCount)
}

func TestEditingMovingOrDeletingALinkChangesNoTotal(t *testing.T) {
	f := newFixture(t, "UTC")
	link := f.InsertLink(f.owner, true)
	group := testserver.Decode[api.LinkGroup](f.owner.Post("/link-groups", api.LinkGroupCreate{Name: "Work"}), http.StatusCreated)
	f.recordTaps(link.ID, 3)
	linkPath := "/links/" + link.ID.String()

	f.owner.Patch(linkPath, map[string]any{"platform": "x", "handle": "maya", "isPublic": false, "groupId": group.ID}).RequireStatus(http.StatusOK)
	assert.Equal(t, 3, f.getInsights(7).Taps.CurrentCount)

	f.owner.Delete(linkPath).RequireStatus(http.StatusNoContent)
	assert.Equal(t, 3, f.getInsights(7).Taps.CurrentCount)
}

func TestPurgingAViewerChangesNoInsights(t *testing.T) {
	f := newFixture(t, "UTC")
	f.GrantPro(f.owner)
	f.viewProfile(f.viewer)
	f.recordTaps(f.InsertLink(f.owner, true).ID, 2)
	f.SoftDelete(f.viewer)
	f.Clock.Advance(15 * day)

	require.NoError(t, f.App.Services.Account.PurgeAccounts(t.Context()))

	require.Equal(t, 1, f.CountRows("users"))
	insights := f.getInsights(30)
	assert.Equal(t, []int{1, 2, 2}, []int{insights.Views.CurrentCount, insights.Taps.CurrentCount, (*insights.TopLinks)[0].TapCount})
}

func TestLongerPeriodsRequireAnActiveSubscription(t *testing.T) {
	f := newFixture(t, "UTC")
	f.GrantPro(f.owner)
	f.Clock.Advance(30 * day)

	for _, user := range []testserver.User{f.viewer, f.owner} {
		user.Get("/insights?days=30").RequireStatus(http.StatusForbidden).RequireError(api.ErrorCodeProRequired)
		user.Get("/insights?days=90").RequireError(api.ErrorCodeProRequired)
	}
}
