package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/model"
	"octavo/server/internal/testserver"
)

func sendReport(reporter testserver.User, targetShortID, note string) uuid.UUID {
	input := api.ReportCreate{ID: new(uuid.New()), TargetShortID: targetShortID, Reason: api.ReportReasonSpam, Note: &note}
	reporter.Post("/reports", input).RequireStatus(http.StatusNoContent)
	return *input.ID
}

func findReport(t *testing.T, server *testserver.Server, reportID uuid.UUID) (report model.Report) {
	t.Helper()
	require.NoError(t, server.DB.Where("id = ?", reportID).Take(&report).Error)
	return report
}

func TestCreateReportStoresOpenReport(t *testing.T) {
	server, maya, noor := createPair(t)

	reportID := sendReport(maya, noor.ShortID, "Sells followers")

	assert.Equal(t, model.Report{
		ID: reportID, ReporterID: &maya.ID, TargetID: &noor.ID, Reason: api.ReportReasonSpam,
		Note: new("Sells followers"), Status: "open", CreatedAt: testserver.StartTime,
	}, findReport(t, server, reportID))
}

func TestCreateReportStoresBlankNoteAsNull(t *testing.T) {
	server, maya, noor := createPair(t)

	assert.Nil(t, findReport(t, server, sendReport(maya, noor.ShortID, " \n")).Note)
}

func TestCreateReportIdentifiesTargetWhoBlockedFirst(t *testing.T) {
	server, maya, noor := createPair(t)
	blockUser(noor, maya.ShortID)

	assert.Equal(t, &noor.ID, findReport(t, server, sendReport(maya, noor.ShortID, "")).TargetID)
}

func TestCreateReportSucceedsForUnknownID(t *testing.T) {
	server, maya, _ := createPair(t)

	assert.Nil(t, findReport(t, server, sendReport(maya, unknownShortID, "")).TargetID)
}

func TestRetriedReportIsStoredOnce(t *testing.T) {
	server, maya, noor := createPair(t)
	input := api.ReportCreate{ID: new(sendReport(maya, noor.ShortID, "")), TargetShortID: noor.ShortID, Reason: api.ReportReasonSpam}

	server.AssertUnchanged(func() { maya.Post("/reports", input).RequireStatus(http.StatusNoContent) })
}
