-- +goose Up

-- Has no owner column and is never purged, so a short ID is never reissued.
CREATE TABLE issued_short_ids (
    short_id text PRIMARY KEY CHECK (short_id ~ '^[A-HJ-NP-Z2-9]{8}$')
);

CREATE TABLE users (
    id               uuid PRIMARY KEY,
    auth_subject     text NOT NULL,
    -- Null unless Google verified the address.
    email            text,
    -- Null until onboarding is complete.
    short_id         text UNIQUE REFERENCES issued_short_ids,
    display_name     text NOT NULL DEFAULT '',
    -- display_name folded for search. In the C collation, the names with one prefix form a range.
    search_name      text COLLATE "C" NOT NULL DEFAULT '',
    bio              text NOT NULL DEFAULT '',
    category         text NOT NULL DEFAULT 'other',
    photo_file_name  text UNIQUE,
    discoverable     boolean NOT NULL DEFAULT false,
    proposal_policy  text NOT NULL DEFAULT 'contacts'
                     CHECK (proposal_policy IN ('everyone', 'contacts', 'nobody')),
    theme            text NOT NULL DEFAULT 'system',
    locale           text NOT NULL DEFAULT 'en',
    time_zone        text NOT NULL DEFAULT 'UTC',
    plan             text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'pro')),
    pro_until        timestamptz,
    added_me_seen_at timestamptz,
    created_at       timestamptz NOT NULL,
    suspended_at     timestamptz,
    deleted_at       timestamptz
);
-- Partial, so that the Google account of a deleted user can create a new user.
CREATE UNIQUE INDEX users_auth_subject_key ON users (auth_subject) WHERE deleted_at IS NULL;
CREATE INDEX ON users (search_name, short_id) WHERE discoverable;
-- The inactive users, for counts that exclude them and for the purge.
CREATE INDEX ON users (id) WHERE deleted_at IS NOT NULL OR suspended_at IS NOT NULL;
CREATE INDEX ON users (pro_until) WHERE plan = 'pro';

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- +goose Down
DROP TABLE sessions, users, issued_short_ids;
