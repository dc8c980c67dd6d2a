package app

import (
	"context"

	"gorm.io/gorm"

	"octavo/server/internal/account"
	"octavo/server/internal/auth"
	"octavo/server/internal/bookmark"
	"octavo/server/internal/config"
	"octavo/server/internal/database"
	"octavo/server/internal/export"
	"octavo/server/internal/httpapi"
	"octavo/server/internal/insight"
	"octavo/server/internal/job"
	"octavo/server/internal/link"
	"octavo/server/internal/moderation"
	"octavo/server/internal/network"
	"octavo/server/internal/notification"
	"octavo/server/internal/opportunity"
	"octavo/server/internal/photo"
	"octavo/server/internal/place"
	"octavo/server/internal/profile"
	"octavo/server/internal/proposal"
	"octavo/server/internal/realtime"
	"octavo/server/internal/subscription"
)

func buildServices(
	settings config.Config, dependencies Dependencies, db *gorm.DB, photos *photo.Store, hub *realtime.Hub,
) httpapi.Services {
	timeSource := dependencies.Clock
	services := httpapi.Services{
		Auth:         auth.NewService(db, timeSource, dependencies.IDTokenVerifier, settings.JWTSecret),
		Profile:      profile.NewService(db, timeSource, photos),
		Network:      network.NewService(db, timeSource),
		Bookmark:     bookmark.NewService(db, timeSource),
		Notification: notification.NewService(db),
		Link:         link.NewService(db, timeSource),
		Place:        place.NewService(db, timeSource),
		Insight:      insight.NewService(db, timeSource),
		Subscription: subscription.NewService(db, timeSource, dependencies.ReceiptVerifier),
		Opportunity:  opportunity.NewService(db, timeSource),
		Proposal:     proposal.NewService(db, timeSource),
		Moderation:   moderation.NewService(db, timeSource),
		Account:      account.NewService(db, timeSource, photos),

		Hub:          hub,
		PingDatabase: func(ctx context.Context) error { return database.Ping(ctx, db) },
	}
	services.Export = export.NewService(timeSource, export.Sources{
		Profile:     services.Profile,
		Link:        services.Link,
		Place:       services.Place,
		Network:     services.Network,
		Bookmark:    services.Bookmark,
		Proposal:    services.Proposal,
		Opportunity: services.Opportunity,
		Moderation:  services.Moderation,
	})
	return services
}

func buildTasks(services httpapi.Services, dispatcher *notification.Dispatcher) job.Tasks {
	return job.Tasks{
		QueueWeeklySummaries:              services.Insight.QueueWeeklySummaries,
		ExpireSubscriptions:               services.Subscription.ExpireSubscriptions,
		ApplyPendingRenames:               services.Network.ApplyPendingRenames,
		PurgeAccounts:                     services.Account.PurgeAccounts,
		DeleteExpiredSessions:             services.Auth.DeleteExpiredSessions,
		DeleteExpiredEvents:               services.Insight.DeleteExpiredEvents,
		DeleteExpiredContactNotifications: dispatcher.DeleteExpiredContactNotifications,
	}
}
