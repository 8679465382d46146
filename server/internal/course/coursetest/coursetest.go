// Package coursetest builds applicants, instructors and courses for tests, through the real services.
// Videos are rows without objects.
package coursetest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/course"
	"ensigo/server/internal/database"
	"ensigo/server/internal/instructor"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
)

// The values of what a Builder creates, unless a test overrides them.
const (
	MomoNumber  = "+256772000111"
	CourseTitle = "Profitable layers"
	PriceUgx    = 20_000
)

// Builder creates rows in DB. It records no review decision and schedules no notification.
type Builder struct {
	T     testing.TB
	DB    *gorm.DB
	Clock clockwork.Clock
}

// Course is a course with the draft that it was last saved from.
type Course struct {
	ID     uuid.UUID
	Author account.Actor
	// Draft has a current BaseVersion, so a test can edit it and save it again.
	Draft course.Draft
	// Lessons lists the lessons of Draft in course order. The first is the preview.
	Lessons []course.LessonDraft
}

// NewForm returns a valid application form.
func NewForm() instructor.Form {
	return instructor.Form{
		Bio: "I keep 2,000 layers.", Enterprises: []string{"poultry"}, YearsFarming: 9,
		District: "Wakiso", MomoNumber: MomoNumber, MomoNetwork: "MTN",
	}
}

// CreateApplication makes user a pending applicant.
func (b Builder) CreateApplication(user account.Actor) instructor.Application {
	b.T.Helper()
	service := &instructor.Service{DB: b.DB, Clock: b.Clock}
	application, err := service.SubmitApplication(b.T.Context(), user, NewForm())
	require.NoError(b.T, err)
	return application
}

// MakeInstructor gives user an approved application, and returns user with the new role.
func (b Builder) MakeInstructor(user account.Actor) account.Actor {
	b.T.Helper()
	require.NoError(b.T, instructor.ApproveApplication(b.DB, b.CreateApplication(user)))
	user.Role = account.RoleInstructor
	return user
}

// NewLesson returns a lesson with a new ready video of author.
func (b Builder) NewLesson(author account.Actor, title string) course.LessonDraft {
	b.T.Helper()
	video := mediatest.CreateVideo(b.T, b.DB, author.UserID, media.KindLesson)
	return course.LessonDraft{ID: uuid.New(), Title: title, VideoID: &video.ID}
}

// CreateDraft creates a complete draft of one module with two lessons. Each override edits it first.
func (b Builder) CreateDraft(author account.Actor, overrides ...func(*course.Draft)) Course {
	b.T.Helper()
	draft := course.Draft{
		Details: course.Details{
			Title: CourseTitle, Category: "poultry", Description: "From day-old chicks to the first eggs.",
			PriceUgx: PriceUgx, SpokenLanguage: "en",
		},
		Modules: []course.ModuleDraft{{
			ID: uuid.New(), Title: "Getting started",
			Lessons: []course.LessonDraft{b.NewLesson(author, "Housing"), b.NewLesson(author, "Feeding")},
		}},
	}
	for _, override := range overrides {
		override(&draft)
	}
	created, err := b.getService().CreateCourse(b.T.Context(), author, uuid.New(), draft.Details)
	require.NoError(b.T, err)
	draft.BaseVersion = created.Version
	return b.SaveDraft(Course{ID: created.ID, Author: author, Draft: draft})
}

// SaveDraft saves edited.Draft as the open revision.
func (b Builder) SaveDraft(edited Course) Course {
	b.T.Helper()
	saved, err := b.getService().SaveDraft(b.T.Context(), edited.Author, edited.ID, edited.Draft)
	require.NoError(b.T, err)
	edited.Draft.BaseVersion = saved.Version
	edited.Lessons = nil
	for _, module := range edited.Draft.Modules {
		edited.Lessons = append(edited.Lessons, module.Lessons...)
	}
	return edited
}

// SubmitDraft submits the open revision, and returns the ID of the submission.
func (b Builder) SubmitDraft(draft Course) uuid.UUID {
	b.T.Helper()
	submitted, err := b.getService().SubmitCourse(b.T.Context(), draft.Author, draft.ID)
	require.NoError(b.T, err)
	return *submitted.Revision.SubmissionID
}

// PublishDraft submits the open revision, unless it is in review, and approves it.
func (b Builder) PublishDraft(draft Course) Course {
	b.T.Helper()
	submission, err := course.LockSubmission(b.DB, draft.ID, b.SubmitDraft(draft))
	require.NoError(b.T, err)
	require.NoError(b.T, course.ApproveSubmission(b.DB, submission, database.GetTimestamp(b.Clock)))
	return draft
}

// PublishCourse creates and publishes a course of author, who must be an instructor.
func (b Builder) PublishCourse(author account.Actor, overrides ...func(*course.Draft)) Course {
	b.T.Helper()
	return b.PublishDraft(b.CreateDraft(author, overrides...))
}

func (b Builder) getService() *course.Service {
	return &course.Service{DB: b.DB, Clock: b.Clock}
}
