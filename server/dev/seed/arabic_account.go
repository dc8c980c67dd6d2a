package seed

import (
	"slices"

	"octavo/server/api"
	"octavo/server/dev/seed/avatar"
	"octavo/server/internal/model"
)

// addArabicAccount adds right-to-left content, mixed with Latin names and URLs.
func (b *builder) addArabicAccount() {
	layla := b.addUser(sampleUser{
		subject: "layla", shortID: "H6DA9YL4", name: "ليلى حداد", category: api.CategoryFilmmaker,
		bio:      "أفلام وثائقية قصيرة وقصص للعلامات التجارية. متاحة للعمل في الربيع.",
		portrait: &avatar.Portrait{Background: 5, SkinTone: 2, HairColor: 1, HairStyle: avatar.BunHair},
	})
	layla.Locale = api.LocaleAr
	b.addLinks(layla, "التواصل", []sampleLink{
		{platform: "youtube", handle: "sample.films", title: "أعمالي", isPinned: true, tapCount: 184},
		{platform: "instagram", handle: "sample.films", tapCount: 96},
		{platform: "x", handle: "sample_films", tapCount: 11},
	})
	b.addLinks(layla, "العمل", []sampleLink{
		{platform: "website", url: "films.example.com", title: "معرض الأعمال", tapCount: 2},
		{platform: "whatsapp", handle: "12025550168", title: "الحجوزات", isPrivate: true},
	})
	b.addPlaces(layla, "القاهرة", "بيروت", "DXB")

	omar := b.addUser(sampleUser{
		name: "عمر الخطيب", bio: "مونتاج وتلوين للأفلام الوثائقية.", category: api.CategoryVideoEditor, portrait: b.generatePortrait(2, false),
	})
	b.addLinks(omar, "", []sampleLink{{platform: "vimeo", handle: "samplecuts", title: "أحدث أعمال المونتاج", age: 3 * hour}})
	sara := b.addUser(sampleUser{
		name: "سارة النجار", bio: "أصوّر المدن وأهلها.", category: api.CategoryPhotographer, portrait: b.generatePortrait(2, true),
	})
	b.addLinks(sara, "", []sampleLink{{platform: "instagram", handle: "sample.streets", title: "شوارع عمّان", age: 2 * day}})

	arabicContacts := []*model.User{omar, sara}
	b.addNetwork(layla, slices.Concat(arabicContacts, b.community[50:58]), slices.Concat(arabicContacts, b.community[56:60]))
	b.addBookmarks(layla, append(b.listFirstLinks(omar, b.community[54]), nil))
	b.addRecentHistory(layla)

	b.addProposal(sara, layla, api.ProposalStatusPending, 6*hour, "فيلم قصير عن سوق الحرفيين",
		"مرحبًا ليلى، أعمل على كتاب صور عن الحرفيين وأودّ أن يرافقه فيلم قصير من إخراجك. هل يناسبك أن نتحدث الأسبوع المقبل؟")
	b.addProposal(layla, omar, api.ProposalStatusAccepted, 5*day, "إعلان تشويقي للمهرجان", "أحتاج إلى إعلان مدته دقيقة واحدة قبل نهاية الشهر.")

	opportunity := b.addOpportunity(layla, api.OpportunityKindHiring, api.CategoryVideoEditor, 21*day,
		"مونتير لسلسلة وثائقية عن الطعام", "أربع حلقات، مدة كل منها عشر دقائق. المواد مفهرسة والعمل عن بُعد ممكن.")
	b.addApplication(opportunity, omar, api.ApplicationStatusSubmitted, 4*hour, "أنجزت مونتاج سلسلتين وثائقيتين العام الماضي، ويمكنني البدء فورًا.")
	b.addApplication(opportunity, sara, api.ApplicationStatusSubmitted, 2*day, "أجيد التلوين وضبط الإيقاع، ويسعدني تقديم نموذج تجريبي.")
	b.addApplicants(opportunity, b.community[52:61], editorMessages, 2, 2)
}
