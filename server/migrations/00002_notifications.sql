-- The outbox of push and SMS messages.

-- +goose Up
CREATE TABLE notifications (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users,
    kind            text NOT NULL,
    target_id       uuid,
    parameters      jsonb NOT NULL DEFAULT '{}',
    attempt_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    created_at      timestamptz NOT NULL
);
CREATE INDEX notifications_next_attempt_at_idx ON notifications (next_attempt_at);
CREATE INDEX notifications_user_id_idx ON notifications (user_id);
