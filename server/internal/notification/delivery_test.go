package notification_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ensigo/server/internal/notification"
)

var (
	threadID = uuid.New()
	answer   = notification.NewAnswer(threadID, "Layers")
)

func TestUserWithATokenGetsAPushAndNoSms(t *testing.T) {
	f := newFixture(t)
	f.createSession(pushToken)

	f.deliverContent(answer)

	expected := []notification.Push{{
		Title: "Your question is answered",
		Body:  `Your instructor answered your question about "Layers". Open the app to read it.`,
		Data:  notification.PushData{Target: "thread", ID: &threadID},
	}}
	assert.Equal(t, expected, f.push.ListPushes(pushToken))
	assert.Empty(t, f.sms.ListMessages(userPhone))
}

func TestImportantNotificationsFallBackToSms(t *testing.T) {
	f := newFixture(t)

	f.deliverContent(answer)
	f.deliverContent(notification.NewReminder(threadID, "Layers"))
	f.deliverContent(notification.NewApplicationApproved())
	f.deliverContent(notification.NewApplicationRejected())
	f.deliverContent(notification.NewRefund(uuid.New(), "Layers", 20_000))
	f.deliverContent(notification.NewPayoutFailed(15_000))

	assert.Len(t, f.sms.ListMessages(userPhone), 6)
}

func TestNewQuestionDoesNotFallBackToSms(t *testing.T) {
	f := newFixture(t)

	f.deliverContent(notification.NewQuestion(threadID, "Layers"))

	assert.Empty(t, f.sms.ListMessages(userPhone))
}

func TestReceiptGoesBySmsToAUserWithAToken(t *testing.T) {
	f := newFixture(t)
	f.createSession(pushToken)

	f.deliverContent(notification.NewReceipt(uuid.New(), "Layers", 20_000, "AB12"))

	assert.Len(t, f.sms.ListMessages(userPhone), 1)
	assert.Empty(t, f.push.ListPushes(pushToken))
}

func TestTextIsInTheLanguageOfTheUser(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE users SET language = 'lg'")

	f.deliverContent(answer)

	assert.Contains(t, f.sms.ListMessages(userPhone)[0].Text, "Omusomesa azzeemu")
}

func TestRolledBackTransactionSendsNothing(t *testing.T) {
	f := newFixture(t)
	require.ErrorIs(t, f.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, notification.Schedule(tx, f.userID, answer))
		return assert.AnError
	}), assert.AnError)

	require.NoError(t, f.runTasks())

	assert.Empty(t, f.sms.ListMessages(userPhone))
}

func TestConcurrentWorkersSendOnce(t *testing.T) {
	f := newFixture(t)
	f.scheduleContent(answer)

	var workers sync.WaitGroup
	for range 6 {
		workers.Go(func() { assert.NoError(t, f.runTasks()) })
	}
	workers.Wait()

	assert.Len(t, f.sms.ListMessages(userPhone), 1)
}

func TestFailedSendIsRetriedAfterADelay(t *testing.T) {
	f := newFixture(t)
	f.scheduleContent(answer)
	f.sms.SetError(errGatewayDown)
	require.ErrorIs(t, f.runTasks(), errGatewayDown)
	f.sms.SetError(nil)

	require.NoError(t, f.runTasks())
	assert.Empty(t, f.sms.ListMessages(userPhone))

	f.clock.Advance(time.Minute)
	require.NoError(t, f.runTasks())
	assert.Len(t, f.sms.ListMessages(userPhone), 1)
}

func TestNotificationIsDroppedAfterTenAttempts(t *testing.T) {
	f := newFixture(t)
	f.scheduleContent(answer)
	f.sms.SetError(errGatewayDown)
	for range 9 {
		require.ErrorIs(t, f.runTasks(), errGatewayDown)
		f.clock.Advance(24 * time.Hour)
	}

	require.NoError(t, f.runTasks())

	assert.ErrorIs(t, f.DB.Take(&notification.Notification{}).Error, gorm.ErrRecordNotFound)
}

func TestAnswerGoesBySmsAfterThreeFailedPushes(t *testing.T) {
	f := newFixture(t)
	f.createSession(pushToken)
	f.scheduleContent(answer)
	f.push.SetError(errGatewayDown)
	for range 2 {
		require.ErrorIs(t, f.runTasks(), errGatewayDown)
		f.clock.Advance(time.Hour)
	}

	require.NoError(t, f.runTasks())

	assert.Len(t, f.sms.ListMessages(userPhone), 1)
}

func TestDeletedUserGetsNothing(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE users SET phone = NULL, deleted_at = ?", f.clock.Now())

	f.deliverContent(answer)

	assert.Empty(t, f.sms.ListMessages(userPhone))
}
