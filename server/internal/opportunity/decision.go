package opportunity

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/model"
	"octavo/server/internal/notification"
	"octavo/server/internal/realtime"
	"octavo/server/internal/visibility"
)

type lockedApplication struct {
	model.Application
	// VisiblePosterID is nil when the poster is purged, or either user is hidden from the other.
	VisiblePosterID *uuid.UUID
}

// UpdateApplication withdraws an application of callerID, or reviews one sent to callerID. The row
// lock orders the two, and withdrawn is final, so a withdrawal wins in either order.
func (s *Service) UpdateApplication(ctx context.Context, callerID, applicationID uuid.UUID, update api.ApplicationUpdate) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		application, err := lockApplication(tx, applicationID)
		switch {
		case err != nil:
			return err
		case application.ApplicantID == callerID:
			return withdrawApplication(tx, application, update)
		case application.VisiblePosterID != nil && *application.VisiblePosterID == callerID:
			return reviewApplication(tx, application, update, s.clock.Now())
		default:
			return errApplicationNotFound
		}
	})
}

// DeclineRemainingApplications declines the submitted applications up to input.CountCursor, so it
// spares those that arrived after the poster saw the count.
func (s *Service) DeclineRemainingApplications(ctx context.Context, posterID, opportunityID uuid.UUID, input api.ApplicationBatchDecline) (api.ApplicationBatchDeclineResult, error) {
	maxSequenceNumber, err := strconv.ParseInt(input.CountCursor, 10, 64)
	if err != nil {
		return api.ApplicationBatchDeclineResult{}, apperror.NewInvalidField("countCursor", "format")
	}
	var decisions []notification.Decision
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := lockOwnOpportunity(tx, posterID, opportunityID); err != nil {
			return err
		}
		countedIDs := queryReviewableApplications(tx, posterID, opportunityID).Select("applications.id").
			Where("applications.sequence_number <= ?", maxSequenceNumber)
		// The status condition is outside the subquery, so PostgreSQL evaluates it again after it
		// waits for a concurrent withdrawal or shortlisting.
		err := tx.Raw(`UPDATE applications SET status = 'declined' WHERE status = 'submitted' AND id IN (?)
			RETURNING id AS application_id, opportunity_id, applicant_id, 'submitted' AS previous_status, status`,
			countedIDs).Find(&decisions).Error
		if err != nil {
			return fmt.Errorf("decline applications to opportunity %s: %w", opportunityID, err)
		}
		return notification.ScheduleDecisions(tx, posterID, decisions, s.clock.Now())
	})
	return api.ApplicationBatchDeclineResult{DeclinedCount: len(decisions)}, err
}

func lockApplication(tx *gorm.DB, applicationID uuid.UUID) (lockedApplication, error) {
	visiblePosterID := tx.Table("opportunities").Select("poster.id").
		Joins("JOIN users AS poster ON poster.id = opportunities.poster_id").
		Joins("JOIN users AS applicant ON applicant.id = applications.applicant_id").
		Where("opportunities.id = applications.opportunity_id").Where(visibility.IsUserActive("poster")).
		Scopes(visibility.Users("applicant", gorm.Expr("poster.id")))

	var application lockedApplication
	err := tx.Table("applications").
		Select("id, opportunity_id, applicant_id, status, review_note, viewed_at, (?) AS visible_poster_id", visiblePosterID).
		Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("applications.id = ?", applicationID).
		Take(&application).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return application, errApplicationNotFound
	}
	if err != nil {
		return application, fmt.Errorf("lock application %s: %w", applicationID, err)
	}
	return application, nil
}

func withdrawApplication(tx *gorm.DB, application lockedApplication, update api.ApplicationUpdate) error {
	if !isWithdrawal(update) || update.ReviewNote != nil || update.Viewed != nil {
		return apperror.New(api.ErrorCodeForbidden, "the applicant can only set status to withdrawn")
	}
	if application.Status == api.ApplicationStatusWithdrawn {
		return nil
	}
	if err := tx.Model(&application.Application).Update("status", api.ApplicationStatusWithdrawn).Error; err != nil {
		return fmt.Errorf("withdraw application %s: %w", application.ID, err)
	}
	if err := notification.CancelDecision(tx, application.ID); err != nil || application.VisiblePosterID == nil {
		return err
	}
	return realtime.Publish(tx, *application.VisiblePosterID, api.Event{
		Type:          api.EventTypeApplicationUpdated,
		OpportunityID: application.OpportunityID,
		ApplicationID: &application.ID,
	})
}

func reviewApplication(tx *gorm.DB, application lockedApplication, update api.ApplicationUpdate, now time.Time) error {
	if application.Status == api.ApplicationStatusWithdrawn {
		return errApplicationWithdrawn
	}
	if isWithdrawal(update) {
		return apperror.New(api.ErrorCodeForbidden, "only the applicant can set status to withdrawn")
	}
	reviewed := application.Application
	if update.Status != nil {
		reviewed.Status = *update.Status
	}
	if update.ReviewNote != nil {
		reviewed.ReviewNote = *update.ReviewNote
	}
	if update.Viewed != nil && *update.Viewed && reviewed.ViewedAt == nil {
		reviewed.ViewedAt = &now
	}
	if err := tx.Select("status", "review_note", "viewed_at").Updates(&reviewed).Error; err != nil {
		return fmt.Errorf("review application %s: %w", application.ID, err)
	}
	if reviewed.Status == application.Status {
		return nil
	}
	return notification.ScheduleDecisions(tx, *application.VisiblePosterID, []notification.Decision{{
		OpportunityID:  *application.OpportunityID,
		ApplicationID:  application.ID,
		ApplicantID:    application.ApplicantID,
		PreviousStatus: application.Status,
		Status:         reviewed.Status,
	}}, now)
}

func isWithdrawal(update api.ApplicationUpdate) bool {
	return update.Status != nil && *update.Status == api.ApplicationStatusWithdrawn
}
