// The length of each queue, and the queue of shorts.

package review

import (
	"context"
	"fmt"

	"ensigo/server/internal/account"
	"ensigo/server/internal/database"
	"ensigo/server/internal/pagination"
	"ensigo/server/internal/short"
)

// Counts holds the length of each queue.
type Counts struct {
	ApplicationCount   int
	CourseCount        int
	ShortCount         int
	OverdueThreadCount int
}

const countsQuery = `
	SELECT (SELECT count(*) FROM instructor_applications WHERE status = 'pending') AS application_count,
		(SELECT count(*) FROM course_revisions WHERE status = 'in_review') AS course_count,
		(SELECT count(*) FROM (?) pending_shorts) AS short_count,
		(SELECT count(*) FROM threads WHERE status = 'waiting' AND due_at <= ?) AS overdue_thread_count`

// GetCounts returns the length of each queue.
func (s *Service) GetCounts(ctx context.Context, actor account.Actor) (Counts, error) {
	if err := actor.RequireRole(account.RoleReviewer); err != nil {
		return Counts{}, err
	}
	db := s.DB.WithContext(ctx)
	var counts Counts
	if err := db.Raw(countsQuery, short.SelectPending(db), database.GetTimestamp(s.Clock)).Take(&counts).Error; err != nil {
		return Counts{}, fmt.Errorf("count queues: %w", err)
	}
	return counts, nil
}

// ListPendingShorts returns the shorts in review whose video is ready, oldest first.
func (s *Service) ListPendingShorts(
	ctx context.Context, actor account.Actor, request pagination.Request,
) (pagination.Page[short.Short], error) {
	if err := actor.RequireRole(account.RoleReviewer); err != nil {
		return pagination.Page[short.Short]{}, err
	}
	return short.ListPending(s.DB.WithContext(ctx), request)
}
