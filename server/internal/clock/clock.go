// Package clock is the server's only source of the current time, so that tests can control it.
package clock

import "time"

// Clock reports the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the time in UTC at PostgreSQL's microsecond precision, so that a timestamp is
// identical before and after it is stored.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
