package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

func TestAskedThreadsAreOrderedByLatestMessage(t *testing.T) {
	f := newThreadFixture(t)
	var threads []contract.Thread
	for range 3 {
		threads = append(threads, f.askQuestion())
		f.Clock.Advance(time.Minute)
	}
	f.instructor.SendMessage(threads[0], "Yes.")
	f.CreateBuyer(f.course.ID).AskQuestion(f.course.ID)

	actual := listThreadIDs(f.learner, "/threads?")

	assert.Equal(t, []uuid.UUID{threads[0].ID, threads[2].ID, threads[1].ID}, actual)
}

func TestAskedThreadsCanBeFilteredByCourse(t *testing.T) {
	f := newThreadFixture(t)
	expected := f.askQuestion()
	otherCourse := f.PublishCourse(f.instructor)
	f.GrantCourse(f.learner, otherCourse.ID)
	f.learner.AskQuestion(otherCourse.ID)

	actual := listThreadIDs(f.learner, "/threads?courseId="+f.course.ID.String()+"&")

	assert.Equal(t, []uuid.UUID{expected.ID}, actual)
}

func TestInboxListsWaitingThreadsByDeadlineThenFollowUpsThenTheRest(t *testing.T) {
	f := newThreadFixture(t)
	askLater := func() contract.Thread {
		f.Clock.Advance(time.Minute)
		return f.askQuestion()
	}
	followedUp := askLater()
	f.instructor.SendMessage(followedUp, "Yes.")
	f.learner.SendMessage(followedUp, "How low?")
	answered := askLater()
	f.instructor.SendMessage(answered, "Yes.")
	closed := closeThread(f.learner, askLater())
	dueFirst, dueLast := askLater(), askLater()

	actual := listThreadIDs(f.instructor, "/instructor/threads?")

	assert.Equal(t, []uuid.UUID{dueFirst.ID, dueLast.ID, followedUp.ID, closed.ID, answered.ID}, actual)
}

func TestThreadCountsCoverUnreadRepliesAndTheInbox(t *testing.T) {
	f := newThreadFixture(t)
	f.instructor.SendMessage(f.askQuestion(), "Yes.")
	markThreadRead(f.instructor, f.askQuestion(), 1)
	getCounts := func(user apitest.User) contract.ThreadCounts {
		return apitest.Decode[contract.ThreadCounts](user.Get("/thread-counts"), http.StatusOK)
	}

	assert.Equal(t, contract.ThreadCounts{UnreadCount: 1}, getCounts(f.learner))
	assert.Equal(t, contract.ThreadCounts{InboxCount: 1}, getCounts(f.instructor))
}

func TestMessageCursorContinuesWithOlderMessages(t *testing.T) {
	f := newThreadFixture(t)
	thread := f.askQuestion()
	expected := listMessages(f.learner, thread)
	f.instructor.SendMessage(thread, "Yes.")
	path := apitest.GetThreadPath(thread) + "/messages?limit=1"
	firstPage := apitest.Decode[contract.MessagePage](f.learner.Get(path), http.StatusOK)

	actual := apitest.Decode[contract.MessagePage](f.learner.Get(path+"&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, contract.MessagePage{Items: expected}, actual)
}

func TestThreadReadsStayWithinTheStatementBudget(t *testing.T) {
	f := newThreadFixture(t)
	f.askQuestion()
	path := apitest.GetThreadPath(f.askQuestion())

	for path, user := range map[string]apitest.User{
		"/threads": f.learner, path: f.learner, path + "/messages": f.learner, "/thread-counts": f.learner,
		"/instructor/threads": f.instructor, "/review/overdue-threads": f.CreateReviewer(),
	} {
		actual := f.CountStatements(func() { user.Get(path).RequireStatus(http.StatusOK) })
		assert.LessOrEqual(t, actual, apitest.MaxReadStatementCount, path)
	}
}
