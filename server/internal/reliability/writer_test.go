package reliability_test

import (
	"context"
	"fmt"
	"io"
	"maps"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

const (
	writerConcurrency = 8
	// statusNoResponse stands for a request whose connection failed.
	statusNoResponse = 0
)

// writer continuously sends both kinds of write: an opportunity, which has its own transaction, and
// a link tap, which is committed in a batch.
type writer struct {
	t               *testing.T
	user, linkOwner testserver.User
	cancel          context.CancelFunc
	goroutines      sync.WaitGroup

	mutex           sync.Mutex
	countsByStatus  map[int]int
	acknowledgedIDs []string
}

// startWriter creates its users on server, and sends its requests to address.
func startWriter(t *testing.T, server *testserver.Server, address string) *writer {
	ctx, cancel := context.WithCancel(t.Context())
	w := &writer{
		t: t, user: server.CreateUser("Maya"), linkOwner: server.CreateUser("Noor"),
		cancel: cancel, countsByStatus: map[int]int{},
	}
	tapURL := fmt.Sprintf("http://%s/links/%s/taps", address, server.InsertLink(w.linkOwner, true).ID)
	for range writerConcurrency {
		w.goroutines.Go(func() {
			client := &http.Client{Transport: &http.Transport{}, Timeout: testserver.WaitTimeout}
			defer client.CloseIdleConnections()
			for ctx.Err() == nil {
				id := uuid.NewString()
				body := fmt.Sprintf(`{"id": %q, "kind": "crew", "title": "Gaffer", "description": "One day.", "category": "other"}`, id)
				w.recordResponse(w.sendPost(client, "http://"+address+"/opportunities", body), id)
				w.recordResponse(w.sendPost(client, tapURL, ""), "")
			}
		})
	}
	return w
}

func (w *writer) sendPost(client *http.Client, url, body string) int {
	request, err := http.NewRequest(http.MethodPost, url, strings.NewReader(body))
	if !assert.NoError(w.t, err) {
		return statusNoResponse
	}
	request.Header = http.Header{"Authorization": {"Bearer " + w.user.Token}, "Content-Type": {"application/json"}}
	response, err := client.Do(request)
	if err != nil {
		return statusNoResponse
	}
	defer response.Body.Close()
	_, _ = io.Copy(io.Discard, response.Body)
	return response.StatusCode
}

func (w *writer) recordResponse(status int, opportunityID string) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.countsByStatus[status]++
	if status == http.StatusCreated {
		w.acknowledgedIDs = append(w.acknowledgedIDs, opportunityID)
	}
}

func (w *writer) countResponses(status int) int {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	return w.countsByStatus[status]
}

// waitForResponses waits for more responses with status than can be in flight.
func (w *writer) waitForResponses(status int) {
	w.t.Helper()
	expectedCount := w.countResponses(status) + 3*writerConcurrency
	testserver.WaitUntil(w.t, fmt.Sprint("responses have status ", status), func() bool {
		return w.countResponses(status) >= expectedCount
	})
}

// stopWriting returns the distinct statuses of all responses.
func (w *writer) stopWriting() []int {
	w.cancel()
	w.goroutines.Wait()
	return slices.Sorted(maps.Keys(w.countsByStatus))
}

// assertAcknowledgedWritesExist allows further writes, which committed but whose response was lost.
func (w *writer) assertAcknowledgedWritesExist() {
	w.t.Helper()
	var storedIDs []string
	for _, opportunity := range testserver.ListAll[api.Opportunity](w.user, "/me/opportunities?limit=100") {
		storedIDs = append(storedIDs, opportunity.ID.String())
	}
	assert.Subset(w.t, storedIDs, w.acknowledgedIDs)

	tapCount := testserver.Decode[api.LinkLibrary](w.linkOwner.Get("/links"), http.StatusOK).Links[0].TapCount
	insights := testserver.Decode[api.Insights](w.linkOwner.Get("/insights"), http.StatusOK)
	assert.GreaterOrEqual(w.t, tapCount, w.countResponses(http.StatusNoContent))
	assert.Equal(w.t, tapCount, insights.Taps.CurrentCount)
}
