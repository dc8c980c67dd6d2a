-- +goose Up

-- One row per user, created with the user.
CREATE TABLE notification_prefs (
    user_id              uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    connections          boolean NOT NULL DEFAULT false,
    proposals            boolean NOT NULL DEFAULT false,
    applications         boolean NOT NULL DEFAULT false,
    weekly               boolean NOT NULL DEFAULT false,
    -- The next summary is due on the first local Monday morning after this time.
    -- It is set when weekly is turned on and each time a summary is queued.
    weekly_summary_after timestamptz
);
CREATE INDEX ON notification_prefs (weekly_summary_after) WHERE weekly;

CREATE TABLE device_tokens (
    token      text PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Revoking the session removes the token.
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON device_tokens (user_id);
CREATE INDEX ON device_tokens (session_id);

-- Written in the transaction that causes the message, and deleted after delivery.
CREATE TABLE outbox_messages (
    id            uuid PRIMARY KEY,
    channel       text NOT NULL CHECK (channel IN ('event', 'push', 'mail')),
    kind          text NOT NULL,
    recipient_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The user whose action caused the message, if any.
    actor_id      uuid REFERENCES users ON DELETE CASCADE,
    -- The application or proposal that the message is about, if any.
    record_id     uuid,
    payload       jsonb NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    due_at        timestamptz NOT NULL
);
CREATE INDEX ON outbox_messages (channel, due_at);
CREATE INDEX ON outbox_messages (record_id) WHERE record_id IS NOT NULL;

-- Outlives the contacts row, so that repeated add and remove notifies once a day.
CREATE TABLE contact_notifications (
    owner_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    contact_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    notified_at timestamptz NOT NULL,
    PRIMARY KEY (owner_id, contact_id)
);
CREATE INDEX ON contact_notifications (contact_id);

-- +goose Down
DROP TABLE contact_notifications, outbox_messages, device_tokens, notification_prefs;
