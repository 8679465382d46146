// What a revision needs before review.

package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
)

func TestIncompleteDraftNamesItsBlockerAndCannotBeSubmitted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	uploading := mediatest.CreateVideo(t, server.DB, author.ID, media.KindLesson, mediatest.SetUploading)
	cases := []struct {
		expected contract.SubmitBlocker
		edit     func(*contract.CourseDraft)
	}{
		{contract.SubmitBlockerNoDescription, func(draft *contract.CourseDraft) { draft.Details.Description = " " }},
		{contract.SubmitBlockerNoModules, func(draft *contract.CourseDraft) { draft.Modules = draft.Modules[:0] }},
		{contract.SubmitBlockerEmptyModule, func(draft *contract.CourseDraft) {
			draft.Modules = append(draft.Modules,
				contract.ModuleDraft{ID: uuid.New(), Title: "Empty", Lessons: []contract.LessonDraft{}})
		}},
		{contract.SubmitBlockerLessonNotReady, func(draft *contract.CourseDraft) { draft.Modules[0].Lessons[1].VideoID = nil }},
		{
			contract.SubmitBlockerLessonNotReady,
			func(draft *contract.CourseDraft) { draft.Modules[0].Lessons[1].VideoID = &uploading.ID },
		},
	}

	for _, testCase := range cases {
		draft := server.CreateDraft(author, testCase.edit)

		assert.Equal(t, []contract.SubmitBlocker{testCase.expected}, getAuthoredCourse(draft).SubmitBlockers)
		author.Post(draft.GetAuthoringPath()+"/submission", nil).
			RequireError(http.StatusConflict, contract.ErrorCodeCourseIncomplete)
	}
}

func TestRepeatedCourseSubmissionKeepsItsID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(server.CreateInstructor())
	expected := server.SubmitDraft(draft)

	assert.Equal(t, expected, server.SubmitDraft(draft))
}

func TestCourseWithoutAThumbnailShowsAFrameOfItsFirstLesson(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	expected := getAuthoredCourse(published).Revision.Modules[0].Lessons[0].Video.Poster

	actual := getCourseDetail(server.NewAnonymousClient(), published).Thumbnail

	assert.Equal(t, *expected, actual)
}

func TestCourseShowsItsUploadedThumbnail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	photo := mediatest.CreatePhoto(t, server.DB, author.ID, media.PurposeThumbnail)
	published := server.PublishCourse(author, func(draft *contract.CourseDraft) { draft.Details.ThumbnailPhotoID = &photo.ID })

	actual := getCourseDetail(server.NewAnonymousClient(), published).Thumbnail

	assert.Equal(t, server.Media.BuildThumbnailURLs(photo.ImageKey).LargeURL, actual.LargeURL)
}
