package httpapi

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
)

func TestEveryErrorCodeHasAStatus(t *testing.T) {
	contract, err := openapi3.NewLoader().LoadFromData(api.Specification)
	require.NoError(t, err)

	for _, code := range contract.Components.Schemas["ErrorCode"].Value.Enum {
		assert.Contains(t, statusByErrorCode, api.ErrorCode(code.(string)))
	}
}
