// A revision: one version of a course's details and outline.

package course

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/database"
)

// RevisionStatus is the state of a revision.
type RevisionStatus string

// The states of a revision. The approved revision is the live one; any other is open.
const (
	RevisionDraft    RevisionStatus = "draft"
	RevisionInReview RevisionStatus = "in_review"
	RevisionRejected RevisionStatus = "rejected"
	RevisionApproved RevisionStatus = "approved"
)

// Details is the part of a revision that is not its outline.
type Details struct {
	Title            string
	Category         string
	Description      string
	PriceUgx         int64
	SpokenLanguage   string
	ThumbnailPhotoID *uuid.UUID
}

// Revision is a row of course_revisions.
type Revision struct {
	Details
	ID       uuid.UUID
	CourseID uuid.UUID
	Status   RevisionStatus
	// SubmissionID changes with each submission, so that a decision names what the reviewer saw.
	SubmissionID *uuid.UUID
	SubmittedAt  *time.Time
	// ReviewReason outlasts edits, so that the author can read it until the next submission.
	ReviewReason *string
	IsRelisting  bool
	ThumbnailKey *string
	LessonCount  int
	UpdatedAt    time.Time
	// Modules is set by loadOutlines.
	Modules []Module `gorm:"-"`
}

// TableName is the table of Revision, for GORM.
func (Revision) TableName() string {
	return "course_revisions"
}

// IsOpen reports whether the revision has yet to be approved.
func (r Revision) IsOpen() bool {
	return r.Status != RevisionApproved
}

// findLatestRevision returns the open revision of a course, or else its live revision, with its outline.
func findLatestRevision(tx *gorm.DB, courseID uuid.UUID) (Revision, error) {
	var revision Revision
	if err := tx.Order("status = 'approved'").Take(&revision, "course_id = ?", courseID).Error; err != nil {
		return Revision{}, database.MapNotFound(err)
	}
	err := loadOutlines(tx, &revision)
	return revision, err
}

// openRevision stores a draft copy of the live revision.
func openRevision(tx *gorm.DB, live Revision) (Revision, error) {
	draft := Revision{
		ID:           uuid.New(),
		CourseID:     live.CourseID,
		Status:       RevisionDraft,
		Details:      live.Details,
		ThumbnailKey: live.ThumbnailKey,
		LessonCount:  live.LessonCount,
		Modules:      live.Modules,
	}
	if err := tx.Create(&draft).Error; err != nil {
		return Revision{}, fmt.Errorf("create revision: %w", err)
	}
	return draft, replaceOutline(tx, draft, toModuleDrafts(live.Modules))
}

func updateRevision(tx *gorm.DB, revisionID uuid.UUID, columns map[string]any) error {
	if err := tx.Model(&Revision{ID: revisionID}).Updates(columns).Error; err != nil {
		return fmt.Errorf("update revision: %w", err)
	}
	return nil
}

func deleteRevision(tx *gorm.DB, revisionID uuid.UUID) error {
	if err := tx.Delete(&Revision{ID: revisionID}).Error; err != nil {
		return fmt.Errorf("delete revision: %w", err)
	}
	return nil
}
