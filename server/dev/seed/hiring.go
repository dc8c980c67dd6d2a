package seed

import (
	"time"

	"octavo/server/api"
	"octavo/server/internal/model"
)

var (
	editorMessages = []string{
		"I edited eight episodes of a food and travel show last spring.",
		"Travel is most of what I cut, from ten-minute films to full series.",
		"Five years in documentary, the last two as lead editor.",
		"I've followed your work since the tile workshop film and would love to help shape this one.",
		"I'm an assistant editor ready for a first series of my own.",
		"I speak Portuguese and Spanish, so I can cut interviews without transcripts.",
		"My background is music videos, so rhythm comes first for me.",
		"I handle the edit, grade and sound mix myself, which saves you two handovers.",
		"I just finished a rail documentary with 200 hours of footage. Finding the story in long, loose days is the part I enjoy most, " +
			"and I like to start with a paper edit so that we agree on the shape before I touch the timeline.",
		"I run post-production for a channel with a million subscribers.",
		"I can add animated maps and subtitles in the same pass.",
	}
	soundMessages = []string{
		"I have my own kit: a boom, four wireless mics and timecode.",
		"I live ten minutes from the market and know how loud it gets.",
		"I recorded two features and many interviews last year.",
	}
	designerMessages = []string{
		"I design thumbnails for three documentary channels.",
		"I can send three concepts per episode within a day.",
		"My style is photographic, with very little text.",
	}
	messageClosings = []string{
		"", " Available from next Monday.", " Happy to do a short paid test.", " Recent work is in my links.",
		" I work remotely and overlap with Lisbon hours.", " References on request.", " I'm free for the whole period.",
	}
)

// addCrewOpportunities adds the open opportunities that Maya can browse, newest first.
func (b *builder) addCrewOpportunities(others creators) []*model.Opportunity {
	const crew, hiring = api.OpportunityKindCrew, api.OpportunityKindHiring
	return []*model.Opportunity{
		b.addOpportunity(others.outdoorBrand, hiring, api.CategoryFilmmaker, 4*hour, "Director for a coastal hiking film",
			"We're making a ten-minute film that follows three hikers down the Atlantic coast.\n\n"+
				"Five shooting days in April with a crew of four. Day rate and travel are covered. Tell us about one film you directed outdoors."),
		b.addOpportunity(others.priya, crew, api.CategoryFilmmaker, 28*hour, "Second camera for a live session",
			"One evening, six songs, a string quartet and a rooftop. I need someone comfortable handheld in low light. Full credit and a share of the revenue."),
		b.addOpportunity(others.coffeeBrand, hiring, api.CategoryPhotographer, 2*day, "Product photos for a new range",
			"Twelve bags, three cafés, one day. We'd like daylight and real tables rather than a studio."),
		b.addOpportunity(others.jonas, crew, api.CategoryAudio, 4*day, "Sound designer for a festival short",
			"The picture is locked at fourteen minutes. It has almost no dialogue, so sound carries the story. The deadline is the end of February."),
		b.addOpportunity(b.community[9], hiring, api.CategoryFilmmaker, 8*day, "Film a live podcast recording",
			"Two cameras, ninety minutes, an audience of 200. We need the full show and five vertical clips."),
		b.addOpportunity(others.tomas, crew, api.CategoryWriter, 11*day, "Writer for a zine about shop signs",
			"I have sixty photographs of hand-painted signs and need short texts to go with them. We split the sales."),
		b.addOpportunity(b.community[10], hiring, api.CategoryFilmmaker, 15*day, "Drone operator in the Azores",
			"Three days on São Miguel. You need your own drone, a licence and insurance."),
		b.addOpportunity(b.community[11], crew, api.CategoryArtist, 19*day, "Animators for a 48-hour film challenge",
			"We have a script and a composer, and room for two more people who draw fast."),
	}
}

func (b *builder) addMayaApplications(maya *model.User, others creators, opportunities []*model.Opportunity) {
	b.addApplication(opportunities[1], maya, api.ApplicationStatusSubmitted, 20*hour, "Handheld in low light is most of my work. I'd bring my own camera.")
	b.addApplication(opportunities[4], maya, api.ApplicationStatusShortlisted, 7*day, "I've filmed a dozen live talks and can deliver the clips in three days.")
	b.addApplication(opportunities[6], maya, api.ApplicationStatusWithdrawn, 14*day, "Licensed and insured, and I know the island well.")

	closed := b.addOpportunity(others.lea, api.OpportunityKindCrew, api.CategoryFilmmaker, 30*day,
		"Making-of film for a photo book", "A short film about printing and binding the book, shot over two afternoons.")
	closed.Status = api.OpportunityStatusClosed
	b.addApplication(closed, maya, api.ApplicationStatusDeclined, 28*day, "I love filming people who work with their hands.")

	// Without its opportunity, an application reads "No longer available".
	b.addApplication(closed, maya, api.ApplicationStatusSubmitted, 52*day, "I'm available on both dates.").OpportunityID = nil

	for index, opportunity := range opportunities {
		b.addApplicants(opportunity, b.community[100+5*index:][:5], []string{"This sounds like a great project, and I'd love to be part of it."}, 3, 1)
	}
}

func (b *builder) addMayaOpportunities(maya *model.User, others creators) {
	const submitted = api.ApplicationStatusSubmitted
	editor := b.addOpportunity(maya, api.OpportunityKindHiring, api.CategoryVideoEditor, 3*day, "Video editor for a six-part travel series",
		"Six episodes of twelve minutes, shot along the Portuguese coast. The footage is logged and the interviews are transcribed.\n\n"+
			"I'm looking for a calm, story-first editor who can start on the 18th. Remote is fine. Paid per episode.")
	b.addApplication(editor, others.jonas, submitted, 2*hour, "I cut two travel series last year and can start on the 18th. My reel is pinned.")
	annotated := b.addApplication(editor, others.priya, submitted, 25*hour, "I edit and score, so picture and music arrive together.")
	annotated.ReviewNote, annotated.ViewedAt = "Strong on music. Ask about her tour dates.", &b.now
	b.addApplication(editor, others.lea, submitted, 26*hour, "Colour and pacing are my strengths. Happy to do a test cut.").ViewedAt = &b.now
	b.addApplication(editor, others.tomas, submitted, 27*hour, "I'd design the titles and maps as part of the edit.")
	b.addApplicants(editor, b.community[:116], editorMessages, 34, 9)

	sound := b.addOpportunity(maya, api.OpportunityKindCrew, api.CategoryAudio, 8*day, "Sound recordist, two days in Porto",
		"Interviews in a fish market and on a boat, so expect noise and wind. Meals and the train are covered.")
	b.addApplicants(sound, b.community[122:130], soundMessages, 0, 2)

	thumbnails := b.addOpportunity(maya, api.OpportunityKindHiring, api.CategoryDesigner, 27*day, "Thumbnail designer",
		"A consistent set of thumbnails for twenty short documentaries.")
	thumbnails.Status = api.OpportunityStatusClosed
	b.addApplicants(thumbnails, b.community[108:139], designerMessages, 0, 0)
}

// addApplicants adds applicants, newest first. The first submittedCount are not yet reviewed, the
// next shortlistedCount are shortlisted, and the rest are declined.
func (b *builder) addApplicants(opportunity *model.Opportunity, applicants []*model.User, messages []string, submittedCount, shortlistedCount int) {
	opportunityAge := b.now.Sub(opportunity.CreatedAt)
	for index, applicant := range applicants {
		status := api.ApplicationStatusDeclined
		if index < submittedCount {
			status = api.ApplicationStatusSubmitted
		} else if index < submittedCount+shortlistedCount {
			status = api.ApplicationStatusShortlisted
		}
		message := messages[index%len(messages)] + messageClosings[index%len(messageClosings)]
		if index%23 == 22 {
			message = ""
		}
		age := opportunityAge / 2 * time.Duration(len(applicants)+index) / time.Duration(len(applicants))
		b.addApplication(opportunity, applicant, status, age, message)
	}
}
