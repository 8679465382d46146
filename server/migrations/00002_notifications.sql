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

-- Accepted pushes whose receipts, which can report an invalid token, have not been read yet.
CREATE TABLE push_tickets (
    id         text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    push_token text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX push_tickets_session_id_idx ON push_tickets (session_id);
CREATE INDEX push_tickets_created_at_idx ON push_tickets (created_at);
