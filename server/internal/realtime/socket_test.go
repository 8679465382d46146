package realtime

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/account"
)

func TestSlowConsumerIsDisconnectedWithoutBlockingTheSender(t *testing.T) {
	// With no write loop running, nothing leaves the queue, as with a peer that has stopped reading.
	stalled := newSocket(nil, account.Actor{})
	for range maxQueuedFrameCount {
		stalled.sendFrame(readyFrame)
	}
	require.Empty(t, stalled.closeCodes)

	stalled.sendFrame(readyFrame)
	stalled.sendFrame(readyFrame)

	assert.Equal(t, websocket.CloseTryAgainLater, <-stalled.closeCodes)
}
