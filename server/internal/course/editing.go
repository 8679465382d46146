// Saving and discarding the open revision.

package course

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
)

// SaveDraft replaces the content of the open revision, opening one if there is none.
// A retry of a save that has already succeeded changes nothing.
func (s *Service) SaveDraft(ctx context.Context, actor account.Actor, courseID uuid.UUID, draft Draft) (Authored, error) {
	draft, err := cleanDraft(draft)
	if err != nil {
		return Authored{}, err
	}
	return s.changeAuthored(ctx, actor, courseID, func(tx *gorm.DB, authored Authored) error {
		switch {
		case authored.Revision.Status == RevisionInReview:
			return ErrRevisionInReview
		case draft.BaseVersion == authored.Version:
			return writeDraft(tx, authored, draft)
		case draft.matchesRevision(authored.Revision):
			return nil
		default:
			return ErrStaleDraft
		}
	})
}

// DiscardDraft deletes the open revision, and with it a course that has never been published.
func (s *Service) DiscardDraft(ctx context.Context, actor account.Actor, courseID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		authored, err := lockAuthored(tx, actor.UserID, courseID)
		if err != nil {
			return err
		}
		if authored.Revision.Status == RevisionInReview {
			return ErrRevisionInReview
		}
		return deleteOpenRevision(tx, authored.Course)
	})
}

func writeDraft(tx *gorm.DB, authored Authored, draft Draft) error {
	if err := checkVideos(tx, authored.InstructorID, draft.Modules); err != nil {
		return err
	}
	thumbnailKey, err := findThumbnailKey(tx, authored.InstructorID, draft.Details)
	if err != nil {
		return err
	}

	revision := authored.Revision
	if !revision.IsOpen() {
		revision = Revision{ID: uuid.New(), CourseID: authored.ID}
	}
	revision.Status = RevisionDraft
	revision.Details = draft.Details
	revision.ThumbnailKey = thumbnailKey
	revision.LessonCount = draft.countLessons()
	if err := tx.Save(&revision).Error; err != nil {
		return fmt.Errorf("save revision: %w", err)
	}
	if err := replaceOutline(tx, revision, draft.Modules); err != nil {
		return err
	}
	if draft.matchesRevision(authored.Revision) {
		return nil
	}
	return incrementVersion(tx, authored.Course)
}

func deleteOpenRevision(tx *gorm.DB, course Course) error {
	if course.LiveRevisionID == nil {
		if err := tx.Delete(&course).Error; err != nil {
			return fmt.Errorf("delete course: %w", err)
		}
		return nil
	}
	result := tx.Delete(&Revision{}, "course_id = ? AND status <> ?", course.ID, RevisionApproved)
	if result.Error != nil {
		return fmt.Errorf("delete open revision: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	return incrementVersion(tx, course)
}
