// Command server is the production entry point. It uses only real external systems.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"octavo/server/internal/app"
	"octavo/server/internal/auth"
	"octavo/server/internal/clock"
	"octavo/server/internal/config"
	"octavo/server/internal/notification"
	"octavo/server/internal/subscription"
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

	settings, err := config.Load[config.Production](env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	verifier, err := auth.NewGoogleVerifier(ctx, settings.GoogleClientIDs, http.DefaultTransport)
	if err != nil {
		return err
	}
	server, err := app.New(ctx, settings.Config, app.Dependencies{
		Logger:          slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Clock:           clock.System{},
		IDTokenVerifier: verifier,
		ReceiptVerifier: subscription.UnavailableVerifier{},
		Pusher:          notification.DisabledPusher{},
		Mailer:          notification.NewSMTPMailer(settings.SMTP),
	})
	if err != nil {
		return err
	}
	return errors.Join(server.Run(ctx), server.Close())
}
