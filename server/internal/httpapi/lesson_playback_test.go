// Who gets a URL for a lesson.

package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

func TestAnyoneCanPlayThePreviewForOneHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())

	actual := apitest.Decode[contract.Playback](
		requestLessonPlayback(server.NewAnonymousClient(), published.Lessons[0]),
		http.StatusOK,
	)

	assert.Equal(t, contract.PlaybackFormatHls, actual.Format)
	assert.Equal(t, apitest.StartTime.Add(time.Hour), actual.ExpiresAt)
}

func TestNonBuyerGetsNoURLForAPaidLesson(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	published := server.PublishCourse(author)
	buyerOfAnotherCourse := server.CreateBuyer(server.PublishCourse(author).ID)

	nonBuyers := []apitest.Client{server.NewAnonymousClient(), buyerOfAnotherCourse.Client, server.CreateInstructor().Client}
	for _, client := range nonBuyers {
		requestLessonPlayback(client, published.Lessons[1]).RequireError(http.StatusForbidden, contract.ErrorCodeNotEntitled)
	}
}

func TestBuyerAuthorAndReviewerCanPlayAPaidLesson(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())

	for _, user := range []apitest.User{server.CreateBuyer(published.ID), published.Author, server.CreateReviewer()} {
		requestLessonPlayback(user.Client, published.Lessons[1]).RequireStatus(http.StatusOK)
	}
}

func TestBuyerCannotPlayALessonThatIsNotYetApproved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published := server.PublishCourse(server.CreateInstructor())
	added := server.CreateLesson(published.Author, "Unreviewed")
	published.Draft.Modules[0].Lessons = []contract.LessonDraft{added}
	server.SubmitDraft(server.SaveDraft(published))

	requestLessonPlayback(server.CreateBuyer(published.ID).Client, added).
		RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
}

func TestPreviewMovesToTheNewFirstLessonOnApproval(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	published, visitor := server.PublishCourse(server.CreateInstructor()), server.NewAnonymousClient()
	slices.Reverse(published.Draft.Modules[0].Lessons)
	reordered := server.SaveDraft(published)
	requestLessonPlayback(visitor, reordered.Lessons[0]).RequireError(http.StatusForbidden, contract.ErrorCodeNotEntitled)

	server.PublishDraft(reordered)

	requestLessonPlayback(visitor, reordered.Lessons[0]).RequireStatus(http.StatusOK)
	requestLessonPlayback(visitor, reordered.Lessons[1]).RequireError(http.StatusForbidden, contract.ErrorCodeNotEntitled)
}
