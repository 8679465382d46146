// The liveness and readiness checks.

package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"
)

const readinessTimeout = 2 * time.Second

// RegisterHealthRoutes adds /healthz and /readyz. Readiness needs PostgreSQL and not Redis,
// since sign-in, browsing, playback and callbacks work without Redis.
func RegisterHealthRoutes(router gin.IRouter, db *gorm.DB) {
	router.Match(readMethods, "/healthz", func(c *gin.Context) { c.String(http.StatusOK, "ok") })
	router.Match(readMethods, "/readyz", func(c *gin.Context) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
		defer cancel()
		if err := db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
			writeError(c, fmt.Errorf("%w: %w", errUnavailable, err))
			return
		}
		c.String(http.StatusOK, "ok")
	})
}
