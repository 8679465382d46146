// The services and the hand-written routes of purchases and payouts.

package httpapi

import "github.com/gin-gonic/gin"

// PaymentServices serve purchases and payouts.
type PaymentServices struct{}

func (s *Server) registerPaymentRoutes(gin.IRouter) {}
