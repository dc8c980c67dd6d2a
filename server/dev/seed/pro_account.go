package seed

import (
	"octavo/server/api"
	"octavo/server/dev/seed/avatar"
	"octavo/server/internal/model"
)

// addPriya adds the Pro account, whose 40 links cover every platform.
func (b *builder) addPriya() *model.User {
	priya := b.addUser(sampleUser{
		subject: "priya", shortID: "P9SH4YA6", name: "Priya Shah", category: api.CategoryMusician,
		bio:      "Singer, producer and composer for film. New single out now, on tour from March.",
		portrait: &avatar.Portrait{Background: 2, SkinTone: 3, HairStyle: avatar.LongHair},
	})
	b.grantPro(priya)
	b.addLinks(priya, "Music", []sampleLink{
		{platform: "youtube", handle: "sample.music", title: "Live sessions", isPinned: true, tapCount: 1284},
		{platform: "spotify", url: "open.spotify.com/user/sample", title: "New single", isPinned: true, age: 26 * hour},
		{platform: "spotify", url: "open.spotify.com/album/sample", title: "Monsoon Letters (album)", tapCount: 942},
		{platform: "soundcloud", handle: "sample-music", title: "Demos and remixes", tapCount: 311},
		{platform: "spotify", url: "open.spotify.com/playlist/sample", title: "What I'm listening to", tapCount: 126},
		{platform: "youtube", url: "youtube.com/playlist?list=sample", title: "Music videos", tapCount: 203},
		{platform: "vimeo", handle: "samplemusic", title: "Film scores", tapCount: 87},
		{platform: "custom", url: "music.example.com/lyrics", title: "Lyrics and chords", tapCount: 64},
	})
	b.addLinks(priya, "Social", []sampleLink{
		{platform: "instagram", handle: "sample.music", tapCount: 768},
		{platform: "tiktok", handle: "sample.music", tapCount: 529},
		{platform: "x", handle: "sample_music", tapCount: 91},
		{platform: "threads", handle: "sample.music", tapCount: 47},
		{platform: "bluesky", handle: "samplemusic.bsky.social", tapCount: 38},
		{platform: "facebook", handle: "sample.music", tapCount: 55},
		{platform: "snapchat", handle: "samplemusic", tapCount: 19},
		{platform: "pinterest", handle: "samplemusic", title: "Stage looks", tapCount: 14},
	})
	b.addLinks(priya, "Tour", []sampleLink{
		{platform: "website", url: "music.example.com/tour", title: "Spring tour dates", tapCount: 455},
		{platform: "custom", url: "tickets.example.com/mumbai", title: "Tickets: Mumbai", tapCount: 172},
		{platform: "custom", url: "tickets.example.com/london", title: "Tickets: London", tapCount: 118},
		{platform: "custom", url: "tickets.example.com/lisbon", title: "Tickets: Lisbon", tapCount: 66},
		{platform: "custom", url: "tickets.example.com/berlin", title: "Tickets: Berlin", isPrivate: true},
	})
	b.addLinks(priya, "Community", []sampleLink{
		{platform: "discord", url: "discord.gg/sample", title: "Listening club", tapCount: 143},
		{platform: "substack", handle: "samplemusic", title: "Studio notes", tapCount: 98},
		{platform: "twitch", handle: "samplemusic", title: "Sunday streams", tapCount: 71},
		{platform: "telegram", handle: "samplemusic", title: "Tour alerts", tapCount: 42},
		{platform: "reddit", handle: "samplemusic", tapCount: 11},
		{platform: "medium", handle: "samplemusic", title: "On songwriting", tapCount: 26},
	})
	b.addLinks(priya, "Support", []sampleLink{
		{platform: "patreon", handle: "samplemusic", title: "Early releases", tapCount: 187},
		{platform: "etsy", handle: "samplemusic", title: "Vinyl and shirts", tapCount: 109},
		{platform: "kofi", handle: "samplemusic", tapCount: 33},
		{platform: "paypal", handle: "samplemusic", tapCount: 8},
	})
	b.addLinks(priya, "Management", []sampleLink{
		{platform: "whatsapp", handle: "12025550147", title: "Bookings", isPrivate: true},
		{platform: "signal", url: "signal.me/#p/+12025550147", title: "Tour manager", isPrivate: true},
		{platform: "custom", url: "files.example.com/press-kit", title: "Press kit", isPrivate: true},
		{platform: "custom", url: "files.example.com/stage-plot", title: "Stage plot", isPrivate: true},
	})
	b.addLinks(priya, "", buildProfileLinks("website linkedin github behance dribbble", "samplemusic"))

	b.addPlaces(priya, "Mumbai", "BOM", "London", "LHR", "Lisbon", "Berlin", "Jaipur", "Nashville")
	b.addNetwork(priya, b.community[70:100], b.community[80:140])
	b.addBookmarks(priya, b.listFirstLinks(b.community[70:76]...))
	b.addViews(priya, b.generateDailyCounts(180, 14, 62))
	b.addTaps(priya, b.generateDailyCounts(180, 9, 44))
	return priya
}
