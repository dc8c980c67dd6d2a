// Command devserver is the development entry point. It accepts test logins, logs mail and push
// notifications instead of sending them, and creates and seeds its database.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/caarlos0/env/v11"

	"octavo/server/dev/devdatabase"
	"octavo/server/dev/fake"
	"octavo/server/dev/seed"
	"octavo/server/internal/app"
	"octavo/server/internal/clock"
	"octavo/server/internal/config"
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	cluster, err := devdatabase.GetCluster()
	if err != nil {
		return err
	}
	settings, err := loadConfig(cluster)
	if err != nil {
		return err
	}
	if err := cluster.CreateIfMissing(ctx, cluster.GetDatabaseName()); err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	server, err := app.New(ctx, settings, app.Dependencies{
		Logger:          logger,
		Clock:           clock.System{},
		IDTokenVerifier: fake.IDTokenVerifier{},
		ReceiptVerifier: fake.ReceiptVerifier{Clock: clock.System{}},
		Pusher:          fake.NewPusher(logger),
		Mailer:          fake.NewMailer(logger),
		Middleware:      createBrowserMiddleware(),
	})
	if err != nil {
		return err
	}
	if err := seed.InsertSampleData(ctx, server.DB, server.Photos, clock.System{}.Now()); err != nil {
		return errors.Join(err, server.Close())
	}
	return errors.Join(server.Run(ctx), server.Close())
}

// loadConfig reads the environment, with a default for each variable that production requires.
func loadConfig(cluster devdatabase.Cluster) (config.Config, error) {
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return config.Config{}, fmt.Errorf("find default PHOTO_DIRECTORY: %w", err)
	}
	databaseName := cluster.GetDatabaseName()
	variables := map[string]string{
		// The photos belong to the database, which outlives a checkout.
		"PHOTO_DIRECTORY": filepath.Join(cacheDirectory, "octavo", databaseName, "photos"),
		"JWT_SECRET":      "development-only-secret-0123456789",
	}
	maps.Copy(variables, env.ToMap(os.Environ()))
	variables["DATABASE_URL"] = cluster.BuildURL(databaseName)
	return config.Load[config.Config](variables)
}
