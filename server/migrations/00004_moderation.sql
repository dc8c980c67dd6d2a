-- +goose Up

-- A row is stored for any well-formed short ID, so the blocked list does not reveal which IDs exist.
CREATE TABLE blocks (
    blocker_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_short_id     text NOT NULL,
    -- Null when no user has blocked_short_id.
    blocked_id           uuid REFERENCES users ON DELETE SET NULL,
    -- The name that the blocker could see at the time. Null when the profile was unavailable.
    blocked_display_name text,
    created_at           timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_short_id),
    UNIQUE (blocked_id, blocker_id)
);

CREATE TABLE reports (
    id          uuid PRIMARY KEY,
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    target_id   uuid REFERENCES users ON DELETE SET NULL,
    reason      text NOT NULL CHECK (reason IN ('spam', 'impersonation', 'abuse', 'other')),
    note        text,
    status      text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved')),
    created_at  timestamptz NOT NULL
);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (target_id);

-- +goose Down
DROP TABLE reports, blocks;
