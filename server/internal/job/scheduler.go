// Package job runs the server's periodic tasks.
package job

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
)

const taskTimeout = 10 * time.Minute

// Task selects the items that are due and marks or deletes them. A missed run therefore only
// delays the items, and a repeated run finds none.
type Task func(ctx context.Context) error

// Tasks holds the task of every job.
type Tasks struct {
	QueueWeeklySummaries              Task
	ExpireSubscriptions               Task
	ApplyPendingRenames               Task
	PurgeAccounts                     Task
	DeleteExpiredSessions             Task
	DeleteExpiredEvents               Task
	DeleteExpiredContactNotifications Task
}

// Scheduler runs the jobs. Every server has one.
type Scheduler struct {
	db     *gorm.DB
	logger *slog.Logger
	tasks  Tasks
}

// NewScheduler returns a Scheduler that is not yet running.
func NewScheduler(db *gorm.DB, logger *slog.Logger, tasks Tasks) *Scheduler {
	return &Scheduler{db: db, logger: logger, tasks: tasks}
}

// Run blocks until ctx is canceled and the running jobs have returned.
func (s *Scheduler) Run(ctx context.Context) error {
	scheduler, err := s.buildCron(ctx)
	if err != nil {
		return err
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

func (s *Scheduler) buildCron(ctx context.Context) (*cron.Cron, error) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(s.logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))

	// The jobs start in different minutes, because each holds two pool connections.
	for _, job := range []struct {
		name, schedule string
		task           Task
	}{
		// Every UTC offset is a multiple of 15 minutes.
		{"queue_weekly_summaries", "*/15 * * * *", s.tasks.QueueWeeklySummaries},
		{"expire_subscriptions", "5 * * * *", s.tasks.ExpireSubscriptions},
		{"apply_pending_renames", "10 * * * *", s.tasks.ApplyPendingRenames},
		{"purge_accounts", "20 * * * *", s.tasks.PurgeAccounts},
		{"delete_expired_sessions", "35 * * * *", s.tasks.DeleteExpiredSessions},
		{"delete_expired_contact_notifications", "40 * * * *", s.tasks.DeleteExpiredContactNotifications},
		{"delete_expired_events", "50 * * * *", s.tasks.DeleteExpiredEvents},
	} {
		_, err := scheduler.AddFunc(job.schedule, func() {
			if err := s.runExclusively(ctx, job.name, job.task); err != nil && ctx.Err() == nil {
				s.logger.ErrorContext(ctx, "job failed", "job", job.name, "error", err)
			}
		})
		if err != nil {
			return nil, fmt.Errorf("schedule job %s: %w", job.name, err)
		}
	}
	return scheduler, nil
}

// runExclusively skips task while another server runs the job with the same name. The transaction
// only holds the advisory lock; task commits its batches on other connections.
func (s *Scheduler) runExclusively(ctx context.Context, name string, task Task) error {
	ctx, cancel := context.WithTimeout(ctx, taskTimeout)
	defer cancel()
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var isLockAcquired bool
		err := tx.Raw("SELECT pg_try_advisory_xact_lock(hashtext('jobs'), hashtext(?))", name).Find(&isLockAcquired).Error
		if err != nil || !isLockAcquired {
			return err
		}
		return task(ctx)
	})
}
