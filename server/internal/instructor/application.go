// Package instructor implements the application to teach, and the payout number that it holds.
package instructor

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/database"
	"ensigo/server/internal/media"
)

// Status is the state of an application.
type Status string

// The states of an application. StatusApproved is final.
const (
	StatusPending  Status = "pending"
	StatusApproved Status = "approved"
	StatusRejected Status = "rejected"
)

// Errors of applications.
var (
	ErrReviewerCannotTeach = apperror.New(apperror.KindForbidden, "reviewer_cannot_teach", "a reviewer cannot apply to teach")
	ErrApplicationRequired = apperror.New(apperror.KindForbidden, "application_required", "the user has not applied to teach")
	ErrNotEditable         = apperror.New(apperror.KindConflict, "application_not_editable",
		"only a rejected application can be changed")
)

// Application is a user's request to teach. Once approved, it is their instructor profile.
type Application struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// SubmissionID changes with each submission, so that a decision names what the reviewer saw.
	SubmissionID  uuid.UUID
	Status        Status
	Reason        *string
	Bio           string
	Enterprises   pq.StringArray `gorm:"type:text[]"`
	YearsFarming  int
	District      string
	MomoNumber    string
	MomoNetwork   string
	FirstCourseID *uuid.UUID
	SubmittedAt   time.Time
	UpdatedAt     time.Time
	Photos        []media.Photo `gorm:"-"`
}

// TableName is the table of Application, for GORM.
func (Application) TableName() string {
	return "instructor_applications"
}

// Service serves applicants and instructors.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Account *account.Service
}

// GetApplication returns the application of actor, or apperror.ErrNotFound.
func (s *Service) GetApplication(ctx context.Context, actor account.Actor) (Application, error) {
	return findWithPhotos(s.DB.WithContext(ctx), actor.UserID)
}

// FindApplication returns the application of a user without its photos, or apperror.ErrNotFound.
func FindApplication(tx *gorm.DB, userID uuid.UUID) (Application, error) {
	var application Application
	err := tx.Take(&application, "user_id = ?", userID).Error
	return application, database.MapNotFound(err)
}

// LockApplication is FindApplication with a row lock.
// A transaction that also locks a course must lock the application first.
func LockApplication(tx *gorm.DB, userID uuid.UUID) (Application, error) {
	return FindApplication(tx.Clauses(database.ForUpdate), userID)
}

// RequireApplication is LockApplication for an operation that ErrApplicationRequired refuses to other users.
func RequireApplication(tx *gorm.DB, userID uuid.UUID) (Application, error) {
	application, err := LockApplication(tx, userID)
	if errors.Is(err, apperror.ErrNotFound) {
		return Application{}, ErrApplicationRequired
	}
	return application, err
}

// SetFirstCourse records the one course that a pending applicant may create.
func SetFirstCourse(tx *gorm.DB, application Application, courseID uuid.UUID) error {
	return updateApplication(tx, application, map[string]any{"first_course_id": courseID})
}

// DeleteUserData deletes the application of a user, with their payout number.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&Application{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete application: %w", err)
	}
	return nil
}

func findWithPhotos(tx *gorm.DB, userID uuid.UUID) (Application, error) {
	application, err := FindApplication(tx, userID)
	if err != nil {
		return Application{}, err
	}
	photos, err := FindPhotos(tx, application.ID)
	application.Photos = photos[application.ID]
	return application, err
}

func updateApplication(tx *gorm.DB, application Application, columns map[string]any) error {
	if err := tx.Model(&Application{ID: application.ID}).Updates(columns).Error; err != nil {
		return fmt.Errorf("update application: %w", err)
	}
	return nil
}
