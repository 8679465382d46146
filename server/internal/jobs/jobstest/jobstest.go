// Package jobstest isolates the queues of a test on a shared Redis server.
package jobstest

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/dev/devenv"
)

// CreateNamespace returns an unused namespace, whose queues are removed when the test ends.
func CreateNamespace(t testing.TB) string {
	t.Helper()
	options, err := redis.ParseURL(devenv.GetRedisURL())
	require.NoError(t, err)
	namespace := "ensigo-test-" + uuid.NewString()

	t.Cleanup(func() {
		ctx, client := context.Background(), redis.NewClient(options)
		keys := client.Scan(ctx, 0, "asynq:{"+namespace+":*", 1000).Iterator()
		for keys.Next(ctx) {
			assert.NoError(t, client.Del(ctx, keys.Val()).Err())
		}
		assert.NoError(t, keys.Err())
		assert.NoError(t, client.SRem(ctx, "asynq:queues", namespace+":default", namespace+":transcode").Err())
		assert.NoError(t, client.Close())
	})
	return namespace
}
