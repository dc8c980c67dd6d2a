package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

type securedOperation struct{ id, method, path string }

// listSecuredOperations returns every operation of openapi.yaml that does not opt out of security.
func listSecuredOperations(t *testing.T) []securedOperation {
	contract, err := testserver.LoadContract()
	require.NoError(t, err)
	parameterReplacer := strings.NewReplacer("{id}", "11111111-1111-4111-8111-111111111111", "{shortId}", "ZZZZZZZZ")
	var operations []securedOperation
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security == nil {
				operations = append(operations, securedOperation{operation.OperationID, method, parameterReplacer.Replace(path)})
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

func TestSecuredOperationsRejectRequestWithoutToken(t *testing.T) {
	client := testserver.New(t).NewClient("")

	for _, operation := range listSecuredOperations(t) {
		client.Send(operation.method, operation.path, nil).RequireStatus(http.StatusUnauthorized)
	}
}

func TestSecuredOperationsRequireOnboarding(t *testing.T) {
	server := testserver.New(t)
	exemptIDs := []string{"refreshSession", "deleteSession", "getCurrentUser", "updateProfile", "updateSettings"}

	for _, operation := range listSecuredOperations(t) {
		response := server.SignIn("maya").Send(operation.method, operation.path, nil)
		if slices.Contains(exemptIDs, operation.id) {
			assert.NotEqual(t, http.StatusForbidden, response.Status, operation.id)
		} else {
			response.RequireError(api.ErrorCodeOnboardingRequired)
		}
	}
}

func TestAuthenticatedResponseIsNotCacheable(t *testing.T) {
	response := testserver.New(t).CreateUser("Maya").Get("/me")

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}
