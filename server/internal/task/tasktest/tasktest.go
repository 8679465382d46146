// Package tasktest provides an in-memory task.Enqueuer.
package tasktest

import (
	"context"
	"sync"

	"github.com/google/uuid"

	"ensigo/server/internal/task"
)

// Task is one recorded Enqueue call.
type Task struct {
	Type task.Type
	ID   uuid.UUID
}

// Queue records enqueued tasks. Its zero value is an empty queue.
type Queue struct {
	mutex sync.Mutex
	tasks []Task
}

// Enqueue records a task.
func (q *Queue) Enqueue(_ context.Context, taskType task.Type, id uuid.UUID) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.tasks = append(q.tasks, Task{Type: taskType, ID: id})
}

// Drain removes and returns the recorded tasks, oldest first.
func (q *Queue) Drain() []Task {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	tasks := q.tasks
	q.tasks = nil
	return tasks
}
