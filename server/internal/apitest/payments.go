// Builders of purchases, through the API and the fake gateway.

package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/dev/fake"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/course"
	"ensigo/server/internal/ledger"
)

// NewPurchaseRequest returns a valid checkout of a course at its current price.
func (s *Server) NewPurchaseRequest(courseID uuid.UUID, payerPhone string) contract.PurchaseRequest {
	s.T.Helper()
	offer, err := course.GetOffer(s.DB, courseID)
	require.NoError(s.T, err)
	return contract.PurchaseRequest{
		IdempotencyKey: uuid.NewString(), CourseID: courseID,
		Network: contract.NetworkMTN, PayerPhone: payerPhone, AmountUgx: offer.PriceUgx,
	}
}

// StartPurchase sends payerPhone a prompt for the course, and returns the pending purchase.
func (s *Server) StartPurchase(user User, courseID uuid.UUID, payerPhone string) contract.Purchase {
	s.T.Helper()
	return Decode[contract.Purchase](user.Post("/purchases", s.NewPurchaseRequest(courseID, payerPhone)), http.StatusCreated)
}

// DeliverCallbacks advances the clock by fake.ChargeDelay, and delivers the callbacks that are then due.
func (s *Server) DeliverCallbacks() {
	s.T.Helper()
	s.Clock.Advance(fake.ChargeDelay)
	require.NoError(s.T, s.StandIns.Momo.DeliverDueCallbacks(s.T.Context()))
}

// BuyCourse pays for a course from the user's own number, which leaves an earning and a receipt.
func (s *Server) BuyCourse(user User, courseID uuid.UUID) contract.Purchase {
	s.T.Helper()
	started := s.StartPurchase(user, courseID, user.Phone)
	s.DeliverCallbacks()
	settled := user.GetPurchase(started.ID)
	require.Equal(s.T, contract.PurchaseStatusSucceeded, settled.Status)
	return settled
}

// GetPurchase returns one of the user's purchases.
func (u User) GetPurchase(id uuid.UUID) contract.Purchase {
	u.T.Helper()
	return Decode[contract.Purchase](u.Get("/purchases/"+id.String()), http.StatusOK)
}

// GetEarnings returns the user's earnings.
func (u User) GetEarnings() contract.Earnings {
	u.T.Helper()
	return Decode[contract.Earnings](u.Get("/instructor/earnings"), http.StatusOK)
}

// RequireConsistentLedger stops the test if the audit finds a violation.
func (s *Server) RequireConsistentLedger() {
	s.T.Helper()
	violations, err := ledger.Audit(s.T.Context(), s.DB)
	require.NoError(s.T, err)
	require.Empty(s.T, violations)
}
