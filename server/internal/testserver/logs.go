package testserver

import (
	"log/slog"
	"strings"
	"sync"
	"testing"
)

// LogBuffer collects the server's log records as JSON lines.
type LogBuffer struct {
	mutex   sync.Mutex
	content strings.Builder
}

func (b *LogBuffer) Write(record []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(record)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.String()
}

// newLogger also writes errors to the test's output, so that a failed test shows the cause of a 500.
func newLogger(t testing.TB, buffer *LogBuffer) *slog.Logger {
	return slog.New(slog.NewMultiHandler(
		slog.NewJSONHandler(buffer, nil),
		slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}),
	))
}
