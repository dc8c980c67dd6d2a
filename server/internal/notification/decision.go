package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"octavo/server/api"
	"octavo/server/internal/database"
	"octavo/server/internal/model"
	"octavo/server/internal/visibility"
)

const (
	// undoWindow is how long a decision waits in the outbox before the applicant is told.
	undoWindow = 15 * time.Second
	// decisionBatchSize keeps a statement below PostgreSQL's limit of 65,535 parameters.
	decisionBatchSize = 1000
	// announcementBatchSize bounds the duration of one delivery transaction.
	announcementBatchSize = 100
)

// Decision is a poster's change to the status of one application.
type Decision struct {
	OpportunityID  uuid.UUID
	ApplicationID  uuid.UUID
	ApplicantID    uuid.UUID
	PreviousStatus api.ApplicationStatus
	Status         api.ApplicationStatus
}

// ScheduleDecisions announces each decision after undoWindow, in place of the application's
// waiting one. A decision that restores the last announced status announces nothing. The caller
// must hold the row lock of each application.
func ScheduleDecisions(tx *gorm.DB, posterID uuid.UUID, decisions []Decision, now time.Time) error {
	for batch := range slices.Chunk(decisions, decisionBatchSize) {
		if err := scheduleDecisionBatch(tx, posterID, batch, now); err != nil {
			return err
		}
	}
	return nil
}

// CancelDecision discards the application's waiting announcement, if any.
func CancelDecision(tx *gorm.DB, applicationID uuid.UUID) error {
	_, err := deleteWaitingDecisions(tx, []uuid.UUID{applicationID})
	return err
}

func scheduleDecisionBatch(tx *gorm.DB, posterID uuid.UUID, decisions []Decision, now time.Time) error {
	applicationIDs := make([]uuid.UUID, len(decisions))
	for index, decision := range decisions {
		applicationIDs[index] = decision.ApplicationID
	}
	announcedStatuses, err := deleteWaitingDecisions(tx, applicationIDs)
	if err != nil {
		return err
	}

	var messages []model.OutboxMessage
	for _, decision := range decisions {
		announcedStatus, wasWaiting := announcedStatuses[decision.ApplicationID]
		if !wasWaiting {
			announcedStatus = decision.PreviousStatus
		}
		if decision.Status == announcedStatus {
			continue
		}
		event := api.Event{
			Type:          api.EventTypeApplicationUpdated,
			OpportunityID: &decision.OpportunityID,
			ApplicationID: &decision.ApplicationID,
		}
		messages = append(messages, model.OutboxMessage{
			Channel:     channelEvent,
			Kind:        string(event.Type),
			RecipientID: decision.ApplicantID,
			ActorID:     &posterID,
			RecordID:    &decision.ApplicationID,
			Payload:     model.OutboxPayload{Event: event, AnnouncedStatus: announcedStatus},
			DueAt:       now.Add(undoWindow),
		})
	}
	return insertMessages(tx, messages...)
}

// deleteWaitingDecisions returns the last announced status of each application that had a waiting
// decision.
func deleteWaitingDecisions(tx *gorm.DB, applicationIDs []uuid.UUID) (map[uuid.UUID]api.ApplicationStatus, error) {
	var messages []model.OutboxMessage
	err := tx.Raw("DELETE FROM outbox_messages WHERE record_id = ANY(?) RETURNING record_id, payload",
		database.NewArray(applicationIDs)).Find(&messages).Error
	if err != nil {
		return nil, fmt.Errorf("delete waiting decisions of %d applications: %w", len(applicationIDs), err)
	}
	announcedStatuses := make(map[uuid.UUID]api.ApplicationStatus, len(messages))
	for _, message := range messages {
		announcedStatuses[*message.RecordID] = message.Payload.AnnouncedStatus
	}
	return announcedStatuses, nil
}

// announceDueDecisions turns one batch of due decisions into events and pushes, and reports whether
// it found any. One transaction deletes and publishes, so each decision is announced exactly once.
func (d *Dispatcher) announceDueDecisions(ctx context.Context) (bool, error) {
	now := d.clock.Now()
	var messages []struct {
		model.OutboxMessage
		IsActorVisible bool
	}
	err := d.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Raw(`WITH message AS (DELETE FROM outbox_messages WHERE id = ANY (ARRAY(?)) RETURNING *)
			SELECT message.actor_id, message.recipient_id, message.payload, ? AS is_actor_visible
			FROM message JOIN users AS actor ON actor.id = message.actor_id
			ORDER BY message.due_at, message.id`,
			lockDueMessages(tx, channelEvent, now, announcementBatchSize),
			visibility.IsUserVisible("actor", gorm.Expr("message.recipient_id"))).Find(&messages).Error
		if err != nil {
			return fmt.Errorf("claim due decisions: %w", err)
		}
		for _, message := range messages {
			if !message.IsActorVisible {
				continue
			}
			if err := NotifyUser(tx, *message.ActorID, message.RecipientID, message.Payload.Event, now); err != nil {
				return err
			}
		}
		return nil
	})
	return len(messages) > 0, err
}
