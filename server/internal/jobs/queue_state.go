// Reports the length of each queue.

package jobs

import (
	"fmt"
	"slices"
	"time"

	"github.com/hibiken/asynq"
)

// QueueState is the backlog of one queue.
type QueueState struct {
	Name         string
	PendingCount int
	ActiveCount  int
	// OldestPendingAge is zero when no task waits.
	OldestPendingAge time.Duration
}

// ListQueueStates returns the state of each queue that has ever had a task.
func (c *Client) ListQueueStates() ([]QueueState, error) {
	inspector := asynq.NewInspectorFromRedisClient(c.redis)
	names, err := inspector.Queues()
	if err != nil {
		return nil, fmt.Errorf("list queues: %w", err)
	}
	var states []QueueState
	for _, name := range []string{c.defaultQueue, c.transcodeQueue} {
		if !slices.Contains(names, name) {
			continue
		}
		info, err := inspector.GetQueueInfo(name)
		if err != nil {
			return nil, fmt.Errorf("inspect queue %s: %w", name, err)
		}
		states = append(states,
			QueueState{Name: name, PendingCount: info.Pending, ActiveCount: info.Active, OldestPendingAge: info.Latency})
	}
	return states, nil
}
