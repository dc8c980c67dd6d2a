package seed

import (
	"cmp"
	"math/rand/v2"
	"strings"
	"time"

	"github.com/google/uuid"

	"octavo/server/api"
	"octavo/server/dev/seed/avatar"
	"octavo/server/internal/gazetteer"
	"octavo/server/internal/model"
	"octavo/server/internal/shortid"
	"octavo/server/internal/text"
)

const (
	hour = time.Hour
	day  = 24 * time.Hour
)

// builder collects rows in memory. A row that it returns can be changed until insertRows.
// An age parameter is the time between a row's creation and now.
type builder struct {
	now time.Time
	// random has a fixed seed, so every database gets the same content.
	random *rand.Rand
	// community holds the generated users, who act as contacts, viewers and applicants.
	community []*model.User
	portraits map[*model.User]avatar.Portrait

	issuedShortIDs    []*model.IssuedShortID
	users             []*model.User
	notificationPrefs []*model.NotificationPrefs
	storeTransactions []*model.StoreTransaction
	linkGroups        []*model.LinkGroup
	links             []*model.Link
	places            []*model.Place
	contacts          []*model.Contact
	bookmarks         []*model.Bookmark
	blocks            []*model.Block
	proposals         []*model.Proposal
	opportunities     []*model.Opportunity
	applications      []*model.Application
	profileViews      []*model.ProfileView
	linkTaps          []*model.LinkTap
}

// sampleUser describes a user. An empty subject or shortID is generated.
type sampleUser struct {
	subject, shortID string
	name, bio        string
	category         api.Category
	portrait         *avatar.Portrait
}

func newBuilder(now time.Time) *builder {
	return &builder{now: now, random: rand.New(rand.NewPCG(8, 8)), portraits: map[*model.User]avatar.Portrait{}}
}

// addUser adds a discoverable user who accepts proposals from everyone.
func (b *builder) addUser(sample sampleUser) *model.User {
	shortID := cmp.Or(sample.shortID, b.generateShortID())
	user := new(model.NewUser(cmp.Or(sample.subject, "sample-"+strings.ToLower(shortID)), b.now.Add(-400*day)))
	user.ShortID, user.Email = &shortID, new(user.AuthSubject+"@example.com")
	user.DisplayName, user.SearchName = sample.name, text.Fold(sample.name)
	user.Bio, user.Category = sample.bio, sample.category
	user.Discoverable, user.ProposalPolicy = true, api.ProposalPolicyEveryone
	user.AddedMeSeenAt = new(b.now.Add(-2 * day))
	if sample.portrait != nil {
		b.portraits[user] = *sample.portrait
	}
	b.users = append(b.users, user)
	b.issuedShortIDs = append(b.issuedShortIDs, &model.IssuedShortID{ShortID: shortID})
	b.notificationPrefs = append(b.notificationPrefs, &model.NotificationPrefs{UserID: user.ID})
	return user
}

func (b *builder) generateShortID() string {
	characters := make([]byte, shortid.Length)
	for index := range characters {
		characters[index] = pickRandom(b, []byte(shortid.Alphabet))
	}
	return string(characters)
}

func (b *builder) grantPro(user *model.User) {
	user.Plan, user.ProUntil = api.PlanPro, new(b.now.AddDate(1, 0, 0))
	b.storeTransactions = append(b.storeTransactions,
		&model.StoreTransaction{ID: "sample-" + user.AuthSubject, UserID: user.ID, ExpiresAt: *user.ProUntil})
}

// addPlaces saves the first search result of each query, newest first.
func (b *builder) addPlaces(owner *model.User, queries ...string) []*model.Place {
	places := make([]*model.Place, len(queries))
	for index, query := range queries {
		location := gazetteer.SearchLocations(query, string(owner.Locale))[0]
		places[index] = &model.Place{
			ID: uuid.New(), OwnerID: owner.ID, ProviderPlaceID: location.ID, Name: location.Name, Address: location.Address,
			Lat: location.Lat, Lng: location.Lng, CreatedAt: b.now.AddDate(0, 0, -3-9*index),
		}
	}
	b.places = append(b.places, places...)
	return places
}

// addNetwork makes user add contacts, and be added by addedBy. Both lists are newest first.
func (b *builder) addNetwork(user *model.User, contacts, addedBy []*model.User) {
	addContact := func(owner, contact *model.User, index int) {
		b.contacts = append(b.contacts, &model.Contact{
			OwnerID: owner.ID, ContactID: contact.ID, CreatedAt: b.now.Add(-3*hour - time.Duration(index)*31*hour),
			Source: pickRandom(b, []api.ContactSource{api.ContactSourceScan, api.ContactSourceID, api.ContactSourceSearch}),
		})
	}
	for index, contact := range contacts {
		addContact(user, contact, index)
	}
	for index, owner := range addedBy {
		addContact(owner, user, index)
	}
}

// addBookmarks saves links, newest first. A nil link gives a bookmark that is no longer available.
func (b *builder) addBookmarks(owner *model.User, links []*model.Link) {
	for index, link := range links {
		bookmark := &model.Bookmark{ID: uuid.New(), OwnerID: owner.ID, CreatedAt: b.now.Add(-hour - time.Duration(index)*9*hour)}
		if link != nil {
			bookmark.LinkID = &link.ID
		}
		b.bookmarks = append(b.bookmarks, bookmark)
	}
}

func (b *builder) addBlock(blocker, blocked *model.User, age time.Duration) {
	b.blocks = append(b.blocks, &model.Block{
		BlockerID: blocker.ID, BlockedShortID: *blocked.ShortID, BlockedID: &blocked.ID,
		BlockedDisplayName: &blocked.DisplayName, CreatedAt: b.now.Add(-age),
	})
}

func (b *builder) addProposal(sender, recipient *model.User, status api.ProposalStatus, age time.Duration, title, body string) {
	b.proposals = append(b.proposals, &model.Proposal{
		ID: uuid.New(), SenderID: sender.ID, RecipientID: recipient.ID, Title: title, Body: body, Status: status, CreatedAt: b.now.Add(-age),
	})
}

func (b *builder) addOpportunity(
	poster *model.User, kind api.OpportunityKind, category api.Category, age time.Duration, title, description string,
) *model.Opportunity {
	opportunity := &model.Opportunity{
		ID: uuid.New(), PosterID: poster.ID, Kind: kind, Category: category, Status: api.OpportunityStatusOpen,
		Title: title, Description: description, SearchText: text.Fold(title) + "\n" + text.Fold(description), CreatedAt: b.now.Add(-age),
	}
	b.opportunities = append(b.opportunities, opportunity)
	return opportunity
}

func (b *builder) addApplication(
	opportunity *model.Opportunity, applicant *model.User, status api.ApplicationStatus, age time.Duration, message string,
) *model.Application {
	application := &model.Application{
		ID: uuid.New(), OpportunityID: &opportunity.ID, ApplicantID: applicant.ID,
		Message: message, SearchText: text.Fold(message), Status: status, CreatedAt: b.now.Add(-age),
	}
	if status != api.ApplicationStatusSubmitted {
		application.ViewedAt = new(b.now.Add(-age / 2))
	}
	b.applications = append(b.applications, application)
	return application
}

func pickRandom[Value any](b *builder, values []Value) Value {
	return values[b.random.IntN(len(values))]
}
