package job

// The tests are in package job_test, because testserver imports this package.
var (
	BuildCron      = (*Scheduler).buildCron
	RunExclusively = (*Scheduler).runExclusively
)
