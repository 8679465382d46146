// Unlisting and relisting a course.

package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

func TestUnlistedCourseAndItsPreviewAreGoneForOthers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())

	unlistCourse(published)

	for _, client := range []apitest.Client{server.NewAnonymousClient(), server.CreateLearner().Client} {
		assert.Empty(t, listCatalogTitles(client, ""))
		assert.Empty(t, listCatalogTitles(client, "query=layers"))
		client.Get(published.GetPath()).RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
		requestLessonPlayback(client, published.Lessons[0]).RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
	}
}

func TestUnlistedCourseStaysPlayableForBuyersAuthorAndReviewers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	buyer := server.CreateBuyer(published.ID)

	unlistCourse(published)

	for _, user := range []apitest.User{buyer, published.Author, server.CreateReviewer()} {
		assert.False(t, getCourseDetail(user.Client, published).IsListed)
		requestLessonPlayback(user.Client, published.Lessons[1]).RequireStatus(http.StatusOK)
	}
}

func TestRevisionSubmittedBeforeUnlistingDoesNotRelist(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	edited := retitleCourse(server, server.PublishCourse(server.CreateInstructor()), "Second edition")
	approval := newApproval(server.SubmitDraft(edited))
	unlistCourse(edited)

	decideCourse(server.CreateReviewer(), edited, approval).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "Second edition", getCourseDetail(edited.Author.Client, edited).Title)
	assert.Empty(t, listCatalogTitles(server.NewAnonymousClient(), ""))
}

func TestRevisionSubmittedAfterUnlistingRelists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	expected := getCourseDetail(server.NewAnonymousClient(), published)
	unlistCourse(published)

	server.PublishDraft(published)

	assert.Equal(t, expected, getCourseDetail(server.NewAnonymousClient(), published))
	assert.Equal(t, []string{apitest.CourseTitle}, listCatalogTitles(server.NewAnonymousClient(), ""))
}

func TestDeletedInstructorsSubmissionsLeaveTheReviewQueue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	server.SubmitDraft(retitleCourse(server, server.PublishCourse(author), "Second edition"))
	server.SubmitDraft(server.CreateDraft(author))

	author.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Empty(t,
		apitest.Decode[contract.PendingCoursePage](server.CreateReviewer().Get("/review/courses"), http.StatusOK).Items)
}
