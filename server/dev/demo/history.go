// The services of one step: bound to its transaction, on a clock that is set in the past.

package demo

import (
	"bytes"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ensigo/server/dev/demo/artwork"
	"ensigo/server/dev/fake"
	"ensigo/server/internal/account"
	"ensigo/server/internal/app"
	"ensigo/server/internal/database"
	"ensigo/server/internal/media"
	"ensigo/server/internal/task/tasktest"
)

const day = 24 * time.Hour

// history has its own payment gateway and task queue. The live worker sees none of its rows before
// the commit, so it never finds a backdated purchase unresolved.
type history struct {
	*app.App
	data  content
	clock *clockwork.FakeClock
	now   time.Time
}

func newHistory(live *app.App, tx *gorm.DB, data content) *history {
	now := live.Clock.Now()
	clock := clockwork.NewFakeClockAt(now)
	dependencies := live.Dependencies
	dependencies.Clock = clock
	dependencies.DB = tx.Session(&gorm.Session{NowFunc: func() time.Time { return database.GetTimestamp(clock) }})
	dependencies.Enqueuer = &tasktest.Queue{}
	dependencies.Gateways.Momo = fake.NewMomoGateway(clock, live.Config.PublicURL)
	return &history{App: app.New(dependencies), data: data, clock: clock, now: now}
}

// setAge sets the clock to age before the present.
func (h *history) setAge(age time.Duration) {
	h.clock.Advance(h.clock.Until(h.now.Add(-age)))
}

// discardNotifications keeps weeks of receipts out of the SMS log, where a developer looks for a code.
func (h *history) discardNotifications() error {
	return h.DB.Exec("DELETE FROM notifications WHERE created_at < ?", h.now.Add(-time.Hour)).Error
}

func (h *history) savePicture(
	ctx context.Context, owner account.Actor, purpose media.PhotoPurpose, scene artwork.Scene,
) (uuid.UUID, error) {
	picture, err := artwork.DrawPicture(scene)
	if err != nil {
		return uuid.Nil, err
	}
	photo, err := h.Media.SavePhoto(ctx, owner, uuid.New(), purpose, bytes.NewReader(picture))
	return photo.ID, err
}
