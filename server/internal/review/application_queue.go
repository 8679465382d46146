// The queue of applications.

package review

import (
	"context"

	"github.com/google/uuid"

	"ensigo/server/internal/account"
	"ensigo/server/internal/course"
	"ensigo/server/internal/instructor"
	"ensigo/server/internal/pagination"
)

// PendingApplication is an application with its applicant and, if FirstCourseID is set, their first course.
type PendingApplication struct {
	instructor.Application
	ApplicantName     string
	ApplicantPhone    string
	FirstCourseTitle  string
	FirstCourseStatus course.RevisionStatus
}

// ListPendingApplications returns the pending applications, oldest first.
func (s *Service) ListPendingApplications(
	ctx context.Context, actor account.Actor, request pagination.Request,
) (pagination.Page[PendingApplication], error) {
	if err := actor.RequireRole(account.RoleReviewer); err != nil {
		return pagination.Page[PendingApplication]{}, err
	}
	db := s.DB.WithContext(ctx)
	// A pending applicant's course has never been published, so it has exactly one revision.
	query := db.Table("instructor_applications a").
		Select(`a.*, u.name AS applicant_name, u.phone AS applicant_phone,
			r.title AS first_course_title, r.status AS first_course_status`).
		Joins("JOIN users u ON u.id = a.user_id").
		Joins("LEFT JOIN course_revisions r ON r.course_id = a.first_course_id").
		Where("a.status = 'pending'")
	order := pagination.TimeOrder{TimeColumn: "a.submitted_at", IDColumn: "a.id"}
	page, err := pagination.FindByTime(query, request, order, func(application PendingApplication) pagination.TimeKey {
		return pagination.TimeKey{Time: application.SubmittedAt, ID: application.ID}
	})
	if err != nil {
		return page, err
	}

	applicationIDs := make([]uuid.UUID, len(page.Items))
	for index, application := range page.Items {
		applicationIDs[index] = application.ID
	}
	photos, err := instructor.FindPhotos(db, applicationIDs...)
	for index, applicationID := range applicationIDs {
		page.Items[index].Photos = photos[applicationID]
	}
	return page, err
}
