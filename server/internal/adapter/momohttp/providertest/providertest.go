// Package providertest is what the local MTN and Airtel servers share: fault injection and JSON helpers.
package providertest

import (
	"bytes"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/payment"
)

// Server is a loopback server whose next response, token requests aside, can be replaced.
type Server struct {
	*httptest.Server
	handler     http.Handler
	nextHandler atomic.Pointer[http.HandlerFunc]
}

// Start serves handler until the test ends.
func Start(t testing.TB, handler http.Handler) *Server {
	t.Helper()
	server := &Server{handler: handler}
	server.Server = httptest.NewServer(http.HandlerFunc(server.serveRequest))
	t.Cleanup(server.Close)
	return server
}

// SetNextResponse answers the next request without processing it.
func (s *Server) SetNextResponse(statusCode int, body string) {
	s.nextHandler.Store(new(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(statusCode)
		if _, err := io.WriteString(writer, body); err != nil {
			slog.Warn("write provider response", "error", err)
		}
	})))
}

// DropNextResponse processes the next request, and then closes the connection without a response.
func (s *Server) DropNextResponse() {
	s.nextHandler.Store(new(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		s.handler.ServeHTTP(httptest.NewRecorder(), request)
		panic(http.ErrAbortHandler)
	})))
}

// StallNextResponse processes the next request, and then waits until the client disconnects.
func (s *Server) StallNextResponse() {
	s.nextHandler.Store(new(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		s.handler.ServeHTTP(httptest.NewRecorder(), request)
		<-request.Context().Done()
	})))
}

func (s *Server) serveRequest(writer http.ResponseWriter, request *http.Request) {
	if !strings.Contains(request.URL.Path, "/token") {
		if handler := s.nextHandler.Swap(nil); handler != nil {
			handler.ServeHTTP(writer, request)
			return
		}
	}
	s.handler.ServeHTTP(writer, request)
}

// WriteJSON sends body as JSON.
func WriteJSON(writer http.ResponseWriter, statusCode int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(statusCode)
	if err := json.NewEncoder(writer).Encode(body); err != nil {
		slog.Warn("write provider response", "error", err)
	}
}

// SendCallback sends body as JSON to url, and returns the response's status code.
func SendCallback(t testing.TB, method, url string, body any) int {
	t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	request, err := http.NewRequestWithContext(t.Context(), method, url, bytes.NewReader(encoded))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

// NewOrder returns an order of UGX 20,000 for +256772123456, with a new reference.
func NewOrder(network payment.Network) payment.Order {
	return payment.Order{Network: network, Phone: "+256772123456", AmountUgx: 20_000, Reference: uuid.New()}
}

// RequireAmbiguous fails the test unless err leaves the outcome of an order unknown.
func RequireAmbiguous(t testing.TB, err error) {
	t.Helper()
	require.Error(t, err)
	require.NotErrorIs(t, err, payment.ErrUnsent)
}
