package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/notification"
)

func TestQuestionIsWaitingAndDueIn48Hours(t *testing.T) {
	f := newThreadFixture(t)

	actual := f.askQuestion()

	assert.Equal(t, contract.ThreadStatusWaiting, actual.Status)
	assert.Equal(t, f.Clock.Now(), actual.AskedAt)
	assert.Equal(t, f.Clock.Now().Add(48*time.Hour), actual.DueAt)
}

func TestNonBuyerCannotAsk(t *testing.T) {
	f := newThreadFixture(t)

	for _, user := range []apitest.User{f.CreateLearner(), f.instructor} {
		user.Post("/threads", apitest.NewThreadRequest(f.course.ID)).
			RequireError(http.StatusForbidden, contract.ErrorCodeNotEntitled)
	}
}

func TestTenConcurrentQuestionsLeaveThreeWaitingThreads(t *testing.T) {
	f := newThreadFixture(t)

	actual := apitest.CountOutcomes(10, func(int) apitest.Response {
		return f.learner.Post("/threads", apitest.NewThreadRequest(f.course.ID))
	})

	assert.Equal(t, map[contract.ErrorCode]int{"": 3, contract.ErrorCodeWaitingLimitReached: 7}, actual)
	assert.Len(t, listThreadIDs(f.learner, "/threads?"), 3)
}

func TestAnsweredThreadDoesNotCountTowardTheWaitingLimit(t *testing.T) {
	f := newThreadFixture(t)
	threads := []contract.Thread{f.askQuestion(), f.askQuestion(), f.askQuestion()}
	request := apitest.NewThreadRequest(f.course.ID)
	f.learner.Post("/threads", request).RequireError(http.StatusConflict, contract.ErrorCodeWaitingLimitReached)

	f.instructor.SendMessage(threads[0], "Yes.")

	f.learner.Post("/threads", request).RequireStatus(http.StatusCreated)
}

func TestRetriedQuestionIsStoredAndNotifiedOnce(t *testing.T) {
	f := newThreadFixture(t)
	f.askQuestion()
	f.askQuestion()
	request := apitest.NewThreadRequest(f.course.ID)

	actual := apitest.CountOutcomes(5, func(int) apitest.Response { return f.learner.Post("/threads", request) })

	assert.Equal(t, map[contract.ErrorCode]int{"": 5}, actual)
	thread := contract.Thread{ID: request.ID}
	assert.Len(t, listMessages(f.learner, thread), 1)
	assert.Equal(t, []notification.Kind{notification.KindQuestion}, f.listNotificationKinds(f.instructor, thread))
}

func TestThreadIDOfAnotherLearnerIsAConflict(t *testing.T) {
	f := newThreadFixture(t)
	request := apitest.NewThreadRequest(f.course.ID)
	request.ID = f.askQuestion().ID

	f.CreateBuyer(f.course.ID).Post("/threads", request).RequireError(http.StatusConflict, contract.ErrorCodeIDConflict)
}

func TestQuestionKeepsItsLessonAndPosition(t *testing.T) {
	f := newThreadFixture(t)
	lesson := f.course.Lessons[1]
	request := apitest.NewThreadRequest(f.course.ID)
	request.LessonID, request.PositionSec = &lesson.ID, new(190)

	actual := apitest.Decode[contract.Thread](f.learner.Post("/threads", request), http.StatusCreated)

	assert.Equal(t, &contract.ThreadLesson{ID: lesson.ID, Title: lesson.Title, Number: 2, PositionSec: 190}, actual.Lesson)
}

func TestQuestionAboutARemovedLessonIsAcceptedWithoutTheReference(t *testing.T) {
	f := newThreadFixture(t)
	request := apitest.NewThreadRequest(f.course.ID)
	request.LessonID = &f.course.Lessons[1].ID
	f.course.Draft.Modules[0].Lessons = f.course.Lessons[:1]
	f.PublishDraft(f.SaveDraft(f.course))

	actual := apitest.Decode[contract.Thread](f.learner.Post("/threads", request), http.StatusCreated)

	assert.Nil(t, actual.Lesson)
}

func TestLessonOfAnotherCourseIsRefused(t *testing.T) {
	f := newThreadFixture(t)
	request := apitest.NewThreadRequest(f.course.ID)
	request.LessonID = &f.PublishCourse(f.instructor).Lessons[0].ID

	f.learner.Post("/threads", request).RequireFieldError("lessonId", contract.FieldErrorCodeInvalid)
}

func TestExcerptIsTheFirst140CharactersOnOneLine(t *testing.T) {
	f := newThreadFixture(t)
	request := apitest.NewThreadRequest(f.course.ID)
	request.Message.Text = " ŋa\r\n" + strings.Repeat("🐔", 1990)

	actual := apitest.Decode[contract.Thread](f.learner.Post("/threads", request), http.StatusCreated)

	assert.Equal(t, "ŋa "+strings.Repeat("🐔", 137), actual.Excerpt)
}

func TestBuyerCanAskAboutAnUnlistedCourse(t *testing.T) {
	f := newThreadFixture(t)
	require.NoError(t, f.DB.Exec("UPDATE courses SET unlisted_at = ?", f.Clock.Now()).Error)

	assert.Equal(t, contract.ThreadStatusWaiting, f.askQuestion().Status)
}
