// Runs background tasks synchronously, in place of a worker.

package apitest

import (
	"errors"
	"fmt"
	"slices"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/task"
	"ensigo/server/internal/task/tasktest"
)

// RunDueTasks does what a worker would do at the fake clock's time: it scans once for due rows of
// taskTypes, or of every type if none is given. It also runs every enqueued task.
func (s *Server) RunDueTasks(taskTypes ...task.Type) {
	s.T.Helper()
	require.NoError(s.T, s.TryDueTasks(taskTypes...))
}

// TryDueTasks is RunDueTasks for a test that expects a task to fail.
func (s *Server) TryDueTasks(taskTypes ...task.Type) error {
	failures := []error{s.runQueue()}
	for _, definition := range s.Tasks {
		if len(taskTypes) > 0 && !slices.Contains(taskTypes, definition.Type) {
			continue
		}
		ids, err := definition.ListDueIDs(s.T.Context())
		for _, id := range ids {
			s.Queue.Enqueue(s.T.Context(), definition.Type, id)
		}
		failures = append(failures, err, s.runQueue())
	}
	return errors.Join(failures...)
}

// RunEnqueuedTasks runs the tasks that services have enqueued, without a scan.
func (s *Server) RunEnqueuedTasks() {
	s.T.Helper()
	require.NoError(s.T, s.runQueue())
}

func (s *Server) runQueue() error {
	var failures []error
	for batch := s.Queue.Drain(); len(batch) > 0; batch = s.Queue.Drain() {
		for _, queued := range batch {
			failures = append(failures, s.runTask(queued))
		}
	}
	return errors.Join(failures...)
}

func (s *Server) runTask(queued tasktest.Task) error {
	index := slices.IndexFunc(s.Tasks, func(definition task.Definition) bool { return definition.Type == queued.Type })
	if index < 0 {
		return fmt.Errorf("task type %q is not registered", queued.Type)
	}
	if err := s.Tasks[index].Run(s.T.Context(), queued.ID); err != nil {
		return fmt.Errorf("task %s: %w", queued.Type, err)
	}
	return nil
}
