package moderation_test

import (
	"net/http"
	"os"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

const manualPath = "../../../docs/moderation.md"

// readManualSQL returns the SQL block under heading. value replaces its psql variable.
func readManualSQL(t *testing.T, heading, value string) string {
	t.Helper()
	manual, err := os.ReadFile(manualPath)
	require.NoError(t, err)
	match := regexp.MustCompile("\n## " + heading + "\n[^#]*?```sql\n([^`]*)```").FindSubmatch(manual)
	require.NotNil(t, match, "%s has no SQL under %q", manualPath, heading)
	return regexp.MustCompile(`:'(short_id|report_id)'`).ReplaceAllString(string(match[1]), "'"+value+"'")
}

func executeManualSQL(t *testing.T, server *testserver.Server, heading, value string) {
	t.Helper()
	require.NoError(t, server.DB.Exec(readManualSQL(t, heading, value)).Error)
}

type openReport struct {
	Note, Target, TargetName, Reporter string
	OpenReportCount                    int
}

func listOpenReports(t *testing.T, server *testserver.Server) (reports []openReport) {
	t.Helper()
	require.NoError(t, server.DB.Raw(readManualSQL(t, "List open reports", "")).Find(&reports).Error)
	return reports
}

func TestManualListsMostReportedAccountFirst(t *testing.T) {
	server, maya, noor := createPair(t)
	sendReport(noor, maya.ShortID, "first")
	for _, note := range []string{"second", "third"} {
		server.Clock.Advance(time.Minute)
		sendReport(maya, noor.ShortID, note)
	}
	sendReport(maya, unknownShortID, "no target")

	assert.Equal(t, []openReport{
		{Note: "second", Target: noor.ShortID, TargetName: "Noor", Reporter: maya.ShortID, OpenReportCount: 2},
		{Note: "third", Target: noor.ShortID, TargetName: "Noor", Reporter: maya.ShortID, OpenReportCount: 2},
		{Note: "first", Target: maya.ShortID, TargetName: "Maya", Reporter: noor.ShortID, OpenReportCount: 1},
	}, listOpenReports(t, server))
}

func TestManualShowsOnlyPublishedContent(t *testing.T) {
	server, maya, noor := createPair(t)
	server.InsertLink(noor, true)
	server.InsertLink(noor, false)
	noor.PostOpportunity("Gaffer")
	noor.SubmitApplication(maya.PostOpportunity("Colorist"), "Buy followers")
	noor.SendProposal(maya, "Spring campaign")

	type content struct{ Kind, Title, Body string }
	var actual []content
	require.NoError(t, server.DB.Raw(readManualSQL(t, "Show what an account published", noor.ShortID)).Find(&actual).Error)

	assert.ElementsMatch(t, []content{
		{"profile", "Noor", ""},
		{"link", "", "https://example.com/0"},
		{"opportunity", "Gaffer", "Three days in Lisbon."},
		{"application", "", "Buy followers"},
		{"proposal", "Spring campaign", "A paid two-day shoot."},
	}, actual)
}

func TestManualResolvesOneReport(t *testing.T) {
	server, maya, noor := createPair(t)
	resolvedID, openID := sendReport(maya, noor.ShortID, ""), sendReport(maya, noor.ShortID, "")

	executeManualSQL(t, server, "Resolve a report", resolvedID.String())

	assert.Equal(t, "resolved", findReport(t, server, resolvedID).Status)
	assert.Equal(t, "open", findReport(t, server, openID).Status)
}

func TestManualResolvesAllReportsAboutAnAccount(t *testing.T) {
	server, maya, noor := createPair(t)
	sendReport(maya, noor.ShortID, "")
	sendReport(maya, noor.ShortID, "")
	sendReport(noor, maya.ShortID, "")

	executeManualSQL(t, server, "Resolve all reports about an account", noor.ShortID)

	expected := []openReport{{Target: maya.ShortID, TargetName: "Maya", Reporter: noor.ShortID, OpenReportCount: 1}}
	assert.Equal(t, expected, listOpenReports(t, server))
}

func TestManualSuspendsAccount(t *testing.T) {
	server, maya, noor := createPair(t)
	socket := server.OpenSocket(noor)

	executeManualSQL(t, server, "Suspend an account", noor.ShortID)

	socket.RequireClosed()
	maya.Get("/p/" + noor.ShortID).RequireError(api.ErrorCodeProfileUnavailable)
	noor.Get("/me").RequireError(api.ErrorCodeUnauthorized)
	noor.Post("/auth/google", api.GoogleSignIn{IDToken: "dev:" + noor.Subject}).RequireError(api.ErrorCodeAccountSuspended)
}

func TestManualLiftsSuspension(t *testing.T) {
	server, maya, noor := createPair(t)
	executeManualSQL(t, server, "Suspend an account", noor.ShortID)

	executeManualSQL(t, server, "Lift a suspension", noor.ShortID)

	maya.Get("/p/" + noor.ShortID).RequireStatus(http.StatusOK)
	assert.Equal(t, noor.ShortID, server.SignIn(noor.Subject).ShortID)
}

func TestManualDeletesAccount(t *testing.T) {
	server, maya, noor := createPair(t)
	noor.PostOpportunity("Gaffer")
	noor.SubmitApplication(maya.PostOpportunity("Colorist"), "")
	noor.SendProposal(maya, "Spring campaign")
	socket := server.OpenSocket(noor)

	executeManualSQL(t, server, "Delete an account", noor.ShortID)

	socket.RequireClosed()
	maya.Get("/p/" + noor.ShortID).RequireError(api.ErrorCodeProfileUnavailable)
	assert.Equal(t, []string{"Colorist open", "Gaffer closed"}, server.ListValues("opportunities", "title || ' ' || status"))
	assert.Equal(t, []string{"withdrawn"}, server.ListValues("applications", "status"))
	assert.Equal(t, []string{"withdrawn"}, server.ListValues("proposals", "status"))
}
