// The queue and state transitions that the review package uses. The caller authorizes the reviewer,
// validates the reason and owns the transaction.

package short

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ensigo/server/internal/apperror"
	"ensigo/server/internal/database"
	"ensigo/server/internal/media"
	"ensigo/server/internal/pagination"
)

// Errors of moderation.
var (
	ErrStaleDecision = apperror.New(apperror.KindConflict, "stale_decision",
		"the short is already decided, or submissionId is not its video's ID")
	ErrNotApproved = apperror.New(apperror.KindConflict, "invalid_transition", "only an approved short can be taken down")
)

// SelectPending returns a query for the shorts in review whose video is ready, to count or extend.
func SelectPending(db *gorm.DB) *gorm.DB {
	return selectShorts(db).Where(`shorts.status = 'in_review' AND "Video".state = 'ready'`)
}

// ListPending returns a page of SelectPending, oldest first.
func ListPending(db *gorm.DB, request pagination.Request) (pagination.Page[Short], error) {
	order := pagination.TimeOrder{TimeColumn: "shorts.created_at", IDColumn: "shorts.id"}
	return pagination.FindByTime(SelectPending(db), request, order, getCreationKey)
}

// Approve publishes a pending short. submissionID is the ID of the video that the reviewer saw.
func Approve(tx *gorm.DB, id, submissionID uuid.UUID, now time.Time) (Short, error) {
	short, err := lockPending(tx, id, submissionID)
	if err != nil {
		return Short{}, err
	}
	short.Status, short.PublishedAt = StatusApproved, &now
	return short, saveStatus(tx, short)
}

// Reject rejects a pending short. submissionID is the ID of the video that the reviewer saw.
func Reject(tx *gorm.DB, id, submissionID uuid.UUID, reason string) (Short, error) {
	short, err := lockPending(tx, id, submissionID)
	if err != nil {
		return Short{}, err
	}
	short.Status, short.ReviewReason = StatusRejected, &reason
	return short, saveStatus(tx, short)
}

// TakeDown removes an approved short from the feed. Its author sees it as rejected, with reason.
func TakeDown(tx *gorm.DB, id uuid.UUID, reason string) (Short, error) {
	short, err := lockShort(tx, id)
	if err != nil {
		return Short{}, err
	}
	if short.Status != StatusApproved {
		return Short{}, ErrNotApproved
	}
	short.Status, short.ReviewReason = StatusRejected, &reason
	return short, saveStatus(tx, short)
}

func lockPending(tx *gorm.DB, id, submissionID uuid.UUID) (Short, error) {
	short, err := lockShort(tx, id)
	switch {
	case err != nil:
		return Short{}, err
	case short.Status != StatusInReview || short.VideoID != submissionID:
		return Short{}, ErrStaleDecision
	case short.Video.State != media.StateReady:
		return Short{}, media.ErrVideoNotReady
	default:
		return short, nil
	}
}

func lockShort(tx *gorm.DB, id uuid.UUID) (Short, error) {
	lock := database.ForUpdate
	lock.Table = clause.Table{Name: clause.CurrentTable}
	var short Short
	err := selectShorts(tx).Clauses(lock).Take(&short, "shorts.id = ?", id).Error
	return short, database.MapNotFound(err)
}

func saveStatus(tx *gorm.DB, short Short) error {
	return tx.Select("status", "review_reason", "published_at").Updates(&short).Error
}
