package auth

import (
	"context"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"octavo/server/internal/apperror"
	"octavo/server/internal/database"
	"octavo/server/internal/visibility"
)

var validSessionsQuery = `
	SELECT requested.ordinality - 1 AS caller_index, sessions.user_id, users.short_id IS NOT NULL AS is_onboarded
	FROM unnest(?::uuid[]) WITH ORDINALITY AS requested (session_id)
	JOIN sessions ON sessions.id = requested.session_id
	JOIN users ON users.id = sessions.user_id
	WHERE sessions.expires_at > ? AND ` + visibility.IsUserActive("users")

// Caller identifies the sender of an authenticated request.
type Caller struct {
	UserID      uuid.UUID
	SessionID   uuid.UUID
	IsOnboarded bool
}

// Authenticate returns the caller that token names, or apperror.ErrUnauthorized.
func (s *Service) Authenticate(ctx context.Context, token string) (Caller, error) {
	var claims jwt.RegisteredClaims
	_, err := s.jwtParser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.jwtSecret, nil })
	if err != nil {
		return Caller{}, apperror.ErrUnauthorized
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Caller{}, apperror.ErrUnauthorized
	}
	return s.CheckSession(ctx, sessionID)
}

// CheckSession returns the caller of a valid session, or apperror.ErrUnauthorized. It reads the
// database on every call, so that sign-out, deletion and suspension apply at once on all servers.
func (s *Service) CheckSession(ctx context.Context, sessionID uuid.UUID) (Caller, error) {
	caller := &Caller{SessionID: sessionID}
	if err := s.callerBatcher.Process(ctx, caller); err != nil {
		return Caller{}, fmt.Errorf("read session: %w", err)
	}
	if caller.UserID == uuid.Nil {
		return Caller{}, apperror.ErrUnauthorized
	}
	return *caller, nil
}

// loadCallers sets UserID and IsOnboarded in each of callers whose SessionID is valid.
func (s *Service) loadCallers(ctx context.Context, callers []*Caller) error {
	sessionIDs := make([]uuid.UUID, len(callers))
	for index, caller := range callers {
		sessionIDs[index] = caller.SessionID
	}
	var sessions []struct {
		CallerIndex int
		UserID      uuid.UUID
		IsOnboarded bool
	}
	err := s.db.WithContext(ctx).Raw(validSessionsQuery, database.NewArray(sessionIDs), s.clock.Now()).Find(&sessions).Error
	if err != nil {
		return err
	}
	for _, session := range sessions {
		caller := callers[session.CallerIndex]
		caller.UserID, caller.IsOnboarded = session.UserID, session.IsOnboarded
	}
	return nil
}
