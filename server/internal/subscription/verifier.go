package subscription

import (
	"context"
	"time"

	"octavo/server/api"
	"octavo/server/internal/apperror"
)

// The errors that a ReceiptVerifier returns.
var (
	ErrInvalidReceipt     = apperror.New(api.ErrorCodeInvalidReceipt, "the store did not issue this receipt")
	ErrBillingUnavailable = apperror.New(api.ErrorCodeBillingUnavailable, "receipts cannot be verified")
)

// Transaction is the store's current state of a subscription.
type Transaction struct {
	// ID stays the same across renewals and restores.
	ID        string
	ExpiresAt time.Time
}

// ReceiptVerifier checks a receipt with the app store that issued it.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (Transaction, error)
}

// UnavailableVerifier is the ReceiptVerifier of a server that is connected to no app store.
type UnavailableVerifier struct{}

// VerifyReceipt always returns ErrBillingUnavailable, so no receipt grants Pro.
func (UnavailableVerifier) VerifyReceipt(context.Context, string) (Transaction, error) {
	return Transaction{}, ErrBillingUnavailable
}
