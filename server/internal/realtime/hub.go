// Package realtime carries thread events to connected apps over WebSockets.
//
// Events go through one Redis channel, so any process can reach a socket on any API replica.
// Delivery is best effort: a "ready" event tells an app to fetch by REST whatever it missed.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"

	"ensigo/server/internal/account"
	"ensigo/server/internal/question"
)

const (
	// publishTimeout bounds what an unreachable Redis adds to a request.
	publishTimeout = 500 * time.Millisecond
	// maxSocketsPerUser closes the oldest socket, which a dropped connection has usually left behind.
	maxSocketsPerUser = 8
)

var readyFrame = []byte(`{"type":"ready"}`)

// Hub publishes events, and holds the sockets of one API replica.
type Hub struct {
	redis    *redis.Client
	channel  string
	accounts *account.Service

	mutex           sync.Mutex
	socketsByUserID map[uuid.UUID][]*socket
	isStopped       bool
}

// envelope is one message on the Redis channel.
type envelope struct {
	UserIDs []uuid.UUID    `json:"userIds"`
	Event   question.Event `json:"event"`
}

// NewHub returns a Hub whose Redis channel name starts with namespace.
func NewHub(redisClient *redis.Client, namespace string, accounts *account.Service) *Hub {
	return &Hub{
		redis:           redisClient,
		channel:         namespace + ":events",
		accounts:        accounts,
		socketsByUserID: map[uuid.UUID][]*socket{},
	}
}

// Publish implements question.EventPublisher.
func (h *Hub) Publish(ctx context.Context, userIDs []uuid.UUID, event question.Event) {
	// The change is committed, so a client that disconnects must not cancel its event.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	payload, err := json.Marshal(envelope{UserIDs: userIDs, Event: event})
	if err == nil {
		err = h.redis.Publish(ctx, h.channel, payload).Err()
	}
	if err != nil {
		slog.WarnContext(ctx, "publish failed; apps fetch the change by REST", "eventType", event.Type, "error", err)
	}
}

// Run forwards events to this replica's sockets until ctx is cancelled, and then closes them.
func (h *Hub) Run(ctx context.Context) error {
	subscription := h.redis.Subscribe(ctx, h.channel)
	messages := subscription.ChannelWithSubscriptions()
	for {
		select {
		case message := <-messages:
			h.handleRedisMessage(ctx, message)
		case <-ctx.Done():
			h.closeSockets()
			return subscription.Close()
		}
	}
}

// CountSockets returns the number of authenticated sockets on this replica.
func (h *Hub) CountSockets() int {
	return len(h.listSockets())
}

func (h *Hub) handleRedisMessage(ctx context.Context, message any) {
	switch message := message.(type) {
	case *redis.Subscription:
		// The subscription is new or restored, so events may have been lost before it.
		for _, socket := range h.listSockets() {
			socket.sendFrame(readyFrame)
		}
	case *redis.Message:
		if err := h.dispatchEvent(message.Payload); err != nil {
			slog.ErrorContext(ctx, "dispatch event", "error", err)
		}
	}
}

func (h *Hub) dispatchEvent(payload string) error {
	var received envelope
	if err := json.Unmarshal([]byte(payload), &received); err != nil {
		return err
	}
	frame, err := json.Marshal(received.Event)
	if err != nil {
		return err
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, userID := range received.UserIDs {
		for _, socket := range h.socketsByUserID[userID] {
			socket.sendFrame(frame)
		}
	}
	return nil
}

func (h *Hub) addSocket(added *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped {
		added.requestClose(websocket.CloseGoingAway)
	}
	sockets := h.socketsByUserID[added.actor.UserID]
	if len(sockets) == maxSocketsPerUser {
		sockets[0].requestClose(websocket.CloseTryAgainLater)
		sockets = sockets[1:]
	}
	h.socketsByUserID[added.actor.UserID] = append(sockets, added)
	added.sendFrame(readyFrame)
}

func (h *Hub) removeSocket(removed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := removed.actor.UserID
	h.socketsByUserID[userID] = slices.DeleteFunc(h.socketsByUserID[userID], func(other *socket) bool { return other == removed })
	if len(h.socketsByUserID[userID]) == 0 {
		delete(h.socketsByUserID, userID)
	}
}

func (h *Hub) listSockets() []*socket {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var all []*socket
	for _, sockets := range h.socketsByUserID {
		all = append(all, sockets...)
	}
	return all
}

func (h *Hub) closeSockets() {
	h.mutex.Lock()
	h.isStopped = true
	h.mutex.Unlock()
	for _, socket := range h.listSockets() {
		socket.requestClose(websocket.CloseGoingAway)
	}
}
