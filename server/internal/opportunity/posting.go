package opportunity

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/database"
	"octavo/server/internal/model"
	"octavo/server/internal/plan"
	"octavo/server/internal/text"
)

// CreateOpportunity posts an open opportunity.
func (s *Service) CreateOpportunity(ctx context.Context, posterID uuid.UUID, input api.OpportunityCreate) (api.Opportunity, error) {
	opportunity := model.Opportunity{
		ID:          database.ResolveID(input.ID),
		PosterID:    posterID,
		Kind:        input.Kind,
		Title:       text.CollapseWhitespace(input.Title),
		Description: input.Description,
		SearchText:  buildSearchText(input.Title, input.Description),
		Category:    input.Category,
		Status:      api.OpportunityStatusOpen,
		CreatedAt:   s.clock.Now(),
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := plan.LockOwner(tx, posterID); err != nil {
			return err
		}
		isRepeated, err := database.IsRepeatedCreate(tx, "opportunities", "poster_id", posterID, input.ID)
		if err != nil || isRepeated {
			return err
		}
		return database.InsertWithID(tx, &opportunity)
	})
	if err != nil {
		return api.Opportunity{}, err
	}
	return s.GetOpportunity(ctx, posterID, opportunity.ID)
}

// UpdateOpportunity edits, closes or reopens an opportunity of posterID.
func (s *Service) UpdateOpportunity(ctx context.Context, posterID, opportunityID uuid.UUID, update api.OpportunityUpdate) (api.Opportunity, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		opportunity, err := lockOwnOpportunity(tx, posterID, opportunityID)
		if err != nil {
			return err
		}
		applyUpdate(&opportunity, update)
		err = tx.Select("kind", "title", "description", "search_text", "category", "status").Updates(&opportunity).Error
		if err != nil {
			return fmt.Errorf("update opportunity %s: %w", opportunityID, err)
		}
		return nil
	})
	if err != nil {
		return api.Opportunity{}, err
	}
	return s.GetOpportunity(ctx, posterID, opportunityID)
}

func applyUpdate(opportunity *model.Opportunity, update api.OpportunityUpdate) {
	if update.Kind != nil {
		opportunity.Kind = *update.Kind
	}
	if update.Title != nil {
		opportunity.Title = text.CollapseWhitespace(*update.Title)
	}
	if update.Description != nil {
		opportunity.Description = *update.Description
	}
	if update.Category != nil {
		opportunity.Category = *update.Category
	}
	if update.Status != nil {
		opportunity.Status = *update.Status
	}
	opportunity.SearchText = buildSearchText(opportunity.Title, opportunity.Description)
}

// buildSearchText joins with a line break, which no folded query contains, so that a match cannot
// span both fields.
func buildSearchText(title, description string) string {
	return text.Fold(title) + "\n" + text.Fold(description)
}

func lockOwnOpportunity(tx *gorm.DB, posterID, opportunityID uuid.UUID) (model.Opportunity, error) {
	if _, err := plan.LockOwner(tx, posterID); err != nil {
		return model.Opportunity{}, err
	}
	return findOwnOpportunity(tx, posterID, opportunityID)
}

func findOwnOpportunity(db *gorm.DB, posterID, opportunityID uuid.UUID) (model.Opportunity, error) {
	var opportunity model.Opportunity
	err := db.Where("id = ? AND poster_id = ?", opportunityID, posterID).Take(&opportunity).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return opportunity, errOpportunityUnavailable
	}
	if err != nil {
		return opportunity, fmt.Errorf("read opportunity %s: %w", opportunityID, err)
	}
	return opportunity, nil
}
