package insight_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

const day = 24 * time.Hour

// fixture records the events of viewer on owner through the API, at the clock's time.
type fixture struct {
	*testserver.Server
	t             testing.TB
	owner, viewer testserver.User
}

func newFixture(t testing.TB, timeZone string) fixture {
	t.Helper()
	server := testserver.New(t)
	f := fixture{Server: server, t: t, owner: server.CreateUser("Owner"), viewer: server.CreateUser("Viewer")}
	f.setTimeZone(timeZone)
	return f
}

func (f fixture) setTimeZone(timeZone string) {
	f.owner.Patch("/me/settings", api.SettingsUpdate{TimeZone: &timeZone}).RequireStatus(http.StatusOK)
}

func (f fixture) setTime(value string) {
	instant, err := time.Parse("2006-01-02T15:04Z07:00", value)
	require.NoError(f.t, err)
	f.Clock.Set(instant)
}

func (f fixture) viewProfile(viewer testserver.User) {
	viewer.Get("/p/" + f.owner.ShortID).RequireStatus(http.StatusOK)
}

func (f fixture) recordDistinctViews(viewCount int) {
	for range viewCount {
		f.viewProfile(f.CreateUser("Viewer"))
	}
}

func (f fixture) recordTaps(linkID uuid.UUID, tapCount int) {
	for range tapCount {
		f.viewer.Post("/links/"+linkID.String()+"/taps", nil).RequireStatus(http.StatusNoContent)
	}
}

func (f fixture) getInsights(dayCount int) api.Insights {
	return testserver.Decode[api.Insights](f.owner.Get(fmt.Sprintf("/insights?days=%d", dayCount)), http.StatusOK)
}
