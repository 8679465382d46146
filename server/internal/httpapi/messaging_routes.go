// The services and the hand-written routes of questions and events.

package httpapi

import (
	"github.com/gin-gonic/gin"

	"ensigo/server/api"
	"ensigo/server/internal/notification"
	"ensigo/server/internal/question"
	"ensigo/server/internal/realtime"
)

// MessagingServices serve questions and events.
type MessagingServices struct {
	Notifications *notification.Service
	Question      *question.Service
	Events        *realtime.Hub
}

func (s *Server) registerMessagingRoutes(router gin.IRouter) {
	router.GET(api.BasePath+"/events", func(c *gin.Context) {
		if err := s.services.Events.AcceptSocket(c.Writer, c.Request); err != nil {
			writeError(c, err)
		}
	})
}
