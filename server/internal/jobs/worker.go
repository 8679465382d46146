// The worker: one asynq server for short tasks and one for transcoding.

package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"ensigo/server/internal/task"
)

const (
	queuePollInterval = 250 * time.Millisecond
	redeliveryDelay   = 5 * time.Second
	// A short task may finish during shutdown. A transcode would not, so it is requeued at once.
	defaultShutdownTimeout   = 20 * time.Second
	transcodeShutdownTimeout = time.Millisecond
)

// WorkerOptions configures RunWorker. A concurrency of 0 leaves that queue to other workers.
type WorkerOptions struct {
	Concurrency          int
	TranscodeConcurrency int
	Metrics              prometheus.Registerer
}

type worker struct {
	client   *Client
	duration *prometheus.HistogramVec
	// running is read-locked by each handler, since asynq's shutdown does not wait for cancelled ones.
	running sync.RWMutex
}

// RunWorker scans for due rows and processes tasks until ctx is cancelled.
func (c *Client) RunWorker(ctx context.Context, options WorkerOptions) error {
	w := &worker{client: c, duration: promauto.With(options.Metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "ensigo_task_duration_seconds",
		Help:    "Duration of background tasks, by type and result.",
		Buckets: prometheus.ExponentialBuckets(0.01, 5, 9),
	}, []string{"type", "result"})}
	defer w.running.Lock()

	for _, queue := range []struct {
		name            string
		concurrency     int
		shutdownTimeout time.Duration
	}{
		{c.defaultQueue, options.Concurrency, defaultShutdownTimeout},
		{c.transcodeQueue, options.TranscodeConcurrency, transcodeShutdownTimeout},
	} {
		if queue.concurrency == 0 {
			continue
		}
		server := asynq.NewServerFromRedisClient(c.redis, asynq.Config{
			Queues:            map[string]int{queue.name: 1},
			Concurrency:       queue.concurrency,
			ShutdownTimeout:   queue.shutdownTimeout,
			TaskCheckInterval: queuePollInterval,
			RetryDelayFunc:    func(int, error, *asynq.Task) time.Duration { return redeliveryDelay },
			Logger:            asynqLogger{},
			LogLevel:          asynq.WarnLevel,
		})
		if err := server.Start(w); err != nil {
			return fmt.Errorf("start queue %s: %w", queue.name, err)
		}
		defer server.Shutdown()
	}

	var scans sync.WaitGroup
	for _, definition := range c.definitions {
		scans.Go(func() { c.scanPeriodically(ctx, definition) })
	}
	<-ctx.Done()
	scans.Wait()
	return nil
}

// ProcessTask implements asynq.Handler. It reports a failed run as done, because scans own the retries.
func (w *worker) ProcessTask(ctx context.Context, message *asynq.Task) error {
	if !w.running.TryRLock() {
		return context.Canceled
	}
	defer w.running.RUnlock()

	definition, found := w.client.definitions[task.Type(message.Type())]
	id, err := uuid.FromBytes(message.Payload())
	if !found || err != nil {
		return fmt.Errorf("task type %q or its payload is unknown: %w", message.Type(), asynq.RevokeTask)
	}

	start, result := time.Now(), "success"
	if err := definition.Run(ctx, id); err != nil {
		result = "failure"
		slog.ErrorContext(ctx, "task failed", "taskType", definition.Type, "id", id, "error", err)
	}
	w.duration.WithLabelValues(message.Type(), result).Observe(time.Since(start).Seconds())
	return nil
}
