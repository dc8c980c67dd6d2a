package opportunity

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/contact"
	"octavo/server/internal/database"
	"octavo/server/internal/model"
	"octavo/server/internal/notification"
	"octavo/server/internal/text"
	"octavo/server/internal/visibility"
)

// ownApplicationRow is api.OwnApplication with GORM tags. The types convert to each other.
type ownApplicationRow struct {
	CreatedAt   time.Time
	ID          uuid.UUID
	Message     string
	Opportunity *api.OpportunitySummary `gorm:"serializer:json"`
	Status      api.ApplicationStatus
}

var newestOwnApplicationsFirst = database.Keyset[ownApplicationRow]{
	Columns:    []string{"applications.created_at", "applications.id"},
	Descending: true,
	GetValues:  func(row ownApplicationRow) []any { return []any{row.CreatedAt, row.ID} },
}

// CreateApplication applies to an open opportunity of another user, and notifies its poster.
func (s *Service) CreateApplication(ctx context.Context, applicantID, opportunityID uuid.UUID, input api.ApplicationCreate) (api.OwnApplication, error) {
	application := model.Application{
		ID:            database.ResolveID(input.ID),
		OpportunityID: &opportunityID,
		ApplicantID:   applicantID,
		Status:        api.ApplicationStatusSubmitted,
		CreatedAt:     s.clock.Now(),
	}
	if input.Message != nil {
		application.Message, application.SearchText = *input.Message, text.Fold(*input.Message)
	}

	var row ownApplicationRow
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := submitApplication(tx, application, input); err != nil {
			return err
		}
		return selectOwnApplications(tx, applicantID).Where("applications.id = ?", application.ID).Take(&row).Error
	})
	return api.OwnApplication(row), err
}

// ListOwnApplications returns the applications of applicantID, newest first.
func (s *Service) ListOwnApplications(ctx context.Context, applicantID uuid.UUID, params api.ListOwnApplicationsParams) (api.OwnApplicationPage, error) {
	query := selectOwnApplications(s.db.WithContext(ctx), applicantID)
	rows, nextCursor, err := newestOwnApplicationsFirst.FindPage(query, params.Cursor, params.Limit)
	items := make([]api.OwnApplication, len(rows))
	for index, row := range rows {
		items[index] = api.OwnApplication(row)
	}
	return api.OwnApplicationPage{Items: items, NextCursor: nextCursor}, err
}

func submitApplication(tx *gorm.DB, application model.Application, input api.ApplicationCreate) error {
	applicantID, opportunityID, now := application.ApplicantID, *application.OpportunityID, application.CreatedAt

	// PosterID stays uuid.Nil for an unknown opportunity, which checkCanApply reports.
	var opportunity model.Opportunity
	if err := tx.Select("poster_id").Where("id = ?", opportunityID).Find(&opportunity).Error; err != nil {
		return fmt.Errorf("read poster of opportunity %s: %w", opportunityID, err)
	}
	if err := visibility.LockUsers(tx, applicantID, opportunity.PosterID); err != nil {
		return err
	}
	isRepeated, err := database.IsRepeatedCreate(tx, "applications", "applicant_id", applicantID, input.ID)
	if err != nil || isRepeated {
		return err
	}
	if err := checkCanApply(tx, applicantID, opportunityID, opportunity.PosterID); err != nil {
		return err
	}

	if err := database.InsertWithID(tx, &application); err != nil {
		return err
	}
	if input.AddPosterAsContact != nil && *input.AddPosterAsContact {
		if err := contact.Add(tx, applicantID, opportunity.PosterID, api.ContactSourceID, now); err != nil {
			return err
		}
	}
	event := api.Event{Type: api.EventTypeApplicationNew, OpportunityID: &opportunityID, ApplicationID: &application.ID}
	return notification.NotifyUser(tx, applicantID, opportunity.PosterID, event, now)
}

func checkCanApply(tx *gorm.DB, applicantID, opportunityID, posterID uuid.UUID) error {
	opportunity, err := findVisibleOpportunity(tx, applicantID, opportunityID)
	switch {
	case err != nil:
		return err
	case posterID == applicantID:
		return apperror.New(api.ErrorCodeOwnOpportunity, "the caller is the poster of opportunity %s", opportunityID)
	case opportunity.OwnApplication != nil:
		return apperror.New(api.ErrorCodeAlreadyApplied, "the caller has already applied to opportunity %s", opportunityID)
	case opportunity.Status != api.OpportunityStatusOpen:
		return apperror.New(api.ErrorCodeOpportunityClosed, "opportunity %s has status closed", opportunityID)
	default:
		return nil
	}
}

// selectOwnApplications leaves opportunity null when its poster is hidden or purged.
func selectOwnApplications(db *gorm.DB, applicantID uuid.UUID) *gorm.DB {
	opportunity := db.Table("opportunities").
		Select(`json_build_object('id', opportunities.id, 'poster', ?, 'kind', opportunities.kind,
			'title', opportunities.title, 'category', opportunities.category, 'status', opportunities.status)`,
			visibility.SelectUserSummary("poster")).
		Joins("JOIN users AS poster ON poster.id = opportunities.poster_id").
		Where("opportunities.id = applications.opportunity_id").
		Scopes(visibility.Users("poster", applicantID))
	return db.Table("applications").
		Select("applications.id, applications.message, applications.status, applications.created_at, (?) AS opportunity",
			opportunity).
		Where("applications.applicant_id = ?", applicantID)
}
