// Package invalidinput_test derives requests from openapi.yaml, so that it covers a new operation
// or field without a change. Each request differs from a valid one in a single field.
package invalidinput_test

import (
	"flag"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"octavo/server/internal/testserver"
)

var randomSeed = flag.Uint64("random-seed", 1, "seed of the generated values")

// Without this test, the others could pass on requests that are refused for an unrelated reason.
func TestUnmodifiedRequestsSucceed(t *testing.T) {
	nonJSONOperationIDs := []string{"getPhoto", "uploadPhoto", "openEventSocket"}
	server := testserver.New(t)
	for _, operation := range listOperations(t) {
		if slices.Contains(nonJSONOperationIDs, operation.OperationID) {
			continue
		}
		f := newFixture(server, "text")

		response := operation.sendRequest(f, operation.buildValidRequest(f))

		assert.Less(t, response.Status, http.StatusMultipleChoices, "%s", response)
	}
}

func TestSchemaViolationsAreRefusedAndChangeNothing(t *testing.T) {
	server := testserver.New(t)
	f := newFixture(server, "text")
	for _, operation := range listOperations(t) {
		server.AssertUnchanged(func() {
			for _, field := range operation.listFields() {
				for _, value := range listInvalidValues(field) {
					response := operation.sendWithValue(f, field, value)

					isRefused := response.Status == http.StatusBadRequest || (field.location == "path" && response.Status == http.StatusNotFound)
					assert.True(t, isRefused, "with %v = %.40q, %s", field.keys, value, response)
				}
			}
		})
	}
}

func TestUnusualValuesCauseNoServerError(t *testing.T) {
	server := testserver.New(t)
	random := rand.New(rand.NewPCG(*randomSeed, 0))
	f := newFixture(server, "text")
	for _, operation := range listOperations(t) {
		for _, field := range operation.listFields() {
			for _, value := range generateUnusualValues(field, random) {
				response := operation.sendWithValue(f, field, value)

				assert.Less(t, response.Status, http.StatusInternalServerError, "with %v = %.40q, %s", field.keys, value, response)
				if operation.method != http.MethodGet && response.Status < http.StatusBadRequest {
					f = newFixture(server, "text")
				}
			}
		}
	}
}

func TestAnotherUsersIDsNeitherChangeNorRevealTheirRecords(t *testing.T) {
	const privateText = "confidential"
	server := testserver.New(t)
	for _, operation := range listOperations(t) {
		for _, field := range operation.listFields() {
			if field.schema.Format != "uuid" {
				continue
			}
			f := newFixture(server, "text")
			other := newFixture(server, privateText)
			// Any user may apply to an open opportunity, so this one is closed.
			other.caller.Patch("/opportunities/"+other.recordIDs["opportunities"].String(), request{"status": "closed"}).RequireStatus(http.StatusOK)
			expectedRows := other.listRows()

			for _, otherID := range other.listIDs() {
				response := operation.sendWithValue(f, field, otherID)

				assert.Less(t, response.Status, http.StatusInternalServerError, "with %v, %s", field.keys, response)
				assert.NotContains(t, string(response.Body), privateText, operation.OperationID)
			}
			assert.Equal(t, expectedRows, other.listRows(), "%s with %v", operation.OperationID, field.keys)
		}
	}
}
