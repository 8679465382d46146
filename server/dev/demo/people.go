// The demo users and their instructor applications.

package demo

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/instructor"
	"ensigo/server/internal/media"
	"ensigo/server/internal/review"
)

const firstBuyerPhone = 256772500100

// getBuyer wraps around, so any index names a buyer.
func (c content) getBuyer(index int) userContent {
	index %= len(c.Buyers)
	return userContent{Name: c.Buyers[index], Phone: fmt.Sprintf("+%d", firstBuyerPhone+index), District: "Wakiso"}
}

func findActor(db *gorm.DB, person userContent) (account.Actor, error) {
	var user account.User
	if err := db.Take(&user, "phone = ?", person.Phone).Error; err != nil {
		return account.Actor{}, fmt.Errorf("find demo user %q: %w", person.Name, err)
	}
	return account.Actor{UserID: user.ID, Role: user.Role}, nil
}

func createPeople(ctx context.Context, h *history) error {
	h.setAge(60 * day)
	people := slices.Collect(maps.Values(h.data.Users))
	for index := range h.data.Buyers {
		people = append(people, h.data.getBuyer(index))
	}
	for _, person := range people {
		if err := h.createUser(ctx, person); err != nil {
			return err
		}
	}
	if err := h.Account.GrantReviewer(ctx, h.data.Users["reviewer"].Phone); err != nil {
		return err
	}
	for _, person := range people {
		if person.Application == nil {
			continue
		}
		if err := h.submitApplication(ctx, person); err != nil {
			return err
		}
	}
	return nil
}

// createUser skips the sign-in code, and adopts a user who has already signed in with the number.
func (h *history) createUser(ctx context.Context, person userContent) error {
	var user account.User
	err := h.DB.Where(account.User{Phone: person.Phone}).
		Attrs(account.User{ID: uuid.New(), Role: account.RoleLearner, Language: "en", Enterprises: pq.StringArray{}}).
		FirstOrCreate(&user).Error
	if err != nil {
		return err
	}
	update := account.ProfileUpdate{Name: &person.Name, District: &person.District, Enterprises: person.Enterprises}
	_, err = h.Account.UpdateProfile(ctx, account.Actor{UserID: user.ID}, update)
	return err
}

func (h *history) submitApplication(ctx context.Context, person userContent) error {
	h.setAge(50 * day)
	if person.Application.IsPending {
		h.setAge(2 * day)
	}
	applicant, err := findActor(h.DB, person)
	if err != nil {
		return err
	}
	form := instructor.Form{
		Bio: person.Application.Bio, YearsFarming: person.Application.YearsFarming,
		Enterprises: person.Enterprises, District: person.District, MomoNumber: person.Phone, MomoNetwork: "MTN",
	}
	for _, scene := range person.Application.Photos {
		photoID, err := h.savePicture(ctx, applicant, media.PurposeFarm, scene)
		if err != nil {
			return err
		}
		form.PhotoIDs = append(form.PhotoIDs, photoID)
	}
	application, err := h.Instructor.SubmitApplication(ctx, applicant, form)
	if err != nil || person.Application.IsPending {
		return err
	}
	return h.approveSubmission(ctx, h.Review.DecideApplication, application.ID, application.SubmissionID)
}

type decideFunc func(context.Context, account.Actor, uuid.UUID, review.Decision) error

func (h *history) approveSubmission(ctx context.Context, decide decideFunc, subjectID, submissionID uuid.UUID) error {
	reviewer, err := findActor(h.DB, h.data.Users["reviewer"])
	if err != nil {
		return err
	}
	return decide(ctx, reviewer, subjectID, review.Decision{SubmissionID: submissionID, Outcome: review.OutcomeApprove})
}
