-- Purchases, earnings, and the transfers that pay instructors and refund learners.

-- +goose Up
CREATE TABLE purchases (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users,
    course_id       uuid NOT NULL REFERENCES courses,
    idempotency_key text NOT NULL,
    reference       uuid NOT NULL UNIQUE,
    provider_ref    text,
    amount_ugx      bigint NOT NULL CHECK (amount_ugx > 0),
    network         momo_network NOT NULL,
    payer_phone     phone_number,
    status          text NOT NULL CHECK (status IN ('initiated', 'pending', 'succeeded', 'failed', 'expired')),
    failure         text,
    check_count     integer NOT NULL DEFAULT 0,
    next_check_at   timestamptz,
    alerted_at      timestamptz,
    created_at      timestamptz NOT NULL,
    expires_at      timestamptz NOT NULL,
    settled_at      timestamptz,
    UNIQUE (user_id, idempotency_key),
    CHECK ((status IN ('succeeded', 'failed')) = (settled_at IS NOT NULL))
);
CREATE UNIQUE INDEX purchases_one_open_idx ON purchases (user_id, course_id) WHERE status IN ('initiated', 'pending');
CREATE INDEX purchases_history_idx ON purchases (user_id, created_at, id);
CREATE INDEX purchases_payer_phone_idx ON purchases (payer_phone, created_at);
CREATE INDEX purchases_next_check_at_idx ON purchases (next_check_at) WHERE next_check_at IS NOT NULL;

CREATE TABLE transfers (
    id            uuid PRIMARY KEY,
    kind          text NOT NULL CHECK (kind IN ('payout', 'refund')),
    user_id       uuid NOT NULL REFERENCES users,
    purchase_id   uuid REFERENCES purchases,
    reference     uuid NOT NULL UNIQUE,
    amount_ugx    bigint NOT NULL CHECK (amount_ugx > 0),
    network       momo_network NOT NULL,
    momo_number   phone_number,
    status        text NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
    failure       text,
    next_check_at timestamptz,
    alerted_at    timestamptz,
    created_at    timestamptz NOT NULL,
    settled_at    timestamptz,
    CHECK ((kind = 'refund') = (purchase_id IS NOT NULL)),
    CHECK ((status = 'queued') = (settled_at IS NULL))
);
CREATE UNIQUE INDEX transfers_one_refund_idx ON transfers (purchase_id) WHERE status <> 'failed';
CREATE INDEX transfers_history_idx ON transfers (user_id, created_at, id);
CREATE INDEX transfers_next_check_at_idx ON transfers (next_check_at) WHERE next_check_at IS NOT NULL;

CREATE TABLE earnings (
    id            uuid PRIMARY KEY,
    instructor_id uuid NOT NULL REFERENCES users,
    course_id     uuid NOT NULL REFERENCES courses,
    purchase_id   uuid NOT NULL UNIQUE REFERENCES purchases,
    gross_ugx     bigint NOT NULL CHECK (gross_ugx > 0),
    share_ugx     bigint NOT NULL CHECK (share_ugx = gross_ugx * 3 / 4),
    payout_id     uuid REFERENCES transfers,
    created_at    timestamptz NOT NULL
);
CREATE INDEX earnings_instructor_id_idx ON earnings (instructor_id, created_at);
CREATE INDEX earnings_payout_id_idx ON earnings (payout_id);
