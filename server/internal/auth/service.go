// Package auth signs users in with Google and manages their sessions.
package auth

import (
	"context"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/clock"
	"octavo/server/internal/database"
	"octavo/server/internal/model"
)

// ErrInvalidIDToken reports an ID token that failed verification.
var ErrInvalidIDToken = apperror.New(api.ErrorCodeInvalidIDToken, "idToken is not a valid Google ID token for this app")

// Identity is the Google account that an ID token proves.
type Identity struct {
	Subject string
	// Email is nil unless Google verified the address.
	Email *string
}

// IDTokenVerifier checks ID tokens. It returns ErrInvalidIDToken for a token that it rejects.
type IDTokenVerifier interface {
	VerifyIDToken(ctx context.Context, idToken string) (Identity, error)
}

// Service creates, checks and revokes sessions.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	verifier      IDTokenVerifier
	jwtSecret     []byte
	jwtParser     *jwt.Parser
	callerBatcher *database.Batcher[*Caller]
}

// NewService returns a Service that signs session tokens with jwtSecret.
func NewService(db *gorm.DB, timeSource clock.Clock, verifier IDTokenVerifier, jwtSecret string) *Service {
	service := &Service{
		db:        db,
		clock:     timeSource,
		verifier:  verifier,
		jwtSecret: []byte(jwtSecret),
		jwtParser: jwt.NewParser(
			jwt.WithValidMethods([]string{signingMethod.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(timeSource.Now)),
	}
	service.callerBatcher = database.NewBatcher(service.loadCallers)
	return service
}

// SignIn creates a session for the account of the ID token, and the user on first use.
func (s *Service) SignIn(ctx context.Context, request api.GoogleSignIn) (api.Session, error) {
	identity, err := s.verifier.VerifyIDToken(ctx, request.IDToken)
	if err != nil {
		return api.Session{}, err
	}
	now := s.clock.Now()
	user := model.NewUser(identity.Subject, now)
	user.Email = identity.Email
	if request.Locale != nil {
		user.Locale = *request.Locale
	}
	// A device time zone that the server does not know must not prevent sign-in.
	if request.TimeZone != nil {
		if _, err := clock.LoadLocation(*request.TimeZone); err == nil {
			user.TimeZone = *request.TimeZone
		}
	}

	var response api.Session
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := upsertUser(tx, &user); err != nil {
			return err
		}
		if user.SuspendedAt != nil {
			return apperror.New(api.ErrorCodeAccountSuspended, "a moderator suspended the account")
		}
		session := model.Session{ID: uuid.New(), UserID: user.ID, CreatedAt: now, ExpiresAt: now.Add(SessionLifetime)}
		if err := tx.Create(&session).Error; err != nil {
			return fmt.Errorf("create session for user %s: %w", user.ID, err)
		}
		response, err = s.buildResponse(tx, session)
		return err
	})
	return response, err
}

// upsertUser inserts user, or updates the email of the existing user and loads its ID and
// SuspendedAt. Either way it locks the row, which orders sign-in and a concurrent deletion.
func upsertUser(tx *gorm.DB, user *model.User) error {
	err := tx.Clauses(
		clause.OnConflict{
			Columns:     []clause.Column{{Name: "auth_subject"}},
			TargetWhere: clause.Where{Exprs: []clause.Expression{gorm.Expr("deleted_at IS NULL")}},
			DoUpdates:   clause.AssignmentColumns([]string{"email"}),
		},
		clause.Returning{Columns: []clause.Column{{Name: "id"}, {Name: "suspended_at"}}},
	).Create(user).Error
	if err != nil {
		return fmt.Errorf("upsert user: %w", err)
	}
	err = tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.NotificationPrefs{UserID: user.ID}).Error
	if err != nil {
		return fmt.Errorf("create notification prefs of user %s: %w", user.ID, err)
	}
	return nil
}
