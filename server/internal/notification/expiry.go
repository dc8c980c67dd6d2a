package notification

import (
	"context"

	"octavo/server/internal/database"
)

// DeleteExpiredContactNotifications deletes the rows that no longer suppress a notification.
func (d *Dispatcher) DeleteExpiredContactNotifications(ctx context.Context) error {
	expiryTime := d.clock.Now().Add(-ContactNotificationInterval)
	return database.DeleteInBatches(d.db.WithContext(ctx), "contact_notifications", "notified_at < ?", expiryTime)
}
