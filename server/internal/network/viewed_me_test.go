package network_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"octavo/server/internal/testserver"
)

func viewProfile(viewer, owner testserver.User) {
	viewer.Get("/p/" + owner.ShortID).RequireStatus(http.StatusOK)
}

func TestViewedMeListsEachViewerOnceByLatestView(t *testing.T) {
	for name, interval := range map[string]time.Duration{"same day": time.Minute, "separate days": 24 * time.Hour} {
		t.Run(name, func(t *testing.T) {
			server := testserver.New(t)
			owner, repeatViewer, singleViewer := server.CreateUser("Maya"), server.CreateUser("Jonas"), server.CreateUser("Lena")
			for _, viewer := range []testserver.User{repeatViewer, singleViewer, repeatViewer} {
				server.Clock.Advance(interval)
				viewProfile(viewer, owner)
			}

			assert.Equal(t, []string{"Jonas", "Lena"}, listNames(owner, "/network/viewed-me?limit=1"))
		})
	}
}

func TestViewedMeCovers30Days(t *testing.T) {
	server := testserver.New(t)
	owner := server.CreateUser("Maya")
	viewProfile(server.CreateUser("Jonas"), owner)

	server.Clock.Advance(30*24*time.Hour - time.Second)
	assert.Equal(t, []string{"Jonas"}, listNames(owner, "/network/viewed-me"))
	server.Clock.Advance(time.Second)
	assert.Empty(t, listNames(owner, "/network/viewed-me"))
}
