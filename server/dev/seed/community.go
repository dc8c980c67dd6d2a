package seed

import (
	"fmt"
	"strings"

	"octavo/server/api"
	"octavo/server/dev/seed/avatar"
)

const communitySize = 150

// nameGroups pairs names that are plausible together. Given names alternate between those drawn
// with longHairStyles and with shortHairStyles.
var nameGroups = []struct {
	givenNames, familyNames string
	minSkinTone             int
}{
	{"Inês Rafael Beatriz João Camila Diogo Mariana Thiago", "Carvalho Ferreira Moreira Teixeira Albuquerque", 1},
	{"Amara Kwame Zuri Chidi Adaeze Tunde Imani Kofi", "Mensah Adeyemi Nwosu Kamau Diallo", 4},
	{"Ananya Rohan Meera Arjun Kavya Vikram Isha Dev", "Iyer Kapoor Nair Banerjee Deshmukh", 2},
	{"Chloé Émile Margaux Théo Anaïs Lucas Léonie Hugo", "Laurent Fontaine Moreau Girard Lefèvre", 0},
	{"Nour Omar Salma Karim Dalia Youssef Rania Tariq", "Mansour Khalil Nasser Farouk Saleh", 1},
	{"Hana Kenji Yuki Haruto Mei Ren Sakura Daichi", "Tanaka Mori Kobayashi Sato Fujita", 0},
	{"Lucía Mateo Valentina Andrés Ximena Diego Sofía Javier", "Herrera Núñez Castillo Vargas Ortega", 1},
	{"Freya Lukas Astrid Søren Greta Felix Ingrid Mikkel", "Bergström Müller Nyberg Hoffmann Østergaard", 0},
	{"İpek Emre Elif Can Zeynep Mert Defne Kerem", "Yılmaz Demir Çelik Aydın Şahin", 1},
	{"Harper Marcus Naomi Elliot Grace Owen Tessa Caleb", "Whitfield Brooks O'Connor Ellison Reid", 2},
}

var (
	longHairStyles  = []avatar.HairStyle{avatar.LongHair, avatar.BobHair, avatar.BunHair, avatar.CurlyHair}
	shortHairStyles = []avatar.HairStyle{avatar.ShortHair, avatar.CroppedHair}
)

// professions repeats the categories that apply to the sample opportunities most often.
var professions = []struct {
	category            api.Category
	bio, firstLinkTitle string
	platforms           string
}{
	{api.CategoryVideoEditor, "Documentary and branded edits. Resolve and Premiere.", "Editing reel", "vimeo instagram linkedin website"},
	{api.CategoryPhotographer, "Portraits and street work, mostly on film.", "Recent work", "instagram behance website"},
	{api.CategoryVideoEditor, "Long-form YouTube editor. Retention without the gimmicks.", "Best cuts this year", "youtube x tiktok"},
	{api.CategoryFilmmaker, "Director and camera operator. Have drone, will travel.", "Showreel", "vimeo youtube instagram website linkedin"},
	{api.CategoryDesigner, "Titles, posters and identities for independent film.", "Selected projects", "behance dribbble instagram"},
	{api.CategoryAudio, "Location sound and post mixing.", "Sound reel", "soundcloud website linkedin"},
	{api.CategoryVideoEditor, "Editor and colourist for travel and food.", "Before and after", "youtube instagram"},
	{api.CategoryMusician, "Composer for picture. Strings, synths and field recordings.", "Latest score", "soundcloud youtube patreon instagram"},
	{api.CategoryWriter, "Scripts and essays about the places people leave.", "Weekly letter", "substack medium threads"},
	{api.CategoryPodcaster, "Two interviews a month with people who make things.", "New episode", "youtube patreon x"},
	{api.CategoryLifestyle, "Slow travel, night trains and small kitchens.", "Travel diary", "tiktok instagram pinterest"},
	{api.CategoryArtist, "Illustration and frame-by-frame animation.", "Print shop", "etsy instagram kofi"},
	{api.CategoryStreamer, "Live edits on Tuesdays, games on Fridays.", "Watch live", "twitch youtube"},
}

func (b *builder) addCommunity() {
	for index := range communitySize {
		nameGroup, indexInGroup := nameGroups[index%len(nameGroups)], index/len(nameGroups)
		givenNames, familyNames := strings.Fields(nameGroup.givenNames), strings.Fields(nameGroup.familyNames)
		givenNameIndex := (indexInGroup + index%len(nameGroups)) % len(givenNames)
		profession := professions[index%len(professions)]

		sample := sampleUser{
			name:     givenNames[givenNameIndex] + " " + familyNames[indexInGroup%len(familyNames)],
			bio:      profession.bio,
			category: profession.category,
		}
		// One user in seven has no photo, so lists also show initials.
		if index%7 != 6 {
			sample.portrait = b.generatePortrait(nameGroup.minSkinTone, givenNameIndex%2 == 0)
		}
		user := b.addUser(sample)
		b.community = append(b.community, user)

		links := buildProfileLinks(profession.platforms, fmt.Sprintf("octavosample%d", index))
		links[0].title, links[0].isPinned = profession.firstLinkTitle, true
		b.addLinks(user, "", links)
	}
}

func (b *builder) generatePortrait(minSkinTone int, hasLongHair bool) *avatar.Portrait {
	portrait := &avatar.Portrait{
		Background: b.random.IntN(avatar.BackgroundCount),
		SkinTone:   minSkinTone + b.random.IntN(2),
		HairColor:  b.random.IntN(max(2, avatar.HairColorCount-2*minSkinTone)),
		HairStyle:  pickRandom(b, longHairStyles),
		HasGlasses: b.random.IntN(4) == 0,
	}
	if !hasLongHair {
		portrait.HairStyle, portrait.HasBeard = pickRandom(b, shortHairStyles), b.random.IntN(3) == 0
	}
	return portrait
}

// buildProfileLinks returns a link with handle on each of the space-separated platforms.
func buildProfileLinks(platforms, handle string) []sampleLink {
	var links []sampleLink
	for platform := range strings.FieldsSeq(platforms) {
		if platform == "website" {
			links = append(links, sampleLink{platform: platform, url: handle + ".example.com"})
		} else {
			links = append(links, sampleLink{platform: platform, handle: handle})
		}
	}
	return links
}
