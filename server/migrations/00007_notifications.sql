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
    -- A session is one device. Revoking it removes the token.
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON device_tokens (user_id);

-- Written in the transaction that causes the message, and deleted after delivery.
CREATE TABLE outbox_messages (
    id            uuid PRIMARY KEY,
    channel       text NOT NULL CHECK (channel IN ('event', 'push', 'mail')),
    kind          text NOT NULL,
    recipient_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The user whose action caused the message, if any.
    actor_id      uuid REFERENCES users ON DELETE CASCADE,
    -- The application whose decision waits for the undo window to end, if any.
    record_id     uuid,
    payload       jsonb NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    due_at        timestamptz NOT NULL
);
CREATE INDEX ON outbox_messages (channel, due_at, id);
CREATE INDEX ON outbox_messages (record_id) WHERE record_id IS NOT NULL;

-- Outlives the contacts row, so that repeated add and remove notifies once a day.
CREATE TABLE contact_notifications (
    owner_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    contact_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    notified_at timestamptz NOT NULL,
    PRIMARY KEY (owner_id, contact_id)
);
CREATE INDEX ON contact_notifications (contact_id);

-- Tells every server to close the sockets of a session, whichever statement deleted it:
-- sign-out, account deletion, expiry or a moderator's SQL.
-- +goose StatementBegin
CREATE FUNCTION notify_session_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('realtime', json_build_object('userId', OLD.user_id, 'deletedSessionId', OLD.id)::text);
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER notify_session_deletion AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_session_deletion();

-- +goose Down
DROP FUNCTION notify_session_deletion CASCADE;
DROP TABLE contact_notifications, outbox_messages, device_tokens, notification_prefs;
