package seed

import (
	"fmt"
	"slices"
	"strings"

	"octavo/server/api"
	"octavo/server/internal/model"
)

const (
	longContentGroupCount = 10
	longContentGroupSize  = 50
	longSentence          = "Internationale Dokumentarfilmproduktionsgesellschaft sucht außergewöhnliche Geschichten aus aller Welt. "
)

// addLongContentAccount adds two connected users whose every text has its maximum length, so that
// the first sees long content both as its owner and from another user.
func (b *builder) addLongContentAccount() {
	owner := b.addUser(sampleUser{
		subject: "maximiliane", shortID: "WMWM8WMW", name: "Maximiliane Wilhelmina Hohenberg-Schwarzenfeldmann",
		bio: buildLongText(160), category: api.CategoryVideoEditor, portrait: b.generatePortrait(0, true),
	})
	b.grantPro(owner)
	other := b.addUser(sampleUser{
		shortID: "MWMW8MWM", name: "Bartholomäus Alexander Featherstonehaugh-Wolkstein",
		bio: buildLongText(160), category: api.CategoryPhotographer,
	})

	const urlPrefix = "https://example.com/"
	longestLink := sampleLink{platform: "custom", url: urlPrefix + strings.Repeat("w", 2048-len(urlPrefix)), title: buildLongText(60), isPinned: true, age: hour}
	b.addLinks(other, buildLongText(30), []sampleLink{longestLink})
	for groupIndex := range longContentGroupCount {
		links := b.generateLongLinks(groupIndex * longContentGroupSize)
		if groupIndex == 0 {
			links[0], links[1].tapCount = longestLink, 123_456
		}
		b.addLinks(owner, fmt.Sprintf("%02d %s", groupIndex+1, buildLongText(27)), links)
	}
	b.addPlaces(owner, "Llanfairpwllgwyngyll", "GRU", "Garmisch-Partenkirchen")[0].Name = buildLongText(100)

	users := slices.Concat([]*model.User{other}, b.community)
	b.addNetwork(owner, users, users)
	b.addBookmarks(owner, b.listFirstLinks(other))
	b.addRecentHistory(owner)

	for _, pair := range [][2]*model.User{{owner, other}, {other, owner}} {
		author, reader := pair[0], pair[1]
		b.addProposal(author, reader, api.ProposalStatusPending, 2*day, buildLongText(80), buildLongText(1000))
		opportunity := b.addOpportunity(author, api.OpportunityKindHiring, api.CategoryVideoEditor, 45*day, buildLongText(80), buildLongText(2000))
		b.addApplication(opportunity, reader, api.ApplicationStatusSubmitted, day, buildLongText(500)).ReviewNote = buildLongText(500)
	}
}

func (b *builder) generateLongLinks(firstIndex int) []sampleLink {
	links := make([]sampleLink, longContentGroupSize)
	for index := range links {
		number := firstIndex + index + 1
		links[index] = sampleLink{
			platform:  pickRandom(b, []string{"instagram", "youtube", "linkedin", "facebook", "github", "soundcloud", "behance"}),
			handle:    fmt.Sprintf("sampledokumentarfilmarchiv%04d", number),
			title:     fmt.Sprintf("%03d %s", number, buildLongText(56)),
			isPrivate: number%10 == 0,
			tapCount:  b.random.IntN(500),
		}
	}
	return links
}

// buildLongText returns characterCount characters that end in a period, so trimming removes none.
func buildLongText(characterCount int) string {
	return string([]rune(strings.Repeat(longSentence, 20))[:characterCount-1]) + "."
}
