package fake

import (
	"context"
	"regexp"

	"octavo/server/internal/clock"
	"octavo/server/internal/subscription"
)

var receiptPattern = regexp.MustCompile(`^dev:(.{1,200})$`)

// ReceiptVerifier accepts the receipt "dev:<transactionId>" as a subscription that has just renewed.
type ReceiptVerifier struct {
	Clock clock.Clock
}

// VerifyReceipt returns a transaction that expires in 30 days.
func (v ReceiptVerifier) VerifyReceipt(_ context.Context, receipt string) (subscription.Transaction, error) {
	match := receiptPattern.FindStringSubmatch(receipt)
	if match == nil {
		return subscription.Transaction{}, subscription.ErrInvalidReceipt
	}
	return subscription.Transaction{ID: match[1], ExpiresAt: v.Clock.Now().AddDate(0, 0, 30)}, nil
}
