-- +goose Up

CREATE TABLE link_groups (
    id       uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name     text NOT NULL,
    position integer NOT NULL
);
CREATE INDEX ON link_groups (owner_id);

-- The fill factor leaves room in each page, so a tap_count update writes no index entry.
CREATE TABLE links (
    id           uuid PRIMARY KEY,
    owner_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    group_id     uuid REFERENCES link_groups ON DELETE SET NULL,
    platform     text NOT NULL,
    handle       text,
    url          text NOT NULL,
    title        text,
    is_public    boolean NOT NULL,
    pinned       boolean NOT NULL DEFAULT false,
    position     integer NOT NULL,
    -- Lifetime count. It outlives the link_taps rows, which expire.
    tap_count    bigint NOT NULL DEFAULT 0,
    created_at   timestamptz NOT NULL,
    -- Set the first time is_public becomes true.
    published_at timestamptz
) WITH (fillfactor = 90);
CREATE INDEX ON links (owner_id);
-- Lets the feed select its page with an index-only scan.
CREATE INDEX ON links (owner_id, published_at, id) WHERE is_public;
CREATE INDEX ON links (group_id) WHERE group_id IS NOT NULL;

CREATE TABLE places (
    id                uuid PRIMARY KEY,
    owner_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    provider_place_id text NOT NULL,
    name              text NOT NULL,
    address           text NOT NULL,
    lat               double precision NOT NULL,
    lng               double precision NOT NULL,
    created_at        timestamptz NOT NULL,
    UNIQUE (owner_id, provider_place_id)
);

-- +goose Down
DROP TABLE places, links, link_groups;
