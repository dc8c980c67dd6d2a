package visibility

import (
	"fmt"
	"math"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/internal/photo"
)

// Each function in this file returns one JSON column in the shape of an API type. Scan it into a
// field of that type with the tag `gorm:"serializer:json"`. The caller's query applies the scope.

// AllLinks is the linkLimit that omits no public link.
const AllLinks = math.MaxInt32

// SelectUserSummary returns an api.UserSummary, or NULL when an outer join found no user.
func SelectUserSummary(userAlias string) clause.Expr {
	return gorm.Expr(fmt.Sprintf("(SELECT to_json(summary) FROM (SELECT %s) AS summary WHERE %s.id IS NOT NULL)",
		listUserSummaryColumns(userAlias), userAlias))
}

// SelectPublicLink returns an api.PublicLink, or NULL when an outer join found no link.
func SelectPublicLink(linkAlias string, viewer any) clause.Expr {
	return gorm.Expr(fmt.Sprintf("(SELECT to_json(item) FROM (?) AS item WHERE %s.id IS NOT NULL)", linkAlias),
		selectPublicLinkRows("(SELECT "+linkAlias+".*)", viewer))
}

// SelectProfile returns an api.Profile with its first linkLimit public links in profile order.
func SelectProfile(userAlias string, viewer any, linkLimit int) clause.Expr {
	return gorm.Expr(fmt.Sprintf(`(SELECT to_json(profile) FROM (
		SELECT %[2]s, %[1]s.bio, %[1]s.id = ? AS "isOwn", ? AS "isContact", ? AS "canSendProposal", ? AS links
	) AS profile)`, userAlias, listUserSummaryColumns(userAlias)),
		viewer,
		IsContact(viewer, gorm.Expr(userAlias+".id")),
		CanSendProposal(userAlias, viewer),
		selectPublicLinks(userAlias, viewer, linkLimit))
}

func listUserSummaryColumns(userAlias string) string {
	return fmt.Sprintf(`%[1]s.short_id AS "shortId", %[1]s.display_name AS "displayName", %[1]s.category,
		'%[2]s' || %[1]s.photo_file_name AS "photoUrl"`, userAlias, photo.URLPrefix)
}

func selectPublicLinks(ownerAlias string, viewer any, linkLimit int) clause.Expr {
	return gorm.Expr(fmt.Sprintf(`ARRAY(SELECT item FROM (
		? WHERE %s
		ORDER BY public_link.pinned DESC, link_group.position NULLS LAST, public_link.position, public_link.id
		LIMIT %d
	) AS item)`, IsPublicLinkOf("public_link", ownerAlias+".id"), linkLimit), selectPublicLinkRows("links", viewer))
}

// selectPublicLinkRows selects the fields of api.PublicLink for each row of linkSource.
func selectPublicLinkRows(linkSource string, viewer any) clause.Expr {
	return gorm.Expr(`SELECT public_link.id, public_link.platform, public_link.url, public_link.title, public_link.pinned,
			link_group.name AS "groupName", saved.id AS "bookmarkId"
		FROM `+linkSource+` AS public_link
		LEFT JOIN link_groups AS link_group ON link_group.id = public_link.group_id
		LEFT JOIN bookmarks AS saved ON saved.link_id = public_link.id AND saved.owner_id = ?`, viewer)
}
