// Package jobs runs task definitions on asynq. Redis holds only hints: see package task.
package jobs

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"ensigo/server/internal/task"
)

const (
	// enqueueTimeout bounds what an unreachable Redis adds to a request.
	enqueueTimeout     = 500 * time.Millisecond
	defaultTaskTimeout = 5 * time.Minute
	// deduplicationWindow also bounds how long a crashed worker's task blocks its replacement.
	deduplicationWindow          = time.Minute
	transcodeDeduplicationWindow = 10 * time.Minute
	// maxRedeliveries applies after a crash, a panic or a timeout. Scans retry all other failures.
	maxRedeliveries = 2
)

// Client is the task.Enqueuer that writes to Redis.
type Client struct {
	redis          *redis.Client
	asynq          *asynq.Client
	defaultQueue   string
	transcodeQueue string
	definitions    map[task.Type]task.Definition
}

// NewClient returns a Client whose queue names start with namespace.
func NewClient(redisClient *redis.Client, namespace string) *Client {
	return &Client{
		redis:          redisClient,
		asynq:          asynq.NewClientFromRedisClient(redisClient),
		defaultQueue:   namespace + ":default",
		transcodeQueue: namespace + ":transcode",
		definitions:    map[task.Type]task.Definition{},
	}
}

// Register adds definitions. Call it before the first Enqueue.
func (c *Client) Register(definitions []task.Definition) {
	for _, definition := range definitions {
		c.definitions[definition.Type] = definition
	}
}

// Enqueue implements task.Enqueuer.
func (c *Client) Enqueue(ctx context.Context, taskType task.Type, id uuid.UUID) {
	if err := c.enqueueTask(ctx, taskType, id); err != nil {
		slog.WarnContext(ctx, "enqueue failed; the next scan retries", "taskType", taskType, "id", id, "error", err)
	}
}

func (c *Client) enqueueTask(ctx context.Context, taskType task.Type, id uuid.UUID) error {
	definition, found := c.definitions[taskType]
	if !found {
		return fmt.Errorf("task type %q is not registered", taskType)
	}
	timeout := cmp.Or(definition.Timeout, defaultTaskTimeout)
	queue, uniqueDuration := c.defaultQueue, deduplicationWindow
	if definition.IsTranscode {
		queue, uniqueDuration = c.transcodeQueue, transcodeDeduplicationWindow
	}

	// The row is committed, so a client that disconnects must not cancel the hint.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	_, err := c.asynq.EnqueueContext(ctx, asynq.NewTask(string(taskType), id[:]),
		asynq.Queue(queue), asynq.Timeout(timeout), asynq.Unique(uniqueDuration), asynq.MaxRetry(maxRedeliveries))
	if errors.Is(err, asynq.ErrDuplicateTask) {
		return nil
	}
	return err
}
