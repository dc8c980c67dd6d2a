package notification

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"octavo/server/internal/clock"
	"octavo/server/internal/model"
)

const (
	pollInterval = time.Second
	// deliveryTimeout is shorter than the first retry delay, so that two attempts do not overlap.
	deliveryTimeout = 45 * time.Second
	// The retry delay starts at one minute and doubles, so the attempts span about three days.
	maxAttemptCount = 13
)

// channels is in delivery order, because announcing an event queues its push.
var channels = []string{channelEvent, channelPush, channelMail}

// Dispatcher delivers the outbox. Any number of servers can run one on the same database.
type Dispatcher struct {
	db     *gorm.DB
	clock  clock.Clock
	pusher Pusher
	mailer Mailer
	logger *slog.Logger
}

// NewDispatcher returns a Dispatcher that sends through pusher and mailer.
func NewDispatcher(db *gorm.DB, timeSource clock.Clock, pusher Pusher, mailer Mailer, logger *slog.Logger) *Dispatcher {
	return &Dispatcher{db: db, clock: timeSource, pusher: pusher, mailer: mailer, logger: logger}
}

// Run delivers due messages until ctx ends. Each channel has its own goroutine, so that a slow
// mail server delays neither events nor pushes.
func (d *Dispatcher) Run(ctx context.Context) {
	var pollers sync.WaitGroup
	for _, channel := range channels {
		pollers.Go(func() { d.pollChannel(ctx, channel) })
	}
	pollers.Wait()
}

// DeliverDue makes one attempt at every due message. A failed send is logged and retried later;
// only a database failure is returned.
func (d *Dispatcher) DeliverDue(ctx context.Context) error {
	var err error
	for _, channel := range channels {
		err = errors.Join(err, d.drainChannel(ctx, channel))
	}
	return err
}

func (d *Dispatcher) pollChannel(ctx context.Context, channel string) {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		if err := d.drainChannel(ctx, channel); err != nil && ctx.Err() == nil {
			d.logger.ErrorContext(ctx, "outbox poll failed", "channel", channel, "error", err)
		}
		select {
		case <-ticker.C:
		case <-ctx.Done():
			return
		}
	}
}

func (d *Dispatcher) drainChannel(ctx context.Context, channel string) error {
	for {
		if wasFound, err := d.deliverNext(ctx, channel); err != nil || !wasFound {
			return err
		}
	}
}

// deliverNext reports whether channel had a due message.
func (d *Dispatcher) deliverNext(ctx context.Context, channel string) (bool, error) {
	ctx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	if channel == channelEvent {
		return d.announceDueDecisions(ctx)
	}

	// The claim schedules the retry before the send, so a crash loses nothing and no connection
	// is held while a transport blocks.
	db, now := d.db.WithContext(ctx), d.clock.Now()
	var message model.OutboxMessage
	claim := db.Raw(`UPDATE outbox_messages
		SET attempt_count = attempt_count + 1, due_at = ?::timestamptz + interval '1 minute' * 2 ^ attempt_count
		WHERE id = (?) RETURNING id, channel, kind, recipient_id, actor_id, payload, attempt_count`,
		now, lockDueMessages(db, channel, now, 1)).Find(&message)
	if claim.Error != nil {
		return false, fmt.Errorf("claim %s message: %w", channel, claim.Error)
	}
	if claim.RowsAffected == 0 {
		return false, nil
	}

	if err := d.sendMessage(ctx, message); err != nil {
		willRetry := message.AttemptCount < maxAttemptCount
		d.logger.ErrorContext(ctx, "outbox delivery failed", "channel", channel, "kind", message.Kind,
			"attemptCount", message.AttemptCount, "willRetry", willRetry, "error", err)
		if willRetry {
			return true, nil
		}
	}
	if err := db.Where("id = ?", message.ID).Delete(&model.OutboxMessage{}).Error; err != nil {
		return true, fmt.Errorf("delete %s message %s: %w", channel, message.ID, err)
	}
	return true, nil
}

// lockDueMessages selects the IDs of the oldest due messages that no other server has locked.
func lockDueMessages(db *gorm.DB, channel string, now time.Time, limit int) *gorm.DB {
	return db.Table("outbox_messages").Select("id").
		Where("channel = ? AND due_at <= ?", channel, now).Order("due_at, id").Limit(limit).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked})
}
