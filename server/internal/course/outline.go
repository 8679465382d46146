// Reading the modules and lessons of a revision, as its author and reviewers see them.

package course

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/media"
)

// Module is a titled group of lessons.
type Module struct {
	ID      uuid.UUID
	Title   string
	Lessons []Lesson
}

// Lesson is a lesson of one revision. Its ID is the same in every revision.
type Lesson struct {
	ID            uuid.UUID
	Title         string
	Video         *media.Video
	BlockedReason *string
}

// outlineRow is a lesson with its module, or a module that has no lesson.
type outlineRow struct {
	RevisionID    uuid.UUID
	ModuleID      uuid.UUID
	ModuleTitle   string
	LessonID      *uuid.UUID
	LessonTitle   string
	BlockedReason *string
	// Video is zero for a lesson that has none.
	Video media.Video `gorm:"embedded"`
}

const outlineQuery = `
	SELECT m.revision_id, m.module_id, m.title AS module_title, l.lesson_id, l.title AS lesson_title,
		b.reason AS blocked_reason, v.*
	FROM revision_modules m
	LEFT JOIN revision_lessons l USING (revision_id, module_id)
	LEFT JOIN videos v ON v.id = l.video_id
	LEFT JOIN video_blocks b ON b.video_id = l.video_id
	WHERE m.revision_id IN ?
	ORDER BY m.position, l.position`

// loadOutlines sets Modules on each revision, with one statement.
func loadOutlines(tx *gorm.DB, revisions ...*Revision) error {
	revisionsByID := map[uuid.UUID]*Revision{}
	var revisionIDs []uuid.UUID
	for _, revision := range revisions {
		revisionsByID[revision.ID] = revision
		revisionIDs = append(revisionIDs, revision.ID)
	}
	var rows []outlineRow
	if err := tx.Raw(outlineQuery, revisionIDs).Find(&rows).Error; err != nil {
		return fmt.Errorf("find outline: %w", err)
	}
	for _, row := range rows {
		revision := revisionsByID[row.RevisionID]
		revision.Modules = appendOutlineRow(revision.Modules, row)
	}
	return nil
}

func appendOutlineRow(modules []Module, row outlineRow) []Module {
	if len(modules) == 0 || modules[len(modules)-1].ID != row.ModuleID {
		modules = append(modules, Module{ID: row.ModuleID, Title: row.ModuleTitle})
	}
	if row.LessonID == nil {
		return modules
	}
	lesson := Lesson{ID: *row.LessonID, Title: row.LessonTitle, BlockedReason: row.BlockedReason}
	if row.Video.ID != uuid.Nil {
		lesson.Video = &row.Video
	}
	module := &modules[len(modules)-1]
	module.Lessons = append(module.Lessons, lesson)
	return modules
}

// listLessons returns the lessons of every module, in course order.
func (r Revision) listLessons() []Lesson {
	var lessons []Lesson
	for _, module := range r.Modules {
		lessons = append(lessons, module.Lessons...)
	}
	return lessons
}

// GetThumbnailKey returns the key of the uploaded thumbnail, or else the poster of the first
// lesson. It returns nil while there is neither.
func (r Revision) GetThumbnailKey() *string {
	if r.ThumbnailPhotoID != nil {
		return r.ThumbnailKey
	}
	if lessons := r.listLessons(); len(lessons) > 0 && lessons[0].Video != nil {
		return lessons[0].Video.PosterKey
	}
	return nil
}
