// Package ratelimit limits request rates per key, in process memory. Each replica counts alone,
// so the limits need no Redis, and the total for one key grows with the replica count.
package ratelimit

import (
	"maps"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"ensigo/server/internal/apperror"
)

const evictionInterval = time.Minute

// Limiter holds one token bucket per key.
type Limiter struct {
	refillInterval time.Duration
	burst          int

	mutex     sync.Mutex
	buckets   map[string]*rate.Limiter
	evictedAt time.Time
}

// New returns a Limiter that allows requestCount requests at once, and that many again per period.
func New(requestCount int, period time.Duration) *Limiter {
	return &Limiter{
		refillInterval: period / time.Duration(requestCount),
		burst:          requestCount,
		buckets:        map[string]*rate.Limiter{},
	}
}

// Take counts one request for key, or returns apperror.ErrRateLimited with the time to wait.
func (l *Limiter) Take(key string, now time.Time) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.evictFullBuckets(now)

	bucket, found := l.buckets[key]
	if !found {
		bucket = rate.NewLimiter(rate.Every(l.refillInterval), l.burst)
		l.buckets[key] = bucket
	}
	if bucket.AllowN(now, 1) {
		return nil
	}
	return apperror.ErrRateLimited.WithRetryAfter(time.Duration((1 - bucket.TokensAt(now)) * float64(l.refillInterval)))
}

func (l *Limiter) evictFullBuckets(now time.Time) {
	if now.Sub(l.evictedAt) < evictionInterval {
		return
	}
	l.evictedAt = now
	maps.DeleteFunc(l.buckets, func(_ string, bucket *rate.Limiter) bool {
		return bucket.TokensAt(now) >= float64(l.burst)
	})
}
