// Writing the modules and lessons of a revision.

package course

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ensigo/server/internal/apperror"
)

type revisionModule struct {
	RevisionID uuid.UUID
	ModuleID   uuid.UUID
	Position   int
	Title      string
}

type revisionLesson struct {
	RevisionID uuid.UUID
	LessonID   uuid.UUID
	ModuleID   uuid.UUID
	Position   int
	Title      string
	VideoID    *uuid.UUID
}

type lessonIdentity struct {
	ID       uuid.UUID
	CourseID uuid.UUID
}

func (lessonIdentity) TableName() string {
	return "lessons"
}

func replaceOutline(tx *gorm.DB, revision Revision, modules []ModuleDraft) error {
	var moduleRows []revisionModule
	var lessonRows []revisionLesson
	for position, module := range modules {
		moduleRows = append(moduleRows, revisionModule{revision.ID, module.ID, position, module.Title})
		for _, lesson := range module.Lessons {
			lessonRows = append(lessonRows,
				revisionLesson{revision.ID, lesson.ID, module.ID, len(lessonRows), lesson.Title, lesson.VideoID})
		}
	}

	if err := tx.Delete(&revisionModule{}, "revision_id = ?", revision.ID).Error; err != nil {
		return fmt.Errorf("delete modules: %w", err)
	}
	if len(moduleRows) == 0 {
		return nil
	}
	if err := tx.Create(&moduleRows).Error; err != nil {
		return fmt.Errorf("create modules: %w", err)
	}
	return createLessons(tx, revision.CourseID, lessonRows)
}

// createLessons registers each new lesson ID to the course, and refuses an ID of another course.
func createLessons(tx *gorm.DB, courseID uuid.UUID, rows []revisionLesson) error {
	if len(rows) == 0 {
		return nil
	}
	identities := make([]lessonIdentity, len(rows))
	lessonIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		identities[index] = lessonIdentity{row.LessonID, courseID}
		lessonIDs[index] = row.LessonID
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&identities).Error; err != nil {
		return fmt.Errorf("register lesson IDs: %w", err)
	}

	var conflictCount int64
	err := tx.Model(&lessonIdentity{}).Where("id IN ? AND course_id <> ?", lessonIDs, courseID).Count(&conflictCount).Error
	if err != nil {
		return fmt.Errorf("check lesson IDs: %w", err)
	}
	if conflictCount > 0 {
		return apperror.ErrIDConflict.WithMessage("a lesson ID belongs to another course")
	}
	if err := tx.Create(&rows).Error; err != nil {
		return fmt.Errorf("create lessons: %w", err)
	}
	return nil
}
