package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTokenThatATicketReportsInvalidIsRemoved(t *testing.T) {
	f := newFixture(t)
	f.createSession(pushToken)
	f.createSession("ExponentPushToken[uninstalled]")
	f.push.InvalidateToken("ExponentPushToken[uninstalled]")

	f.deliverContent(answer)

	assert.Equal(t, []string{pushToken}, f.listTokens())
}

func TestTokenThatAReceiptReportsInvalidIsRemoved(t *testing.T) {
	f := newFixture(t)
	f.createSession(pushToken)
	f.deliverContent(answer)
	f.push.InvalidateToken(pushToken)

	f.clock.Advance(15 * time.Minute)
	require.NoError(t, f.runTasks())

	assert.Empty(t, f.listTokens())
}

func TestAnswerGoesBySmsWhenTheOnlyTokenIsInvalid(t *testing.T) {
	f := newFixture(t)
	f.createSession(pushToken)
	f.push.InvalidateToken(pushToken)

	f.deliverContent(answer)

	assert.Len(t, f.sms.ListMessages(userPhone), 1)
}

func TestExpiredSessionGetsNoPush(t *testing.T) {
	f := newFixture(t)
	f.createSession(pushToken)
	f.clock.Advance(49 * time.Hour)

	f.deliverContent(answer)

	assert.Empty(t, f.push.ListPushes(pushToken))
}
