-- +goose Up

-- viewer_id and link_id become null on deletion, so past totals do not change.
CREATE TABLE profile_views (
    profile_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    viewer_id  uuid REFERENCES users ON DELETE SET NULL,
    -- The date of viewed_at in the profile owner's time zone.
    view_date  date NOT NULL,
    viewed_at  timestamptz NOT NULL,
    UNIQUE (profile_id, view_date, viewer_id)
);
CREATE INDEX ON profile_views (viewer_id);

CREATE TABLE link_taps (
    owner_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    link_id   uuid REFERENCES links ON DELETE SET NULL,
    viewer_id uuid REFERENCES users ON DELETE SET NULL,
    tapped_at timestamptz NOT NULL
);
CREATE INDEX ON link_taps (owner_id, tapped_at) INCLUDE (link_id);
CREATE INDEX ON link_taps (link_id);
CREATE INDEX ON link_taps (viewer_id);

-- The primary key binds one store transaction to one user at a time.
CREATE TABLE store_transactions (
    id         text PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON store_transactions (user_id);

-- +goose Down
DROP TABLE store_transactions, link_taps, profile_views;
