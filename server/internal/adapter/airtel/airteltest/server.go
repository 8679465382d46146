// Package airteltest is a local server that follows the documented behaviour of the Airtel Money Open API.
package airteltest

import (
	"crypto/rand"
	"encoding/json"
	"maps"
	"net/http"
	"sync"
	"testing"
	"time"

	"ensigo/server/internal/adapter/airtel"
	"ensigo/server/internal/adapter/momohttp/providertest"
)

const (
	clientID     = "client-id"
	clientSecret = "client-secret"
	encryptedPIN = "ZW5jcnlwdGVk"
)

// Server holds charges until a test completes them, and completes payouts in their response.
type Server struct {
	*providertest.Server

	mutex   sync.Mutex
	tokens  map[string]bool
	charges map[string]Transaction
	payouts map[string]Transaction
}

// Start runs a server on loopback until the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	server := &Server{tokens: map[string]bool{}, charges: map[string]Transaction{}, payouts: map[string]Transaction{}}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /auth/oauth2/token", server.issueToken)
	mux.HandleFunc("POST /merchant/v1/payments/{$}", server.requireToken(server.createCharge))
	mux.HandleFunc("GET /standard/v1/payments/{id}", server.requireToken(server.getCharge))
	mux.HandleFunc("POST /standard/v2/disbursements/{$}", server.requireToken(server.createPayout))
	mux.HandleFunc("GET /standard/v2/disbursements/{id}", server.requireToken(server.getPayout))
	server.Server = providertest.Start(t, mux)
	return server
}

// GetOptions returns adapter options with valid credentials.
func (s *Server) GetOptions() airtel.Options {
	return airtel.Options{
		BaseURL: s.URL, ClientID: clientID, ClientSecret: clientSecret, EncryptedPIN: encryptedPIN, Timeout: time.Minute,
	}
}

// GetEnvironment returns the settings that point the production binary at the server.
func (s *Server) GetEnvironment() map[string]string {
	return map[string]string{
		"AIRTEL_BASE_URL":      s.URL,
		"AIRTEL_CLIENT_ID":     clientID,
		"AIRTEL_CLIENT_SECRET": clientSecret,
		"AIRTEL_ENCRYPTED_PIN": encryptedPIN,
	}
}

// CountTokens returns the number of tokens issued.
func (s *Server) CountTokens() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.tokens)
}

// RevokeTokens invalidates every token before its expiry.
func (s *Server) RevokeTokens() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for token := range s.tokens {
		s.tokens[token] = false
	}
}

func (s *Server) issueToken(writer http.ResponseWriter, request *http.Request) {
	expected := map[string]string{"client_id": clientID, "client_secret": clientSecret, "grant_type": "client_credentials"}
	var actual map[string]string
	if json.NewDecoder(request.Body).Decode(&actual) != nil || !maps.Equal(actual, expected) {
		providertest.WriteJSON(writer, http.StatusBadRequest, map[string]string{"error": "invalid_client"})
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	token := rand.Text()
	s.tokens["Bearer "+token] = true
	providertest.WriteJSON(writer, http.StatusOK, map[string]string{
		"access_token": token, "token_type": "bearer", "expires_in": "180",
	})
}

// requireToken calls handle with the server's mutex held, and sends its result with HTTP status 200.
func (s *Server) requireToken(handle func(*http.Request) any) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		switch {
		case !s.tokens[request.Header.Get("Authorization")]:
			providertest.WriteJSON(writer, http.StatusForbidden, map[string]string{"error": "invalid_token"})
		case request.Header.Get("X-Country") != "UG" || request.Header.Get("X-Currency") != "UGX":
			providertest.WriteJSON(writer, http.StatusOK, newGatewayError("ROUTER006"))
		default:
			providertest.WriteJSON(writer, http.StatusOK, handle(request))
		}
	}
}

func newGatewayError(code string) any {
	return map[string]string{"status_code": code, "status_message": "The request failed."}
}
