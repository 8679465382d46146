// The route of the event socket.

package httpapi

import "github.com/gin-gonic/gin"

func (s *Server) serveEventSocket(c *gin.Context) {
	if err := s.services.Events.AcceptSocket(c.Writer, c.Request); err != nil {
		writeError(c, err)
	}
}
