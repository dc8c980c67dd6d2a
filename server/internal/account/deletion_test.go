package account_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/testserver"
)

const day = 24 * time.Hour

func sendDeletion(user testserver.User) testserver.Response {
	return user.Post("/me/deletion", api.DeletionConfirmation{ShortID: user.ShortID})
}

func deleteAccount(user testserver.User) {
	sendDeletion(user).RequireStatus(http.StatusOK)
}

func TestDeletionPreviewCountsOwnRecords(t *testing.T) {
	server := testserver.New(t)
	maya, _ := server.CreatePopulatedPair("Maya", "Noor")
	ravi := server.CreateUser("Ravi")
	ravi.AddContact(maya.User)
	ravi.SubmitApplication(maya.Opportunity, "")
	ravi.SendProposal(maya.User, "Podcast")
	closedOpportunity := maya.PostOpportunity("Gaffer")
	ravi.SubmitApplication(closedOpportunity, "")
	maya.Patch("/opportunities/"+closedOpportunity.ID.String(), api.OpportunityUpdate{Status: new(api.OpportunityStatusClosed)}).
		RequireStatus(http.StatusOK)

	assert.Equal(t, api.DeletionPreview{
		LinkCount: 2, PlaceCount: 1, ContactCount: 1, BookmarkCount: 1,
		OpenOpportunityCount: 1, ApplicantCount: 2, ApplicationCount: 1, ProposalCount: 3,
		EraseBy: time.Date(2026, time.July, 17, 12, 0, 0, 0, time.UTC),
	}, testserver.Decode[api.DeletionPreview](maya.Get("/me/deletion"), http.StatusOK))
}

func TestDeletionRefusesAnyOtherID(t *testing.T) {
	server := testserver.New(t)
	maya, noor := server.CreateUser("Maya"), server.CreateUser("Noor")

	server.AssertUnchanged(func() {
		for _, shortID := range []string{noor.ShortID, maya.ShortID[:7], "DELETE"} {
			maya.Post("/me/deletion", api.DeletionConfirmation{ShortID: shortID}).RequireError(api.ErrorCodeShortIDMismatch)
		}
	})
}

func TestDeletionAcceptsIDAsTyped(t *testing.T) {
	maya := testserver.New(t).CreateUser("Maya")
	confirmation := api.DeletionConfirmation{ShortID: strings.ToLower(maya.ShortID[:4] + " " + maya.ShortID[4:])}

	actual := testserver.Decode[api.DeletionResult](maya.Post("/me/deletion", confirmation), http.StatusOK)

	assert.Equal(t, time.Date(2026, time.July, 17, 12, 0, 0, 0, time.UTC), actual.EraseBy)
}

func TestDeletionRevokesEverySessionAndDeviceToken(t *testing.T) {
	server := testserver.New(t)
	phone := server.CreateUser("Maya")
	tablet := server.SignIn(phone.Subject)
	tablet.EnableNotifications()

	deleteAccount(phone)

	tablet.Get("/me").RequireError(api.ErrorCodeUnauthorized)
	assert.Zero(t, server.CountRows("sessions"))
	assert.Zero(t, server.CountRows("device_tokens"))
}

func TestDeletionClosesAndWithdrawsOnlyOwnRecords(t *testing.T) {
	server := testserver.New(t)
	maya, noor := server.CreatePopulatedPair("Maya", "Noor")
	acceptedProposal := maya.SendProposal(noor.User, "Earlier proposal")
	noor.Patch("/proposals/"+acceptedProposal.ID.String(), api.ProposalUpdate{Status: api.ProposalStatusAccepted}).
		RequireStatus(http.StatusOK)

	deleteAccount(maya.User)

	assert.Equal(t, []string{"Maya opportunity closed", "Noor opportunity open"},
		server.ListValues("opportunities", "title || ' ' || status"))
	assert.Equal(t, []string{"Maya application withdrawn", "Noor application submitted"},
		server.ListValues("applications", "message || ' ' || status"))
	assert.Equal(t, []string{"Earlier proposal accepted", "Maya proposal withdrawn", "Noor proposal pending"},
		server.ListValues("proposals", "title || ' ' || status"))
}

func TestDeletionStopsServingPhoto(t *testing.T) {
	maya, noor := testserver.New(t).CreatePopulatedPair("Maya", "Noor")
	noor.Get(maya.PhotoURL).RequireStatus(http.StatusOK)

	deleteAccount(maya.User)

	noor.Get(maya.PhotoURL).RequireError(api.ErrorCodeNotFound)
}

func TestDeletionRollsBackWhenItsLastStatementFails(t *testing.T) {
	server := testserver.New(t)
	maya, _ := server.CreatePopulatedPair("Maya", "Noor")
	require.NoError(t, server.DB.Exec("ALTER TABLE outbox_messages ADD CHECK (channel <> 'mail')").Error)

	server.AssertUnchanged(func() { sendDeletion(maya.User).RequireError(api.ErrorCodeInternalError) })
}

func TestWriteThatWaitsForDeletionIsRefused(t *testing.T) {
	server := testserver.New(t)
	maya := server.CreateUser("Maya")
	path := "/opportunities/" + server.CreateUser("Noor").PostOpportunity("Gaffer").ID.String() + "/applications"

	responses := server.RaceInOrder("users", []uuid.UUID{maya.ID},
		func() testserver.Response { return sendDeletion(maya) },
		func() testserver.Response { return maya.Post(path, api.ApplicationCreate{}) })

	responses[1].RequireError(api.ErrorCodeUnauthorized)
	assert.Zero(t, server.CountRows("applications"))
}

func TestRetriedDeletionIsUnauthorizedAndSendsNoSecondMail(t *testing.T) {
	server := testserver.New(t)
	maya := server.CreateUser("Maya")
	sendRequest := func() testserver.Response { return sendDeletion(maya) }

	responses := server.RaceInOrder("users", []uuid.UUID{maya.ID}, sendRequest, sendRequest)
	server.DeliverNotifications()

	responses[1].RequireError(api.ErrorCodeUnauthorized)
	sendRequest().RequireError(api.ErrorCodeUnauthorized)
	assert.Len(t, server.Mailer.ListMails(), 1)
}

func TestSigningInAfterDeletionCreatesNewAccount(t *testing.T) {
	server := testserver.New(t)
	deleted := server.CreateUser("Maya")
	deleteAccount(deleted)

	recreated := server.SignIn(deleted.Subject)
	response := recreated.Put("/me/profile", api.ProfileUpdate{DisplayName: "Maya", Category: api.CategoryWriter})

	assert.NotEqual(t, deleted.ID, recreated.ID)
	assert.NotEqual(t, deleted.ShortID, *testserver.Decode[api.User](response, http.StatusOK).ShortID)
}

func TestDeletionMailUsesLocaleAndTimeZone(t *testing.T) {
	server := testserver.New(t)
	maya := server.CreateUser("Maya")
	maya.Patch("/me/settings", api.SettingsUpdate{Locale: new(api.LocaleDe), TimeZone: new("Pacific/Auckland")}).
		RequireStatus(http.StatusOK)

	deleteAccount(maya)
	server.DeliverNotifications()

	mails := server.Mailer.ListMails()
	require.Len(t, mails, 1)
	assert.Equal(t, maya.Email, mails[0].To)
	assert.Equal(t, "Dein Octavo-Konto wurde gelöscht", mails[0].Subject)
	assert.Contains(t, mails[0].Body, "Hallo Maya,\n\ndein Octavo-Konto "+maya.ShortID)
	assert.Contains(t, mails[0].Body, "bis zum 18. Juli 2026")
}

func TestMailOutageDelaysOnlyTheMail(t *testing.T) {
	server := testserver.New(t)
	server.Mailer.SetError(errors.New("connection refused"))

	deleteAccount(server.CreateUser("Maya"))
	server.DeliverNotifications()
	require.Empty(t, server.Mailer.ListMails())
	server.Mailer.SetError(nil)
	server.Clock.Advance(time.Minute)
	server.DeliverNotifications()

	assert.Len(t, server.Mailer.ListMails(), 1)
}
