package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apperror"
	"ensigo/server/internal/ratelimit"
)

var start = time.Date(2026, time.March, 2, 6, 0, 0, 0, time.UTC)

func newExhaustedLimiter(t *testing.T) *ratelimit.Limiter {
	t.Helper()
	limiter := ratelimit.New(2, time.Hour)
	require.NoError(t, limiter.Take("first", start))
	require.NoError(t, limiter.Take("first", start))
	return limiter
}

func TestRequestOverTheLimitReportsTheWait(t *testing.T) {
	var actual *apperror.Error
	require.ErrorAs(t, newExhaustedLimiter(t).Take("first", start.Add(10*time.Minute)), &actual)

	assert.Equal(t, 20*time.Minute, actual.RetryAfter.Round(time.Second))
}

func TestAllowanceReturnsWithTime(t *testing.T) {
	assert.NoError(t, newExhaustedLimiter(t).Take("first", start.Add(30*time.Minute)))
}

func TestKeysAreCountedSeparately(t *testing.T) {
	assert.NoError(t, newExhaustedLimiter(t).Take("second", start))
}
