package seed

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"octavo/server/internal/link"
	"octavo/server/internal/model"
)

// sampleLink describes a link by either handle or url. Without an age, it is 5 to 300 days old.
type sampleLink struct {
	platform, handle, url, title string
	isPrivate, isPinned          bool
	tapCount                     int
	age                          time.Duration
}

// addLinks adds a group with its links, or ungrouped links when groupName is empty.
func (b *builder) addLinks(owner *model.User, groupName string, samples []sampleLink) {
	var groupID *uuid.UUID
	if groupName != "" {
		groupID = new(uuid.New())
		group := &model.LinkGroup{ID: *groupID, OwnerID: owner.ID, Name: groupName}
		for _, other := range b.linkGroups {
			if other.OwnerID == owner.ID {
				group.Position++
			}
		}
		b.linkGroups = append(b.linkGroups, group)
	}
	for position, sample := range samples {
		target, err := link.BuildTarget(sample.platform, omitEmpty(sample.handle), omitEmpty(sample.url))
		if err != nil {
			panic(fmt.Errorf("sample link %+v: %w", sample, err))
		}
		row := &model.Link{
			ID: uuid.New(), OwnerID: owner.ID, GroupID: groupID, Position: position,
			Platform: sample.platform, Handle: target.Handle, URL: target.URL, Title: omitEmpty(sample.title),
			IsPublic: !sample.isPrivate, Pinned: sample.isPinned, TapCount: sample.tapCount,
			CreatedAt: b.now.Add(-cmp.Or(sample.age, 5*day+time.Duration(b.random.IntN(295*24))*hour)),
		}
		if row.IsPublic {
			row.PublishedAt = &row.CreatedAt
		}
		b.links = append(b.links, row)
	}
}

// listFirstLinks returns the first link of each owner.
func (b *builder) listFirstLinks(owners ...*model.User) []*model.Link {
	links := make([]*model.Link, len(owners))
	for index, owner := range owners {
		links[index] = b.links[slices.IndexFunc(b.links, func(link *model.Link) bool { return link.OwnerID == owner.ID })]
	}
	return links
}

func omitEmpty(value string) *string {
	if value == "" {
		return nil
	}
	return &value
}
