// A client of the event socket.

package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/api"
	"ensigo/server/internal/contract"
)

// socketTimeout only bounds a test that would otherwise hang.
const socketTimeout = time.Minute

// Socket is a connection to /events.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// DialSocket connects without authenticating. The connection closes when the test ends.
func (c Client) DialSocket() Socket {
	c.T.Helper()
	url := strings.Replace(c.BaseURL, "http", "ws", 1) + api.BasePath + "/events"
	connection, response, err := websocket.DefaultDialer.DialContext(c.T.Context(), url, nil)
	require.NoError(c.T, err)
	require.NoError(c.T, response.Body.Close())
	c.T.Cleanup(func() { assert.NoError(c.T, connection.Close()) })
	require.NoError(c.T, connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	return Socket{Conn: connection, t: c.T}
}

// OpenSocket connects, authenticates and waits for the "ready" event.
func (c Client) OpenSocket() Socket {
	c.T.Helper()
	socket := c.DialSocket()
	require.NoError(c.T, socket.WriteJSON(Object{"token": c.Token}))
	var event contract.RealtimeEvent
	require.NoError(c.T, socket.ReadJSON(&event))
	require.Equal(c.T, contract.RealtimeEventTypeReady, event.Type)
	return socket
}

// ReadEvent returns the next event other than "ready".
func (s Socket) ReadEvent() contract.RealtimeEvent {
	s.t.Helper()
	for {
		var event contract.RealtimeEvent
		require.NoError(s.t, s.ReadJSON(&event))
		if event.Type != contract.RealtimeEventTypeReady {
			return event
		}
	}
}

// RequireClose reads until the server closes the socket, and requires expectedCode.
func (s Socket) RequireClose(expectedCode int) {
	s.t.Helper()
	for {
		if _, _, err := s.ReadMessage(); err != nil {
			require.True(s.t, websocket.IsCloseError(err, expectedCode), "expected close code %d, actual error %v", expectedCode,
				err)
			return
		}
	}
}
