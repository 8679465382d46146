// Submitting an application, for the first time or after a rejection.

package instructor

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/database"
	"ensigo/server/internal/media"
	"ensigo/server/internal/phone"
	"ensigo/server/internal/usertext"
)

// Form is what an applicant enters.
type Form struct {
	Bio          string
	Enterprises  []string
	YearsFarming int
	District     string
	MomoNumber   string
	MomoNetwork  string
	PhotoIDs     []uuid.UUID
}

// SubmitApplication makes the application of actor pending. Repeating a pending submission returns it.
func (s *Service) SubmitApplication(ctx context.Context, actor account.Actor, form Form) (Application, error) {
	form, err := cleanForm(form)
	if err != nil {
		return Application{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := checkApplicant(tx, actor.UserID); err != nil {
			return err
		}
		application, err := findWithPhotos(tx, actor.UserID)
		switch {
		case errors.Is(err, apperror.ErrNotFound):
			return s.saveSubmission(tx, Application{ID: uuid.New(), UserID: actor.UserID}, form)
		case err != nil:
			return err
		case application.Status == StatusRejected:
			return s.saveSubmission(tx, application, form)
		case application.Status == StatusPending && application.matchesForm(form):
			return nil
		default:
			return ErrNotEditable
		}
	})
	if err != nil {
		return Application{}, err
	}
	return s.GetApplication(ctx, actor)
}

// checkApplicant locks the user, which also serializes concurrent first submissions.
func checkApplicant(tx *gorm.DB, userID uuid.UUID) error {
	user, err := account.LockUser(tx, userID)
	switch {
	case err != nil:
		return err
	case user.Role == account.RoleReviewer:
		return ErrReviewerCannotTeach
	case !user.IsProfileComplete():
		return account.ErrProfileIncomplete
	}
	return nil
}

func (s *Service) saveSubmission(tx *gorm.DB, application Application, form Form) error {
	application.SubmissionID = uuid.New()
	application.SubmittedAt = database.GetTimestamp(s.Clock)
	application.Status = StatusPending
	application.Reason = nil
	application.Bio = form.Bio
	application.Enterprises = form.Enterprises
	application.YearsFarming = form.YearsFarming
	application.District = form.District
	application.MomoNumber = form.MomoNumber
	application.MomoNetwork = form.MomoNetwork
	if err := tx.Omit("FirstCourseID").Save(&application).Error; err != nil {
		return fmt.Errorf("save application: %w", err)
	}
	return replacePhotos(tx, application, form.PhotoIDs)
}

func cleanForm(form Form) (Form, error) {
	var err error
	if form.Bio, err = usertext.RequireMultiline("bio", form.Bio, usertext.MaxDescriptionLength); err != nil {
		return Form{}, err
	}
	if form.MomoNumber, err = phone.Parse("momoNumber", form.MomoNumber); err != nil {
		return Form{}, err
	}
	form.Enterprises = slices.Compact(slices.Sorted(slices.Values(form.Enterprises)))
	return form, nil
}

func (a Application) matchesForm(form Form) bool {
	return a.Bio == form.Bio &&
		slices.Equal(a.Enterprises, form.Enterprises) &&
		a.YearsFarming == form.YearsFarming &&
		a.District == form.District &&
		a.MomoNumber == form.MomoNumber &&
		a.MomoNetwork == form.MomoNetwork &&
		slices.EqualFunc(a.Photos, form.PhotoIDs, func(photo media.Photo, id uuid.UUID) bool { return photo.ID == id })
}
