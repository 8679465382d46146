-- Purchases, earnings, and the transfers that pay instructors and refund learners.

-- +goose Up

-- settled_at is set once the provider's result is final. An expired purchase can have one or await one.
CREATE TABLE purchases (
    id                  uuid PRIMARY KEY,
    user_id             uuid NOT NULL REFERENCES users,
    course_id           uuid NOT NULL REFERENCES courses,
    idempotency_key     text NOT NULL,
    reference           uuid NOT NULL UNIQUE,
    provider_ref        text,
    amount_ugx          bigint NOT NULL CHECK (amount_ugx > 0),
    network             momo_network NOT NULL,
    payer_phone         phone_number,
    status              text NOT NULL CHECK (status IN ('initiated', 'pending', 'succeeded', 'failed', 'expired')),
    failure             text,
    next_check_at       timestamptz,
    callback_checked_at timestamptz,
    created_at          timestamptz NOT NULL,
    expires_at          timestamptz NOT NULL,
    settled_at          timestamptz,
    UNIQUE (user_id, idempotency_key),
    CHECK (status = 'expired' OR (status IN ('succeeded', 'failed')) = (settled_at IS NOT NULL))
);
CREATE UNIQUE INDEX purchases_one_open_idx ON purchases (user_id, course_id) WHERE status IN ('initiated', 'pending');
CREATE INDEX purchases_history_idx ON purchases (user_id, created_at, id);
CREATE INDEX purchases_course_id_idx ON purchases (course_id);
CREATE INDEX purchases_payer_phone_idx ON purchases (payer_phone, created_at);
CREATE INDEX purchases_next_check_at_idx ON purchases (next_check_at) WHERE next_check_at IS NOT NULL;
CREATE INDEX purchases_unresolved_idx ON purchases (created_at) WHERE settled_at IS NULL;

-- A payout of a weekly batch has batch_at. The final payout of a deleted account has none.
CREATE TABLE transfers (
    id            uuid PRIMARY KEY,
    kind          text NOT NULL CHECK (kind IN ('payout', 'refund')),
    user_id       uuid NOT NULL REFERENCES users,
    purchase_id   uuid REFERENCES purchases,
    batch_at      timestamptz,
    reference     uuid NOT NULL UNIQUE,
    provider_ref  text,
    amount_ugx    bigint NOT NULL CHECK (amount_ugx > 0),
    network       momo_network NOT NULL,
    momo_number   phone_number,
    status        text NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
    failure       text,
    retry_count   integer NOT NULL DEFAULT 0,
    next_check_at timestamptz,
    created_at    timestamptz NOT NULL,
    settled_at    timestamptz,
    CHECK ((kind = 'refund') = (purchase_id IS NOT NULL)),
    CHECK ((status = 'queued') = (settled_at IS NULL))
);
CREATE UNIQUE INDEX transfers_one_refund_idx ON transfers (purchase_id) WHERE status <> 'failed';
CREATE UNIQUE INDEX transfers_one_queued_payout_idx ON transfers (user_id) WHERE kind = 'payout' AND status = 'queued';
CREATE INDEX transfers_history_idx ON transfers (user_id, created_at, id);
CREATE INDEX transfers_next_check_at_idx ON transfers (next_check_at) WHERE next_check_at IS NOT NULL;
CREATE INDEX transfers_unresolved_idx ON transfers (created_at) WHERE settled_at IS NULL;

-- A row is committed before each call to the provider. is_unsent records that the request never left.
CREATE TABLE transfer_attempts (
    id          uuid PRIMARY KEY,
    transfer_id uuid NOT NULL REFERENCES transfers,
    is_unsent   boolean NOT NULL DEFAULT false,
    created_at  timestamptz NOT NULL
);
CREATE INDEX transfer_attempts_transfer_id_idx ON transfer_attempts (transfer_id);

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
CREATE INDEX earnings_instructor_id_idx ON earnings (instructor_id, created_at) INCLUDE (course_id, gross_ugx, share_ugx, payout_id);
CREATE INDEX earnings_course_id_idx ON earnings (course_id);
CREATE INDEX earnings_payout_id_idx ON earnings (payout_id);

-- Every movement of money, for operators.
CREATE VIEW payments AS
SELECT id, 'purchase' AS kind, user_id, reference, provider_ref, amount_ugx, network, payer_phone AS phone,
       status, failure, next_check_at, created_at, settled_at
FROM purchases
UNION ALL
SELECT id, kind, user_id, reference, provider_ref, amount_ugx, network, momo_number,
       status, failure, next_check_at, created_at, settled_at
FROM transfers;

-- The weekly batches that have reached every instructor.
CREATE TABLE payout_batches (
    batch_at     timestamptz PRIMARY KEY,
    completed_at timestamptz NOT NULL
);

-- Where a deleted instructor's balance goes. momo_number is erased once nothing more can be owed.
CREATE TABLE closed_accounts (
    user_id      uuid PRIMARY KEY REFERENCES users,
    momo_number  phone_number,
    momo_network momo_network NOT NULL
);

-- The outbox of payment problems that staff must act on.
CREATE TABLE payment_alerts (
    reference  uuid NOT NULL,
    kind       text NOT NULL CHECK (kind IN ('unresolved', 'amount_mismatch', 'transfer_failed', 'missing_destination')),
    created_at timestamptz NOT NULL,
    emailed_at timestamptz,
    PRIMARY KEY (reference, kind)
);

-- Who rechecked or resolved which payment.
CREATE TABLE payment_actions (
    id         uuid PRIMARY KEY,
    reference  uuid NOT NULL,
    operator   text NOT NULL CHECK (operator <> ''),
    action     text NOT NULL CHECK (action IN ('recheck', 'resolve_succeeded', 'resolve_failed')),
    note       text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX payment_actions_reference_idx ON payment_actions (reference, created_at);

-- When each provider may next be sent a status query, shared by all processes.
CREATE TABLE provider_query_slots (
    network      momo_network PRIMARY KEY,
    next_slot_at timestamptz NOT NULL
);
