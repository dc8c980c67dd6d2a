package seed_test

import (
	_ "embed"
	"encoding/json"
	"net/http"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/dev/seed"
	"octavo/server/internal/testserver"
)

//go:embed accounts.json
var accountsJSON []byte

func getBody[Body any](user testserver.User, path string) Body {
	return testserver.Decode[Body](user.Get(path), http.StatusOK)
}

// The subtests share one seeded database, and change none of its sample rows.
func TestSampleData(t *testing.T) {
	server := testserver.New(t)
	insertSampleData := func() {
		require.NoError(t, seed.InsertSampleData(t.Context(), server.DB, server.App.Photos, server.Clock.Now()))
	}
	insertSampleData()
	maya := server.SignIn("maya")

	t.Run("is inserted once", func(*testing.T) {
		server.AssertUnchanged(insertSampleData)
	})

	t.Run("has every listed account", func(t *testing.T) {
		var accounts []struct{ Subject, DisplayName string }
		require.NoError(t, json.Unmarshal(accountsJSON, &accounts))
		require.Len(t, accounts, 6)
		for _, account := range accounts {
			assert.Equal(t, account.DisplayName, server.SignIn(account.Subject).DisplayName)
		}
	})

	t.Run("serves photos", func(t *testing.T) {
		response := maya.Get(*getBody[api.User](maya, "/me").PhotoURL)

		assert.Equal(t, http.StatusOK, response.Status)
	})

	t.Run("fills every list of the main account", func(t *testing.T) {
		for _, path := range []string{
			"/places", "/contacts", "/network/feed", "/network/added-me", "/network/viewed-me", "/bookmarks", "/blocks",
			"/proposals", "/proposals?direction=sent", "/opportunities", "/me/opportunities", "/me/applications", "/users/search?q=em",
		} {
			assert.NotEmpty(t, getBody[testserver.Page[any]](maya, path).Items, path)
		}
	})

	t.Run("has an opportunity with 120 applicants", func(t *testing.T) {
		summary := getBody[api.OpportunityPage](maya, "/me/opportunities").Items[0].ApplicantSummary

		assert.Equal(t, 120, summary.SubmittedCount+summary.ShortlistedCount+summary.DeclinedCount)
	})

	t.Run("has view and tap history", func(t *testing.T) {
		insights := getBody[api.Insights](maya, "/insights")

		assert.Equal(t, api.InsightTotal{CurrentCount: 162, PreviousCount: 108, ChangePercent: new(50.0)}, insights.Views)
		assert.Equal(t, api.InsightTotal{CurrentCount: 74, PreviousCount: 80, ChangePercent: new(-7.5)}, insights.Taps)
	})

	t.Run("has a Pro account with 40 links and 180 days of history", func(t *testing.T) {
		priya := server.SignIn("priya")
		oldestDay := getBody[api.Insights](priya, "/insights?days=90").DailyCounts[0]

		assert.Len(t, getBody[api.LinkLibrary](priya, "/links").Links, 40)
		assert.Positive(t, oldestDay.PreviousViewCount)
		assert.Positive(t, oldestDay.PreviousTapCount)
	})

	t.Run("has an account at the free limits", func(t *testing.T) {
		tomas := server.SignIn("tomas")

		assert.Len(t, getBody[api.LinkLibrary](tomas, "/links").Links, 10)
		assert.Len(t, getBody[api.PlacePage](tomas, "/places").Items, 5)
	})

	t.Run("has names of the maximum length", func(t *testing.T) {
		owner := server.SignIn("maximiliane")
		contact := getBody[api.NetworkUserPage](owner, "/contacts").Items[0]

		assert.Equal(t, 50, utf8.RuneCountInString(owner.DisplayName))
		assert.Equal(t, 50, utf8.RuneCountInString(contact.DisplayName))
	})
}
