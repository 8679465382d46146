// Creating a course, and the rule that limits an applicant to one.

package course

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/instructor"
)

// CreateCourse creates a draft under a client-generated ID, or returns actor's course with that ID.
func (s *Service) CreateCourse(ctx context.Context, actor account.Actor, courseID uuid.UUID, details Details) (Authored, error) {
	details, err := cleanDetails(details)
	if err != nil {
		return Authored{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		application, err := instructor.RequireApplication(tx, actor.UserID)
		if err != nil {
			return err
		}
		return insertCourse(tx, application, courseID, details)
	})
	if err != nil {
		return Authored{}, err
	}

	authored, err := s.GetAuthoredCourse(ctx, actor, courseID)
	if errors.Is(err, apperror.ErrNotFound) {
		return Authored{}, apperror.ErrIDConflict
	}
	return authored, err
}

// insertCourse does nothing if courseID is taken.
func insertCourse(tx *gorm.DB, application instructor.Application, courseID uuid.UUID, details Details) error {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).
		Create(&Course{ID: courseID, InstructorID: application.UserID, Version: 1})
	if result.Error != nil {
		return fmt.Errorf("create course: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	if err := authorizeNewCourse(tx, application, courseID); err != nil {
		return err
	}

	thumbnailKey, err := findThumbnailKey(tx, application.UserID, details)
	if err != nil {
		return err
	}
	revision := Revision{ID: uuid.New(), CourseID: courseID, Status: RevisionDraft, Details: details, ThumbnailKey: thumbnailKey}
	if err := tx.Create(&revision).Error; err != nil {
		return fmt.Errorf("create first revision: %w", err)
	}
	return nil
}

// authorizeNewCourse records courseID as the first course of a pending applicant.
func authorizeNewCourse(tx *gorm.DB, application instructor.Application, courseID uuid.UUID) error {
	switch {
	case application.Status == instructor.StatusApproved:
		return nil
	case application.Status == instructor.StatusRejected:
		return ErrApplicationNotApproved
	case application.FirstCourseID != nil:
		return ErrFirstCourseExists
	default:
		return instructor.SetFirstCourse(tx, application, courseID)
	}
}
