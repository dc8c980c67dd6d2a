package job_test

import (
	"bytes"
	"context"
	"errors"
	"log/slog"
	"strings"
	"testing"
	"time"

	"github.com/robfig/cron/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/job"
	"octavo/server/internal/testserver"
)

func buildTasks(buildTask func(name string) job.Task) job.Tasks {
	return job.Tasks{
		QueueWeeklySummaries:              buildTask("summaries"),
		ExpireSubscriptions:               buildTask("subscriptions"),
		PurgeAccounts:                     buildTask("accounts"),
		DeleteExpiredSessions:             buildTask("sessions"),
		DeleteExpiredEvents:               buildTask("events"),
		DeleteExpiredContactNotifications: buildTask("contact notifications"),
	}
}

// runOneHour runs each job as often as it is scheduled in an hour, and returns the log output.
func runOneHour(t *testing.T, tasks job.Tasks) string {
	t.Helper()
	var logs bytes.Buffer
	scheduler := job.NewScheduler(testserver.New(t).DB, slog.New(slog.NewTextHandler(&logs, nil)), tasks)
	schedules, err := job.BuildCron(scheduler, t.Context())
	require.NoError(t, err)
	for _, entry := range schedules.Entries() {
		runEntryUntil(entry, testserver.StartTime.Add(time.Hour))
	}
	return logs.String()
}

func runEntryUntil(entry cron.Entry, endTime time.Time) {
	for runTime := entry.Schedule.Next(testserver.StartTime); !runTime.After(endTime); runTime = entry.Schedule.Next(runTime) {
		entry.WrappedJob.Run()
	}
}

func TestSummariesRunEvery15MinutesAndOtherJobsHourly(t *testing.T) {
	runCounts := map[string]int{}

	runOneHour(t, buildTasks(func(name string) job.Task {
		return func(context.Context) error {
			runCounts[name]++
			return nil
		}
	}))

	assert.Equal(t, map[string]int{
		"summaries": 4, "subscriptions": 1, "accounts": 1, "sessions": 1, "events": 1, "contact notifications": 1,
	}, runCounts)
}

func TestFailingJobIsLoggedAndRunsAgain(t *testing.T) {
	for name, task := range map[string]job.Task{
		"error": func(context.Context) error { return errors.New("task failure") },
		"panic": func(context.Context) error { panic("task failure") },
	} {
		t.Run(name, func(t *testing.T) {
			logs := runOneHour(t, buildTasks(func(string) job.Task { return task }))

			assert.Equal(t, 9, strings.Count(logs, "task failure"))
		})
	}
}

func TestJobIsSkippedOnlyWhileAnotherServerRunsIt(t *testing.T) {
	server := testserver.New(t)
	first, second := job.NewScheduler(server.App.DB, nil, job.Tasks{}), job.NewScheduler(server.DB, nil, job.Tasks{})
	var startedRuns []string
	runOnSecond := func(jobName, runName string) {
		require.NoError(t, job.RunExclusively(second, t.Context(), jobName, func(context.Context) error {
			startedRuns = append(startedRuns, runName)
			return nil
		}))
	}

	require.NoError(t, job.RunExclusively(first, t.Context(), "purge", func(context.Context) error {
		runOnSecond("purge", "same job, concurrently")
		runOnSecond("expire", "other job, concurrently")
		return nil
	}))
	runOnSecond("purge", "same job, afterwards")

	assert.Equal(t, []string{"other job, concurrently", "same job, afterwards"}, startedRuns)
}

func TestRunReturnsWhenItsContextIsCanceled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	assert.NoError(t, job.NewScheduler(testserver.New(t).DB, slog.New(slog.DiscardHandler), job.Tasks{}).Run(ctx))
}
