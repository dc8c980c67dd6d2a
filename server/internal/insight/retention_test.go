package insight_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func (f fixture) deleteExpiredEvents() {
	require.NoError(f.t, f.App.Services.Insight.DeleteExpiredEvents(f.t.Context()))
}

func TestEventsAreKeptFor200Days(t *testing.T) {
	f := newFixture(t, "Pacific/Pago_Pago")
	link := f.InsertLink(f.owner, true)
	for _, eventTime := range []string{"2026-07-01T23:59-11:00", "2026-07-02T00:00-11:00"} {
		f.setTime(eventTime)
		f.viewProfile(f.viewer)
		f.recordTaps(link.ID, 1)
	}
	f.Clock.Advance(200 * day)

	f.deleteExpiredEvents()

	for table, dateColumn := range map[string]string{"profile_views": "view_date", "link_taps": "tap_date", "daily_counts": "date"} {
		var actualDates []string
		require.NoError(t, f.DB.Table(table).Select(dateColumn+"::text").Find(&actualDates).Error)
		assert.Equal(t, []string{"2026-07-02"}, actualDates, table)
	}
}

func TestDeletingExpiredEventsKeepsLifetimeTapCounts(t *testing.T) {
	f := newFixture(t, "UTC")
	f.recordTaps(f.InsertLink(f.owner, true).ID, 2)
	f.Clock.Advance(201 * day)

	f.deleteExpiredEvents()

	require.Zero(t, f.CountRows("link_taps"))
	assert.Equal(t, 2, testserver.Decode[api.LinkLibrary](f.owner.Get("/links"), http.StatusOK).Links[0].TapCount)
}

func TestDeleteExpiredEventsContinuesAfterAFullBatch(t *testing.T) {
	f := newFixture(t, "UTC")
	require.NoError(t, f.DB.Exec(`
		INSERT INTO profile_views (profile_id, view_date, viewed_at)
		SELECT ?, date '2020-01-01' + day_index, date '2020-01-01' + day_index FROM generate_series(1, 450) AS day_index`,
		f.owner.ID).Error)

	f.deleteExpiredEvents()

	assert.Zero(t, f.CountRows("profile_views"))
}
