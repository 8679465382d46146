// The errors of courses.

package course

import "ensigo/server/internal/apperror"

// Errors of authoring.
var (
	ErrApplicationNotApproved = apperror.New(apperror.KindConflict, "application_not_approved",
		"the author's application is not approved")
	ErrFirstCourseExists = apperror.New(apperror.KindConflict, "first_course_exists",
		"a pending applicant may create only one course")
	ErrRevisionInReview = apperror.New(apperror.KindConflict, "revision_in_review",
		"a submitted revision must be withdrawn before it is changed")
	ErrStaleDraft = apperror.New(apperror.KindConflict, "stale_draft",
		"baseVersion is not the current version of the course")
	ErrIncomplete        = apperror.New(apperror.KindConflict, "course_incomplete", "the revision has submitBlockers")
	ErrInvalidTransition = apperror.New(apperror.KindConflict, "invalid_transition",
		"the state of the course does not allow this operation")
)

// ErrNotEntitled refuses an operation that is only for buyers of the course.
var ErrNotEntitled = apperror.New(apperror.KindForbidden, "not_entitled", "the user does not own the course")
