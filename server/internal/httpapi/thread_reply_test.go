package httpapi_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/notification"
)

func TestFirstReplyOfTheInstructorAnswersTheThread(t *testing.T) {
	f := newThreadFixture(t)
	thread := f.askQuestion()
	f.Clock.Advance(3 * time.Hour)
	expectedAnsweredAt := f.Clock.Now()

	f.instructor.SendMessage(thread, "Yes.")
	f.Clock.Advance(time.Hour)
	f.instructor.SendMessage(thread, "Lower the lamp.")

	actual := getThread(f.learner, thread)
	assert.Equal(t, contract.ThreadStatusAnswered, actual.Status)
	assert.Equal(t, &expectedAnsweredAt, actual.AnsweredAt)
	assert.ElementsMatch(t, []notification.Kind{notification.KindAnswer, notification.KindReply},
		f.listNotificationKinds(f.learner, thread))
}

func TestSecondMessageOfTheLearnerLeavesTheThreadWaiting(t *testing.T) {
	f := newThreadFixture(t)
	thread := f.askQuestion()

	f.learner.SendMessage(thread, "They are five days old.")

	assert.Equal(t, contract.ThreadStatusWaiting, getThread(f.learner, thread).Status)
}

func TestFollowUpLeavesTheThreadAnsweredAndAlertsTheInstructor(t *testing.T) {
	f := newThreadFixture(t)
	thread := f.askQuestion()
	f.instructor.SendMessage(thread, "Yes.")
	require.False(t, getThread(f.instructor, thread).IsUnread)

	f.learner.SendMessage(thread, "How low?")

	actual := getThread(f.instructor, thread)
	assert.Equal(t, contract.ThreadStatusAnswered, actual.Status)
	assert.True(t, actual.IsUnread)
	assert.Contains(t, f.listNotificationKinds(f.instructor, thread), notification.KindFollowUp)
}

func TestSendingAMessageLeavesAnUnseenAnswerUnread(t *testing.T) {
	f := newThreadFixture(t)
	thread := f.askQuestion()
	f.instructor.SendMessage(thread, "Yes.")

	f.learner.SendMessage(thread, "Typed while offline.")

	assert.True(t, getThread(f.learner, thread).IsUnread)
}

func TestReadPositionNeverDecreases(t *testing.T) {
	f := newThreadFixture(t)
	thread := f.askQuestion()
	answer := f.instructor.SendMessage(thread, "Yes.")

	markThreadRead(f.learner, thread, answer.Sequence)
	markThreadRead(f.learner, thread, 1)

	assert.False(t, getThread(f.learner, thread).IsUnread)
}

func TestReadPositionDoesNotCoverLaterMessages(t *testing.T) {
	f := newThreadFixture(t)
	thread := f.askQuestion()
	markThreadRead(f.learner, thread, 100)

	f.instructor.SendMessage(thread, "Yes.")

	assert.True(t, getThread(f.learner, thread).IsUnread)
}

func TestRetriedMessageIsReturnedEvenAfterTheThreadCloses(t *testing.T) {
	f := newThreadFixture(t)
	thread := f.askQuestion()
	path, request := apitest.GetThreadPath(thread)+"/messages", apitest.NewMessageRequest("Yes.")
	expected := apitest.Decode[contract.Message](f.instructor.Post(path, request), http.StatusCreated)
	closeThread(f.learner, thread)

	actual := apitest.Decode[contract.Message](f.instructor.Post(path, request), http.StatusCreated)

	assert.Equal(t, expected, actual)
	assert.Len(t, listMessages(f.learner, thread), 2)
}

func TestMessageIDOfAnotherSenderIsAConflict(t *testing.T) {
	f := newThreadFixture(t)
	thread := f.askQuestion()
	request := contract.MessageRequest{ID: listMessages(f.learner, thread)[0].ID, Text: "Yes."}

	f.instructor.Post(apitest.GetThreadPath(thread)+"/messages", request).
		RequireError(http.StatusConflict, contract.ErrorCodeIDConflict)
}

func TestConcurrentMessagesGetConsecutiveSequenceNumbers(t *testing.T) {
	f := newThreadFixture(t)
	thread := f.askQuestion()

	var requests sync.WaitGroup
	for _, sender := range []apitest.User{f.learner, f.instructor, f.learner, f.instructor} {
		requests.Go(func() { sender.Post(apitest.GetThreadPath(thread)+"/messages", apitest.NewMessageRequest("Hello")) })
	}
	requests.Wait()

	var actual []int
	for _, message := range listMessages(f.learner, thread) {
		actual = append(actual, message.Sequence)
	}
	assert.Equal(t, []int{5, 4, 3, 2, 1}, actual)
}

func TestBlankOrOverlongMessageIsRefused(t *testing.T) {
	f := newThreadFixture(t)
	path := apitest.GetThreadPath(f.askQuestion()) + "/messages"

	f.learner.Post(path, apitest.NewMessageRequest(" \u200b\n")).RequireFieldError("text", contract.FieldErrorCodeRequired)
	f.learner.Post(path, apitest.NewMessageRequest(strings.Repeat("a", 2001))).
		RequireFieldError("text", contract.FieldErrorCodeTooLong)
}

func TestClosedThreadRefusesNewMessages(t *testing.T) {
	f := newThreadFixture(t)
	thread := closeThread(f.learner, f.askQuestion())

	response := f.instructor.Post(apitest.GetThreadPath(thread)+"/messages", apitest.NewMessageRequest("Yes."))

	response.RequireError(http.StatusConflict, contract.ErrorCodeThreadClosed)
}

func TestInstructorCannotCloseAThread(t *testing.T) {
	f := newThreadFixture(t)

	f.instructor.Post(apitest.GetThreadPath(f.askQuestion())+"/closure", nil).
		RequireError(http.StatusForbidden, contract.ErrorCodeForbidden)
}

func TestCourseShowsTheMedianAnswerTimeFromFiveAnswers(t *testing.T) {
	f := newThreadFixture(t)
	getMedianSec := func() *int {
		return getCourseDetail(f.learner.Client, f.course).Instructor.MedianAnswerSec
	}

	for _, delayHours := range []time.Duration{40, 1, 3, 2, 30} {
		assert.Nil(t, getMedianSec())
		thread := f.askQuestion()
		f.Clock.Advance(delayHours * time.Hour)
		f.instructor.SendMessage(thread, "Yes.")
	}

	assert.Equal(t, new(3*60*60), getMedianSec())
}
