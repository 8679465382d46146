// Package course implements authoring with revisions, the catalog with its search, and ratings.
//
// Learners see a course's live revision. Its author edits the open revision, which replaces the
// live one when a reviewer approves it.
package course

import (
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ensigo/server/internal/database"
)

// Status is the state of a course as its author sees it.
type Status string

// The states of a course that has a live revision. Until then it has the status of its open revision.
const (
	StatusPublished Status = "published"
	StatusUnlisted  Status = "unlisted"
)

// snapshotOptions makes the statements of a transaction read the same committed state.
var snapshotOptions = &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}

// Course holds what does not change between revisions.
type Course struct {
	ID             uuid.UUID
	InstructorID   uuid.UUID
	LiveRevisionID *uuid.UUID
	// Version rises with each change of the content that the editor shows.
	Version        int
	PublishedAt    *time.Time
	UnlistedAt     *time.Time
	TakedownReason *string
	CreatedAt      time.Time
}

// Service serves learners and authors.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
}

// GetStatus returns the status of c, given the status of its open revision or else of its live one.
func (c Course) GetStatus(revisionStatus RevisionStatus) Status {
	switch {
	case c.LiveRevisionID == nil:
		return Status(revisionStatus)
	case c.UnlistedAt != nil:
		return StatusUnlisted
	default:
		return StatusPublished
	}
}

// lockCourse serializes every change to a course and its revisions.
func lockCourse(tx *gorm.DB, courseID uuid.UUID) (Course, error) {
	var course Course
	err := tx.Clauses(database.ForUpdate).Take(&course, "id = ?", courseID).Error
	return course, database.MapNotFound(err)
}

func updateCourse(tx *gorm.DB, courseID uuid.UUID, columns map[string]any) error {
	if err := tx.Model(&Course{ID: courseID}).Updates(columns).Error; err != nil {
		return fmt.Errorf("update course: %w", err)
	}
	return nil
}

func incrementVersion(tx *gorm.DB, course Course) error {
	return updateCourse(tx, course.ID, map[string]any{"version": course.Version + 1})
}
