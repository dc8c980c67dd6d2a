package migrations_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
	"octavo/server/migrations"
)

const (
	firstReleaseVersion = 7
	// These values are in testdata/release_1.0.0.sql.
	mayaSubject       = "subject-14f2d9f7-b1cc-40dc-a7cf-a3fd85a88db9"
	mayaOpportunityID = "e9ae829d-f224-4240-9ced-2f4f51bde5af"
)

// createFirstReleaseDatabase returns a server whose database has the schema and rows of release
// 1.0.0. StartReplica then migrates it.
func createFirstReleaseDatabase(t *testing.T) *testserver.Server {
	server := testserver.New(t)
	pool, err := server.DB.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), 0)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), firstReleaseVersion)
	require.NoError(t, err)

	statements, err := os.ReadFile("testdata/release_1.0.0.sql")
	require.NoError(t, err)
	require.NoError(t, server.DB.Exec(string(statements)).Error)
	return server
}

func decodeRow(t *testing.T, encodedRow string) (row map[string]any) {
	require.NoError(t, json.Unmarshal([]byte(encodedRow), &row))
	return row
}

func TestMigrationsKeepEveryValueOfTheFirstRelease(t *testing.T) {
	server := createFirstReleaseDatabase(t)
	expectedRows := server.DumpTables()
	delete(expectedRows, goose.DefaultTablename)

	actualRows := server.StartReplica().DumpTables()

	for table, rows := range expectedRows {
		require.Len(t, actualRows[table], len(rows), table)
		for index, row := range rows {
			assert.Subset(t, decodeRow(t, actualRows[table][index]), decodeRow(t, row), table)
		}
	}
}

func TestContactFilterFindsContactOfTheFirstRelease(t *testing.T) {
	maya := createFirstReleaseDatabase(t).StartReplica().SignIn(mayaSubject)

	assert.Len(t, testserver.ListAll[api.NetworkUser](maya, "/contacts?q=jonas"), 1)
}

func TestApplicantSearchFindsNameOfTheFirstRelease(t *testing.T) {
	server := createFirstReleaseDatabase(t)
	require.NoError(t, server.DB.Exec("UPDATE applications SET message = '', search_text = ''").Error)

	maya := server.StartReplica().SignIn(mayaSubject)

	assert.Len(t, testserver.ListAll[api.Application](maya, "/opportunities/"+mayaOpportunityID+"/applications?q=jonas"), 1)
}

// PostgreSQL rejects a prepared SELECT * once its table has gained a column.
func TestRunningServerToleratesANewColumnInEveryTable(t *testing.T) {
	server := testserver.New(t)
	server.CreatePopulatedPair("Maya", "Jonas")

	for table := range server.DumpTables() {
		require.NoError(t, server.DB.Exec("ALTER TABLE "+table+" ADD COLUMN next_release text").Error)
	}
	server.CreatePopulatedPair("Noor", "Ravi")

	assert.Equal(t, 4, server.CountRows("applications"))
}
