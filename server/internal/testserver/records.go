package testserver

import (
	"bytes"
	"image"
	"image/png"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"octavo/server/api"
	"octavo/server/internal/model"
)

// PopulatedUser is a user with one record of every kind. Each text contains the display name, so
// a search for that name finds anything that the user wrote.
type PopulatedUser struct {
	User
	PhotoURL    string
	PublicLink  api.Link
	Opportunity api.Opportunity
	// Application and Proposal were sent to the other user of the pair.
	Application api.OwnApplication
	Proposal    api.Proposal
}

// CreatePopulatedPair returns two users who have interacted in every way but blocking, in both
// directions. Each name must be one word, because it becomes part of a URL.
func (s *Server) CreatePopulatedPair(firstName, secondName string) (first, second PopulatedUser) {
	s.t.Helper()
	first, second = s.createPopulatedUser(firstName), s.createPopulatedUser(secondName)
	first.interactWithUser(second)
	second.interactWithUser(first)
	first.writeReviewNote(second.Application)
	second.writeReviewNote(first.Application)
	return first, second
}

// AddContact adds contact through the API.
func (u User) AddContact(contact User) {
	u.server.t.Helper()
	u.Put("/contacts/"+contact.ShortID, api.ContactCreate{Source: api.ContactSourceScan}).RequireStatus(http.StatusNoContent)
}

// ListValues returns the SQL expression for each row of table, in ascending order.
func (s *Server) ListValues(table, expression string) []string {
	s.t.Helper()
	var values []string
	require.NoError(s.t, s.DB.Raw("SELECT "+expression+" FROM "+table+" ORDER BY 1").Find(&values).Error)
	return values
}

func (s *Server) createPopulatedUser(name string) PopulatedUser {
	user := PopulatedUser{User: s.CreateUser(name)}
	var photo bytes.Buffer
	require.NoError(s.t, png.Encode(&photo, image.NewGray(image.Rect(0, 0, 8, 8))))
	user.PhotoURL = *Decode[api.User](user.UploadPhoto(photo.Bytes()), http.StatusOK).PhotoURL
	user.Patch("/me/settings", api.SettingsUpdate{Discoverable: new(true)}).RequireStatus(http.StatusOK)
	user.EnableNotifications()
	user.Post("/subscription/receipts", api.ReceiptSubmission{Receipt: "dev:" + user.ShortID}).RequireStatus(http.StatusOK)

	group := Decode[api.LinkGroup](user.Post("/link-groups", api.LinkGroupCreate{Name: name + " group"}), http.StatusCreated)
	createLink := func(path string, isPublic bool) api.Link {
		input := api.LinkCreate{Platform: "website", URL: new("https://example.com/" + path), IsPublic: isPublic, GroupID: &group.ID}
		return Decode[api.Link](user.Post("/links", input), http.StatusCreated)
	}
	user.PublicLink = createLink(name+"-public", true)
	createLink(name+"-private", false)
	s.Insert(&model.Place{ID: uuid.New(), OwnerID: user.ID, ProviderPlaceID: "geonames:2267057", Name: name + " place"})
	user.Opportunity = user.PostOpportunity(name + " opportunity")
	return user
}

func (u *PopulatedUser) interactWithUser(other PopulatedUser) {
	u.Get("/p/" + other.ShortID).RequireStatus(http.StatusOK)
	u.AddContact(other.User)
	u.Post("/links/"+other.PublicLink.ID.String()+"/taps", nil).RequireStatus(http.StatusNoContent)
	u.Post("/bookmarks", api.BookmarkCreate{LinkID: other.PublicLink.ID}).RequireStatus(http.StatusCreated)
	u.Application = u.SubmitApplication(other.Opportunity, u.DisplayName+" application")
	u.Proposal = u.SendProposal(other.User, u.DisplayName+" proposal")
	report := api.ReportCreate{TargetShortID: other.ShortID, Reason: api.ReportReasonSpam, Note: new(u.DisplayName + " report")}
	u.Post("/reports", report).RequireStatus(http.StatusNoContent)
}

func (u *PopulatedUser) writeReviewNote(application api.OwnApplication) {
	update := api.ApplicationUpdate{ReviewNote: new(u.DisplayName + " review note"), Viewed: new(true)}
	u.Patch("/applications/"+application.ID.String(), update).RequireStatus(http.StatusNoContent)
}
