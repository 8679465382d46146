// Approving and rejecting submissions. A second or stale decision fails with the code stale_decision.

package review

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/course"
	"ensigo/server/internal/instructor"
	"ensigo/server/internal/notification"
	"ensigo/server/internal/short"
)

// Decision approves or rejects the submission that a reviewer saw.
type Decision struct {
	SubmissionID uuid.UUID
	Outcome      Outcome
	Reason       string
}

// DecideApplication makes an applicant an instructor, or rejects them and returns their first course to draft.
func (s *Service) DecideApplication(ctx context.Context, actor account.Actor, applicationID uuid.UUID, decision Decision) error {
	return s.applyRecord(ctx, actor, decision.toRecord(SubjectApplication, applicationID), applyToApplication)
}

// DecideCourse publishes or rejects the submitted revision of a course.
func (s *Service) DecideCourse(ctx context.Context, actor account.Actor, courseID uuid.UUID, decision Decision) error {
	return s.applyRecord(ctx, actor, decision.toRecord(SubjectCourse, courseID), applyToCourse)
}

// DecideShort publishes or rejects a short.
func (s *Service) DecideShort(ctx context.Context, actor account.Actor, shortID uuid.UUID, decision Decision) error {
	return s.applyRecord(ctx, actor, decision.toRecord(SubjectShort, shortID), applyToShort)
}

func (d Decision) toRecord(kind SubjectKind, subjectID uuid.UUID) Record {
	return Record{SubjectKind: kind, SubjectID: subjectID, SubmissionID: &d.SubmissionID, Outcome: d.Outcome, Reason: d.Reason}
}

func applyToApplication(tx *gorm.DB, record Record) (notice, error) {
	application, err := instructor.LockSubmission(tx, record.SubjectID, *record.SubmissionID)
	if err != nil {
		return notice{}, err
	}
	if record.Outcome == OutcomeApprove {
		return notice{application.UserID, notification.NewApplicationApproved()}, instructor.ApproveApplication(tx, application)
	}
	if application.FirstCourseID != nil {
		if err := course.ReturnToDraft(tx, *application.FirstCourseID); err != nil {
			return notice{}, err
		}
	}
	err = instructor.RejectApplication(tx, application, record.Reason)
	return notice{application.UserID, notification.NewApplicationRejected()}, err
}

func applyToCourse(tx *gorm.DB, record Record) (notice, error) {
	submission, err := course.LockSubmission(tx, record.SubjectID, *record.SubmissionID)
	if err != nil {
		return notice{}, err
	}
	authorID, title := submission.Course.InstructorID, submission.Revision.Title
	if record.Outcome == OutcomeApprove {
		err = course.ApproveSubmission(tx, submission, record.DecidedAt)
		return notice{authorID, notification.NewCourseApproved(record.SubjectID, title)}, err
	}
	err = course.RejectSubmission(tx, submission, record.Reason)
	return notice{authorID, notification.NewCourseRejected(record.SubjectID, title)}, err
}

func applyToShort(tx *gorm.DB, record Record) (notice, error) {
	if record.Outcome == OutcomeApprove {
		approved, err := short.Approve(tx, record.SubjectID, *record.SubmissionID, record.DecidedAt)
		return notice{approved.AuthorID, notification.NewShortApproved(approved.Title)}, err
	}
	rejected, err := short.Reject(tx, record.SubjectID, *record.SubmissionID, record.Reason)
	return notice{rejected.AuthorID, notification.NewShortRejected(rejected.Title)}, err
}
