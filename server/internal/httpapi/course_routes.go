// The services and the hand-written routes of instructors, courses, playback and review.

package httpapi

import (
	"github.com/gin-gonic/gin"

	"ensigo/server/internal/course"
	"ensigo/server/internal/instructor"
	"ensigo/server/internal/playback"
	"ensigo/server/internal/review"
)

// CourseServices serve instructors, courses, playback and review.
type CourseServices struct {
	Instructor *instructor.Service
	Course     *course.Service
	Playback   *playback.Service
	Review     *review.Service
}

func (s *Server) registerCourseRoutes(router gin.IRouter) {
	router.GET(sharePathPrefix+":id", s.serveSharePage)
}
