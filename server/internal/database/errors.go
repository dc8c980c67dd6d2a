package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

// outageClasses holds the SQLSTATE classes for connection exceptions, insufficient resources and
// operator intervention.
var outageClasses = []string{"08", "53", "57"}

var outageErrors = []error{
	pgconn.ErrConnClosed, driver.ErrBadConn, sql.ErrTxDone, context.DeadlineExceeded, io.ErrUnexpectedEOF,
}

// IsOutage reports whether err means that PostgreSQL is unreachable or overloaded, so that the
// same request can succeed later.
func IsOutage(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if _, isNetworkError := errors.AsType[*net.OpError](err); isNetworkError {
		return true
	}
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		return slices.Contains(outageClasses, postgresError.Code[:2])
	}
	return slices.ContainsFunc(outageErrors, func(target error) bool { return errors.Is(err, target) })
}
