// Taking down a course or a lesson.

package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/notification"
)

func takeDownCourse(reviewer apitest.User, published apitest.Course, reason string) apitest.Response {
	return reviewer.Post("/review"+published.GetPath()+"/takedown", contract.TakedownRequest{Reason: reason})
}

func TestCourseTakedownUnlistsItAndTellsTheAuthorWhy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())

	takeDownCourse(server.CreateReviewer(), published, "Copied from another farmer.").RequireStatus(http.StatusNoContent)

	actual := getAuthoredCourse(published)
	assert.Equal(t, contract.CourseStatusUnlisted, actual.Status)
	assert.Equal(t, new("Copied from another farmer."), actual.ReviewReason)
	assert.Empty(t, listCatalogTitles(server.NewAnonymousClient(), ""))
	assert.Equal(t, []notification.Kind{notification.KindCourseUnlisted}, listScheduledKinds(server, published.Author))
}

func TestRelistingClearsTheTakedownReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	takeDownCourse(server.CreateReviewer(), published, "Misleading title.").RequireStatus(http.StatusNoContent)

	server.PublishDraft(retitleCourse(server, published, "Accurate title"))

	assert.Nil(t, getAuthoredCourse(published).ReviewReason)
}

func TestTakedownNeedsAReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	takeDownCourse(server.CreateReviewer(), server.PublishCourse(server.CreateInstructor()), " ").
		RequireFieldError("reason", contract.FieldErrorCodeRequired)
}

func TestBlockedLessonShowsBuyersTheReasonAndDoesNotPlay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	buyer := server.CreateBuyer(published.ID)

	blockLesson(server.CreateReviewer(), published.Lessons[1], "Unsafe dose.")

	assert.Equal(t, new("Unsafe dose."), getCourseDetail(buyer.Client, published).Modules[0].Lessons[1].BlockedReason)
	requestLessonPlayback(buyer.Client, published.Lessons[1]).RequireError(http.StatusForbidden, contract.ErrorCodeLessonBlocked)
	requestLessonPlayback(buyer.Client, published.Lessons[0]).RequireStatus(http.StatusOK)
	assert.Equal(t, []notification.Kind{notification.KindLessonBlocked}, listScheduledKinds(server, published.Author))
}

func TestBlockedPreviewPlaysOnlyForItsAuthorAndReviewers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published, reviewer := server.PublishCourse(server.CreateInstructor()), server.CreateReviewer()

	blockLesson(reviewer, published.Lessons[0], "Unsafe dose.")

	requestLessonPlayback(server.NewAnonymousClient(), published.Lessons[0]).
		RequireError(http.StatusForbidden, contract.ErrorCodeLessonBlocked)
	requestLessonPlayback(published.Author.Client, published.Lessons[0]).RequireStatus(http.StatusOK)
	requestLessonPlayback(reviewer.Client, published.Lessons[0]).RequireStatus(http.StatusOK)
}

func TestBlockedVideoStaysBlockedInALaterRevisionUnderANewLessonID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	blockLesson(server.CreateReviewer(), published.Lessons[1], "Unsafe dose.")
	published.Draft.Modules[0].Lessons[1].ID = uuid.New()

	revised := server.PublishDraft(server.SaveDraft(published))

	assert.Equal(t, new("Unsafe dose."), getAuthoredCourse(revised).Revision.Modules[0].Lessons[1].BlockedReason)
	requestLessonPlayback(server.CreateBuyer(revised.ID).Client, revised.Lessons[1]).
		RequireError(http.StatusForbidden, contract.ErrorCodeLessonBlocked)
}

func TestBlockEndsWhenAReplacementVideoIsApproved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	buyer, lesson := server.CreateBuyer(published.ID), published.Lessons[1]
	blockLesson(server.CreateReviewer(), lesson, "Unsafe dose.")
	published.Draft.Modules[0].Lessons[1].VideoID = server.CreateLesson(published.Author, "Replacement").VideoID
	revised := server.SaveDraft(published)
	requestLessonPlayback(buyer.Client, lesson).RequireError(http.StatusForbidden, contract.ErrorCodeLessonBlocked)

	server.PublishDraft(revised)

	requestLessonPlayback(buyer.Client, lesson).RequireStatus(http.StatusOK)
}
