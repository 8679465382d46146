package ledger_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/ledger"
)

func TestAuditNamesEachKindOfViolation(t *testing.T) {
	t.Parallel()
	for expectedInvariant, corruptionSQL := range map[string]string{
		"exactly one sale or one refund": "UPDATE transfers SET status = 'failed', settled_at = created_at WHERE kind = 'refund'",
		"at most one earning per course": `
			INSERT INTO earnings
			SELECT gen_random_uuid(), instructor_id, course_id, transfers.purchase_id, gross_ugx, share_ugx, NULL, now()
			FROM earnings, transfers WHERE kind = 'refund'`,
		"an entitlement comes from a sale": `
			UPDATE entitlements SET purchase_id = (SELECT purchase_id FROM transfers WHERE kind = 'refund')`,
		"a sale has an entitlement": "DELETE FROM entitlements",
		"an earning has the amount": "UPDATE earnings SET gross_ugx = 20001",
		"a refund has the amount":   "UPDATE transfers SET amount_ugx = 1 WHERE kind = 'refund'",
		"is the sum of its instructor's earning": `
			UPDATE transfers SET status = 'failed', settled_at = created_at WHERE kind = 'payout'`,
		"share equals paid plus queued": "UPDATE earnings SET payout_id = NULL",
		"the sales totals of a course":  "DELETE FROM course_sales",
		"weekly earnings add up":        "UPDATE weekly_earnings SET share_ugx = 1",
		"a reference belongs to one payment": `
			UPDATE transfers SET reference = (SELECT reference FROM purchases LIMIT 1) WHERE kind = 'payout'`,
		"a queued transfer has a next check": "UPDATE transfers SET next_check_at = NULL",
		"deleted user has no phone number":   "UPDATE users SET phone = NULL, deleted_at = now()",
	} {
		t.Run(expectedInvariant, func(t *testing.T) {
			f := newFixture(t)
			f.PayTwice(f.buyer, f.course)
			f.RunNextBatch()
			f.RequireConsistentLedger()
			require.NoError(t, f.DB.Exec(corruptionSQL).Error)

			actual, err := ledger.Audit(t.Context(), f.DB)

			require.NoError(t, err)
			require.Contains(t, fmt.Sprint(actual), expectedInvariant)
		})
	}
}
