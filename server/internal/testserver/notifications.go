package testserver

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"octavo/server/api"
)

// DeliverNotifications makes one attempt at every outbox message that is due.
func (s *Server) DeliverNotifications() {
	s.t.Helper()
	require.NoError(s.t, s.App.Dispatcher.DeliverDue(s.t.Context()))
}

// ListPushBodies delivers the due messages and returns the body of every push so far.
func (s *Server) ListPushBodies() []string {
	s.t.Helper()
	s.DeliverNotifications()
	var bodies []string
	for _, push := range s.Pusher.ListPushes() {
		bodies = append(bodies, push.Body)
	}
	return bodies
}

// EnableNotifications turns on every toggle, and registers the user's ShortID as a device token.
func (u User) EnableNotifications() {
	u.server.t.Helper()
	enabled := new(true)
	prefs := api.NotificationPrefsUpdate{Connections: enabled, Proposals: enabled, Applications: enabled, Weekly: enabled}
	u.Patch("/me/settings", api.SettingsUpdate{NotificationPrefs: &prefs}).RequireStatus(http.StatusOK)
	u.Put("/me/device-token", api.DeviceTokenUpdate{Token: u.ShortID}).RequireStatus(http.StatusNoContent)
}
