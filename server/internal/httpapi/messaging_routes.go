// The services and the hand-written routes of questions and events.

package httpapi

import (
	"github.com/gin-gonic/gin"

	"ensigo/server/internal/notification"
)

// MessagingServices serve questions and events.
type MessagingServices struct {
	Notifications *notification.Service
}

func (s *Server) registerMessagingRoutes(gin.IRouter) {}
