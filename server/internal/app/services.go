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
	clock := dependencies.Clock
	services := httpapi.Services{
		Auth:         auth.NewService(db, clock, dependencies.IDTokenVerifier, settings.JWTSecret),
		Profile:      profile.NewService(db, clock, photos),
		Network:      network.NewService(db, clock),
		Bookmark:     bookmark.NewService(db, clock),
		Notification: notification.NewService(db),
		Link:         link.NewService(db, clock),
		Place:        place.NewService(db, clock),
		Insight:      insight.NewService(db, clock),
		Subscription: subscription.NewService(db, clock, dependencies.ReceiptVerifier),
		Opportunity:  opportunity.NewService(db, clock),
		Proposal:     proposal.NewService(db, clock),
		Moderation:   moderation.NewService(db, clock),
		Account:      account.NewService(db, clock, photos),

		Hub:          hub,
		PingDatabase: func(ctx context.Context) error { return database.Ping(ctx, db) },
	}
	services.Export = export.NewService(clock, export.Sources{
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
		PurgeAccounts:                     services.Account.PurgeAccounts,
		DeleteExpiredSessions:             services.Auth.DeleteExpiredSessions,
		DeleteExpiredEvents:               services.Insight.DeleteExpiredEvents,
		DeleteExpiredContactNotifications: dispatcher.DeleteExpiredContactNotifications,
	}
}
