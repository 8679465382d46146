// Package task lets a domain describe and request background work without importing the queue library.
//
// PostgreSQL holds what is due. A task is only a hint to process it now: a domain enqueues one after
// its transaction commits, and a periodic scan enqueues whatever was lost or has failed.
package task

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// Type names a kind of task, such as "video:transcode". The domain that runs it declares the constant.
type Type string

// Enqueuer requests background work.
type Enqueuer interface {
	// Enqueue requests one run of taskType for the row id, or for uuid.Nil if the type is a sweep.
	// Call it after commit. It returns quickly, and only logs a failure.
	Enqueue(ctx context.Context, taskType Type, id uuid.UUID)
}

// Definition tells a worker how to run one Type.
type Definition struct {
	Type Type
	// Run processes the row id. It must be idempotent, safe to run concurrently, and do nothing for
	// a row that is not due. An error is logged; the row is retried when a scan lists it again.
	Run func(ctx context.Context, id uuid.UUID) error
	// ListDueIDs returns a bounded number of rows that need Run now.
	ListDueIDs   func(ctx context.Context) ([]uuid.UUID, error)
	ScanInterval time.Duration
	// Timeout cancels the context of Run. Zero means five minutes.
	Timeout time.Duration
	// IsTranscode moves the task to a separate queue, so that it never delays short tasks.
	IsTranscode bool
}

// NewSweep defines a task that finds its own due rows. It runs every interval, and when enqueued.
func NewSweep(taskType Type, interval time.Duration, run func(ctx context.Context) error) Definition {
	return Definition{
		Type:         taskType,
		Run:          func(ctx context.Context, _ uuid.UUID) error { return run(ctx) },
		ListDueIDs:   func(context.Context) ([]uuid.UUID, error) { return []uuid.UUID{uuid.Nil}, nil },
		ScanInterval: interval,
	}
}
