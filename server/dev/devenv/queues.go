// Removes what a finished dev server or test leaves in a shared Redis.

package devenv

import (
	"context"
	"errors"

	"github.com/redis/go-redis/v9"
)

const scanBatchSize = 1000

// DeleteQueues deletes the task queues of namespace, and no other key.
func DeleteQueues(ctx context.Context, redisURL, namespace string) (err error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return err
	}
	client := redis.NewClient(options)
	defer func() { err = errors.Join(err, client.Close()) }()

	keys := client.Scan(ctx, 0, "asynq:{"+namespace+":*", scanBatchSize).Iterator()
	for key := range keys.Vals(ctx) {
		if err := client.Del(ctx, key).Err(); err != nil {
			return err
		}
	}
	return errors.Join(keys.Err(), client.SRem(ctx, "asynq:queues", namespace+":default", namespace+":transcode").Err())
}
