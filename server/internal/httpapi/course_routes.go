// The services and the hand-written routes of instructors, courses, playback and review.

package httpapi

import "github.com/gin-gonic/gin"

// CourseServices serve instructors, courses, playback and review.
type CourseServices struct{}

func (s *Server) registerCourseRoutes(gin.IRouter) {}
