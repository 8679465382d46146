// Periodic scans, which enqueue the rows that are due.

package jobs

import (
	"context"
	"log/slog"
	"time"

	"ensigo/server/internal/task"
)

// ScanAll enqueues the due rows of every task type, without waiting for the next interval.
func (c *Client) ScanAll(ctx context.Context) {
	for _, definition := range c.definitions {
		c.runScan(ctx, definition)
	}
}

// scanPeriodically runs on every worker. Enqueueing deduplicates, so no leader is needed.
func (c *Client) scanPeriodically(ctx context.Context, definition task.Definition) {
	ticker := time.NewTicker(definition.ScanInterval)
	defer ticker.Stop()
	for {
		c.runScan(ctx, definition)
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

func (c *Client) runScan(ctx context.Context, definition task.Definition) {
	if err := c.enqueueDueRows(ctx, definition); err != nil && ctx.Err() == nil {
		slog.ErrorContext(ctx, "scan failed", "taskType", definition.Type, "error", err)
	}
}

func (c *Client) enqueueDueRows(ctx context.Context, definition task.Definition) error {
	ids, err := definition.ListDueIDs(ctx)
	if err != nil {
		return err
	}
	for _, id := range ids {
		if err := c.enqueueTask(ctx, definition.Type, id); err != nil {
			return err
		}
	}
	return nil
}
