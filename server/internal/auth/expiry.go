package auth

import (
	"context"

	"octavo/server/internal/database"
)

// DeleteExpiredSessions deletes the sessions that no token can use any more.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	return database.DeleteInBatches(s.db.WithContext(ctx), "sessions", "expires_at <= ?", s.clock.Now())
}
