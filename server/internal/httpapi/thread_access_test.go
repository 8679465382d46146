package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
)

func TestThreadIsHiddenFromEveryoneButItsParticipants(t *testing.T) {
	f := newThreadFixture(t)
	path := apitest.GetThreadPath(f.askQuestion())

	for _, user := range []apitest.User{f.CreateBuyer(f.course.ID), f.CreateInstructor(), f.CreateReviewer()} {
		for _, response := range []apitest.Response{
			user.Get(path),
			user.Get(path + "/messages"),
			user.Post(path+"/messages", apitest.NewMessageRequest("Hello")),
			user.Put(path+"/read-position", apitest.Object{"sequence": 1}),
			user.Post(path+"/closure", nil),
		} {
			response.RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
		}
		assert.Empty(t, listThreadIDs(user, "/instructor/threads?"))
	}
}

func TestReviewerCanReadAThreadThatWasAnsweredLate(t *testing.T) {
	f := newThreadFixture(t)
	thread := f.askQuestion()
	f.Clock.Advance(49 * time.Hour)
	f.instructor.SendMessage(thread, "Sorry, yes.")

	assert.Len(t, listMessages(f.CreateReviewer(), thread), 2)
}

func TestReviewerCannotReadAThreadThatStoppedWaitingInTime(t *testing.T) {
	f := newThreadFixture(t)
	answered, closed := f.askQuestion(), closeThread(f.learner, f.askQuestion())
	f.instructor.SendMessage(answered, "Yes.")
	f.Clock.Advance(49 * time.Hour)
	reviewer := f.CreateReviewer()

	reviewer.Get(apitest.GetThreadPath(answered)).RequireStatus(http.StatusNotFound)
	reviewer.Get(apitest.GetThreadPath(closed)).RequireStatus(http.StatusNotFound)
}

func TestReviewerCannotWriteInAnOverdueThread(t *testing.T) {
	f := newThreadFixture(t)
	path := apitest.GetThreadPath(f.askQuestion()) + "/messages"
	f.Clock.Advance(49 * time.Hour)

	f.CreateReviewer().Post(path, apitest.NewMessageRequest("Hello")).
		RequireError(http.StatusForbidden, contract.ErrorCodeForbidden)
}

func TestMessagePhotoIsServedOnlyAtItsSignedURL(t *testing.T) {
	f := newThreadFixture(t)
	photo := mediatest.UploadPhoto(t, f.Media, f.GetActor(f.learner), media.PurposeMessage)
	request := apitest.NewThreadRequest(f.course.ID)
	request.Message = contract.MessageRequest{ID: uuid.New(), PhotoID: &photo.ID}
	thread := apitest.Decode[contract.Thread](f.learner.Post("/threads", request), http.StatusCreated)

	signedURL := listMessages(f.instructor, thread)[0].Photo.LargeURL
	unsignedURL, _, _ := strings.Cut(signedURL, "?")

	f.instructor.Get(signedURL).RequireStatus(http.StatusOK)
	assert.Contains(t, []int{http.StatusForbidden, http.StatusUnprocessableEntity},
		f.CreateBuyer(f.course.ID).Get(unsignedURL).Status)
}

func TestPhotoOfAnotherUserCannotBeAttached(t *testing.T) {
	f := newThreadFixture(t)
	request := apitest.NewThreadRequest(f.course.ID)
	request.Message.PhotoID = new(mediatest.CreatePhoto(t, f.DB, f.learner.ID, media.PurposeMessage).ID)

	f.CreateBuyer(f.course.ID).Post("/threads", request).RequireFieldError("photoId", contract.FieldErrorCodeInvalid)
}

func TestDeletingALearnerRemovesTheirThreads(t *testing.T) {
	f := newThreadFixture(t)
	f.askQuestion()

	f.learner.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listThreadIDs(f.instructor, "/instructor/threads?"))
}

func TestDeletingAnInstructorClosesThreadsAndRemovesTheirReplies(t *testing.T) {
	f := newThreadFixture(t)
	thread := f.askQuestion()
	f.instructor.SendMessage(thread, "Yes.")

	f.instructor.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, contract.ThreadStatusClosed, getThread(f.learner, thread).Status)
	assert.Len(t, listMessages(f.learner, thread), 1)
}

func TestQuestionToADeletedInstructorIsRefused(t *testing.T) {
	f := newThreadFixture(t)
	f.instructor.Delete("/me").RequireStatus(http.StatusNoContent)

	response := f.learner.Post("/threads", apitest.NewThreadRequest(f.course.ID))

	response.RequireError(http.StatusConflict, contract.ErrorCodeInstructorUnavailable)
}
