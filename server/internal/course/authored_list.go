// The list of an author's courses.

package course

import (
	"context"
	"time"

	"ensigo/server/internal/account"
	"ensigo/server/internal/pagination"
)

// AuthoredSummary describes a course by its open revision, or else its live revision.
type AuthoredSummary struct {
	Course
	Title          string
	ThumbnailKey   *string
	RevisionStatus RevisionStatus
	ReviewReason   *string
	LearnerCount   int
	// SubmittedAt is set only while the revision is in review.
	SubmittedAt *time.Time
	UpdatedAt   time.Time
}

const authoredSummaryColumns = `
	c.*, r.title, r.status AS revision_status, r.updated_at,
	coalesce(r.review_reason, c.takedown_reason) AS review_reason,
	CASE r.status WHEN 'in_review' THEN r.submitted_at END AS submitted_at,
	coalesce(r.thumbnail_key, (
		SELECT v.poster_key FROM revision_lessons l JOIN videos v ON v.id = l.video_id
		WHERE l.revision_id = r.id AND l.position = 0
	)) AS thumbnail_key,
	coalesce((SELECT sale_count FROM course_sales WHERE course_id = c.id), 0) AS learner_count`

// latestRevisionJoin joins courses c to r, the open revision of each or else its live revision.
const latestRevisionJoin = `
	LEFT JOIN LATERAL (
		SELECT * FROM course_revisions WHERE course_id = c.id ORDER BY status = 'approved' LIMIT 1
	) r ON true`

// ListAuthoredCourses returns the courses of actor, newest first.
func (s *Service) ListAuthoredCourses(
	ctx context.Context, actor account.Actor, request pagination.Request,
) (pagination.Page[AuthoredSummary], error) {
	query := s.DB.WithContext(ctx).Table("courses c").
		Select(authoredSummaryColumns).
		Joins(latestRevisionJoin).
		Where("c.instructor_id = ?", actor.UserID)
	order := pagination.TimeOrder{TimeColumn: "c.created_at", IDColumn: "c.id", Descending: true}
	return pagination.FindByTime(query, request, order, func(summary AuthoredSummary) pagination.TimeKey {
		return pagination.TimeKey{Time: summary.CreatedAt, ID: summary.ID}
	})
}
