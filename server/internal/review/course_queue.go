// The queue of submitted revisions.

package review

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ensigo/server/internal/account"
	"ensigo/server/internal/pagination"
)

// PendingCourse summarizes a revision in review.
type PendingCourse struct {
	CourseID         uuid.UUID
	RevisionID       uuid.UUID
	Title            string
	Category         string
	ThumbnailKey     string
	AuthorID         uuid.UUID
	AuthorName       string
	PriceUgx         int64
	LessonCount      int
	IsUpdate         bool
	IsAuthorApproved bool
	SubmittedAt      time.Time
}

const pendingCourseColumns = `
	r.course_id, r.id AS revision_id, r.title, r.category, r.thumbnail_key, r.price_ugx, r.lesson_count, r.submitted_at,
	u.id AS author_id, u.name AS author_name, u.role = 'instructor' AS is_author_approved,
	c.live_revision_id IS NOT NULL AS is_update`

// ListPendingCourses returns the revisions in review, oldest first.
func (s *Service) ListPendingCourses(
	ctx context.Context, actor account.Actor, request pagination.Request,
) (pagination.Page[PendingCourse], error) {
	if err := actor.RequireRole(account.RoleReviewer); err != nil {
		return pagination.Page[PendingCourse]{}, err
	}
	query := s.DB.WithContext(ctx).Table("course_revisions r").
		Select(pendingCourseColumns).
		Joins("JOIN courses c ON c.id = r.course_id").
		Joins("JOIN users u ON u.id = c.instructor_id").
		Where("r.status = 'in_review'")
	order := pagination.TimeOrder{TimeColumn: "r.submitted_at", IDColumn: "r.id"}
	return pagination.FindByTime(query, request, order, func(pending PendingCourse) pagination.TimeKey {
		return pagination.TimeKey{Time: pending.SubmittedAt, ID: pending.RevisionID}
	})
}
