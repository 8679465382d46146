// The review queues.

package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
)

func TestReviewCountsIncludeOnlyWhatAwaitsADecision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	server.CreateApplicant()
	server.CreateDraft(author)
	server.PublishCourse(author)
	server.SubmitDraft(server.CreateDraft(author))
	server.SubmitDraft(server.CreateDraft(author))
	submitShortForReview(server, author)
	submitShortForReview(server, author, mediatest.SetUploading)

	actual := apitest.Decode[contract.ReviewCounts](server.CreateReviewer().Get("/review/counts"), http.StatusOK)

	assert.Equal(t, contract.ReviewCounts{ApplicationCount: 1, CourseCount: 2, ShortCount: 1}, actual)
}

func TestApplicationQueueShowsPhotosAndTheFirstCourse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant, request := server.CreateLearner(), apitest.NewApplicationRequest()
	request.PhotoIds = []uuid.UUID{mediatest.CreatePhoto(t, server.DB, applicant.ID, media.PurposeFarm).ID}
	application := apitest.Decode[contract.Application](applicant.Put("/instructor/application", request), http.StatusOK)
	firstCourse := server.CreateDraft(applicant)
	server.Clock.Advance(time.Minute)
	server.CreateApplicant()

	actual := getOldestApplication(server.CreateReviewer())

	assert.Equal(t, applicant.Phone, actual.Phone)
	assert.Equal(t, application.Photos, actual.Photos)
	assert.Equal(t, &contract.FirstCourse{ID: firstCourse.ID, Title: apitest.CourseTitle, Status: contract.CourseStatusDraft},
		actual.FirstCourse)
}

func TestCourseQueueIsPagedOldestSubmissionFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reviewer := server.CreateReviewer()
	update := retitleCourse(server, server.PublishCourse(server.CreateInstructor()), "Second edition")
	firstCourse := server.CreateDraft(server.CreateApplicant())
	server.SubmitDraft(firstCourse)
	server.Clock.Advance(time.Minute)
	server.SubmitDraft(update)

	firstPage := apitest.Decode[contract.PendingCoursePage](reviewer.Get("/review/courses?limit=1"), http.StatusOK)
	lastPage := apitest.Decode[contract.PendingCoursePage](
		reviewer.Get("/review/courses?limit=1&cursor="+*firstPage.NextCursor),
		http.StatusOK,
	)

	older, newer := firstPage.Items[0], lastPage.Items[0]
	assert.Equal(t, []any{firstCourse.ID, false, false}, []any{older.ID, older.IsUpdate, older.IsAuthorApproved})
	assert.Equal(t, []any{update.ID, true, true}, []any{newer.ID, newer.IsUpdate, newer.IsAuthorApproved})
}

func TestCourseSubmissionShowsTheLiveRevisionBesideTheSubmittedOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	expectedLive := getAuthoredCourse(published).Revision
	published.Draft.Modules[0].Lessons = published.Lessons[1:]
	submissionID := server.SubmitDraft(server.SaveDraft(published))

	actual := apitest.Decode[contract.CourseSubmission](server.CreateReviewer().Get("/review"+published.GetPath()), http.StatusOK)

	assert.Equal(t, submissionID, actual.SubmissionID)
	assert.Equal(t, &expectedLive, actual.Live)
	assert.Equal(t, getAuthoredCourse(published).Revision, actual.Submitted)
}

func TestReviewerCannotReadADraft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CreateReviewer().Get("/review"+server.CreateDraft(server.CreateInstructor()).GetPath()).
		RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
}

func TestReviewQueuesAreOnlyForReviewers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(server.CreateInstructor())
	server.SubmitDraft(draft)

	for _, path := range []string{"/counts", "/applications", "/courses", "/shorts", draft.GetPath()} {
		draft.Author.Get("/review"+path).RequireError(http.StatusForbidden, contract.ErrorCodeForbidden)
	}
}
