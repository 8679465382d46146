// The services and the hand-written routes of purchases and payouts.

package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"ensigo/server/internal/payment"
	"ensigo/server/internal/payout"
	"ensigo/server/internal/purchase"
)

// PaymentServices serve purchases and payouts.
type PaymentServices struct {
	Purchase *purchase.Service
	Payout   *payout.Service
}

// registerPaymentRoutes accepts both methods, since MTN uses either.
func (s *Server) registerPaymentRoutes(router gin.IRouter) {
	for _, network := range []payment.Network{payment.NetworkMTN, payment.NetworkAirtel} {
		router.Match([]string{http.MethodPost, http.MethodPut}, network.GetCallbackPath(), func(c *gin.Context) {
			s.handlePaymentCallback(c, network)
		})
	}
}

// handlePaymentCallback passes on the raw body, which a signature may cover.
func (s *Server) handlePaymentCallback(c *gin.Context, network payment.Network) {
	body, err := c.GetRawData()
	if err != nil {
		writeError(c, err)
		return
	}
	callback := payment.Callback{Network: network, Query: c.Request.URL.Query(), Header: c.Request.Header, Body: body}
	if err := s.services.Purchase.HandleCallback(c.Request.Context(), callback); err != nil {
		writeError(c, err)
		return
	}
	c.Status(http.StatusOK)
}
