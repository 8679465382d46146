// Logs and measures each request, and turns a panic into a 500.

package httpapi

import (
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const requestIDLength = 12

// newRequestObserver records the route template and never the URL, whose query can hold a
// signature or search text.
func newRequestObserver(metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "ensigo_http_request_duration_seconds",
		Help: "Duration of HTTP requests, by route and status.",
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		start, requestID := time.Now(), rand.Text()[:requestIDLength]
		c.Header("X-Request-Id", requestID)
		c.Header("X-Content-Type-Options", "nosniff")
		c.Next()

		route, status, elapsed := "unmatched", c.Writer.Status(), time.Since(start)
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		durations.WithLabelValues(route, strconv.Itoa(status)).Observe(elapsed.Seconds())

		level := slog.LevelInfo
		if status >= http.StatusInternalServerError {
			level = slog.LevelError
		}
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("route", route),
			slog.Int("status", status),
			slog.Int64("durationMs", elapsed.Milliseconds()),
		}
		if actor := getActor(c); !actor.IsAnonymous() {
			attributes = append(attributes, slog.String("userId", actor.UserID.String()))
		}
		if failure := c.Errors.Last(); failure != nil {
			attributes = append(attributes, slog.Any("error", failure.Err))
		}
		slog.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func recoverPanic(c *gin.Context) {
	defer func() {
		if cause := recover(); cause != nil {
			writeError(c, fmt.Errorf("%w: panic: %v\n%s", errInternal, cause, debug.Stack()))
		}
	}()
	c.Next()
}
