package httpapi

import (
	"errors"
	"net/http"

	"github.com/gofiber/fiber/v3"

	"octavo/server/api"
	"octavo/server/internal/apperror"
	"octavo/server/internal/database"
)

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeHostMismatch:    http.StatusBadRequest,
	api.ErrorCodeInvalidHandle:   http.StatusBadRequest,
	api.ErrorCodeInvalidIDToken:  http.StatusBadRequest,
	api.ErrorCodeInvalidReceipt:  http.StatusBadRequest,
	api.ErrorCodeInvalidRequest:  http.StatusBadRequest,
	api.ErrorCodeInvalidShortID:  http.StatusBadRequest,
	api.ErrorCodeInvalidURL:      http.StatusBadRequest,
	api.ErrorCodePhotoInvalid:    http.StatusBadRequest,
	api.ErrorCodeShortIDMismatch: http.StatusBadRequest,
	api.ErrorCodeURLRequired:     http.StatusBadRequest,
	api.ErrorCodeURLTooLong:      http.StatusBadRequest,

	api.ErrorCodeUnauthorized: http.StatusUnauthorized,

	api.ErrorCodeAccountSuspended:   http.StatusForbidden,
	api.ErrorCodeForbidden:          http.StatusForbidden,
	api.ErrorCodeLinkLimitReached:   http.StatusForbidden,
	api.ErrorCodeOnboardingRequired: http.StatusForbidden,
	api.ErrorCodeOwnOpportunity:     http.StatusForbidden,
	api.ErrorCodeOwnProfile:         http.StatusForbidden,
	api.ErrorCodePlaceLimitReached:  http.StatusForbidden,
	api.ErrorCodeProRequired:        http.StatusForbidden,
	api.ErrorCodeProposalNotAllowed: http.StatusForbidden,

	api.ErrorCodeLinkGroupNotFound:      http.StatusNotFound,
	api.ErrorCodeLinkUnavailable:        http.StatusNotFound,
	api.ErrorCodeNotFound:               http.StatusNotFound,
	api.ErrorCodeOpportunityUnavailable: http.StatusNotFound,
	api.ErrorCodeProfileUnavailable:     http.StatusNotFound,

	api.ErrorCodeAlreadyApplied:       http.StatusConflict,
	api.ErrorCodeApplicationWithdrawn: http.StatusConflict,
	api.ErrorCodeIDConflict:           http.StatusConflict,
	api.ErrorCodeOpportunityClosed:    http.StatusConflict,
	api.ErrorCodeProposalNotPending:   http.StatusConflict,

	api.ErrorCodePayloadTooLarge: http.StatusRequestEntityTooLarge,
	api.ErrorCodePhotoTooLarge:   http.StatusRequestEntityTooLarge,

	api.ErrorCodeProposalDailyLimitReached:   http.StatusTooManyRequests,
	api.ErrorCodeProposalPendingLimitReached: http.StatusTooManyRequests,
	api.ErrorCodeRateLimited:                 http.StatusTooManyRequests,

	api.ErrorCodeInternalError: http.StatusInternalServerError,

	api.ErrorCodeBillingUnavailable: http.StatusServiceUnavailable,
	api.ErrorCodeServiceUnavailable: http.StatusServiceUnavailable,
}

// sendError writes err as the contract's Error response.
func sendError(c fiber.Ctx, err error) error {
	appError := classifyError(err)
	response := api.Error{Code: appError.Code, Message: appError.Message}
	if len(appError.FieldErrors) > 0 {
		response.FieldErrors = &appError.FieldErrors
	}
	return c.Status(statusByErrorCode[appError.Code]).JSON(response)
}

func classifyError(err error) *apperror.Error {
	if appError, isAppError := errors.AsType[*apperror.Error](err); isAppError {
		return appError
	}
	// Fiber and the generated code return *fiber.Error for a request that they cannot route or parse.
	if fiberError, isFiberError := errors.AsType[*fiber.Error](err); isFiberError {
		code := api.ErrorCodeInvalidRequest
		switch fiberError.Code {
		case http.StatusNotFound, http.StatusMethodNotAllowed:
			code = api.ErrorCodeNotFound
		case http.StatusRequestEntityTooLarge:
			code = api.ErrorCodePayloadTooLarge
		}
		return &apperror.Error{Code: code, Message: fiberError.Message}
	}
	if database.IsOutage(err) {
		return &apperror.Error{Code: api.ErrorCodeServiceUnavailable, Message: "the database is unavailable"}
	}
	return &apperror.Error{Code: api.ErrorCodeInternalError, Message: "the request failed unexpectedly"}
}
