package testserver

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"octavo/server/api"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t           testing.TB
	requestLine string
}

// Page is the body of a list response.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

func (r Response) String() string {
	return fmt.Sprintf("%.200s returned %d %.2000s", r.requestLine, r.Status, r.Body)
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "%s", r)
	return r
}

// RequireError stops the test unless the response is an error with expectedCode.
func (r Response) RequireError(expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	require.GreaterOrEqual(r.t, r.Status, http.StatusBadRequest, "expected %s, but %s", expectedCode, r)
	actual := Decode[api.Error](r, r.Status)
	require.Equal(r.t, expectedCode, actual.Code, "%s", r)
	return actual
}

// Decode requires expectedStatus and returns the parsed body.
func Decode[Body any](response Response, expectedStatus int) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(expectedStatus).Body, &body))
	return body
}

// CountStatuses returns the number of responses per status.
func CountStatuses(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}

// ListAll follows nextCursor from path, which may have a query, and returns the items of all pages.
func ListAll[Item any](user User, path string) []Item {
	t := user.server.t
	t.Helper()
	pageURL, err := url.Parse(path)
	require.NoError(t, err)
	query := pageURL.Query()
	items := []Item{}
	for {
		pageURL.RawQuery = query.Encode()
		page := Decode[Page[Item]](user.Get(pageURL.String()), http.StatusOK)
		items = append(items, page.Items...)
		if page.NextCursor == nil {
			return items
		}
		require.NotEqual(t, query.Get("cursor"), *page.NextCursor, "nextCursor did not advance")
		query.Set("cursor", *page.NextCursor)
	}
}
