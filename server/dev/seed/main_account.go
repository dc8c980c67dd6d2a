package seed

import (
	"slices"

	"octavo/server/api"
	"octavo/server/dev/seed/avatar"
	"octavo/server/internal/model"
)

const mayaShortID = "K7M2QX9D"

// addMaya adds the free account that has content on every screen.
func (b *builder) addMaya(others creators) *model.User {
	maya := b.addUser(sampleUser{
		subject: "maya", shortID: mayaShortID, name: "Maya Okafor", category: api.CategoryFilmmaker,
		bio:      "Short documentaries and brand stories. Booking spring shoots in Lisbon.",
		portrait: &avatar.Portrait{SkinTone: 4, HairStyle: avatar.CurlyHair},
	})
	maya.Discoverable, maya.ProposalPolicy = false, api.ProposalPolicyContacts

	b.addLinks(maya, "Social", []sampleLink{
		{platform: "youtube", handle: "sample.maker", title: "Showreel", isPinned: true, tapCount: 236},
		{platform: "instagram", handle: "sample.maker", tapCount: 141},
		{platform: "x", handle: "sample_maker", tapCount: 35},
	})
	b.addLinks(maya, "Work", []sampleLink{
		{platform: "website", url: "example.com", title: "Portfolio", tapCount: 88},
		{platform: "whatsapp", handle: "12025550123", title: "Bookings", isPrivate: true},
	})
	b.addLinks(maya, "Drafts", []sampleLink{
		{platform: "vimeo", url: "vimeo.com/showcase/sample", title: "Rough cut, episode 1", isPrivate: true},
		{platform: "custom", url: "files.example.com/rate-card", title: "Rate card", isPrivate: true},
	})
	b.addPlaces(maya, "Lisbon", "Porto", "LHR")

	namedContacts := []*model.User{others.jonas, others.priya, others.tomas, others.lea, others.coffeeBrand, others.outdoorBrand}
	addedBy := slices.Concat(b.community[42:44], []*model.User{others.jonas, others.priya}, b.community[44:47], b.community[:20])
	b.addNetwork(maya, slices.Concat(namedContacts, b.community[:42]), addedBy)
	b.addBookmarks(maya, slices.Concat(
		b.listFirstLinks(others.jonas, b.community[4], b.community[7]), []*model.Link{nil}, b.listFirstLinks(b.community[8:16]...),
	))
	b.addBlock(maya, b.addUser(sampleUser{shortID: "B8FX2LW5", name: "Fast Followers", category: api.CategoryOther}), 6*day)
	b.addBlock(maya, b.addUser(sampleUser{name: "Rick Dalloway", category: api.CategoryOther}), 41*day)

	b.addViews(maya, append(b.generateDailyCounts(166, 3, 14), 12, 14, 18, 15, 20, 16, 13, 14, 19, 16, 28, 36, 22, 27))
	b.addTaps(maya, append(b.generateDailyCounts(110, 0, 6), 10, 12, 13, 9, 14, 12, 10, 8, 9, 7, 12, 16, 10, 12))
	return maya
}

func (b *builder) addMayaProposals(maya *model.User, others creators) {
	b.addProposal(others.coffeeBrand, maya, api.ProposalStatusPending, 5*hour,
		"Three short films about our growers",
		"Hi Maya, we loved your film about the tile workshop. We're planning three 90-second portraits of the families "+
			"who grow our coffee, to be released in May.\n\nThe budget is €6,000 plus travel. Could we talk next week?")
	b.addProposal(others.priya, maya, api.ProposalStatusPending, 30*hour,
		"Music video for my next single",
		"I'm in Lisbon for four days in March and would love a one-take video on the ferry. Small crew, natural light, your call on the rest.")
	b.addProposal(others.outdoorBrand, maya, api.ProposalStatusAccepted, 6*day,
		"Repair stories, spring campaign",
		"We'd like one documentary short about a jacket that has been mended for twenty years. Two shooting days in April.")
	b.addProposal(b.community[9], maya, api.ProposalStatusDeclined, 13*day,
		"Guest spot on my podcast",
		"Would you join me for an hour on funding short documentaries? We record on Thursday evenings.")
	b.addProposal(b.community[10], maya, api.ProposalStatusWithdrawn, 24*day,
		"Night train series",
		"I'm taking the sleeper across Spain and could use a second camera. Interested?")

	b.addProposal(maya, others.tomas, api.ProposalStatusPending, 2*day,
		"Title design for a travel series",
		"Your poster series is exactly the feel I'm after. I need an opening title and six episode cards by the end of March.")
	b.addProposal(maya, others.jonas, api.ProposalStatusAccepted, 9*day,
		"Trailer cut for the festival",
		"Could you cut a 60-second trailer from the locked film? I have the music cleared.")
	b.addProposal(maya, b.community[7], api.ProposalStatusDeclined, 17*day,
		"Original score, twelve minutes",
		"I'm looking for something sparse, mostly strings, for a short about a lighthouse keeper.")
	b.addProposal(maya, b.community[1], api.ProposalStatusWithdrawn, 33*day,
		"Stills on set in December",
		"One day of behind-the-scenes photos for the press kit.")
}
