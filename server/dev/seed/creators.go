package seed

import (
	"octavo/server/api"
	"octavo/server/dev/seed/avatar"
	"octavo/server/internal/model"
)

// creators holds the named users around Maya.
type creators struct {
	jonas, priya, tomas, lea, coffeeBrand, outdoorBrand *model.User
}

func (b *builder) addCreators() creators {
	return creators{
		jonas:        b.addJonas(),
		priya:        b.addPriya(),
		tomas:        b.addTomas(),
		lea:          b.addLea(),
		coffeeBrand:  b.addBrand("Farol Coffee", "Small-batch roasters by the river, since 2014.", "samplecoffee"),
		outdoorBrand: b.addBrand("Northbound Gear", "Packs and jackets made to be repaired.", "samplegear"),
	}
}

func (b *builder) addJonas() *model.User {
	jonas := b.addUser(sampleUser{
		subject: "jonas", shortID: "R4TB8WZN", name: "Jonas Lind", category: api.CategoryVideoEditor,
		bio:      "Fast, story-first edits for documentaries and music videos.",
		portrait: &avatar.Portrait{Background: 1, HairColor: 3, HairStyle: avatar.ShortHair, HasBeard: true},
	})
	b.addLinks(jonas, "", []sampleLink{
		{platform: "vimeo", handle: "samplemaker", title: "Editing reel", isPinned: true, age: 2 * hour},
	})
	b.addLinks(jonas, "Social", []sampleLink{
		{platform: "instagram", handle: "sample.editor", tapCount: 97},
		{platform: "tiktok", handle: "sample.editor", title: "Behind the cut", tapCount: 64},
		{platform: "linkedin", handle: "sample-editor", tapCount: 22},
	})
	b.addPlaces(jonas, "Stockholm", "ARN")
	b.addNetwork(jonas, b.community[30:42], b.community[38:45])
	b.addBookmarks(jonas, b.listFirstLinks(b.community[30:33]...))
	b.addRecentHistory(jonas)
	return jonas
}

// addTomas adds the account that is at both free limits.
func (b *builder) addTomas() *model.User {
	tomas := b.addUser(sampleUser{
		subject: "tomas", shortID: "T5BG3XQ7", name: "Tomás Braga", category: api.CategoryDesigner,
		bio:      "Posters, titles and type for film and music. Based in Porto.",
		portrait: &avatar.Portrait{Background: 3, SkinTone: 2, HairColor: 1, HairStyle: avatar.ShortHair, HasGlasses: true},
	})
	b.addLinks(tomas, "Portfolio", []sampleLink{
		{platform: "behance", handle: "samplemaker", title: "Poster series", isPinned: true, age: 3 * day},
		{platform: "dribbble", handle: "sampledesigner", tapCount: 58},
		{platform: "website", url: "design.example.com", title: "Studio", tapCount: 73},
		{platform: "pinterest", handle: "sampledesigner", title: "Mood boards", tapCount: 12},
	})
	b.addLinks(tomas, "Shop", []sampleLink{
		{platform: "etsy", handle: "sampledesigner", title: "Screen prints", tapCount: 44},
		{platform: "kofi", handle: "sampledesigner", tapCount: 9},
		{platform: "paypal", handle: "sampledesigner", title: "Invoices", isPrivate: true},
	})
	b.addLinks(tomas, "", buildProfileLinks("instagram threads linkedin", "sampledesigner"))
	b.addPlaces(tomas, "Porto", "Braga", "OPO", "Berlin", "São Paulo")
	b.addNetwork(tomas, b.community[60:69], b.community[66:72])
	b.addRecentHistory(tomas)
	return tomas
}

// addLea adds a user who accepts no proposals.
func (b *builder) addLea() *model.User {
	lea := b.addUser(sampleUser{
		subject: "lea", shortID: "L3NV6KP2", name: "Lea Novak", category: api.CategoryPhotographer,
		bio:      "Stills and colour for film sets and small magazines.",
		portrait: &avatar.Portrait{Background: 4, HairColor: 4, HairStyle: avatar.BobHair},
	})
	lea.ProposalPolicy = api.ProposalPolicyNobody
	b.addLinks(lea, "", []sampleLink{
		{platform: "website", url: "photos.example.com/coast", title: "Winter on the coast", isPinned: true, age: 4 * day},
		{platform: "instagram", handle: "sample.photos"},
	})
	return lea
}

func (b *builder) addBrand(name, bio, handle string) *model.User {
	brand := b.addUser(sampleUser{name: name, bio: bio, category: api.CategoryBrand})
	b.addLinks(brand, "", buildProfileLinks("website instagram linkedin", handle))
	return brand
}
