package jobs_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/dev/devenv"
	"ensigo/server/internal/app"
	"ensigo/server/internal/jobs"
	"ensigo/server/internal/task"
)

const waitTimeout = time.Minute

func newClient(t *testing.T, definitions ...task.Definition) *jobs.Client {
	t.Helper()
	redisClient, err := app.NewRedisClient(devenv.GetRedisURL())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, redisClient.Close()) })
	namespace := "ensigo-test-" + uuid.NewString()
	t.Cleanup(func() { assert.NoError(t, devenv.DeleteQueues(context.Background(), devenv.GetRedisURL(), namespace)) })
	client := jobs.NewClient(redisClient, namespace)
	client.Register(definitions)
	return client
}

// startWorker returns a function that stops the worker and waits for it.
func startWorker(t *testing.T, client *jobs.Client) func() {
	ctx, cancel := context.WithCancel(context.Background())
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		options := jobs.WorkerOptions{Concurrency: 1, TranscodeConcurrency: 1, Metrics: prometheus.NewRegistry()}
		assert.NoError(t, client.RunWorker(ctx, options))
	}()
	stop := func() {
		cancel()
		<-stopped
	}
	t.Cleanup(stop)
	return stop
}

// defineTask returns a task whose scans list dueIDs, and which sends each ID that it runs to the channel.
func defineTask(taskType task.Type, result error, dueIDs ...uuid.UUID) (task.Definition, <-chan uuid.UUID) {
	runs := make(chan uuid.UUID, 1000)
	return task.Definition{
		Type:         taskType,
		ScanInterval: 100 * time.Millisecond,
		ListDueIDs:   func(context.Context) ([]uuid.UUID, error) { return dueIDs, nil },
		Run: func(_ context.Context, id uuid.UUID) error {
			runs <- id
			return result
		},
	}, runs
}

// defineEndlessTranscode returns a due transcode that runs until it is cancelled.
func defineEndlessTranscode(hasReturned *atomic.Bool) (task.Definition, <-chan uuid.UUID) {
	definition, runs := defineTask("transcode", nil, uuid.New())
	reportStart := definition.Run
	definition.IsTranscode = true
	definition.Run = func(ctx context.Context, id uuid.UUID) error {
		defer hasReturned.Store(true)
		err := reportStart(ctx, id)
		<-ctx.Done()
		return err
	}
	return definition, runs
}

func waitForRun(t *testing.T, runs <-chan uuid.UUID) uuid.UUID {
	t.Helper()
	select {
	case id := <-runs:
		return id
	case <-time.After(waitTimeout):
		require.FailNow(t, "the task did not run")
		return uuid.Nil
	}
}

func TestWorkerRunsAnEnqueuedTask(t *testing.T) {
	t.Parallel()
	definition, runs := defineTask("example", nil)
	client, expected := newClient(t, definition), uuid.New()
	startWorker(t, client)

	client.Enqueue(t.Context(), definition.Type, expected)

	assert.Equal(t, expected, waitForRun(t, runs))
}

func TestScanRetriesADueRowThatFailed(t *testing.T) {
	t.Parallel()
	expected := uuid.New()
	definition, runs := defineTask("example", errors.New("gateway is down"), expected)

	startWorker(t, newClient(t, definition))

	assert.Equal(t, expected, waitForRun(t, runs))
	assert.Equal(t, expected, waitForRun(t, runs))
}

func TestRowIsQueuedOnce(t *testing.T) {
	t.Parallel()
	definition, _ := defineTask("example", nil, uuid.New())
	client := newClient(t, definition)

	for range 3 {
		client.ScanAll(t.Context())
	}

	states, err := client.ListQueueStates()
	require.NoError(t, err)
	require.Len(t, states, 1)
	assert.Equal(t, 1, states[0].PendingCount)
}

func TestTranscodeDoesNotDelayShortTasks(t *testing.T) {
	t.Parallel()
	transcode, transcodeRuns := defineEndlessTranscode(new(atomic.Bool))
	short, shortRuns := defineTask("short", nil)
	client, expected := newClient(t, transcode, short), uuid.New()
	startWorker(t, client)
	waitForRun(t, transcodeRuns)

	client.Enqueue(t.Context(), short.Type, expected)

	assert.Equal(t, expected, waitForRun(t, shortRuns))
}

func TestShutdownCancelsATranscodeAndWaitsForIt(t *testing.T) {
	t.Parallel()
	var hasReturned atomic.Bool
	transcode, runs := defineEndlessTranscode(&hasReturned)
	stop := startWorker(t, newClient(t, transcode))
	waitForRun(t, runs)

	stop()

	assert.True(t, hasReturned.Load())
}
