// The invariants of the ledger, each with a query that selects the rows that break it.

package ledger

var invariants = []struct {
	description  string
	violationSQL string
}{
	{"a succeeded purchase is exactly one sale or one refund, and no other purchase is either", `
		SELECT purchases.reference FROM purchases
		LEFT JOIN earnings ON earnings.purchase_id = purchases.id
		LEFT JOIN transfers AS refunds ON refunds.purchase_id = purchases.id AND refunds.status <> 'failed'
		GROUP BY purchases.id
		HAVING count(earnings.id) + count(refunds.id) <> (purchases.status = 'succeeded')::integer`},

	{"a user has at most one earning per course", `
		SELECT purchases.user_id FROM earnings JOIN purchases ON purchases.id = earnings.purchase_id
		GROUP BY purchases.user_id, purchases.course_id HAVING count(*) > 1`},

	{"an entitlement comes from a sale of that course to that user", `
		SELECT purchases.reference FROM entitlements
		JOIN purchases ON purchases.id = entitlements.purchase_id
		LEFT JOIN earnings ON earnings.purchase_id = purchases.id
		WHERE earnings.id IS NULL OR (purchases.user_id, purchases.course_id) <> (entitlements.user_id, entitlements.course_id)`},

	{"a sale has an entitlement, unless its buyer is deleted", `
		SELECT purchases.reference FROM earnings
		JOIN purchases ON purchases.id = earnings.purchase_id
		JOIN users ON users.id = purchases.user_id
		WHERE users.deleted_at IS NULL AND NOT EXISTS (SELECT FROM entitlements WHERE purchase_id = purchases.id)`},

	{"an earning has the amount, course and instructor of its purchase", `
		SELECT purchases.reference FROM earnings
		JOIN purchases ON purchases.id = earnings.purchase_id
		JOIN courses ON courses.id = purchases.course_id
		WHERE (earnings.gross_ugx, earnings.course_id, earnings.instructor_id)
		   <> (purchases.amount_ugx, courses.id, courses.instructor_id)`},

	{"a refund has the amount and user of its purchase", `
		SELECT transfers.reference FROM transfers JOIN purchases ON purchases.id = transfers.purchase_id
		WHERE (transfers.amount_ugx, transfers.user_id) <> (purchases.amount_ugx, purchases.user_id)`},

	{"a queued or sent payout is the sum of its instructor's earnings, and no other transfer holds any", `
		SELECT transfers.reference FROM transfers LEFT JOIN earnings ON earnings.payout_id = transfers.id
		GROUP BY transfers.id
		HAVING bool_or(earnings.instructor_id <> transfers.user_id)
		    OR coalesce(sum(earnings.share_ugx), 0) <>
		       CASE WHEN transfers.kind = 'payout' AND transfers.status <> 'failed' THEN transfers.amount_ugx ELSE 0 END`},

	{"an instructor's share equals paid plus queued plus pending", `
		SELECT user_id FROM (
			SELECT instructor_id AS user_id, share_ugx AS difference_ugx FROM earnings
			UNION ALL SELECT instructor_id, -share_ugx FROM earnings WHERE payout_id IS NULL
			UNION ALL SELECT user_id, -amount_ugx FROM transfers WHERE kind = 'payout' AND status <> 'failed'
		) AS amounts GROUP BY user_id HAVING sum(difference_ugx) <> 0`},

	{"the sales totals of a course are the sums of its earnings", `
		SELECT course_id FROM course_sales AS totals
		FULL JOIN (
			SELECT course_id, count(*) AS sale_count, sum(gross_ugx) AS gross_ugx, sum(share_ugx) AS share_ugx
			FROM earnings GROUP BY course_id
		) AS sums USING (course_id)
		WHERE (totals.sale_count, totals.gross_ugx, totals.share_ugx)
		      IS DISTINCT FROM (sums.sale_count, sums.gross_ugx, sums.share_ugx)`},

	{"an instructor's weekly earnings add up to their share", `
		SELECT instructor_id FROM (
			SELECT instructor_id, share_ugx FROM earnings UNION ALL SELECT instructor_id, -share_ugx FROM weekly_earnings
		) AS amounts GROUP BY instructor_id HAVING sum(share_ugx) <> 0`},

	{"a reference belongs to one payment", `
		SELECT reference FROM payments GROUP BY reference HAVING count(*) > 1`},

	{"a queued transfer has a next check", `
		SELECT reference FROM transfers WHERE status = 'queued' AND next_check_at IS NULL`},

	{"a final payment of a deleted user has no phone number", `
		SELECT reference FROM payments JOIN users ON users.id = payments.user_id
		WHERE users.deleted_at IS NOT NULL AND payments.settled_at IS NOT NULL AND payments.phone IS NOT NULL`},
}
