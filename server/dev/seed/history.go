package seed

import (
	"math"
	"slices"
	"time"

	"octavo/server/internal/model"
)

// A dailyCounts parameter has one count per day, oldest first, ending today. Sample users start in
// UTC, until the app sends the device's time zone.

// generateDailyCounts returns counts that rise from firstCount to lastCount, with a weekly cycle.
func (b *builder) generateDailyCounts(dayCount int, firstCount, lastCount float64) []int {
	counts := make([]int, dayCount)
	for index := range counts {
		trend := firstCount + (lastCount-firstCount)*float64(index)/float64(dayCount)
		weeklyFactor := 1 + 0.2*math.Sin(2*math.Pi*float64(index)/7)
		counts[index] = int(math.Round(trend * weeklyFactor * (0.85 + 0.3*b.random.Float64())))
	}
	return counts
}

func (b *builder) addViews(owner *model.User, dailyCounts []int) {
	for dayIndex, count := range dailyCounts {
		for _, viewerIndex := range b.random.Perm(len(b.community))[:count] {
			viewedAt := b.pickTimeOnDay(len(dailyCounts) - 1 - dayIndex)
			b.profileViews = append(b.profileViews, &model.ProfileView{
				ProfileID: owner.ID, ViewerID: &b.community[viewerIndex].ID, ViewDate: viewedAt.Truncate(day), ViewedAt: viewedAt,
			})
		}
	}
}

// addTaps distributes the lifetime tap counts of the owner's links over dailyCounts, newest first.
func (b *builder) addTaps(owner *model.User, dailyCounts []int) {
	var tappedLinks []*model.Link
	for _, link := range b.links {
		if link.OwnerID == owner.ID {
			tappedLinks = append(tappedLinks, slices.Repeat([]*model.Link{link}, link.TapCount)...)
		}
	}
	b.random.Shuffle(len(tappedLinks), func(first, second int) {
		tappedLinks[first], tappedLinks[second] = tappedLinks[second], tappedLinks[first]
	})

	laterTapCounts := map[*model.Link]int{}
	for dayIndex, count := range slices.Backward(dailyCounts) {
		count = min(count, len(tappedLinks))
		for _, link := range tappedLinks[:count] {
			tappedAt := b.pickTimeOnDay(len(dailyCounts) - 1 - dayIndex)
			b.linkTaps = append(b.linkTaps, &model.LinkTap{
				LinkID: link.ID, OwnerID: owner.ID, ViewerID: &pickRandom(b, b.community).ID,
				TapNumber: link.TapCount - laterTapCounts[link], TapDate: tappedAt.Truncate(day), TappedAt: tappedAt,
			})
			laterTapCounts[link]++
		}
		tappedLinks = tappedLinks[count:]
	}
}

// addRecentHistory gives owner two weeks of views and taps, which fill the 7-day range.
func (b *builder) addRecentHistory(owner *model.User) {
	b.addViews(owner, b.generateDailyCounts(14, 6, 13))
	b.addTaps(owner, b.generateDailyCounts(14, 4, 7))
}

// pickTimeOnDay returns a past time on the UTC day that is dayCount days before today.
func (b *builder) pickTimeOnDay(dayCount int) time.Time {
	dayStart := b.now.Truncate(day).AddDate(0, 0, -dayCount)
	return dayStart.Add(time.Duration(b.random.Float64() * float64(min(day, b.now.Sub(dayStart)))))
}
