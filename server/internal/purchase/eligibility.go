// The rules that refuse a checkout before any charge.

package purchase

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/apperror"
	"ensigo/server/internal/course"
	"ensigo/server/internal/database"
	"ensigo/server/internal/playback"
)

const (
	maxPromptCount = 5
	promptWindow   = 10 * time.Minute
)

// The refusals of a checkout.
var (
	ErrAlreadyOwned       = apperror.New(apperror.KindConflict, "already_owned", "the user already owns the course")
	ErrOwnCourse          = apperror.New(apperror.KindConflict, "own_course", "the user is the instructor of the course")
	ErrPriceChanged       = apperror.New(apperror.KindConflict, "price_changed", "amountUgx is not the current price")
	ErrCourseUnavailable  = apperror.New(apperror.KindConflict, "course_unavailable", "the course is not on sale")
	ErrKeyConflict        = apperror.New(apperror.KindConflict, "id_conflict", "idempotencyKey was used for another course")
	ErrPromptLimitReached = apperror.New(apperror.KindRateLimited, "prompt_limit_reached",
		"payerPhone received 5 payment prompts in 10 minutes")
)

func checkEligibility(tx *gorm.DB, userID uuid.UUID, request Request) error {
	// The lock makes the instructor's deletion wait, so that it sees this purchase and keeps the payout number.
	if err := tx.Exec("SELECT FROM courses WHERE id = ? FOR SHARE", request.CourseID).Error; err != nil {
		return fmt.Errorf("lock course %s: %w", request.CourseID, err)
	}
	offer, err := course.GetOffer(tx, request.CourseID)
	if errors.Is(err, apperror.ErrNotFound) {
		return ErrCourseUnavailable
	}
	if err != nil {
		return err
	}
	isOwned, err := playback.HasEntitlement(tx, userID, request.CourseID)
	switch {
	case err != nil:
		return err
	case isOwned:
		return ErrAlreadyOwned
	case offer.InstructorID == userID:
		return ErrOwnCourse
	case !offer.IsListed:
		return ErrCourseUnavailable
	case offer.PriceUgx != request.AmountUgx:
		return ErrPriceChanged
	}
	return checkPromptLimit(tx, request.PayerPhone)
}

// checkPromptLimit counts across users, since anyone can type any payer number.
func checkPromptLimit(tx *gorm.DB, payerPhone string) error {
	if err := database.LockKey(tx, "payer:"+payerPhone); err != nil {
		return err
	}
	windowStart := tx.NowFunc().Add(-promptWindow)
	var promptTimes []time.Time
	err := tx.Model(&Purchase{}).Where("payer_phone = ? AND created_at > ?", payerPhone, windowStart).
		Order("created_at DESC").Limit(maxPromptCount).Pluck("created_at", &promptTimes).Error
	if err != nil {
		return fmt.Errorf("list recent prompts: %w", err)
	}
	if len(promptTimes) == maxPromptCount {
		return ErrPromptLimitReached.WithRetryAfter(promptTimes[maxPromptCount-1].Sub(windowStart))
	}
	return nil
}
