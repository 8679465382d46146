// Limits how often one caller may run the operations that cost storage, CPU or someone's attention.

package httpapi

import (
	"time"

	"github.com/gin-gonic/gin"

	"ensigo/server/internal/ratelimit"
)

// newRateLimiter counts a signed-in caller by user, and an anonymous one by IP address.
func (s *Server) newRateLimiter() gin.HandlerFunc {
	limits := s.config.RateLimits
	messages := ratelimit.New(limits.MessagesPerMinute, time.Minute)
	limiters := map[string]*ratelimit.Limiter{
		"createUpload":    ratelimit.New(limits.UploadsPerHour, time.Hour),
		"saveUploadChunk": ratelimit.New(limits.ChunksPerMinute, time.Minute),
		"savePhoto":       ratelimit.New(limits.PhotosPerHour, time.Hour),
		"createThread":    messages,
		"createMessage":   messages,
		"listCourses":     ratelimit.New(limits.SearchesPerMinute, time.Minute),
	}

	return func(c *gin.Context) {
		operationID := getOperation(c).route.Operation.OperationID
		limiter, isLimited := limiters[operationID]
		if !isLimited || (operationID == "listCourses" && c.Query("query") == "") {
			return
		}
		key := getClientIP(c)
		if actor := getActor(c); !actor.IsAnonymous() {
			key = actor.UserID.String()
		}
		if err := limiter.Take(key, s.clock.Now()); err != nil {
			writeError(c, err)
		}
	}
}
