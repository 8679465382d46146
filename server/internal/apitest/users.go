// Builders of signed-in users.

package apitest

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/account"
	"ensigo/server/internal/contract"
)

// User is a signed-in user, and the client that sends their requests.
type User struct {
	Client
	ID    uuid.UUID
	Phone string
}

// GeneratePhone returns an unused MTN number whose payments succeed on the fake gateway.
func (s *Server) GeneratePhone() string {
	return fmt.Sprintf("+25677%04d555", s.phoneCount.Add(1))
}

// RequestCode asks for a sign-in code, and returns the one that the SMS carried.
func (s *Server) RequestCode(phone string) string {
	s.T.Helper()
	s.NewAnonymousClient().Post("/auth/codes", contract.SignInCodeRequest{Phone: phone}).RequireStatus(http.StatusAccepted)
	return s.StandIns.Sms.GetLatestCode(phone)
}

// SignIn opens a new session for phone, which is in E.164 form. A new user has no profile.
func (s *Server) SignIn(phone string) User {
	s.T.Helper()
	client := s.NewAnonymousClient()
	request := contract.SessionRequest{Phone: phone, Code: s.RequestCode(phone)}
	session := Decode[contract.Session](client.Post("/auth/sessions", request), http.StatusCreated)
	client.Token = session.Token
	return User{Client: client, ID: session.User.ID, Phone: phone}
}

// CreateLearner returns a new user with a complete profile and no enterprises.
func (s *Server) CreateLearner() User {
	s.T.Helper()
	user := s.SignIn(s.GeneratePhone())
	user.Patch("/me", Object{"name": "Sarah Nakato", "district": "Wakiso"}).RequireStatus(http.StatusOK)
	return user
}

// CreateReviewer returns a new user with the reviewer role.
func (s *Server) CreateReviewer() User {
	s.T.Helper()
	user := s.CreateLearner()
	require.NoError(s.T, s.Account.GrantReviewer(s.T.Context(), user.Phone))
	return user
}

// GetActor returns user as a service sees them, for a test that calls a service directly.
func (s *Server) GetActor(user User) account.Actor {
	s.T.Helper()
	actor, err := s.Account.Authenticate(s.T.Context(), user.Token)
	require.NoError(s.T, err)
	return actor
}
