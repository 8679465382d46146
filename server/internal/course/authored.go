// A course as its author sees it.

package course

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/database"
	"ensigo/server/internal/instructor"
	"ensigo/server/internal/media"
)

// SubmitBlocker is a reason why a revision cannot be submitted.
type SubmitBlocker string

// The reasons why a revision cannot be submitted.
const (
	BlockerNoDescription       SubmitBlocker = "no_description"
	BlockerNoModules           SubmitBlocker = "no_modules"
	BlockerEmptyModule         SubmitBlocker = "empty_module"
	BlockerLessonNotReady      SubmitBlocker = "lesson_not_ready"
	BlockerApplicationRejected SubmitBlocker = "application_rejected"
)

// Authored is a course with its open revision, or else its live revision.
type Authored struct {
	Course
	ApplicationStatus instructor.Status
	Revision          Revision `gorm:"-"`
}

// GetAuthoredCourse returns a course of actor, or apperror.ErrNotFound.
func (s *Service) GetAuthoredCourse(ctx context.Context, actor account.Actor, courseID uuid.UUID) (Authored, error) {
	var authored Authored
	// One snapshot, so that Version describes the content that is returned with it.
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		authored, err = findAuthored(tx, actor.UserID, courseID)
		return err
	}, snapshotOptions)
	return authored, err
}

// GetReviewReason returns the reason for the latest rejection or takedown, if it still applies.
func (a Authored) GetReviewReason() *string {
	return cmp.Or(a.Revision.ReviewReason, a.TakedownReason)
}

// ListSubmitBlockers returns what the author must fix before submitting. It never returns nil.
func (a Authored) ListSubmitBlockers() []SubmitBlocker {
	blockers := []SubmitBlocker{}
	if a.Revision.Description == "" {
		blockers = append(blockers, BlockerNoDescription)
	}
	if len(a.Revision.Modules) == 0 {
		blockers = append(blockers, BlockerNoModules)
	}
	if slices.ContainsFunc(a.Revision.Modules, func(module Module) bool { return len(module.Lessons) == 0 }) {
		blockers = append(blockers, BlockerEmptyModule)
	}
	if slices.ContainsFunc(a.Revision.listLessons(), func(lesson Lesson) bool {
		return lesson.Video == nil || lesson.Video.State != media.StateReady
	}) {
		blockers = append(blockers, BlockerLessonNotReady)
	}
	if a.ApplicationStatus == instructor.StatusRejected {
		blockers = append(blockers, BlockerApplicationRejected)
	}
	return blockers
}

func findAuthored(tx *gorm.DB, authorID, courseID uuid.UUID) (Authored, error) {
	var authored Authored
	err := tx.Table("courses c").
		Select("c.*, a.status AS application_status").
		Joins("JOIN instructor_applications a ON a.user_id = c.instructor_id").
		Where("c.id = ? AND c.instructor_id = ?", courseID, authorID).
		Take(&authored).Error
	if err != nil {
		return Authored{}, database.MapNotFound(err)
	}
	authored.Revision, err = findLatestRevision(tx, courseID)
	return authored, err
}

// lockAuthored locks the author's application and then their course.
func lockAuthored(tx *gorm.DB, authorID, courseID uuid.UUID) (Authored, error) {
	application, err := instructor.LockApplication(tx, authorID)
	if err != nil {
		return Authored{}, err
	}
	course, err := lockCourse(tx, courseID)
	if err != nil {
		return Authored{}, err
	}
	if course.InstructorID != authorID {
		return Authored{}, apperror.ErrNotFound
	}
	revision, err := findLatestRevision(tx, courseID)
	return Authored{Course: course, ApplicationStatus: application.Status, Revision: revision}, err
}

// changeAuthored runs change on a locked course of actor, and returns the course as change left it.
func (s *Service) changeAuthored(
	ctx context.Context, actor account.Actor, courseID uuid.UUID, change func(*gorm.DB, Authored) error,
) (Authored, error) {
	var result Authored
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		authored, err := lockAuthored(tx, actor.UserID, courseID)
		if err != nil {
			return err
		}
		if err := change(tx, authored); err != nil {
			return err
		}
		if result, err = findAuthored(tx, actor.UserID, courseID); err != nil {
			return fmt.Errorf("reload course: %w", err)
		}
		return nil
	})
	return result, err
}
