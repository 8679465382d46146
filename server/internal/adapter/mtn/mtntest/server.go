// Package mtntest is a local server that follows the documented behaviour of the MTN MoMo Open API.
package mtntest

import (
	"crypto/rand"
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"ensigo/server/internal/adapter/momohttp/providertest"
	"ensigo/server/internal/adapter/mtn"
)

// The products of the API.
const (
	Collection   = "collection"
	Disbursement = "disbursement"
)

const targetEnvironment = "mtnuganda"

// Server holds charges until a test completes them, and completes transfers at once.
type Server struct {
	*providertest.Server

	mutex           sync.Mutex
	productsByToken map[string]string
	tokenCount      int
	transactions    []*Transaction
}

// Start runs a server on loopback until the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	server := &Server{productsByToken: map[string]string{}}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /{product}/token/{$}", server.issueToken)
	for product, operation := range map[string]string{Collection: "requesttopay", Disbursement: "transfer"} {
		path := "/" + product + "/v1_0/" + operation
		mux.HandleFunc("POST "+path, server.requireToken(product, server.createTransaction))
		mux.HandleFunc("GET "+path+"/{reference}", server.requireToken(product, server.getTransaction))
	}
	server.Server = providertest.Start(t, mux)
	return server
}

// GetOptions returns adapter options with valid credentials.
func (s *Server) GetOptions(publicURL string) mtn.Options {
	return mtn.Options{
		BaseURL:           s.URL,
		TargetEnvironment: targetEnvironment,
		Collection:        getCredentials(Collection),
		Disbursement:      getCredentials(Disbursement),
		PublicURL:         publicURL,
		CallbackSecret:    "callback-secret",
		Timeout:           time.Minute,
	}
}

// GetEnvironment returns the settings that point the production binary at the server.
func (s *Server) GetEnvironment() map[string]string {
	environment := map[string]string{"MTN_BASE_URL": s.URL}
	for _, product := range []string{Collection, Disbursement} {
		prefix, credentials := "MTN_"+strings.ToUpper(product), getCredentials(product)
		environment[prefix+"_USER_ID"] = credentials.UserID
		environment[prefix+"_API_KEY"] = credentials.APIKey
		environment[prefix+"_SUBSCRIPTION_KEY"] = credentials.SubscriptionKey
	}
	return environment
}

// CountTokens returns the number of tokens issued.
func (s *Server) CountTokens() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.tokenCount
}

// RevokeTokens invalidates every token before its expiry.
func (s *Server) RevokeTokens() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	clear(s.productsByToken)
}

func getCredentials(product string) mtn.Credentials {
	return mtn.Credentials{UserID: product + "-user", APIKey: product + "-key+/=", SubscriptionKey: product + "-subscription"}
}

func (s *Server) issueToken(writer http.ResponseWriter, request *http.Request) {
	product := request.PathValue("product")
	userID, apiKey, _ := request.BasicAuth()
	actual := mtn.Credentials{UserID: userID, APIKey: apiKey, SubscriptionKey: request.Header.Get("Ocp-Apim-Subscription-Key")}
	switch {
	case strings.HasPrefix(request.UserAgent(), "Go-http-client"):
		http.Error(writer, "<html>Forbidden</html>", http.StatusForbidden)
	case request.ContentLength != 0 || request.Header.Get("X-Target-Environment") == "":
		writer.WriteHeader(http.StatusBadRequest)
	case actual != getCredentials(product):
		providertest.WriteJSON(writer, http.StatusUnauthorized, json.RawMessage(`{"error":"invalid_client"}`))
	default:
		s.mutex.Lock()
		defer s.mutex.Unlock()
		token := rand.Text()
		s.productsByToken["Bearer "+token] = product
		s.tokenCount++
		providertest.WriteJSON(writer, http.StatusOK, map[string]any{
			"access_token": token, "token_type": "access_token", "expires_in": 3600,
		})
	}
}

// requireToken calls handle with the server's mutex held.
func (s *Server) requireToken(product string, handle func(http.ResponseWriter, *http.Request, string)) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		if s.productsByToken[request.Header.Get("Authorization")] != product ||
			request.Header.Get("Ocp-Apim-Subscription-Key") != getCredentials(product).SubscriptionKey {
			writer.WriteHeader(http.StatusUnauthorized)
			return
		}
		handle(writer, request, product)
	}
}
