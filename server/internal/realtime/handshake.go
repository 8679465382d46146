// The upgrade of an HTTP request, and authentication by the first frame, which keeps the token out of URLs.

package realtime

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
)

// CloseSessionEnded is the close code for a missing, expired or revoked session.
const CloseSessionEnded = 4401

const (
	authenticationTimeout = 20 * time.Second
	maxFrameBytes         = 2048
	bufferBytes           = 512
)

// ErrNotWebSocket reports a request that is not a valid WebSocket handshake.
var ErrNotWebSocket = apperror.New(apperror.KindMalformed, "malformed_request", "the request must be a WebSocket handshake")

// AcceptSocket upgrades request and serves the socket in the background. It writes no error response.
func (h *Hub) AcceptSocket(writer http.ResponseWriter, request *http.Request) error {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  bufferBytes,
		WriteBufferSize: bufferBytes,
		// No cookie authenticates a socket, so another origin gains nothing by opening one.
		CheckOrigin: func(*http.Request) bool { return true },
		Error:       func(http.ResponseWriter, *http.Request, int, error) {},
	}
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return ErrNotWebSocket
	}
	go h.serveConnection(context.WithoutCancel(request.Context()), connection)
	return nil
}

func (h *Hub) serveConnection(ctx context.Context, connection *websocket.Conn) {
	actor, err := h.authenticateConnection(ctx, connection)
	switch {
	case errors.Is(err, apperror.ErrUnauthenticated):
		closeConnection(ctx, connection, CloseSessionEnded)
	case err != nil:
		slog.DebugContext(ctx, "socket authentication failed", "error", err)
		closeConnection(ctx, connection, websocket.CloseTryAgainLater)
	default:
		socket := newSocket(connection, actor)
		h.addSocket(socket)
		go socket.runReadLoop()
		code := socket.runWriteLoop()
		h.removeSocket(socket)
		closeConnection(ctx, connection, code)
	}
}

func (h *Hub) authenticateConnection(ctx context.Context, connection *websocket.Conn) (account.Actor, error) {
	deadline := time.Now().Add(authenticationTimeout)
	ctx, cancel := context.WithDeadline(ctx, deadline)
	defer cancel()
	connection.SetReadLimit(maxFrameBytes)
	if err := connection.SetReadDeadline(deadline); err != nil {
		return account.Actor{}, err
	}
	var frame struct {
		Token string `json:"token"`
	}
	if err := connection.ReadJSON(&frame); err != nil {
		return account.Actor{}, err
	}
	return h.accounts.Authenticate(ctx, frame.Token)
}

func closeConnection(ctx context.Context, connection *websocket.Conn, code int) {
	writeErr := connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""),
		time.Now().Add(writeTimeout))
	// An error is normal here: the peer has often gone already.
	slog.DebugContext(ctx, "socket closed", "code", code, "error", errors.Join(writeErr, connection.Close()))
}
