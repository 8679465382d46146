// Submitting the open revision for review, and withdrawing it.

package course

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/database"
)

// SubmitCourse freezes the open revision for review. Repeating it changes nothing.
// An unlisted course with no open revision is submitted as it is, to be relisted.
func (s *Service) SubmitCourse(ctx context.Context, actor account.Actor, courseID uuid.UUID) (Authored, error) {
	return s.changeAuthored(ctx, actor, courseID, func(tx *gorm.DB, authored Authored) (err error) {
		switch authored.Revision.Status {
		case RevisionInReview:
			return nil
		case RevisionRejected:
			return ErrInvalidTransition.WithMessage("a rejected revision must be edited before it is submitted")
		case RevisionApproved:
			if authored.UnlistedAt == nil {
				return ErrInvalidTransition.WithMessage("the published course has no open revision")
			}
			if authored.Revision, err = openRevision(tx, authored.Revision); err != nil {
				return err
			}
		case RevisionDraft:
		}

		if blockers := authored.ListSubmitBlockers(); len(blockers) > 0 {
			return ErrIncomplete.WithMessage(fmt.Sprintf("the revision has submitBlockers %v", blockers))
		}
		return updateRevision(tx, authored.Revision.ID, map[string]any{
			"status":        RevisionInReview,
			"submission_id": uuid.New(),
			"submitted_at":  database.GetTimestamp(s.Clock),
			"review_reason": nil,
			"is_relisting":  authored.UnlistedAt != nil,
			"thumbnail_key": authored.Revision.GetThumbnailKey(),
		})
	})
}

// WithdrawCourse returns a submitted revision to draft. Repeating it changes nothing.
func (s *Service) WithdrawCourse(ctx context.Context, actor account.Actor, courseID uuid.UUID) (Authored, error) {
	return s.changeAuthored(ctx, actor, courseID, func(tx *gorm.DB, authored Authored) error {
		if status := authored.Revision.Status; status != RevisionInReview && status != RevisionDraft {
			return ErrInvalidTransition.WithMessage("the revision is already " + string(status))
		}
		return updateRevision(tx, authored.Revision.ID, map[string]any{"status": RevisionDraft})
	})
}
