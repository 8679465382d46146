// Removing published content, with a reason.

package review

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/course"
	"ensigo/server/internal/notification"
	"ensigo/server/internal/short"
)

// TakeDownCourse unlists a course. Its buyers keep it.
func (s *Service) TakeDownCourse(ctx context.Context, actor account.Actor, courseID uuid.UUID, reason string) error {
	takedown := newTakedown(SubjectCourse, courseID, reason)
	return s.applyRecord(ctx, actor, takedown, func(tx *gorm.DB, record Record) (notice, error) {
		offer, err := course.TakeDownCourse(tx, courseID, record.Reason)
		return notice{offer.InstructorID, notification.NewCourseUnlisted(courseID, offer.Title)}, err
	})
}

// TakeDownLesson blocks a live lesson until its video is replaced. Learners see the reason.
func (s *Service) TakeDownLesson(ctx context.Context, actor account.Actor, lessonID uuid.UUID, reason string) error {
	takedown := newTakedown(SubjectLesson, lessonID, reason)
	return s.applyRecord(ctx, actor, takedown, func(tx *gorm.DB, record Record) (notice, error) {
		lesson, err := course.BlockLesson(tx, lessonID, record.Reason)
		return notice{lesson.InstructorID, notification.NewLessonBlocked(lesson.CourseID, lesson.Title)}, err
	})
}

// TakeDownShort removes an approved short from the feed.
func (s *Service) TakeDownShort(ctx context.Context, actor account.Actor, shortID uuid.UUID, reason string) error {
	takedown := newTakedown(SubjectShort, shortID, reason)
	return s.applyRecord(ctx, actor, takedown, func(tx *gorm.DB, record Record) (notice, error) {
		removed, err := short.TakeDown(tx, shortID, record.Reason)
		return notice{removed.AuthorID, notification.NewShortRemoved(removed.Title)}, err
	})
}

func newTakedown(kind SubjectKind, subjectID uuid.UUID, reason string) Record {
	return Record{SubjectKind: kind, SubjectID: subjectID, Outcome: OutcomeTakedown, Reason: reason}
}
