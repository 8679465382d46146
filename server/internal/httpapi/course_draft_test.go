// Saving a draft.

package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/course"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
)

func putDraft(edited apitest.Course) apitest.Response {
	return edited.Author.Put(edited.GetAuthoringPath()+"/draft", edited.Draft)
}

func TestDraftKeepsTheOrderOfItsModulesAndLessons(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(server.CreateInstructor())
	withoutVideo := contract.LessonDraft{ID: uuid.New(), Title: "  Eŋŋaano\n🌾 "}
	draft.Draft.Modules = []contract.ModuleDraft{
		{ID: uuid.New(), Title: "Empty", Lessons: []contract.LessonDraft{}},
		{ID: uuid.New(), Title: "Full", Lessons: []contract.LessonDraft{draft.Lessons[1], withoutVideo}},
	}

	actual := apitest.Decode[contract.AuthoredCourse](putDraft(draft), http.StatusOK).Revision.Modules

	require.Len(t, actual, 2)
	assert.Empty(t, actual[0].Lessons)
	require.Len(t, actual[1].Lessons, 2)
	assert.Equal(t, *draft.Lessons[1].VideoID, actual[1].Lessons[0].Video.ID)
	assert.Equal(t, contract.RevisionLesson{ID: withoutVideo.ID, Title: "Eŋŋaano 🌾"}, actual[1].Lessons[1])
}

func TestRetriedDraftSaveSucceedsWithoutANewVersion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(server.CreateInstructor())
	draft.Draft.Details.Title = "Broilers"
	draft.Draft.Modules = append(draft.Draft.Modules, contract.ModuleDraft{
		ID: uuid.New(), Title: "Later", Lessons: []contract.LessonDraft{{ID: uuid.New(), Title: "No video"}},
	})
	expected := apitest.Decode[contract.AuthoredCourse](putDraft(draft), http.StatusOK)

	actual := apitest.Decode[contract.AuthoredCourse](putDraft(draft), http.StatusOK)

	assert.Equal(t, expected, actual)
	assert.Equal(t, draft.Draft.BaseVersion+1, actual.Version)
}

func TestStaleDraftDoesNotOverwriteANewerOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(server.CreateInstructor())
	retitleCourse(server, draft, "Newer")
	draft.Draft.Details.Title = "Stale"

	putDraft(draft).RequireError(http.StatusConflict, contract.ErrorCodeStaleDraft)

	assert.Equal(t, "Newer", getAuthoredCourse(draft).Revision.Details.Title)
}

func TestDraftOfAPublishedCourseLeavesTheLiveRevisionUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published, visitor := server.PublishCourse(server.CreateInstructor()), server.NewAnonymousClient()
	expected := getCourseDetail(visitor, published)
	published.Draft.Details.PriceUgx = 99_000
	published.Draft.Modules[0].Lessons = []contract.LessonDraft{{ID: published.Lessons[0].ID, Title: "Without its video"}}

	server.SaveDraft(published)

	assert.Equal(t, expected, getCourseDetail(visitor, published))
	requestLessonPlayback(visitor, published.Lessons[0]).RequireStatus(http.StatusOK)
}

func TestDiscardedRevisionRestoresTheLiveContent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	edited := retitleCourse(server, server.PublishCourse(server.CreateInstructor()), "Regretted")

	edited.Author.Delete(edited.GetAuthoringPath() + "/draft").RequireStatus(http.StatusNoContent)

	actual := getAuthoredCourse(edited)
	assert.Equal(t, apitest.CourseTitle, actual.Revision.Details.Title)
	assert.Greater(t, actual.Version, edited.Draft.BaseVersion)
}

func TestDraftRefusesAnotherAuthorsVideo(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(server.CreateInstructor())
	draft.Draft.Modules[0].Lessons[0] = server.CreateLesson(server.CreateInstructor(), "Borrowed")

	putDraft(draft).RequireFieldError("modules", contract.FieldErrorCodeInvalid)
}

func TestDraftRefusesAPrivatePhotoAsThumbnail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(server.CreateInstructor())
	draft.Draft.Details.ThumbnailPhotoID = new(mediatest.CreatePhoto(t, server.DB, draft.Author.ID, media.PurposeMessage).ID)

	putDraft(draft).RequireFieldError("details.thumbnailPhotoId", contract.FieldErrorCodeInvalid)
}

func TestDraftRefusesALessonIDOfAnotherCourse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	draft := server.CreateDraft(author)
	draft.Draft.Modules[0].Lessons[0].ID = server.PublishCourse(author).Lessons[1].ID

	putDraft(draft).RequireError(http.StatusConflict, contract.ErrorCodeIDConflict)
}

func TestDraftRefusesARepeatedLessonID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(server.CreateInstructor())
	draft.Draft.Modules[0].Lessons[1].ID = draft.Lessons[0].ID

	putDraft(draft).RequireFieldError("modules.0.lessons.1.id", contract.FieldErrorCodeInvalid)
}

func TestDraftHoldsAtMost300LessonsOverAllModules(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(server.CreateInstructor())
	large := contract.ModuleDraft{ID: uuid.New(), Title: "Large"}
	for range course.MaxLessonCount - len(draft.Lessons) {
		large.Lessons = append(large.Lessons, contract.LessonDraft{ID: uuid.New(), Title: "Lesson"})
	}
	draft.Draft.Modules = append(draft.Draft.Modules, large)
	draft = server.SaveDraft(draft)
	draft.Draft.Modules[1].Lessons = append(large.Lessons, contract.LessonDraft{ID: uuid.New(), Title: "Over the limit"})

	actual := putDraft(draft).RequireFieldError("modules", contract.FieldErrorCodeTooMany)

	assert.Equal(t, new(int64(300)), actual.Limit)
}

func TestAnotherInstructorCannotReadOrChangeACourse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published, other := server.PublishCourse(server.CreateInstructor()), server.CreateInstructor()
	path := published.GetAuthoringPath()

	for _, response := range []apitest.Response{
		other.Get(path), other.Put(path+"/draft", published.Draft), other.Delete(path + "/draft"),
		other.Post(path+"/submission", nil), other.Delete(path + "/submission"), other.Post(path+"/unlisting", nil),
	} {
		response.RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
	}
}

func TestAuthoredListShowsEachCourseByItsLatestRevision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	edited := retitleCourse(server, server.PublishCourse(author), "Second edition")
	server.BuyCourse(server.CreateLearner(), edited.ID)
	server.Clock.Advance(time.Minute)
	server.SubmitDraft(server.CreateDraft(author))

	actual := apitest.Decode[contract.AuthoredCourseSummaryPage](author.Get("/instructor/courses"), http.StatusOK).Items

	require.Len(t, actual, 2)
	assert.Equal(t, contract.CourseStatusInReview, actual[0].Status)
	assert.Equal(t, new(server.Clock.Now()), actual[0].SubmittedAt)
	assert.Equal(t, contract.AuthoredCourseSummary{
		ID: edited.ID, Title: "Second edition", Thumbnail: getAuthoredCourse(edited).Revision.Thumbnail, LearnerCount: 1,
		Status: contract.CourseStatusPublished, RevisionStatus: new(contract.RevisionStatusDraft), UpdatedAt: apitest.StartTime,
	}, actual[1])
}
