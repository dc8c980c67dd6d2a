package httpapi

import (
	"context"

	"octavo/server/internal/account"
	"octavo/server/internal/auth"
	"octavo/server/internal/bookmark"
	"octavo/server/internal/export"
	"octavo/server/internal/insight"
	"octavo/server/internal/link"
	"octavo/server/internal/moderation"
	"octavo/server/internal/network"
	"octavo/server/internal/notification"
	"octavo/server/internal/opportunity"
	"octavo/server/internal/place"
	"octavo/server/internal/profile"
	"octavo/server/internal/proposal"
	"octavo/server/internal/realtime"
	"octavo/server/internal/subscription"
)

// Services holds what the handlers call.
type Services struct {
	Auth         *auth.Service
	Profile      *profile.Service
	Network      *network.Service
	Bookmark     *bookmark.Service
	Notification *notification.Service
	Link         *link.Service
	Place        *place.Service
	Insight      *insight.Service
	Subscription *subscription.Service
	Opportunity  *opportunity.Service
	Proposal     *proposal.Service
	Moderation   *moderation.Service
	Account      *account.Service
	Export       *export.Service

	Hub          *realtime.Hub
	PingDatabase func(ctx context.Context) error
}

// handler implements StrictServerInterface, in one file per feature.
type handler struct {
	Services
}
