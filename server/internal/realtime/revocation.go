// Closing of the sockets whose sessions have ended. It polls PostgreSQL, so that it
// also sees expiry and operator commands, and works while Redis is down.

package realtime

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
)

const sessionCheckInterval = 3 * time.Second

// WatchSessions closes each socket soon after its session ends, until ctx is cancelled.
func (h *Hub) WatchSessions(ctx context.Context) error {
	ticker := time.NewTicker(sessionCheckInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			if err := h.closeEndedSessions(ctx); err != nil && ctx.Err() == nil {
				slog.WarnContext(ctx, "check the sessions of sockets", "error", err)
			}
		case <-ctx.Done():
			return nil
		}
	}
}

func (h *Hub) closeEndedSessions(ctx context.Context) error {
	socketsBySessionID := map[uuid.UUID][]*socket{}
	for _, socket := range h.listSockets() {
		socketsBySessionID[socket.actor.SessionID] = append(socketsBySessionID[socket.actor.SessionID], socket)
	}
	if len(socketsBySessionID) == 0 {
		return nil
	}
	endedIDs, err := h.accounts.FilterEndedSessions(ctx, slices.Collect(maps.Keys(socketsBySessionID)))
	for _, sessionID := range endedIDs {
		for _, socket := range socketsBySessionID[sessionID] {
			socket.requestClose(CloseSessionEnded)
		}
	}
	return err
}
