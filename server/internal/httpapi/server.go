package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"

	"octavo/server/internal/clock"
	"octavo/server/internal/config"
	"octavo/server/internal/photo"
)

const (
	transferTimeout = 30 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = requestTimeout + 5*time.Second
)

// Middleware is a handler that an entry point runs before the server's own.
type Middleware = fiber.Handler

// Server serves the API over HTTP.
type Server struct {
	router *fiber.App
}

// NewServer registers the middleware and every route of the contract.
func NewServer(
	settings config.Config, services Services, timeSource clock.Clock, logger *slog.Logger, middleware []Middleware,
) *Server {
	router := fiber.New(fiber.Config{
		// authenticate compares paths literally, so the router must not accept other spellings.
		CaseSensitive: true,
		StrictRouting: true,
		// Request strings outlive their handler in sockets and in queued rows.
		Immutable:                    true,
		BodyLimit:                    maxBodyBytes,
		DisablePreParseMultipartForm: true,
		DisableHeadAutoRegister:      true,
		ReadTimeout:                  transferTimeout,
		WriteTimeout:                 transferTimeout,
		IdleTimeout:                  idleTimeout,
		ErrorHandler:                 sendError,
		JSONDecoder:                  decodeJSON,
		TrustProxy:                   true,
		TrustProxyConfig:             fiber.TrustProxyConfig{Proxies: settings.TrustedProxies},
		ProxyHeader:                  fiber.HeaderXForwardedFor,
		EnableIPValidation:           true,
	})
	h := &handler{Services: services}

	for _, entryPointMiddleware := range middleware {
		router.Use(entryPointMiddleware)
	}
	router.Use(logRequests(logger), recoverPanics(logger), setDeadline, h.authenticate)
	registerRateLimits(router, settings.RateLimits, timeSource)
	router.Use(checkBody)

	router.Put(photoUploadPath, h.uploadPhoto)
	router.Get(photo.URLPrefix+":fileName", h.getPhoto)
	router.Get("/events", h.openEventSocket)
	RegisterHandlers(router, NewStrictHandler(h, []StrictMiddlewareFunc{validateRequests}))
	return &Server{router: router}
}

// Serve accepts connections on listener until ctx is done, then waits for the running requests.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	result := make(chan error, 1)
	go func() { result <- s.router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	// Shutdown does not close a listener that Fiber has not started to use yet.
	defer listener.Close()

	select {
	case err := <-result:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
		return s.router.ShutdownWithTimeout(shutdownTimeout)
	}
}
