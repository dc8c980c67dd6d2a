package clock_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"octavo/server/internal/clock"
)

func FuzzLoadLocationAcceptsNoRelativePath(f *testing.F) {
	for _, name := range []string{"Asia/Calcutta", "America/Argentina/Buenos_Aires", "Etc/GMT+5", "Europe/../UTC", "Local"} {
		f.Add(name)
	}
	f.Fuzz(func(t *testing.T, name string) {
		if location, err := clock.LoadLocation(name); err == nil {
			assert.Equal(t, name, location.String())
			assert.NotRegexp(t, `^Local$|^/|//|\.`, name)
		}
	})
}
