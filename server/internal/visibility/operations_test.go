package visibility_test

import (
	"maps"
	"net/http"
	"os"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/testserver"
)

const targetName = "Okonkwo"

// scenario is a viewer and a target who have interacted in every way.
type scenario struct {
	server         *testserver.Server
	viewer, target testserver.PopulatedUser
	// targetIDs and unknownIDs hold the values of an operation's $name variables.
	targetIDs, unknownIDs map[string]string
}

type route struct{ method, path string }

func newScenario(t *testing.T) scenario {
	server := testserver.New(t)
	viewer, target := server.CreatePopulatedPair("Maya", targetName)
	return scenario{
		server: server, viewer: viewer, target: target,
		targetIDs: map[string]string{
			"shortId":          target.ShortID,
			"linkId":           target.PublicLink.ID.String(),
			"proposalId":       target.Proposal.ID.String(),
			"opportunityId":    target.PostOpportunity("Gaffer").ID.String(),
			"applicationId":    target.Application.ID.String(),
			"ownOpportunityId": viewer.Opportunity.ID.String(),
		},
		unknownIDs: map[string]string{
			"shortId": "ZZZZ9999", "linkId": uuid.NewString(), "proposalId": uuid.NewString(),
			"opportunityId": uuid.NewString(), "applicationId": uuid.NewString(),
		},
	}
}

func loadRoutesByOperationID(t *testing.T) map[string]route {
	contract, err := testserver.LoadContract()
	require.NoError(t, err)
	routes := map[string]route{}
	for path, item := range contract.Paths.Map() {
		for method, definition := range item.Operations() {
			routes[definition.OperationID] = route{method: method, path: path}
		}
	}
	return routes
}

func (s scenario) sendRequest(t *testing.T, operation operation, ids map[string]string) testserver.Response {
	expandIDs := func(template string) string {
		return os.Expand(template, func(name string) string { return ids[name] })
	}
	route := loadRoutesByOperationID(t)[operation.operationID]
	path := regexp.MustCompile(`{\w+}`).ReplaceAllLiteralString(route.path, operation.pathValue)
	return s.viewer.SendBytes(route.method, expandIDs(path+"?"+operation.query), "application/json", []byte(expandIDs(operation.body)))
}

// assertTargetPresence checks a successful response for the target's identity and in its counts.
func (s scenario) assertTargetPresence(t *testing.T, operation operation, response testserver.Response, isExpected bool) {
	t.Helper()
	require.Less(t, response.Status, http.StatusMultipleChoices, "%s", response)
	for _, count := range operation.counts {
		assert.Equal(t, isExpected, regexp.MustCompile(`"`+count+`":[1-9]`).Match(response.Body), "%s: %s", count, response)
	}
	identity := regexp.MustCompile(strings.Join([]string{targetName, s.target.ShortID, s.target.PhotoURL}, "|"))
	if !isExpected {
		assert.NotRegexp(t, identity, string(response.Body))
	} else if len(operation.counts) == 0 && response.Status != http.StatusNoContent {
		assert.Regexp(t, identity, string(response.Body))
	}
}

func TestEveryOperationIsListedOrExempt(t *testing.T) {
	var coveredIDs []string
	for _, operation := range operations {
		coveredIDs = append(coveredIDs, operation.operationID)
	}
	coveredIDs = slices.Compact(slices.Sorted(slices.Values(coveredIDs)))
	for _, operationIDs := range exemptOperationIDs {
		coveredIDs = append(coveredIDs, operationIDs...)
	}

	assert.ElementsMatch(t, slices.Collect(maps.Keys(loadRoutesByOperationID(t))), coveredIDs)
}

// This is the control for the next test: without it, a wrong request would count as hiding.
func TestEveryListedOperationReachesAVisibleTarget(t *testing.T) {
	s := newScenario(t)

	for _, operation := range operations {
		t.Run(operation.operationID, func(t *testing.T) {
			s.assertTargetPresence(t, operation, s.sendRequest(t, operation, s.targetIDs), true)
		})
	}
}

func TestNoListedOperationRevealsAHiddenTarget(t *testing.T) {
	for cause, hideUser := range testserver.HidingCauses {
		t.Run(cause, func(t *testing.T) {
			s := newScenario(t)
			hideUser(s.server, s.viewer.User, s.target.User)

			for _, operation := range operations {
				t.Run(operation.operationID, func(t *testing.T) { s.assertTargetIsHidden(t, operation) })
			}
		})
	}
}

func (s scenario) assertTargetIsHidden(t *testing.T, operation operation) {
	expectedRows := s.server.DumpTables()
	response := s.sendRequest(t, operation, s.targetIDs)
	// The blocked list, which an export includes, shows what the viewer saw when blocking.
	response.Body = regexp.MustCompile(`"blocks":\[.*?]`).ReplaceAll(response.Body, nil)

	switch {
	case operation.isIndistinguishable:
		assert.Equal(t, http.StatusNoContent, response.Status, "%s", response)
		return
	case operation.hiddenError != "":
		assert.Equal(t, http.StatusNotFound, response.Status, "%s", response)
		assert.Contains(t, string(response.Body), `"code":"`+operation.hiddenError+`"`)
		assert.Equal(t, string(s.sendRequest(t, operation, s.unknownIDs).Body), string(response.Body))
	default:
		s.assertTargetPresence(t, operation, response, false)
	}
	assert.Equal(t, expectedRows, s.server.DumpTables(), "the request changed the database")
}
