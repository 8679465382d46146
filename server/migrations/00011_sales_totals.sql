-- Running totals of earnings, written with each one, so that no screen sums an instructor's sales.
-- They are not columns of courses or users, whose rows a sale must not lock.

-- +goose Up
CREATE TABLE course_sales (
    course_id     uuid PRIMARY KEY REFERENCES courses,
    instructor_id uuid NOT NULL REFERENCES users,
    sale_count    integer NOT NULL,
    gross_ugx     bigint NOT NULL,
    share_ugx     bigint NOT NULL
);
CREATE INDEX course_sales_instructor_id_idx ON course_sales (instructor_id);

-- start_date is midnight on a Monday in Kampala.
CREATE TABLE weekly_earnings (
    instructor_id uuid NOT NULL REFERENCES users,
    start_date    timestamptz NOT NULL,
    share_ugx     bigint NOT NULL,
    PRIMARY KEY (instructor_id, start_date)
);

CREATE INDEX transfers_payout_totals_idx ON transfers (user_id, status) INCLUDE (amount_ugx) WHERE kind = 'payout';
