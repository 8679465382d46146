// The demo courses, from draft to publication.

package demo

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"ensigo/server/dev/demo/artwork"
	"ensigo/server/internal/account"
	"ensigo/server/internal/course"
	"ensigo/server/internal/media"
)

// Lessons are short because each second of video delays the first start of the dev server.
var lessonDurationsSec = []int{20, 12, 16}

func (c courseContent) getID() uuid.UUID {
	return deriveID("course", c.Title)
}

func (l lessonContent) getID() uuid.UUID {
	return deriveID("lesson", l.Title)
}

func newCourseStep(source courseContent, catalogIndex, firstBuyerIndex int) step {
	var videos []videoSource
	for index, lesson := range source.listLessons() {
		scene := source.Scene
		scene.Companion = lesson.Sprite
		durationSec := lessonDurationsSec[index%len(lessonDurationsSec)]
		clip := artwork.Clip{Scene: scene, Title: lesson.Title, Advice: lesson.Advice, DurationSec: durationSec}
		videos = append(videos, videoSource{author: source.Author, kind: media.KindLesson, clip: clip})
	}
	return step{name: source.Title, videos: videos, apply: func(ctx context.Context, h *history) error {
		h.setAge(salesPeriod + time.Duration(catalogIndex)*day)
		if source.Stage != "" {
			h.setAge(day)
		}
		return h.createCourse(ctx, source, firstBuyerIndex)
	}}
}

func (h *history) createCourse(ctx context.Context, source courseContent, firstBuyerIndex int) error {
	author, err := findActor(h.DB, h.data.Users[source.Author])
	if err != nil {
		return err
	}
	draft, err := h.createDraft(ctx, author, source)
	if err != nil || source.Stage == "draft" {
		return err
	}
	submitted, err := h.Course.SubmitCourse(ctx, author, source.getID())
	if err != nil || source.Stage == "in_review" {
		return err
	}
	if err := h.approveSubmission(ctx, h.Review.DecideCourse, source.getID(), *submitted.Revision.SubmissionID); err != nil {
		return err
	}
	if err := h.createActivity(ctx, source, firstBuyerIndex); err != nil || source.PendingRevision == nil {
		return err
	}
	return h.submitRevision(ctx, author, source, draft)
}

func (h *history) submitRevision(ctx context.Context, author account.Actor, source courseContent, draft course.Draft) error {
	h.setAge(2 * day)
	published, err := h.Course.GetAuthoredCourse(ctx, author, source.getID())
	if err != nil {
		return err
	}
	draft.BaseVersion = published.Version
	draft.Details.Title, draft.Details.PriceUgx = source.PendingRevision.Title, source.PendingRevision.PriceUgx
	if _, err := h.Course.SaveDraft(ctx, author, source.getID(), draft); err != nil {
		return err
	}
	_, err = h.Course.SubmitCourse(ctx, author, source.getID())
	return err
}

func (h *history) createDraft(ctx context.Context, author account.Actor, source courseContent) (course.Draft, error) {
	thumbnailID, err := h.savePicture(ctx, author, media.PurposeThumbnail, source.Scene)
	if err != nil {
		return course.Draft{}, err
	}
	details := course.Details{
		Title: source.Title, Category: source.Category, Description: source.Description,
		PriceUgx: source.PriceUgx, SpokenLanguage: cmp.Or(source.SpokenLanguage, "en"), ThumbnailPhotoID: &thumbnailID,
	}
	created, err := h.Course.CreateCourse(ctx, author, source.getID(), details)
	if err != nil {
		return course.Draft{}, err
	}

	draft := course.Draft{BaseVersion: created.Version, Details: details}
	for _, module := range source.Modules {
		moduleDraft := course.ModuleDraft{ID: uuid.New(), Title: module.Title}
		for _, lesson := range module.Lessons {
			lessonDraft := course.LessonDraft{ID: lesson.getID(), Title: lesson.Title, VideoID: new(deriveVideoID(lesson.Title))}
			moduleDraft.Lessons = append(moduleDraft.Lessons, lessonDraft)
		}
		draft.Modules = append(draft.Modules, moduleDraft)
	}
	_, err = h.Course.SaveDraft(ctx, author, source.getID(), draft)
	return draft, err
}
