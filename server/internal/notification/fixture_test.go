package notification_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"ensigo/server/dev/fake"
	"ensigo/server/internal/database/databasetest"
	"ensigo/server/internal/notification"
)

const (
	userPhone = "+256772123456"
	pushToken = "ExponentPushToken[a]"
)

var errGatewayDown = errors.New("the gateway is down")

// fixture is a notification service with fake gateways and one user.
type fixture struct {
	t *testing.T
	*notification.Service
	clock  *clockwork.FakeClock
	sms    *fake.SmsSender
	push   *fake.PushSender
	userID uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, clock: clockwork.NewFakeClock(), sms: &fake.SmsSender{}, push: &fake.PushSender{}, userID: uuid.New()}
	f.Service = &notification.Service{DB: databasetest.Open(t, f.clock), Clock: f.clock, Sms: f.sms, Push: f.push}
	f.executeSQL("INSERT INTO users (id, phone, created_at) VALUES (?, ?, ?)", f.userID, userPhone, f.clock.Now())
	return f
}

func (f *fixture) executeSQL(statement string, values ...any) {
	require.NoError(f.t, f.DB.Exec(statement, values...).Error)
}

func (f *fixture) createSession(token string) {
	f.executeSQL("INSERT INTO sessions (id, user_id, push_token, created_at, expires_at) VALUES (?, ?, ?, ?, ?)",
		uuid.New(), f.userID, token, f.clock.Now(), f.clock.Now().Add(48*time.Hour))
}

func (f *fixture) listTokens() []string {
	var tokens []string
	require.NoError(f.t, f.DB.Table("sessions").Where("push_token IS NOT NULL").Pluck("push_token", &tokens).Error)
	return tokens
}

func (f *fixture) scheduleContent(content notification.Content) {
	require.NoError(f.t, notification.Schedule(f.DB, f.userID, content))
}

// runTasks does what a worker does in one scan.
func (f *fixture) runTasks() error {
	var errs []error
	for _, definition := range f.ListTasks() {
		ids, err := definition.ListDueIDs(f.t.Context())
		errs = append(errs, err)
		for _, id := range ids {
			errs = append(errs, definition.Run(f.t.Context(), id))
		}
	}
	return errors.Join(errs...)
}

func (f *fixture) deliverContent(content notification.Content) {
	f.scheduleContent(content)
	require.NoError(f.t, f.runTasks())
}
