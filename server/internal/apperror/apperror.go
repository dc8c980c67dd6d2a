// Package apperror defines the one error type that is sent to clients.
package apperror

import (
	"errors"
	"fmt"

	"octavo/server/api"
)

// Error is a refusal with a code from the contract. Any other error becomes a 500 or 503 whose
// details are only logged.
type Error struct {
	Code        api.ErrorCode
	Message     string
	FieldErrors []api.FieldError
}

// ErrUnauthorized reports an invalid session, without the reason.
var ErrUnauthorized = New(api.ErrorCodeUnauthorized, "the session is missing, expired or revoked")

// New returns an Error with a message for developers. The app translates code.
func New(code api.ErrorCode, format string, arguments ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewInvalidField returns an invalid_request error for one field and the rule that it failed.
func NewInvalidField(field, rule string) error {
	return NewInvalidFields([]api.FieldError{{Field: field, Rule: rule}})
}

// NewInvalidFields returns an invalid_request error that lists fieldErrors.
func NewInvalidFields(fieldErrors []api.FieldError) error {
	return &Error{Code: api.ErrorCodeInvalidRequest, Message: "the request failed validation", FieldErrors: fieldErrors}
}

// HasCode reports whether err is, or wraps, an Error with code.
func HasCode(err error, code api.ErrorCode) bool {
	appError, isAppError := errors.AsType[*Error](err)
	return isAppError && appError.Code == code
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}
