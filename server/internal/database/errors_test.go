package database_test

import (
	"context"
	"fmt"
	"io"
	"net"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"octavo/server/internal/database"
)

func TestIsOutage(t *testing.T) {
	for name, testCase := range map[string]struct {
		err      error
		expected bool
	}{
		"administrator shutdown": {&pgconn.PgError{Code: "57P01"}, true},
		"too many connections":   {&pgconn.PgError{Code: "53300"}, true},
		"network error":          {&net.OpError{Op: "read", Err: net.ErrClosed}, true},
		"closed connection":      {io.ErrUnexpectedEOF, true},
		"deadline":               {context.DeadlineExceeded, true},
		"unique violation":       {&pgconn.PgError{Code: "23505"}, false},
		"missing row":            {gorm.ErrRecordNotFound, false},
	} {
		assert.Equal(t, testCase.expected, database.IsOutage(fmt.Errorf("read user: %w", testCase.err)), name)
	}
}
