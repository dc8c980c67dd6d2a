package notification_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"octavo/server/internal/notification"
	"octavo/server/internal/testserver"
)

var errTransportOutage = errors.New("connection refused")

// blockingMailer reports each send on started, and returns when the context ends.
type blockingMailer struct{ started chan struct{} }

func (m blockingMailer) SendMail(ctx context.Context, _ notification.Mail) error {
	m.started <- struct{}{}
	<-ctx.Done()
	return ctx.Err()
}

// startBlockedDispatcher returns once a replica's dispatcher is blocked in the send of a due mail.
func startBlockedDispatcher(t *testing.T, server *testserver.Server) {
	mailer := blockingMailer{started: make(chan struct{}, 1)}
	replica := server.StartReplica(func(setup *testserver.Setup) { setup.Mailer = mailer })
	var goroutines sync.WaitGroup
	goroutines.Go(func() { replica.App.Dispatcher.Run(t.Context()) })
	t.Cleanup(goroutines.Wait)
	testserver.WaitUntil(t, "the mail is being sent", func() bool { return len(mailer.started) == 1 })
}

func TestFailedPushIsRetriedWithDoublingDelay(t *testing.T) {
	server, actor, recipient := createPair(t)
	actor.AddContact(recipient)
	server.Pusher.SetError(errTransportOutage)
	server.DeliverNotifications()
	server.Clock.Advance(time.Minute)
	server.DeliverNotifications()
	server.Pusher.SetError(nil)

	server.Clock.Advance(2*time.Minute - time.Second)
	assert.Empty(t, server.ListPushBodies())
	server.Clock.Advance(time.Second)
	assert.Len(t, server.ListPushBodies(), 1)
}

func TestDeliveredPushIsNotRepeated(t *testing.T) {
	server, actor, recipient := createPair(t)
	actor.AddContact(recipient)
	server.DeliverNotifications()

	server.Clock.Advance(time.Hour)

	assert.Len(t, server.ListPushBodies(), 1)
}

func TestMessageIsDroppedAfter13FailedAttempts(t *testing.T) {
	server, actor, recipient := createPair(t)
	actor.AddContact(recipient)
	server.Pusher.SetError(errTransportOutage)

	for range 13 {
		require.Equal(t, 1, server.CountRows("outbox_messages"))
		server.DeliverNotifications()
		server.Clock.Advance(48 * time.Hour)
	}

	assert.Zero(t, server.CountRows("outbox_messages"))
}

func TestRolledBackTransactionNotifiesNobody(t *testing.T) {
	server, actor, recipient := createPair(t)
	socket := server.OpenSocket(recipient)

	tx := server.DB.Begin()
	require.NoError(t, notification.NotifyContactAdded(tx, actor.ID, recipient.ID, server.Clock.Now()))
	require.NoError(t, tx.Rollback().Error)

	assert.Empty(t, socket.ReadCommittedEvents())
	assert.Empty(t, server.ListPushBodies())
}

func TestAnotherServerRetriesASendThatNeverFinished(t *testing.T) {
	server, _, recipient := createPair(t)
	queueWeeklySummary(t, server, recipient)
	startBlockedDispatcher(t, server)

	server.DeliverNotifications()
	assert.Empty(t, server.Mailer.ListMails())

	server.Clock.Advance(time.Minute)
	server.DeliverNotifications()
	assert.Len(t, server.Mailer.ListMails(), 1)
}

func TestRunDeliversPushWhileTheMailServerBlocks(t *testing.T) {
	server, actor, recipient := createPair(t)
	queueWeeklySummary(t, server, recipient)
	startBlockedDispatcher(t, server)

	actor.AddContact(recipient)

	testserver.WaitUntil(t, "both pushes are sent", func() bool { return len(server.Pusher.ListPushes()) == 2 })
}
