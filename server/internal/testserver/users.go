package testserver

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/auth"
	"octavo/server/internal/model"
	"octavo/server/internal/shortid"
	"octavo/server/internal/text"
)

// User is a signed-in user and a client that sends the user's token.
type User struct {
	Client
	ID uuid.UUID
	// ShortID is empty before onboarding.
	ShortID     string
	Subject     string
	Email       string
	DisplayName string
}

// SignIn signs in through the API. A new subject gives a user who has not completed onboarding; the
// Subject of an existing user gives that user a second session.
func (s *Server) SignIn(subject string) User {
	s.t.Helper()
	response := s.NewClient("").Post("/auth/google", api.GoogleSignIn{IDToken: "dev:" + subject})
	session := Decode[api.Session](response, http.StatusOK)
	user := User{
		Client: s.NewClient(session.Token), ID: session.User.ID,
		Subject: subject, Email: *session.User.Email, DisplayName: session.User.DisplayName,
	}
	if session.User.ShortID != nil {
		user.ShortID = *session.User.ShortID
	}
	return user
}

// CreateUser inserts an onboarded user with the default settings. The session lasts ten years, so
// that a test can move the clock freely.
func (s *Server) CreateUser(displayName string) User {
	s.t.Helper()
	now := s.Clock.Now()
	user := model.NewUser("subject-"+uuid.NewString(), now)
	user.Email = new(user.AuthSubject + "@example.com")
	user.ShortID = new(shortid.Generate())
	user.DisplayName, user.SearchName = displayName, text.Fold(displayName)
	session := model.Session{ID: uuid.New(), UserID: user.ID, CreatedAt: now, ExpiresAt: now.AddDate(10, 0, 0)}
	s.Insert(&model.IssuedShortID{ShortID: *user.ShortID}, &user, &model.NotificationPrefs{UserID: user.ID}, &session)

	token, err := auth.SignToken(session, []byte(s.Config.JWTSecret))
	require.NoError(s.t, err)
	return User{
		Client: s.NewClient(token), ID: user.ID, ShortID: *user.ShortID,
		Subject: user.AuthSubject, Email: *user.Email, DisplayName: displayName,
	}
}

// SetDisplayName renames the user through the API.
func (u User) SetDisplayName(displayName string) Response {
	return u.Put("/me/profile", api.ProfileUpdate{DisplayName: displayName, Category: api.CategoryOther})
}

// UpdateUser sets one column of the user's row.
func (s *Server) UpdateUser(user User, column string, value any) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Model(&model.User{}).Where("id = ?", user.ID).Update(column, value).Error)
}

// Suspend sets suspended_at, as a moderator does.
func (s *Server) Suspend(user User) { s.UpdateUser(user, "suspended_at", s.Clock.Now()) }

// SoftDelete sets deleted_at and keeps every other row, which isolates the visibility rule.
func (s *Server) SoftDelete(user User) { s.UpdateUser(user, "deleted_at", s.Clock.Now()) }

// GrantPro makes the user Pro for 30 days.
func (s *Server) GrantPro(user User) {
	s.UpdateUser(user, "plan", api.PlanPro)
	s.UpdateUser(user, "pro_until", s.Clock.Now().AddDate(0, 0, 30))
}

// Block inserts a block and keeps every other row, which isolates the visibility rule.
func (s *Server) Block(blocker, blocked User) {
	s.Insert(&model.Block{
		BlockerID: blocker.ID, BlockedShortID: blocked.ShortID, BlockedID: &blocked.ID, BlockedDisplayName: &blocked.DisplayName,
	})
}

// HidingCauses holds, by name, each way in which target becomes unavailable to viewer.
var HidingCauses = map[string]func(server *Server, viewer, target User){
	"blocked by viewer": func(server *Server, viewer, target User) { server.Block(viewer, target) },
	"blocks viewer":     func(server *Server, viewer, target User) { server.Block(target, viewer) },
	"deleted":           func(server *Server, _, target User) { server.SoftDelete(target) },
	"suspended":         func(server *Server, _, target User) { server.Suspend(target) },
}
