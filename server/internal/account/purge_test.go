package account_test

import (
	"maps"
	"net/http"
	"path"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/model"
	"octavo/server/internal/testserver"
)

func purgeAfter(t *testing.T, server *testserver.Server, delay time.Duration) {
	t.Helper()
	server.Clock.Advance(delay)
	require.NoError(t, server.App.Services.Account.PurgeAccounts(t.Context()))
}

// findRows returns the rows that contain value in any letter case, by table of the live schema.
func findRows(server *testserver.Server, value string) map[string][]string {
	matches := map[string][]string{}
	for table, rows := range server.DumpTables() {
		for _, row := range rows {
			if strings.Contains(strings.ToLower(row), strings.ToLower(value)) {
				matches[table] = append(matches[table], row)
			}
		}
	}
	return matches
}

// requireRowInEveryTable fails for a new table, until CreatePopulatedPair fills it.
func requireRowInEveryTable(t *testing.T, server *testserver.Server, userID uuid.UUID) {
	t.Helper()
	tablesWithoutUsers := []string{"goose_db_version", "issued_short_ids"}
	userRows := findRows(server, userID.String())
	for table := range server.DumpTables() {
		if !slices.Contains(tablesWithoutUsers, table) {
			require.NotEmpty(t, userRows[table], "the fixture gives the user no row in %s", table)
		}
	}
}

func TestPurgeLeavesNoTraceInAnyTableOrFile(t *testing.T) {
	server := testserver.New(t)
	purged, other := server.CreatePopulatedPair("Okonkwo", "Noor")
	report := api.ReportCreate{TargetShortID: purged.ShortID, Reason: api.ReportReasonImpersonation, Note: new("Not the real Okonkwo")}
	other.Post("/reports", report).RequireStatus(http.StatusNoContent)
	server.Block(other.User, purged.User)
	server.Block(purged.User, other.User)
	purged.SetDisplayName("Okonkwo Studio").RequireStatus(http.StatusOK)
	requireRowInEveryTable(t, server, purged.ID)

	deleteAccount(purged.User)
	purgeAfter(t, server, 14*day)

	for _, value := range []string{purged.ID.String(), purged.Subject, purged.Email, purged.DisplayName, path.Base(purged.PhotoURL)} {
		assert.Empty(t, findRows(server, value), "rows that contain %q", value)
	}
	assert.Equal(t, []string{"blocks", "issued_short_ids"}, slices.Sorted(maps.Keys(findRows(server, purged.ShortID))))
	assert.Equal(t, []string{path.Base(other.PhotoURL)}, server.ListPhotoFiles())
}

func TestPurgeRemovesPhotoOfAnInterruptedUpload(t *testing.T) {
	server := testserver.New(t)
	maya := server.CreateUser("Maya")
	_, err := server.App.Photos.SaveForOwner(maya.ID, []byte("photo"))
	require.NoError(t, err)

	deleteAccount(maya)
	purgeAfter(t, server, 14*day)

	assert.Empty(t, server.ListPhotoFiles())
}

func TestPurgeKeepsEveryRowOfUnrelatedUsers(t *testing.T) {
	server := testserver.New(t)
	server.CreatePopulatedPair("Ravi", "Zoe")
	expectedRows, expectedFiles := server.DumpTables(), server.ListPhotoFiles()
	purged, _ := server.CreatePopulatedPair("Maya", "Noor")

	deleteAccount(purged.User)
	purgeAfter(t, server, 14*day)

	for table, actualRows := range server.DumpTables() {
		assert.Subset(t, actualRows, expectedRows[table], table)
	}
	assert.Subset(t, server.ListPhotoFiles(), expectedFiles)
}

func TestPurgeChangesNoResponseToARelatedUser(t *testing.T) {
	server := testserver.New(t)
	purged, other := server.CreatePopulatedPair("Maya", "Noor")
	readBodies := func() (bodies []string) {
		for _, path := range []string{
			"/me", "/me/summary", "/links", "/places", "/bookmarks", "/me/opportunities", "/me/applications", other.PhotoURL,
		} {
			bodies = append(bodies, string(other.Get(path).RequireStatus(http.StatusOK).Body))
		}
		return bodies
	}
	deleteAccount(purged.User)
	expected := readBodies()

	purgeAfter(t, server, 14*day)

	assert.Equal(t, expected, readBodies())
}

func TestPurgeKeepsPlaceholderBookmarkAndApplication(t *testing.T) {
	server := testserver.New(t)
	purged, other := server.CreatePopulatedPair("Maya", "Noor")
	expectedApplication := other.Application
	expectedApplication.Opportunity = nil

	deleteAccount(purged.User)
	purgeAfter(t, server, 14*day)

	bookmarks := testserver.ListAll[api.Bookmark](other.User, "/bookmarks")
	require.Len(t, bookmarks, 1)
	assert.Equal(t, api.Bookmark{ID: bookmarks[0].ID, CreatedAt: testserver.StartTime}, bookmarks[0])
	assert.Equal(t, []api.OwnApplication{expectedApplication}, testserver.ListAll[api.OwnApplication](other.User, "/me/applications"))
}

func TestPurgeKeepsViewAndTapTotalsOfOtherUsers(t *testing.T) {
	server := testserver.New(t)
	purged, other := server.CreatePopulatedPair("Maya", "Noor")

	deleteAccount(purged.User)
	purgeAfter(t, server, 14*day)

	insights := testserver.Decode[api.Insights](other.Get("/insights?days=30"), http.StatusOK)
	assert.Equal(t, 1, insights.Views.CurrentCount)
	assert.Equal(t, 1, insights.Taps.CurrentCount)
}

func TestPurgeKeepsReportsWithoutIdentity(t *testing.T) {
	server := testserver.New(t)
	purged, other := server.CreatePopulatedPair("Maya", "Noor")

	deleteAccount(purged.User)
	purgeAfter(t, server, 14*day)

	var actual []model.Report
	require.NoError(t, server.DB.Omit("id", "created_at").Find(&actual).Error)
	assert.ElementsMatch(t, []model.Report{
		{ReporterID: &other.ID, Reason: api.ReportReasonSpam, Status: "open"},
		{TargetID: &other.ID, Reason: api.ReportReasonSpam, Status: "open"},
	}, actual)
}

func TestPurgeWaits14DaysAfterDeletion(t *testing.T) {
	server := testserver.New(t)
	deleteAccount(server.CreateUser("Maya"))

	purgeAfter(t, server, 14*day-time.Second)
	assert.Equal(t, 1, server.CountRows("users"))
	purgeAfter(t, server, time.Second)
	assert.Zero(t, server.CountRows("users"))
}

func TestPurgeRemovesAccountWithoutOnboardingAfter30Days(t *testing.T) {
	server := testserver.New(t)
	server.CreateUser("Maya")
	server.SignIn("unfinished")

	purgeAfter(t, server, 30*day-time.Second)
	assert.Equal(t, 2, server.CountRows("users"))
	purgeAfter(t, server, time.Second)
	assert.Equal(t, []string{"Maya"}, server.ListValues("users", "display_name"))
}

func TestPurgeContinuesPastAFailureAndResumesOnTheNextRun(t *testing.T) {
	server := testserver.New(t)
	maya, noor := server.CreatePopulatedPair("Maya", "Noor")
	deleteAccount(maya.User)
	server.Clock.Advance(time.Minute)
	deleteAccount(noor.User)
	server.Clock.Advance(14 * day)
	// The reference fails Maya's transaction after the photo file has been removed.
	require.NoError(t, server.DB.Exec("CREATE TABLE restricting_rows (user_id uuid REFERENCES users)").Error)
	require.NoError(t, server.DB.Exec("INSERT INTO restricting_rows VALUES (?)", maya.ID).Error)

	require.ErrorContains(t, server.App.Services.Account.PurgeAccounts(t.Context()), maya.ID.String())
	assert.Equal(t, []string{"Maya"}, server.ListValues("users", "display_name"))

	require.NoError(t, server.DB.Exec("DROP TABLE restricting_rows").Error)
	purgeAfter(t, server, time.Hour)
	assert.Zero(t, server.CountRows("users"))
	assert.Empty(t, server.ListPhotoFiles())
}
