// One authenticated WebSocket, with its read loop and its write loop.

package realtime

import (
	"time"

	"github.com/gorilla/websocket"

	"ensigo/server/internal/account"
)

const (
	// pingInterval is under the 60 s after which common proxies drop an idle connection.
	pingInterval = 50 * time.Second
	pongTimeout  = pingInterval + 30*time.Second
	writeTimeout = 10 * time.Second
	// maxQueuedFrameCount is how far a consumer may fall behind before it is disconnected.
	maxQueuedFrameCount = 64
)

type socket struct {
	connection *websocket.Conn
	actor      account.Actor
	frames     chan []byte
	closeCodes chan int
}

func newSocket(connection *websocket.Conn, actor account.Actor) *socket {
	return &socket{
		connection: connection,
		actor:      actor,
		frames:     make(chan []byte, maxQueuedFrameCount),
		closeCodes: make(chan int, 1),
	}
}

// sendFrame never blocks: it disconnects a consumer whose queue is full.
func (s *socket) sendFrame(frame []byte) {
	select {
	case s.frames <- frame:
	default:
		s.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose never blocks. The first request's code is the one that the peer receives.
func (s *socket) requestClose(code int) {
	select {
	case s.closeCodes <- code:
	default:
	}
}

// runReadLoop processes pongs, and returns when the peer leaves, stops answering pings or sends a second frame.
func (s *socket) runReadLoop() {
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	if err == nil {
		_, _, err = s.connection.NextReader()
	}
	if err == nil {
		s.requestClose(websocket.ClosePolicyViolation)
	}
	s.requestClose(websocket.CloseGoingAway)
}

// runWriteLoop is the only writer of frames. It returns the code with which to close the connection.
func (s *socket) runWriteLoop() int {
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for {
		var err error
		select {
		case frame := <-s.frames:
			err = s.writeFrame(websocket.TextMessage, frame)
		case <-pings.C:
			err = s.writeFrame(websocket.PingMessage, nil)
		case code := <-s.closeCodes:
			return code
		}
		if err != nil {
			return websocket.CloseGoingAway
		}
	}
}

func (s *socket) writeFrame(frameType int, data []byte) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteMessage(frameType, data)
}
