// The effects of a review decision on a revision. The review package authorizes and records it.

package course

import (
	"cmp"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/instructor"
)

// Submission is a locked course with its revision in review.
type Submission struct {
	Course   Course
	Revision Revision
}

// LockSubmission locks a course whose open revision is in review under submissionID.
func LockSubmission(tx *gorm.DB, courseID, submissionID uuid.UUID) (Submission, error) {
	course, err := lockCourse(tx, courseID)
	if err != nil {
		return Submission{}, err
	}
	var revision Revision
	err = tx.Take(&revision, "course_id = ? AND status = ? AND submission_id = ?", courseID, RevisionInReview, submissionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Submission{}, instructor.ErrStaleDecision
	}
	return Submission{Course: course, Revision: revision}, err
}

// ApproveSubmission makes the submitted revision live, and deletes the one that it replaces.
func ApproveSubmission(tx *gorm.DB, submission Submission, now time.Time) error {
	course, revision := submission.Course, submission.Revision
	application, err := instructor.FindApplication(tx, course.InstructorID)
	if err != nil {
		return err
	}
	if application.Status != instructor.StatusApproved {
		return ErrApplicationNotApproved
	}

	columns := map[string]any{"live_revision_id": revision.ID, "published_at": cmp.Or(course.PublishedAt, &now)}
	if revision.IsRelisting {
		columns["unlisted_at"] = nil
		columns["takedown_reason"] = nil
	}
	if err := updateCourse(tx, course.ID, columns); err != nil {
		return err
	}
	if course.LiveRevisionID != nil {
		if err := deleteRevision(tx, *course.LiveRevisionID); err != nil {
			return err
		}
	}
	if err := updateRevision(tx, revision.ID, map[string]any{"status": RevisionApproved}); err != nil {
		return err
	}
	return syncCatalogEntry(tx, course.ID)
}

// RejectSubmission rejects the submitted revision, and leaves the live one untouched.
func RejectSubmission(tx *gorm.DB, submission Submission, reason string) error {
	return updateRevision(tx, submission.Revision.ID, map[string]any{"status": RevisionRejected, "review_reason": reason})
}

// ReturnToDraft returns the open revision of a rejected applicant's first course to draft.
func ReturnToDraft(tx *gorm.DB, courseID uuid.UUID) error {
	if _, err := lockCourse(tx, courseID); err != nil {
		return err
	}
	err := tx.Model(&Revision{}).Where("course_id = ? AND status <> ?", courseID, RevisionApproved).
		Update("status", RevisionDraft).Error
	if err != nil {
		return fmt.Errorf("return revision to draft: %w", err)
	}
	return nil
}
