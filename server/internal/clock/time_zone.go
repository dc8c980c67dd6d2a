package clock

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // Phones send names, such as Asia/Calcutta, that a host's database may lack.
)

// timeZoneNamePattern excludes the non-IANA names that time.LoadLocation accepts, such as "",
// "localtime" and "./UTC". It also bounds the key set of locations.
var timeZoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// locations caches parsed zones by name, because time.LoadLocation reads a file on each call.
var locations sync.Map

// LoadLocation returns the time zone with the IANA name.
func LoadLocation(name string) (*time.Location, error) {
	if cached, isCached := locations.Load(name); isCached {
		return cached.(*time.Location), nil
	}
	if name == "Local" || !timeZoneNamePattern.MatchString(name) {
		return nil, fmt.Errorf("time zone %q is not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locations.Store(name, location)
	return location, nil
}

// GetLocalDate returns the calendar date of instant in location, as midnight UTC. That is the form
// in which a PostgreSQL date is written and read.
func GetLocalDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
