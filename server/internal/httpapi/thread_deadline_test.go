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
	"ensigo/server/internal/question"
)

func TestReminderIsSentOnceAt36Hours(t *testing.T) {
	f := newThreadFixture(t)
	f.askQuestion()
	countRemindersAfter := func(delay time.Duration) int {
		f.Clock.Advance(delay)
		f.RunDueTasks(question.TaskRemind)
		f.RunDueTasks(notification.TaskDeliver)
		reminderCount := 0
		for _, sms := range f.StandIns.Sms.ListMessages(f.instructor.Phone) {
			reminderCount += strings.Count(sms.Text, "has waited 36 hours")
		}
		return reminderCount
	}

	assert.Equal(t, 0, countRemindersAfter(36*time.Hour-time.Second))
	assert.Equal(t, 1, countRemindersAfter(time.Second))
	assert.Equal(t, 1, countRemindersAfter(24*time.Hour))
}

func TestConcurrentWorkersScheduleOneReminder(t *testing.T) {
	f := newThreadFixture(t)
	thread := f.askQuestion()
	f.Clock.Advance(36 * time.Hour)

	var workers sync.WaitGroup
	for range 5 {
		workers.Go(func() { assert.NoError(t, f.TryDueTasks(question.TaskRemind)) })
	}
	workers.Wait()

	expected := []notification.Kind{notification.KindQuestion, notification.KindReminder}
	assert.ElementsMatch(t, expected, f.listNotificationKinds(f.instructor, thread))
}

func TestAnsweredOrClosedThreadGetsNoReminder(t *testing.T) {
	f := newThreadFixture(t)
	answered, closed := f.askQuestion(), closeThread(f.learner, f.askQuestion())
	f.instructor.SendMessage(answered, "Yes.")
	f.Clock.Advance(36 * time.Hour)

	f.RunDueTasks(question.TaskRemind)

	assert.NotContains(t, f.listNotificationKinds(f.instructor, answered), notification.KindReminder)
	assert.NotContains(t, f.listNotificationKinds(f.instructor, closed), notification.KindReminder)
}

func TestOverdueListHasWaitingThreadsPastTheirDeadlineWithTheInstructorPhone(t *testing.T) {
	f := newThreadFixture(t)
	overdue := f.askQuestion()
	f.instructor.SendMessage(f.askQuestion(), "Yes.")
	f.Clock.Advance(time.Second)
	f.askQuestion()
	f.Clock.Advance(48*time.Hour - time.Second)

	actual := apitest.Decode[contract.OverdueThreadPage](f.CreateReviewer().Get("/review/overdue-threads"), http.StatusOK)

	assert.Equal(t, []contract.OverdueThread{{Thread: overdue, InstructorPhone: f.instructor.Phone}}, actual.Items)
}

func TestOverdueListIsForReviewersOnly(t *testing.T) {
	f := newThreadFixture(t)

	f.instructor.Get("/review/overdue-threads").RequireError(http.StatusForbidden, contract.ErrorCodeForbidden)
}

func TestOverdueEmailIsSentOnceADayFromEightInKampala(t *testing.T) {
	f := newThreadFixture(t)
	f.askQuestion()
	countEmailsAfter := func(delay time.Duration) int {
		f.Clock.Advance(delay)
		f.RunDueTasks(question.TaskReportOverdue)
		return len(f.StandIns.Mail.ListMail())
	}

	assert.Equal(t, 0, countEmailsAfter(0), "Monday 09:00, with nothing overdue")
	assert.Equal(t, 0, countEmailsAfter(70*time.Hour), "Thursday 07:00")
	assert.Equal(t, 1, countEmailsAfter(time.Hour), "Thursday 08:00")
	assert.Equal(t, 1, countEmailsAfter(23*time.Hour), "Friday 07:00")
	assert.Equal(t, 2, countEmailsAfter(time.Hour), "Friday 08:00")
}

func TestOverdueEmailNamesTheInstructorAndTheCourse(t *testing.T) {
	f := newThreadFixture(t)
	f.askQuestion()
	f.Clock.Advance(50 * time.Hour)

	f.RunDueTasks(question.TaskReportOverdue)

	actual := f.StandIns.Mail.ListMail()[0]
	assert.Equal(t, f.Config.Messaging.StaffEmail, actual.To)
	assert.Contains(t, actual.Body, f.instructor.Phone+`: "`+apitest.CourseTitle+`", waiting for 50 hours`)
}

func TestFailedOverdueEmailIsRetried(t *testing.T) {
	f := newThreadFixture(t)
	f.askQuestion()
	f.Clock.Advance(50 * time.Hour)
	f.StandIns.Mail.SetError(assert.AnError)
	require.ErrorIs(t, f.TryDueTasks(question.TaskReportOverdue), assert.AnError)
	f.StandIns.Mail.SetError(nil)

	f.RunDueTasks(question.TaskReportOverdue)

	assert.Len(t, f.StandIns.Mail.ListMail(), 1)
}
