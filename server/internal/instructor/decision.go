// The effects of a review decision on an application. The review package authorizes and records it.

package instructor

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/database"
)

// ErrStaleDecision reports a decision on a submission that has been decided, withdrawn or replaced.
var ErrStaleDecision = apperror.New(apperror.KindConflict, "stale_decision", "submissionId is no longer in review")

// LockSubmission locks an application that is pending under submissionID.
func LockSubmission(tx *gorm.DB, applicationID, submissionID uuid.UUID) (Application, error) {
	var application Application
	if err := tx.Take(&application, "id = ?", applicationID).Error; err != nil {
		return Application{}, database.MapNotFound(err)
	}
	// An approval updates the user, whose row every transaction locks before the application.
	// If the user was deleted meanwhile, LockApplication reports that.
	if _, err := account.LockUser(tx, application.UserID); err != nil && !errors.Is(err, apperror.ErrUnauthenticated) {
		return Application{}, err
	}
	application, err := LockApplication(tx, application.UserID)
	if err != nil {
		return Application{}, err
	}
	if application.Status != StatusPending || application.SubmissionID != submissionID {
		return Application{}, ErrStaleDecision
	}
	return application, nil
}

// ApproveApplication approves a locked application and makes its user an instructor.
func ApproveApplication(tx *gorm.DB, application Application) error {
	if err := account.SetRole(tx, application.UserID, account.RoleInstructor); err != nil {
		return err
	}
	return updateApplication(tx, application, map[string]any{"status": StatusApproved})
}

// RejectApplication rejects a locked application.
func RejectApplication(tx *gorm.DB, application Application, reason string) error {
	return updateApplication(tx, application, map[string]any{"status": StatusRejected, "reason": reason})
}
