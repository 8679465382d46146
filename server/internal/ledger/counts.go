// The counts for the payment metrics.

package ledger

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"ensigo/server/internal/payment"
)

// StateCount is the number of payments of one kind (purchase, payout or refund) in one state.
type StateCount struct {
	Kind  string
	State string
	Count int64
}

// CountStates returns every combination of kind and state, zeros included. The states are
// "unresolved", "overdue" (unresolved after payment.ResolutionTimeout), and "retrying" (a queued
// transfer that replaces a failed one). They overlap.
func CountStates(ctx context.Context, db *gorm.DB) ([]StateCount, error) {
	var counts []StateCount
	err := db.WithContext(ctx).Raw(`
		WITH unresolved AS (
			SELECT 'purchase' AS kind, created_at, 0 AS retry_count FROM purchases WHERE settled_at IS NULL
			UNION ALL
			SELECT kind, created_at, retry_count FROM transfers WHERE settled_at IS NULL
		)
		SELECT kind, state, count(created_at) FILTER (
			WHERE state = 'unresolved' OR (state = 'overdue' AND created_at <= ?) OR (state = 'retrying' AND retry_count > 0)
		) AS count
		FROM unnest('{purchase,payout,refund}'::text[]) AS kinds (kind)
		CROSS JOIN unnest('{unresolved,overdue,retrying}'::text[]) AS states (state)
		LEFT JOIN unresolved USING (kind)
		GROUP BY kind, state ORDER BY kind, state`, db.NowFunc().Add(-payment.ResolutionTimeout)).Scan(&counts).Error
	if err != nil {
		return nil, fmt.Errorf("count payment states: %w", err)
	}
	return counts, nil
}
