// The whole content of a revision as the editor sends it, and its validation.

package course

import (
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"ensigo/server/internal/apperror"
	"ensigo/server/internal/usertext"
)

// MaxLessonCount is the most lessons that a course may have.
const MaxLessonCount = 300

// Draft replaces the content of a course's open revision.
type Draft struct {
	// BaseVersion is the Course.Version that the editor started from.
	BaseVersion int
	Details     Details
	Modules     []ModuleDraft
}

// ModuleDraft is a module of a Draft.
type ModuleDraft struct {
	ID      uuid.UUID
	Title   string
	Lessons []LessonDraft
}

// LessonDraft is a lesson of a Draft. Its video may be missing or unfinished.
type LessonDraft struct {
	ID      uuid.UUID
	Title   string
	VideoID *uuid.UUID
}

func cleanDetails(details Details) (Details, error) {
	var err error
	if details.Title, err = usertext.RequireLine("details.title", details.Title, usertext.MaxTitleLength); err != nil {
		return Details{}, err
	}
	details.Description = usertext.CleanMultiline(details.Description)
	return details, usertext.CheckLength("details.description", details.Description, usertext.MaxDescriptionLength)
}

func cleanDraft(draft Draft) (Draft, error) {
	if draft.countLessons() > MaxLessonCount {
		return Draft{}, apperror.NewLimitError("modules", "too_many", MaxLessonCount)
	}
	details, err := cleanDetails(draft.Details)
	if err != nil {
		return Draft{}, err
	}

	result := Draft{BaseVersion: draft.BaseVersion, Details: details}
	seenIDs := map[uuid.UUID]bool{}
	for moduleIndex, module := range draft.Modules {
		moduleField := fmt.Sprintf("modules.%d", moduleIndex)
		cleanModule := ModuleDraft{ID: module.ID}
		if cleanModule.Title, err = cleanOutlineItem(moduleField, module.ID, module.Title, seenIDs); err != nil {
			return Draft{}, err
		}
		for lessonIndex, lesson := range module.Lessons {
			lessonField := fmt.Sprintf("%s.lessons.%d", moduleField, lessonIndex)
			if lesson.Title, err = cleanOutlineItem(lessonField, lesson.ID, lesson.Title, seenIDs); err != nil {
				return Draft{}, err
			}
			cleanModule.Lessons = append(cleanModule.Lessons, lesson)
		}
		result.Modules = append(result.Modules, cleanModule)
	}
	return result, nil
}

// cleanOutlineItem returns the clean title of a module or lesson, and adds its id to seenIDs.
func cleanOutlineItem(field string, id uuid.UUID, title string, seenIDs map[uuid.UUID]bool) (string, error) {
	if seenIDs[id] {
		return "", apperror.NewFieldError(field+".id", "invalid", "must be unique in the draft")
	}
	seenIDs[id] = true
	return usertext.RequireLine(field+".title", title, usertext.MaxTitleLength)
}

func (d Draft) countLessons() int {
	lessonCount := 0
	for _, module := range d.Modules {
		lessonCount += len(module.Lessons)
	}
	return lessonCount
}

// matchesRevision reports whether a clean draft has the content of revision.
func (d Draft) matchesRevision(revision Revision) bool {
	return reflect.DeepEqual(d.Details, revision.Details) && reflect.DeepEqual(d.Modules, toModuleDrafts(revision.Modules))
}

func toModuleDrafts(modules []Module) []ModuleDraft {
	var drafts []ModuleDraft
	for _, module := range modules {
		moduleDraft := ModuleDraft{ID: module.ID, Title: module.Title}
		for _, lesson := range module.Lessons {
			lessonDraft := LessonDraft{ID: lesson.ID, Title: lesson.Title}
			if lesson.Video != nil {
				lessonDraft.VideoID = &lesson.Video.ID
			}
			moduleDraft.Lessons = append(moduleDraft.Lessons, lessonDraft)
		}
		drafts = append(drafts, moduleDraft)
	}
	return drafts
}
