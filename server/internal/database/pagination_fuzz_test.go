package database

import (
	"encoding/base64"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/text"
)

func FuzzDecodeCursorReturnsStorableColumnValues(f *testing.F) {
	listZeroValues := func(struct{}) []any { return []any{"", time.Time{}, uuid.Nil, int64(0), false} }
	keyset := Keyset[struct{}]{GetValues: listZeroValues}
	f.Add([]byte(`["maya","2026-06-17T12:00:00Z","0b9f4b0e-7f1c-4d0a-9c57-3f0c2f5a8e11",42,true]`))

	f.Fuzz(func(t *testing.T, content []byte) {
		values, err := keyset.decodeCursor(base64.RawURLEncoding.EncodeToString(content))
		if err != nil {
			require.ErrorIs(t, err, errInvalidCursor)
			return
		}
		for index, zeroValue := range listZeroValues(struct{}{}) {
			require.IsType(t, zeroValue, values[index])
		}
		assert.True(t, text.IsStorable(values[0].(string)))
	})
}
