package opportunity

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/database"
	"octavo/server/internal/text"
	"octavo/server/internal/visibility"
)

const recentApplicantCount = 3

// opportunityRow is api.Opportunity with GORM tags. The types convert to each other.
type opportunityRow struct {
	ApplicantSummary *api.ApplicantSummary `gorm:"serializer:json"`
	Category         api.Category
	CreatedAt        time.Time
	Description      string
	ID               uuid.UUID
	Kind             api.OpportunityKind
	OwnApplication   *api.ApplicationReference `gorm:"serializer:json"`
	Poster           api.UserSummary           `gorm:"serializer:json"`
	Status           api.OpportunityStatus
	Title            string
}

var newestOpportunitiesFirst = database.Keyset[opportunityRow]{
	Columns:    []string{"opportunities.created_at", "opportunities.id"},
	Descending: true,
	GetValues:  func(row opportunityRow) []any { return []any{row.CreatedAt, row.ID} },
}

var openOpportunitiesFirst = database.Keyset[opportunityRow]{
	Columns:    []string{"opportunities.status = 'open'", "opportunities.created_at", "opportunities.id"},
	Descending: true,
	GetValues: func(row opportunityRow) []any {
		return []any{row.Status == api.OpportunityStatusOpen, row.CreatedAt, row.ID}
	},
}

// GetOpportunity returns an open or closed opportunity whose poster viewerID may see.
func (s *Service) GetOpportunity(ctx context.Context, viewerID, opportunityID uuid.UUID) (api.Opportunity, error) {
	return findVisibleOpportunity(s.db.WithContext(ctx), viewerID, opportunityID)
}

// ListOpportunities returns other users' open opportunities, newest first.
func (s *Service) ListOpportunities(ctx context.Context, viewerID uuid.UUID, params api.ListOpportunitiesParams) (api.OpportunityPage, error) {
	// The literal status lets a generic plan use the partial index.
	query := selectOpportunities(s.db.WithContext(ctx), viewerID).
		Where("opportunities.status = 'open' AND opportunities.poster_id <> ?", viewerID)
	if params.Q != nil {
		query = query.Where("strpos(opportunities.search_text, ?) > 0", text.Fold(*params.Q))
	}
	if params.Kind != nil {
		query = query.Where("opportunities.kind = ?", *params.Kind)
	}
	if params.Category != nil {
		query = query.Where("opportunities.category = ?", *params.Category)
	}
	rows, nextCursor, err := newestOpportunitiesFirst.FindPage(query, params.Cursor, params.Limit)
	return buildOpportunityPage(rows, nextCursor), err
}

// ListOwnOpportunities returns the opportunities of posterID, open ones first.
func (s *Service) ListOwnOpportunities(ctx context.Context, posterID uuid.UUID, params api.ListOwnOpportunitiesParams) (api.OpportunityPage, error) {
	query := selectOpportunities(s.db.WithContext(ctx), posterID).Where("opportunities.poster_id = ?", posterID)
	rows, nextCursor, err := openOpportunitiesFirst.FindPage(query, params.Cursor, params.Limit)
	return buildOpportunityPage(rows, nextCursor), err
}

func findVisibleOpportunity(db *gorm.DB, viewerID, opportunityID uuid.UUID) (api.Opportunity, error) {
	var row opportunityRow
	err := selectOpportunities(db, viewerID).Where("opportunities.id = ?", opportunityID).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Opportunity{}, errOpportunityUnavailable
	}
	if err != nil {
		return api.Opportunity{}, fmt.Errorf("read opportunity %s: %w", opportunityID, err)
	}
	return api.Opportunity(row), nil
}

func selectOpportunities(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	ownApplication := db.Table("applications").Select("json_build_object('id', id, 'status', status)").
		Where("opportunity_id = opportunities.id AND applicant_id = ?", viewerID)
	return db.Table("opportunities").
		Select(`opportunities.id, opportunities.kind, opportunities.title, opportunities.description,
			opportunities.category, opportunities.status, opportunities.created_at,
			? AS poster, (?) AS own_application, CASE WHEN poster.id = ? THEN (?) END AS applicant_summary`,
			visibility.SelectUserSummary("poster"), ownApplication, viewerID, selectApplicantSummary(db, viewerID)).
		Joins("JOIN users AS poster ON poster.id = opportunities.poster_id").
		Scopes(visibility.Users("poster", viewerID))
}

// selectApplicantSummary returns the api.ApplicantSummary of the outer query's opportunity. The
// counts and countCursor come from one snapshot.
func selectApplicantSummary(db *gorm.DB, posterID uuid.UUID) *gorm.DB {
	opportunityID := gorm.Expr("opportunities.id")
	recentApplicants := queryReviewableApplications(db, posterID, opportunityID).Joins(applicantJoin).
		Select("?", visibility.SelectUserSummary("applicant")).
		Order("applications.sequence_number DESC").Limit(recentApplicantCount)
	return queryReviewableApplications(db, posterID, opportunityID).Select(`json_build_object(
		'submittedCount', count(*) FILTER (WHERE applications.status = 'submitted'),
		'shortlistedCount', count(*) FILTER (WHERE applications.status = 'shortlisted'),
		'declinedCount', count(*) FILTER (WHERE applications.status = 'declined'),
		'countCursor', COALESCE(max(applications.sequence_number), 0)::text,
		'recentApplicants', ARRAY(?))`, recentApplicants)
}

func buildOpportunityPage(rows []opportunityRow, nextCursor *string) api.OpportunityPage {
	items := make([]api.Opportunity, len(rows))
	for index, row := range rows {
		items[index] = api.Opportunity(row)
	}
	return api.OpportunityPage{Items: items, NextCursor: nextCursor}
}
