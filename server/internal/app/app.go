// Package app wires the server together, and starts and stops it.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"octavo/server/internal/auth"
	"octavo/server/internal/clock"
	"octavo/server/internal/config"
	"octavo/server/internal/database"
	"octavo/server/internal/httpapi"
	"octavo/server/internal/job"
	"octavo/server/internal/notification"
	"octavo/server/internal/photo"
	"octavo/server/internal/realtime"
	"octavo/server/internal/subscription"
)

// Dependencies holds the external systems, which each entry point supplies.
type Dependencies struct {
	Logger          *slog.Logger
	Clock           clock.Clock
	IDTokenVerifier auth.IDTokenVerifier
	ReceiptVerifier subscription.ReceiptVerifier
	Pusher          notification.Pusher
	Mailer          notification.Mailer
	Middleware      []httpapi.Middleware
}

// App is one server instance.
type App struct {
	DB         *gorm.DB
	Photos     *photo.Store
	Services   httpapi.Services
	HTTPServer *httpapi.Server
	Dispatcher *notification.Dispatcher

	scheduler     *job.Scheduler
	listenAddress string
	logger        *slog.Logger
}

// New checks the photo directory, connects to PostgreSQL and migrates it. The caller must Close
// the result.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	logger := dependencies.Logger
	photos, err := photo.OpenStore(settings.PhotoDirectory)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabasePoolSize, dependencies.Clock)
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, db); err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	hub, err := realtime.StartHub(ctx, settings.DatabaseURL, logger)
	if err != nil {
		return nil, errors.Join(err, database.Close(db))
	}

	services := buildServices(settings, dependencies, db, photos, hub)
	dispatcher := notification.NewDispatcher(db, dependencies.Clock, dependencies.Pusher, dependencies.Mailer, logger)
	return &App{
		DB:            db,
		Photos:        photos,
		Services:      services,
		HTTPServer:    httpapi.NewServer(settings, services, dependencies.Clock, logger, dependencies.Middleware),
		Dispatcher:    dispatcher,
		scheduler:     job.NewScheduler(db, logger, buildTasks(services, dispatcher)),
		listenAddress: settings.ListenAddress,
		logger:        logger,
	}, nil
}

// Run serves requests and runs the background work until ctx is done, then waits for both.
func (a *App) Run(ctx context.Context) error {
	listener, err := net.Listen("tcp", a.listenAddress)
	if err != nil {
		return fmt.Errorf("open LISTEN_ADDRESS: %w", err)
	}
	a.logger.Info("listening", "address", listener.Addr().String())

	workers, ctx := errgroup.WithContext(ctx)
	workers.Go(func() error { return a.HTTPServer.Serve(ctx, listener) })
	workers.Go(func() error { return a.scheduler.Run(ctx) })
	workers.Go(func() error {
		a.Dispatcher.Run(ctx)
		return nil
	})
	return workers.Wait()
}

// Close closes the sockets and the database connections.
func (a *App) Close() error {
	a.Services.Hub.Close()
	return database.Close(a.DB)
}
