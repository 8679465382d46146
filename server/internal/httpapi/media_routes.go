// The media services, and the route that serves images and playlists.

package httpapi

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"ensigo/server/internal/media"
	"ensigo/server/internal/short"
)

// MediaServices serve uploads, playlists and shorts.
type MediaServices struct {
	Media *media.Service
	Short *short.Service
}

func (s *Server) registerMediaRoutes(router gin.IRouter) {
	router.Match(readMethods, media.RoutePrefix+"*key", s.serveMediaResource)
}

func (s *Server) serveMediaResource(c *gin.Context) {
	key := strings.TrimPrefix(c.Param("key"), "/")
	resource, err := s.services.Media.GetResource(c.Request.Context(), key, c.Request.URL.Query())
	if err != nil {
		writeError(c, err)
		return
	}
	c.Header("Cache-Control", resource.CacheControl)
	// Range is ignored: a player may ask for "bytes=0-", and a partial response is not gzipped.
	c.Data(http.StatusOK, resource.ContentType, resource.Content)
}
