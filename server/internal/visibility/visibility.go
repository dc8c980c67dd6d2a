// Package visibility holds the only definition of what one user may see of another.
//
// An alias parameter is a table alias in the caller's query, never user input. A viewer, sender or
// owner parameter is a uuid.UUID or a column, such as gorm.Expr("taps.viewer_id").
package visibility

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/api"
	"octavo/server/internal/apperror"
)

// These errors are identical for every cause, so that a response does not reveal a block.
var (
	ErrProfileUnavailable = apperror.New(api.ErrorCodeProfileUnavailable, "the profile is unavailable")
	ErrLinkUnavailable    = apperror.New(api.ErrorCodeLinkUnavailable, "the link is unavailable")
)

// IsUserActive is the condition that the user is neither deleted nor suspended.
func IsUserActive(userAlias string) string {
	return userAlias + ".deleted_at IS NULL AND " + userAlias + ".suspended_at IS NULL"
}

// IsUserVisible is the condition that the user is active and that no block exists between the
// user and viewer, in either direction.
func IsUserVisible(userAlias string, viewer any) clause.Expr {
	return gorm.Expr("("+IsUserActive(userAlias)+" AND ?)", isUnblocked(userAlias+".id", viewer))
}

// IsUserIDVisible is IsUserVisible for a query that reads no column of the user. It scans the small
// index of inactive users instead of joining each user, which makes a large count ten times faster.
// userIDColumn must be qualified with its table.
func IsUserIDVisible(userIDColumn string, viewer any) clause.Expr {
	return gorm.Expr(fmt.Sprintf("(NOT EXISTS (SELECT FROM users AS inactive WHERE inactive.id = %s AND NOT (%s)) AND ?)",
		userIDColumn, IsUserActive("inactive")), isUnblocked(userIDColumn, viewer))
}

// IsLinkVisible is the condition that the link is public and that viewer may see its owner.
func IsLinkVisible(linkAlias, ownerAlias string, viewer any) clause.Expr {
	return gorm.Expr("("+IsPublicLinkOf(linkAlias, ownerAlias+".id")+" AND ?)", IsUserVisible(ownerAlias, viewer))
}

// Users is the scope form of IsUserVisible.
func Users(userAlias string, viewer any) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB { return query.Where(IsUserVisible(userAlias, viewer)) }
}

// Links is the scope form of IsLinkVisible.
func Links(linkAlias, ownerAlias string, viewer any) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB { return query.Where(IsLinkVisible(linkAlias, ownerAlias, viewer)) }
}

// IsContact is the condition that owner has added contact. OFFSET 0 keeps it one index lookup per
// row; PostgreSQL would otherwise hash all contacts of owner for one page.
func IsContact(owner, contact any) clause.Expr {
	return gorm.Expr("EXISTS (SELECT FROM contacts AS added WHERE added.owner_id = ? AND added.contact_id = ? OFFSET 0)",
		owner, contact)
}

// CanSendProposal is the condition that the recipient's proposalPolicy admits sender. It does not
// include IsUserVisible.
func CanSendProposal(recipientAlias string, sender any) clause.Expr {
	return gorm.Expr(fmt.Sprintf(
		"(%[1]s.id <> ? AND (%[1]s.proposal_policy = 'everyone' OR (%[1]s.proposal_policy = 'contacts' AND ?)))",
		recipientAlias), sender, IsContact(gorm.Expr(recipientAlias+".id"), sender))
}

// IsPublicLinkOf is the link's half of IsLinkVisible, for a query that checks the owner separately.
func IsPublicLinkOf(linkAlias, ownerIDColumn string) string {
	return IsLinkPublic(linkAlias) + " AND " + linkAlias + ".owner_id = " + ownerIDColumn
}

// IsLinkPublic is IsPublicLinkOf for any owner.
func IsLinkPublic(linkAlias string) string {
	return linkAlias + ".is_public"
}

// isUnblocked uses NOT IN, for which PostgreSQL hashes the viewer's blocks once per statement.
func isUnblocked(userIDColumn string, viewer any) clause.Expr {
	return gorm.Expr(userIDColumn+` NOT IN (
		SELECT blocked_id FROM blocks WHERE blocker_id = ? AND blocked_id IS NOT NULL
		UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ?)`, viewer, viewer)
}
