package profile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

func TestSettingsUpdateChangesEverySetting(t *testing.T) {
	user := testserver.New(t).CreateUser("Maya")
	expected := decodeUser(user.Get("/me"))
	expected.Discoverable, expected.ProposalPolicy = true, api.ProposalPolicyNobody
	expected.Theme, expected.Locale, expected.TimeZone = api.ThemeIndigo, api.LocaleHi, "Asia/Calcutta"
	expected.NotificationPrefs.Proposals = true

	actual := decodeUser(user.Patch("/me/settings", api.SettingsUpdate{
		Discoverable: new(true), ProposalPolicy: new(api.ProposalPolicyNobody),
		Theme: new(api.ThemeIndigo), Locale: new(api.LocaleHi), TimeZone: new("Asia/Calcutta"),
		NotificationPrefs: &api.NotificationPrefsUpdate{Proposals: new(true)},
	}))

	assert.Equal(t, expected, actual)
}

func TestSettingsUpdateKeepsOmittedSettings(t *testing.T) {
	user := testserver.New(t).CreateUser("Maya")
	expected := decodeUser(user.Patch("/me/settings", api.SettingsUpdate{Discoverable: new(true), Theme: new(api.ThemeLight)}))

	assert.Equal(t, expected, decodeUser(user.Patch("/me/settings", api.SettingsUpdate{})))
}

func TestSettingsUpdateTurnsDiscoverableOff(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")
	server.UpdateUser(user, "discoverable", true)

	assert.False(t, decodeUser(user.Patch("/me/settings", api.SettingsUpdate{Discoverable: new(false)})).Discoverable)
}

func TestSettingsUpdateRejectsNonIANATimeZone(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUser("Maya")

	server.AssertUnchanged(func() {
		for _, timeZone := range []string{"", "Local", "localtime", "Mars/Olympus", "Europe", "Europe//Berlin", "+02:00"} {
			user.Patch("/me/settings", api.SettingsUpdate{TimeZone: &timeZone, Discoverable: new(true)}).
				RequireError(api.ErrorCodeInvalidRequest)
		}
	})
}
