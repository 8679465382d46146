-- Users, sessions and one-time codes.

-- +goose Up
CREATE DOMAIN phone_number AS text CHECK (VALUE ~ '^\+256[0-9]{9}$');
CREATE DOMAIN category AS text CHECK (VALUE IN ('poultry', 'piggery', 'horticulture', 'dairy', 'other'));
CREATE DOMAIN momo_network AS text CHECK (VALUE IN ('MTN', 'AIRTEL'));

-- A deleted user keeps an empty row, which purchases and earnings reference.
CREATE TABLE users (
    id          uuid PRIMARY KEY,
    phone       phone_number UNIQUE,
    name        text NOT NULL DEFAULT '' CHECK (char_length(name) <= 80),
    district    text,
    enterprises text[] NOT NULL DEFAULT '{}' CHECK (enterprises::category[] IS NOT NULL),
    role        text NOT NULL DEFAULT 'learner' CHECK (role IN ('learner', 'instructor', 'reviewer')),
    language    text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'lg')),
    created_at  timestamptz NOT NULL,
    deleted_at  timestamptz,
    CHECK ((phone IS NULL) = (deleted_at IS NOT NULL))
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    push_token text UNIQUE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);

-- A code with no phone is void, and still counts toward the hourly limits.
CREATE TABLE one_time_codes (
    id         uuid PRIMARY KEY,
    phone      phone_number,
    purpose    text NOT NULL CHECK (purpose IN ('sign_in', 'payout_number')),
    code_hash  text NOT NULL,
    client_ip  text NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    used_at    timestamptz
);
CREATE INDEX one_time_codes_phone_idx ON one_time_codes (phone, created_at);
CREATE INDEX one_time_codes_client_ip_idx ON one_time_codes (client_ip, created_at);
CREATE INDEX one_time_codes_created_at_idx ON one_time_codes (created_at);

CREATE TABLE code_attempts (
    phone         phone_number PRIMARY KEY,
    failure_count integer NOT NULL DEFAULT 0 CHECK (failure_count >= 0),
    locked_until  timestamptz,
    updated_at    timestamptz NOT NULL
);
