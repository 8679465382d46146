// A clock that runs in real time and can be moved forward.

package main

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// offsetClock shifts the current time only. Its timers and tickers keep real durations.
type offsetClock struct {
	clockwork.Clock
	offset atomic.Int64
}

func newOffsetClock() *offsetClock {
	return &offsetClock{Clock: clockwork.NewRealClock()}
}

func (c *offsetClock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

func (c *offsetClock) Now() time.Time {
	return c.Clock.Now().Add(time.Duration(c.offset.Load()))
}

func (c *offsetClock) Since(start time.Time) time.Duration {
	return c.Now().Sub(start)
}

func (c *offsetClock) Until(end time.Time) time.Duration {
	return end.Sub(c.Now())
}
