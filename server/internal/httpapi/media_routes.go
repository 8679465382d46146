// The services and the hand-written routes of uploads, playlists and shorts.

package httpapi

import "github.com/gin-gonic/gin"

// MediaServices serve uploads, playlists and shorts.
type MediaServices struct{}

func (s *Server) registerMediaRoutes(gin.IRouter) {}
