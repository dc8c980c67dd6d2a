package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/database"
	"octavo/server/internal/model"
	"octavo/server/internal/shortid"
)

// CreateReport stores an open report. An unknown ID is stored without a target, so that the
// reporter's export does not reveal whether the ID exists.
func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, input api.ReportCreate) error {
	shortID, err := shortid.Parse(input.TargetShortID)
	if err != nil {
		return err
	}
	if input.Note != nil && *input.Note == "" {
		input.Note = nil
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		reported, err := lockTarget(tx, reporterID, shortID)
		if err != nil {
			return err
		}
		isRepeated, err := database.IsRepeatedCreate(tx, "reports", "reporter_id", reporterID, input.ID)
		if err != nil || isRepeated {
			return err
		}
		return database.InsertWithID(tx, &model.Report{
			ID:         database.ResolveID(input.ID),
			ReporterID: &reporterID,
			TargetID:   reported.ID,
			Reason:     input.Reason,
			Note:       input.Note,
			Status:     model.ReportStatusOpen,
			CreatedAt:  s.clock.Now(),
		})
	})
}

// ListOwnReports returns the reports of reporterID, oldest first, without their target and status.
func (s *Service) ListOwnReports(ctx context.Context, reporterID uuid.UUID) ([]api.ExportedReport, error) {
	reports := []api.ExportedReport{}
	err := s.db.WithContext(ctx).Table("reports").Select("reason, note, created_at").
		Where("reporter_id = ?", reporterID).Order("created_at, id").Find(&reports).Error
	if err != nil {
		return nil, fmt.Errorf("list reports of user %s: %w", reporterID, err)
	}
	return reports, nil
}
