package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/testserver"
)

func TestDeleteExpiredSessionsDeletesSeveralBatchesAndKeepsActiveSessions(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")
	now := server.Clock.Now()
	require.NoError(t, server.DB.Exec(`
		INSERT INTO sessions (id, user_id, created_at, expires_at)
		SELECT gen_random_uuid(), ?, ?, ? FROM generate_series(1, 2100)`, user.ID, now, now).Error)

	require.NoError(t, server.App.Services.Auth.DeleteExpiredSessions(t.Context()))

	assert.Equal(t, 1, server.CountRows("sessions"))
	user.Get("/me").RequireStatus(http.StatusOK)
}
