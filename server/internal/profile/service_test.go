package profile_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/model"
	"octavo/server/internal/profile"
	"octavo/server/internal/testserver"
)

func decodeUser(response testserver.Response) api.User {
	return testserver.Decode[api.User](response, http.StatusOK)
}

func TestFirstProfileUpdateAssignsShortID(t *testing.T) {
	user := testserver.New(t).SignIn("maya")

	actual := decodeUser(user.SetDisplayName("Maya"))

	require.NotNil(t, actual.ShortID)
	assert.Regexp(t, `^[A-HJ-NP-Z2-9]{8}$`, *actual.ShortID)
}

func TestLaterProfileUpdateKeepsShortID(t *testing.T) {
	user := testserver.New(t).CreateUser("Maya")

	assert.Equal(t, &user.ShortID, decodeUser(user.SetDisplayName("Maya Okafor")).ShortID)
}

func TestConcurrentOnboardingIssuesOneShortID(t *testing.T) {
	server := testserver.New(t)
	user := server.SignIn("maya")

	testserver.RunConcurrently(8, func(int) api.User { return decodeUser(user.SetDisplayName("Maya")) })

	assert.Equal(t, 1, server.CountRows("issued_short_ids"))
}

func TestIssueShortIDRetriesAfterCollision(t *testing.T) {
	server := testserver.New(t)
	server.Insert(&model.IssuedShortID{ShortID: "AAAAAAAA"})
	callCount := 0

	actual, err := profile.IssueShortID(server.DB, func() string {
		callCount++
		return []string{"AAAAAAAA", "BBBBBBBB"}[callCount-1]
	})

	require.NoError(t, err)
	assert.Equal(t, "BBBBBBBB", actual)
}

func TestProfileUpdateStoresNormalizedText(t *testing.T) {
	user := testserver.New(t).CreateUser("Maya")

	user.Put("/me/profile", api.ProfileUpdate{
		DisplayName: " E\u0301mile \n \u202EZola ", Category: api.CategoryWriter, Bio: new("Novels\r\nEssays\n"),
	}).RequireStatus(http.StatusOK)

	actual := decodeUser(user.Get("/me"))
	assert.Equal(t, "Émile Zola", actual.DisplayName)
	assert.Equal(t, "Novels\nEssays", actual.Bio)
}

func TestProfileUpdateWithoutBioClearsIt(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")
	server.UpdateUser(user, "bio", "Films")

	assert.Empty(t, decodeUser(user.SetDisplayName("Maya")).Bio)
}

func TestDisplayNameLengthCountsCodePointsAfterNormalization(t *testing.T) {
	user := testserver.New(t).CreateUser("Maya")

	user.SetDisplayName(" " + strings.Repeat("e\u0301", 25) + strings.Repeat("🎬", 25)).RequireStatus(http.StatusOK)
}

func TestProfileUpdateNamesTheInvalidField(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")

	for _, testCase := range []struct{ field, value, expectedRule string }{
		{"displayName", "  ", "min=1"},
		{"displayName", "\u200B\u3164", "min=1"},
		{"displayName", strings.Repeat("a", 51), "max=50"},
		{"bio", strings.Repeat("a", 161), "max=160"},
		{"category", "astronaut", "enum"},
	} {
		body := map[string]string{"displayName": "Maya", "category": "artist"}
		body[testCase.field] = testCase.value
		server.AssertUnchanged(func() {
			actual := user.Put("/me/profile", body).RequireError(api.ErrorCodeInvalidRequest)
			assert.Equal(t, &[]api.FieldError{{Field: testCase.field, Rule: testCase.expectedRule}}, actual.FieldErrors)
		})
	}
}

func TestPlanIsProOnlyBeforeProUntil(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")
	server.GrantPro(user)

	assert.Equal(t, api.PlanPro, decodeUser(user.Get("/me")).Plan)
	server.Clock.Advance(30 * 24 * time.Hour)
	assert.Equal(t, api.PlanFree, decodeUser(user.Get("/me")).Plan)
}
