// Package testserver runs the real server for a test: on a loopback port, on its own database,
// with a fake clock and fake external systems. Background jobs run only when a test calls them.
package testserver

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"octavo/server/dev/fake"
	"octavo/server/internal/app"
	"octavo/server/internal/config"
	"octavo/server/internal/database"
)

// StartTime is the initial time of every test clock, a Wednesday.
var StartTime = time.Date(2026, time.June, 17, 12, 0, 0, 0, time.UTC)

// Setup holds the arguments of app.New.
type Setup struct {
	config.Config
	app.Dependencies
}

// Option changes the configuration or a dependency of a test server.
type Option = func(setup *Setup)

// Server is a running server and its fakes.
type Server struct {
	App    *app.App
	Config config.Config
	// Address is the host and port of the listener.
	Address string
	// DB is the test's own connection pool, for fixtures and assertions.
	DB     *gorm.DB
	Clock  *fake.Clock
	Pusher *fake.Pusher
	Mailer *fake.Mailer
	Logs   *LogBuffer

	t          testing.TB
	httpClient *http.Client
}

// New starts a server on an empty database. Both are removed when the test ends.
func New(t testing.TB, options ...Option) *Server {
	t.Helper()
	// Pools are small because parallel tests share PostgreSQL's default of 100 connections.
	settings, err := config.Load[config.Config](map[string]string{
		"DATABASE_URL":              createDatabase(t),
		"DATABASE_POOL_SIZE":        "4",
		"LISTEN_ADDRESS":            "127.0.0.1:0",
		"PHOTO_DIRECTORY":           t.TempDir(),
		"JWT_SECRET":                "test-only-secret-0123456789abcdef",
		"REQUESTS_PER_MINUTE":       "1000000",
		"FAILED_LOOKUPS_PER_MINUTE": "1000000",
	})
	require.NoError(t, err)

	clock := fake.NewClock(StartTime)
	db, err := database.Open(t.Context(), settings.DatabaseURL, 3, clock)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })

	silentLogger := slog.New(slog.DiscardHandler)
	server := &Server{
		Config: settings, DB: db, Clock: clock, Logs: &LogBuffer{}, t: t,
		Pusher: fake.NewPusher(silentLogger), Mailer: fake.NewMailer(silentLogger),
	}
	server.startApp(options)
	return server
}

// StartReplica starts another server that shares the database, photos, clock and fakes.
func (s *Server) StartReplica(options ...Option) *Server {
	s.t.Helper()
	replica := *s
	replica.startApp(options)
	return &replica
}

func (s *Server) startApp(options []Option) {
	t := s.t
	t.Helper()
	setup := Setup{Config: s.Config, Dependencies: app.Dependencies{
		Logger:          newLogger(t, s.Logs),
		Clock:           s.Clock,
		IDTokenVerifier: fake.IDTokenVerifier{},
		ReceiptVerifier: fake.ReceiptVerifier{Clock: s.Clock},
		Pusher:          s.Pusher,
		Mailer:          s.Mailer,
	}}
	for _, option := range options {
		option(&setup)
	}
	var err error
	s.Config = setup.Config
	s.App, err = app.New(t.Context(), setup.Config, setup.Dependencies)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, s.App.Close()) })

	listener, err := net.Listen("tcp", s.Config.ListenAddress)
	require.NoError(t, err)
	s.Address = listener.Addr().String()
	s.httpClient = &http.Client{Transport: &http.Transport{}, Timeout: time.Minute}

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- s.App.HTTPServer.Serve(ctx, listener) }()
	t.Cleanup(func() {
		s.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(t, <-result)
	})
}
