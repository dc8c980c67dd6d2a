package reliability_test

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/dev/fake"
	"octavo/server/internal/app"
	"octavo/server/internal/config"
	"octavo/server/internal/testserver"
)

// serverConfigVariable holds a config.Config as JSON, and makes the test binary run as a server.
const serverConfigVariable = "TEST_SERVER_CONFIG"

func TestMain(m *testing.M) {
	if encodedConfig, isServer := os.LookupEnv(serverConfigVariable); isServer {
		fmt.Fprintln(os.Stderr, runServer(encodedConfig))
		os.Exit(1)
	}
	m.Run()
}

// runServer returns only on failure. The parent process kills it.
func runServer(encodedConfig string) error {
	var settings config.Config
	if err := json.Unmarshal([]byte(encodedConfig), &settings); err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	server, err := app.New(context.Background(), settings, app.Dependencies{
		Logger: logger, Clock: fake.NewClock(testserver.StartTime), Pusher: fake.NewPusher(logger), Mailer: fake.NewMailer(logger),
	})
	if err != nil {
		return err
	}
	return server.Run(context.Background())
}

// startServerProcess returns a child process that serves with settings, and its address.
func startServerProcess(t *testing.T, settings config.Config) (*os.Process, string) {
	t.Helper()
	encodedConfig, err := json.Marshal(settings)
	require.NoError(t, err)
	command := exec.CommandContext(t.Context(), os.Args[0])
	command.Env = append(os.Environ(), serverConfigVariable+"="+string(encodedConfig))
	command.Stderr = os.Stderr
	logs, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })

	var record struct{ Address string }
	for decoder := json.NewDecoder(logs); record.Address == ""; {
		require.NoError(t, decoder.Decode(&record), "the server exited before it logged its address")
	}
	go func() { _, _ = io.Copy(io.Discard, logs) }()
	return command.Process, record.Address
}

func TestAcknowledgedWritesSurviveKilledProcesses(t *testing.T) {
	server := testserver.New(t)

	// Each later process also shows that a server starts on what the killed one left.
	for range 3 {
		process, address := startServerProcess(t, server.Config)
		writer := startWriter(t, server, address)
		writer.waitForResponses(http.StatusNoContent)

		require.NoError(t, process.Kill())

		writer.waitForResponses(statusNoResponse)
		assert.Equal(t, []int{statusNoResponse, http.StatusCreated, http.StatusNoContent}, writer.stopWriting())
		writer.assertAcknowledgedWritesExist()
	}
}
